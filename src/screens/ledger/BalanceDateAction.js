import {DateField, FilterAction} from '../../components';

function renderFields(form) {
  return (
    <DateField
      form={form}
      name="to"
      label="Balances at the end of"
      placeholder="Any date"
      hint="Choose a statement's last day to check it against an account."
      isClearable
    />
  );
}

/** The filter of the balances, which has only `to`. */
export function BalanceDateAction({filters, onChange}) {
  return <FilterAction filters={filters} onChange={onChange} renderFields={renderFields} />;
}
