// `npm run dev`: starts the API with the stand-in identity provider, then Metro and the browser preview.
import {fork} from 'node:child_process';
import {existsSync} from 'node:fs';
import {setTimeout as delay} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';

const ROOT_URL = new URL('../', import.meta.url);
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5173';
const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 250;
const children = [];

function stopChildren() {
  children.forEach(child => child.kill());
}

/** When any child ends, all the others are ended. */
function startChild(scriptPath, args, environment) {
  const child = fork(fileURLToPath(new URL(scriptPath, ROOT_URL)), args, {
    cwd: ROOT_URL,
    env: {...process.env, ...environment},
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  child.on('exit', exitCode => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  children.push(child);
  return child;
}

/** The timer is unreferenced, so polling does not keep the process alive once the children have ended. */
async function waitForResponse(url) {
  while (!(await fetch(url).catch(() => null))) {
    await delay(POLL_INTERVAL_MS, undefined, {ref: false});
  }
}

if (!existsSync(new URL('server/node_modules', ROOT_URL))) {
  console.error("The server's packages are missing: run `npm ci --prefix server`.");
  process.exit(1);
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

startChild('server/dev/main.js', []).once('message', async ({apiUrl}) => {
  startChild('node_modules/react-native/cli.js', [
    'start',
    '--no-interactive',
    '--host',
    HOST,
    '--port',
    METRO_PORT,
  ]);
  startChild(
    'node_modules/vite/bin/vite.js',
    [
      '--config',
      'dev/preview/vite.config.mjs',
      '--port',
      PREVIEW_PORT,
      '--strictPort',
      '--logLevel',
      'warn',
    ],
    // Without CI, Vite exits when its standard input is closed.
    {VITE_API_URL: apiUrl, CI: 'true'},
  );

  const [metroUrl, previewUrl] = [METRO_PORT, PREVIEW_PORT].map(port => `http://${HOST}:${port}`);
  await Promise.all([`${metroUrl}/status`, previewUrl].map(waitForResponse));
  console.log(
    `Metro: ${metroUrl}\nBrowser preview: ${previewUrl}\nReady. Ctrl-C stops everything.`,
  );
});
