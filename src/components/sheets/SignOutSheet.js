import {useUserSession} from '../../context/UserSessionContext';
import {useQueueLength} from '../../hooks/useQueueLength';
import {useOwnUserWrites} from '../../services/api/ownUser';
import {formatCount} from '../../utils/text';
import {ConfirmSheet} from './ConfirmSheet';

/** `isEverywhere` ends the user's sessions on every device. */
export function SignOutSheet({isEverywhere = false, onClose}) {
  const {signOutEverywhere} = useOwnUserWrites();
  const {signOut} = useUserSession();
  const entryCount = useQueueLength();
  const hasEntries = entryCount > 0;
  const question = isEverywhere ? 'Sign out everywhere' : 'Sign out';
  const consequence = isEverywhere
    ? 'You will be signed out on this phone and on every other device. Your records stay with your organisation.'
    : 'What Firmstead saved on this phone will be removed. Your records stay with your organisation.';
  return (
    <ConfirmSheet
      title={hasEntries ? `${question} and lose changes?` : `${question}?`}
      message={
        hasEntries
          ? `${formatCount(entryCount, 'change has', 'changes have')} not been sent yet and will be lost. Stay signed in to send or review them first.`
          : consequence
      }
      confirmLabel="Sign out"
      isDestructive={hasEntries}
      onConfirm={isEverywhere ? signOutEverywhere : signOut}
      onClose={onClose}
    />
  );
}
