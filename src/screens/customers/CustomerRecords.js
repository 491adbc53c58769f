import {useNavigation} from '@react-navigation/native';
import {ActionRow, ListRow, RowGroup} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useLeadQuery, useLeadsQuery} from '../../services/api/leads';
import {useProjectsQuery} from '../../services/api/projects';
import {useTicketsQuery} from '../../services/api/tickets';
import {LeadRow} from '../leads/LeadRow';
import {ProjectListRow} from '../projects/ProjectListRow';
import {TicketRow} from '../tickets/TicketRow';

const PREVIEW_ROW_COUNT = 5;
const PLACEHOLDERS = {
  ready: 'None yet',
  loading: 'Loading…',
  offline: 'Not available offline',
  failed: "Couldn't load these. Tap to try again.",
};

/** The first rows of `list`. `listRoute` shows them all, and `formRoute` adds one for the customer. */
function RecordPreview({
  title,
  accountId,
  list,
  renderRow,
  listRoute,
  formRoute,
  createLabel,
  module,
}) {
  const {hasPermission, getScope} = useTenant();
  const isEmptyInScope = list.status === 'ready' && getScope(module) !== 'all';
  const navigation = useNavigation();
  const records = list.data ?? [];
  const showAllAction = {
    label: 'See all',
    accessibilityLabel: `See all ${title.toLowerCase()}`,
    onPress: () => navigation.push(listRoute, {accountId}),
  };
  return (
    <RowGroup title={title} action={list.hasNextPage ? showAllAction : undefined}>
      {records.map(renderRow)}
      {records.length === 0 && (
        <ListRow
          title={isEmptyInScope ? 'None that you can see' : PLACEHOLDERS[list.status]}
          titleTone="muted"
          onPress={list.status === 'failed' ? list.refetch : undefined}
        />
      )}
      {hasPermission(`${module}:create`) && (
        <ActionRow
          label={createLabel}
          icon="plus"
          onPress={() => navigation.navigate(formRoute, {accountId})}
        />
      )}
    </RowGroup>
  );
}

export function CustomerProjects({accountId}) {
  return (
    <RecordPreview
      title="Projects"
      accountId={accountId}
      list={useProjectsQuery({accountId, limit: PREVIEW_ROW_COUNT})}
      renderRow={project => (
        <ProjectListRow key={project.id} project={project} showsCustomer={false} />
      )}
      listRoute="Projects"
      formRoute="ProjectForm"
      createLabel="New project"
      module="projects"
    />
  );
}

export function CustomerTickets({accountId}) {
  return (
    <RecordPreview
      title="Tickets"
      accountId={accountId}
      list={useTicketsQuery({accountId, limit: PREVIEW_ROW_COUNT})}
      renderRow={ticket => <TicketRow key={ticket.id} ticket={ticket} showsCustomer={false} />}
      listRoute="Tickets"
      formRoute="TicketForm"
      createLabel="New ticket"
      module="tickets"
    />
  );
}

export function CustomerLeads({account}) {
  const originatingLead = useLeadQuery(account.createdFromLeadId).data;
  const otherLeads = useLeadsQuery({convertedAccountId: account.id}).data?.filter(
    lead => lead.id !== account.createdFromLeadId,
  );
  return (
    <>
      <RowGroup title="Originating lead">
        {originatingLead && <LeadRow lead={originatingLead} />}
      </RowGroup>
      <RowGroup title="Linked leads">
        {otherLeads?.map(lead => (
          <LeadRow key={lead.id} lead={lead} />
        ))}
      </RowGroup>
    </>
  );
}
