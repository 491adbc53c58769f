import {useState} from 'react';
import {
  CustomerField,
  FilterAction,
  Page,
  RecordList,
  SearchInput,
  SegmentedTabs,
  StatusFilterField,
  TransferMenu,
  WriteButton,
} from '../../components';
import {PROJECT_STATUSES} from '../../config/projectStatuses';
import {useTenant} from '../../context/TenantContext';
import {useListFilters} from '../../hooks/useListFilters';
import {useProjectsQuery} from '../../services/api/projects';
import {listOptions} from '../../utils/options';
import {ProjectListRow} from './ProjectListRow';

const VIEWS = {
  open: {label: 'Open', emptyTitle: 'No open projects'},
  own: {label: 'Mine', emptyTitle: "You aren't on any open project"},
  all: {label: 'All', emptyTitle: 'No projects yet'},
};

function getEmptyMessage(canCreate, scope) {
  if (canCreate) {
    return 'Add a project to gather its people, tasks and due date.';
  }
  return scope === 'all' ? undefined : 'A project shows here once you are one of its members.';
}

function renderFilterFields(form) {
  return (
    <>
      <StatusFilterField form={form} statuses={PROJECT_STATUSES} />
      <CustomerField form={form} noneLabel="Any" />
    </>
  );
}

const renderProjectRow = project => <ProjectListRow project={project} />;

/** With `route.params.accountId` it opens on all projects of that customer. */
export function ProjectListScreen({navigation, route}) {
  const {hasPermission, getScope, userId} = useTenant();
  const accountId = route.params?.accountId;
  const [view, setView] = useState(accountId ? 'all' : 'open');
  const {filters, setFilters, setSearch, criteria, isFiltered} = useListFilters({accountId});
  const list = useProjectsQuery({
    ...criteria,
    ...(view === 'own' && {memberId: userId}),
    isOpen: view === 'all' ? undefined : true,
  });
  const canCreate = hasPermission('projects:create');

  function applyFilters(newFilters) {
    setFilters(newFilters);
    if (newFilters.status === 'done') {
      setView('all');
    }
  }

  return (
    <Page
      title="Projects"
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
          <SearchInput label="Search projects" onSearch={setSearch} />
          <SegmentedTabs options={listOptions(VIEWS)} value={view} onChange={setView} />
        </>
      }
      footer={
        canCreate && (
          <WriteButton
            label="New project"
            icon="plus"
            onPress={() => navigation.navigate('ProjectForm', {accountId: filters.accountId})}
          />
        )
      }>
      <RecordList
        key={view}
        list={list}
        renderRow={renderProjectRow}
        isFiltered={isFiltered}
        emptyState={{
          icon: 'folder-outline',
          title: VIEWS[view].emptyTitle,
          message: getEmptyMessage(canCreate, getScope('projects')),
        }}
      />
    </Page>
  );
}
