import {LeadConversionScreen} from './LeadConversionScreen';
import {LeadDetailScreen} from './LeadDetailScreen';
import {LeadFormScreen} from './LeadFormScreen';
import {LeadListScreen} from './LeadListScreen';

export const LEAD_SCREENS = [
  {name: 'Leads', getComponent: () => LeadListScreen, permission: 'leads:view'},
  {name: 'LeadDetail', getComponent: () => LeadDetailScreen, permission: 'leads:view'},
  {name: 'LeadForm', getComponent: () => LeadFormScreen, permission: 'leads:view'},
  {name: 'LeadConversion', getComponent: () => LeadConversionScreen, permission: 'leads:edit'},
];
