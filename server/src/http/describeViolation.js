// Under row-level security PostgreSQL reports no value of a violation, so the request supplies them.

/** Names those of `fields` that `body` holds, with their values, or else the first field. */
function quoteFields(body, ...fields) {
  const sentFields = fields.filter(field => body[field] !== undefined);
  return sentFields.map(field => `${field} ${JSON.stringify(body[field])}`).join(', ') || fields[0];
}

/** By error code, for each constraint that a valid request can break. */
const DETAIL_BUILDERS = {
  account_deleted: ({params, body}) =>
    `${quoteFields(body, 'status')} is invalid for member ${params.id}, whose account is deleted`,
  already_checked_in: ({body}) =>
    `${quoteFields(body, 'checkIn')} is on a date on which the employee has an open record`,
  asset_tag_taken: ({body}) => `${quoteFields(body, 'tag')} belongs to another asset`,
  client_cannot_manage_clients: ({body}) =>
    `${quoteFields(body, 'managesClients')} is invalid for a tenant with a parentTenantId`,
  duplicate_id: ({body}) =>
    `${quoteFields(body, 'id', 'newAccountId', 'newProjectId')} belongs to an existing record`,
  employee_email_taken: ({body}) => `${quoteFields(body, 'email')} belongs to another employee`,
  holiday_exists: ({body}) => `${quoteFields(body, 'date')} belongs to another holiday`,
  invite_exists: ({body}) => `${quoteFields(body, 'email')} has a pending invite`,
  leave_overlap: ({body}) =>
    `the range of ${quoteFields(body, 'start', 'end')} overlaps a pending or approved request of the employee`,
  member_exists: ({params}) =>
    `invite ${params.id} is to a tenant in which the caller has a membership`,
  order_pending: ({body}) =>
    `${quoteFields(body, 'plan')} cannot be ordered while another order is pending`,
  payroll_already_recorded: ({params}) => `payroll run ${params.id} has a ledger entry`,
  payroll_overlap: ({body}) =>
    `the range of ${quoteFields(body, 'periodStart', 'periodEnd')} overlaps another payroll run`,
  role_name_taken: ({body}) => `${quoteFields(body, 'name')} belongs to another role`,
};

/** Returns the problem's `detail` for a ConstraintViolationError that `request` caused. */
export function describeViolation(error, {params, body = {}}) {
  return DETAIL_BUILDERS[error.code]?.({params, body}) ?? error.message;
}
