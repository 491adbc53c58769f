import {DeleteAccountScreen} from '../settings/DeleteAccountScreen';
import {CreateClientScreen} from './CreateClientScreen';
import {CreateOrganisationScreen} from './CreateOrganisationScreen';
import {TenantPickerScreen} from './TenantPickerScreen';

/** These screens work with and without an active tenant. */
export const ONBOARDING_SCREENS = [
  {name: 'TenantPicker', getComponent: () => TenantPickerScreen},
  {name: 'CreateOrganisation', getComponent: () => CreateOrganisationScreen},
  {name: 'CreateClient', getComponent: () => CreateClientScreen},
  {name: 'DeleteAccount', getComponent: () => DeleteAccountScreen},
];
