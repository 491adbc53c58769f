import {useState} from 'react';
import {
  FilterAction,
  MemberField,
  Page,
  RecordList,
  SearchInput,
  SegmentedTabs,
  SegmentField,
  StatusFilterField,
  TransferMenu,
  WriteButton,
} from '../../components';
import {LEAD_STATUSES} from '../../config/leadStatuses';
import {useTenant} from '../../context/TenantContext';
import {useLeadsQuery, useLeadTotalsQuery} from '../../services/api/leads';
import {hasActiveFilter} from '../../utils/blankValues';
import {listOptions} from '../../utils/options';
import {LeadBoard} from './LeadBoard';
import {LeadRow} from './LeadRow';

const VIEWS = {list: {label: 'List'}, board: {label: 'Board'}};
const FOLLOW_UP_OPTIONS = [{value: true, label: 'Due'}];

const renderLeadRow = lead => <LeadRow lead={lead} />;

function LeadList({filters, canCreate}) {
  return (
    <RecordList
      list={useLeadsQuery(filters)}
      renderRow={renderLeadRow}
      isFiltered={hasActiveFilter(filters)}
      emptyState={{
        icon: 'filter-outline',
        title: 'No leads yet',
        message: canCreate ? 'Add a lead and follow it from first contact to customer.' : undefined,
      }}
    />
  );
}

/**
 * `route.params.view` chooses the first view, and `route.params.status` its filter or column.
 * `route.params.filters` holds the other filters that it opens with.
 */
export function LeadListScreen({navigation, route}) {
  const {view: initialView = 'list', status: initialStatus} = route.params ?? {};
  const [view, setView] = useState(initialView);
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({
    ...route.params?.filters,
    ...(initialView === 'list' && {status: initialStatus}),
  });
  const [columnStatus, setColumnStatus] = useState(initialStatus ?? 'new');
  const canCreate = useTenant().hasPermission('leads:create');
  const isBoard = view === 'board';
  const boardFilters = {ownerId: filters.ownerId, isFollowUpDue: filters.isFollowUpDue};
  // Also requested under the list, so that a board that is first opened offline has its totals.
  const totals = useLeadTotalsQuery(isBoard ? {...boardFilters, search} : {});

  const renderFilterFields = form => (
    <>
      {!isBoard && <StatusFilterField form={form} statuses={LEAD_STATUSES} />}
      <MemberField form={form} name="ownerId" label="Owner" noneLabel="Anyone" />
      <SegmentField
        form={form}
        name="isFollowUpDue"
        label="Follow-up"
        noneLabel="Any"
        options={FOLLOW_UP_OPTIONS}
      />
    </>
  );

  return (
    <Page
      title="Leads"
      actions={
        <>
          <FilterAction
            filters={isBoard ? boardFilters : filters}
            onChange={setFilters}
            renderFields={renderFilterFields}
          />
          <TransferMenu
            collection="leads"
            filters={{...(isBoard ? boardFilters : filters), search}}
          />
        </>
      }
      toolbar={
        <>
          <SearchInput label="Search leads" onSearch={setSearch} />
          <SegmentedTabs options={listOptions(VIEWS)} value={view} onChange={setView} />
        </>
      }
      footer={
        canCreate && (
          <WriteButton
            label="New lead"
            icon="plus"
            onPress={() => navigation.navigate('LeadForm')}
          />
        )
      }>
      {isBoard ? (
        <LeadBoard
          totals={totals}
          filters={{...boardFilters, search}}
          status={columnStatus}
          onSelectStatus={setColumnStatus}
        />
      ) : (
        <LeadList filters={{...filters, search}} canCreate={canCreate} />
      )}
    </Page>
  );
}
