import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {createStylesHook, RADII, SPACING} from '../theme';
import {showActiveToast} from '../utils/notifications';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {TextAction} from './TextAction';

const HEADER_CLEARANCE = 58;
const FOOTER_CLEARANCE = 88;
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
  const insets = useSafeAreaInsets();
  // A sheet has a host of its own, whose toast moves to the host below when the sheet closes.
  useEffect(() => showActiveToast, []);
  return (
    <Toast
      config={TOAST_RENDERERS}
      topOffset={insets.top + HEADER_CLEARANCE}
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
    />
  );
}

const useStyles = createStylesHook(palette => ({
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
  // A toast slides in over the footer, where it must not take a tap meant for the button below.
  passiveCard: {pointerEvents: 'none'},
  errorCard: {backgroundColor: palette.dangerFill},
  message: {flexShrink: 1, fontWeight: '500'},
  action: {marginVertical: -SPACING.medium, marginRight: -SPACING.medium},
}));
