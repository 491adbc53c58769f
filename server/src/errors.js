/** An error that the API answers as RFC 9457 problem details. */
export class ApiError extends Error {
  /** `extensions` become further members of the problem object. */
  constructor(status, code, detail, extensions = {}) {
    super(detail);
    this.status = status;
    this.code = code;
    this.extensions = extensions;
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code, detail) {
    super(401, code, detail);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code, detail) {
    super(403, code, detail);
  }
}

export class NotFoundError extends ApiError {
  constructor(detail) {
    super(404, 'not_found', detail);
  }
}

/** A rule broken by stored state. */
export class ConflictError extends ApiError {
  constructor(code, detail, extensions) {
    super(409, code, detail, extensions);
  }
}

/** A rule broken by the value of one request field. */
export class InvalidFieldError extends ApiError {
  constructor(field, code, detail) {
    super(422, code, detail, {errors: [{field, code, detail}]});
  }
}

export class TooManyRequestsError extends ApiError {
  constructor(code, detail, retryAfterSeconds) {
    super(429, code, detail, {retryAfterSeconds});
  }
}

/** A request field whose id names no `expectedRecord`, such as "role in this tenant". */
export class InvalidReferenceError extends InvalidFieldError {
  constructor(field, id, expectedRecord) {
    super(field, 'invalid_reference', `${field} "${id}" names no ${expectedRecord}`);
  }
}

/** `errors` holds `{field, code, detail}` for each invalid field. */
export class ValidationError extends ApiError {
  constructor(errors) {
    const detail = errors.map(error => `${error.field || 'body'}: ${error.detail}`).join('; ');
    super(422, 'validation_failed', detail, {errors});
  }
}

/** A write that breaks a unique, exclusion or check constraint. See `describeViolation`. */
export class ConstraintViolationError extends ApiError {
  constructor(status, code, tableName, extensions) {
    super(
      status,
      code,
      `the record violates constraint "${code}" of table "${tableName}"`,
      extensions,
    );
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(code, detail, cause) {
    super(503, code, detail);
    this.cause = cause;
  }
}
