import {describeAction, describeChanges} from './describeAuditEntry';

const TENANT = {currency: 'GBP', currencySymbol: '£', currencyDecimals: 2};

test.each([
  [{action: 'update', recordType: 'lead', recordName: 'Elena Rossi'}, 'Changed lead “Elena Rossi”'],
  [
    {action: 'insert', recordType: 'leaveRequest', employeeName: 'Ben Lee'},
    'Added a leave request for Ben Lee',
  ],
  [
    {action: 'delete', recordType: 'payrollRun', recordName: '2026-02-01'},
    'Deleted the payroll run from 1 Feb 2026',
  ],
])('words the action of %j', (entry, expectedText) => {
  expect(describeAction(entry)).toBe(expectedText);
});

test.each([
  [null, 'invited', 'Invited “Ben Lee”'],
  ['invited', 'active', 'Joined as “Ben Lee”'],
  ['invited', null, 'Removed the invite for “Ben Lee”'],
  ['active', 'deactivated', 'Deactivated “Ben Lee”'],
  ['deactivated', 'active', 'Reactivated “Ben Lee”'],
])("words a member's status change from %s to %s", (from, to, expectedText) => {
  const changes = [{field: 'status', from, to}];

  expect(describeAction({recordType: 'member', recordName: 'Ben Lee', changes})).toBe(expectedText);
});

test.each([
  [
    {field: 'status', type: 'choice', from: 'todo', to: 'doing'},
    {label: 'Status', from: 'To do', to: 'Doing'},
  ],
  [
    {field: 'dueDate', type: 'date', from: null, to: '2026-02-02'},
    {label: 'Due date', from: 'None', to: '2 Feb 2026'},
  ],
  [
    {field: 'projectId', type: 'reference', from: '', to: 'Refit'},
    {label: 'Project', from: 'No longer here', to: 'Refit'},
  ],
  [
    {field: 'customFields', key: 'Insured', type: 'boolean', from: 'false', to: 'true'},
    {label: 'Insured', from: 'No', to: 'Yes'},
  ],
  [
    {field: 'permissions', key: 'ledger', type: 'text', from: 'view', to: 'view,edit'},
    {label: 'Accounting access', from: 'View', to: 'View, Edit'},
  ],
])('words the change %j', (change, expectedChange) => {
  expect(describeChanges({recordType: 'task', changes: [change]}, TENANT)).toEqual([
    expectedChange,
  ]);
});
