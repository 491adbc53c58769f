import {fillField, findRow, openModule, tapButton} from './actions.mjs';
import {expect, listItems} from './fixtures.mjs';

/** Starts and ends on the task list. */
export async function addTask(page, title, description = '') {
  await tapButton(page, 'New task');
  await fillField(page, 'Title', title);
  await fillField(page, 'Description', description);
  await tapButton(page, 'Add task');
}

export async function queueTaskOffline(page, title) {
  await openModule(page, 'Tasks');
  await page.context().setOffline(true);
  await addTask(page, title);
  await expect(findRow(page, title)).toContainText('Waiting to sync');
}

export async function listTaskTitles(client) {
  return (await listItems(client, '/tasks')).map(task => task.title);
}
