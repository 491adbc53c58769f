import {captureScreen} from '../support/captureScreen.mjs';
import {expect, findText, signIn, tapButton, test} from '../support/fixtures.mjs';

test('first sign-in', async ({backend, openApp}) => {
  const page = await openApp(null);
  await captureScreen(page, 'sign-in');
  await signIn(page, backend.generateEmail());
  await expect(findText(page, 'Set up your organisation')).toBeVisible();
  await captureScreen(page, 'create-organisation');
  await tapButton(page, /^Currency/);
  await captureScreen(page, 'create-organisation-currency');
});
