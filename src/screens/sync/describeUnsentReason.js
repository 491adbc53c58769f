import {describeError} from '../../services/api/describeError';

/** Says why a queue entry is among the unsent changes. `tenant` is the entry's, while the user is its member. */
export function describeUnsentReason({problem, blockedBy}, tenant) {
  if (problem?.code === 'plan_expired' && tenant?.planStatus === 'active') {
    return 'The plan had expired. It is active again, so this can be sent now.';
  }
  if (problem) {
    return describeError(problem.errors?.[0] ?? problem);
  }
  return blockedBy ? "It depends on an earlier change that wasn't sent." : 'You set this aside.';
}
