import {
  CustomerField,
  CustomFieldInputs,
  FallbackPage,
  FormPage,
  MemberField,
  SegmentField,
  TextInputField,
} from '../../components';
import {PRIORITY_LEVELS} from '../../config/priorities';
import {useReassignment} from '../../hooks/useReassignment';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useAccountNamePrediction} from '../../services/api/accounts';
import {useTicketQuery, useTicketWrites} from '../../services/api/tickets';
import {listOptions} from '../../utils/options';

function TicketForm({ticket, accountId = null}) {
  const {createTicket, updateTicket} = useTicketWrites();
  const reassignment = useReassignment('tickets', ticket);
  const predictNames = useAccountNamePrediction();
  const form = useRecordForm({
    collection: 'tickets',
    record: ticket,
    schemaName: 'TicketCreate',
    defaultValues: {
      subject: ticket?.subject ?? '',
      description: ticket?.description ?? '',
      accountId: ticket ? ticket.accountId : accountId,
      assigneeId: ticket?.assigneeId ?? null,
      priority: ticket?.priority ?? 'med',
    },
    saveValues: (values, changedValues) =>
      ticket
        ? updateTicket(ticket, changedValues, predictNames(changedValues))
        : createTicket(values, predictNames(values)),
    successMessage: ticket ? 'Ticket saved' : 'Ticket added',
    onSaved: () => reassignment.closeForm(form.getValues('assigneeId')),
  });

  return (
    <FormPage
      form={form}
      title={ticket ? 'Edit ticket' : 'New ticket'}
      submit={{label: ticket ? 'Save ticket' : 'Add ticket'}}>
      <TextInputField
        form={form}
        name="subject"
        label="Subject"
        placeholder="What is it about?"
        autoFocus={!ticket}
      />
      <TextInputField
        form={form}
        name="description"
        label="Description"
        kind="paragraph"
        placeholder="Optional"
      />
      <CustomerField form={form} noneLabel="No customer" initialText={ticket?.accountName} />
      <MemberField
        form={form}
        name="assigneeId"
        label="Assignee"
        noneLabel="Unassigned"
        hint={reassignment.warning}
      />
      <SegmentField
        form={form}
        name="priority"
        label="Priority"
        options={listOptions(PRIORITY_LEVELS)}
      />
      <CustomFieldInputs form={form} />
    </FormPage>
  );
}

/** Edits the ticket of `route.params.id`, or creates one, for the customer of `route.params.accountId`. */
export function TicketFormScreen({route}) {
  const {id, accountId} = route.params ?? {};
  const query = useTicketQuery(id);
  if (id && !query.data) {
    return <FallbackPage title="Edit ticket" query={query} />;
  }
  return <TicketForm ticket={query.data} accountId={accountId} />;
}
