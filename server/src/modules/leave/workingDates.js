import sql from 'sql-template-tag';
import {countDays} from '../../dates.js';
import {InvalidFieldError} from '../../errors.js';

const MAX_RANGE_DAY_COUNT = 366;

/**
 * Returns the working dates of a leave request or a payroll period, and refuses a range that is
 * reversed, too long or without one. `endField` names the request field that an error points at.
 */
export async function getWorkingDates(transaction, {start, end, endField}) {
  const dayCount = countDays(start, end);
  if (dayCount < 1) {
    throw new InvalidFieldError(
      endField,
      'end_before_start',
      `${endField} ${end} is before ${start}`,
    );
  }
  if (dayCount > MAX_RANGE_DAY_COUNT) {
    throw new InvalidFieldError(
      endField,
      'range_too_long',
      `${start} to ${end} exceeds ${MAX_RANGE_DAY_COUNT} days`,
    );
  }
  const {dates} = await transaction.queryRow(
    sql`select app.list_working_dates(${start}, ${end}) as dates`,
  );
  if (dates.length === 0) {
    throw new InvalidFieldError(
      endField,
      'no_working_days',
      `${start} to ${end} has no working day`,
    );
  }
  return dates;
}
