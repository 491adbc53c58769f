import {DateField} from './DateField';

function findEndDateProblem(to, {from}) {
  return from && to < from ? "This can't be before the From date." : undefined;
}

/** The optional `from` and `to` dates of a filter. */
export function DateRangeFields({form}) {
  return (
    <>
      <DateField form={form} name="from" label="From" placeholder="Any date" isClearable />
      <DateField
        form={form}
        name="to"
        label="To"
        placeholder="Any date"
        isClearable
        validate={findEndDateProblem}
      />
    </>
  );
}
