import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {expect} from '@playwright/test';
import {findRow, findText, openTab, returnToTabs} from './actions.mjs';

/** Scripts the preview's stand-ins, such as `purchaseResult` or `biometricResult`. */
export function setStandIn(page, name, value) {
  return page.evaluate(entry => localStorage.setItem(...entry), [`standIn/${name}`, value]);
}

/** The preview's AppState follows the document's visibility. */
export function leaveAndReturn(page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {value, configurable: true});
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

export async function openSetting(page, title) {
  await returnToTabs(page);
  await openTab(page, 'Settings');
  await findRow(page, title).click();
}

export async function enableLock(page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Biometric lock'}).click();
  await expect(findText(page, 'Biometric lock is on')).toBeVisible();
}

/** Runs the operator's command with an expiry `dayOffset` days from today in UTC. */
export function runSetPlan(backend, tenantId, plan, dayOffset) {
  const now = backend.clock.getTime();
  const expiresOn = new Date(now.getTime() + dayOffset * 86_400_000).toISOString().slice(0, 10);
  return promisify(execFile)(
    process.execPath,
    [
      'server/src/commands/setPlan.js',
      '--tenant',
      tenantId,
      '--plan',
      plan,
      '--expires',
      expiresOn,
    ],
    {env: {DATABASE_URL: backend.settings.DATABASE_URL}},
  );
}
