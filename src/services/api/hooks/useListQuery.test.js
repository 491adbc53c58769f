import {onlineManager, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {buildProblem, createFakeApi} from '../../../../test/support/createFakeApi';
import {advanceTime, createSignedInPhone} from '../../../../test/support/createTestPhone';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  queueWrites,
  replayWrites,
} from '../../../../test/support/taskWrites';
import {UserSessionContext} from '../../../context/UserSessionContext';
import {useTaskQuery, useTasksQuery} from '../tasks';

jest.mock('../../../context/TenantContext', () => {
  const tenantContext = {tenant: {id: 'acme'}, userId: 'ann'};
  return {useTenant: () => tenantContext, useOptionalTenant: () => tenantContext};
});

let api;
let phone;

const listIds = list => list.data.map(task => task.id);

/** Renders the hook until its requests have settled, and returns its last result. */
async function readHook(useHook) {
  const queryClient = await phone.session.readCache.openQueryClient('acme');
  const {result, unmount} = renderHook(useHook, {
    wrapper: ({children}) => (
      <UserSessionContext value={phone.session}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </UserSessionContext>
    ),
  });
  await act(() => advanceTime(2000));
  unmount();
  return result.current;
}

const readList = filters => readHook(() => useTasksQuery(filters));

async function restartOffline() {
  onlineManager.setOnline(false);
  await phone.setOnline(false);
  await phone.restartApp();
}

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  api = createFakeApi();
  api.tasks.set('cafe', {id: 'cafe', title: 'Book the café', status: 'todo', createdAt: '2'});
  api.tasks.set('paper', {id: 'paper', title: 'Order paper', status: 'done', createdAt: '1'});
  phone = await createSignedInPhone();
});
afterEach(() => jest.clearAllTimers());

test('is offline when nothing is cached', async () => {
  await restartOffline();

  expect((await readList()).status).toBe('offline');
});

test('fails when nothing is cached and the server fails', async () => {
  api.interceptRequests('get /tasks', () => buildProblem(500, 'internal_error'), Infinity);

  expect((await readList()).status).toBe('failed');
});

describe('with a cached list', () => {
  beforeEach(() => readList());

  test('keeps the rows after a failed refetch', async () => {
    api.interceptRequests('get /tasks', () => buildProblem(500, 'internal_error'), Infinity);

    expect(listIds(await readList())).toEqual(['cafe', 'paper']);
  });

  test('hides and deletes the rows when the server refuses them', async () => {
    api.interceptRequests('get /tasks', () => buildProblem(403, 'permission_denied'));

    expect(await readList()).toMatchObject({status: 'failed', error: {status: 403}});
    expect(phone.listKeys('cache/1/ann/acme/')).toEqual([]);
  });

  test.each([
    [{search: 'CAFE'}, ['cafe']],
    [{search: 'ink'}, []],
    [{status: 'done'}, ['paper']],
  ])('applies %j offline', async (filters, expectedIds) => {
    await restartOffline();

    const list = await readList(filters);

    expect(listIds(list)).toEqual(expectedIds);
    expect(list.isFromCache).toBe(true);
  });

  test('opens a record offline from its row', async () => {
    await restartOffline();

    expect((await readHook(() => useTaskQuery('paper'))).data.title).toBe('Order paper');
  });

  test("lays the tenant's own queued writes over the rows", async () => {
    await queueWrites(
      phone,
      buildCreate('ink', {createdAt: '3'}),
      buildCreate('other', {tenantId: 'globex'}),
      buildUpdate('cafe', {title: 'Book a room'}),
      buildDelete('paper'),
    );
    await restartOffline();

    expect((await readList()).data).toMatchObject([
      {id: 'ink', isPending: true},
      {id: 'cafe', title: 'Book a room', isPending: true},
    ]);
  });

  test('shows no refused write', async () => {
    api.interceptRequests('delete /tasks/paper', () => buildProblem(409, 'record_in_use'));
    await replayWrites(phone, buildDelete('paper'));
    await restartOffline();

    expect(listIds(await readList())).toEqual(['cafe', 'paper']);
  });

  test('does not bring a deleted record back after many later writes', async () => {
    const edits = Array(120).fill(buildUpdate('cafe', {description: 'x'.repeat(5000)}));
    await replayWrites(phone, buildDelete('paper'), ...edits);
    await restartOffline();

    expect(listIds(await readList())).toEqual(['cafe']);
  });

  test('does not bring back a record that the server no longer finds', async () => {
    api.tasks.delete('paper');
    await readHook(() => useTaskQuery('paper'));
    await restartOffline();

    expect(listIds(await readList())).toEqual(['cafe']);
  });

  test('does not find a record that a newer list no longer holds', async () => {
    api.tasks.delete('paper');
    await readList({status: 'done'});
    await restartOffline();

    expect(listIds(await readList({search: 'o'}))).toEqual(['cafe']);
  });
});
