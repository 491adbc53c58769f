import {parseTypedAmount} from './amounts';

const DAY_STEP = 0.25;

/** Returns the typed number of days, or null unless it is a whole number of quarter days. */
export function parseDayCount(text) {
  const amount = parseTypedAmount(text, 2);
  return amount !== null && Number(amount) % DAY_STEP === 0 ? Number(amount) : null;
}

export function formatSignedNumber(number) {
  return String(number).replace('-', '−');
}

/** Returns "1 day", "0.5 days" or "−2 days". */
export function formatDayCount(dayCount) {
  return `${formatSignedNumber(dayCount)} ${Math.abs(dayCount) === 1 ? 'day' : 'days'}`;
}

/** Returns "10 → 5 days". */
export function formatBalanceChange(balance, balanceAfter) {
  return `${formatSignedNumber(balance)} → ${formatDayCount(balanceAfter)}`;
}
