import {authorize} from 'react-native-app-auth';
import {browserSignIn} from './browserSignIn';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));

const signInConfig = {
  issuer: 'https://id.example.com',
  authorizationEndpoint: 'https://id.example.com/auth',
  tokenEndpoint: 'https://id.example.com/token',
  clientId: 'firmstead',
  scopes: ['openid', 'email'],
};
const httpConfig = {...signInConfig, authorizationEndpoint: 'http://127.0.0.1:3001/auth'};

beforeEach(() => {
  authorize.mockReset().mockResolvedValue({authorizationCode: 'code', codeVerifier: 'verifier'});
});

afterEach(() => jest.restoreAllMocks());

test('returns what the server needs to exchange the code', async () => {
  expect(await browserSignIn.requestAuthorization(signInConfig)).toEqual({
    code: 'code',
    codeVerifier: 'verifier',
    redirectUri: 'com.firmstead.app:/oauth/callback',
  });
});

test('requests a new login with PKCE, no nonce and no code exchange', async () => {
  await browserSignIn.requestAuthorization(signInConfig);

  expect(authorize.mock.calls[0][0]).toMatchObject({
    additionalParameters: {prompt: 'login'},
    skipCodeExchange: true,
    useNonce: false,
    usePKCE: true,
  });
});

test.each([
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
  'User cancelled flow',
  'Data intent is null',
])('returns null for the cancellation "%s"', async message => {
  authorize.mockRejectedValue(new Error(message));

  expect(await browserSignIn.requestAuthorization(signInConfig)).toBeNull();
});

test('rejects with any other error', async () => {
  const error = new Error('(org.openid.appauth.general error -5.)');
  authorize.mockRejectedValue(error);

  await expect(browserSignIn.requestAuthorization(signInConfig)).rejects.toBe(error);
});

test('accepts an http provider in a debug build', async () => {
  expect(await browserSignIn.requestAuthorization(httpConfig)).toMatchObject({code: 'code'});
});

test('refuses an http provider in a release build', async () => {
  jest.replaceProperty(global, '__DEV__', false);

  await expect(browserSignIn.requestAuthorization(httpConfig)).rejects.toThrow('must use https');
});
