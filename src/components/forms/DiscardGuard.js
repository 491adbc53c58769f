import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {DiscardSheet} from '../sheets/DiscardSheet';

/** While `hasChanges`, asks before the screen is left by any means, the back button and gesture included. */
export function DiscardGuard({hasChanges}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
