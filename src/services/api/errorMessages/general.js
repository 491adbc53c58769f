const DEPENDENT_NAMES = {
  accounts: 'customers',
  asset_events: 'asset history',
  assets: 'assets',
  attendance_records: 'attendance records',
  documents: 'documents',
  employees: 'employees',
  leads: 'leads',
  leave_requests: 'leave requests',
  ledger_entries: 'ledger entries',
  memberships: 'members or invites',
  payslips: 'payslips',
  projects: 'projects',
  tasks: 'tasks',
  tickets: 'tickets',
};

const SERVER_UNAVAILABLE = "Firmstead isn't available right now. Please try again in a moment.";

export const GENERAL_MESSAGES = {
  database_unavailable: SERVER_UNAVAILABLE,
  duplicate_id: 'This has already been saved.',
  invalid_format: "This doesn't look right. Check it and try again.",
  invalid_reference: 'This choice is no longer available. Choose another.',
  invalid_type: 'This is required.',
  invalid_value: "This value isn't allowed.",
  network_error: "Can't reach Firmstead. Check your connection and try again.",
  not_a_member: 'You are no longer a member of this organisation.',
  not_found: "This was deleted, or you don't have access to it.",
  permission_denied: "You don't have access to this action",
  plan_expired: 'This organisation is read-only until its plan is renewed.',
  rate_limited: 'Too many requests. Wait a minute and try again.',
  record_in_use: ({dependent}) =>
    `This can't be deleted because it has ${DEPENDENT_NAMES[dependent] ?? 'related records'}.`,
  request_too_large: 'This is too large to send.',
  storage_failed: "This couldn't be saved on your phone. Free up some storage and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  too_big: 'This is too long or too large.',
  too_many_decimals: 'This has more decimals than the currency allows.',
  too_small: 'This is too short or too small.',
  unexpected_response: SERVER_UNAVAILABLE,
  validation_failed: "Some of the details aren't valid. Check them and try again.",
};
