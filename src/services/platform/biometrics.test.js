import {NativeModules, Platform} from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import {biometrics} from './biometrics';

jest.mock('react-native-biometrics', () => {
  const sensor = {isSensorAvailable: jest.fn(), simplePrompt: jest.fn()};
  return function createSensor() {
    return sensor;
  };
});

const {isSensorAvailable, simplePrompt} = new ReactNativeBiometrics();

const formatIosError = code => `Error Domain=com.apple.LocalAuthentication Code=${code} "(null)"`;

beforeEach(() => {
  isSensorAvailable.mockResolvedValue({available: true});
});

test('reports an available sensor', async () => {
  expect(await biometrics.getAvailability()).toBe('available');
});

test.each([
  [formatIosError(-5), 'notEnrolled'],
  [formatIosError(-7), 'notEnrolled'],
  [formatIosError(-6), 'noSensor'],
  ['BIOMETRIC_ERROR_NONE_ENROLLED', 'notEnrolled'],
  ['BIOMETRIC_ERROR_NO_HARDWARE', 'noSensor'],
])('maps the availability error %s to %s', async (error, expected) => {
  isSensorAvailable.mockResolvedValue({available: false, error});

  expect(await biometrics.getAvailability()).toBe(expected);
});

test('reports no sensor when the availability check rejects', async () => {
  isSensorAvailable.mockRejectedValue(new Error('Error detecting biometrics availability'));

  expect(await biometrics.getAvailability()).toBe('noSensor');
});

test.each([
  [{success: true}, 'success'],
  [{success: false, error: 'User cancellation'}, 'cancelled'],
])('maps the prompt result %j to %s', async (result, expected) => {
  simplePrompt.mockResolvedValue(result);

  expect(await biometrics.authenticateUser('Unlock')).toBe(expected);
});

test.each([
  [formatIosError(-1), 'failed'],
  [formatIosError(-4), 'cancelled'],
  [formatIosError(-8), 'lockedOut'],
  ['Fingerprint operation canceled.', 'cancelled'],
  ['Too many attempts. Try again later.', 'lockedOut'],
  ['Zu viele Versuche.', 'failed'],
])('maps the prompt error %s to %s', async (message, expected) => {
  simplePrompt.mockRejectedValue(new Error(message));

  expect(await biometrics.authenticateUser('Unlock')).toBe(expected);
});

test('reports unavailable when the prompt fails and nothing is enrolled', async () => {
  simplePrompt.mockRejectedValue(new Error('No fingerprints enrolled.'));
  isSensorAvailable.mockResolvedValue({available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED'});

  expect(await biometrics.authenticateUser('Unlock')).toBe('unavailable');
});

test('hides the preview through the native module on Android only', () => {
  NativeModules.AppSwitcher = {setPreviewHidden: jest.fn()};

  biometrics.setPreviewHidden(true);

  expect(NativeModules.AppSwitcher.setPreviewHidden.mock.calls).toEqual(
    Platform.select({android: [[true]], ios: []}),
  );
});
