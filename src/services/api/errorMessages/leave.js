import {formatCount} from '../../../utils/text';

export const LEAVE_MESSAGES = {
  end_before_start: "The last day can't be before the first day.",
  half_day_spans_days: 'A half day starts and ends on the same date.',
  insufficient_leave_balance: ({availableDays}) =>
    availableDays > 0
      ? `Not enough annual leave: only ${formatCount(availableDays, 'day')} available.`
      : 'There is no annual leave available.',
  leave_already_started: 'This leave has started, so only an approver can cancel it.',
  leave_locked_by_payroll: "Payroll for these days is finalised, so this can't be changed.",
  leave_not_cancellable: 'This request has already been rejected or cancelled.',
  leave_not_pending: 'This request has already been decided or cancelled.',
  leave_outside_employment: 'This date is before the hire date or after the last day.',
  leave_overlap: 'These dates overlap another pending or approved request.',
  leave_was_approved: 'Leave that was approved stays on record. You can cancel it instead.',
  leave_year_out_of_range: 'Choose this year or next year.',
  leave_year_started: 'This leave year has already been started.',
  no_working_days: 'There are no working days in these dates.',
  own_leave_decision: 'Another approver needs to decide your own request.',
  range_too_long: 'Choose a period of up to a year.',
};
