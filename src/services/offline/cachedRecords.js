// Query keys are [collection, "list", filters], [collection, "record", id] or [name, "resource", ...].
// List pages and record queries carry `requestedAt`, which says which confirmed writes they include.
import {applyEffect} from './applyEffects';
import {CONFIRMED_EFFECTS_KEY} from './confirmedEffects';

const DASHBOARD_KEY = ['/dashboard', 'resource', {}];

/** The Dashboard's next tasks must open offline, also when no cached list holds them. */
function listDashboardSnapshots(queryClient, collectionName) {
  const data = collectionName === 'tasks' && queryClient.getQueryData(DASHBOARD_KEY);
  return data ? [{time: data.requestedAt, records: data.body.tasks?.nextTasks}] : [];
}

function listSnapshots(queryClient, collectionName) {
  const listQueries = kind =>
    queryClient.getQueriesData({queryKey: [collectionName, kind]}).filter(([, data]) => data);

  const lists = listQueries('list').map(([[, , filters], {pages}]) => ({
    time: pages[0].requestedAt,
    records: pages.flatMap(page => page.items),
    // The phone's search matches more than the server's, so a search proves no record's absence.
    completeFilters: pages[pages.length - 1].nextCursor || filters.search ? undefined : filters,
  }));
  const records = listQueries('record').map(([, {record, requestedAt}]) => ({
    time: requestedAt,
    records: [record],
  }));
  return [...lists, ...records, ...listDashboardSnapshots(queryClient, collectionName)];
}

function deleteAbsentRecords(recordsById, {records, completeFilters}, matchesFilters) {
  const presentIds = new Set(records.map(record => record.id));
  for (const record of recordsById.values()) {
    if (!presentIds.has(record.id) && matchesFilters(record, completeFilters)) {
      recordsById.delete(record.id);
    }
  }
}

/**
 * Returns a Map by id of the newest known state of every cached record of the collection.
 * With `matchesFilters(record, filters)`, it leaves out a record that is absent from a newer, fully
 * loaded list in which it would belong: another device has deleted or changed it.
 */
export function collectCachedRecords(queryClient, collectionName, matchesFilters) {
  const confirmedWrites = (queryClient.getQueryData(CONFIRMED_EFFECTS_KEY) ?? [])
    .filter(effect => effect.collection === collectionName)
    .map(effect => ({time: effect.confirmedAt, effect}));
  const timeline = [...listSnapshots(queryClient, collectionName), ...confirmedWrites].sort(
    (first, second) => first.time - second.time,
  );

  const recordsById = new Map();
  for (const {records = [], completeFilters, effect} of timeline) {
    if (completeFilters && matchesFilters) {
      deleteAbsentRecords(recordsById, {records, completeFilters}, matchesFilters);
    }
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
