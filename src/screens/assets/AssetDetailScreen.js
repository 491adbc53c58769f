import {StyleSheet, View} from 'react-native';
import {
  AppText,
  CustomValueGroup,
  FallbackPage,
  Page,
  PendingNote,
  RecordActions,
  RowGroup,
  ScrollBody,
  TextBlock,
  ValueRow,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAssetQuery, useAssetWrites} from '../../services/api/assets';
import {SPACING} from '../../theme';
import {hasFullAccess} from '../../utils/permissions';
import {AssetHistory} from './AssetHistory';
import {AssetIcon} from './AssetIcon';
import {ConditionRow} from './ConditionRow';
import {HolderActions} from './HolderActions';

export function AssetDetailScreen({navigation, route}) {
  const tenantContext = useTenant();
  const {hasPermission} = tenantContext;
  const query = useAssetQuery(route.params.id);
  const {deleteAsset} = useAssetWrites();
  const asset = query.data;

  if (!asset) {
    return <FallbackPage title="Asset" query={query} />;
  }

  const holderId = asset.assignedEmployeeId;
  const canEdit = hasPermission('assets:edit');
  const canOpenHolder = holderId && hasFullAccess(tenantContext, 'employees:view');

  return (
    <Page
      title="Asset"
      actions={
        <RecordActions
          recordId={asset.id}
          recordName={asset.name}
          formRoute="AssetForm"
          canEdit={canEdit}
          canDelete={hasPermission('assets:delete')}
          deletion={{
            noun: 'asset',
            message: 'It will be deleted for everyone, with its history.',
            disabledReason: holderId ? 'It has to be returned first.' : undefined,
            deleteRecord: () => deleteAsset(asset),
          }}
        />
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
          <ConditionRow asset={asset} />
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
