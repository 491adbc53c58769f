import {applyChangesToTotals, findDuplicateLeads, isFollowUpDue} from './leadRules';

jest.mock('uuid', () => ({}));

test('a move takes the count and the value from one status to another', () => {
  const totals = [
    {status: 'new', count: 2, totalValue: '0.30'},
    {status: 'contacted', count: 0, totalValue: '0.00'},
  ];

  const result = applyChangesToTotals(totals, [
    {record: {status: 'new', value: '0.10'}, sign: -1},
    {record: {status: 'contacted', value: '0.10'}, sign: 1},
  ]);

  expect(result).toEqual([
    {status: 'new', count: 1, totalValue: '0.2'},
    {status: 'contacted', count: 1, totalValue: '0.1'},
  ]);
});

test('a phone number matches with and without its country code', () => {
  const leads = [{id: 'first', email: null, phone: '+44 20 7946 0018'}];

  const duplicates = findDuplicateLeads(leads, {email: '', phone: '020 7946 0018'});

  expect(duplicates).toMatchObject([{id: 'first', matchesPhone: true, matchesEmail: false}]);
});

test('leads without contact details are not duplicates', () => {
  const leads = [{id: 'first', email: null, phone: ''}];

  expect(findDuplicateLeads(leads, {email: '', phone: ''})).toEqual([]);
});

test('a lost lead has no follow-up due', () => {
  expect(isFollowUpDue({status: 'lost', followUpDate: '2026-02-01'}, '2026-02-02')).toBe(false);
});
