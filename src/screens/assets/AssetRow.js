import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow, PENDING_LABEL, StatusIndicator, SyncMarker} from '../../components';
import {ASSET_CONDITIONS} from '../../config/assetConditions';
import {joinDetails} from '../../utils/text';
import {AssetIcon} from './AssetIcon';

function AssetRowContent({asset, showsHolder = true, isPressable = true}) {
  const navigation = useNavigation();
  const holder = asset.assignedEmployeeName ?? 'Unassigned';
  const condition = asset.condition !== 'good' && (
    <StatusIndicator {...ASSET_CONDITIONS[asset.condition]} />
  );
  return (
    <ListRow
      title={asset.name}
      subtitle={joinDetails(
        asset.tag,
        showsHolder ? holder : asset.category,
        asset.isPending && PENDING_LABEL,
      )}
      leading={<AssetIcon category={asset.category} />}
      trailing={asset.isPending ? <SyncMarker /> : condition}
      hasChevron={false}
      onPress={isPressable ? () => navigation.navigate('AssetDetail', {id: asset.id}) : undefined}
    />
  );
}

export const AssetRow = memo(AssetRowContent);
