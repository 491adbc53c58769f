export const TASK_STATUSES = {
  todo: {label: 'To do', tone: 'neutral'},
  doing: {label: 'Doing', tone: 'info'},
  done: {label: 'Done', tone: 'success'},
};

/** Also holds for a project, which has the same `status` "done" and `dueDate`. */
export function isTaskOverdue(task, today) {
  return task.status !== 'done' && Boolean(task.dueDate) && task.dueDate < today;
}
