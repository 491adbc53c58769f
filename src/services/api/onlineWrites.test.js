import {renderHook} from '@testing-library/react-native';
import {
  buildMembership,
  buildProblem,
  buildResponse,
  createFakeApi,
  failNetwork,
} from '../../../test/support/createFakeApi';
import {advanceTime, createSignedInPhone} from '../../../test/support/createTestPhone';
import {UserSessionContext} from '../../context/UserSessionContext';
import {useOnlineWrite} from './hooks/useOnlineWrite';
import {useTenantWrites} from './tenants';

const REQUEST = {method: 'post', path: '/tasks', body: {id: 'a', title: 'Order paper'}};

let api;
let phone;

function renderWrites(useWrites) {
  const wrapper = ({children}) => (
    <UserSessionContext value={phone.session}>{children}</UserSessionContext>
  );
  return renderHook(useWrites, {wrapper}).result.current;
}

function dropResponse(handleRequest) {
  handleRequest();
  return failNetwork();
}

/** Resolves with "saved", or with the code of the error. */
async function getOutcome(pendingWrite) {
  const outcome = pendingWrite.then(
    () => 'saved',
    error => error.code,
  );
  await advanceTime(10_000);
  return outcome;
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = createFakeApi();
  phone = await createSignedInPhone();
});
afterEach(() => jest.clearAllTimers());

describe('an online write', () => {
  test('is saved once when its responses are lost', async () => {
    api.interceptRequests('post /tasks', dropResponse, 3);

    expect(await getOutcome(renderWrites(useOnlineWrite)(REQUEST))).toBe('saved');
    expect(api.commits).toHaveLength(1);
  });

  test('fails when the outage lasts', async () => {
    api.interceptRequests('post /tasks', failNetwork, Infinity);

    expect(await getOutcome(renderWrites(useOnlineWrite)(REQUEST))).toBe('network_error');
  });

  test('is not repeated after a refusal', async () => {
    api.interceptRequests('post /tasks', () => buildProblem(409, 'seat_limit_reached'));

    expect(await getOutcome(renderWrites(useOnlineWrite)(REQUEST))).toBe('seat_limit_reached');
  });

  test('keeps its key for the next tap when the profile cannot be reloaded', async () => {
    const sendWrite = renderWrites(useOnlineWrite);
    api.interceptRequests('get /me', () => buildProblem(503, 'database_unavailable'));

    const outcomes = [
      await getOutcome(sendWrite(REQUEST, {changes: ['tenant']})),
      await getOutcome(sendWrite(REQUEST, {changes: ['tenant']})),
    ];

    expect(outcomes).toEqual(['database_unavailable', 'saved']);
    expect(api.commits).toHaveLength(1);
  });
});

describe('creating a tenant', () => {
  test('resolves with it in the profile after an outage', async () => {
    api.interceptRequests('post /tenants', () => buildResponse({id: 'initech'}));
    api.interceptRequests('get /me', failNetwork, 2);
    api.memberships = [buildMembership('initech')];

    await getOutcome(renderWrites(useTenantWrites).createTenant({name: 'Initech'}));

    expect(phone.session.profile.store.getState().activeTenantId).toBe('initech');
  });

  test('keeps its id when a failed form is edited', async () => {
    const {createTenant} = renderWrites(useTenantWrites);
    api.interceptRequests('post /tenants', failNetwork, Infinity);

    await getOutcome(createTenant({name: 'Initech'}));
    await getOutcome(createTenant({name: 'Initech Ltd'}));

    const ids = api.requests.filter(({path}) => path === '/tenants').map(({body}) => body.id);
    expect([...new Set(ids)]).toEqual([expect.any(String)]);
  });
});

describe('deleting a tenant of which the user is no longer a member', () => {
  const refuseRequest = () => buildProblem(403, 'not_a_member');
  const deleteTenant = () => renderWrites(useTenantWrites).deleteTenant('acme', {name: 'Acme'});

  test('succeeds when the first response was lost', async () => {
    api.interceptRequests('delete /tenant', failNetwork);
    api.interceptRequests('delete /tenant', refuseRequest);

    expect(await getOutcome(deleteTenant())).toBe('saved');
  });

  test('fails on the first request', async () => {
    api.interceptRequests('delete /tenant', refuseRequest);

    expect(await getOutcome(deleteTenant())).toBe('not_a_member');
  });
});
