import {View} from 'react-native';
import {AppText, RowSeparator, StatusIndicator, Surface, ValueRow} from '../../components';
import {PLANS} from '../../config/plans';
import {createStylesHook, SPACING, usePalette} from '../../theme';
import {formatDate} from '../../utils/dates';
import {describePlanStatus, describeSeats} from './planStatus';

function SeatMeter({seatsUsed, seatLimit}) {
  const styles = useStyles();
  const {tones} = usePalette();
  const fill = {
    width: `${Math.min(seatsUsed / seatLimit, 1) * 100}%`,
    backgroundColor: tones[seatsUsed < seatLimit ? 'accent' : 'warning'].marker,
  };
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, fill]} />
    </View>
  );
}

export function PlanSummary({subscription}) {
  const styles = useStyles();
  const {plan, planStatus, planExpiresOn} = subscription;
  return (
    <Surface>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading">
            {PLANS[plan].label}
          </AppText>
          <StatusIndicator {...describePlanStatus(subscription)} />
        </View>
        <SeatMeter {...subscription} />
        <AppText variant="detail" tone="secondary">
          {describeSeats(subscription)} used, invites included
        </AppText>
      </View>
      <RowSeparator />
      <ValueRow
        label={planStatus === 'active' ? 'Ends' : 'Ended'}
        value={planExpiresOn ? formatDate(planExpiresOn) : 'Never'}
      />
    </Surface>
  );
}

const useStyles = createStylesHook(palette => ({
  summary: {gap: SPACING.small, padding: SPACING.large},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
    marginBottom: SPACING.tiny,
  },
  track: {height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.track},
  fill: {height: 6, minWidth: 6, borderRadius: 3},
}));
