import {EXPORT_ONLY_COLUMNS} from './exportOnlyColumns.js';
import {IMPORTABLE_COLUMNS} from './importableColumns.js';

async function loadListRoute(collection) {
  const {routes} = await import(`../${collection}/routes.js`);
  return [
    collection,
    routes.find(({method, path}) => method === 'get' && path === `/${collection}`),
  ];
}

const collections = Object.keys({...IMPORTABLE_COLUMNS, ...EXPORT_ONLY_COLUMNS});

/** The route GET /<collection> of each collection that has columns, from the module of that name. */
export const LIST_ROUTES = Object.fromEntries(await Promise.all(collections.map(loadListRoute)));
