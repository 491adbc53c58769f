import {useState} from 'react';
import {
  AppText,
  BottomSheet,
  InitialsAvatar,
  InlineNote,
  OptionRow,
  QueryFallback,
  RowGroup,
  WriteButton,
} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {describeError} from '../../services/api/describeError';
import {useOtherMembersQuery} from '../../services/api/ownUser';

/** Calls `onConfirm(member)` with the member who is to take over `tenant` as its Tenant Admin. */
export function HandoverSheet({tenant, message, confirmLabel, onConfirm, onClose}) {
  const query = useOtherMembersQuery(tenant.id);
  const [successor, setSuccessor] = useState(null);
  const [error, setError] = useState(null);
  const [confirmHandover, isHandingOver] = useAsyncAction(async () => {
    await onConfirm(successor);
    onClose();
  }, setError);

  const footer = query.data?.length > 0 && (
    <>
      {error && <InlineNote tone="danger" message={describeError(error)} />}
      <WriteButton
        label={confirmLabel}
        isOnlineOnly
        allowsExpiredPlan
        isDisabled={!successor}
        isLoading={isHandingOver}
        onPress={confirmHandover}
      />
    </>
  );

  return (
    <BottomSheet title="Hand over" subtitle={tenant.name} footer={footer} onClose={onClose}>
      {query.status !== 'ready' && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <AppText tone="secondary">
          You are its only member, so nobody can take over. Invite someone and hand over once they
          have joined, or delete the organisation.
        </AppText>
      )}
      {query.data?.length > 0 && <AppText tone="secondary">{message}</AppText>}
      <RowGroup>
        {query.data?.map(member => (
          <OptionRow
            key={member.id}
            option={{
              value: member.id,
              label: member.displayName,
              description: member.email,
              leading: <InitialsAvatar name={member.displayName} />,
            }}
            isSelected={member.id === successor?.id}
            onSelect={() => setSuccessor(member)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
