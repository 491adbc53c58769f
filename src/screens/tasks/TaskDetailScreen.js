import {
  AppText,
  EditAction,
  FallbackPage,
  MemberName,
  OverflowMenu,
  Page,
  PendingNote,
  RowGroup,
  ScrollBody,
  StatusIndicator,
  TextBlock,
  ToneBadge,
  ValueRow,
  WriteButton,
} from '../../components';
import {PRIORITIES} from '../../config/priorities';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDeleteAction} from '../../hooks/useDeleteAction';
import {useTaskQuery, useTaskWrites} from '../../services/api/tasks';
import {formatRelativeDate} from '../../utils/dates';
import {isTaskOverdue, TASK_STATUSES} from './taskStatuses';

export function TaskDetailScreen({navigation, route}) {
  const {hasPermission, today} = useTenant();
  const query = useTaskQuery(route.params.id);
  const {updateTask, deleteTask} = useTaskWrites();
  const task = query.data;
  const [toggleDone] = useAsyncAction(() =>
    updateTask(task, {status: task.status === 'done' ? 'todo' : 'done'}),
  );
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
          <OverflowMenu actions={[hasPermission('tasks:delete') && deleteAction]} />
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
        <RowGroup>
          <ValueRow label="Status">
            <StatusIndicator {...TASK_STATUSES[task.status]} />
          </ValueRow>
          <ValueRow label="Assignee">
            <MemberName userId={task.assigneeId} />
          </ValueRow>
          <ValueRow
            label="Due"
            value={task.dueDate && formatRelativeDate(task.dueDate, today)}
            tone={isTaskOverdue(task, today) ? 'danger' : 'primary'}
          />
          <ValueRow label="Priority">
            <ToneBadge {...PRIORITIES[task.priority]} />
          </ValueRow>
        </RowGroup>
        <TextBlock title="Description" text={task.description} />
      </ScrollBody>
    </Page>
  );
}
