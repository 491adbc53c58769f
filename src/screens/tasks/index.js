import {TaskDetailScreen} from './TaskDetailScreen';
import {TaskFormScreen} from './TaskFormScreen';
import {TaskListScreen} from './TaskListScreen';

export const TASK_SCREENS = [
  {name: 'Tasks', component: TaskListScreen, permission: 'tasks:view'},
  {name: 'TaskDetail', component: TaskDetailScreen, permission: 'tasks:view'},
  {name: 'TaskForm', component: TaskFormScreen, permission: 'tasks:view'},
];
