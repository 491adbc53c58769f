import {onlineManager} from '@tanstack/react-query';
import {buildResponse, createFakeApi, failNetwork} from '../../../test/support/createFakeApi';
import {advanceTime, createSignedInPhone} from '../../../test/support/createTestPhone';

let api;
let phone;

const getProfile = () => phone.session.profile.store.getState().profile;

function submitUpdate(path, result) {
  api.interceptRequests(`patch ${path}`, () => buildResponse(result));
  const request = {method: 'patch', path, body: {}};
  return phone.queue.submitWrite({tenantId: 'acme', label: 'Update', request, effects: []});
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = createFakeApi();
  phone = await createSignedInPhone();
});
afterEach(() => jest.clearAllTimers());

test("resumes the user's own queries on reconnecting", async () => {
  const queryClient = phone.session.readCache.getQueryClient(null);
  onlineManager.setOnline(false);
  queryClient.prefetchQuery({queryKey: ['/me/overview'], queryFn: async () => 'overview'});

  onlineManager.setOnline(true);
  await advanceTime();

  expect(queryClient.getQueryData(['/me/overview'])).toBe('overview');
});

test('shows sent organisation settings without reloading the profile', async () => {
  api.interceptRequests('get /me', failNetwork, Infinity);

  await submitUpdate('/tenant', {name: 'Acme Works'});

  expect(getProfile().memberships.map(({tenant}) => tenant?.name)).toEqual([
    'Acme Works',
    undefined,
  ]);
});

test('shows a sent display name without reloading the profile', async () => {
  api.interceptRequests('get /me', failNetwork, Infinity);

  await submitUpdate('/me', {user: {id: 'ann', displayName: 'Ann Archer'}});

  expect(getProfile().user.displayName).toBe('Ann Archer');
});
