import {useTenant} from '../../context/TenantContext';
import {useTenantApi} from './hooks/useTenantApi';

const FILE_TITLES = {accounts: 'customers'};

/** Returns `downloadExport(collectionName, filters)`, which saves the list as CSV and resolves with the file. */
export function useExportDownload() {
  const {downloadFile} = useTenantApi();
  const {today} = useTenant();

  return (collectionName, filters) =>
    downloadFile({
      path: `/exports/${collectionName}`,
      query: Object.fromEntries(
        Object.entries(filters).filter(([name, value]) => name !== 'limit' && value !== ''),
      ),
      fileName: `${FILE_TITLES[collectionName] ?? collectionName}-${today}.csv`,
    });
}
