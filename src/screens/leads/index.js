import {LeadConversionScreen} from './LeadConversionScreen';
import {LeadDetailScreen} from './LeadDetailScreen';
import {LeadFormScreen} from './LeadFormScreen';
import {LeadListScreen} from './LeadListScreen';

export const LEAD_SCREENS = [
  {name: 'Leads', component: LeadListScreen, permission: 'leads:view'},
  {name: 'LeadDetail', component: LeadDetailScreen, permission: 'leads:view'},
  {name: 'LeadForm', component: LeadFormScreen, permission: 'leads:view'},
  {name: 'LeadConversion', component: LeadConversionScreen, permission: 'leads:edit'},
];
