import {useNavigation} from '@react-navigation/native';
import {notifyError, notifyWriteOutcome} from '../utils/notifications';

/**
 * The OverflowMenu action that deletes the record of a detail screen. It leaves the screen first,
 * because the record disappears from it as soon as the write is queued.
 */
export function useDeleteAction({noun, message, deleteRecord}) {
  const navigation = useNavigation();
  return {
    label: `Delete ${noun}`,
    icon: 'trash-can-outline',
    isDestructive: true,
    confirmation: {title: `Delete this ${noun}?`, message, confirmLabel: 'Delete'},
    onPress() {
      navigation.goBack();
      deleteRecord().then(
        outcome => notifyWriteOutcome(outcome, `${noun[0].toUpperCase()}${noun.slice(1)} deleted`),
        notifyError,
      );
    },
  };
}
