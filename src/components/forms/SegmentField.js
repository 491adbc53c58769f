import {SegmentedTabs} from '../SegmentedTabs';
import {FieldFrame} from './FieldFrame';
import {useField} from './useField';

/** One of two to four short `options`, all visible at once. `noneLabel` adds a first one for null. */
export function SegmentField({form, name, label, hint, options, noneLabel, isRequired}) {
  const {value, onChange, errorMessage} = useField({form, name, isRequired});
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <SegmentedTabs
        isRadioGroup
        label={label}
        options={noneLabel ? [{value: null, label: noneLabel}, ...options] : options}
        value={value ?? null}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
