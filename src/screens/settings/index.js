import {AccountScreen} from './AccountScreen';
import {OrganisationFormScreen} from './OrganisationFormScreen';
import {OrganisationSettingsScreen} from './OrganisationSettingsScreen';

export const SETTINGS_SCREENS = [
  {name: 'Account', getComponent: () => AccountScreen},
  {
    name: 'OrganisationSettings',
    getComponent: () => OrganisationSettingsScreen,
    permission: 'tenant:view',
  },
  {name: 'OrganisationForm', getComponent: () => OrganisationFormScreen, permission: 'tenant:edit'},
];
