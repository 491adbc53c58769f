import {act, renderHook} from '@testing-library/react-native';
import {useCheckInAction} from './useCheckInAction';

const mockLocation = {getPosition: jest.fn(), openSettings: jest.fn()};
const mockCheckIn = jest.fn();

jest.mock('../../context/ServicesContext', () => ({
  usePlatformAdapters: () => ({location: mockLocation}),
}));
jest.mock('../../context/TenantContext', () => ({
  useTenant: () => ({
    today: '2026-02-02',
    tenant: {utcOffsets: [{from: '2026-01-01T00:00:00Z', minutes: 0}]},
  }),
}));
jest.mock('../../services/api/attendance', () => ({
  useAttendanceWrites: () => ({checkIn: mockCheckIn}),
}));
jest.mock('../../utils/notifications');

beforeEach(() => jest.useFakeTimers({now: new Date('2026-02-02T09:15:55Z')}));
afterEach(() => jest.useRealTimers());

async function tapCheckIn(getPosition) {
  mockLocation.getPosition.mockImplementation(getPosition);
  const {result} = renderHook(() => useCheckInAction(undefined));
  await act(() => result.current.recordTap());
  return result.current;
}

test('keeps the time of the tap when the position times out after 10 seconds', async () => {
  await tapCheckIn(async ({timeoutMs}) => {
    jest.advanceTimersByTime(timeoutMs);
    return {status: 'timeout'};
  });

  expect(new Date().toISOString()).toBe('2026-02-02T09:16:05.000Z');
  expect(mockCheckIn).toHaveBeenLastCalledWith('2026-02-02T09:15:55.000Z', expect.any(Promise));
});

test('offers Settings when access is blocked', async () => {
  const {locationNote} = await tapCheckIn(async () => ({status: 'blocked'}));

  expect(locationNote.action).toEqual({label: 'Settings', onPress: mockLocation.openSettings});
});

test.each([
  ['denied', "access wasn't allowed"],
  ['servicesOff', 'location is off'],
  ['timeout', "couldn't be found in time"],
])('explains the location result "%s"', async (status, expectedText) => {
  const {locationNote} = await tapCheckIn(async () => ({status}));

  expect(locationNote.message).toContain(expectedText);
});
