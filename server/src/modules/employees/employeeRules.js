import {ConflictError, InvalidFieldError} from '../../errors.js';

export function assertValidTermination({status, hireDate, terminationDate}) {
  if (status === 'terminated' && !terminationDate) {
    throw new InvalidFieldError(
      'terminationDate',
      'termination_date_required',
      'status "terminated" needs a terminationDate',
    );
  }
  if (terminationDate && terminationDate < hireDate) {
    throw new InvalidFieldError(
      'terminationDate',
      'termination_before_hire',
      `terminationDate "${terminationDate}" is before hireDate "${hireDate}"`,
    );
  }
}

/**
 * A reinstated employee loses the termination date, which would otherwise still end their pay.
 * Clearing a date that is still ahead withdraws the termination, so the derived status is stored.
 */
export function applyReinstatement(employee, changes) {
  if (changes.terminationDate === null) {
    return {status: employee.status, ...changes};
  }
  const isReinstated =
    employee.status === 'terminated' && ['active', 'onLeave'].includes(changes.status);
  return isReinstated ? {terminationDate: null, ...changes} : changes;
}

export function getOwnEmployeeId(member) {
  if (!member.employeeId) {
    throw new ConflictError('no_employee_record', `membership ${member.id} has no employeeId`);
  }
  return member.employeeId;
}
