import {listOptions} from '../../utils/options';
import {ChoiceField} from '../forms/ChoiceField';

/** The `status` filter. `statuses` maps each value to `{label}`. */
export function StatusFilterField({form, statuses}) {
  return (
    <ChoiceField
      form={form}
      name="status"
      label="Status"
      noneLabel="Any"
      options={listOptions(statuses)}
    />
  );
}
