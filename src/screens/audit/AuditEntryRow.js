import {AppText, IconTile, ListRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {getTenantTime} from '../../utils/dates';
import {formatCount, joinDetails} from '../../utils/text';
import {AUDIT_ACTIONS} from './auditLabels';
import {describeAction, describeChanges} from './describeAuditEntry';
import {useActorName} from './useActorName';

const MAX_PREVIEW_COUNT = 2;

export function AuditEntryRow({entry, onPress}) {
  const {tenant} = useTenant();
  const actorName = useActorName(entry);
  const {icon, tone} = AUDIT_ACTIONS[entry.action];
  const changes = entry.action === 'update' ? describeChanges(entry, tenant) : [];
  const hiddenCount = changes.length - MAX_PREVIEW_COUNT;

  return (
    <ListRow
      title={describeAction(entry)}
      subtitle={
        <>
          {changes.slice(0, MAX_PREVIEW_COUNT).map(({label, from, to}, index) => (
            <AppText key={index} variant="detail" numberOfLines={2}>
              {`${label}: ${from} → ${to}`}
            </AppText>
          ))}
          <AppText variant="detail" tone="secondary">
            {joinDetails(
              actorName,
              getTenantTime(tenant, entry.at),
              hiddenCount > 0 && formatCount(hiddenCount, 'more change'),
            )}
          </AppText>
        </>
      }
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
