import {fillField, tapButton} from './actions.mjs';

/** Makes the API unreachable while the preview itself still loads. Returns the function that undoes it. */
export async function blockApi(page, {apiUrl}) {
  const pattern = `${apiUrl}/**`;
  await page.route(pattern, route => route.abort('internetdisconnected'));
  return () => page.unroute(pattern);
}

/** Starts and ends on the task list. */
export async function addTask(page, title, description = '') {
  await tapButton(page, 'New task');
  await fillField(page, 'Title', title);
  await fillField(page, 'Description', description);
  await tapButton(page, 'Add task');
}
