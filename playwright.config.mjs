import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

export default defineConfig({
  globalSetup: './e2e/support/buildPreview.mjs',
  timeout: 120_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.mjs'},
    {name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.capture.mjs', timeout: 600_000},
    {name: 'benchmark', testDir: 'e2e/benchmark', testMatch: '*.benchmark.mjs', timeout: 1_800_000},
  ],
});
