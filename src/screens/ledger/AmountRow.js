import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '../../components';
import {SPACING} from '../../theme';

/** A title beside its amount, which is never cut short. `details` and `children` take the full width below. */
export function AmountRow({title, amountText, tone, details, onPress, children}) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="emphasis" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="emphasis" tone={tone} style={styles.amount}>
          {amountText}
        </AppText>
      </View>
      {Boolean(details) && (
        <AppText variant="detail" tone="secondary" numberOfLines={2}>
          {details}
        </AppText>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: 2,
    minHeight: 52,
    paddingHorizontal: SPACING.large,
    paddingVertical: 10,
  },
  heading: {flexDirection: 'row', gap: SPACING.medium},
  title: {flex: 1},
  amount: {fontVariant: ['tabular-nums']},
});
