import {PRIORITY_LEVELS} from '../../config/priorities';
import {listOptions} from '../../utils/options';
import {SegmentField} from './SegmentField';

/** Holds `priority`. Takes the props of SegmentField. */
export function PriorityField(props) {
  return (
    <SegmentField
      name="priority"
      label="Priority"
      options={listOptions(PRIORITY_LEVELS)}
      {...props}
    />
  );
}
