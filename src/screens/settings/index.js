import {AccountScreen} from './AccountScreen';
import {OrganisationFormScreen} from './OrganisationFormScreen';
import {OrganisationSettingsScreen} from './OrganisationSettingsScreen';

export const SETTINGS_SCREENS = [
  {name: 'Account', component: AccountScreen},
  {name: 'OrganisationSettings', component: OrganisationSettingsScreen, permission: 'tenant:view'},
  {name: 'OrganisationForm', component: OrganisationFormScreen, permission: 'tenant:edit'},
];
