import {View} from 'react-native';
import {AppText, IconTile, InitialsAvatar, ListRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {getModule} from '../../navigation/modules';
import {useMemberNameLookup} from '../../services/api/directory';
import {createStylesHook, SPACING} from '../../theme';
import {formatCalendarDate, getTenantDate, getTenantTime} from '../../utils/dates';
import {ITEM_KINDS} from './itemKinds';

function formatArrival(instant, {tenant, today}) {
  const date = getTenantDate(tenant, instant);
  return date === today ? getTenantTime(tenant, instant) : formatCalendarDate(date, 'd MMM');
}

export function InboxRow({item, onPress}) {
  const styles = useStyles();
  const tenantContext = useTenant();
  const actorName = useMemberNameLookup()(item.actorId) ?? 'A member';
  const {module, icon, describeItem, describeSummary} = ITEM_KINDS[item.kind];
  const textContext = {actorName, today: tenantContext.today};
  const {title, subtitle} = item.recordId
    ? describeItem(item, textContext)
    : describeSummary(textContext);
  const arrival = item.at && formatArrival(item.at, tenantContext);

  return (
    <ListRow
      aria-label={[!item.isRead && 'Unread', title, subtitle, arrival].filter(Boolean).join(', ')}
      title={title}
      titleStyle={item.isRead && styles.readTitle}
      subtitle={subtitle}
      leading={
        item.kind === 'leaveToApprove' ? (
          <InitialsAvatar name={item.employeeName} size={36} />
        ) : (
          <IconTile
            icon={icon ?? getModule(module).icon}
            tone={item.isRead ? 'neutral' : 'accent'}
          />
        )
      }
      trailing={
        <View style={styles.trailing}>
          {Boolean(arrival) && (
            <AppText variant="caption" tone="secondary">
              {arrival}
            </AppText>
          )}
          {!item.isRead && <View style={styles.unreadMarker} />}
        </View>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const useStyles = createStylesHook(palette => ({
  readTitle: {fontWeight: '400'},
  trailing: {alignItems: 'flex-end', gap: SPACING.small},
  unreadMarker: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: palette.tones.accent.marker,
  },
}));
