import {Fragment} from 'react';
import {View} from 'react-native';
import {createStylesHook, SPACING} from '../theme';
import {groupDigits} from '../utils/amounts';
import {AppText} from './AppText';
import {Surface} from './Surface';
import {Touchable} from './Touchable';

const LONG_VALUE_LENGTH = 7;

function formatFigure(value) {
  return Number.isInteger(value) ? groupDigits(value) : String(value ?? '–');
}

/** `figures` are `{label, value, tone?, onPress?}`. A value that did not load shows as a dash. */
export function FigureStrip({figures}) {
  const styles = useStyles();
  const hasLongValue = figures.some(({value}) => formatFigure(value).length > LONG_VALUE_LENGTH);
  return (
    <Surface style={styles.strip}>
      {figures.map(({label, value, tone, onPress}, index) => {
        const Container = onPress ? Touchable : View;
        return (
          <Fragment key={label}>
            {index > 0 && <View style={styles.divider} />}
            <Container
              accessible
              {...(onPress && {onPress: () => onPress()})}
              style={styles.figure}>
              <AppText
                variant={hasLongValue ? 'emphasis' : 'figure'}
                tone={value ? tone : undefined}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {formatFigure(value)}
              </AppText>
              <AppText variant="caption" tone="secondary" style={styles.label}>
                {label}
              </AppText>
            </Container>
          </Fragment>
        );
      })}
    </Surface>
  );
}

const useStyles = createStylesHook(palette => ({
  strip: {flexDirection: 'row'},
  figure: {flex: 1, alignItems: 'center', paddingHorizontal: SPACING.tiny, paddingVertical: 10},
  divider: {width: 1, marginVertical: SPACING.medium, backgroundColor: palette.hairline},
  label: {textAlign: 'center'},
}));
