import {View} from 'react-native';
import {AppText, FieldFrame, Touchable, useField} from '../../components';
import {createStylesHook, MIN_TARGET_SIZE, RADII, SPACING} from '../../theme';
import {abbreviateWeekday, WEEKDAY_NAMES} from '../../utils/workWeek';

export function WorkWeekField({form}) {
  const styles = useStyles();
  const {value, onChange, errorMessage} = useField({form, name: 'workWeek', isRequired: true});

  function toggleDay(dayNumber) {
    onChange(
      value.includes(dayNumber)
        ? value.filter(other => other !== dayNumber)
        : [...value, dayNumber].sort(),
    );
  }

  return (
    <FieldFrame
      label="Work week"
      hint="Leave, absence and payroll count these days."
      errorMessage={errorMessage && 'Choose at least one day.'}>
      <View style={styles.days}>
        {WEEKDAY_NAMES.map((dayName, index) => {
          const isChecked = value.includes(index + 1);
          return (
            <Touchable
              key={dayName}
              role="checkbox"
              aria-label={dayName}
              aria-checked={isChecked}
              onPress={() => toggleDay(index + 1)}
              style={[styles.day, isChecked && styles.checkedDay]}>
              <AppText variant="label" tone={isChecked ? 'onFill' : 'secondary'}>
                {abbreviateWeekday(index + 1)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(palette => ({
  days: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny},
  day: {
    minWidth: 47,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
  checkedDay: {borderColor: palette.accentFill, backgroundColor: palette.accentFill},
}));
