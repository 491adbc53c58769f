import {ERROR_MESSAGES} from './errorMessages';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/**
 * Returns the user's words for an error, a stored problem, or one entry of a problem's `errors`.
 * A message is a string, or a function of the problem.
 */
export function describeError(error) {
  const problem = error.problem ?? error;
  const message = ERROR_MESSAGES[problem.code] ?? UNKNOWN_ERROR_MESSAGE;
  return typeof message === 'function' ? message(problem) : message;
}
