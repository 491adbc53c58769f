import {TextInputField} from '../../components';
import {parseTypedAmount} from '../../utils/amounts';

const MAX_DAY_COUNT = 999;
const DAY_STEP = 0.25;

/** Returns the typed number of days, or null unless it is a whole number of quarter days. */
export function parseDayCount(text) {
  const amount = parseTypedAmount(text, 2);
  return amount !== null && Number(amount) % DAY_STEP === 0 ? Number(amount) : null;
}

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
