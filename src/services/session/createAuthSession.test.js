import {
  buildProblem,
  buildWebPage,
  createFakeApi,
  failNetwork,
} from '../../../test/support/createFakeApi';
import {
  advanceTime,
  createSignedInPhone,
  createTestPhone,
  failStorage,
} from '../../../test/support/createTestPhone';

let api;
let phone;

const getUserId = () => phone.authSession.store.getState().userId;
const requestTasks = () => phone.session.api.sendRequest({path: '/tasks'});

beforeEach(() => {
  jest.useFakeTimers();
  api = createFakeApi();
});
afterEach(() => jest.clearAllTimers());

describe('signing in', () => {
  beforeEach(async () => {
    phone = createTestPhone();
    await phone.restartApp();
  });

  test('keeps the tokens for the next start, and out of AsyncStorage', async () => {
    await phone.signIn('ann');

    await phone.restartApp();

    expect(getUserId()).toBe('ann');
    expect([...phone.rows.values()].join()).not.toMatch(/Token/);
  });

  test('times out after 15 s', async () => {
    api.holdResponse('post /auth/session');
    const handleError = jest.fn();
    phone.signIn('ann').catch(handleError);

    await advanceTime(14_999);
    expect(handleError).not.toHaveBeenCalled();
    await advanceTime(1);

    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({code: 'timeout'}));
  });

  test.each(['post /auth/session', 'get /me'])('outlasts a network error on %s', async route => {
    api.interceptRequests(route, failNetwork);
    phone.signIn('ann');

    await advanceTime(1000);

    expect(getUserId()).toBe('ann');
  });

  test('fails when the keychain cannot store the tokens', async () => {
    phone.secureStorage.writeSecret = failStorage;

    await expect(phone.signIn('ann')).rejects.toMatchObject({code: 'keychain_failed'});

    expect(getUserId()).toBeNull();
  });

  test.each([
    ['unreadable', failStorage],
    ['corrupt', async () => '{"userId":'],
  ])('is asked for when the keychain is %s', async (name, readSecret) => {
    phone.secureStorage.readSecret = readSecret;

    await phone.restartApp();

    expect(phone.authSession.store.getState()).toMatchObject({isRestored: true, userId: null});
  });
});

describe('with an expired access token', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone();
    api.expireAccessTokens();
  });

  test('concurrent requests share one refresh', async () => {
    await Promise.all([requestTasks(), requestTasks(), requestTasks()]);

    expect(api.countRequests('post /auth/refresh')).toBe(1);
  });

  test('a 401 that arrives after the refresh starts no second one', async () => {
    const releaseResponse = api.holdResponse('get /tasks');
    const slowRequest = requestTasks();
    await requestTasks();

    releaseResponse();
    await slowRequest;

    expect(api.countRequests('post /auth/refresh')).toBe(1);
  });

  test('a refused refresh signs out and deletes the tokens', async () => {
    api.interceptRequests('post /auth/refresh', () => buildProblem(401, 'refresh_token_invalid'));

    await expect(requestTasks()).rejects.toThrow();

    expect(phone.authSession.store.getState()).toMatchObject({userId: null, wasRevoked: true});
    expect(await phone.secureStorage.readSecret('credentials')).toBeNull();
  });

  test('a refresh token that a late duplicate revoked is replaced through its predecessor', async () => {
    await requestTasks();
    api.expireAccessTokens();
    api.interceptRequests('post /auth/refresh', () => buildProblem(401, 'refresh_token_invalid'));

    await requestTasks();

    const refreshes = api.requests.filter(({path}) => path === '/auth/refresh');
    expect(refreshes.map(({body}) => body.refreshToken)).toEqual(['ann:r1', 'ann:r2', 'ann:r1']);
  });

  test('a revoked session signs out although it has a previous refresh token', async () => {
    await requestTasks();
    api.expireAccessTokens();
    api.interceptRequests(
      'post /auth/refresh',
      () => buildProblem(401, 'refresh_token_invalid'),
      2,
    );

    await expect(requestTasks()).rejects.toThrow();

    expect(getUserId()).toBeNull();
  });

  test.each([
    ['a network error', failNetwork],
    ['a 503', () => buildProblem(503, 'database_unavailable')],
    ['a 429', () => buildProblem(429, 'rate_limited')],
    ["a proxy's 401 page", () => buildWebPage(401)],
    ["a captive portal's 200", () => buildWebPage(200)],
  ])('a refresh that meets %s keeps the session', async (name, respond) => {
    api.interceptRequests('post /auth/refresh', respond);

    await expect(requestTasks()).rejects.toMatchObject({status: undefined});

    await expect(requestTasks()).resolves.toMatchObject({items: []});
  });

  test('a request succeeds when the keychain cannot store the new tokens', async () => {
    phone.secureStorage.writeSecret = failStorage;

    await expect(requestTasks()).resolves.toMatchObject({items: []});
  });

  test('a refresh that finishes after sign-out stores no tokens', async () => {
    const releaseResponse = api.holdResponse('post /auth/refresh');
    const request = requestTasks();
    await advanceTime();

    await phone.session.signOut();
    releaseResponse();

    await expect(request).rejects.toMatchObject({code: 'signed_out'});
    expect(await phone.secureStorage.readSecret('credentials')).toBeNull();
  });
});

describe('signing out', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone();
  });

  test("revokes the server's session", async () => {
    await phone.session.signOut();

    expect(api.countRequests('post /auth/sign-out')).toBe(1);
  });

  test('works without a network', async () => {
    api.interceptRequests('post /auth/sign-out', failNetwork);

    await phone.session.signOut();
    await phone.restartApp();

    expect(getUserId()).toBeNull();
  });

  test('fails, and stays signed in, when the keychain keeps the tokens', async () => {
    phone.secureStorage.deleteSecret = failStorage;

    await expect(phone.session.signOut()).rejects.toMatchObject({code: 'keychain_failed'});

    await expect(requestTasks()).resolves.toMatchObject({items: []});
  });
});
