import {InlineNote, RowGroup, ShowMoreRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAssetsQuery} from '../../services/api/assets';
import {AssetRow} from './AssetRow';

/**
 * The assets that an employee holds. Renders nothing without assets:view, or when there are none.
 * In a sheet, pass `isPressable={false}`: the sheet would cover the asset's screen.
 */
export function HeldAssets({employeeId, title = 'Assets', isPressable = true}) {
  const isEnabled = useTenant().hasPermission('assets:view');
  const list = useAssetsQuery({assignedEmployeeId: employeeId}, {isEnabled});

  if (!isEnabled) {
    return null;
  }
  if (list.status === 'offline' || list.status === 'failed') {
    return <InlineNote tone="neutral" message="Couldn't check which assets this employee holds." />;
  }
  return (
    <RowGroup title={title}>
      {list.data?.map(asset => (
        <AssetRow key={asset.id} asset={asset} showsHolder={false} isPressable={isPressable} />
      ))}
      {list.hasNextPage && <ShowMoreRow onPress={list.loadNextPage} />}
    </RowGroup>
  );
}
