import {TooManyRequestsError} from '../errors.js';

/** A semaphore for each key. Calls over `maxConcurrency` wait in order, for at most `timeoutMs`. */
export function createConcurrencyLimiter({maxConcurrency, timeoutMs}) {
  const semaphores = new Map();

  function waitForPermit({waiters}) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        waiters.delete(grantPermit);
        const detail = `the request waited ${timeoutMs} ms behind ${maxConcurrency} running requests`;
        reject(new TooManyRequestsError('too_many_concurrent_requests', detail, 1));
      }, timeoutMs);

      function grantPermit() {
        waiters.delete(grantPermit);
        clearTimeout(timer);
        resolve();
      }
      waiters.add(grantPermit);
    });
  }

  function releasePermit(key, semaphore) {
    const [grantPermit] = semaphore.waiters;
    if (grantPermit) {
      grantPermit();
      return;
    }
    semaphore.runningCount -= 1;
    if (semaphore.runningCount === 0) {
      semaphores.delete(key);
    }
  }

  async function runWithPermit(key, work) {
    const semaphore = semaphores.get(key) ?? {runningCount: 0, waiters: new Set()};
    semaphores.set(key, semaphore);
    if (semaphore.runningCount < maxConcurrency) {
      semaphore.runningCount += 1;
    } else {
      await waitForPermit(semaphore);
    }
    try {
      return await work();
    } finally {
      releasePermit(key, semaphore);
    }
  }

  return {runWithPermit};
}
