import {defineRoute} from '../../http/defineRoute.js';
import {hasPermission} from '../../permissions.js';
import {searchQuerySchema, searchResultsSchema} from './schemas.js';
import {GROUP_SIZE, SEARCH_SOURCES, searchSource} from './sources.js';

const searchRecordsRoute = defineRoute({
  operationId: 'searchRecords',
  summary: `Find the first ${GROUP_SIZE} matches in each module that the caller may view`,
  method: 'get',
  path: '/search',
  access: 'member',
  query: searchQuerySchema,
  response: searchResultsSchema,
  async handler({transaction, member, query}) {
    const sources = SEARCH_SOURCES.filter(({table}) =>
      hasPermission(member, `${table.module}:view`),
    );
    return Object.fromEntries(
      await Promise.all(sources.map(source => searchSource(transaction, source, query.query))),
    );
  },
});

export const routes = [searchRecordsRoute];
