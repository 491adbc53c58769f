import {hashKey} from '@tanstack/react-query';
import {serializeForStorage} from './serializeForStorage';
import {readRowsWithPrefix, removeRows} from './storageRows';

const MAX_STORED_QUERY_COUNT = 300;
const MAX_STORED_PAGE_COUNT = 10;
// Android cannot read a row near 2 MB. A UTF-16 code unit takes at most 3 bytes of UTF-8.
const MAX_ROW_LENGTH = 330_000;

/** Halves a list's pages until the row fits. Returns null when it cannot. */
function serializeQuery(
  {queryKey, state: {data, dataUpdatedAt}},
  pageCount = MAX_STORED_PAGE_COUNT,
) {
  const storedData = data.pages
    ? {pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount)}
    : data;
  const row = serializeForStorage({queryKey, data: storedData, dataUpdatedAt});
  if (row.length <= MAX_ROW_LENGTH) {
    return row;
  }
  return data.pages && pageCount > 1
    ? serializeQuery({queryKey, state: {data, dataUpdatedAt}}, Math.floor(pageCount / 2))
    : null;
}

/** Loads the most recently updated queries under `prefix`, and deletes the rest. */
export async function restoreQueries(queryClient, storage, prefix) {
  const rows = await readRowsWithPrefix(storage, prefix);
  rows.sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  for (const {queryKey, data, dataUpdatedAt} of rows.slice(0, MAX_STORED_QUERY_COUNT)) {
    queryClient.setQueryData(queryKey, data, {updatedAt: dataUpdatedAt});
  }
  const surplusKeys = rows.slice(MAX_STORED_QUERY_COUNT).map(row => prefix + hashKey(row.queryKey));
  await removeRows(storage, surplusKeys);
}

/**
 * Stores each successful query in a row of its own, unless its `meta.isPersisted` is false, and
 * deletes the row of a query that the server refuses. Returns the function that stops doing so.
 */
export function persistQueries(queryClient, storage, prefix) {
  return queryClient.getQueryCache().subscribe(({action, query}) => {
    const key = prefix + query.queryHash;
    // The cache is only a copy of the server's data, so a failed write to it loses nothing.
    if (action?.type === 'success' && query.meta?.isPersisted !== false) {
      const row = serializeQuery(query);
      (row ? storage.setItem(key, row) : storage.removeItem(key)).catch(() => {});
    } else if (action?.type === 'error' && [403, 404].includes(action.error.status)) {
      storage.removeItem(key).catch(() => {});
    }
  });
}
