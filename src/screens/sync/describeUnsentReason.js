import {describeError} from '../../services/api/describeError';

/** Says why a queue entry is among the unsent changes. */
export function describeUnsentReason({problem, blockedBy}) {
  if (problem) {
    return describeError(problem.errors?.[0] ?? problem);
  }
  return blockedBy ? "It depends on an earlier change that wasn't sent." : 'You set this aside.';
}
