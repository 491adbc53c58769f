import {deleteRecord, getRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {balanceRoutes} from './balanceRoutes.js';
import {
  findApprovalError,
  findCancellationError,
  findDeletionError,
  findEditError,
  findRejectionError,
} from './leaveRules.js';
import {leaveYearRoutes} from './leaveYearRoutes.js';
import {
  getLeaveRequest,
  leaveTable,
  listLeaveRequests,
  listOthersAway,
  summarizeLeave,
} from './queries.js';
import {
  leaveCommentSchema,
  leaveCreateSchema,
  leaveListQuerySchema,
  leaveRequestSchema,
  leaveSummarySchema,
  leaveUpdateSchema,
  othersAwaySchema,
} from './schemas.js';
import {
  changeStatus,
  createLeaveRequest,
  lockRequestForAction,
  updateLeaveRequest,
} from './writeLeaveRequest.js';

function recordDecision({transaction, member, params, body, now}, status) {
  return changeStatus(transaction, params.id, {
    ...body,
    status,
    approverId: member.userId,
    decidedAt: now,
  });
}

const listLeaveRequestsRoute = defineRoute({
  operationId: 'listLeaveRequests',
  summary:
    'List upcoming leave from the soonest, then the rest from the latest; pending requests from the earliest',
  method: 'get',
  path: '/leave',
  access: 'leave:view',
  query: leaveListQuerySchema,
  response: createPageSchema(leaveRequestSchema),
  handler: ({transaction, query}) => listLeaveRequests(transaction, query),
});

const getLeaveSummaryRoute = defineRoute({
  operationId: 'getLeaveSummary',
  summary: "Count the pending requests in the caller's scope",
  method: 'get',
  path: '/leave/summary',
  access: 'leave:view',
  response: leaveSummarySchema,
  handler: ({transaction}) => summarizeLeave(transaction),
});

const getLeaveRequestRoute = defineRoute({
  operationId: 'getLeaveRequest',
  summary: 'Get a leave request',
  method: 'get',
  path: '/leave/{id}',
  access: 'leave:view',
  response: leaveRequestSchema,
  handler: ({transaction, params}) => getLeaveRequest(transaction, params.id),
});

const listOthersAwayRoute = defineRoute({
  operationId: 'listOthersAway',
  summary: "List up to 20 other requests in the caller's scope that share a day with this one",
  method: 'get',
  path: '/leave/{id}/others-away',
  access: 'leave:view',
  response: othersAwaySchema,
  handler: async ({transaction, params}) =>
    listOthersAway(transaction, await getRecord(transaction, leaveTable, params.id)),
});

const createLeaveRequestRoute = defineRoute({
  operationId: 'createLeaveRequest',
  summary: 'Request leave',
  method: 'post',
  path: '/leave',
  access: 'leave:create',
  body: leaveCreateSchema,
  response: leaveRequestSchema,
  status: 201,
  changes: ['leave'],
  handler: ({transaction, body}) => createLeaveRequest(transaction, body),
});

const updateLeaveRequestRoute = defineRoute({
  operationId: 'updateLeaveRequest',
  summary: 'Change a pending request',
  method: 'patch',
  path: '/leave/{id}',
  access: 'leave:edit',
  body: leaveUpdateSchema,
  response: leaveRequestSchema,
  changes: ['leave'],
  async handler({transaction, params, body}) {
    const request = await lockRequestForAction(transaction, params.id, findEditError);
    return updateLeaveRequest(transaction, request, body);
  },
});

const deleteLeaveRequestRoute = defineRoute({
  operationId: 'deleteLeaveRequest',
  summary: 'Delete a request that was never approved',
  method: 'delete',
  path: '/leave/{id}',
  access: 'leave:delete',
  changes: ['leave'],
  async handler({transaction, params}) {
    await lockRequestForAction(transaction, params.id, findDeletionError);
    await deleteRecord(transaction, leaveTable, params.id);
  },
});

const approveLeaveRequestRoute = defineRoute({
  operationId: 'approveLeaveRequest',
  summary: 'Approve a pending request and deduct its days',
  method: 'post',
  path: '/leave/{id}/approve',
  access: 'leave:approve',
  body: leaveCommentSchema,
  response: leaveRequestSchema,
  changes: ['leave', 'employees', 'attendance', 'payroll'],
  async handler(context) {
    await lockRequestForAction(context.transaction, context.params.id, findApprovalError);
    return recordDecision(context, 'approved');
  },
});

const rejectLeaveRequestRoute = defineRoute({
  operationId: 'rejectLeaveRequest',
  summary: 'Reject a pending request',
  method: 'post',
  path: '/leave/{id}/reject',
  access: 'leave:approve',
  body: leaveCommentSchema,
  response: leaveRequestSchema,
  changes: ['leave', 'payroll'],
  async handler(context) {
    await lockRequestForAction(context.transaction, context.params.id, findRejectionError);
    return recordDecision(context, 'rejected');
  },
});

const cancelLeaveRequestRoute = defineRoute({
  operationId: 'cancelLeaveRequest',
  summary:
    'Cancel a request and refund deducted days. Needs "leave:approve", or "leave:create" for one\'s own',
  method: 'post',
  path: '/leave/{id}/cancel',
  access: 'leave:view',
  body: leaveCommentSchema,
  response: leaveRequestSchema,
  changes: ['leave', 'employees', 'attendance', 'payroll'],
  async handler({transaction, member, params, body}) {
    await lockRequestForAction(transaction, params.id, findCancellationError);
    return changeStatus(transaction, params.id, {
      status: 'cancelled',
      cancelledBy: member.userId,
      cancellationComment: body.comment,
    });
  },
});

export const routes = [
  ...balanceRoutes,
  ...leaveYearRoutes,
  listLeaveRequestsRoute,
  getLeaveSummaryRoute,
  getLeaveRequestRoute,
  listOthersAwayRoute,
  createLeaveRequestRoute,
  updateLeaveRequestRoute,
  deleteLeaveRequestRoute,
  approveLeaveRequestRoute,
  rejectLeaveRequestRoute,
  cancelLeaveRequestRoute,
];
