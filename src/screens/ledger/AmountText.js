import {StyleSheet} from 'react-native';
import {AppText} from '../../components';

/** An amount at the end of a row. It never wraps; the row's title gives way. */
export function AmountText(props) {
  return <AppText variant="emphasis" numberOfLines={1} style={styles.amount} {...props} />;
}

const styles = StyleSheet.create({amount: {flexShrink: 0, fontVariant: ['tabular-nums']}});
