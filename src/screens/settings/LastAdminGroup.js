import {useState} from 'react';
import {ActionRow, InitialsAvatar, ListRow, RowGroup, StatusIndicator} from '../../components';
import {DeleteOrganisationSheet} from './DeleteOrganisationSheet';
import {HandoverSheet} from './HandoverSheet';

function describeDecision(decision) {
  if (!decision) {
    return {label: 'You are its only admin', tone: 'warning'};
  }
  return decision.successor
    ? {label: `${decision.successor.displayName} will take over`, tone: 'success'}
    : {label: 'Will be deleted', tone: 'danger'};
}

/**
 * Asks the last admin of `tenant` what happens to it when their account is deleted.
 * `decision` is `{successor}`, whose value is null for deletion, and is undefined until they choose.
 */
export function LastAdminGroup({tenant, decision, onDecide}) {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          title={tenant.name}
          showsFullText
          subtitle={<StatusIndicator {...describeDecision(decision)} />}
          leading={<InitialsAvatar name={tenant.name} size={40} isSquare />}
        />
        {decision && (
          <ActionRow label="Undo" icon="undo" isWrite={false} onPress={() => onDecide(undefined)} />
        )}
        {!decision && (
          <ActionRow
            label="Hand over to a member"
            icon="account-switch-outline"
            isOnlineOnly
            allowsExpiredPlan
            onPress={() => setOpenSheet('handover')}
          />
        )}
        {!decision && (
          <ActionRow
            label="Delete it with my account"
            icon="trash-can-outline"
            isDestructive
            isOnlineOnly
            allowsExpiredPlan
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </RowGroup>
      {openSheet === 'handover' && (
        <HandoverSheet
          tenant={tenant}
          message="Who becomes its Tenant Admin when your account is deleted?"
          confirmLabel="Choose this member"
          onConfirm={successor => onDecide({successor})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteOrganisationSheet
          tenant={tenant}
          confirmLabel="Delete with my account"
          onConfirm={() => onDecide({successor: null})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
