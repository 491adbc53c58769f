import {StyleSheet} from 'react-native';
import {AppText, Surface} from '../../components';

const MAX_HERO_LENGTH = 13;

/** The main amount of a screen. `amountText` is formatted. */
export function AmountCard({label, amountText, tone}) {
  return (
    <Surface accessible isPadded style={styles.card}>
      <AppText variant="detail" tone="secondary" numberOfLines={1}>
        {label}
      </AppText>
      <AppText
        variant={amountText.length > MAX_HERO_LENGTH ? 'figure' : 'hero'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {amountText}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({card: {alignItems: 'center'}});
