export const MEMBER_STATUSES = {
  active: {label: 'Active', tone: 'success'},
  invited: {label: 'Invited', tone: 'warning'},
  deactivated: {label: 'Deactivated', tone: 'neutral'},
};

/** An invite has no name until it is accepted. */
export function getMemberName(member) {
  return member.displayName || member.email;
}
