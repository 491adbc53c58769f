import {findTenantInstant} from './findTenantInstant';

const PARIS = {
  utcOffsets: [
    {from: '2026-01-01T00:00:00Z', minutes: 60},
    {from: '2026-03-29T01:00:00Z', minutes: 120},
    {from: '2026-10-25T01:00:00Z', minutes: 60},
  ],
};

test.each([
  ['in winter', '2026-02-02', '09:00', '2026-02-02T08:00:00.000Z'],
  ['in summer, on the previous UTC date', '2026-07-01', '00:30', '2026-06-30T22:30:00.000Z'],
  ['that a clock change repeats', '2026-10-25', '02:30', '2026-10-25T00:30:00.000Z'],
  ['that a clock change skips', '2026-03-29', '02:30', undefined],
])('converts a time %s', (_, date, time, expectedInstant) => {
  expect(findTenantInstant(PARIS, date, time)).toBe(expectedInstant);
});
