import {formatAmount, parseTypedAmount} from './amounts';

const POUND = {currencySymbol: '£', currencyDecimals: 2};
const YEN = {currencySymbol: '¥', currencyDecimals: 0};
const DINAR = {currencySymbol: 'KWD', currencyDecimals: 3};

test.each([
  ['2730', POUND, '£2,730.00'],
  ['999999999999.99', POUND, '£999,999,999,999.99'],
  ['1.005', POUND, '£1.01'],
  ['-1234.5', POUND, '−£1,234.50'],
  ['-0.001', POUND, '£0.00'],
  ['1500', YEN, '¥1,500'],
  ['1234.567', DINAR, 'KWD\u00A01,234.567'],
])('formats %s in %j as %s', (amount, tenant, expectedText) => {
  expect(formatAmount(amount, tenant)).toBe(expectedText);
});

test('rounds to whole units on request', () => {
  expect(formatAmount('999.50', POUND, {isRounded: true})).toBe('£1,000');
});

test.each([
  ['12', 2, '12.00'],
  ['12,5', 2, '12.50'],
  ['.5', 2, '0.50'],
  ['7.', 2, '7.00'],
  [' 1 250 ', 0, '1250'],
  ['0.125', 3, '0.125'],
])('reads "%s" with %i decimals as %s', (text, decimalCount, expectedAmount) => {
  expect(parseTypedAmount(text, decimalCount)).toBe(expectedAmount);
});

test.each(['', '.', 'ten', '-5', '1e3', '1,250', '1.2.3', '1000000000000'])(
  'refuses "%s"',
  text => {
    expect(parseTypedAmount(text, 2)).toBeNull();
  },
);
