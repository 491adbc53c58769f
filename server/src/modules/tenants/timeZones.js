import {tzOffset} from '@date-fns/tz';
import {millisecondsInMinute, millisecondsInWeek} from 'date-fns/constants';
import sql from 'sql-template-tag';
import {InvalidFieldError} from '../../errors.js';

// No abbreviations: PostgreSQL reads one such as CET as a fixed offset.
const TIME_ZONE_PATTERN =
  '^(UTC$|Etc/GMT[+-][1-9]|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/)';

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

/** Returns the runtime's own name for `timeZone`, or undefined for a name that it does not know. */
function getCanonicalName(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

/**
 * Returns the name to store for `timeZone`. Phones report aliases, such as US/Eastern or
 * Asia/Calcutta, that a PostgreSQL installation may lack or read differently.
 */
export async function resolveTimeZone(transaction, timeZone) {
  const names = await listTimeZones(transaction);
  if (names.includes(timeZone)) {
    return timeZone;
  }
  const canonicalName = getCanonicalName(timeZone);
  const resolvedName =
    canonicalName &&
    (names.find(name => name === canonicalName) ??
      names.find(name => getCanonicalName(name) === canonicalName));
  if (!resolvedName) {
    throw new InvalidFieldError(
      'timeZone',
      'unknown_time_zone',
      `timeZone "${timeZone}" is not an IANA time zone name`,
    );
  }
  return resolvedName;
}

/** Bisects to the first minute after `startTime` that has the offset of `endTime`. */
function findTransitionTime(timeZone, startTime, endTime) {
  if (endTime - startTime <= millisecondsInMinute) {
    return endTime;
  }
  const middleTime =
    startTime + Math.floor((endTime - startTime) / millisecondsInMinute / 2) * millisecondsInMinute;
  return tzOffset(timeZone, new Date(middleTime)) === tzOffset(timeZone, new Date(endTime))
    ? findTransitionTime(timeZone, startTime, middleTime)
    : findTransitionTime(timeZone, middleTime, endTime);
}

// tzScan of @date-fns/tz resolves a transition only to the hour, and some zones change on the half hour.
function scanUtcOffsets(timeZone, year) {
  const startTime = Date.UTC(year - 3, 0, 1);
  const offsets = [{from: new Date(startTime), minutes: tzOffset(timeZone, new Date(startTime))}];
  for (
    let time = startTime + millisecondsInWeek;
    time < Date.UTC(year + 2, 0, 1);
    time += millisecondsInWeek
  ) {
    const minutes = tzOffset(timeZone, new Date(time));
    if (minutes !== offsets.at(-1).minutes) {
      offsets.push({
        from: new Date(findTransitionTime(timeZone, time - millisecondsInWeek, time)),
        minutes,
      });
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
