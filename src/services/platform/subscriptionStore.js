import {Platform} from 'react-native';
import {createApiSubscriptionStore} from '../subscription/createApiSubscriptionStore';

/** iOS offers purchase and restore. Other platforms only read the status. */
export function createSubscriptionStore({sendRequest}) {
  return createApiSubscriptionStore({sendRequest, canPurchase: Platform.OS === 'ios'});
}
