import {SubscriptionScreen} from './SubscriptionScreen';

export const SUBSCRIPTION_SCREENS = [
  {name: 'Subscription', getComponent: () => SubscriptionScreen, permission: 'subscription:view'},
];
