import {ConflictError, ForbiddenError} from '../../errors.js';
import {hasPermission} from '../../permissions.js';

// Each find…Refusal function returns the error that refuses an action, or undefined. Routes throw
// it, and a request's can… fields report its absence, so the two always agree.

function isOwnRequest(member, request) {
  return request.employeeId === member.employeeId;
}

function findNotPendingRefusal({id, status}) {
  if (status !== 'pending') {
    return new ConflictError('leave_not_pending', `leave request ${id} has status "${status}"`);
  }
}

function findPayrollLockRefusal({id, isPayrollLocked}) {
  if (isPayrollLocked) {
    return new ConflictError(
      'leave_locked_by_payroll',
      `unpaid leave request ${id} has a day in a finalised payroll run`,
    );
  }
}

export function createInsufficientBalanceError(days, availableDays) {
  return new ConflictError(
    'insufficient_leave_balance',
    `days ${days} exceeds the ${availableDays} available days of annual leave`,
    {availableDays},
  );
}

function findBalanceRefusal({type, days, balance}) {
  if (type === 'annual' && days > balance) {
    return createInsufficientBalanceError(days, balance);
  }
}

export function findRejectionRefusal(member, request) {
  if (isOwnRequest(member, request) && !request.isSoleApprover) {
    return new ForbiddenError(
      'own_leave_decision',
      `leave request ${request.id} is the caller's own and another active member can decide it`,
    );
  }
  return findNotPendingRefusal(request);
}

export function findApprovalRefusal(member, request) {
  return (
    findRejectionRefusal(member, request) ??
    findPayrollLockRefusal(request) ??
    findBalanceRefusal(request)
  );
}

export function findCancellationRefusal(member, request) {
  const {id, status, start} = request;
  const isApprover = hasPermission(member, 'leave:approve');
  if (!isApprover && !(isOwnRequest(member, request) && hasPermission(member, 'leave:create'))) {
    return new ForbiddenError(
      'permission_denied',
      `cancelling leave request ${id} needs "leave:approve", or "leave:create" for the caller's own`,
    );
  }
  if (status === 'pending') {
    return undefined;
  }
  if (status !== 'approved') {
    return new ConflictError('leave_not_cancellable', `leave request ${id} has status "${status}"`);
  }
  if (!isApprover && member.tenant.today > start) {
    return new ConflictError(
      'leave_already_started',
      `leave request ${id} started on ${start}, so only an approver can cancel it`,
    );
  }
  return findPayrollLockRefusal(request);
}

export function findEditRefusal(member, request) {
  return findNotPendingRefusal(request);
}

export function findDeletionRefusal(member, request) {
  const wasApproved = request.decidedAt !== null && request.status !== 'rejected';
  if (wasApproved) {
    return new ConflictError(
      'leave_was_approved',
      `leave request ${request.id} was approved and stays on record`,
    );
  }
}

/** Turns a row of `leaveTable` into the API's record. */
export function presentLeaveRequest(member, request) {
  const isAllowed = (permission, findRefusal) =>
    member.tenant.planStatus !== 'expired' &&
    hasPermission(member, permission) &&
    !findRefusal(member, request);
  const record = {
    ...request,
    balanceAfter:
      request.status === 'pending' && request.balance !== null
        ? request.balance - request.days
        : null,
    canApprove: isAllowed('leave:approve', findApprovalRefusal),
    canReject: isAllowed('leave:approve', findRejectionRefusal),
    canCancel: isAllowed('leave:view', findCancellationRefusal),
    canEdit: isAllowed('leave:edit', findEditRefusal),
    canDelete: isAllowed('leave:delete', findDeletionRefusal),
  };
  delete record.isSoleApprover;
  return record;
}
