import {ConfirmSheet} from '../../components';
import {useUserSession} from '../../context/UserSessionContext';
import {useStore} from '../../hooks/useStore';
import {formatCount} from '../../utils/text';

export function SignOutSheet({onClose}) {
  const {signOut, writeQueue} = useUserSession();
  const entryCount = useStore(writeQueue.store, state => state.entries.length);
  const hasEntries = entryCount > 0;
  return (
    <ConfirmSheet
      title={hasEntries ? 'Sign out and lose changes?' : 'Sign out?'}
      message={
        hasEntries
          ? `${formatCount(entryCount, 'change has', 'changes have')} not been sent yet and will be lost. Stay signed in to send or review them first.`
          : 'What Firmstead saved on this phone will be removed. Your records stay with your organisation.'
      }
      confirmLabel="Sign out"
      isDestructive={hasEntries}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
