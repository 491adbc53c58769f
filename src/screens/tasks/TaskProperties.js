import {useState} from 'react';
import {
  AssigneeRow,
  ChoiceSheet,
  DueValueRow,
  ProjectValueRow,
  RescheduleSheet,
  RowGroup,
  StatusIndicator,
  ToneBadge,
  ValueRow,
} from '../../components';
import {PRIORITY_LEVELS} from '../../config/priorities';
import {TASK_STATUSES} from '../../config/taskStatuses';
import {useTenant} from '../../context/TenantContext';
import {useTaskWrites} from '../../services/api/tasks';
import {notifyError} from '../../utils/notifications';
import {listOptions} from '../../utils/options';

const CHOICE_SHEETS = {
  status: {title: 'Status', options: listOptions(TASK_STATUSES)},
  priority: {title: 'Priority', options: listOptions(PRIORITY_LEVELS)},
};

/** The task's fields. An editor changes all but its project in place. */
export function TaskProperties({task}) {
  const {hasPermission, isReadOnly} = useTenant();
  const {updateTask} = useTaskWrites();
  const [editedField, setEditedField] = useState(null);
  const isEditable = hasPermission('tasks:edit') && !isReadOnly;
  const buildOpener = field => (isEditable ? () => setEditedField(field) : undefined);

  function saveOption({value}) {
    if (value !== task[editedField]) {
      updateTask(task, {[editedField]: value}).catch(notifyError);
    }
  }

  return (
    <>
      <RowGroup>
        <ValueRow label="Status" onPress={buildOpener('status')}>
          <StatusIndicator {...TASK_STATUSES[task.status]} />
        </ValueRow>
        <AssigneeRow
          module="tasks"
          record={task}
          isEditable={isEditable}
          saveAssignee={assigneeId => updateTask(task, {assigneeId})}
        />
        <ProjectValueRow projectId={task.projectId} projectName={task.projectName} />
        <DueValueRow record={task} onPress={buildOpener('dueDate')} />
        <ValueRow label="Priority" onPress={buildOpener('priority')}>
          <ToneBadge {...PRIORITY_LEVELS[task.priority]} />
        </ValueRow>
      </RowGroup>
      {editedField === 'dueDate' && (
        <RescheduleSheet
          title="Due date"
          subtitle={task.title}
          date={task.dueDate}
          removeLabel="No due date"
          onChange={value => saveOption({value})}
          onClose={() => setEditedField(null)}
        />
      )}
      {editedField in CHOICE_SHEETS && (
        <ChoiceSheet
          {...CHOICE_SHEETS[editedField]}
          value={task[editedField]}
          onSelect={saveOption}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
