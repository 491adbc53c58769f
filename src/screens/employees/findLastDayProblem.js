import {describeError} from '../../services/api/describeError';

export function findLastDayProblem(terminationDate, hireDate) {
  return terminationDate < hireDate ? describeError({code: 'termination_before_hire'}) : undefined;
}
