/** An invite has no name until it is accepted. */
export function getMemberName(member) {
  return member.displayName || member.email;
}
