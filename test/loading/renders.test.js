import {createTenantApp, buildTask, advanceAppTime} from './renderTenantApp';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildCreate, buildUpdate, queueWrites} from '../support/taskWrites';

let app;

const listTaskTitles = ({texts}) => texts.filter(text => text.startsWith('Task '));
const queueWrite = write => act(() => queueWrites(app.phone, write));
const announceChange = () => app.emitSocketEvent('change', {collections: ['tasks']});

beforeEach(async () => {
  app = await createTenantApp();
  await app.renderApp();
  await app.emitSocketEvent('connect');
  await app.openScreen('Tasks');
  await advanceAppTime(3000);
});
afterEach(() => jest.clearAllTimers());

test('typing in search renders no text of the list, and no screen underneath', async () => {
  const renders = await app.recordRenders(() =>
    fireEvent.changeText(screen.getByLabelText('Search tasks'), 'Ta'),
  );

  expect(renders).toEqual({screens: ['Tasks'], texts: []});
});

test('typing in a form renders that field alone', async () => {
  await app.openScreen('TaskForm');
  const typeTitle = async text => {
    fireEvent.changeText(screen.getByPlaceholderText('What needs doing?'), text);
    await advanceAppTime();
  };
  await typeTitle('O');

  const renders = await app.recordRenders(() => typeTitle('Or'));

  expect(renders).toEqual({screens: ['TaskForm'], texts: ['Title']});
});

test('a queued write renders its own row, and no other pending row', async () => {
  await queueWrite(buildUpdate('b', {priority: 'low'}));

  const renders = await app.recordRenders(() => queueWrite(buildUpdate('c', {priority: 'low'})));

  expect(listTaskTitles(renders)).toEqual(['Task c']);
});

test("a queued write renders neither the screen's frame nor a section title", async () => {
  await queueWrite(buildUpdate('b', {priority: 'low'}));

  const {texts} = await app.recordRenders(() => queueWrite(buildUpdate('c', {priority: 'low'})));

  expect(texts).toContain('Task c');
  expect(texts.filter(text => ['Tasks', 'My tasks', 'No due date'].includes(text))).toEqual([]);
});

test('a write that follows another shows at once, also behind a backlog', async () => {
  const backlog = Array.from({length: 30}, (_, index) => ({
    ...buildCreate(`lead ${index}`),
    effects: [],
  }));
  await act(() => queueWrites(app.phone, ...backlog));
  await queueWrite(buildUpdate('b', {priority: 'low'}));

  const renders = await app.recordRenders(() => queueWrite(buildUpdate('c', {priority: 'low'})));

  expect(listTaskTitles(renders)).toEqual(['Task c']);
});

test('a queued write to a next task renders its row alone on the Dashboard', async () => {
  app.dashboard.tasks.nextTasks = [buildTask('next'), buildTask('later')];
  await announceChange();
  await queueWrite(buildUpdate('b', {priority: 'low'}));

  const {texts} = await app.recordRenders(() =>
    queueWrite(buildUpdate('next', {title: 'Task renamed'})),
  );

  expect(texts.filter(text => /^Task |Acme|Not checked in/.test(text))).toEqual(['Task renamed']);
});

test('a queued write to another collection renders only the banners', async () => {
  await queueWrite(buildUpdate('b', {priority: 'low'}));
  const write = {...buildCreate('lead'), effects: [{collection: 'leads', type: 'create'}]};

  const {texts} = await app.recordRenders(() => queueWrite(write));

  expect(texts).toEqual(["You're offline. 2 changes will sync later.", 'Review']);
});

test('a live change renders the changed row alone', async () => {
  app.api.tasks.set('c', {...buildTask('c'), priority: 'high'});

  expect(listTaskTitles(await app.recordRenders(announceChange))).toEqual(['Task c']);
});

test('a live insertion renders no row that it moves', async () => {
  const tasks = [buildTask('a'), ...app.api.tasks.values()];
  app.api.tasks = new Map(tasks.map(task => [task.id, task]));

  expect(listTaskTitles(await app.recordRenders(announceChange))).toEqual(['Task a']);
});

test('a live change renders nothing of an unchanged Dashboard underneath', async () => {
  app.api.tasks.set('c', {...buildTask('c'), priority: 'high'});

  const {texts} = await app.recordRenders(announceChange);

  expect(texts).toContain('Task c');
  expect(texts.filter(text => /Good morning|Open tasks|Your next tasks/.test(text))).toEqual([]);
});
