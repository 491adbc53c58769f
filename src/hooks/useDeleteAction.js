import {useNavigation} from '@react-navigation/native';
import {notifyError, notifyWriteOutcome} from '../utils/notifications';
import {capitalizeText} from '../utils/text';

/**
 * The OverflowMenu action that deletes the record of a detail screen. It leaves the screen first,
 * because the record disappears from it as soon as the write is queued.
 */
export function useDeleteAction({noun, message, disabledReason, deleteRecord}) {
  const navigation = useNavigation();
  return {
    label: `Delete ${noun}`,
    icon: 'trash-can-outline',
    isDestructive: true,
    disabledReason,
    confirmation: {title: `Delete this ${noun}?`, message, confirmLabel: 'Delete'},
    onPress() {
      navigation.goBack();
      deleteRecord().then(
        outcome => notifyWriteOutcome(outcome, `${capitalizeText(noun)} deleted`),
        notifyError,
      );
    },
  };
}
