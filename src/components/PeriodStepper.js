import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../theme';
import {AppText} from './AppText';
import {IconAction} from './IconAction';
import {Touchable} from './Touchable';

/** Moves by one `unit`, such as "day". `onStep` receives −1 or 1, and `onPressTitle` may open a picker. */
export function PeriodStepper({unit, title, subtitle, onStep, onPressTitle, hasNext = true}) {
  const TitleArea = onPressTitle ? Touchable : View;
  return (
    <View style={styles.row}>
      <IconAction icon="chevron-left" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <TitleArea {...(onPressTitle && {onPress: () => onPressTitle()})} style={styles.titleArea}>
        <AppText variant="emphasis" aria-live="polite" style={styles.text}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" tone="secondary" style={styles.text}>
            {subtitle}
          </AppText>
        )}
      </TitleArea>
      <IconAction
        icon="chevron-right"
        label={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.small},
  titleArea: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADII.control,
  },
  text: {textAlign: 'center'},
});
