import {DeleteAccountScreen} from '../settings/DeleteAccountScreen';
import {CreateClientScreen} from './CreateClientScreen';
import {CreateOrganisationScreen} from './CreateOrganisationScreen';
import {TenantPickerScreen} from './TenantPickerScreen';

/** These screens work with and without an active tenant. */
export const ONBOARDING_SCREENS = [
  {name: 'TenantPicker', component: TenantPickerScreen},
  {name: 'CreateOrganisation', component: CreateOrganisationScreen},
  {name: 'CreateClient', component: CreateClientScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
];
