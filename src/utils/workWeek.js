/** Indexed by the API's day number minus one. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const abbreviateWeekday = dayNumber => WEEKDAY_NAMES[dayNumber - 1].slice(0, 3);

/** `workWeek` holds ascending day numbers. Three or more consecutive days read as a range. */
export function formatWorkWeek(workWeek) {
  const [firstDay, lastDay] = [workWeek[0], workWeek[workWeek.length - 1]];
  const isRange = workWeek.length > 2 && lastDay - firstDay + 1 === workWeek.length;
  return isRange
    ? `${abbreviateWeekday(firstDay)} to ${abbreviateWeekday(lastDay)}`
    : workWeek.map(abbreviateWeekday).join(', ');
}
