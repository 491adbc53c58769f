import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';

/** A field's label above its control, and its error or hint below. */
export function FieldFrame({label, hint, errorMessage, children}) {
  return (
    <View style={styles.frame}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      {children}
      {Boolean(errorMessage || hint) && (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="detail"
          tone={errorMessage ? 'danger' : 'secondary'}>
          {errorMessage || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({frame: {gap: 6}});
