import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {runnerImport} from 'vite';
import {createFaultInjector} from './createFaultInjector.mjs';
import {generateWrites} from './generateWrites.mjs';
import {startBackend} from './startBackend.mjs';
import {startProxy} from './startProxy.mjs';

const WRITE_COUNT = Number(process.env.WRITE_COUNT ?? 300);
const SEED = process.env.SEED ?? '1';
const MAX_QUEUE_LENGTH = 25;
const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 60_000 + WRITE_COUNT * 200;

// Node cannot resolve the app's imports, which have no file extensions.
const clientPath = fileURLToPath(new URL('startClient.js', import.meta.url));
const {startClient} = (await runnerImport(clientPath)).module;

test(
  `${WRITE_COUNT} writes under faults are each saved once and in order (seed ${SEED})`,
  {timeout: TIMEOUT_MS},
  async context => {
    const backend = await startBackend();
    const writes = generateWrites({
      seed: SEED,
      writeCount: WRITE_COUNT,
      tenantId: backend.tenantId,
    });
    const rows = new Map([['credentials', JSON.stringify(backend.credentials)]]);
    const problems = [];
    const onProblem = problem => problems.push(problem);
    let pendingClient;

    function restartClient() {
      pendingClient = Promise.resolve(pendingClient).then(client => {
        client?.killClient();
        return startClient({apiUrl: proxy.url, rows, onProblem});
      });
    }

    async function waitForQueueLength(maxLength) {
      while (problems.length === 0) {
        const {writeQueue} = await pendingClient;
        if (writeQueue.store.getState().entries.length <= maxLength) {
          return writeQueue;
        }
        await delay(POLL_INTERVAL_MS, undefined, {signal: context.signal});
      }
      assert.fail(problems.join('\n'));
    }

    const {handleRequest, faultCounts} = createFaultInjector({seed: SEED, backend, restartClient});
    const proxy = await startProxy({waitForTargetUrl: backend.waitForUrl, handleRequest});
    context.after(async () => {
      proxy.stopProxy();
      (await pendingClient).killClient();
      await backend.stopBackend();
    });
    restartClient();

    for (const write of writes) {
      const writeQueue = await waitForQueueLength(MAX_QUEUE_LENGTH);
      writeQueue.submitWrite(write).catch(error => onProblem(`${write.label}: ${error.message}`));
      // Lets the insertion finish. The server's answer is not awaited, so that the queue fills.
      await delay(0);
    }
    await waitForQueueLength(0);

    context.diagnostic(JSON.stringify(faultCounts));
    assert.deepEqual(
      await backend.listTaskChanges(),
      writes.map(write => write.label),
    );
    assert.deepEqual(problems, []);
  },
);
