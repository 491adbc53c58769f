import {useState} from 'react';
import {usePlatformAdapters} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAttendanceWrites} from '../../services/api/attendance';
import {getTenantDate} from '../../utils/dates';
import {notifyWriteOutcome} from '../../utils/notifications';

const LOCATION_TIMEOUT_MS = 10_000;

const LOCATION_MESSAGES = {
  denied: "Saved without your location, because access wasn't allowed.",
  blocked: 'Saved without your location. You can allow access in Settings.',
  servicesOff: 'Saved without your location, because location is off on this phone.',
  timeout: "Saved without your location, because it couldn't be found in time.",
};

/**
 * Checks out of `openRecord`, or checks in without one, at the time of the tap.
 * `locationNote` has the props of InlineNote when today's last tap was saved without a position.
 */
export function useCheckInAction(openRecord) {
  const {location} = usePlatformAdapters();
  const {tenant, today} = useTenant();
  const {checkIn, checkOut} = useAttendanceWrites();
  const [lastTap, setLastTap] = useState(null);
  const [isLocating, setIsLocating] = useState(false);

  const [recordTap, isRecording] = useAsyncAction(async () => {
    const tapTime = new Date().toISOString();
    setLastTap(null);
    setIsLocating(true);
    const pendingPosition = location
      .getPosition({timeoutMs: LOCATION_TIMEOUT_MS})
      .finally(() => setIsLocating(false));
    const outcome = await (openRecord
      ? checkOut(openRecord, tapTime, pendingPosition)
      : checkIn(tapTime, pendingPosition));
    const position = await pendingPosition;
    setLastTap({date: getTenantDate(tenant, tapTime), locationStatus: position.status});
    notifyWriteOutcome(outcome, openRecord ? 'Check-out saved' : 'Check-in saved');
  });

  const message = lastTap?.date === today && LOCATION_MESSAGES[lastTap.locationStatus];
  const locationNote = message && {
    message,
    icon: 'map-marker-off-outline',
    action:
      lastTap.locationStatus === 'blocked'
        ? {label: 'Settings', onPress: location.openSettings}
        : undefined,
  };
  return {recordTap, isRecording, isLocating, locationNote};
}
