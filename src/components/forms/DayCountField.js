import {parseDayCount} from '../../utils/dayCounts';
import {TextInputField} from './TextInputField';

const MAX_DAY_COUNT = 999;

/** Holds the typed text. Convert it with `parseDayCount` when saving. */
export function DayCountField({isZeroAllowed = true, ...fieldProps}) {
  function findProblem(text) {
    const dayCount = parseDayCount(text);
    if (dayCount === null) {
      return 'Enter whole, half or quarter days, like 2 or 2.5.';
    }
    if (dayCount > MAX_DAY_COUNT) {
      return `Enter at most ${MAX_DAY_COUNT} days.`;
    }
    return dayCount === 0 && !isZeroAllowed ? 'Enter more than zero.' : undefined;
  }
  return <TextInputField kind="decimal" validate={findProblem} {...fieldProps} />;
}
