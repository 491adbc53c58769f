import {Platform} from 'react-native';
import {createSubscriptionStore} from './subscriptionStore';

test('offers purchases on iOS alone', () => {
  const store = createSubscriptionStore({sendRequest: jest.fn()});

  expect(store.canPurchase).toBe({ios: true, android: false}[Platform.OS]);
});

test('places an order for a purchase', async () => {
  const sendRequest = jest.fn();

  const outcome = await createSubscriptionStore({sendRequest}).purchase('pro');

  expect(outcome).toBe('ordered');
  expect(sendRequest).toHaveBeenCalledWith({
    method: 'post',
    path: '/subscription/orders',
    body: {plan: 'pro'},
  });
});

test('counts an order as placed when its repeat finds it pending', async () => {
  jest.useFakeTimers();
  const sendRequest = jest
    .fn()
    .mockRejectedValueOnce({code: 'network_error'})
    .mockRejectedValueOnce({code: 'order_pending'});

  const outcome = createSubscriptionStore({sendRequest}).purchase('pro');
  await jest.runAllTimersAsync();

  expect(await outcome).toBe('ordered');
});
