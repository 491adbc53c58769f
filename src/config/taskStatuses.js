export const TASK_STATUSES = {
  todo: {label: 'To do', tone: 'neutral'},
  doing: {label: 'Doing', tone: 'info'},
  done: {label: 'Done', tone: 'success'},
};
