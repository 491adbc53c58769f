import VERSION_1_ROWS from '../../../test/fixtures/queueRowsVersion1.json';
import {createFakeApi} from '../../../test/support/createFakeApi';
import {advanceTime, createSignedInPhone, failStorage} from '../../../test/support/createTestPhone';
import {
  buildCreate,
  buildUpdate,
  queueWrites,
  replayWrites,
} from '../../../test/support/taskWrites';

const FILE = {uri: 'content://picker/1', name: 'receipt.pdf'};

let api;
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  api = createFakeApi();
  phone = await createSignedInPhone();
});
afterEach(() => jest.clearAllTimers());

// Phones hold these rows across updates. Migrate them in the code, and never edit the fixture.
test('opens and sends the rows of format version 1', async () => {
  Object.entries(VERSION_1_ROWS).forEach(([key, row]) => phone.rows.set(key, JSON.stringify(row)));

  await phone.restartApp();

  expect(api.commits).toMatchObject([
    {
      tenantId: 'acme',
      idempotencyKey: '7c1d2f90-3b7e-4d1a-8a44-52f1c9a0e611',
      body: {id: 'paper', title: 'Order paper'},
    },
  ]);
  expect(phone.listEntries()).toMatchObject([
    {label: 'Change to task: Order ink', state: 'unsent', problem: {code: 'permission_denied'}},
  ]);
});

test("reads a long queue within Android's limit of 999 keys a statement", async () => {
  await queueWrites(phone, ...Array.from({length: 1000}, (_, index) => buildCreate(`t${index}`)));
  const getMany = jest.spyOn(phone.storage, 'getMany');

  await phone.restartApp();

  expect(phone.listEntries()).toHaveLength(1000);
  expect(getMany.mock.calls.filter(([keys]) => keys.length > 999)).toEqual([]);
});

test('refuses to queue a write that carries pay', async () => {
  await expect(phone.queue.submitWrite(buildUpdate('a', {baseSalary: '100'}))).rejects.toThrow(
    'patch /tasks/a carries baseSalary',
  );
});

describe('when storage fails', () => {
  test('rejects a write that cannot be stored, and sends only the next one', async () => {
    jest.spyOn(phone.storage, 'setMany').mockImplementationOnce(failStorage);

    await expect(phone.queue.submitWrite(buildCreate('a'))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    await phone.queue.submitWrite(buildCreate('b'));

    expect([...api.tasks.keys()]).toEqual(['b']);
  });

  test('saves a write once when its row cannot be deleted', async () => {
    jest.spyOn(phone.storage, 'removeMany').mockImplementationOnce(failStorage);
    await replayWrites(phone, buildCreate('a'));

    await phone.restartApp();

    expect(api.countRequests('post /tasks')).toBe(2);
    expect(api.commits).toHaveLength(1);
  });

  test('does not start with an unreadable queue', async () => {
    await queueWrites(phone, buildCreate('a'));
    jest.spyOn(phone.storage, 'getMany').mockImplementation(failStorage);

    await expect(phone.restartApp()).rejects.toThrow('disk full');
  });

  test('keeps the order when an earlier write is stored slowly', async () => {
    const {setMany} = phone.storage;
    jest
      .spyOn(phone.storage, 'setMany')
      .mockImplementationOnce(rows =>
        new Promise(resolve => setTimeout(resolve, 500)).then(() => setMany(rows)),
      );

    phone.queue.submitWrite(buildCreate('a'));
    phone.queue.submitWrite(buildCreate('b'));
    await advanceTime(500);

    expect([...api.tasks.keys()]).toEqual(['a', 'b']);
  });
});

describe('a queued upload', () => {
  test('sends its copy of the file after a restart, then deletes the copy', async () => {
    await queueWrites(phone, buildCreate('a', {file: FILE}));

    await phone.restartApp();
    await phone.setOnline(true);

    expect(api.commits).toMatchObject([{body: {id: 'a', file: 'receipt.pdf'}}]);
    expect(phone.storedFileNames.size).toBe(0);
  });

  test('moves to the unsent changes when its file is missing', async () => {
    await queueWrites(phone, buildCreate('a', {file: FILE}), buildCreate('b'));
    phone.storedFileNames.clear();

    await phone.setOnline(true);

    expect(phone.listEntries()).toMatchObject([{label: 'create a', state: 'unsent'}]);
    expect(phone.toasts).toEqual([
      'Not sent: create a. Its file is no longer on this phone. Add the file again.',
    ]);
  });

  test('leaves no copy when it cannot be stored', async () => {
    jest.spyOn(phone.storage, 'setMany').mockImplementationOnce(failStorage);

    await expect(phone.queue.submitWrite(buildCreate('a', {file: FILE}))).rejects.toThrow();

    expect(phone.storedFileNames.size).toBe(0);
  });

  test("is deleted with its file by the user's own sign-out", async () => {
    await queueWrites(phone, buildCreate('a', {file: FILE}));

    await phone.session.signOut();

    expect(phone.listKeys('queue/')).toEqual([]);
    expect(phone.storedFileNames.size).toBe(0);
  });
});
