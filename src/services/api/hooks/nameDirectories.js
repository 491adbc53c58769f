// A name directory lists the names of a collection's records, also to members who cannot open them.
import {compareBy} from '../../../utils/comparators';
import {applyEffectsToList} from '../../offline/applyEffects';
import {defineCollection} from './defineCollection';
import {useCachedRecords} from './useCachedRecords';
import {useListQuery} from './useListQuery';
import {useWriteEffects} from './useWriteEffects';

export const compareByName = compareBy(record => record.name.toLowerCase());

/** `filterMatchers` must accept both a directory row and a record of `source`. */
export function defineNameDirectory(source, filterMatchers) {
  return defineCollection({
    name: `${source.name}Directory`,
    path: `/directory${source.path}`,
    dependsOn: ['directory', source.name],
    getSearchText: record => record.name,
    getComparator: () => compareByName,
    filterMatchers,
    source,
  });
}

/** The directory's list with the queued writes to its source, so that it offers records created offline. */
export function useNameDirectoryQuery(directory, filters) {
  const list = useListQuery(directory, filters);
  const effects = useWriteEffects(directory.source.name, list.firstPage?.requestedAt);
  const listCachedRecords = useCachedRecords(directory.source);
  const belongsInList = record => directory.matchesFilters(record, list.filters);

  let rows = list.data;
  if (list.isFromCache) {
    const cachedRows = [...(rows ?? []), ...listCachedRecords()];
    const rowsById = new Map(cachedRows.map(row => [row.id, row]));
    if (rowsById.size > 0) {
      rows = [...rowsById.values()].filter(belongsInList).sort(compareByName);
    }
  }
  if (!rows) {
    return list;
  }
  const data = applyEffectsToList(rows, effects, {
    belongsInList,
    compareRecords: compareByName,
  });
  return {...list, status: 'ready', data};
}

/** Returns a function from an id to the name that the phone knows for it, if any. */
export function useNameLookup(directory) {
  const listCachedRecords = useCachedRecords(directory.source);
  const listCachedNames = useCachedRecords(directory);
  return id =>
    [...listCachedRecords(), ...listCachedNames()].find(record => record.id === id)?.name;
}

/** Returns a function from a write's body to the `nameField` that the server will give its `idField`. */
export function useNamePrediction(directory, idField, nameField) {
  const findName = useNameLookup(directory);
  return body => (idField in body ? {[nameField]: findName(body[idField]) ?? null} : {});
}
