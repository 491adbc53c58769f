import {
  AssigneeField,
  CustomerField,
  FilterAction,
  Page,
  PriorityField,
  RecordList,
  SearchInput,
  SegmentedTabs,
  StatusFilterField,
  TransferMenu,
  WriteButton,
} from '../../components';
import {TICKET_STATUSES} from '../../config/ticketStatuses';
import {useTenant} from '../../context/TenantContext';
import {useViewFilters} from '../../hooks/useViewFilters';
import {useTicketsQuery} from '../../services/api/tickets';
import {listOptions} from '../../utils/options';
import {TicketRow} from './TicketRow';

const isFinished = status => ['resolved', 'closed'].includes(status);

const VIEWS = {
  open: {label: 'Open', emptyTitle: 'No open tickets', conflicts: {status: isFinished}},
  own: {
    label: 'Mine',
    emptyTitle: 'No open tickets assigned to you',
    conflicts: {status: isFinished, assigneeId: Boolean},
  },
  all: {label: 'All', emptyTitle: 'No tickets yet'},
};

const renderTicketRow = ticket => <TicketRow ticket={ticket} />;

/** `route.params.view` chooses the first view. With `route.params.accountId` it opens on all tickets of that customer. */
export function TicketListScreen({navigation, route}) {
  const {hasPermission, userId} = useTenant();
  const accountId = route.params?.accountId;
  const initialView = route.params?.view ?? (accountId ? 'all' : 'open');
  const {view, changeView, filters, applyFilters, setSearch, criteria, isFiltered} = useViewFilters(
    VIEWS,
    initialView,
    {accountId},
  );
  const list = useTicketsQuery({
    ...criteria,
    ...(view === 'own' && {assigneeId: userId}),
    isOpen: view === 'all' ? undefined : true,
  });
  const canCreate = hasPermission('tickets:create');

  const renderFilterFields = form => (
    <>
      <StatusFilterField form={form} statuses={TICKET_STATUSES} />
      <PriorityField form={form} noneLabel="Any" />
      <CustomerField form={form} noneLabel="Any" />
      <AssigneeField form={form} noneLabel="Anyone" />
    </>
  );

  return (
    <Page
      title="Tickets"
      actions={
        <>
          <FilterAction
            filters={filters}
            onChange={applyFilters}
            renderFields={renderFilterFields}
          />
          <TransferMenu list={list} />
        </>
      }
      toolbar={
        <>
          <SearchInput label="Search tickets" onSearch={setSearch} />
          <SegmentedTabs options={listOptions(VIEWS)} value={view} onChange={changeView} />
        </>
      }
      footer={
        canCreate && (
          <WriteButton
            label="New ticket"
            icon="plus"
            onPress={() => navigation.navigate('TicketForm', {accountId: filters.accountId})}
          />
        )
      }>
      <RecordList
        key={view}
        list={list}
        renderRow={renderTicketRow}
        isFiltered={isFiltered}
        emptyState={{
          icon: 'lifebuoy',
          title: VIEWS[view].emptyTitle,
          message: canCreate
            ? 'Log a request or a problem to follow it until it is resolved.'
            : undefined,
        }}
      />
    </Page>
  );
}
