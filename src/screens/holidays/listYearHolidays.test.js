import {listYearHolidays} from './listYearHolidays';

test("lists the year's holidays from the next one, then the past ones", () => {
  const holidays = ['2026-01-01', '2026-05-04', '2026-12-25', '2027-01-01'].map(date => ({date}));

  expect(listYearHolidays(holidays, 2026, '2026-05-04').map(({date}) => date)).toEqual([
    '2026-05-04',
    '2026-12-25',
    '2026-01-01',
  ]);
});
