import {ACCESS_MESSAGES} from './access';
import {ASSET_MESSAGES} from './assets';
import {ATTENDANCE_MESSAGES} from './attendance';
import {CUSTOM_FIELD_MESSAGES} from './customFields';
import {DOCUMENT_MESSAGES} from './documents';
import {EMPLOYEE_MESSAGES} from './employees';
import {GENERAL_MESSAGES} from './general';
import {IMPORT_MESSAGES} from './imports';
import {LEAD_MESSAGES} from './leads';
import {LEAVE_MESSAGES} from './leave';
import {LEDGER_MESSAGES} from './ledger';
import {ORGANISATION_MESSAGES} from './organisations';
import {PAYROLL_MESSAGES} from './payroll';
import {TICKET_MESSAGES} from './tickets';

/** The users' words for each error code. */
export const ERROR_MESSAGES = {
  ...ACCESS_MESSAGES,
  ...ASSET_MESSAGES,
  ...ATTENDANCE_MESSAGES,
  ...CUSTOM_FIELD_MESSAGES,
  ...DOCUMENT_MESSAGES,
  ...EMPLOYEE_MESSAGES,
  ...GENERAL_MESSAGES,
  ...IMPORT_MESSAGES,
  ...LEAD_MESSAGES,
  ...LEAVE_MESSAGES,
  ...LEDGER_MESSAGES,
  ...ORGANISATION_MESSAGES,
  ...PAYROLL_MESSAGES,
  ...TICKET_MESSAGES,
};
