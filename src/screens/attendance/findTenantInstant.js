import {getTenantDate, getTenantTime, MINUTE_MS} from '../../utils/dates';

/**
 * Returns the instant at which the tenant's clocks show `time` ("HH:mm") on `date`: the earlier one
 * when a clock change repeats it, and undefined when a clock change skips it.
 */
export function findTenantInstant(tenant, date, time) {
  const wallClockTime = Date.parse(`${date}T${time}:00Z`);
  return tenant.utcOffsets
    .map(offset => new Date(wallClockTime - offset.minutes * MINUTE_MS).toISOString())
    .sort()
    .find(
      instant => getTenantDate(tenant, instant) === date && getTenantTime(tenant, instant) === time,
    );
}
