export const PLANS = {
  free: {label: 'Free', tone: 'neutral'},
  pro: {label: 'Pro', tone: 'accent'},
  business: {label: 'Business', tone: 'info'},
};
