/** `holidays` are earliest first. Returns those of `year`, with the ones before `today` moved to the end. */
export function listYearHolidays(holidays, year, today) {
  const yearHolidays = holidays.filter(({date}) => date.startsWith(`${year}-`));
  return [
    ...yearHolidays.filter(({date}) => date >= today),
    ...yearHolidays.filter(({date}) => date < today),
  ];
}
