import {
  AppText,
  EditAction,
  FallbackPage,
  OverflowMenu,
  Page,
  PendingNote,
  ScrollBody,
  TextBlock,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDeleteAction} from '../../hooks/useDeleteAction';
import {useHistoryAction} from '../../hooks/useHistoryAction';
import {useTaskQuery, useTaskWrites} from '../../services/api/tasks';
import {TaskProperties} from './TaskProperties';

export function TaskDetailScreen({navigation, route}) {
  const {hasPermission} = useTenant();
  const query = useTaskQuery(route.params.id);
  const {updateTask, deleteTask} = useTaskWrites();
  const task = query.data;
  const [toggleDone] = useAsyncAction(() =>
    updateTask(task, {status: task.status === 'done' ? 'todo' : 'done'}),
  );
  const historyAction = useHistoryAction(route.params.id, task?.title);
  const deleteAction = useDeleteAction({
    noun: 'task',
    message: 'It will be deleted for everyone.',
    deleteRecord: () => deleteTask(task),
  });

  if (!task) {
    return <FallbackPage title="Task" query={query} />;
  }

  const canEdit = hasPermission('tasks:edit');
  const isDone = task.status === 'done';

  return (
    <Page
      title="Task"
      actions={
        <>
          {canEdit && <EditAction onPress={() => navigation.navigate('TaskForm', {id: task.id})} />}
          <OverflowMenu actions={[historyAction, hasPermission('tasks:delete') && deleteAction]} />
        </>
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
