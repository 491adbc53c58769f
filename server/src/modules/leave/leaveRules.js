import {ConflictError, ForbiddenError} from '../../errors.js';
import {hasPermission} from '../../permissions.js';

// Each find…Error function returns the error that refuses an action, or undefined. Routes throw
// it, and a request's can… fields report its absence, so the two always agree.

function isOwnRequest(member, request) {
  return request.employeeId === member.employeeId;
}

function findNotPendingError({id, status}) {
  if (status !== 'pending') {
    return new ConflictError('leave_not_pending', `leave request ${id} has status "${status}"`);
  }
}

function findPayrollLockError({id, isPayrollLocked}) {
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

function findBalanceError({type, days, balance}) {
  if (type === 'annual' && days > balance) {
    return createInsufficientBalanceError(days, balance);
  }
}

export function findRejectionError(member, request) {
  if (isOwnRequest(member, request) && !request.isSoleApprover) {
    return new ForbiddenError(
      'own_leave_decision',
      `leave request ${request.id} is the caller's own and another active member can decide it`,
    );
  }
  return findNotPendingError(request);
}

export function findApprovalError(member, request) {
  return (
    findRejectionError(member, request) ??
    findPayrollLockError(request) ??
    findBalanceError(request)
  );
}

export function findCancellationError(member, request) {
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
  return findPayrollLockError(request);
}

export function findEditError(member, request) {
  return findNotPendingError(request);
}

export function findDeletionError(member, request) {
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
  const isAllowed = (permission, findError) =>
    member.tenant.planStatus !== 'expired' &&
    hasPermission(member, permission) &&
    !findError(member, request);
  const record = {
    ...request,
    balanceAfter:
      request.status === 'pending' && request.balance !== null
        ? request.balance - request.days
        : null,
    canApprove: isAllowed('leave:approve', findApprovalError),
    canReject: isAllowed('leave:approve', findRejectionError),
    canCancel: isAllowed('leave:view', findCancellationError),
    canEdit: isAllowed('leave:edit', findEditError),
    canDelete: isAllowed('leave:delete', findDeletionError),
  };
  delete record.isSoleApprover;
  return record;
}
