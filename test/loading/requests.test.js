import {createTenantApp, advanceAppTime} from './renderTenantApp';
import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildResponse} from '../support/createFakeApi';

const HOUR_MS = 60 * 60 * 1000;

let app;

function listReadPaths() {
  const paths = app.api.requests.map(request => request.path);
  return paths.filter(path => path !== '/me' && !path.startsWith('/auth/'));
}

async function startConnected() {
  await app.renderApp();
  await app.emitSocketEvent('connect');
}

async function restartApp({isOnline = true, afterMs = 0} = {}) {
  screen.unmount();
  jest.setSystemTime(Date.now() + afterMs);
  onlineManager.setOnline(isOnline);
  await app.phone.setOnline(isOnline);
  await app.phone.restartApp();
  app.api.requests.length = 0;
  await (isOnline ? startConnected() : app.renderApp());
  await advanceAppTime(3000);
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  app = await createTenantApp();
});
afterEach(() => jest.clearAllTimers());

describe('start-up', () => {
  test('loads the Dashboard with one request', async () => {
    await startConnected();

    expect(screen.getByText('Not checked in')).toBeTruthy();
    expect(listReadPaths()).toEqual(['/dashboard']);
  });

  test('loads the Dashboard without a live connection', async () => {
    await app.renderApp();
    await advanceAppTime(1500);

    expect(screen.getByText('Task next')).toBeTruthy();
  });

  test('repeats a request that was sent before a late connection', async () => {
    await app.renderApp();
    await advanceAppTime(1500);
    app.dashboard.tasks.nextTasks = [];

    await app.emitSocketEvent('connect');

    expect(screen.queryByText('Task next')).toBeNull();
  });
});

describe('prefetch', () => {
  beforeEach(async () => {
    await startConnected();
    await advanceAppTime(3000);
  });

  test('requests the pickers and the permitted modules alone', () => {
    expect([...new Set(listReadPaths())]).toEqual([
      '/dashboard',
      '/tasks',
      '/directory/employees',
      '/directory/projects',
      '/directory/accounts',
      '/attendance/history',
    ]);
  });

  test('shows a list offline that was never opened', async () => {
    await restartApp({isOnline: false});

    await app.openScreen('Tasks');

    expect(screen.getByText('Task b')).toBeTruthy();
    expect(screen.queryByText('Showing what is saved on this phone.')).toBeNull();
  });

  test('does not refetch a list on a change', async () => {
    app.api.requests.length = 0;

    await app.emitSocketEvent('change', {collections: ['tasks']});
    await advanceAppTime(3000);

    expect(listReadPaths()).toEqual(['/dashboard']);
  });

  test.each([
    [0.5, 0],
    [2, 2],
  ])('after %d hours, a start requests %d task lists', async (hourCount, expectedCount) => {
    await restartApp({afterMs: hourCount * HOUR_MS});

    expect(app.api.countRequests('get /tasks')).toBe(expectedCount);
  });
});

describe('offline', () => {
  test('opens a next task that no cached list holds', async () => {
    await startConnected();
    await restartApp({isOnline: false});

    await app.openScreen('TaskDetail', {id: 'next'});

    expect(screen.getByText('Task next')).toBeTruthy();
  });

  test('names a holiday on the day after the last response', async () => {
    app.dashboard.attendance.ownDays = [
      {date: '2026-02-03', status: 'dayOff', leaveDays: 0, holidayName: 'Founding Day'},
    ];
    await startConnected();

    await restartApp({isOnline: false, afterMs: 24 * HOUR_MS});

    expect(screen.getByText('Founding Day')).toBeTruthy();
  });

  test("offers a check-in after midnight, although yesterday's record is open", async () => {
    app.dashboard.attendance.ownRecords = [
      {id: 'open', employeeId: 'employee', date: '2026-02-02', checkIn: '2026-02-02T07:30:00Z'},
    ];
    await startConnected();
    expect(screen.getByText('Checked in at 07:30')).toBeTruthy();

    await restartApp({isOnline: false, afterMs: 24 * HOUR_MS});

    expect(screen.getByText('Not checked in')).toBeTruthy();
  });
});

describe('a check-in that waits for the position', () => {
  let resolvePosition;

  const listCheckIns = () =>
    app.api.requests.filter(request => request.path === '/attendance').map(({body}) => body);

  beforeEach(async () => {
    app.api.interceptRequests('post /attendance', () => buildResponse({}), Infinity);
    app.location.getPosition = () => new Promise(resolve => (resolvePosition = resolve));
    await startConnected();
    fireEvent.press(screen.getByText('Check in'));
    await advanceAppTime();
  });

  test('is sent once, with coordinates of 0', async () => {
    await act(async () => resolvePosition({status: 'granted', latitude: 0, longitude: 0}));
    await advanceAppTime();
    await act(() => app.phone.restartApp());

    expect(listCheckIns()).toMatchObject([{checkInLat: 0, checkInLng: 0}]);
  });

  test('is sent without a position after the app was killed', async () => {
    screen.unmount();

    await app.phone.restartApp();

    expect(listCheckIns()).toEqual([{id: expect.any(String), checkIn: '2026-02-02T08:00:00.500Z'}]);
  });
});
