import {useIsOnline} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {ACCOUNTS} from './accounts';
import {ASSETS} from './assets';
import {EMPLOYEES} from './employees';
import {useCachedRecords} from './hooks/useCachedRecords';
import {useListQuery} from './hooks/useListQuery';
import {useResourceQuery} from './hooks/useResourceQuery';
import {LEADS} from './leads';
import {LEDGER} from './ledger';
import {normalizeAmountSearch} from './normalizeAmountSearch';
import {PROJECTS} from './projects';
import {TASKS} from './tasks';
import {TICKETS} from './tickets';

/** @typedef {{module: keyof typeof COLLECTIONS, items: object[], hasMore: boolean}} SearchGroup */

const GROUP_SIZE = 5;

const COLLECTIONS = {
  employees: EMPLOYEES,
  leads: LEADS,
  accounts: ACCOUNTS,
  projects: PROJECTS,
  tasks: TASKS,
  tickets: TICKETS,
  assets: ASSETS,
  ledger: LEDGER,
};

function buildSearchFilters(module, search) {
  return {search: module === 'ledger' ? normalizeAmountSearch(search) : search};
}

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
    ledger: useCachedRecords(LEDGER),
  };
  return function findCachedGroup(module) {
    const {matchesFilters, getComparator} = COLLECTIONS[module];
    const matches = recordListers[module]()
      .filter(record => matchesFilters(record, buildSearchFilters(module, search)))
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
    dependsOn: modules.filter(module => module !== 'ledger'),
    isPersisted: false,
  });
  // GET /search has no ledger group, and entries need their own spelling of an amount.
  const hasLedger = modules.includes('ledger');
  const ledgerQuery = useResourceQuery({
    path: LEDGER.path,
    query: {...buildSearchFilters('ledger', search), limit: GROUP_SIZE},
    dependsOn: [LEDGER.name],
    isPersisted: false,
    isEnabled: hasLedger,
  });

  function getServerGroup(module) {
    const page = module === 'ledger' ? ledgerQuery.data : query.data[module];
    return {module, items: page?.items ?? [], hasMore: Boolean(page?.nextCursor)};
  }

  const queries = hasLedger ? [query, ledgerQuery] : [query];
  const unansweredQuery = queries.find(({data}) => !data);
  if (isOnline && unansweredQuery) {
    const refetch = () => Promise.all(queries.map(state => state.refetch()));
    return {...unansweredQuery, refetch, isFromCache: false};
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
 * @param {keyof typeof COLLECTIONS} module
 */
export function useModuleSearchQuery(module, search) {
  return useListQuery(COLLECTIONS[module], buildSearchFilters(module, search));
}
