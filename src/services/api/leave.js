import {useMemo} from 'react';
import {useTenant} from '../../context/TenantContext';
import {formatCalendarDate} from '../../utils/dates';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useRecordQuery} from './hooks/useRecordQuery';
import {useResourceQuery} from './hooks/useResourceQuery';
import {listBalanceChanges} from './leaveBalanceChanges';
import {compareEarliestFirst, sortUpcomingFirst} from './leaveOrder';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const LEAVE = defineCollection({
  name: 'leave',
  getSearchText: request => request.employeeName ?? '',
  filterMatchers: {
    awaitsMyDecision: (request, isAwaiting) => Boolean(request.canReject) === isAwaiting,
  },
  getComparator: () => compareEarliestFirst,
});

/**
 * @param {import('./schema').operations['listLeaveRequests']['parameters']['query']} filters
 * @returns {{data?: Schemas['LeaveRequest'][]}}
 */
export function useLeaveRequestsQuery(filters, options) {
  const {today} = useTenant();
  const list = useListQuery(LEAVE, filters, options);
  const isQueue = filters.awaitsMyDecision || filters.status === 'pending';
  // Sorted here, because the order of cached and queued rows depends on today's date.
  const data = useMemo(
    () => (isQueue ? list.data : list.data && sortUpcomingFirst(list.data, today)),
    [isQueue, list.data, today],
  );
  return {...list, data};
}

/** @returns {{data?: Schemas['LeaveRequest']}} */
export function useLeaveRequestQuery(id) {
  return useRecordQuery(LEAVE, id);
}

/** @returns {{data?: Schemas['LeaveSummary']}} */
export function useLeaveSummaryQuery({isEnabled} = {}) {
  return useResourceQuery({path: '/leave/summary', dependsOn: [LEAVE.name], isEnabled});
}

/** @returns {{data?: Schemas['OthersAway']}} */
export function useOthersAwayQuery(request) {
  return useResourceQuery({
    path: `/leave/${request.id}/others-away`,
    dependsOn: [LEAVE.name],
    isEnabled: !request.isPending,
  });
}

function describeRequest({employeeName, start}) {
  return `${employeeName ? `${employeeName}, ` : ''}from ${formatCalendarDate(start, 'd MMM')}`;
}

/** `preview` holds the `days` and `employeeName` that the form shows, which the server decides. */
export function useLeaveWrites() {
  const {employeeId, hasPermission, userId} = useTenant();
  const writes = useQueuedWrites(LEAVE);

  function changeStatus(request, {verb, action, body, values}) {
    return writes.runRecordAction({
      label: `${verb} leave: ${describeRequest(request)}`,
      id: request.id,
      action,
      body,
      predictedValues: {
        ...values,
        balanceChanges: listBalanceChanges(request, {...request, ...values}),
        balanceAfter: null,
        canApprove: false,
        canReject: false,
        canEdit: false,
        canCancel: values.status === 'approved',
        canDelete: false,
      },
    });
  }

  return {
    /** @param {Schemas['LeaveRequestCreate']} body */
    createRequest(body, preview) {
      const request = {...body, ...preview, status: 'pending'};
      return writes.createRecord({
        label: `Leave request: ${describeRequest(request)}`,
        body,
        predictedValues: {
          ...request,
          balanceChanges: listBalanceChanges(null, request),
          canCancel: body.employeeId === employeeId || hasPermission('leave:approve'),
        },
      });
    },
    /** @param {Schemas['LeaveRequestUpdate']} body */
    updateRequest: (request, body, {days}) =>
      writes.updateRecord({
        label: `Change to leave: ${describeRequest(request)}`,
        id: request.id,
        body,
        predictedValues: {
          days,
          balanceAfter: null,
          balanceChanges: listBalanceChanges(request, {...request, ...body, days}),
        },
      }),
    /** @param {Schemas['LeaveComment']} body */
    approveRequest: (request, body) =>
      changeStatus(request, {
        verb: 'Approve',
        action: 'approve',
        body,
        values: {...body, status: 'approved', approverId: userId},
      }),
    /** @param {Schemas['LeaveComment']} body */
    rejectRequest: (request, body) =>
      changeStatus(request, {
        verb: 'Reject',
        action: 'reject',
        body,
        values: {...body, status: 'rejected', approverId: userId},
      }),
    /** @param {Schemas['LeaveComment']} body */
    cancelRequest: (request, body) =>
      changeStatus(request, {
        verb: 'Cancel',
        action: 'cancel',
        body,
        values: {status: 'cancelled', cancelledBy: userId, cancellationComment: body.comment},
      }),
    deleteRequest: request =>
      writes.deleteRecord({label: `Delete leave: ${describeRequest(request)}`, id: request.id}),
  };
}
