import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';

/** Lays buttons side by side at equal widths. */
export function ButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.small},
  cell: {flex: 1},
});
