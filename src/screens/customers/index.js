import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomerFormScreen} from './CustomerFormScreen';
import {CustomerListScreen} from './CustomerListScreen';

export const CUSTOMER_SCREENS = [
  {name: 'Customers', getComponent: () => CustomerListScreen, permission: 'accounts:view'},
  {name: 'CustomerDetail', getComponent: () => CustomerDetailScreen, permission: 'accounts:view'},
  {name: 'CustomerForm', getComponent: () => CustomerFormScreen, permission: 'accounts:view'},
];
