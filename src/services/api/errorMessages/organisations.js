export const ORGANISATION_MESSAGES = {
  client_cannot_manage_clients: "A client organisation can't have clients of its own.",
  clients_not_managed: 'Turn on "Manage clients" in the organisation settings first.',
  currency_locked: "The currency can't be changed, because amounts have been recorded in it.",
  name_mismatch: "This isn't the organisation's name.",
  order_not_pending: 'This order has already been confirmed or cancelled.',
  order_pending: 'An order is already waiting to be confirmed.',
  plan_unchanged: 'You are already on this plan.',
  store_failed: "The store couldn't complete this, so your plan hasn't changed. Please try again.",
};
