import {SubscriptionScreen} from './SubscriptionScreen';

export const SUBSCRIPTION_SCREENS = [
  {name: 'Subscription', component: SubscriptionScreen, permission: 'subscription:view'},
];
