export const ACCESS_MESSAGES = {
  email_missing: "Your sign-in account didn't share an e-mail address, which Firmstead needs.",
  identity_provider_unavailable:
    "The sign-in service isn't answering. Please try again in a moment.",
  invite_already_accepted: 'This person has already joined.',
  invite_exists: 'This address has already been invited.',
  invite_not_accepted: "This person hasn't joined yet.",
  last_admin: 'An organisation needs an admin. Make someone else a Tenant Admin first.',
  member_deactivated: 'This person is a deactivated member. Reactivate them instead.',
  member_exists: 'This person is already a member.',
  own_payroll_is_view_only:
    'With access to their own payroll only, members can view but not change it.',
  role_exceeds_own: "You can't give or change more access than you have yourself.",
  role_name_taken: 'A role with this name already exists.',
  seat_limit_reached: 'Seat limit reached; upgrade plan',
  sign_in_refused: "Sign-in didn't finish. Please try again.",
  system_role_locked: "Tenant Admin always has full access, so it can't be changed or deleted.",
  unknown_time_zone: 'Choose a time zone from the list.',
};
