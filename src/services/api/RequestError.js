const TRANSIENT_STATUSES = [401, 408, 429];

/** A failed request. `status` is undefined when the API did not answer. */
export class RequestError extends Error {
  /** @param {Partial<import('./schema').components['schemas']['Problem']>} problem */
  constructor(problem, retryAfterMs = 0) {
    super(problem.detail ?? problem.code);
    this.problem = problem;
    this.status = problem.status;
    this.code = problem.code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Whether the request itself is unacceptable, so that repeating it cannot help. */
export function isRefusal(error) {
  const isClientError = error.status >= 400 && error.status < 500;
  return (
    (isClientError && !TRANSIENT_STATUSES.includes(error.status)) || error.code === 'file_missing'
  );
}
