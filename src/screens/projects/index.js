import {ProjectDetailScreen} from './ProjectDetailScreen';
import {ProjectFormScreen} from './ProjectFormScreen';
import {ProjectListScreen} from './ProjectListScreen';

export const PROJECT_SCREENS = [
  {name: 'Projects', getComponent: () => ProjectListScreen, permission: 'projects:view'},
  {name: 'ProjectDetail', getComponent: () => ProjectDetailScreen, permission: 'projects:view'},
  {name: 'ProjectForm', getComponent: () => ProjectFormScreen, permission: 'projects:view'},
];
