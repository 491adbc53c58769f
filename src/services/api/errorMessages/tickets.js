export const TICKET_MESSAGES = {
  ticket_closed: "This ticket is closed, so it can't be changed or commented on.",
  ticket_status_not_allowed: "The ticket has moved on and can't go back to that status.",
};
