export const TASK_STATUSES = {
  todo: {label: 'To do', tone: 'neutral'},
  doing: {label: 'Doing', tone: 'info'},
  done: {label: 'Done', tone: 'success'},
};

export function isTaskOverdue(task, today) {
  return task.status !== 'done' && Boolean(task.dueDate) && task.dueDate < today;
}
