import {useState} from 'react';
import {
  ActionButton,
  ContactButtons,
  CustomValueGroup,
  CustomerValueRow,
  IdentityHeader,
  MemberName,
  PendingNote,
  RescheduleSheet,
  RowGroup,
  StatusIndicator,
  ToneBadge,
  ValueRow,
} from '../../components';
import {LEAD_STATUSES} from '../../config/leadStatuses';
import {useTenant} from '../../context/TenantContext';
import {isLeadOpen} from '../../services/api/leadRules';
import {useLeadWrites} from '../../services/api/leads';
import {formatAmount} from '../../utils/amounts';
import {notifyError} from '../../utils/notifications';
import {DuplicateHint} from './DuplicateHint';
import {getFollowUpBadge} from './getFollowUpBadge';
import {LeadNoteSheet} from './LeadNoteSheet';
import {MoveLeadSheet} from './MoveLeadSheet';
import {useLeadMoves} from './useLeadMoves';

/** Everything on a lead's screen above its activity. */
export function LeadOverview({lead}) {
  const {hasPermission, isReadOnly, tenant, today} = useTenant();
  const moves = useLeadMoves(lead);
  const {updateLead} = useLeadWrites();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const followUpBadge = getFollowUpBadge(lead, today, 'Today');
  const isEditable = hasPermission('leads:edit') && !isReadOnly;

  return (
    <>
      <IdentityHeader name={lead.name} subtitle={lead.company} />
      <PendingNote record={lead} />
      <ContactButtons phone={lead.phone} email={lead.email}>
        {hasPermission('leads:edit') && (
          <ActionButton
            label="Note"
            icon="note-plus-outline"
            variant="secondary"
            isCompact
            isDisabled={isReadOnly}
            onPress={() => setOpenSheet('note')}
          />
        )}
      </ContactButtons>
      <DuplicateHint email={lead.email} phone={lead.phone} excludeId={lead.id} />
      <RowGroup>
        <ValueRow
          label="Status"
          onPress={moves.targetStatuses.length > 0 ? () => setOpenSheet('status') : undefined}>
          <StatusIndicator {...LEAD_STATUSES[lead.status]} />
        </ValueRow>
        {lead.status === 'converted' && (
          <CustomerValueRow
            accountId={lead.convertedAccountId}
            accountName={lead.convertedAccountName}
          />
        )}
        <ValueRow label="Value" value={lead.value && formatAmount(lead.value, tenant)} />
        {isLeadOpen(lead) && (
          <ValueRow
            label="Follow-up"
            onPress={isEditable ? () => setOpenSheet('followUp') : undefined}>
            {followUpBadge && <ToneBadge {...followUpBadge} />}
          </ValueRow>
        )}
        <ValueRow label="Owner">
          <MemberName userId={lead.ownerId} />
        </ValueRow>
        {Boolean(lead.source) && <ValueRow label="Source" value={lead.source} />}
        {Boolean(lead.email) && <ValueRow label="E-mail" value={lead.email} />}
        {Boolean(lead.phone) && <ValueRow label="Phone" value={lead.phone} />}
      </RowGroup>
      <CustomValueGroup collection="leads" record={lead} />
      {openSheet === 'note' && <LeadNoteSheet lead={lead} onClose={closeSheet} />}
      {openSheet === 'followUp' && (
        <RescheduleSheet
          title="Follow-up"
          subtitle={lead.name}
          date={lead.followUpDate}
          removeLabel="No follow-up"
          onChange={followUpDate => updateLead(lead, {followUpDate}).catch(notifyError)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'status' && <MoveLeadSheet lead={lead} moves={moves} onClose={closeSheet} />}
    </>
  );
}
