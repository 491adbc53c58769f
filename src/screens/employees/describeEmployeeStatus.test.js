import {describeEmployeeStatus} from './describeEmployeeStatus';

test.each([
  [{status: 'active'}, 'Active'],
  [{status: 'active', hireDate: '2026-02-16'}, 'Starts 16 Feb'],
  [{status: 'active', terminationDate: '2026-01-30'}, 'Terminated'],
  [{status: 'active', terminationDate: '2027-01-29'}, 'Leaves 29 Jan 2027'],
  [{status: 'terminated', terminationDate: '2026-02-02'}, 'Leaves 2 Feb'],
  [{status: 'terminated', terminationDate: '2026-02-01'}, 'Terminated'],
])('describes %j on 2 February as "%s"', (fields, expectedLabel) => {
  const employee = {hireDate: '2025-01-06', terminationDate: null, ...fields};

  expect(describeEmployeeStatus(employee, '2026-02-02').label).toBe(expectedLabel);
});
