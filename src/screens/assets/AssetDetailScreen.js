import {StyleSheet, View} from 'react-native';
import {
  AppText,
  CustomValueGroup,
  EditAction,
  FallbackPage,
  OverflowMenu,
  Page,
  PendingNote,
  RowGroup,
  ScrollBody,
  StatusIndicator,
  TextBlock,
  ValueRow,
} from '../../components';
import {ASSET_CONDITIONS} from '../../config/assetConditions';
import {useTenant} from '../../context/TenantContext';
import {useDeleteAction} from '../../hooks/useDeleteAction';
import {useHistoryAction} from '../../hooks/useHistoryAction';
import {useAssetQuery, useAssetWrites} from '../../services/api/assets';
import {SPACING} from '../../theme';
import {hasFullAccess} from '../../utils/permissions';
import {AssetHistory} from './AssetHistory';
import {AssetIcon} from './AssetIcon';
import {HolderActions} from './HolderActions';

export function AssetDetailScreen({navigation, route}) {
  const tenantContext = useTenant();
  const {hasPermission} = tenantContext;
  const query = useAssetQuery(route.params.id);
  const {deleteAsset} = useAssetWrites();
  const asset = query.data;
  const historyAction = useHistoryAction(route.params.id, asset?.name);
  const deleteAction = useDeleteAction({
    noun: 'asset',
    message: 'It will be deleted for everyone, with its history.',
    deleteRecord: () => deleteAsset(asset),
  });

  if (!asset) {
    return <FallbackPage title="Asset" query={query} />;
  }

  const holderId = asset.assignedEmployeeId;
  const canEdit = hasPermission('assets:edit');
  const canOpenHolder = holderId && hasFullAccess(tenantContext, 'employees:view');
  const disabledReason = holderId ? 'It has to be returned first.' : undefined;

  return (
    <Page
      title="Asset"
      actions={
        <>
          {canEdit && (
            <EditAction onPress={() => navigation.navigate('AssetForm', {id: asset.id})} />
          )}
          <OverflowMenu
            actions={[
              historyAction,
              hasPermission('assets:delete') && {...deleteAction, disabledReason},
            ]}
          />
        </>
      }
      footer={canEdit && <HolderActions asset={asset} />}>
      <ScrollBody onRefresh={query.refetch}>
        <View style={styles.identity}>
          <AssetIcon category={asset.category} size={64} />
          <AppText role="heading" variant="subheading" selectable style={styles.name}>
            {asset.name}
          </AppText>
        </View>
        <PendingNote record={asset} />
        <RowGroup>
          <ValueRow
            label="Held by"
            value={asset.assignedEmployeeName}
            placeholder="Unassigned"
            onPress={
              canOpenHolder
                ? () => navigation.navigate('EmployeeDetail', {id: holderId})
                : undefined
            }
          />
          <ValueRow label="Condition">
            <StatusIndicator {...ASSET_CONDITIONS[asset.condition]} />
          </ValueRow>
          <ValueRow label="Tag" value={asset.tag} />
          <ValueRow label="Category" value={asset.category} />
          <ValueRow label="Serial number" value={asset.serialNumber} />
        </RowGroup>
        <CustomValueGroup collection="assets" record={asset} />
        <TextBlock title="Notes" text={asset.notes} />
        <AssetHistory asset={asset} />
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: SPACING.small},
  name: {textAlign: 'center'},
});
