import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomerFormScreen} from './CustomerFormScreen';
import {CustomerListScreen} from './CustomerListScreen';

export const CUSTOMER_SCREENS = [
  {name: 'Customers', component: CustomerListScreen, permission: 'accounts:view'},
  {name: 'CustomerDetail', component: CustomerDetailScreen, permission: 'accounts:view'},
  {name: 'CustomerForm', component: CustomerFormScreen, permission: 'accounts:view'},
];
