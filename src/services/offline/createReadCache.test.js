import {Buffer} from 'node:buffer';
import {buildMembership, createFakeApi, failNetwork} from '../../../test/support/createFakeApi';
import {advanceTime, createSignedInPhone, failStorage} from '../../../test/support/createTestPhone';

const QUERY_KEY = ['tasks', 'list', {}];

let api;
let phone;

const openClient = tenantId => phone.session.readCache.openQueryClient(tenantId);
const readData = async tenantId => (await openClient(tenantId)).getQueryData(QUERY_KEY);
const listTenantKeys = tenantId => phone.listKeys(`cache/1/ann/${tenantId}/`);

async function cacheData(tenantId, data, meta) {
  await (await openClient(tenantId)).fetchQuery({queryKey: QUERY_KEY, queryFn: () => data, meta});
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = createFakeApi();
  phone = await createSignedInPhone();
});
afterEach(() => jest.clearAllTimers());

test("restores the profile and each tenant's own rows without a network", async () => {
  await cacheData('acme', {title: 'Acme task'});
  await cacheData('globex', {title: 'Globex task'});
  phone.session.profile.selectTenant('globex');
  api.interceptRequests('get /me', failNetwork);

  await phone.restartApp();

  expect(phone.session.profile.store.getState().activeTenantId).toBe('globex');
  expect(await readData('acme')).toEqual({title: 'Acme task'});
  expect(await readData('globex')).toEqual({title: 'Globex task'});
});

test('stores as many pages of a list as stay under 1 MB', async () => {
  const pages = Array(10).fill({items: [{title: '漢'.repeat(100_000)}]});

  await cacheData('acme', {pages, pageParams: Array(10).fill(null)});

  const row = phone.rows.get(listTenantKeys('acme')[0]);
  expect(Buffer.byteLength(row)).toBeLessThan(1_000_000);
  expect(JSON.parse(row).data.pages).toHaveLength(2);
});

test('stores no response that is too large for a row', async () => {
  await cacheData('acme', {title: '漢'.repeat(400_000)});

  expect(listTenantKeys('acme')).toEqual([]);
});

test('stores no query that is marked as not persisted', async () => {
  await cacheData('acme', {net: '2730.00'}, {isPersisted: false});

  expect(listTenantKeys('acme')).toEqual([]);
});

test("stores no employee's pay", async () => {
  await cacheData('acme', {
    name: 'Ben',
    baseSalary: '3',
    recurringAllowance: '2',
    recurringDeduction: '1',
  });

  await phone.restartApp();

  expect(await readData('acme')).toEqual({name: 'Ben'});
});

test('deletes an unreadable cache', async () => {
  phone.rows.set('cache/1/ann/acme/row', '{"queryKey":');

  await openClient('acme');

  expect(listTenantKeys('acme')).toEqual([]);
});

test('deletes everything on sign-out', async () => {
  await cacheData('acme', {title: 'Acme task'});

  await phone.session.signOut();
  await advanceTime();

  expect(phone.listKeys('')).toEqual([]);
});

test("deletes a user's rows that sign-out left, when another user signs in", async () => {
  await cacheData('acme', {title: 'Acme task'});
  jest.spyOn(phone.storage, 'removeMany').mockImplementationOnce(failStorage);
  await phone.session.signOut();
  await advanceTime();

  await phone.signIn('ben');

  expect(await readData('acme')).toBeUndefined();
  expect(phone.listKeys('cache/1/ann/')).toEqual([]);
});

describe.each([
  ['a membership', [buildMembership('globex')]],
  ['a permission', [buildMembership('acme', []), buildMembership('globex')]],
])('losing %s', (name, memberships) => {
  beforeEach(async () => {
    await cacheData('acme', {title: 'Acme task'});
    await cacheData('globex', {title: 'Globex task'});
    api.memberships = memberships;
  });

  test("deletes only that tenant's rows", async () => {
    await phone.session.profile.refreshProfile();

    expect(await readData('acme')).toBeUndefined();
    expect(listTenantKeys('acme')).toEqual([]);
    expect(listTenantKeys('globex')).toHaveLength(1);
  });

  test('while the app is closed deletes them at the next start', async () => {
    await phone.restartApp();

    expect(listTenantKeys('acme')).toEqual([]);
  });

  test('deletes them also when the stored profile is gone', async () => {
    phone.rows.delete('cache/1/ann/profile');

    await phone.restartApp();

    expect(listTenantKeys('acme')).toEqual([]);
  });

  test('repeats a failed deletion at the next start', async () => {
    jest.spyOn(phone.storage, 'removeMany').mockImplementationOnce(failStorage);
    await phone.session.profile.refreshProfile();

    await phone.restartApp();

    expect(listTenantKeys('acme')).toEqual([]);
  });
});
