import {toColumnName} from '../../database/columnNames.js';
import {assetTable} from '../assets/queries.js';
import {attendanceTable} from '../attendance/queries.js';
import {documentTable} from '../documents/queries.js';
import {employeeTable} from '../employees/queries.js';
import {leadTable} from '../leads/queries.js';
import {employeeBalanceTable} from '../leave/leaveEmployees.js';
import {leaveTable} from '../leave/queries.js';
import {projectTable} from '../projects/queries.js';
import {taskTable} from '../tasks/queries.js';
import {ticketTable} from '../tickets/queries.js';

/**
 * The tables that the audit log shows. The policy of audit_records must name each of them too.
 * `scopeTable` holds the subjects that scope "own" or "team" reaches; without it they see nothing.
 * `parentTable` holds the subject of a sub-record, whose name it takes.
 */
export const AUDITED_TABLES = {
  accounts: {module: 'accounts', recordType: 'account'},
  assets: {module: 'assets', recordType: 'asset', scopeTable: assetTable},
  attendance_records: {
    module: 'attendance',
    recordType: 'attendanceRecord',
    scopeTable: attendanceTable,
  },
  custom_fields: {module: 'tenant', recordType: 'customField'},
  documents: {module: 'documents', recordType: 'document', scopeTable: documentTable},
  employee_pay: {module: 'payroll', recordType: 'pay', parentTable: 'employees'},
  employees: {module: 'employees', recordType: 'employee', scopeTable: employeeTable},
  holidays: {module: 'tenant', recordType: 'holiday'},
  lead_activities: {
    module: 'leads',
    recordType: 'leadNote',
    scopeTable: leadTable,
    parentTable: 'leads',
  },
  leads: {module: 'leads', recordType: 'lead', scopeTable: leadTable},
  leave_balance_entries: {
    module: 'leave',
    recordType: 'leaveBalanceEntry',
    scopeTable: employeeBalanceTable,
  },
  leave_requests: {module: 'leave', recordType: 'leaveRequest', scopeTable: leaveTable},
  leave_years: {module: 'leave', recordType: 'leaveYear'},
  ledger_entries: {module: 'ledger', recordType: 'ledgerEntry'},
  memberships: {module: 'members', recordType: 'member', parentTable: 'memberships'},
  payroll_runs: {module: 'payroll', recordType: 'payrollRun'},
  payslips: {module: 'payroll', recordType: 'payslip'},
  plan_orders: {module: 'subscription', recordType: 'planOrder'},
  project_members: {
    module: 'projects',
    recordType: 'projectMember',
    scopeTable: projectTable,
    parentTable: 'projects',
  },
  projects: {module: 'projects', recordType: 'project', scopeTable: projectTable},
  roles: {module: 'roles', recordType: 'role'},
  tasks: {module: 'tasks', recordType: 'task', scopeTable: taskTable},
  tenants: {module: 'tenant', recordType: 'tenant'},
  ticket_comments: {
    module: 'tickets',
    recordType: 'ticketComment',
    scopeTable: ticketTable,
    parentTable: 'tickets',
  },
  tickets: {module: 'tickets', recordType: 'ticket', scopeTable: ticketTable},
};

const FIELDS_BY_TYPE = {
  text: `name fullName title subject label fileName text tag company email invitedEmail phone contactName
    contactEmail contactPhone department source description notes serialNumber account category memo reason
    comment cancellationComment correctionReason currency timeZone number year choices`,
  choice: 'status type kind priority condition plan',
  amount:
    'value amount baseSalary recurringAllowance recurringDeduction base allowances deductions net totalNet',
  date: 'date startDate endDate hireDate terminationDate dueDate followUpDate expiresOn periodStart periodEnd planExpiresOn',
  instant: 'checkIn checkOut',
  time: 'lateThreshold',
  number: 'position days unpaidLeaveDays payslipCount annualAllowance carryOverCap sickAllowance',
  boolean: 'isHalfDay managesClients isRequired isArchived',
  weekdays: 'workWeek',
};

/** The fields that the audit log shows, in order. Any other column stays hidden. */
export const FIELD_TYPES = Object.fromEntries(
  Object.entries(FIELDS_BY_TYPE).flatMap(([type, fields]) =>
    fields.split(/\s+/).map(field => [field, type]),
  ),
);

/** The fields that are shown as the name of a row of another table. */
export const REFERENCED_TABLES = {
  accountId: 'accounts',
  approverId: 'users',
  assignedEmployeeId: 'employees',
  assigneeId: 'users',
  convertedAccountId: 'accounts',
  employeeId: 'employees',
  managerId: 'employees',
  ownerId: 'users',
  projectId: 'projects',
  roleId: 'roles',
  userId: 'users',
};

/** The jsonb fields that are shown as one change for each key. */
export const KEYED_FIELDS = ['customFields', 'permissions', 'scopes'];

export const SHOWN_FIELDS = [
  ...Object.keys(FIELD_TYPES),
  ...Object.keys(REFERENCED_TABLES),
  ...KEYED_FIELDS,
].map(field => ({field, column: toColumnName(field)}));
