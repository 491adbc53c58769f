import {ASSET_CONDITIONS} from '../../config/assetConditions';
import {EMPLOYEE_STATUSES} from '../../config/employeeStatuses';
import {LEAD_STATUSES} from '../../config/leadStatuses';
import {LEAVE_STATUSES, LEAVE_TYPES} from '../../config/leave';
import {PLANS} from '../../config/plans';
import {PRIORITY_LEVELS} from '../../config/priorities';
import {PROJECT_STATUSES} from '../../config/projectStatuses';
import {TASK_STATUSES} from '../../config/taskStatuses';
import {TICKET_STATUSES} from '../../config/ticketStatuses';
import {FIELD_TYPES} from '../customFields/fieldLabels';

export const AUDIT_ACTIONS = {
  insert: {label: 'Added', icon: 'plus', tone: 'success'},
  update: {label: 'Changed', icon: 'pencil-outline', tone: 'info'},
  delete: {label: 'Deleted', icon: 'trash-can-outline', tone: 'danger'},
};

/** `noun` follows the action's verb, and the record's name follows `noun`. `choices` label its enum values. */
export const RECORD_TYPES = {
  account: {noun: 'customer'},
  asset: {noun: 'asset', choices: ASSET_CONDITIONS},
  attendanceRecord: {noun: 'a check-in'},
  customField: {noun: 'custom field', choices: FIELD_TYPES},
  document: {noun: 'document'},
  employee: {noun: 'employee', choices: EMPLOYEE_STATUSES},
  holiday: {noun: 'holiday'},
  lead: {noun: 'lead', choices: LEAD_STATUSES},
  leadNote: {noun: 'a note on lead'},
  leaveBalanceEntry: {noun: 'a leave balance entry', choices: LEAVE_TYPES},
  leaveRequest: {noun: 'a leave request', choices: {...LEAVE_STATUSES, ...LEAVE_TYPES}},
  leaveYear: {noun: 'a leave year'},
  ledgerEntry: {noun: 'accounting entry'},
  member: {noun: 'member'},
  pay: {noun: 'the pay of'},
  payrollRun: {noun: 'the payroll run from', isNamedByDate: true},
  payslip: {noun: 'the payslip from', isNamedByDate: true},
  planOrder: {noun: 'a plan order', choices: PLANS},
  project: {noun: 'project', choices: PROJECT_STATUSES},
  projectMember: {noun: 'a member of project'},
  role: {noun: 'role'},
  task: {noun: 'task', choices: {...TASK_STATUSES, ...PRIORITY_LEVELS}},
  tenant: {noun: 'organisation', choices: PLANS},
  ticket: {noun: 'ticket', choices: {...TICKET_STATUSES, ...PRIORITY_LEVELS}},
  ticketComment: {noun: 'a comment on ticket'},
};

/** For the fields whose name does not read as their label. */
export const FIELD_LABELS = {
  accountId: 'Customer',
  approverId: 'Decided by',
  assignedEmployeeId: 'Holder',
  assigneeId: 'Assignee',
  base: 'Base salary',
  carryOverCap: 'Carry-over cap',
  checkIn: 'Check-in',
  checkOut: 'Check-out',
  contactEmail: 'Contact e-mail',
  convertedAccountId: 'Converted to',
  email: 'E-mail',
  employeeId: 'Employee',
  followUpDate: 'Follow-up',
  invitedEmail: 'E-mail',
  isArchived: 'Archived',
  isHalfDay: 'Half day',
  isRequired: 'Required',
  kind: 'Type',
  lateThreshold: 'Late after',
  managerId: 'Manager',
  managesClients: 'Manage clients',
  net: 'Net pay',
  ownerId: 'Owner',
  payslipCount: 'Payslips',
  planExpiresOn: 'Plan ends',
  projectId: 'Project',
  roleId: 'Role',
  totalNet: 'Total net pay',
  userId: 'Member',
};
