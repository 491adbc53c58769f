import {setImmediate} from 'node:timers/promises';

const BATCH_SIZE = 1000;

/** Yields `items` in batches, letting the event loop answer other requests between them. */
export async function* iterateBatches(items) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await setImmediate();
  }
}

export async function forEachInBatches(items, visitItem) {
  for await (const batch of iterateBatches(items)) {
    batch.forEach(item => visitItem(item));
  }
}
