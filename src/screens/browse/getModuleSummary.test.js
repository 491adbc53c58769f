import {getModuleSummary} from './getModuleSummary';

test('counts the leads that are neither converted nor lost', () => {
  const counts = {new: 42, contacted: 27, qualified: 14, converted: 8, lost: 5};
  const items = Object.entries(counts).map(([status, count]) => ({status, count}));

  expect(getModuleSummary('leads', {leads: {items}})).toEqual({count: 83, countSuffix: 'open'});
});

test('shows late arrivals as a badge', () => {
  expect(getModuleSummary('attendance', {attendance: {rosterCounts: {late: 2}}})).toEqual({
    badge: {label: '2 late', tone: 'warning'},
  });
});

test('shows no badge to a member who has no roster', () => {
  expect(getModuleSummary('attendance', {attendance: {rosterCounts: null}})).toEqual({});
});

test('shows nothing until the Dashboard loads', () => {
  expect(getModuleSummary('tickets', undefined)).toEqual({});
});
