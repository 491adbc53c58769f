import {CustomFieldFormScreen} from './CustomFieldFormScreen';
import {CustomFieldListScreen} from './CustomFieldListScreen';
import {CustomFieldModulesScreen} from './CustomFieldModulesScreen';

export const CUSTOM_FIELD_SCREENS = [
  {
    name: 'CustomFieldModules',
    getComponent: () => CustomFieldModulesScreen,
    permission: 'tenant:view',
  },
  {name: 'CustomFields', getComponent: () => CustomFieldListScreen, permission: 'tenant:view'},
  {name: 'CustomFieldForm', getComponent: () => CustomFieldFormScreen, permission: 'tenant:edit'},
];
