import {RoleFormScreen} from './RoleFormScreen';
import {RoleListScreen} from './RoleListScreen';
import {RoleTemplateScreen} from './RoleTemplateScreen';

export const ROLE_SCREENS = [
  {name: 'Roles', getComponent: () => RoleListScreen, permission: 'roles:view'},
  {name: 'RoleTemplates', getComponent: () => RoleTemplateScreen, permission: 'roles:create'},
  {name: 'RoleForm', getComponent: () => RoleFormScreen, permission: 'roles:view'},
];
