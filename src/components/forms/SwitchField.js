import {RowGroup} from '../RowGroup';
import {SwitchRow} from '../SwitchRow';
import {useField} from './useField';

export function SwitchField({form, name, label, hint}) {
  const {value, onChange, errorMessage} = useField({form, name});
  return (
    <RowGroup footnote={errorMessage}>
      <SwitchRow title={label} subtitle={hint} isOn={Boolean(value)} onChange={onChange} />
    </RowGroup>
  );
}
