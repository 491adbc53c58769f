export const ATTENDANCE_MESSAGES = {
  already_checked_in: 'There is already a check-in for that time.',
  already_checked_out: "You've already checked out.",
  check_out_after_midnight:
    'That day has ended, so it stays incomplete. Ask your manager to correct it.',
  check_out_before_check_in: "The check-out can't be before the check-in.",
  holiday_exists: 'There is already a holiday on this date.',
  incomplete_location: "Your location couldn't be read. Please try again.",
  invalid_date_range: 'Choose a period of up to a year.',
  no_employee_record: "You aren't listed as an employee yet. Ask HR or an admin to add you.",
  not_employed: 'This date is before the hire date or after the last day.',
  own_attendance_correction: 'Another approver needs to correct your own attendance.',
  record_too_long: "One record can't be longer than 25 hours.",
  time_in_future: "This time is in the future. Check it, and check your phone's clock.",
  time_too_old: 'This is over 7 days old. Ask your manager to add it as a correction.',
};
