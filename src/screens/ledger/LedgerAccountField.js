import {SuggestionField} from '../../components';

/** Holds `account`. `accounts` are the names to suggest. */
export function LedgerAccountField({form, accounts}) {
  return (
    <SuggestionField
      form={form}
      name="account"
      label="Account"
      placeholder="Such as Bank or Cash"
      suggestions={accounts}
    />
  );
}
