import {useState} from 'react';
import {
  ChoiceSheet,
  ConfirmSheet,
  MemberName,
  MemberSheet,
  RowGroup,
  StatusIndicator,
  ToneBadge,
  ValueRow,
} from '../../components';
import {PRIORITIES} from '../../config/priorities';
import {useTenant} from '../../context/TenantContext';
import {useTicketWrites} from '../../services/api/tickets';
import {formatInstant} from '../../utils/dates';
import {notifyError} from '../../utils/notifications';
import {listOptions} from '../../utils/options';
import {TICKET_STATUSES} from './ticketStatuses';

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
        <ValueRow label="Assignee" onPress={buildOpener('assignee')}>
          <MemberName userId={ticket.assigneeId} />
        </ValueRow>
        <ValueRow label="Priority" onPress={buildOpener('priority')}>
          <ToneBadge {...PRIORITIES[ticket.priority]} />
        </ValueRow>
        <ValueRow label="Opened" value={formatInstant(tenant, ticket.createdAt, today)} />
      </RowGroup>
      {openSheet === 'status' && (
        <ChoiceSheet title="Status" options={statusOptions} {...buildSheetProps('status')} />
      )}
      {openSheet === 'assignee' && (
        <MemberSheet title="Assignee" noneLabel="Unassigned" {...buildSheetProps('assigneeId')} />
      )}
      {openSheet === 'priority' && (
        <ChoiceSheet
          title="Priority"
          options={listOptions(PRIORITIES)}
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
