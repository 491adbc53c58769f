import {useIsOnline} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {ACCOUNTS} from './accounts';
import {ASSETS} from './assets';
import {EMPLOYEES} from './employees';
import {useCachedRecords} from './hooks/useCachedRecords';
import {useListQuery} from './hooks/useListQuery';
import {useResourceQuery} from './hooks/useResourceQuery';
import {LEADS} from './leads';
import {PROJECTS} from './projects';
import {TASKS} from './tasks';
import {TICKETS} from './tickets';

/** @typedef {import('./schema').components['schemas']['SearchResults']} SearchResults */
/** @typedef {{module: keyof SearchResults, items: object[], hasMore: boolean}} SearchGroup */

const GROUP_SIZE = 5;

const COLLECTIONS = {
  employees: EMPLOYEES,
  leads: LEADS,
  accounts: ACCOUNTS,
  projects: PROJECTS,
  tasks: TASKS,
  tickets: TICKETS,
  assets: ASSETS,
};

/** The modules that the member can search, in the order of their groups. */
export function listSearchableModules({hasPermission}) {
  return Object.keys(COLLECTIONS).filter(module => hasPermission(`${module}:view`));
}

/** Returns a function that finds a module's group among the records on the phone. */
function useCachedSearch(search) {
  const recordListers = {
    employees: useCachedRecords(EMPLOYEES),
    leads: useCachedRecords(LEADS),
    accounts: useCachedRecords(ACCOUNTS),
    projects: useCachedRecords(PROJECTS),
    tasks: useCachedRecords(TASKS),
    tickets: useCachedRecords(TICKETS),
    assets: useCachedRecords(ASSETS),
  };
  return function findCachedGroup(module) {
    const {matchesFilters, getComparator} = COLLECTIONS[module];
    const matches = recordListers[module]()
      .filter(record => matchesFilters(record, {search}))
      .sort(getComparator({}));
    return {module, items: matches.slice(0, GROUP_SIZE), hasMore: matches.length > GROUP_SIZE};
  };
}

/**
 * Searches the server or, while offline, the records on the phone.
 * @returns {import('./hooks/queryState').QueryState & {data?: SearchGroup[], isFromCache: boolean}}
 */
export function useSearchQuery(search) {
  const modules = listSearchableModules(useTenant());
  const isOnline = useIsOnline();
  const findCachedGroup = useCachedSearch(search);
  const query = useResourceQuery({
    path: '/search',
    query: {query: search},
    dependsOn: modules,
    isPersisted: false,
  });

  function getServerGroup(module) {
    const page = query.data[module];
    return {module, items: page?.items ?? [], hasMore: Boolean(page?.nextCursor)};
  }

  if (isOnline && !query.data) {
    return {...query, isFromCache: false};
  }
  const groups = modules.map(isOnline ? getServerGroup : findCachedGroup);
  return {
    ...query,
    status: 'ready',
    data: groups.filter(group => group.items.length > 0),
    isFromCache: !isOnline,
  };
}

/**
 * Every match in one module, paged.
 * @param {keyof SearchResults} module
 * @returns {{data?: SearchResults[keyof SearchResults]['items']}}
 */
export function useModuleSearchQuery(module, search) {
  return useListQuery(COLLECTIONS[module], {search});
}
