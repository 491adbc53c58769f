import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {
  CheckControl,
  DueDetails,
  ListRow,
  PENDING_LABEL,
  StatusIndicator,
  SyncMarker,
  ToneBadge,
} from '../../components';
import {PRIORITY_LEVELS} from '../../config/priorities';
import {TASK_STATUSES} from '../../config/taskStatuses';
import {useTenant} from '../../context/TenantContext';
import {useMemberNameLookup} from '../../services/api/directory';
import {useTaskWrites} from '../../services/api/tasks';
import {notifyError, notifySuccess} from '../../utils/notifications';
import {joinDetails} from '../../utils/text';

function TaskMarker({task}) {
  if (task.isPending) {
    return <SyncMarker />;
  }
  if (task.status === 'doing') {
    return <StatusIndicator {...TASK_STATUSES.doing} />;
  }
  return task.status === 'todo' && task.priority === 'high' ? (
    <ToneBadge {...PRIORITY_LEVELS.high} />
  ) : null;
}

function TaskDetails({task, showsProject}) {
  const {userId} = useTenant();
  const assigneeName = useMemberNameLookup()(task.assigneeId);
  const details = joinDetails(
    showsProject && task.projectName,
    task.assigneeId !== userId && (task.assigneeId ? assigneeName : 'Unassigned'),
    task.isPending && PENDING_LABEL,
  );
  return <DueDetails record={task} details={details} />;
}

function TaskListRowContent({task, showsProject = true}) {
  const navigation = useNavigation();
  const {hasPermission, isReadOnly} = useTenant();
  const {updateTask} = useTaskWrites();
  const isDone = task.status === 'done';

  function setStatus(currentTask, status) {
    return updateTask(currentTask, {status}).catch(notifyError);
  }

  async function toggleDone(isChecked) {
    const outcome = await setStatus(task, isChecked ? 'done' : 'todo');
    if (isChecked && outcome?.result) {
      notifySuccess('Task done', {
        label: 'Undo',
        onPress: () => setStatus(outcome.result, task.status),
      });
    }
  }

  return (
    <ListRow
      title={task.title}
      titleTone={isDone ? 'muted' : 'primary'}
      titleStyle={isDone && styles.doneTitle}
      subtitle={<TaskDetails task={task} showsProject={showsProject} />}
      control={
        <CheckControl
          shape="round"
          label={`Done: ${task.title}`}
          isChecked={isDone}
          isDisabled={isReadOnly || !hasPermission('tasks:edit')}
          onChange={toggleDone}
        />
      }
      trailing={<TaskMarker task={task} />}
      hasChevron={false}
      onPress={() => navigation.navigate('TaskDetail', {id: task.id})}
    />
  );
}

export const TaskListRow = memo(TaskListRowContent);

const styles = StyleSheet.create({doneTitle: {textDecorationLine: 'line-through'}});
