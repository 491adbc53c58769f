import {
  buildProblem,
  buildWebPage,
  createFakeApi,
  failNetwork,
} from '../../../test/support/createFakeApi';
import {advanceTime, createSignedInPhone} from '../../../test/support/createTestPhone';
import {
  buildCreate,
  buildUpdate,
  queueWrites,
  replayWrites,
} from '../../../test/support/taskWrites';

let api;
let phone;

const listCommittedIds = () => api.commits.map(({body}) => body.id);

beforeEach(async () => {
  jest.useFakeTimers();
  api = createFakeApi();
  phone = await createSignedInPhone();
});
afterEach(() => jest.clearAllTimers());

test('resolves an online write with the answer of the server', async () => {
  const outcome = await phone.queue.submitWrite(buildCreate('a', {title: 'Order paper'}));

  expect(outcome).toEqual({isQueued: false, result: {id: 'a', title: 'Order paper'}});
});

test('resolves a write as queued when the server has not answered in 5 s', async () => {
  api.holdResponse('post /tasks');
  const outcome = phone.queue.submitWrite(buildCreate('a'));

  await advanceTime(5000);

  expect(await outcome).toEqual({isQueued: true});
});

test('saves a write once when the app is killed after the server committed it', async () => {
  api.holdResponse('post /tasks');
  await replayWrites(phone, buildCreate('a'));

  await phone.restartApp();

  expect(api.countRequests('post /tasks')).toBe(2);
  expect(listCommittedIds()).toEqual(['a']);
  expect(phone.listKeys('queue/')).toEqual([]);
});

test.each([
  ['a 500', () => buildProblem(500, 'internal_error')],
  ['a 408', () => buildProblem(408, 'timeout')],
  ['a network error', failNetwork],
  ["a captive portal's 200", () => buildWebPage(200)],
  ["a proxy's 401 page", () => buildWebPage(401)],
  ["a proxy's 403 page", () => buildWebPage(403)],
])('keeps the order after %s', async (name, respond) => {
  api.interceptRequests('post /tasks', respond);
  await replayWrites(phone, buildCreate('a'));
  await phone.queue.submitWrite(buildCreate('b'));
  expect(listCommittedIds()).toEqual([]);

  await advanceTime(1000);

  expect(listCommittedIds()).toEqual(['a', 'b']);
});

test('doubles the backoff from 1 s up to 30 s', async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  function recordAttempt() {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    return buildProblem(503, 'database_unavailable');
  }
  api.interceptRequests('post /tasks', recordAttempt, Infinity);

  await replayWrites(phone, buildCreate('a'));
  await advanceTime(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('waits as long as Retry-After says', async () => {
  api.interceptRequests('post /tasks', () =>
    buildProblem(429, 'rate_limited', {'retry-after': '45'}),
  );
  await replayWrites(phone, buildCreate('a'));

  await advanceTime(44_999);
  expect(listCommittedIds()).toEqual([]);
  await advanceTime(1);

  expect(listCommittedIds()).toEqual(['a']);
});

test('sends each write to its own tenant when the user switches during replay', async () => {
  phone.session.profile.selectTenant('acme');
  const releaseResponse = api.holdResponse('post /tasks');
  await replayWrites(phone, buildCreate('a'), buildCreate('b'));

  phone.session.profile.selectTenant('globex');
  phone.queue.submitWrite(buildCreate('c', {tenantId: 'globex'}));
  releaseResponse();
  await advanceTime();

  expect(api.commits.map(({tenantId}) => tenantId)).toEqual(['acme', 'acme', 'globex']);
});

test('saves each queued write once after the access token expired', async () => {
  api.expireAccessTokens();

  await replayWrites(phone, buildCreate('a'), buildCreate('b'));

  expect(listCommittedIds()).toEqual(['a', 'b']);
});

test('keeps the edits of two devices to different fields', async () => {
  api.tasks.set('a', {id: 'a', title: 'Order paper', status: 'todo'});
  const secondPhone = await createSignedInPhone();
  await queueWrites(phone, buildUpdate('a', {title: 'Order ink'}));

  await replayWrites(secondPhone, buildUpdate('a', {status: 'done'}));
  await phone.setOnline(true);

  expect(api.tasks.get('a')).toEqual({id: 'a', title: 'Order ink', status: 'done'});
});

describe('after a forced sign-out', () => {
  beforeEach(async () => {
    api.expireAccessTokens();
    api.interceptRequests('post /auth/refresh', () => buildProblem(401, 'refresh_token_invalid'));
    await replayWrites(phone, buildCreate('a'));
  });

  test('sends nothing as another user', async () => {
    await phone.signIn('ben');
    await advanceTime(60_000);

    expect(api.commits).toEqual([]);
    expect(phone.listEntries()).toEqual([]);
  });

  test('sends the write when its user returns, also after another user signed out', async () => {
    await phone.signIn('ben');
    await phone.session.signOut();

    await phone.signIn('ann');

    expect(api.commits).toMatchObject([{userId: 'ann', body: {id: 'a'}}]);
  });
});
