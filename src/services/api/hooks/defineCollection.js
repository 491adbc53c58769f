import {compareDescendingBy} from '../../../utils/comparators';
import {matchesSearch} from '../../../utils/text';

const compareNewestFirst = compareDescendingBy(record => record.createdAt);

/**
 * Describes a collection well enough to search, filter and sort it on the phone as the server does.
 * @param {object} definition
 * @param {string} definition.name The name that change events use.
 * @param {string} [definition.path] Defaults to the name.
 * @param {(record: object) => string} [definition.getSearchText]
 * @param {Record<string, (record: object, value: unknown, tenantContext: object) => boolean>} [definition.filterMatchers]
 *   For each filter that is not a plain comparison with the field of its name.
 * @param {(filters: object) => Function} [definition.getComparator] Defaults to newest first.
 * @param {string[]} [definition.dependsOn] Other collections whose changes refetch it.
 * @param {boolean} [definition.isPersisted] False for pay.
 */
export function defineCollection({
  name,
  filterMatchers = {},
  getSearchText = () => '',
  ...definition
}) {
  const matchers = {
    search: (record, search) => matchesSearch(getSearchText(record), search),
    sort: () => true,
    limit: () => true,
    ...filterMatchers,
  };

  function matchesFilters(record, filters, tenantContext) {
    return Object.entries(filters).every(([field, value]) =>
      matchers[field] ? matchers[field](record, value, tenantContext) : record[field] === value,
    );
  }

  return {
    name,
    path: `/${name}`,
    getComparator: () => compareNewestFirst,
    getSearchText,
    matchesFilters,
    ...definition,
  };
}
