import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {advanceTime} from '../../../test/support/createTestPhone';
import {createInvalidator} from './createInvalidator';

const RESPONSE_DELAY_MS = 1500;

let fetchCount;
let hasQueueBacklog;
let invalidateCollections;
let observer;
let serverVersion;

function fetchVersion() {
  fetchCount += 1;
  return new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, serverVersion));
}

function changeTasks() {
  serverVersion += 1;
  invalidateCollections(['tasks']);
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchCount = 0;
  hasQueueBacklog = false;
  serverVersion = 1;
  const queryClient = new QueryClient();
  invalidateCollections = createInvalidator(queryClient, () => hasQueueBacklog);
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

describe('while the queue has a backlog', () => {
  async function changeRepeatedly(changeCount, intervalMs) {
    for (let count = 0; count < changeCount; count += 1) {
      changeTasks();
      await advanceTime(intervalMs);
    }
  }

  beforeEach(async () => {
    await advanceTime(RESPONSE_DELAY_MS);
    fetchCount = 0;
    hasQueueBacklog = true;
  });

  test('refetches once in five seconds of slow writes', async () => {
    await changeRepeatedly(20, 300);

    expect(fetchCount).toBe(1);
  });

  test('refetches after 50 fast writes', async () => {
    await changeRepeatedly(50, 10);

    expect(fetchCount).toBe(1);
  });

  test('refetches a second after a single change', async () => {
    await changeRepeatedly(1, 1000);

    expect(fetchCount).toBe(1);
  });
});
