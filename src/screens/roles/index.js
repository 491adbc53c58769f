import {RoleFormScreen} from './RoleFormScreen';
import {RoleListScreen} from './RoleListScreen';
import {RoleTemplateScreen} from './RoleTemplateScreen';

export const ROLE_SCREENS = [
  {name: 'Roles', component: RoleListScreen, permission: 'roles:view'},
  {name: 'RoleTemplates', component: RoleTemplateScreen, permission: 'roles:create'},
  {name: 'RoleForm', component: RoleFormScreen, permission: 'roles:view'},
];
