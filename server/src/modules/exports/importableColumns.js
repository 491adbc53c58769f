// The columns of the collections that can be both exported and imported. See `Column` in columns.js.

const PAY = {
  type: 'amount',
  exportPermission: 'payroll:view',
  importPermission: 'payroll:edit',
  needsFullScope: true,
};
/** The heading that an import gives to a column of first names joined with one of last names. */
export const JOINED_NAME = 'First and last name';
const EMAIL_ALIASES = ['email address', 'mail', 'work email', 'contact email'];
const PHONE_ALIASES = [
  'phone number',
  'telephone',
  'tel',
  'mobile',
  'mobile number',
  'mobile phone',
  'telephone number',
  'phone no',
  'contact phone',
];

export const CREATED_COLUMN = {
  field: 'createdAt',
  label: 'Created',
  type: 'instant',
  isExportOnly: true,
};

const employees = [
  {
    field: 'fullName',
    label: 'Name',
    type: 'text',
    isRequired: true,
    aliases: ['employee', 'employee name', 'staff name', 'staff member', JOINED_NAME],
  },
  {field: 'email', label: 'E-mail', type: 'email', aliases: EMAIL_ALIASES},
  {field: 'department', label: 'Department', type: 'text', aliases: ['dept', 'team']},
  {field: 'title', label: 'Job title', type: 'text', aliases: ['position', 'designation', 'role']},
  {
    field: 'managerId',
    label: 'Manager',
    type: 'employee',
    nameField: 'managerName',
    aliases: ['reports to', 'line manager', 'manager email'],
  },
  {
    field: 'hireDate',
    label: 'Hire date',
    type: 'date',
    isRequired: true,
    aliases: [
      'start date',
      'hired',
      'joined',
      'date of joining',
      'joining date',
      'date hired',
      'date of hire',
      'started',
      'hired on',
    ],
  },
  {
    field: 'terminationDate',
    label: 'Last day',
    type: 'date',
    aliases: ['end date', 'leaving date'],
  },
  {
    field: 'status',
    label: 'Status',
    type: 'choice',
    choices: {active: 'Active', onLeave: 'On leave', terminated: 'Terminated'},
    defaultValue: 'active',
  },
  {
    field: 'leaveBalance.annual',
    label: 'Annual leave',
    type: 'number',
    aliases: ['annual leave balance', 'leave balance', 'holiday balance'],
  },
  {
    field: 'leaveBalance.sick',
    label: 'Sick leave',
    type: 'number',
    aliases: ['sick leave balance'],
  },
  {field: 'baseSalary', label: 'Base salary', ...PAY, aliases: ['salary', 'monthly salary']},
  {field: 'recurringAllowance', label: 'Allowance', ...PAY, aliases: ['allowances']},
  {field: 'recurringDeduction', label: 'Deduction', ...PAY, aliases: ['deductions']},
];

const leads = [
  {
    field: 'name',
    label: 'Name',
    type: 'text',
    isRequired: true,
    aliases: [
      'full name',
      'lead',
      'lead name',
      'contact',
      'contact name',
      'contact person',
      JOINED_NAME,
    ],
  },
  {
    field: 'company',
    label: 'Company',
    type: 'text',
    aliases: ['company name', 'organisation', 'organization'],
  },
  {field: 'email', label: 'E-mail', type: 'email', aliases: EMAIL_ALIASES},
  {field: 'phone', label: 'Phone', type: 'text', aliases: PHONE_ALIASES},
  {field: 'source', label: 'Source', type: 'text', aliases: ['lead source']},
  {
    field: 'status',
    label: 'Status',
    type: 'choice',
    choices: {
      new: 'New',
      contacted: 'Contacted',
      qualified: 'Qualified',
      converted: 'Converted',
      lost: 'Lost',
    },
    defaultValue: 'new',
    aliases: ['stage', 'lead status'],
  },
  {
    field: 'value',
    label: 'Value',
    type: 'amount',
    aliases: ['deal value', 'amount', 'expected revenue'],
  },
  {field: 'followUpDate', label: 'Follow-up', type: 'date', aliases: ['next follow up']},
  {
    field: 'ownerId',
    label: 'Owner',
    type: 'member',
    aliases: ['lead owner', 'owner email', 'assigned to', 'salesperson'],
  },
  {field: 'convertedAccountName', label: 'Converted to', type: 'text'},
  CREATED_COLUMN,
];

const accounts = [
  {
    field: 'name',
    label: 'Name',
    type: 'text',
    isRequired: true,
    aliases: [
      'customer',
      'customer name',
      'company',
      'company name',
      'account',
      'account name',
      'client',
      'client name',
      'organisation',
      'organization',
    ],
  },
  {field: 'contactName', label: 'Contact', type: 'text', aliases: ['contact person', JOINED_NAME]},
  {field: 'contactEmail', label: 'E-mail', type: 'email', aliases: EMAIL_ALIASES},
  {field: 'contactPhone', label: 'Phone', type: 'text', aliases: PHONE_ALIASES},
  CREATED_COLUMN,
];

const assets = [
  {
    field: 'tag',
    label: 'Tag',
    type: 'text',
    isRequired: true,
    aliases: ['asset tag', 'asset id', 'asset number', 'asset no', 'tag number'],
  },
  {
    field: 'name',
    label: 'Name',
    type: 'text',
    isRequired: true,
    aliases: ['asset', 'asset name', 'item'],
  },
  {field: 'category', label: 'Category', type: 'text', aliases: ['type']},
  {field: 'serialNumber', label: 'Serial number', type: 'text', aliases: ['serial', 'serial no']},
  {
    field: 'condition',
    label: 'Condition',
    type: 'choice',
    choices: {good: 'Good', repair: 'In repair', retired: 'Retired'},
    defaultValue: 'good',
  },
  {
    field: 'assignedEmployeeId',
    label: 'Assigned to',
    type: 'employee',
    nameField: 'assignedEmployeeName',
    importPermission: 'assets:edit',
    aliases: ['holder', 'held by', 'employee'],
  },
  {field: 'notes', label: 'Notes', type: 'text', aliases: ['note', 'comments']},
];

const ledger = [
  {field: 'date', label: 'Date', type: 'date', isRequired: true, aliases: ['transaction date']},
  {
    field: 'kind',
    label: 'Type',
    type: 'choice',
    choices: {income: 'Income', expense: 'Expense'},
    isRequired: true,
    aliases: ['income or expense', 'income/expense', 'transaction type', 'entry type'],
  },
  {field: 'amount', label: 'Amount', type: 'amount', isRequired: true, aliases: ['value', 'total']},
  {
    field: 'account',
    label: 'Account',
    type: 'text',
    isRequired: true,
    acceptsDefault: true,
    aliases: ['account name', 'bank account'],
  },
  {field: 'category', label: 'Category', type: 'text', isRequired: true, acceptsDefault: true},
  {
    field: 'memo',
    label: 'Memo',
    type: 'text',
    aliases: ['description', 'transaction description', 'details', 'note', 'notes'],
  },
];

export const IMPORTABLE_COLUMNS = {employees, leads, accounts, assets, ledger};
