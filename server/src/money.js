import Big from 'big.js';
import {InvalidFieldError} from './errors.js';

/** Rounds `amount` half up to the tenant's minor unit and returns a decimal string. */
export function formatAmount(amount, tenant) {
  return new Big(amount).toFixed(tenant.currencyDecimals, Big.roundHalfUp);
}

/**
 * Returns the request's `amount` with exactly the tenant's number of decimals, which a `numeric`
 * column then keeps. Refuses an amount finer than the minor unit. Passes null and undefined through.
 */
export function parseAmount(field, amount, tenant) {
  if (amount === null || amount === undefined) {
    return amount;
  }
  const roundedAmount = formatAmount(amount, tenant);
  if (!new Big(amount).eq(roundedAmount)) {
    throw new InvalidFieldError(
      field,
      'too_many_decimals',
      `${field} "${amount}" has more than the ${tenant.currencyDecimals} decimals of ${tenant.currency}`,
    );
  }
  return roundedAmount;
}
