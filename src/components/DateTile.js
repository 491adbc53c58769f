import {View} from 'react-native';
import {createStylesHook, RADII} from '../theme';
import {formatCalendarDate} from '../utils/dates';
import {AppText} from './AppText';

/** The day of the month under its month, or under another date-fns `captionPattern`. Leads a row. */
export function DateTile({date, captionPattern = 'MMM'}) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <AppText variant="caption" tone="secondary" allowFontScaling={false}>
        {formatCalendarDate(date, captionPattern)}
      </AppText>
      <AppText variant="title" allowFontScaling={false} style={styles.day}>
        {formatCalendarDate(date, 'd')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  tile: {
    width: 40,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: palette.tones.neutral.tint,
  },
  day: {lineHeight: 19},
}));
