import {NativeModules, Platform} from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';

// The passcode is accepted on iOS and on Android 11 and later.
const sensor = new ReactNativeBiometrics({allowDeviceCredentials: true});

// The library passes on iOS's NSError description, which holds an LAError code. On Android it
// passes on a constant's name from `isSensorAvailable`, and a localised text from `simplePrompt`.
const NOT_ENROLLED_PATTERN = /Code=-[57]\b|BIOMETRIC_ERROR_NONE_ENROLLED/;
const CANCELLED_BY_SYSTEM_PATTERN = /Code=-[49]\b|cancell?ed/i;
const LOCKED_OUT_PATTERN = /Code=-8\b|too many attempts/i;

/** Never rejects. `available` means that `authenticateUser` can succeed, by sensor or by passcode. */
async function getAvailability() {
  try {
    const {available, error} = await sensor.isSensorAvailable();
    if (available) {
      return 'available';
    }
    return NOT_ENROLLED_PATTERN.test(error) ? 'notEnrolled' : 'noSensor';
  } catch {
    return 'noSensor';
  }
}

/** Never rejects. */
async function authenticateUser(promptMessage) {
  try {
    const {success} = await sensor.simplePrompt({promptMessage});
    return success ? 'success' : 'cancelled';
  } catch (error) {
    if (LOCKED_OUT_PATTERN.test(error.message)) {
      return 'lockedOut';
    }
    if (CANCELLED_BY_SYSTEM_PATTERN.test(error.message)) {
      return 'cancelled';
    }
    return (await getAvailability()) === 'available' ? 'failed' : 'unavailable';
  }
}

/**
 * Hides the app's content in Android's app switcher, which takes its snapshot before `AppState`
 * changes. On iOS the app covers itself when `AppState` becomes `inactive`.
 */
function setPreviewHidden(isHidden) {
  if (Platform.OS === 'android') {
    NativeModules.AppSwitcher.setPreviewHidden(isHidden);
  }
}

export const biometrics = {getAvailability, authenticateUser, setPreviewHidden};
