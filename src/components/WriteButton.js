import {StyleSheet, View} from 'react-native';
import {useWriteBlockReason} from '../hooks/useWriteBlockReason';
import {SPACING} from '../theme';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';

/**
 * An ActionButton that writes. It is disabled, and says why, on a read-only plan, offline when
 * `isOnlineOnly`, or with a `disabledReason` of the screen's own.
 */
export function WriteButton({
  isOnlineOnly,
  allowsExpiredPlan,
  disabledReason,
  isDisabled,
  style,
  ...buttonProps
}) {
  const reason = useWriteBlockReason({isOnlineOnly, allowsExpiredPlan}) ?? disabledReason;
  return (
    <View style={[styles.container, style]}>
      {Boolean(reason) && (
        <AppText variant="detail" tone="secondary" style={styles.reason}>
          {reason}
        </AppText>
      )}
      <ActionButton {...buttonProps} isDisabled={Boolean(reason || isDisabled)} />
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: SPACING.small}, reason: {textAlign: 'center'}});
