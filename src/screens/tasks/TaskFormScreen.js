import {
  DateField,
  FallbackPage,
  FormPage,
  MemberField,
  SegmentField,
  TextInputField,
} from '../../components';
import {PRIORITIES} from '../../config/priorities';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useTaskQuery, useTaskWrites} from '../../services/api/tasks';
import {listOptions} from '../../utils/options';
import {TASK_STATUSES} from './taskStatuses';

function TaskForm({task, onSaved}) {
  const {userId} = useTenant();
  const {createTask, updateTask} = useTaskWrites();
  const form = useApiForm({
    schemaName: 'TaskCreate',
    defaultValues: {
      title: task?.title ?? '',
      description: task?.description ?? '',
      assigneeId: task ? task.assigneeId : userId,
      dueDate: task?.dueDate ?? null,
      priority: task?.priority ?? 'med',
      status: task?.status ?? 'todo',
    },
    saveValues: (values, changedValues) =>
      task ? updateTask(task, changedValues) : createTask(values),
    successMessage: task ? 'Task saved' : 'Task added',
    onSaved,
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
      <MemberField form={form} name="assigneeId" label="Assignee" noneLabel="Unassigned" />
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
        options={listOptions(PRIORITIES)}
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

/** Edits the task of `route.params.id`, or creates one without it. */
export function TaskFormScreen({navigation, route}) {
  const id = route.params?.id;
  const query = useTaskQuery(id);
  if (id && !query.data) {
    return <FallbackPage title="Edit task" query={query} />;
  }
  return <TaskForm task={query.data} onSaved={() => navigation.goBack()} />;
}
