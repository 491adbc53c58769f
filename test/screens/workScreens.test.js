import './mockNativeModules';
import {cleanup, fireEvent, screen, waitFor} from '@testing-library/react-native/pure';
import {launchApp, openScreen, pressButton, returnToTabs} from './appDriver';
import {startBackend} from './startBackend';

const BACKEND_TIMEOUT_MS = 180_000;
const WAIT_OPTIONS = {timeout: 30_000};

let backend;
let admin;

async function openRecord(screenName, path, matchesRecord) {
  const record = await admin.findRecord(path, matchesRecord);
  await openScreen(screenName, {id: record.id});
  return record;
}

async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', {name}, WAIT_OPTIONS));
}

function expectSavedRecord(path, {id}, expectedFields) {
  return waitFor(async () => {
    const record = await admin.findRecord(path, candidate => candidate.id === id);
    expect(record).toMatchObject(expectedFields);
  }, WAIT_OPTIONS);
}

beforeAll(async () => {
  // The real server answers at any moment, so updates cannot be wrapped in `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  backend = await startBackend();
  admin = await backend.signInAs('maya@harbour.example');
  await launchApp(backend.apiUrl, admin.credentials);
}, BACKEND_TIMEOUT_MS);

afterEach(returnToTabs);

afterAll(() => {
  cleanup();
  return backend?.stopBackend();
});

describe('a detail screen', () => {
  test("moves a lead's follow-up to tomorrow", async () => {
    await openRecord('LeadDetail', '/leads?isFollowUpDue=true');

    await pressButton(/^Follow-up/);
    await pressButton(/^Tomorrow/);

    expect(await screen.findByText('Tomorrow', {}, WAIT_OPTIONS)).toBeTruthy();
  });

  test.each([
    ['TaskDetail', '/tasks'],
    ['ProjectDetail', '/projects'],
  ])('removes the due date in %s', async (screenName, path) => {
    const record = await openRecord(screenName, path, ({dueDate}) => dueDate);

    await pressButton(/^Due/);
    await pressButton('No due date');

    await expectSavedRecord(path, record, {dueDate: null});
  });

  test('unassigns a task, which its row then says', async () => {
    const task = await openRecord('TaskDetail', '/tasks', ({assigneeId}) => assigneeId);

    await pressButton(/^Assignee/);
    await selectOption('Unassigned');

    await expectSavedRecord('/tasks', task, {assigneeId: null});
    await openScreen('ModuleResults', {module: 'tasks', search: task.title});
    expect(screen.getByRole('button', {name: /Unassigned/})).toBeTruthy();
  });

  test('adds a member to a project', async () => {
    const project = await openRecord('ProjectDetail', '/projects');
    const {userId, displayName} = await admin.findRecord(
      '/directory/members',
      member => member.isActive && !project.memberIds.includes(member.userId),
    );

    await pressButton(/^Members/);
    await pressButton('Add a member');
    await selectOption(new RegExp(displayName));

    await expectSavedRecord('/projects', project, {
      memberIds: [...project.memberIds, userId].sort(),
    });
  });

  test('marks an asset as in repair', async () => {
    const asset = await openRecord('AssetDetail', '/assets?condition=good');

    await pressButton(/^Condition/);
    await selectOption('In repair');

    await expectSavedRecord('/assets', asset, {condition: 'repair'});
  });
});

test('dates a new entry within the past month that is listed', async () => {
  await openScreen('Ledger', {from: '2020-03-01', to: '2020-03-31'});

  await pressButton('New expense');

  expect(screen.getByText('Tue 31 Mar 2020')).toBeTruthy();
});

test('finds a ledger entry in Search', async () => {
  const {memo} = await admin.findRecord('/ledger', entry => entry.memo);
  await openScreen('Search');

  fireEvent.changeText(screen.getByLabelText('Search all records'), memo);

  expect(await screen.findByRole('heading', {name: 'Accounting'}, WAIT_OPTIONS)).toBeTruthy();
});

test('names the custom fields among the columns of an import', async () => {
  const {collection, label} = await admin.findRecord(
    '/custom-fields',
    field => field.collection === 'assets',
  );

  await openScreen('Import', {collection});

  expect(screen.getByText(`, ${label}`, {exact: false})).toBeTruthy();
});
