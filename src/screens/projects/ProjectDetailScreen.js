import {useState} from 'react';
import {
  FallbackPage,
  Page,
  RecordActions,
  RecordList,
  ScrollBody,
  SegmentedTabs,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useProjectQuery, useProjectWrites} from '../../services/api/projects';
import {useTasksQuery} from '../../services/api/tasks';
import {listOptions} from '../../utils/options';
import {TaskListRow} from '../tasks/TaskListRow';
import {ProjectOverview} from './ProjectOverview';

const TASK_VIEWS = {
  open: {
    label: 'Open tasks',
    emptyTitle: 'No open tasks',
    filters: {isOpen: true, sort: 'dueDate'},
  },
  done: {label: 'Done', emptyTitle: 'Nothing done yet', filters: {isOpen: false}},
};

const renderTaskRow = task => <TaskListRow task={task} showsProject={false} />;

function ProjectWithTasks({project, onRefresh}) {
  const [view, setView] = useState('open');
  const showsPrompt = useTenant().hasPermission('tasks:create') && view === 'open';
  const tasks = useTasksQuery({projectId: project.id, ...TASK_VIEWS[view].filters});
  return (
    <RecordList
      list={{...tasks, refetch: () => Promise.all([onRefresh(), tasks.refetch()])}}
      header={
        <>
          <ProjectOverview project={project} />
          <SegmentedTabs options={listOptions(TASK_VIEWS)} value={view} onChange={setView} />
        </>
      }
      renderRow={renderTaskRow}
      emptyState={{
        icon: 'checkbox-marked-circle-outline',
        title: TASK_VIEWS[view].emptyTitle,
        message: showsPrompt ? 'Add a task and choose who does it.' : undefined,
      }}
    />
  );
}

export function ProjectDetailScreen({navigation, route}) {
  const {hasPermission} = useTenant();
  const query = useProjectQuery(route.params.id);
  const {deleteProject} = useProjectWrites();
  const project = query.data;

  if (!project) {
    return <FallbackPage title="Project" query={query} />;
  }

  return (
    <Page
      title="Project"
      actions={
        <RecordActions
          recordId={project.id}
          recordName={project.name}
          formRoute="ProjectForm"
          canEdit={hasPermission('projects:edit')}
          canDelete={hasPermission('projects:delete')}
          deletion={{
            noun: 'project',
            message: "It will be deleted for everyone. A project with tasks can't be deleted.",
            deleteRecord: () => deleteProject(project),
          }}
        />
      }
      footer={
        hasPermission('tasks:create') && (
          <WriteButton
            label="New task"
            icon="plus"
            onPress={() => navigation.navigate('TaskForm', {projectId: project.id})}
          />
        )
      }>
      {hasPermission('tasks:view') ? (
        <ProjectWithTasks project={project} onRefresh={query.refetch} />
      ) : (
        <ScrollBody onRefresh={query.refetch}>
          <ProjectOverview project={project} />
        </ScrollBody>
      )}
    </Page>
  );
}
