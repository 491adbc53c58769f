import {applyBalanceChanges, listBalanceChanges} from './leaveBalanceChanges';

const EMPLOYEE_BALANCE = {
  employeeId: 'ann',
  balance: {annual: 10, sick: 5},
  pendingDays: {annual: 3, sick: 0},
};
const PENDING = {employeeId: 'ann', type: 'annual', status: 'pending', days: 3};
const APPROVED = {...PENDING, status: 'approved'};

test.each([
  ['a new request', null, PENDING, 10, 6],
  ['an approval', PENDING, APPROVED, 7, 0],
  ['a rejection', PENDING, {...PENDING, status: 'rejected'}, 10, 0],
  ['a cancellation of approved leave', APPROVED, {...PENDING, status: 'cancelled'}, 13, 3],
  ['a change to unpaid leave', PENDING, {...PENDING, type: 'unpaid'}, 10, 0],
  ["another employee's request", null, {...PENDING, employeeId: 'ben'}, 10, 3],
])('applies %s that is waiting to sync', (_, previousRequest, request, balance, pendingDays) => {
  const values = {balanceChanges: listBalanceChanges(previousRequest, request)};

  expect(applyBalanceChanges(EMPLOYEE_BALANCE, [{isPending: true, values}])).toMatchObject({
    balance: {annual: balance},
    pendingDays: {annual: pendingDays},
  });
});
