import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {AppText} from './AppText';
import {TextAction} from './TextAction';

/** `action` is an optional `{label, onPress}` shown at the right. */
export function SectionTitle({title, action}) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" tone="secondary" style={styles.title}>
        {title}
      </AppText>
      {action && <TextAction {...action} variant="label" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.tiny,
    paddingBottom: SPACING.small,
  },
  title: {flex: 1},
  // The touch target overflows the row, so that an action does not move the title.
  action: {marginVertical: -13, marginRight: -SPACING.medium},
});
