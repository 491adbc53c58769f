import {TooManyRequestsError} from '../errors.js';

/** A semaphore for each key. Calls over `maxConcurrency` wait in order, for at most `timeoutMs`. */
export function createConcurrencyLimiter({maxConcurrency, timeoutMs}) {
  const semaphores = new Map();

  function waitForPermit({waiters}) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        waiters.splice(waiters.indexOf(grantPermit), 1);
        const detail = `the request waited ${timeoutMs} ms behind ${maxConcurrency} running requests`;
        reject(new TooManyRequestsError('too_many_concurrent_requests', detail, 1));
      }, timeoutMs);

      function grantPermit() {
        clearTimeout(timer);
        resolve();
      }
      waiters.push(grantPermit);
    });
  }

  function releasePermit(key, semaphore) {
    const grantPermit = semaphore.waiters.shift();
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
    const semaphore = semaphores.get(key) ?? {runningCount: 0, waiters: []};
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
