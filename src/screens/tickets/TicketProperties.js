import {useState} from 'react';
import {
  AssigneeRow,
  ChoiceSheet,
  ConfirmSheet,
  CustomerValueRow,
  RowGroup,
  StatusIndicator,
  ToneBadge,
  ValueRow,
} from '../../components';
import {PRIORITY_LEVELS} from '../../config/priorities';
import {TICKET_STATUSES} from '../../config/ticketStatuses';
import {useTenant} from '../../context/TenantContext';
import {useTicketWrites} from '../../services/api/tickets';
import {formatInstant} from '../../utils/dates';
import {notifyError} from '../../utils/notifications';
import {listOptions} from '../../utils/options';

/** The ticket's status, assignee and priority, each changed in place when `isEditable`. */
export function TicketProperties({ticket, isEditable}) {
  const {tenant, today} = useTenant();
  const {updateTicket} = useTicketWrites();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const buildOpener = sheet => (isEditable ? () => setOpenSheet(sheet) : undefined);

  function changeField(field, {value}) {
    if (field === 'status' && value === 'closed') {
      setOpenSheet('closing');
    } else if (value !== ticket[field]) {
      updateTicket(ticket, {[field]: value}).catch(notifyError);
    }
  }

  const buildSheetProps = field => ({
    value: ticket[field],
    onSelect: option => changeField(field, option),
    onClose: closeSheet,
  });
  const statusOptions = listOptions(TICKET_STATUSES, [
    ticket.status,
    ...TICKET_STATUSES[ticket.status].nextStatuses,
  ]);

  return (
    <>
      <RowGroup>
        <ValueRow label="Status" onPress={buildOpener('status')}>
          <StatusIndicator {...TICKET_STATUSES[ticket.status]} />
        </ValueRow>
        <AssigneeRow
          module="tickets"
          record={ticket}
          isEditable={isEditable}
          saveAssignee={assigneeId => updateTicket(ticket, {assigneeId})}
        />
        <CustomerValueRow accountId={ticket.accountId} accountName={ticket.accountName} />
        <ValueRow label="Priority" onPress={buildOpener('priority')}>
          <ToneBadge {...PRIORITY_LEVELS[ticket.priority]} />
        </ValueRow>
        <ValueRow label="Opened" value={formatInstant(tenant, ticket.createdAt, today)} />
      </RowGroup>
      {openSheet === 'status' && (
        <ChoiceSheet title="Status" options={statusOptions} {...buildSheetProps('status')} />
      )}
      {openSheet === 'priority' && (
        <ChoiceSheet
          title="Priority"
          options={listOptions(PRIORITY_LEVELS)}
          {...buildSheetProps('priority')}
        />
      )}
      {openSheet === 'closing' && (
        <ConfirmSheet
          title="Close this ticket?"
          message="A closed ticket can't be reopened, changed or commented on."
          confirmLabel="Close ticket"
          onConfirm={() => updateTicket(ticket, {status: 'closed'})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
