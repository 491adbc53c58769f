import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  AppText,
  Glyph,
  InlineNote,
  NoEmployeeRecordCard,
  SkeletonRows,
  Surface,
  ToneBadge,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {useWriteBlockReason} from '../../hooks/useWriteBlockReason';
import {useOwnRecordsTodayQuery} from '../../services/api/attendance';
import {SPACING} from '../../theme';
import {describeToday} from './describeToday';
import {useCheckInAction} from './useCheckInAction';

function CheckInCard() {
  const {tenant} = useTenant();
  const now = useCurrentMinute();
  const blockReason = useWriteBlockReason();
  const {status, records, day} = useOwnRecordsTodayQuery();
  const openRecord = records.find(record => !record.checkOut);
  const {recordTap, isRecording, isLocating, locationNote} = useCheckInAction(openRecord);

  if (status === 'loading') {
    return <SkeletonRows rowCount={1} />;
  }
  const {icon, tone, title, detail, badges, isCheckInExpected} = describeToday({
    status,
    records,
    openRecord,
    day,
    tenant,
    now,
  });

  return (
    <Surface style={styles.card}>
      <View style={styles.row}>
        <Glyph name={icon} size={24} tone={tone} />
        <View aria-live="polite" style={styles.text}>
          <AppText variant="emphasis">{title}</AppText>
          <AppText variant="detail" tone="secondary">
            {isLocating ? 'Finding your location…' : (blockReason ?? detail)}
          </AppText>
        </View>
        <ActionButton
          label={openRecord ? 'Check out' : 'Check in'}
          variant={isCheckInExpected ? 'primary' : 'secondary'}
          isCompact
          isDisabled={Boolean(blockReason)}
          isLoading={isRecording}
          onPress={recordTap}
        />
      </View>
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map(badge => (
            <ToneBadge key={badge.label} {...badge} />
          ))}
        </View>
      )}
      {Boolean(locationNote) && <InlineNote {...locationNote} />}
    </Surface>
  );
}

/** Checks the member in and out with one tap. Renders nothing without "attendance:create". */
export function TodayCard() {
  const {employeeId, hasPermission} = useTenant();
  if (!hasPermission('attendance:create')) {
    return null;
  }
  return employeeId ? <CheckInCard /> : <NoEmployeeRecordCard purpose="check in" />;
}

const styles = StyleSheet.create({
  card: {gap: SPACING.small, padding: SPACING.medium},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
  text: {flex: 1},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny},
});
