import {describeExpiry} from './describeExpiry';

test.each([
  ['2026-02-01', {label: 'Expired 1 Feb 2026', tone: 'danger'}],
  ['2026-02-02', {label: 'Expires today', tone: 'warning'}],
  ['2026-03-04', {label: 'Expires in 30 days', tone: 'warning'}],
  ['2026-03-05', null],
  [null, null],
])('describes expiry date %s on 2 February', (expiresOn, expectedFlag) => {
  expect(describeExpiry({expiresOn}, '2026-02-02')).toEqual(expectedFlag);
});
