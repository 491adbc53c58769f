import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useIsOnline} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {getMonthRange} from '../../utils/dates';
import {ACCOUNT_NAMES, ACCOUNTS} from './accounts';
import {ASSETS} from './assets';
import {buildHistoryResource, ROSTER} from './attendance';
import {EMPLOYEE_NAMES} from './directory';
import {DOCUMENTS} from './documents';
import {EMPLOYEES} from './employees';
import {buildListOptions} from './hooks/useListQuery';
import {useReadRequest} from './hooks/useReadRequest';
import {buildResourceOptions} from './hooks/useResourceQuery';
import {LEADS} from './leads';
import {LEAVE} from './leave';
import {LEDGER} from './ledger';
import {MEMBERS} from './members';
import {PROJECT_NAMES, PROJECTS} from './projects';
import {ROLES} from './roles';
import {TASKS} from './tasks';
import {TICKETS} from './tickets';

const PREFETCH_DELAY_MS = 2000;
const MAX_AGE_MS = 60 * 60 * 1000;

/** The query options of each permitted module's first view and of the pickers. Pay is never stored. */
function listPrefetchedQueries({employeeId, getScope, hasPermission, today, userId}, sendRead) {
  const canView = module => hasPermission(`${module}:view`);
  const canViewOthers = module => canView(module) && getScope(module) !== 'own';
  const buildList = (collection, filters = {}) => buildListOptions(collection, filters, sendRead);
  const ownHistory = buildHistoryResource({employeeId, ...getMonthRange(today)});
  return [
    canView('tasks') && buildList(TASKS, {assigneeId: userId, isOpen: true, sort: 'dueDate'}),
    canView('tasks') && buildList(TASKS, {isOpen: true, sort: 'dueDate'}),
    canView('tickets') && buildList(TICKETS, {isOpen: true}),
    buildList(EMPLOYEE_NAMES, {isTerminated: false}),
    buildList(PROJECT_NAMES, {isOpen: true}),
    buildList(ACCOUNT_NAMES),
    canView('leave') && employeeId && buildList(LEAVE, {employeeId}),
    hasPermission('leave:approve') && buildList(LEAVE, {awaitsMyDecision: true}),
    canViewOthers('leave') && buildList(LEAVE),
    canView('attendance') && employeeId && buildResourceOptions(ownHistory, sendRead),
    canViewOthers('attendance') && buildList(ROSTER, {date: today}),
    canView('leads') && buildList(LEADS),
    canView('accounts') && buildList(ACCOUNTS),
    canView('projects') && buildList(PROJECTS, {isOpen: true}),
    canView('employees') && buildList(EMPLOYEES),
    canView('documents') && buildList(DOCUMENTS, {sort: 'newest'}),
    canView('assets') && buildList(ASSETS),
    canView('ledger') && buildList(LEDGER),
    canView('members') && buildList(MEMBERS),
    canView('roles') && buildList(ROLES),
  ].filter(Boolean);
}

/** Goes by age and not by staleness, which every change and every connection sets. */
function needsPrefetch(queryClient, queryKey) {
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  return Date.now() - updatedAt > MAX_AGE_MS;
}

/**
 * Caches the lists that a member expects offline, one request at a time. It starts shortly after
 * `isEnabled`, a reconnection or a return to the foreground.
 */
export function useListPrefetch({isEnabled}) {
  const tenantContext = useTenant();
  const queryClient = useQueryClient();
  const sendRead = useReadRequest();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isEnabled || !isOnline) {
      return undefined;
    }
    let isStopped = false;
    let timer;

    async function prefetchLists() {
      for (const options of listPrefetchedQueries(tenantContext, sendRead)) {
        if (!isStopped && needsPrefetch(queryClient, options.queryKey)) {
          await (options.getNextPageParam
            ? queryClient.prefetchInfiniteQuery(options)
            : queryClient.prefetchQuery(options));
        }
      }
    }

    function schedulePrefetch() {
      clearTimeout(timer);
      timer = setTimeout(prefetchLists, PREFETCH_DELAY_MS);
    }

    schedulePrefetch();
    const subscription = AppState.addEventListener(
      'change',
      status => status === 'active' && schedulePrefetch(),
    );
    return () => {
      isStopped = true;
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isEnabled, isOnline, queryClient, sendRead, tenantContext]);
}
