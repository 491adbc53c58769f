import {
  AssigneeField,
  CustomerField,
  CustomFieldInputs,
  FallbackPage,
  FormPage,
  NoteField,
  PriorityField,
  TextInputField,
} from '../../components';
import {useReassignment} from '../../hooks/useReassignment';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useAccountNamePrediction} from '../../services/api/accounts';
import {useTicketQuery, useTicketWrites} from '../../services/api/tickets';
import {getFormLabels} from '../../utils/formLabels';

function TicketForm({ticket, accountId = null}) {
  const {createTicket, updateTicket} = useTicketWrites();
  const reassignment = useReassignment('tickets', ticket);
  const predictNames = useAccountNamePrediction();
  const {title, submitLabel, successMessage} = getFormLabels('ticket', ticket);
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
    successMessage,
    onSaved: () => reassignment.closeForm(form.getValues('assigneeId')),
  });

  return (
    <FormPage form={form} title={title} submit={{label: submitLabel}}>
      <TextInputField
        form={form}
        name="subject"
        label="Subject"
        placeholder="What is it about?"
        autoFocus={!ticket}
      />
      <NoteField form={form} name="description" label="Description" />
      <CustomerField form={form} noneLabel="No customer" initialText={ticket?.accountName} />
      <AssigneeField form={form} hint={reassignment.warning} />
      <PriorityField form={form} />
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
