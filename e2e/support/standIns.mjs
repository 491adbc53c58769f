import {expect} from '@playwright/test';
import {findText, openTab} from './actions.mjs';

/** Scripts the preview's stand-ins, such as `purchaseResult` or `biometricResult`. */
export function setStandIn(page, name, value) {
  return page.evaluate(entry => localStorage.setItem(...entry), [`standIn/${name}`, value]);
}

/** The preview's AppState follows the document's visibility. */
export function cycleAppState(page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {value, configurable: true});
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

export async function enableLock(page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Biometric lock'}).click();
  await expect(findText(page, 'Biometric lock is on')).toBeVisible();
}
