import {View} from 'react-native';
import {createStylesHook, SPACING} from '../theme';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {Glyph} from './Glyph';

/** Stands in for content that is empty, failed or refused. `action` is an optional `{label, onPress}`. */
export function MessageState({icon, title, message, action}) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.iconCircle}>
        <Glyph name={icon} size={28} />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText tone="secondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <ActionButton {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  state: {
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.section,
    paddingVertical: 48,
  },
  iconCircle: {
    width: 60,
    height: 60,
    borderRadius: 30,
    marginBottom: SPACING.medium,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.track,
  },
  text: {textAlign: 'center', maxWidth: 300},
  action: {marginTop: SPACING.large, minWidth: 140},
}));
