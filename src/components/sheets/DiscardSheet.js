import {ConfirmSheet} from './ConfirmSheet';

export function DiscardSheet({onDiscard, onClose}) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you've entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
