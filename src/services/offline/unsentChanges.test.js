import {buildProblem, buildWebPage, createFakeApi} from '../../../test/support/createFakeApi';
import {advanceTime, createSignedInPhone} from '../../../test/support/createTestPhone';
import {buildCreate, buildUpdate, replayWrites} from '../../../test/support/taskWrites';

let api;
let phone;

const refuseRequest = () => buildProblem(403, 'permission_denied');
const listStates = () => phone.listEntries().map(({label, state}) => `${label}: ${state}`);

async function retryFirstEntry() {
  await phone.queue.retryEntries([phone.listEntries()[0].id]);
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = createFakeApi();
  phone = await createSignedInPhone();
});
afterEach(() => jest.clearAllTimers());

test('gives a prompt refusal to the caller and keeps no entry', async () => {
  api.interceptRequests('post /tasks', refuseRequest);

  await expect(phone.queue.submitWrite(buildCreate('a'))).rejects.toMatchObject({status: 403});

  expect(phone.listKeys('queue/')).toEqual([]);
  expect(phone.toasts).toEqual([]);
});

test("treats a proxy's size limit as a refusal", async () => {
  api.interceptRequests('post /tasks', () => buildWebPage(413));

  await replayWrites(phone, buildCreate('a'));

  expect(phone.toasts).toEqual(['Not sent: create a. This is too large to send.']);
});

describe('a refused create', () => {
  beforeEach(async () => {
    api.interceptRequests('post /tasks', refuseRequest);
    await replayWrites(
      phone,
      buildCreate('a'),
      buildUpdate('a', {status: 'done'}),
      buildCreate('child', {parentId: 'a'}),
      buildCreate('unrelated'),
    );
  });

  test('shows one toast', () => {
    expect(phone.toasts).toEqual(["Not sent: create a. You don't have access to this action"]);
  });

  test('holds back only the writes that depend on it, also after a restart', async () => {
    await phone.restartApp();

    expect(listStates()).toEqual(['create a: unsent', 'update a: unsent', 'create child: unsent']);
    expect([...api.tasks.keys()]).toEqual(['unrelated']);
  });

  test('is retried together with those writes', async () => {
    await retryFirstEntry();

    expect(api.tasks.get('a')).toEqual({id: 'a', status: 'done'});
    expect(listStates()).toEqual([]);
  });

  test('is discarded without dropping those writes', async () => {
    await phone.queue.discardEntries([phone.listEntries()[0].id]);
    await phone.restartApp();

    expect(listStates()).toEqual(['update a: unsent', 'create child: unsent']);
  });
});

describe('setting an entry aside', () => {
  test('lets the later writes go at once', async () => {
    api.interceptRequests('post /tasks', () => buildProblem(500, 'internal_error'));
    await replayWrites(phone, buildCreate('a'), buildCreate('b'));

    await phone.queue.setEntryAside(phone.listEntries()[0].id);
    await advanceTime();

    expect(listStates()).toEqual(['create a: unsent']);
  });

  test('releases its dependents when it was in flight and succeeds', async () => {
    const releaseResponse = api.holdResponse('post /tasks');
    await replayWrites(phone, buildCreate('a'), buildUpdate('a', {status: 'done'}));

    await phone.queue.setEntryAside(phone.listEntries()[0].id);
    releaseResponse();
    await advanceTime();

    expect(api.tasks.get('a')).toEqual({id: 'a', status: 'done'});
  });
});

describe('retrying an edit', () => {
  beforeEach(() => {
    api.tasks.set('a', {id: 'a'});
  });

  async function replayRefusedEdit(body) {
    api.interceptRequests('patch /tasks/a', refuseRequest);
    await replayWrites(phone, buildUpdate('a', body));
  }

  test('keeps a field that a newer edit saved, also after a restart', async () => {
    await replayRefusedEdit({title: 'Old', status: 'done'});
    await replayWrites(phone, buildUpdate('a', {title: 'New'}));
    await phone.restartApp();

    await retryFirstEntry();

    expect(api.tasks.get('a')).toEqual({id: 'a', title: 'New', status: 'done'});
  });

  test('keeps a field of a newer edit whose response has not arrived', async () => {
    await replayRefusedEdit({title: 'Old', status: 'done'});
    const releaseResponse = api.holdResponse('patch /tasks/a');
    await replayWrites(phone, buildUpdate('a', {title: 'New'}));

    await retryFirstEntry();
    releaseResponse();
    await advanceTime();

    expect(api.tasks.get('a')).toEqual({id: 'a', title: 'New', status: 'done'});
  });

  test('compares custom fields one by one', async () => {
    await replayRefusedEdit({customFields: {size: 'S', colour: 'red'}});
    await replayWrites(phone, buildUpdate('a', {customFields: {size: null}}));

    await retryFirstEntry();

    expect(api.commits[1].body).toEqual({customFields: {colour: 'red'}});
  });

  test('sends nothing when newer edits replaced every field', async () => {
    await replayRefusedEdit({title: 'Old'});
    await replayWrites(phone, buildUpdate('a', {title: 'New'}));

    await retryFirstEntry();

    expect(api.commits).toHaveLength(1);
    expect(phone.listKeys('queue/')).toEqual([]);
  });

  test('uses a new idempotency key for a shortened body', async () => {
    api.interceptRequests('patch /tasks/a', handleRequest => {
      handleRequest();
      return buildWebPage(504);
    });
    await replayWrites(phone, buildUpdate('a', {title: 'Old', status: 'done'}));
    await phone.queue.setEntryAside(phone.listEntries()[0].id);
    await replayWrites(phone, buildUpdate('a', {title: 'New'}));

    await retryFirstEntry();

    expect(listStates()).toEqual([]);
  });
});
