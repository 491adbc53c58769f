import {
  AssigneeField,
  DueDateField,
  FallbackPage,
  FormPage,
  NoteField,
  PriorityField,
  ProjectField,
  SegmentField,
  TextInputField,
} from '../../components';
import {TASK_STATUSES} from '../../config/taskStatuses';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useReassignment} from '../../hooks/useReassignment';
import {useProjectNamePrediction} from '../../services/api/projects';
import {useTaskQuery, useTaskWrites} from '../../services/api/tasks';
import {getFormLabels} from '../../utils/formLabels';
import {listOptions} from '../../utils/options';

function TaskForm({task, projectId = null}) {
  const {userId} = useTenant();
  const {createTask, updateTask} = useTaskWrites();
  const reassignment = useReassignment('tasks', task);
  const predictNames = useProjectNamePrediction();
  const {title, submitLabel, successMessage} = getFormLabels('task', task);
  const form = useApiForm({
    schemaName: 'TaskCreate',
    defaultValues: {
      title: task?.title ?? '',
      description: task?.description ?? '',
      projectId: task ? task.projectId : projectId,
      assigneeId: task ? task.assigneeId : userId,
      dueDate: task?.dueDate ?? null,
      priority: task?.priority ?? 'med',
      status: task?.status ?? 'todo',
    },
    saveValues: (values, changedValues) =>
      task
        ? updateTask(task, changedValues, predictNames(changedValues))
        : createTask(values, predictNames(values)),
    successMessage,
    onSaved: () => reassignment.closeForm(form.getValues('assigneeId')),
  });

  return (
    <FormPage form={form} title={title} submit={{label: submitLabel}}>
      <TextInputField
        form={form}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!task}
      />
      <ProjectField form={form} noneLabel="No project" initialText={task?.projectName} />
      <AssigneeField form={form} hint={reassignment.warning} />
      <DueDateField form={form} />
      <PriorityField form={form} />
      {task && (
        <SegmentField
          form={form}
          name="status"
          label="Status"
          options={listOptions(TASK_STATUSES)}
        />
      )}
      <NoteField form={form} name="description" label="Description" />
    </FormPage>
  );
}

/** Edits the task of `route.params.id`, or creates one, in the project of `route.params.projectId`. */
export function TaskFormScreen({route}) {
  const {id, projectId} = route.params ?? {};
  const query = useTaskQuery(id);
  if (id && !query.data) {
    return <FallbackPage title="Edit task" query={query} />;
  }
  return <TaskForm task={query.data} projectId={projectId} />;
}
