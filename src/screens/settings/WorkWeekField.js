import {View} from 'react-native';
import {AppText, FieldFrame, Touchable, useField} from '../../components';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {createStylesHook, MIN_TARGET_SIZE, RADII, SPACING} from '../../theme';
import {abbreviateWeekday, WEEKDAY_NAMES} from '../../utils/workWeek';

/** Seven touch targets, their gaps and the page's margins. */
const MIN_WIDTH_FOR_ONE_ROW = 7 * MIN_TARGET_SIZE + 6 * SPACING.tiny + 2 * SPACING.large;

export function WorkWeekField({form}) {
  const styles = useStyles();
  const hasTwoRows = useIsNarrow(MIN_WIDTH_FOR_ONE_ROW);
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
              style={[
                styles.day,
                hasTwoRows && styles.dayInTwoRows,
                isChecked && styles.checkedDay,
              ]}>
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
    flexGrow: 1,
    flexBasis: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
  dayInTwoRows: {flexBasis: '22%'},
  checkedDay: {borderColor: palette.accentFill, backgroundColor: palette.accentFill},
}));
