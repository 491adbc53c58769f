import {ListRow, PENDING_LABEL, RowGroup} from '../../components';
import {ASSET_CONDITIONS} from '../../config/assetConditions';
import {useIsOnline} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {useMemberNameLookup} from '../../services/api/directory';
import {formatInstant} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

function describeEvent({action, employeeName, condition}) {
  if (action === 'conditionChanged') {
    const conditionText = ASSET_CONDITIONS[condition].label.toLowerCase();
    return {title: `Marked as ${conditionText}`, icon: 'wrench-outline'};
  }
  return action === 'assigned'
    ? {title: `Assigned to ${employeeName}`, icon: 'account-arrow-right-outline'}
    : {title: `Returned by ${employeeName}`, icon: 'keyboard-return'};
}

/** Newest first. An asset that is known only from a list has no `history`. */
export function AssetHistory({asset}) {
  const {tenant, today} = useTenant();
  const getMemberName = useMemberNameLookup();
  const isOnline = useIsOnline();
  const describeOrigin = (instant, userId) =>
    joinDetails(getMemberName(userId), formatInstant(tenant, instant, today));

  return (
    <RowGroup
      title="History"
      footnote={isOnline ? undefined : "The history may be incomplete until you're back online."}>
      {[...(asset.history ?? [])].reverse().map(event => (
        <ListRow
          key={event.id}
          {...describeEvent(event)}
          subtitle={event.isPending ? PENDING_LABEL : describeOrigin(event.at, event.actorId)}
        />
      ))}
      <ListRow
        title="Added"
        icon="plus"
        subtitle={describeOrigin(asset.createdAt, asset.createdBy)}
      />
    </RowGroup>
  );
}
