import Toast from 'react-native-toast-message';
import {notifySuccess, showActiveToast} from './notifications';

test.each([
  ['Role saved', 2500],
  ["Payroll is now set to “Everyone”, so they will see everyone's pay.", 5000],
])('shows "%s" for %d ms', (message, visibilityTime) => {
  jest.useFakeTimers();
  const showToast = jest.spyOn(Toast, 'show').mockImplementation(() => {});

  notifySuccess(message);

  expect(showToast).toHaveBeenLastCalledWith(expect.objectContaining({visibilityTime}));
});

test("keeps a toast when an earlier one's time ends on another host", () => {
  jest.useFakeTimers();
  const showToast = jest.spyOn(Toast, 'show').mockImplementation(() => {});
  notifySuccess('Lead saved');
  const [earlierToast] = showToast.mock.lastCall;
  notifySuccess('Leave approved');

  earlierToast.onHide();
  showToast.mockClear();
  showActiveToast();

  expect(showToast).toHaveBeenCalledWith(expect.objectContaining({text1: 'Leave approved'}));
});
