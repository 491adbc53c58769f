import {useState} from 'react';
import {
  FilterAction,
  MemberField,
  Page,
  ProjectField,
  RecordList,
  SearchInput,
  SegmentedTabs,
  SegmentField,
  TransferMenu,
  WriteButton,
} from '../../components';
import {PRIORITY_LEVELS} from '../../config/priorities';
import {useTenant} from '../../context/TenantContext';
import {useTasksQuery} from '../../services/api/tasks';
import {hasActiveFilter} from '../../utils/blankValues';
import {ANY_OPTION, listOptions} from '../../utils/options';
import {TaskListRow} from './TaskListRow';

const VIEWS = {
  own: {label: 'My tasks', emptyTitle: 'Nothing assigned to you'},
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

/** `route.params.view` chooses the first view. */
export function TaskListScreen({navigation, route}) {
  const {hasPermission, today, userId} = useTenant();
  const [view, setView] = useState(route.params?.view ?? 'own');
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({});
  const isOpen = view !== 'done';
  const list = useTasksQuery({
    ...filters,
    ...(view === 'own' && {assigneeId: userId}),
    search,
    isOpen,
    sort: isOpen ? 'dueDate' : 'newest',
  });
  const canCreate = hasPermission('tasks:create');

  const renderFilterFields = form => (
    <>
      <SegmentField
        form={form}
        name="priority"
        label="Priority"
        options={[ANY_OPTION, ...listOptions(PRIORITY_LEVELS)]}
      />
      <ProjectField form={form} noneLabel="Any" />
      {view !== 'own' && (
        <MemberField form={form} name="assigneeId" label="Assignee" noneLabel="Anyone" />
      )}
    </>
  );

  return (
    <Page
      title="Tasks"
      actions={
        <>
          <FilterAction filters={filters} onChange={setFilters} renderFields={renderFilterFields} />
          <TransferMenu list={list} />
        </>
      }
      toolbar={
        <>
          <SearchInput label="Search tasks" onSearch={setSearch} />
          <SegmentedTabs options={listOptions(VIEWS)} value={view} onChange={setView} />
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
      <RecordList
        key={view}
        list={list}
        renderRow={task => <TaskListRow task={task} />}
        getSectionTitle={isOpen ? task => getDueSection(task, today) : undefined}
        isFiltered={hasActiveFilter({...filters, search})}
        emptyState={{
          icon: 'checkbox-marked-circle-outline',
          title: VIEWS[view].emptyTitle,
          message:
            canCreate && isOpen ? 'Add a task to keep track of what needs doing.' : undefined,
        }}
      />
    </Page>
  );
}
