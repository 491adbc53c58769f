import {useTenant} from '../../context/TenantContext';
import {parseTypedAmount} from '../../utils/amounts';
import {TextInputField} from './TextInputField';

/** Holds the typed text. Convert it with `parseTypedAmount(text, tenant.currencyDecimals)` when saving. */
export function AmountField({isZeroAllowed = true, ...fieldProps}) {
  const {currencyDecimals, currencySymbol} = useTenant().tenant;

  function findProblem(text) {
    const amount = parseTypedAmount(text, currencyDecimals);
    if (amount === null) {
      return `Enter an amount like ${(1250).toFixed(currencyDecimals)}, without thousands separators.`;
    }
    return !isZeroAllowed && Number(amount) === 0 ? 'Enter an amount above zero.' : undefined;
  }

  return (
    <TextInputField
      kind="decimal"
      prefix={currencySymbol}
      placeholder={(0).toFixed(currencyDecimals)}
      validate={findProblem}
      {...fieldProps}
    />
  );
}
