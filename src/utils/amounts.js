import Big from 'big.js';

export function groupDigits(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a decimal string as "£2,730.00", or as "£2,730" with `isRounded`. */
export function formatAmount(amount, tenant, {isRounded = false} = {}) {
  const value = new Big(amount).round(isRounded ? 0 : tenant.currencyDecimals);
  const [integerDigits, decimalDigits] = value
    .abs()
    .toFixed(isRounded ? 0 : tenant.currencyDecimals)
    .split('.');
  const separator = /[A-Za-z]$/.test(tenant.currencySymbol) ? '\u00A0' : '';
  const sign = value.lt(0) ? '−' : '';
  return `${sign}${tenant.currencySymbol}${separator}${groupDigits(integerDigits)}${decimalDigits ? `.${decimalDigits}` : ''}`;
}

/**
 * Turns typed text into a decimal string, accepting a decimal comma. Returns null for anything else,
 * including more than `decimalCount` decimals, so that "1,250" is never read as 1.25.
 */
export function parseTypedAmount(text, decimalCount) {
  const match = /^(\d{0,12})(?:[.,](\d*))?$/.exec(text.replace(/\s/g, ''));
  if (!match || !/\d/.test(text) || (match[2] ?? '').length > decimalCount) {
    return null;
  }
  return new Big(`0${match[1]}.${match[2] ?? ''}0`).toFixed(decimalCount);
}
