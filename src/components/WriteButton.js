import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../context/ServicesContext';
import {useWriteBlockReason} from '../hooks/useWriteBlockReason';
import {SPACING} from '../theme';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';

/**
 * An ActionButton that writes. It is disabled, and says why, on a read-only plan, offline when
 * `isOnlineOnly`, or with a `disabledReason` of the screen's own. A write that is already running
 * stays enabled offline, because it is being repeated.
 */
export function WriteButton({
  isOnlineOnly,
  allowsExpiredPlan,
  disabledReason,
  isDisabled,
  style,
  ...buttonProps
}) {
  const {isLoading} = buttonProps;
  const isOnline = useIsOnline();
  const reason =
    useWriteBlockReason({isOnlineOnly: isOnlineOnly && !isLoading, allowsExpiredPlan}) ??
    disabledReason;
  const note = reason ?? (isOnlineOnly && isLoading && !isOnline && 'Waiting for the connection…');
  return (
    <View style={[styles.container, style]}>
      {Boolean(note) && (
        <AppText variant="detail" tone="secondary" style={styles.reason}>
          {note}
        </AppText>
      )}
      <ActionButton {...buttonProps} isDisabled={Boolean(reason || isDisabled)} />
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: SPACING.small}, reason: {textAlign: 'center'}});
