import {TaskDetailScreen} from './TaskDetailScreen';
import {TaskFormScreen} from './TaskFormScreen';
import {TaskListScreen} from './TaskListScreen';

export const TASK_SCREENS = [
  {name: 'Tasks', getComponent: () => TaskListScreen, permission: 'tasks:view'},
  {name: 'TaskDetail', getComponent: () => TaskDetailScreen, permission: 'tasks:view'},
  {name: 'TaskForm', getComponent: () => TaskFormScreen, permission: 'tasks:view'},
];
