import {StyleSheet} from 'react-native';
import {AppText, ListRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {formatAmount} from '../../utils/amounts';

/** A ListRow that ends in `amount`. */
export function PayRow({amount, ...rowProps}) {
  const {tenant} = useTenant();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <AppText variant="emphasis" style={styles.amount}>
          {formatAmount(amount, tenant)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  amount: {maxWidth: '55%', textAlign: 'right', fontVariant: ['tabular-nums']},
});
