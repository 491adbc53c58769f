import {FallbackPage, FormPage, MemberField, SegmentField, TextInputField} from '../../components';
import {PRIORITIES} from '../../config/priorities';
import {useApiForm} from '../../hooks/useApiForm';
import {useTicketQuery, useTicketWrites} from '../../services/api/tickets';
import {listOptions} from '../../utils/options';

function TicketForm({ticket, onSaved}) {
  const {createTicket, updateTicket} = useTicketWrites();
  const form = useApiForm({
    schemaName: 'TicketCreate',
    defaultValues: {
      subject: ticket?.subject ?? '',
      description: ticket?.description ?? '',
      assigneeId: ticket?.assigneeId ?? null,
      priority: ticket?.priority ?? 'med',
    },
    saveValues: (values, changedValues) =>
      ticket ? updateTicket(ticket, changedValues) : createTicket(values),
    successMessage: ticket ? 'Ticket saved' : 'Ticket added',
    onSaved,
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
      <MemberField form={form} name="assigneeId" label="Assignee" noneLabel="Unassigned" />
      <SegmentField
        form={form}
        name="priority"
        label="Priority"
        options={listOptions(PRIORITIES)}
      />
    </FormPage>
  );
}

/** Edits the ticket of `route.params.id`, or creates one without it. */
export function TicketFormScreen({navigation, route}) {
  const id = route.params?.id;
  const query = useTicketQuery(id);
  if (id && !query.data) {
    return <FallbackPage title="Edit ticket" query={query} />;
  }
  return <TicketForm ticket={query.data} onSaved={() => navigation.goBack()} />;
}
