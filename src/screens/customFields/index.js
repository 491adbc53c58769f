import {CustomFieldFormScreen} from './CustomFieldFormScreen';
import {CustomFieldListScreen} from './CustomFieldListScreen';
import {CustomFieldModulesScreen} from './CustomFieldModulesScreen';

export const CUSTOM_FIELD_SCREENS = [
  {name: 'CustomFieldModules', component: CustomFieldModulesScreen, permission: 'tenant:view'},
  {name: 'CustomFields', component: CustomFieldListScreen, permission: 'tenant:view'},
  {name: 'CustomFieldForm', component: CustomFieldFormScreen, permission: 'tenant:edit'},
];
