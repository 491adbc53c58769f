import {test as baseTest, expect} from '@playwright/test';
import {readBody} from '../../server/dev/scriptedServer.js';
import {signIn} from './actions.mjs';
import {startBackend} from './startBackend.mjs';

export {expect, readBody};

export {TEST_LOGINS} from '../../server/dev/testLogins.js';
export * from './actions.mjs';

export const test = baseTest.extend({
  backend: [
    async ({}, provideFixture) => {
      const backend = await startBackend();
      await provideFixture(backend);
      await backend.stopBackend();
    },
    {scope: 'worker', timeout: 180_000},
  ],

  /**
   * `openApp(email, options)` opens the app on a new device and signs in, unless `email` is null.
   * `options.time` sets the clocks of the server and the device; the rest are browser context options.
   * An uncaught error in any page fails the test.
   */
  openApp: async ({browser, backend}, provideFixture) => {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async (email, {time, ...contextOptions} = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      if (time) {
        backend.clock.setTime(time);
        await context.clock.setSystemTime(time);
      }
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      await page.goto(`${process.env.PREVIEW_URL}/?apiUrl=${backend.apiUrl}`);
      if (email) {
        await signIn(page, email);
      }
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    backend.clock.resetTime();
    expect(pageErrors).toEqual([]);
  },
});

/** The first page of the list at `path`. */
export async function listItems(client, path) {
  return (await readBody(client.get(path))).items;
}
