export const EMPLOYEE_MESSAGES = {
  employee_email_taken: 'Another employee already has this address.',
  manager_cycle: "Someone can't report to themselves, or to a person who reports to them.",
  termination_before_hire: "The last day can't be before the hire date.",
  termination_date_required: 'A terminated employee needs a last day.',
};
