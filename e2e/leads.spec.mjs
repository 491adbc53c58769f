import {dragCard} from './support/dragCard.mjs';
import {
  expect,
  fillField,
  findButton,
  findRow,
  findText,
  listItems,
  openModule,
  openTab,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {addTask} from './support/taskActions.mjs';

const LEAD = {
  name: 'Elena Rossi',
  company: 'Marlow Foods',
  email: 'elena@marlow.example',
  value: '24000',
};

async function openLeads({backend, openApp}, status) {
  const admin = await backend.createTenant();
  const lead = await readBody(admin.post('/leads', {...LEAD, status}));
  const page = await openApp(admin.email, {hasTouch: true});
  await openModule(page, 'Leads');
  await expect(findRow(page, LEAD.name)).toBeVisible();
  return {admin, lead, page};
}

test('9. Lead conversion', async ({backend, openApp}) => {
  const {page} = await openLeads({backend, openApp}, 'qualified');
  await findRow(page, LEAD.name).click();

  await tapButton(page, 'Convert to customer');
  await tapButton(page, 'Convert');

  await expect(findText(page, 'Converted')).toBeVisible();
  await expect(findButton(page, 'Convert to customer')).toBeHidden();
  await openModule(page, 'Customers');
  await expect(findRow(page, 'Marlow Foods')).toContainText('Elena Rossi');
});

test('a swipe made offline moves the card and its value to the next column', async ({
  backend,
  openApp,
}) => {
  const {page} = await openLeads({backend, openApp}, 'new');
  await openTab(page, 'Board');
  await expect(page.getByRole('tab', {name: 'New · 1 $24,000'})).toBeVisible();
  await page.context().setOffline(true);

  const releaseCard = await dragCard(page, LEAD.name);
  await releaseCard();

  await expect(page.getByRole('tab', {name: 'New · 0 $0'})).toBeVisible();
  await openTab(page, 'Contacted · 1 $24,000');
  await expect(findRow(page, LEAD.name)).toBeVisible();
});

test('dragging a card upwards scrolls its column on to the next page', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant();
  for (let number = 1; number <= 52; number += 1) {
    await readBody(admin.post('/leads', {name: `Lead ${number}.`}));
  }
  const page = await openApp(admin.email, {hasTouch: true});
  await openModule(page, 'Leads');
  await openTab(page, 'Board');

  const releaseCard = await dragCard(page, 'Lead 50.', 'up');
  await releaseCard();

  await expect(findText(page, 'Lead 52.')).not.toBeInViewport();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await findText(page, 'Lead 1.').isVisible()).toBe(true);
  }).toPass({intervals: [100], timeout: 20_000});
  await expect(page.getByRole('tab', {name: 'New · 52'})).toBeVisible();
});

test('swiping a qualified lead opens its conversion', async ({backend, openApp}) => {
  const {page} = await openLeads({backend, openApp}, 'qualified');
  await openTab(page, 'Board');
  await openTab(page, 'Qualified');

  const releaseCard = await dragCard(page, LEAD.name);
  await releaseCard();

  await expect(page.getByRole('textbox', {name: 'Customer name'})).toHaveValue('Marlow Foods');
});

test('an offline conversion is followed by a task in its new project', async ({
  backend,
  openApp,
}) => {
  const {admin, page} = await openLeads({backend, openApp}, 'qualified');
  await page.context().setOffline(true);
  await findRow(page, LEAD.name).click();
  await tapButton(page, 'Convert to customer');
  await page.getByRole('switch', {name: 'Start a project'}).click();
  await fillField(page, 'Project name', 'Shop refit');
  await tapButton(page, 'Convert');

  await addTask(page, 'Book survey');
  await expect(findRow(page, 'Book survey')).toContainText('Waiting to sync');
  await page.context().setOffline(false);

  await expect
    .poll(() => listItems(admin, '/projects'))
    .toMatchObject([{name: 'Shop refit', accountName: 'Marlow Foods', taskCount: 1}]);
});

test('offers to link the customer whose name is typed in a conversion', async ({
  backend,
  openApp,
}) => {
  const {admin, page} = await openLeads({backend, openApp}, 'qualified');
  await readBody(admin.post('/accounts', {name: 'Marlow Group'}));
  await findRow(page, LEAD.name).click();
  await tapButton(page, 'Convert to customer');

  await fillField(page, 'Customer name', 'marlow group');

  await expect(findText(page, 'Marlow Group is already a customer.')).toBeVisible();
});

test('explains an offline conversion that the server refuses', async ({backend, openApp}) => {
  const {admin, lead, page} = await openLeads({backend, openApp}, 'qualified');
  await page.context().setOffline(true);
  await findRow(page, LEAD.name).click();
  await tapButton(page, 'Convert to customer');
  await tapButton(page, 'Convert');
  await expect(findText(page, 'Converted')).toBeVisible();
  await readBody(admin.patch(`/leads/${lead.id}`, {status: 'lost'}));

  await page.context().setOffline(false);

  await expect(findText(page, /This lead has been marked as lost/)).toBeVisible();
});
