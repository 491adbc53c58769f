import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {AppText} from './AppText';
import {InitialsAvatar} from './InitialsAvatar';

/** The top of a detail screen: initials or another `picture`, name and subtitle, with a status as `children`. */
export function IdentityHeader({name, subtitle, picture, isOrganisation = false, children}) {
  return (
    <View style={styles.header}>
      {picture ?? <InitialsAvatar name={name} size={64} isSquare={isOrganisation} />}
      <AppText role="heading" variant="subheading" style={[styles.text, styles.name]}>
        {name}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="detail" tone="secondary" style={styles.text}>
          {subtitle}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: 2},
  text: {textAlign: 'center', maxWidth: '100%'},
  name: {marginTop: SPACING.tiny},
});
