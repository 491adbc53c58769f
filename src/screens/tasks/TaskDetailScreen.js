import {
  AppText,
  FallbackPage,
  Page,
  PendingNote,
  RecordActions,
  ScrollBody,
  TextBlock,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useTaskQuery, useTaskWrites} from '../../services/api/tasks';
import {TaskProperties} from './TaskProperties';

export function TaskDetailScreen({route}) {
  const {hasPermission} = useTenant();
  const query = useTaskQuery(route.params.id);
  const {updateTask, deleteTask} = useTaskWrites();
  const task = query.data;
  const [toggleDone] = useAsyncAction(() =>
    updateTask(task, {status: task.status === 'done' ? 'todo' : 'done'}),
  );

  if (!task) {
    return <FallbackPage title="Task" query={query} />;
  }

  const canEdit = hasPermission('tasks:edit');
  const isDone = task.status === 'done';

  return (
    <Page
      title="Task"
      actions={
        <RecordActions
          recordId={task.id}
          recordName={task.title}
          formRoute="TaskForm"
          canEdit={canEdit}
          canDelete={hasPermission('tasks:delete')}
          deletion={{
            noun: 'task',
            message: 'It will be deleted for everyone.',
            deleteRecord: () => deleteTask(task),
          }}
        />
      }
      footer={
        canEdit && (
          <WriteButton
            label={isDone ? 'Reopen' : 'Mark as done'}
            icon={isDone ? undefined : 'check'}
            variant={isDone ? 'secondary' : 'primary'}
            onPress={toggleDone}
          />
        )
      }>
      <ScrollBody onRefresh={query.refetch}>
        <AppText role="heading" variant="subheading" selectable>
          {task.title}
        </AppText>
        <PendingNote record={task} />
        <TaskProperties task={task} />
        <TextBlock title="Description" text={task.description} />
      </ScrollBody>
    </Page>
  );
}
