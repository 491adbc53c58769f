import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {
  openSettings as openAppSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const MAX_POSITION_AGE_MS = 30_000;

async function requestIosPermission() {
  const result = await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (result === RESULTS.GRANTED) {
    return {status: 'granted'};
  }
  // iOS reports the permission as refused while Location Services are off for the whole phone.
  // The permission is already decided, so this call shows no second prompt.
  const authorization = await Geolocation.requestAuthorization('whenInUse');
  return {status: authorization === 'disabled' ? 'servicesOff' : 'blocked'};
}

async function requestAndroidPermission() {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;
  // Android 12 and later require both in one request, and let the user grant the coarse one alone.
  const results = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  if (Object.values(results).includes(RESULTS.GRANTED)) {
    return {status: 'granted', isPrecise: results[ACCESS_FINE_LOCATION] === RESULTS.GRANTED};
  }
  return {status: results[ACCESS_COARSE_LOCATION] === RESULTS.BLOCKED ? 'blocked' : 'denied'};
}

function getFailureStatus({code}) {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'denied';
  }
  // On iOS the permission step has ruled this out, and POSITION_UNAVAILABLE means no fix.
  const isServiceOff =
    Platform.OS === 'android' &&
    [PositionError.POSITION_UNAVAILABLE, PositionError.SETTINGS_NOT_SATISFIED].includes(code);
  return isServiceOff ? 'servicesOff' : 'timeout';
}

function readPosition({timeoutMs, isPrecise}) {
  let timer;
  return new Promise(resolve => {
    // The native timeout on Android starts only after two calls to Play services have answered.
    timer = setTimeout(() => resolve({status: 'timeout'}), timeoutMs);
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({status: 'granted', latitude: coords.latitude, longitude: coords.longitude}),
      error => resolve({status: getFailureStatus(error)}),
      {
        // A finer iOS accuracy waits for a GPS fix, which rarely arrives indoors.
        accuracy: {android: isPrecise ? 'high' : 'balanced', ios: 'hundredMeters'},
        timeout: timeoutMs,
        maximumAge: MAX_POSITION_AGE_MS,
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    );
  }).finally(() => clearTimeout(timer));
}

/** Never rejects. `timeoutMs` starts once the user has answered the permission prompt. */
async function getPosition({timeoutMs}) {
  try {
    const {status, isPrecise} =
      Platform.OS === 'ios' ? await requestIosPermission() : await requestAndroidPermission();
    return status === 'granted' ? await readPosition({timeoutMs, isPrecise}) : {status};
  } catch {
    // Android cannot show the prompt while the activity is in the background.
    return {status: 'denied'};
  }
}

function openSettings() {
  return openAppSettings('application');
}

export const location = {getPosition, openSettings};
