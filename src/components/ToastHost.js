import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useKeyboardInset} from '../hooks/useKeyboardInset';
import {createStylesHook, RADII, SPACING} from '../theme';
import {showActiveToast} from '../utils/notifications';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {useFooterHeight} from './layout/Footer';
import {TextAction} from './TextAction';

const HEADER_CLEARANCE = 58;
/** Clears the tab bar, which is not a Footer. */
const MIN_BOTTOM_CLEARANCE = 72;
const ICONS = {success: 'check-circle', info: 'cloud-upload-outline', error: 'alert-circle'};

function ToastCard({type, text1, props: {action}, isVisible, hide}) {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  function runAction() {
    hide();
    action.onPress();
  }
  return (
    <View
      role="status"
      style={[styles.card, type === 'error' && styles.errorCard, !action && styles.passiveCard]}>
      <Glyph name={ICONS[type]} size={20} tone="onFill" />
      <AppText variant="detail" tone="onFill" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <TextAction
          label={action.label}
          onPress={runAction}
          variant="label"
          tone="onFill"
          style={styles.action}
        />
      )}
    </View>
  );
}

const TOAST_RENDERERS = Object.fromEntries(
  Object.keys(ICONS).map(type => [type, props => <ToastCard {...props} />]),
);

/** The host that mounted last is the one that shows toasts. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [keyboardInset, handleLayout] = useKeyboardInset();
  const footerHeight = useFooterHeight();
  const paddingBottom =
    (keyboardInset || insets.bottom) + Math.max(footerHeight, MIN_BOTTOM_CLEARANCE);
  // A sheet has a host of its own, whose toast moves to the host below when the sheet closes.
  useEffect(() => showActiveToast, []);
  return (
    <View
      testID="toast-host"
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, styles.host, {paddingBottom}]}>
      <View style={styles.toastArea}>
        <Toast
          config={TOAST_RENDERERS}
          topOffset={insets.top + HEADER_CLEARANCE}
          bottomOffset={SPACING.large}
          avoidKeyboard={false}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  host: {pointerEvents: 'box-none'},
  // Clips a toast that slides in from below, so that it never passes over the footer.
  toastArea: {flex: 1, overflow: 'hidden', pointerEvents: 'box-none'},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    marginHorizontal: SPACING.large,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
    borderRadius: RADII.surface,
    backgroundColor: palette.bannerFill,
    boxShadow: `0 6px 16px -4px ${palette.scrim}`,
  },
  // A toast without an action must not take a tap that is meant for the row under it.
  passiveCard: {pointerEvents: 'none'},
  errorCard: {backgroundColor: palette.dangerFill},
  message: {flexShrink: 1, fontWeight: '500'},
  action: {marginVertical: -SPACING.medium, marginRight: -SPACING.medium},
}));
