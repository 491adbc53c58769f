import {StyleSheet, View} from 'react-native';
import {
  AppText,
  DateTile,
  InitialsAvatar,
  ListRow,
  StatusIndicator,
  SyncMarker,
} from '../../components';
import {LEAVE_STATUSES, LEAVE_TYPES} from '../../config/leave';
import {useTenant} from '../../context/TenantContext';
import {SPACING} from '../../theme';
import {formatDateRange} from '../../utils/dates';
import {formatDayCount} from '../../utils/dayCounts';
import {joinDetails} from '../../utils/text';

/** `variant` is "own" (no name), "queue" (no status, as all are pending) or "full". */
export function LeaveRow({request, variant, onPress}) {
  const {today} = useTenant();
  const {label, title} = LEAVE_TYPES[request.type];
  const dates = formatDateRange(request, today);
  const duration = request.isHalfDay ? 'Half day' : formatDayCount(request.days);
  const showsStatus = variant !== 'queue' || request.isPending;

  const identity =
    variant === 'own'
      ? {leading: <DateTile date={request.start} />, title, subtitle: dates}
      : {
          leading: <InitialsAvatar name={request.employeeName} />,
          title: request.employeeName ?? 'An employee',
          subtitle: joinDetails(label, dates),
        };

  const statusColumn = (
    <View style={styles.statusColumn}>
      <View style={styles.duration}>
        {request.isPending && <SyncMarker />}
        <AppText tone="secondary">{duration}</AppText>
      </View>
      <StatusIndicator {...LEAVE_STATUSES[request.status]} />
    </View>
  );

  return (
    <ListRow
      {...identity}
      trailing={showsStatus ? statusColumn : duration}
      hasChevron={!showsStatus}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  statusColumn: {alignItems: 'flex-end'},
  duration: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
});
