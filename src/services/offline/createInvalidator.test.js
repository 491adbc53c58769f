import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {advanceTime} from '../../../test/support/createTestPhone';
import {createInvalidator} from './createInvalidator';

const RESPONSE_DELAY_MS = 1500;

let invalidateCollections;
let observer;
let serverVersion;

function fetchVersion() {
  return new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, serverVersion));
}

function changeTasks() {
  serverVersion += 1;
  invalidateCollections(['tasks']);
}

beforeEach(() => {
  jest.useFakeTimers();
  serverVersion = 1;
  const queryClient = new QueryClient();
  invalidateCollections = createInvalidator(queryClient);
  observer = new QueryObserver(queryClient, {queryKey: ['tasks'], queryFn: fetchVersion});
  observer.subscribe(() => {});
});
afterEach(() => jest.clearAllTimers());

test('refetches after a first fetch that predates the change', async () => {
  changeTasks();

  await advanceTime(2 * RESPONSE_DELAY_MS + 500);

  expect(observer.getCurrentResult().data).toBe(2);
});

test('loads a slow query while changes keep arriving', async () => {
  for (let count = 0; count < 8; count += 1) {
    changeTasks();
    await advanceTime(500);
  }

  expect(observer.getCurrentResult().data).toBeGreaterThan(1);
});
