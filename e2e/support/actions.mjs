// Screens under the top one stay mounted, so queries go by role, or by text among visible elements.
import {expect} from '@playwright/test';

export function findText(page, text, options = {exact: true}) {
  return page.getByText(text, options).filter({visible: true});
}

export function findPartialText(page, text) {
  return findText(page, text, {exact: false});
}

/** A string `name` matches the whole label, and a RegExp any part of it. */
export function findButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

/** A row's label is its title followed by its details. */
export function findRow(page, title) {
  return page.getByRole('button', {name: title}).first();
}

export function findSheet(page) {
  return page.getByRole('dialog').last();
}

export function tapButton(page, name) {
  return findButton(page, name).last().click();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', {name: label, exact: true}).last().fill(text);
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

/** Goes back until the tab bar shows. */
export async function returnToTabs(page) {
  await expect(async () => {
    if (await findButton(page, 'Back').isVisible()) {
      await findButton(page, 'Back').click({timeout: 2000});
    }
    expect(await page.getByRole('tab', {name: 'Browse'}).isVisible()).toBe(true);
  }).toPass({intervals: [50], timeout: 20_000});
}

export async function openModule(page, title) {
  await returnToTabs(page);
  await openTab(page, 'Browse');
  await findButton(page, new RegExp(`^${title}`)).click();
}

/** Picks `optionText` in the searchable sheet of the field `label`. */
export async function pickOption(page, label, optionText) {
  await tapButton(page, new RegExp(`^${label}: `));
  const sheet = page.getByRole('dialog').filter({has: page.getByRole('searchbox')});
  await sheet.getByRole('searchbox').fill(optionText);
  // The debounced search can replace the row between the press and its release.
  await expect(async () => {
    if (await sheet.isVisible()) {
      await sheet.getByRole('radio', {name: optionText}).first().click({timeout: 2000});
    }
    await expect(sheet).toBeHidden({timeout: 2000});
  }).toPass({timeout: 20_000});
}

/** `value` is "YYYY-MM-DD" or "HH:mm". */
export async function pickDate(page, label, value) {
  await tapButton(page, new RegExp(`^${label}: `));
  const input = page.getByLabel(/^Pick a (date|time)$/);
  await input.fill(value);
  await input.press('Enter');
}

/** Signs in through the stand-in identity provider's page. */
export async function signIn(page, email) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), tapButton(page, 'Sign in')]);
  await popup.getByLabel('Another e-mail address').fill(email);
  await popup
    .getByLabel('Another e-mail address')
    .press('Enter', {noWaitAfter: true})
    .catch(ignoreClosedPopup(popup));
  await expect(findText(page, 'Invited? Use the address your invite names.')).toBeHidden();
}

/** The app closes the pop-up as soon as it has the code, which can be before the key press returns. */
function ignoreClosedPopup(popup) {
  return error => {
    if (!popup.isClosed()) {
      throw error;
    }
  };
}

export async function openSetting(page, title) {
  await returnToTabs(page);
  await openTab(page, 'Settings');
  await findRow(page, title).click();
}

export async function selectMenuAction(page, label) {
  await tapButton(page, 'More actions');
  await tapButton(page, label);
}

/** Starts on a tab, and ends on the results. */
export async function searchRecords(page, text) {
  await tapButton(page, 'Search');
  await page.getByRole('searchbox', {name: 'Search all records'}).fill(text);
}
