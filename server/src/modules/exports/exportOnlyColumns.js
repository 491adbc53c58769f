// The columns of the collections that cannot be imported. See `Column` in columns.js.
import {CREATED_COLUMN} from './importableColumns.js';

const EMPLOYEE_COLUMN = {field: 'employeeName', label: 'Employee', type: 'text'};
const CUSTOMER_COLUMN = {field: 'accountName', label: 'Customer', type: 'text'};
const ASSIGNEE_COLUMN = {field: 'assigneeId', label: 'Assignee', type: 'member'};
const DESCRIPTION_COLUMN = {field: 'description', label: 'Description', type: 'text'};
const DUE_DATE_COLUMN = {field: 'dueDate', label: 'Due date', type: 'date'};
const PRIORITY_COLUMN = {
  field: 'priority',
  label: 'Priority',
  type: 'choice',
  choices: {low: 'Low', med: 'Medium', high: 'High'},
};

function buildStatusColumn(choices) {
  return {field: 'status', label: 'Status', type: 'choice', choices};
}

const PAY_PERIOD_COLUMNS = [
  {field: 'periodStart', label: 'Period start', type: 'date'},
  {field: 'periodEnd', label: 'Period end', type: 'date'},
  buildStatusColumn({draft: 'Draft', finalised: 'Finalised'}),
  {field: 'workingDays', label: 'Working days', type: 'number'},
];

const attendance = [
  EMPLOYEE_COLUMN,
  {field: 'date', label: 'Date', type: 'date'},
  {field: 'checkIn', label: 'Check-in', type: 'instant'},
  {field: 'checkOut', label: 'Check-out', type: 'instant'},
  buildStatusColumn({present: 'Present', late: 'Late', incomplete: 'Incomplete'}),
  {field: 'isLate', label: 'Late', type: 'boolean'},
  {field: 'checkInLat', label: 'Latitude', type: 'number'},
  {field: 'checkInLng', label: 'Longitude', type: 'number'},
  {field: 'isRecordedOffline', label: 'Recorded offline', type: 'boolean'},
  {field: 'correctedBy', label: 'Corrected by', type: 'member'},
  {field: 'correctionReason', label: 'Reason for correction', type: 'text'},
];

const leave = [
  EMPLOYEE_COLUMN,
  {
    field: 'type',
    label: 'Type',
    type: 'choice',
    choices: {annual: 'Annual', sick: 'Sick', unpaid: 'Unpaid'},
  },
  {field: 'start', label: 'First day', type: 'date'},
  {field: 'end', label: 'Last day', type: 'date'},
  {field: 'days', label: 'Days', type: 'number'},
  buildStatusColumn({
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
  }),
  {field: 'reason', label: 'Reason', type: 'text'},
  {field: 'approverId', label: 'Decided by', type: 'member'},
  {field: 'decidedAt', label: 'Decided', type: 'instant'},
  {field: 'comment', label: 'Comment', type: 'text'},
  CREATED_COLUMN,
];

const payroll = [
  ...PAY_PERIOD_COLUMNS,
  {field: 'payslipCount', label: 'Payslips', type: 'number'},
  {field: 'totalNet', label: 'Total net pay', type: 'amount'},
  {field: 'finalisedBy', label: 'Finalised by', type: 'member'},
  {field: 'finalisedAt', label: 'Finalised', type: 'instant'},
];

const payslips = [
  EMPLOYEE_COLUMN,
  {field: 'employeeDepartment', label: 'Department', type: 'text'},
  {field: 'employeeTitle', label: 'Job title', type: 'text'},
  ...PAY_PERIOD_COLUMNS,
  {field: 'paidDays', label: 'Paid days', type: 'number'},
  {field: 'unpaidLeaveDays', label: 'Unpaid leave days', type: 'number'},
  {field: 'base', label: 'Base salary', type: 'amount'},
  {field: 'notEmployedAmount', label: 'Less days not employed', type: 'amount'},
  {field: 'unpaidLeaveAmount', label: 'Less unpaid leave', type: 'amount'},
  {field: 'allowances', label: 'Allowances', type: 'amount'},
  {field: 'deductions', label: 'Deductions', type: 'amount'},
  {field: 'uncollectedDeductions', label: 'Deductions not collected', type: 'amount'},
  {field: 'net', label: 'Net pay', type: 'amount'},
];

const documents = [
  EMPLOYEE_COLUMN,
  {field: 'fileName', label: 'File', type: 'text'},
  {field: 'category', label: 'Category', type: 'text'},
  {field: 'expiresOn', label: 'Expiry date', type: 'date'},
  {field: 'sizeBytes', label: 'Size in bytes', type: 'number'},
  {field: 'uploadedBy', label: 'Uploaded by', type: 'member'},
  CREATED_COLUMN,
];

const projects = [
  {field: 'name', label: 'Name', type: 'text'},
  CUSTOMER_COLUMN,
  buildStatusColumn({planned: 'Planned', active: 'Active', onHold: 'On hold', done: 'Done'}),
  DUE_DATE_COLUMN,
  {field: 'memberIds', label: 'Members', type: 'members'},
  {field: 'taskCount', label: 'Tasks', type: 'number'},
  {field: 'doneTaskCount', label: 'Tasks done', type: 'number'},
  DESCRIPTION_COLUMN,
  CREATED_COLUMN,
];

const tasks = [
  {field: 'title', label: 'Title', type: 'text'},
  {field: 'projectName', label: 'Project', type: 'text'},
  ASSIGNEE_COLUMN,
  DUE_DATE_COLUMN,
  PRIORITY_COLUMN,
  buildStatusColumn({todo: 'To do', doing: 'Doing', done: 'Done'}),
  DESCRIPTION_COLUMN,
  CREATED_COLUMN,
];

const tickets = [
  {field: 'number', label: 'Number', type: 'number'},
  {field: 'subject', label: 'Subject', type: 'text'},
  CUSTOMER_COLUMN,
  ASSIGNEE_COLUMN,
  PRIORITY_COLUMN,
  buildStatusColumn({
    open: 'Open',
    inProgress: 'In progress',
    resolved: 'Resolved',
    closed: 'Closed',
  }),
  {field: 'commentCount', label: 'Comments', type: 'number'},
  DESCRIPTION_COLUMN,
  CREATED_COLUMN,
];

const members = [
  {field: 'displayName', label: 'Name', type: 'text'},
  {field: 'email', label: 'E-mail', type: 'email'},
  {field: 'roleName', label: 'Role', type: 'text'},
  buildStatusColumn({invited: 'Invited', active: 'Active', deactivated: 'Deactivated'}),
  CREATED_COLUMN,
];

export const EXPORT_ONLY_COLUMNS = {
  attendance,
  leave,
  payroll,
  payslips,
  documents,
  projects,
  tasks,
  tickets,
  members,
};
