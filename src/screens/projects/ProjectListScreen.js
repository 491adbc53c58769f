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
import {useViewFilters} from '../../hooks/useViewFilters';
import {useProjectsQuery} from '../../services/api/projects';
import {listOptions} from '../../utils/options';
import {ProjectListRow} from './ProjectListRow';

const isDone = status => status === 'done';

const VIEWS = {
  open: {label: 'Open', emptyTitle: 'No open projects', conflicts: {status: isDone}},
  own: {label: 'Mine', emptyTitle: "You aren't on any open project", conflicts: {status: isDone}},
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
  const {view, changeView, filters, applyFilters, setSearch, criteria, isFiltered} = useViewFilters(
    VIEWS,
    accountId ? 'all' : 'open',
    {accountId},
  );
  const list = useProjectsQuery({
    ...criteria,
    ...(view === 'own' && {memberId: userId}),
    isOpen: view === 'all' ? undefined : true,
  });
  const canCreate = hasPermission('projects:create');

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
          <SegmentedTabs options={listOptions(VIEWS)} value={view} onChange={changeView} />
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
