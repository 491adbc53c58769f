import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  ChoiceSheet,
  ConfirmSheet,
  CustomerValueRow,
  MemberName,
  MemberSheet,
  RowGroup,
  StatusIndicator,
  ToneBadge,
  ValueRow,
} from '../../components';
import {PRIORITY_LEVELS} from '../../config/priorities';
import {TICKET_STATUSES} from '../../config/ticketStatuses';
import {useTenant} from '../../context/TenantContext';
import {useReassignment} from '../../hooks/useReassignment';
import {useTicketWrites} from '../../services/api/tickets';
import {formatInstant} from '../../utils/dates';
import {notifyError, notifyWriteOutcome} from '../../utils/notifications';
import {listOptions} from '../../utils/options';

/** The ticket's status, assignee and priority, each changed in place when `isEditable`. */
export function TicketProperties({ticket, isEditable}) {
  const navigation = useNavigation();
  const reassignment = useReassignment('tickets', ticket);
  const [newAssignee, setNewAssignee] = useState(null);
  const {tenant, today} = useTenant();
  const {updateTicket} = useTicketWrites();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const buildOpener = sheet => (isEditable ? () => setOpenSheet(sheet) : undefined);

  async function handOverTicket() {
    const outcome = await updateTicket(ticket, {assigneeId: newAssignee.value});
    notifyWriteOutcome(
      outcome,
      newAssignee.value ? `Ticket handed to ${newAssignee.label}` : 'Ticket unassigned',
    );
    navigation.goBack();
  }

  function changeField(field, option) {
    const {value} = option;
    if (field === 'status' && value === 'closed') {
      setOpenSheet('closing');
    } else if (field === 'assigneeId' && reassignment.leavesScope(value)) {
      setNewAssignee(option);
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
        <CustomerValueRow accountId={ticket.accountId} accountName={ticket.accountName} />
        <ValueRow label="Priority" onPress={buildOpener('priority')}>
          <ToneBadge {...PRIORITY_LEVELS[ticket.priority]} />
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
          options={listOptions(PRIORITY_LEVELS)}
          {...buildSheetProps('priority')}
        />
      )}
      {newAssignee && (
        <ConfirmSheet
          title={
            newAssignee.value
              ? `Hand this ticket to ${newAssignee.label}?`
              : 'Unassign this ticket?'
          }
          message="You see only your own tickets, so it will leave your list."
          confirmLabel="Hand over"
          isDestructive={false}
          onConfirm={handOverTicket}
          onClose={() => setNewAssignee(null)}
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
