import {ASSET_SCREENS} from '../screens/assets';
import {ATTENDANCE_SCREENS} from '../screens/attendance';
import {AUDIT_SCREENS} from '../screens/audit';
import {CUSTOM_FIELD_SCREENS} from '../screens/customFields';
import {CUSTOMER_SCREENS} from '../screens/customers';
import {DOCUMENT_SCREENS} from '../screens/documents';
import {EMPLOYEE_SCREENS} from '../screens/employees';
import {HOLIDAY_SCREENS} from '../screens/holidays';
import {IMPORT_SCREENS} from '../screens/imports';
import {LEAD_SCREENS} from '../screens/leads';
import {LEAVE_SCREENS} from '../screens/leave';
import {LEDGER_SCREENS} from '../screens/ledger';
import {MEMBER_SCREENS} from '../screens/members';
import {ONBOARDING_SCREENS} from '../screens/organisations';
import {PAYROLL_SCREENS} from '../screens/payroll';
import {PROJECT_SCREENS} from '../screens/projects';
import {ROLE_SCREENS} from '../screens/roles';
import {SEARCH_SCREENS} from '../screens/search';
import {SETTINGS_SCREENS} from '../screens/settings';
import {SUBSCRIPTION_SCREENS} from '../screens/subscription';
import {SYNC_SCREENS} from '../screens/sync';
import {TASK_SCREENS} from '../screens/tasks';
import {TICKET_SCREENS} from '../screens/tickets';
import {MainTabs} from './MainTabs';

export const TENANT_SCREENS = [
  {name: 'MainTabs', getComponent: () => MainTabs},
  ...ASSET_SCREENS,
  ...ATTENDANCE_SCREENS,
  ...AUDIT_SCREENS,
  ...CUSTOM_FIELD_SCREENS,
  ...CUSTOMER_SCREENS,
  ...DOCUMENT_SCREENS,
  ...EMPLOYEE_SCREENS,
  ...HOLIDAY_SCREENS,
  ...IMPORT_SCREENS,
  ...LEAD_SCREENS,
  ...LEAVE_SCREENS,
  ...LEDGER_SCREENS,
  ...MEMBER_SCREENS,
  ...ONBOARDING_SCREENS,
  ...PAYROLL_SCREENS,
  ...PROJECT_SCREENS,
  ...ROLE_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
  ...SUBSCRIPTION_SCREENS,
  ...SYNC_SCREENS,
  ...TASK_SCREENS,
  ...TICKET_SCREENS,
];
