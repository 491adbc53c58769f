import pg from 'pg';
import {
  ApiError,
  ConflictError,
  ConstraintViolationError,
  ForbiddenError,
  InvalidFieldError,
  ServiceUnavailableError,
} from '../errors.js';
import {toFieldName} from './columnNames.js';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const CHECK_VIOLATION = '23514';
const EXCLUSION_VIOLATION = '23P01';
const INSUFFICIENT_PRIVILEGE = '42501';
const RAISED_CONFLICT = 'FS409';
const DATA_EXCEPTION_CLASS = '22';
// Connection, rollback (deadlock), resources and operator intervention (timeout, shutdown).
const TRANSIENT_CLASSES = ['08', '40', '53', '57'];

export function translateConnectionError(error) {
  return new ServiceUnavailableError(
    'database_unavailable',
    'the database did not complete the request',
    error,
  );
}

/** PostgreSQL names a foreign key "<table>_tenant_id_<column>_fkey". */
function translateForeignKeyViolation({table, constraint, message}) {
  const column = constraint.replace(`${table}_`, '').replace('tenant_id_', '').replace('_fkey', '');
  const field = toFieldName(column);
  const error = new InvalidFieldError(
    field,
    'invalid_reference',
    `${field} names no record in this tenant`,
  );
  error.cause = {referencingTable: table, message};
  return error;
}

/** Returns the ApiError for a refusal by the database. A named constraint's name is the error code. */
export function translateQueryError(error) {
  if (!(error instanceof pg.DatabaseError)) {
    return translateConnectionError(error);
  }
  switch (error.code) {
    case FOREIGN_KEY_VIOLATION:
      return translateForeignKeyViolation(error);
    case UNIQUE_VIOLATION:
    case EXCLUSION_VIOLATION:
      return new ConstraintViolationError(
        409,
        error.constraint.endsWith('_pkey') ? 'duplicate_id' : error.constraint,
        error.table,
      );
    case RAISED_CONFLICT:
      return new ConflictError(error.constraint, error.message);
    case CHECK_VIOLATION:
      return new ConstraintViolationError(422, error.constraint, error.table, {errors: []});
    case INSUFFICIENT_PRIVILEGE:
      return new ForbiddenError('permission_denied', error.message);
  }
  const errorClass = error.code.slice(0, 2);
  if (errorClass === DATA_EXCEPTION_CLASS) {
    return new ApiError(422, 'invalid_value', error.message, {errors: []});
  }
  return TRANSIENT_CLASSES.includes(errorClass) ? translateConnectionError(error) : error;
}
