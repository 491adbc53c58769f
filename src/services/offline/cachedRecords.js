// Query keys are [collection, "list", filters], [collection, "record", id] or [name, "resource", ...].
// List pages and record queries carry `requestedAt`, which says which confirmed writes they include.
import {applyEffect} from './applyEffects';

/** Holds the latest accepted writes, which stay laid over each query that was requested before them. */
export const CONFIRMED_EFFECTS_KEY = ['confirmedEffects'];

function listSnapshots(queryClient, collectionName) {
  const listPages = queryClient
    .getQueriesData({queryKey: [collectionName, 'list']})
    .flatMap(([, data]) => data?.pages ?? []);
  const recordPages = queryClient
    .getQueriesData({queryKey: [collectionName, 'record']})
    .filter(([, data]) => data)
    .map(([, {record, requestedAt}]) => ({items: [record], requestedAt}));
  return [...listPages, ...recordPages].map(page => ({
    time: page.requestedAt,
    records: page.items,
  }));
}

/** Returns a Map by id of the newest known state of every cached record of the collection. */
export function collectCachedRecords(queryClient, collectionName) {
  const confirmedWrites = (queryClient.getQueryData(CONFIRMED_EFFECTS_KEY) ?? [])
    .filter(effect => effect.collection === collectionName)
    .map(effect => ({time: effect.confirmedAt, effect}));
  const timeline = [...listSnapshots(queryClient, collectionName), ...confirmedWrites].sort(
    (first, second) => first.time - second.time,
  );

  const recordsById = new Map();
  for (const {records = [], effect} of timeline) {
    // A list row has fewer fields than the full record, so it updates the record and does not replace it.
    records.forEach(record =>
      recordsById.set(record.id, {...recordsById.get(record.id), ...record}),
    );
    if (effect) {
      const record = applyEffect(recordsById.get(effect.recordId), effect);
      if (record) {
        recordsById.set(record.id, record);
      } else {
        recordsById.delete(effect.recordId);
      }
    }
  }
  return recordsById;
}
