import {useState} from 'react';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {describeError} from '../../services/api/describeError';
import {ActionButton} from '../ActionButton';
import {AppText} from '../AppText';
import {ButtonRow} from '../ButtonRow';
import {InlineNote} from '../InlineNote';
import {BottomSheet} from './BottomSheet';

/** Asks before `onConfirm`, which may be async. It closes on success, and shows the reason on failure. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
  children,
}) {
  const [error, setError] = useState(null);
  const [confirmAction, isConfirming] = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  }, setError);

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <ActionButton label={cancelLabel} variant="secondary" onPress={onClose} />
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isConfirming}
            onPress={confirmAction}
          />
        </ButtonRow>
      }>
      <AppText tone="secondary">{message}</AppText>
      {children}
      {error && <InlineNote tone="danger" message={describeError(error)} />}
    </BottomSheet>
  );
}
