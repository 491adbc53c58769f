import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from '../AppText';
import {InitialsAvatar} from '../InitialsAvatar';

/** Initials beside a name and a `subtitle`, as the `header` of a sheet about one person. */
export function PersonHeading({name, subtitle}) {
  return (
    <View style={styles.row}>
      <InitialsAvatar name={name} size={44} />
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <AppText variant="detail" tone="secondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingVertical: SPACING.tiny,
  },
  text: {flex: 1},
});
