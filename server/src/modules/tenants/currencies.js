const currencyNames = new Intl.DisplayNames('en-GB', {type: 'currency'});
const currenciesByCode = new Map();

export const CURRENCY_CODES = Intl.supportedValuesOf('currency');

export function getCurrency(code) {
  if (!currenciesByCode.has(code)) {
    const format = new Intl.NumberFormat('en-GB', {
      style: 'currency',
      currency: code,
      currencyDisplay: 'narrowSymbol',
    });
    currenciesByCode.set(code, {
      code,
      name: currencyNames.of(code),
      symbol: format.formatToParts(0).find(part => part.type === 'currency').value,
      decimals: format.resolvedOptions().maximumFractionDigits,
    });
  }
  return currenciesByCode.get(code);
}
