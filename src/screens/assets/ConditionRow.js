import {useState} from 'react';
import {ChoiceSheet, StatusIndicator, ValueRow} from '../../components';
import {ASSET_CONDITIONS} from '../../config/assetConditions';
import {useTenant} from '../../context/TenantContext';
import {useAssetWrites} from '../../services/api/assets';
import {notifyError} from '../../utils/notifications';
import {getConditionChoices} from './getConditionChoices';

/** The asset's condition, which an editor changes in place. */
export function ConditionRow({asset}) {
  const {hasPermission, isReadOnly} = useTenant();
  const {updateAsset} = useAssetWrites();
  const [isChoosing, setIsChoosing] = useState(false);
  const isEditable = hasPermission('assets:edit') && !isReadOnly;
  const {options, hint} = getConditionChoices(asset);

  function changeCondition({value: condition}) {
    if (condition !== asset.condition) {
      updateAsset(asset, {condition}).catch(notifyError);
    }
  }

  return (
    <>
      <ValueRow label="Condition" onPress={isEditable ? () => setIsChoosing(true) : undefined}>
        <StatusIndicator {...ASSET_CONDITIONS[asset.condition]} />
      </ValueRow>
      {isChoosing && (
        <ChoiceSheet
          title="Condition"
          subtitle={hint}
          options={options}
          value={asset.condition}
          onSelect={changeCondition}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
