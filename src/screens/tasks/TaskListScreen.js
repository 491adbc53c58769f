import {
  AssigneeField,
  FilterAction,
  Page,
  PriorityField,
  ProjectField,
  RecordList,
  SearchInput,
  SegmentedTabs,
  TransferMenu,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useViewFilters} from '../../hooks/useViewFilters';
import {useTasksQuery} from '../../services/api/tasks';
import {listOptions} from '../../utils/options';
import {TaskListRow} from './TaskListRow';

const VIEWS = {
  own: {label: 'My tasks', emptyTitle: 'Nothing assigned to you', conflicts: {assigneeId: Boolean}},
  all: {label: 'All tasks', emptyTitle: 'No open tasks'},
  done: {label: 'Done', emptyTitle: 'Nothing done yet'},
};

function getDueSection({dueDate}, today) {
  if (!dueDate) {
    return 'No due date';
  }
  if (dueDate === today) {
    return 'Today';
  }
  return dueDate < today ? 'Overdue' : 'Upcoming';
}

const renderTaskRow = task => <TaskListRow task={task} />;

/** Holds the query, so that a changed task leaves the screen's header and footer alone. */
function TaskList({view, filters, isFiltered, canCreate}) {
  const {today} = useTenant();
  const {isOpen} = filters;
  return (
    <RecordList
      list={useTasksQuery(filters)}
      renderRow={renderTaskRow}
      getSectionTitle={isOpen ? task => getDueSection(task, today) : undefined}
      isFiltered={isFiltered}
      emptyState={{
        icon: 'checkbox-marked-circle-outline',
        title: VIEWS[view].emptyTitle,
        message: canCreate && isOpen ? 'Add a task to keep track of what needs doing.' : undefined,
      }}
    />
  );
}

/** `route.params.view` chooses the first view. */
export function TaskListScreen({navigation, route}) {
  const {hasPermission, userId} = useTenant();
  const {view, changeView, filters, applyFilters, setSearch, criteria, isFiltered} = useViewFilters(
    VIEWS,
    route.params?.view ?? 'own',
  );
  const isOpen = view !== 'done';
  const listFilters = {
    ...criteria,
    ...(view === 'own' && {assigneeId: userId}),
    isOpen,
    sort: isOpen ? 'dueDate' : 'newest',
  };
  const canCreate = hasPermission('tasks:create');

  const renderFilterFields = form => (
    <>
      <PriorityField form={form} noneLabel="Any" />
      <ProjectField form={form} noneLabel="Any" />
      <AssigneeField form={form} noneLabel="Anyone" />
    </>
  );

  return (
    <Page
      title="Tasks"
      actions={
        <>
          <FilterAction
            filters={filters}
            onChange={applyFilters}
            renderFields={renderFilterFields}
          />
          <TransferMenu collection="tasks" filters={listFilters} />
        </>
      }
      toolbar={
        <>
          <SearchInput label="Search tasks" onSearch={setSearch} />
          <SegmentedTabs options={listOptions(VIEWS)} value={view} onChange={changeView} />
        </>
      }
      footer={
        canCreate && (
          <WriteButton
            label="New task"
            icon="plus"
            onPress={() => navigation.navigate('TaskForm', {projectId: filters.projectId})}
          />
        )
      }>
      <TaskList
        key={view}
        view={view}
        filters={listFilters}
        isFiltered={isFiltered}
        canCreate={canCreate}
      />
    </Page>
  );
}
