import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {request, requestMultiple} from 'react-native-permissions';
import {location} from './location';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {getCurrentPosition: jest.fn(), requestAuthorization: jest.fn()},
  PositionError: {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, SETTINGS_NOT_SATISFIED: 5},
}));

const getPosition = () => location.getPosition({timeoutMs: 10_000});

function mockAndroidPermissions({fine, coarse}) {
  requestMultiple.mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
}

function mockPositionError(code) {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) => onError({code}));
}

beforeEach(() => {
  request.mockResolvedValue('granted');
  mockAndroidPermissions({fine: 'granted', coarse: 'granted'});
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 51.48, longitude: 0, accuracy: 20}}),
  );
});

afterEach(() => jest.useRealTimers());

test('returns the coordinates', async () => {
  expect(await getPosition()).toEqual({status: 'granted', latitude: 51.48, longitude: 0});
});

test('times out when the library reports a timeout', async () => {
  mockPositionError(3);

  expect(await getPosition()).toEqual({status: 'timeout'});
});

test('times out when the library never answers', async () => {
  jest.useFakeTimers();
  Geolocation.getCurrentPosition.mockImplementation(() => {});

  const result = getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({status: 'timeout'});
});

test('reports denied when the permission request rejects', async () => {
  request.mockRejectedValue(new Error('no activity'));
  requestMultiple.mockRejectedValue(new Error('no activity'));

  expect(await getPosition()).toEqual({status: 'denied'});
});

if (Platform.OS === 'ios') {
  test.each([
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['disabled', 'servicesOff'],
  ])('maps the authorization %s to %s', async (authorization, status) => {
    request.mockResolvedValue('blocked');
    Geolocation.requestAuthorization.mockResolvedValue(authorization);

    expect(await getPosition()).toEqual({status});
  });

  test('times out when there is no fix', async () => {
    mockPositionError(2);

    expect(await getPosition()).toEqual({status: 'timeout'});
  });
}

if (Platform.OS === 'android') {
  test('accepts approximate location', async () => {
    mockAndroidPermissions({fine: 'denied', coarse: 'granted'});

    expect(await getPosition()).toMatchObject({status: 'granted'});
  });

  test.each(['denied', 'blocked'])('reports a %s permission', async status => {
    mockAndroidPermissions({fine: status, coarse: status});

    expect(await getPosition()).toEqual({status});
  });

  test.each([2, 5])('maps error code %i to servicesOff', async code => {
    mockPositionError(code);

    expect(await getPosition()).toEqual({status: 'servicesOff'});
  });
}
