import {act, renderHook} from '@testing-library/react-native';
import {useViewFilters} from './useViewFilters';

const isClosed = status => status === 'closed';
const VIEWS = {
  open: {conflicts: {status: isClosed}},
  own: {conflicts: {status: isClosed, assigneeId: Boolean}},
  all: {},
};

test.each([
  ['open', {assigneeId: 'ben'}, 'open'],
  ['own', {assigneeId: 'ben'}, 'open'],
  ['own', {assigneeId: null, status: 'inProgress'}, 'own'],
  ['own', {status: 'closed'}, 'all'],
])('in the view "%s", the filters %j lead to the view "%s"', (view, filters, expectedView) => {
  const {result} = renderHook(() => useViewFilters(VIEWS, view));

  act(() => result.current.applyFilters(filters));

  expect(result.current).toMatchObject({view: expectedView, filters});
});

test('drops only the filters that a new view cannot show', () => {
  const filters = {assigneeId: 'ben', status: 'closed', priority: 'high'};
  const {result} = renderHook(() => useViewFilters(VIEWS, 'all', filters));

  act(() => result.current.changeView('own'));

  expect(result.current.filters).toEqual({priority: 'high'});
});
