import {StyleSheet, View} from 'react-native';
import {
  AppText,
  FractionBar,
  RowSeparator,
  StatusIndicator,
  Surface,
  ValueRow,
} from '../../components';
import {PLANS} from '../../config/plans';
import {SPACING} from '../../theme';
import {formatCalendarDate} from '../../utils/dates';
import {describePlanStatus, describeSeats, hasFreeSeat} from '../../utils/planStatus';

export function PlanSummary({subscription}) {
  const {plan, planStatus, planExpiresOn, seatsUsed, seatLimit} = subscription;
  return (
    <Surface>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading">
            {PLANS[plan].label}
          </AppText>
          <StatusIndicator {...describePlanStatus(subscription)} />
        </View>
        <FractionBar
          aria-hidden
          fraction={seatsUsed / seatLimit}
          tone={hasFreeSeat(subscription) ? 'accent' : 'warning'}
        />
        <AppText variant="detail" tone="secondary">
          {describeSeats(subscription)} used, invites included
        </AppText>
      </View>
      <RowSeparator />
      <ValueRow
        label={planStatus === 'active' ? 'Ends' : 'Ended'}
        value={planExpiresOn ? formatCalendarDate(planExpiresOn) : 'Never'}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.small, padding: SPACING.large},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
    marginBottom: SPACING.tiny,
  },
});
