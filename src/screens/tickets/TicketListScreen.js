import {useState} from 'react';
import {
  ChoiceField,
  CustomerField,
  FilterAction,
  MemberField,
  Page,
  RecordList,
  SearchInput,
  SegmentedTabs,
  SegmentField,
  TransferMenu,
  WriteButton,
} from '../../components';
import {PRIORITY_LEVELS} from '../../config/priorities';
import {TICKET_STATUSES} from '../../config/ticketStatuses';
import {useTenant} from '../../context/TenantContext';
import {useTicketsQuery} from '../../services/api/tickets';
import {hasActiveFilter} from '../../utils/blankValues';
import {ANY_OPTION, listOptions} from '../../utils/options';
import {TicketRow} from './TicketRow';

const VIEWS = {
  open: {label: 'Open', emptyTitle: 'No open tickets'},
  own: {label: 'Mine', emptyTitle: 'No open tickets assigned to you'},
  all: {label: 'All', emptyTitle: 'No tickets yet'},
};

/** `route.params.view` chooses the first view. With `route.params.accountId` it opens on all tickets of that customer. */
export function TicketListScreen({navigation, route}) {
  const {hasPermission, userId} = useTenant();
  const accountId = route.params?.accountId;
  const [view, setView] = useState(route.params?.view ?? (accountId ? 'all' : 'open'));
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({accountId});
  const list = useTicketsQuery({
    ...filters,
    ...(view === 'own' && {assigneeId: userId}),
    isOpen: view === 'all' ? undefined : true,
    search,
  });
  const canCreate = hasPermission('tickets:create');

  function applyFilters(newFilters) {
    setFilters(newFilters);
    if (newFilters.status || newFilters.assigneeId) {
      setView('all');
    }
  }

  const renderFilterFields = form => (
    <>
      <ChoiceField
        form={form}
        name="status"
        label="Status"
        noneLabel="Any"
        options={listOptions(TICKET_STATUSES)}
      />
      <SegmentField
        form={form}
        name="priority"
        label="Priority"
        options={[ANY_OPTION, ...listOptions(PRIORITY_LEVELS)]}
      />
      <CustomerField form={form} noneLabel="Any" />
      <MemberField form={form} name="assigneeId" label="Assignee" noneLabel="Anyone" />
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
          <SegmentedTabs options={listOptions(VIEWS)} value={view} onChange={setView} />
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
        renderRow={ticket => <TicketRow ticket={ticket} />}
        isFiltered={hasActiveFilter({...filters, search})}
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
