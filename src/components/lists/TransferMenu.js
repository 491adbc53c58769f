import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {canImport} from '../../config/imports';
import {usePlatformAdapters} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useExportDownload} from '../../services/api/exports';
import {MIN_TARGET_SIZE} from '../../theme';
import {OverflowMenu} from '../sheets/OverflowMenu';

/**
 * A list screen's "more" menu: `actions`, then Export and, where the role may, Import.
 * Pass the `list` from useListQuery or, where the screen does not hold it, `collection` and `filters`.
 * @param {{list?: object, collection?: string, filters?: object, exportLabel?: string, actions?: object[]}} props
 */
export function TransferMenu({
  list,
  collection = list.collection.name,
  filters = list?.filters ?? {},
  exportLabel = 'Export this list',
  actions = [],
}) {
  const navigation = useNavigation();
  const tenantContext = useTenant();
  const {fileSharing} = usePlatformAdapters();
  const downloadExport = useExportDownload();
  const [exportList, isExporting] = useAsyncAction(async () =>
    fileSharing.shareFile(await downloadExport(collection, filters)),
  );

  if (isExporting) {
    return <ActivityIndicator aria-label="Preparing the export" size={20} style={styles.spinner} />;
  }
  return (
    <OverflowMenu
      actions={[
        ...actions,
        {
          label: exportLabel,
          icon: 'tray-arrow-up',
          isWrite: false,
          isOnlineOnly: true,
          onPress: exportList,
        },
        canImport(tenantContext, collection) && {
          label: 'Import from a spreadsheet',
          icon: 'tray-arrow-down',
          isOnlineOnly: true,
          onPress: () => navigation.navigate('Import', {collection}),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({spinner: {width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE}});
