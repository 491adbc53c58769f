import {ProjectDetailScreen} from './ProjectDetailScreen';
import {ProjectFormScreen} from './ProjectFormScreen';
import {ProjectListScreen} from './ProjectListScreen';

export const PROJECT_SCREENS = [
  {name: 'Projects', component: ProjectListScreen, permission: 'projects:view'},
  {name: 'ProjectDetail', component: ProjectDetailScreen, permission: 'projects:view'},
  {name: 'ProjectForm', component: ProjectFormScreen, permission: 'projects:view'},
];
