import {useTenant} from '../../context/TenantContext';
import {compareBy, compareDescendingBy} from '../../utils/comparators';
import {useHolidaysQuery} from './holidays';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useOnlineWrite} from './hooks/useOnlineWrite';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useRecordQuery} from './hooks/useRecordQuery';
import {useResourceQuery} from './hooks/useResourceQuery';
import {useWriteEffects} from './hooks/useWriteEffects';
import {LEAVE} from './leave';
import {applyBalanceChanges} from './leaveBalanceChanges';

/** @typedef {import('./schema').components['schemas']} Schemas */

const BALANCE_ENTRIES = defineCollection({
  name: 'leaveHistory',
  path: '/leave/history',
  dependsOn: [LEAVE.name],
  // An entry has no sequence number until the server has it.
  getComparator: () =>
    compareDescendingBy(entry => entry.sequenceNumber ?? Date.parse(entry.createdAt)),
});

const ADJUSTMENTS = {...BALANCE_ENTRIES, path: '/leave/adjustments'};

const BALANCES = defineCollection({
  name: 'leaveBalances',
  path: '/leave/balances',
  dependsOn: [LEAVE.name, BALANCE_ENTRIES.name, 'directory'],
  getSearchText: balance => balance.employeeName,
  getComparator: () => compareBy(balance => balance.employeeName),
});

function useBalanceEffects() {
  return [...useWriteEffects(LEAVE.name), ...useWriteEffects(BALANCE_ENTRIES.name)];
}

/**
 * @param {import('./schema').operations['listLeaveBalances']['parameters']['query']} filters
 * @returns {{data?: Schemas['EmployeeLeaveBalance'][]}}
 */
export function useLeaveBalancesQuery(filters) {
  const list = useListQuery(BALANCES, filters);
  const effects = useBalanceEffects();
  return effects.length === 0
    ? list
    : {...list, data: list.data?.map(balance => applyBalanceChanges(balance, effects))};
}

/** @returns {{data?: Schemas['EmployeeLeaveBalance']}} */
export function useLeaveBalanceQuery(employeeId) {
  const query = useRecordQuery(BALANCES, employeeId);
  const effects = useBalanceEffects();
  return {...query, data: query.data && applyBalanceChanges(query.data, effects)};
}

/** Keeps the holidays and the member's balance cached, so that the request form works offline on first use. */
export function useLeaveReferenceData() {
  const {employeeId, hasPermission} = useTenant();
  const canRequest = hasPermission('leave:create');
  useHolidaysQuery({isEnabled: canRequest});
  useRecordQuery(BALANCES, canRequest ? employeeId : undefined);
}

/**
 * @param {import('./schema').operations['listLeaveBalanceEntries']['parameters']['query']} filters
 * @returns {{data?: Schemas['LeaveBalanceEntry'][]}}
 */
export function useBalanceEntriesQuery(filters) {
  return useListQuery(BALANCE_ENTRIES, filters);
}

/** @returns {{data?: {items: Schemas['LeaveYear'][]}}} */
export function useLeaveYearsQuery() {
  return useResourceQuery({path: '/leave/years', dependsOn: [LEAVE.name]});
}

export function useLeaveBalanceWrites() {
  const adjustmentWrites = useQueuedWrites(ADJUSTMENTS);
  const sendWrite = useOnlineWrite();
  return {
    /** @param {Omit<Schemas['LeaveAdjustment'], 'employeeId'>} body */
    adjustBalance: ({employeeId, employeeName}, body) =>
      adjustmentWrites.createRecord({
        label: `Leave adjustment: ${employeeName}`,
        body: {...body, employeeId},
        predictedValues: {
          kind: 'adjustment',
          balanceChanges: [{employeeId, type: body.type, days: body.days, pendingDays: 0}],
        },
      }),
    /**
     * @param {Schemas['LeaveYearCreate']} body
     * @returns {Promise<Schemas['LeaveYearPreview']>}
     */
    previewLeaveYear: body => sendWrite({method: 'post', path: '/leave/years/preview', body}),
    /** @param {Schemas['LeaveYearCreate']} body */
    startLeaveYear: body =>
      sendWrite({method: 'post', path: '/leave/years', body}, {changes: [LEAVE.name, 'employees']}),
  };
}
