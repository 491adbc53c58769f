import {ASSET_CONDITIONS} from '../../config/assetConditions';
import {listOptions} from '../../utils/options';

/** The `options` for the condition of `asset`, or of a new one, and a `hint` when one is missing. */
export function getConditionChoices(asset) {
  return asset?.assignedEmployeeId
    ? {
        options: listOptions(ASSET_CONDITIONS, ['good', 'repair']),
        hint: 'It can be retired once it is returned.',
      }
    : {options: listOptions(ASSET_CONDITIONS)};
}
