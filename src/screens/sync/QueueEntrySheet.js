import {useState} from 'react';
import {
  ActionButton,
  BottomSheet,
  ButtonRow,
  ConfirmSheet,
  InlineNote,
  TextBlock,
} from '../../components';
import {useUserSession} from '../../context/UserSessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {describeUnsentReason} from './describeUnsentReason';

const TYPED_FIELDS = ['text', 'description', 'reason', 'comment', 'memo', 'notes'];

export function QueueEntrySheet({entry, tenant, onClose}) {
  const {writeQueue} = useUserSession();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isWaiting = entry.state === 'waiting';
  const typedText = TYPED_FIELDS.map(field => entry.request.body?.[field])
    .filter(Boolean)
    .join('\n\n');
  const [moveEntry, isMoving] = useAsyncAction(async () => {
    await (isWaiting ? writeQueue.setEntryAside(entry.id) : writeQueue.retryEntries([entry.id]));
    onClose();
  });

  const footer = isWaiting ? (
    <ActionButton label="Set aside" variant="secondary" isLoading={isMoving} onPress={moveEntry} />
  ) : (
    <ButtonRow>
      <ActionButton label="Discard" variant="cautious" onPress={() => setIsDiscarding(true)} />
      <ActionButton label="Try again" isLoading={isMoving} onPress={moveEntry} />
    </ButtonRow>
  );

  return (
    <BottomSheet title={entry.label} subtitle={tenant?.name} onClose={onClose} footer={footer}>
      <InlineNote
        tone={isWaiting ? 'info' : 'warning'}
        message={
          isWaiting
            ? 'Changes are sent in order. If this one keeps failing, set it aside so that the others can go.'
            : describeUnsentReason(entry, tenant)
        }
      />
      {entry.newerValues && (
        <InlineNote message="You have edited this since. Trying again keeps your newer edits." />
      )}
      <TextBlock title="What you wrote" text={typedText} />
      {isDiscarding && (
        <ConfirmSheet
          title="Discard this change?"
          message="It will be removed from this phone and never sent."
          confirmLabel="Discard"
          onConfirm={() => writeQueue.discardEntries([entry.id])}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </BottomSheet>
  );
}
