import {tzOffset} from '@date-fns/tz';
import sql from 'sql-template-tag';
import {InvalidFieldError} from '../../errors.js';

// Region names only: PostgreSQL reads abbreviations such as CET as fixed offsets.
const TIME_ZONE_PATTERN =
  '^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/)';
const MINUTE_MS = 60 * 1000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;

let timeZones;
const utcOffsetsByKey = new Map();

/** The time zones that both PostgreSQL and this runtime know. */
export async function listTimeZones(transaction) {
  if (!timeZones) {
    const rows = await transaction.queryRows(sql`
      select name from pg_timezone_names where name ~ ${TIME_ZONE_PATTERN} order by name`);
    timeZones = rows.map(row => row.name).filter(name => !Number.isNaN(tzOffset(name, new Date())));
  }
  return timeZones;
}

export async function assertKnownTimeZone(transaction, timeZone) {
  if (!(await listTimeZones(transaction)).includes(timeZone)) {
    throw new InvalidFieldError(
      'timeZone',
      'unknown_time_zone',
      `timeZone "${timeZone}" is not an IANA region name`,
    );
  }
}

/** Bisects to the first minute after `startTime` that has the offset of `endTime`. */
function findTransitionTime(timeZone, startTime, endTime) {
  if (endTime - startTime <= MINUTE_MS) {
    return endTime;
  }
  const middleTime = startTime + Math.floor((endTime - startTime) / MINUTE_MS / 2) * MINUTE_MS;
  return tzOffset(timeZone, new Date(middleTime)) === tzOffset(timeZone, new Date(endTime))
    ? findTransitionTime(timeZone, startTime, middleTime)
    : findTransitionTime(timeZone, middleTime, endTime);
}

// tzScan of @date-fns/tz resolves a transition only to the hour, and some zones change on the half hour.
function scanUtcOffsets(timeZone, year) {
  const startTime = Date.UTC(year - 3, 0, 1);
  const offsets = [{from: new Date(startTime), minutes: tzOffset(timeZone, new Date(startTime))}];
  for (let time = startTime + WEEK_MS; time < Date.UTC(year + 2, 0, 1); time += WEEK_MS) {
    const minutes = tzOffset(timeZone, new Date(time));
    if (minutes !== offsets.at(-1).minutes) {
      offsets.push({from: new Date(findTransitionTime(timeZone, time - WEEK_MS, time)), minutes});
    }
  }
  return offsets;
}

/**
 * The UTC offsets of `timeZone` from three years before `year` to the end of the next one. The app
 * derives the tenant's date and time from them, offline too, without time zone data of its own.
 */
export function listUtcOffsets(timeZone, year) {
  const key = `${timeZone}:${year}`;
  if (!utcOffsetsByKey.has(key)) {
    utcOffsetsByKey.set(key, scanUtcOffsets(timeZone, year));
  }
  return utcOffsetsByKey.get(key);
}
