import {Pressable, View} from 'react-native';
import {useIsNarrow} from '../hooks/useIsNarrow';
import {createStylesHook, MIN_TARGET_SIZE, RADII, SPACING} from '../theme';
import {AppText} from './AppText';

const MIN_EQUAL_SEGMENT_WIDTH = 90;

/** `options` are `{value, label}`. With `isRadioGroup` it is a form's choice and not a view switch. */
export function SegmentedTabs({label, options, value, onChange, isRadioGroup = false}) {
  const styles = useStyles();
  const isSizedByLabel = useIsNarrow(options.length * MIN_EQUAL_SEGMENT_WIDTH);
  return (
    <View role={isRadioGroup ? 'radiogroup' : 'tablist'} aria-label={label} style={styles.row}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        const stateProps = isRadioGroup
          ? {role: 'radio', 'aria-checked': isSelected}
          : {role: 'tab', 'aria-selected': isSelected};
        return (
          <Pressable
            key={option.label}
            {...stateProps}
            onPress={() => onChange(option.value)}
            style={[styles.target, isSizedByLabel && styles.labelSizedTarget]}>
            {({pressed}) => (
              <View
                style={[styles.segment, pressed && styles.pressed, isSelected && styles.selected]}>
                <AppText
                  variant="label"
                  tone={isSelected ? 'primary' : 'secondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}>
                  {option.label}
                </AppText>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

// The track is drawn smaller than the touch targets.
const useStyles = createStylesHook(palette => ({
  row: {flexDirection: 'row', paddingHorizontal: 2},
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: RADII.control,
    backgroundColor: palette.track,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 5,
  },
  labelSizedTarget: {flexBasis: 'auto', minWidth: MIN_TARGET_SIZE},
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.control - 2,
  },
  pressed: {backgroundColor: palette.pressed},
  selected: {backgroundColor: palette.trackThumb, boxShadow: `0 1px 2px ${palette.pressed}`},
}));
