import Toast from 'react-native-toast-message';
import {notifySuccess} from './notifications';

test.each([
  ['Role saved', 2500],
  ["Payroll is now set to “Everyone”, so they will see everyone's pay.", 5000],
])('shows "%s" for %d ms', (message, visibilityTime) => {
  jest.useFakeTimers();
  const showToast = jest.spyOn(Toast, 'show').mockImplementation(() => {});

  notifySuccess(message);

  expect(showToast).toHaveBeenLastCalledWith(expect.objectContaining({visibilityTime}));
});
