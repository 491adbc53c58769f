import {StyleSheet, View} from 'react-native';
import {AppText, StatusIndicator} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {SPACING} from '../../theme';
import {formatAmount} from '../../utils/amounts';
import {RUN_STATUSES} from './runStatuses';

const MAX_HERO_LENGTH = 13;

/** The large amount at the top of a run or a payslip. */
export function PayHeadline({caption, amount, status}) {
  const text = formatAmount(amount, useTenant().tenant);
  return (
    <View style={styles.headline}>
      <AppText variant="detail" tone="secondary" style={styles.caption}>
        {caption}
      </AppText>
      <AppText
        variant={text.length > MAX_HERO_LENGTH ? 'heading' : 'hero'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {text}
      </AppText>
      <StatusIndicator {...RUN_STATUSES[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {alignItems: 'center', gap: 2, paddingVertical: SPACING.tiny},
  caption: {textAlign: 'center'},
});
