import {useState} from 'react';
import {
  ActionRow,
  InitialsAvatar,
  ListRow,
  RowGroup,
  StatusIndicator,
  TextAction,
} from '../../components';
import {useProfile} from '../../context/UserSessionContext';
import {DeleteOrganisationSheet} from '../organisations/DeleteOrganisationSheet';
import {HandoverSheet} from './HandoverSheet';

/** Lets the last admin of `tenant` hand it over now, or mark it for deletion with the account. */
export function LastAdminGroup({tenant, isMarkedForDeletion, onMarkForDeletion, onHandedOver}) {
  const membership = useProfile().memberships.find(({tenantId}) => tenantId === tenant.id);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const isExpired = membership?.tenant.planStatus === 'expired';

  return (
    <>
      <RowGroup>
        <ListRow
          title={tenant.name}
          subtitle={
            isMarkedForDeletion ? (
              <StatusIndicator label="Will be deleted" tone="danger" />
            ) : (
              <StatusIndicator label="You are its only admin" tone="warning" />
            )
          }
          leading={<InitialsAvatar name={tenant.name} size={40} isSquare />}
          trailing={
            isMarkedForDeletion && (
              <TextAction label="Undo" onPress={() => onMarkForDeletion(false)} />
            )
          }
        />
        {!isMarkedForDeletion && (
          <ActionRow
            label="Hand over to a member"
            icon="account-switch-outline"
            isOnlineOnly
            allowsExpiredPlan
            disabledReason={isExpired ? 'Renew its plan to hand it over.' : undefined}
            onPress={() => setSheetName('handover')}
          />
        )}
        {!isMarkedForDeletion && (
          <ActionRow
            label="Delete it with my account"
            icon="trash-can-outline"
            isDestructive
            isOnlineOnly
            allowsExpiredPlan
            onPress={() => setSheetName('delete')}
          />
        )}
      </RowGroup>
      {sheetName === 'handover' && (
        <HandoverSheet tenant={tenant} onHandedOver={onHandedOver} onClose={closeSheet} />
      )}
      {sheetName === 'delete' && (
        <DeleteOrganisationSheet
          tenant={tenant}
          confirmLabel="Delete with my account"
          onConfirm={() => onMarkForDeletion(true)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
