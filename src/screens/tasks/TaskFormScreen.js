import {
  DateField,
  FallbackPage,
  FormPage,
  MemberField,
  ProjectField,
  SegmentField,
  TextInputField,
} from '../../components';
import {PRIORITY_LEVELS} from '../../config/priorities';
import {TASK_STATUSES} from '../../config/taskStatuses';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useReassignment} from '../../hooks/useReassignment';
import {useProjectNamePrediction} from '../../services/api/projects';
import {useTaskQuery, useTaskWrites} from '../../services/api/tasks';
import {listOptions} from '../../utils/options';

function TaskForm({task, projectId = null}) {
  const {userId} = useTenant();
  const {createTask, updateTask} = useTaskWrites();
  const reassignment = useReassignment('tasks', task);
  const predictNames = useProjectNamePrediction();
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
    successMessage: task ? 'Task saved' : 'Task added',
    onSaved: () => reassignment.closeForm(form.getValues('assigneeId')),
  });

  return (
    <FormPage
      form={form}
      title={task ? 'Edit task' : 'New task'}
      submit={{label: task ? 'Save task' : 'Add task'}}>
      <TextInputField
        form={form}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!task}
      />
      <ProjectField form={form} noneLabel="No project" initialText={task?.projectName} />
      <MemberField
        form={form}
        name="assigneeId"
        label="Assignee"
        noneLabel="Unassigned"
        hint={reassignment.warning}
      />
      <DateField
        form={form}
        name="dueDate"
        label="Due date"
        placeholder="No due date"
        isClearable
      />
      <SegmentField
        form={form}
        name="priority"
        label="Priority"
        options={listOptions(PRIORITY_LEVELS)}
      />
      {task && (
        <SegmentField
          form={form}
          name="status"
          label="Status"
          options={listOptions(TASK_STATUSES)}
        />
      )}
      <TextInputField
        form={form}
        name="description"
        label="Description"
        kind="paragraph"
        placeholder="Optional"
      />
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
