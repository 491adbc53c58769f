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
import {useAccountWrites, useOtherMembersQuery} from '../../services/api/account';
import {describeError} from '../../services/api/describeError';
import {notifySuccess} from '../../utils/notifications';

/** Makes another member a Tenant Admin of `tenant`. */
export function HandoverSheet({tenant, onHandedOver, onClose}) {
  const query = useOtherMembersQuery(tenant.id);
  const {handOverTenant} = useAccountWrites();
  const [successor, setSuccessor] = useState(null);
  const [error, setError] = useState(null);
  const [handOver, isHandingOver] = useAsyncAction(async () => {
    await handOverTenant(tenant.id, successor);
    await onHandedOver();
    notifySuccess(`${successor.displayName} is now a Tenant Admin`);
    onClose();
  }, setError);

  const footer = query.data?.length > 0 && (
    <>
      {error && <InlineNote tone="danger" message={describeError(error)} />}
      <WriteButton
        label="Make Tenant Admin"
        isOnlineOnly
        allowsExpiredPlan
        disabledReason={successor ? undefined : 'Choose who takes over.'}
        isLoading={isHandingOver}
        onPress={handOver}
      />
    </>
  );

  return (
    <BottomSheet title="Hand over" subtitle={tenant.name} footer={footer} onClose={onClose}>
      {query.status !== 'ready' && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <AppText tone="secondary">
          Nobody else has joined yet. Invite someone from Users & invites, and hand over once they
          have signed in.
        </AppText>
      )}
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
