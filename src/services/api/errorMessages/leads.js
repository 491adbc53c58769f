export const LEAD_MESSAGES = {
  lead_converted: "This lead has been converted to a customer, so it can't be moved.",
  lead_not_convertible: ({leadStatus}) =>
    leadStatus === 'lost'
      ? 'This lead has been marked as lost. Reopen it to convert it.'
      : 'This lead has already been converted to a customer.',
};
