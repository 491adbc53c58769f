import {useRef} from 'react';
import {
  AppText,
  CustomValueGroup,
  FallbackPage,
  InlineNote,
  Page,
  PendingNote,
  RecordActions,
  ScrollBody,
  TextBlock,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useTicketQuery, useTicketWrites} from '../../services/api/tickets';
import {CommentComposer} from './CommentComposer';
import {CommentThread} from './CommentThread';
import {TicketProperties} from './TicketProperties';

export function TicketDetailScreen({route}) {
  const {hasPermission, isReadOnly} = useTenant();
  const query = useTicketQuery(route.params.id);
  const {deleteTicket} = useTicketWrites();
  const scrollView = useRef(null);
  const isFollowingThread = useRef(false);
  const ticket = query.data;

  if (!ticket) {
    return <FallbackPage title="Ticket" query={query} />;
  }

  const isClosed = ticket.status === 'closed';
  const isEditable = hasPermission('tickets:edit') && !isClosed && !isReadOnly;

  return (
    <Page
      title={ticket.number ? `Ticket #${ticket.number}` : 'Ticket'}
      actions={
        <RecordActions
          recordId={ticket.id}
          recordName={ticket.subject}
          formRoute="TicketForm"
          canEdit={isEditable}
          canDelete={hasPermission('tickets:delete')}
          deletion={{
            noun: 'ticket',
            message: 'It will be deleted for everyone, with its comments.',
            deleteRecord: () => deleteTicket(ticket),
          }}
        />
      }
      footer={
        isEditable && (
          <CommentComposer ticket={ticket} onSend={() => (isFollowingThread.current = true)} />
        )
      }>
      <ScrollBody
        ref={scrollView}
        onRefresh={query.refetch}
        onContentSizeChange={() => isFollowingThread.current && scrollView.current.scrollToEnd()}>
        <AppText role="heading" variant="subheading" selectable>
          {ticket.subject}
        </AppText>
        <PendingNote record={ticket} />
        <TicketProperties ticket={ticket} isEditable={isEditable} />
        <CustomValueGroup collection="tickets" record={ticket} />
        <TextBlock title="Description" text={ticket.description} />
        <CommentThread ticket={ticket} />
        {isClosed && (
          <InlineNote
            tone="neutral"
            icon="lock-outline"
            message="This ticket is closed, so it takes no more changes or comments."
          />
        )}
      </ScrollBody>
    </Page>
  );
}
