import NetInfo from '@react-native-community/netinfo';
import {
  API_URL,
  buildProblem,
  buildWebPage,
  createFakeApi,
  failNetwork,
} from '../../../test/support/createFakeApi';
import {advanceTime} from '../../../test/support/createTestPhone';
import {createConnectivity} from './createConnectivity';

let api;
let connectivity;
let stopMonitoring;

const isOnline = () => connectivity.store.getState().isOnline;

beforeEach(() => {
  jest.useFakeTimers();
  api = createFakeApi();
  connectivity = createConnectivity(API_URL);
  stopMonitoring = connectivity.startMonitoring();
});
afterEach(() => stopMonitoring());

test('is offline as soon as the phone has no network', () => {
  const [handleNetworkChange] = NetInfo.addEventListener.mock.lastCall;

  handleNetworkChange({isConnected: false});

  expect(isOnline()).toBe(false);
});

test.each([
  ['an unreachable server', failNetwork],
  ['a captive portal', () => buildWebPage(200)],
])('is offline with %s until the API answers', async (name, respond) => {
  api.interceptRequests('get /health', respond);

  await connectivity.checkReachability();
  expect(isOnline()).toBe(false);
  await advanceTime(3000);

  expect(isOnline()).toBe(true);
});

test('is online when the API itself reports an outage', async () => {
  api.interceptRequests('get /health', () => buildProblem(503, 'database_unavailable'));

  await connectivity.checkReachability();

  expect(isOnline()).toBe(true);
});
