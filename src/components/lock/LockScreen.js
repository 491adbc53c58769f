import {useEffect} from 'react';
import {BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppLock} from '../../context/AppLockContext';
import {useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore} from '../../hooks/useStore';
import {createStylesHook, LAUNCH_MARK_SIZE, SPACING} from '../../theme';
import {ActionButton} from '../ActionButton';
import {AppText} from '../AppText';
import {BrandMark} from '../BrandMark';
import {InlineNote} from '../InlineNote';
import {WriteButton} from '../WriteButton';
import {LOCK_MESSAGES} from './lockMessages';

/** Keeps the keyboard and Android's back button from acting on the hidden screen. */
function useBlockedInput() {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      }).remove;
    }
  }, []);
}

function UnlockActions() {
  const styles = useStyles();
  const {store, unlockApp} = useAppLock();
  const {isPrompting, promptResult} = useStore(store);
  // The auth session's sign-out keeps the write queue, which then waits for the same user.
  const [signOut, isSigningOut] = useAsyncAction(useServices().authSession.signOut);
  const problem = LOCK_MESSAGES[promptResult];
  useBlockedInput();

  return (
    <View style={styles.actions}>
      {Boolean(problem) && <InlineNote tone="danger" message={problem} />}
      <ActionButton
        label="Unlock"
        icon="lock-open-outline"
        isLoading={isPrompting}
        onPress={unlockApp}
      />
      <WriteButton
        label="Sign in again"
        variant="secondary"
        isOnlineOnly
        allowsExpiredPlan
        isLoading={isSigningOut}
        onPress={signOut}
      />
      <AppText variant="detail" tone="secondary" style={styles.text}>
        Signing in again keeps changes that are waiting to sync.
      </AppText>
    </View>
  );
}

/** Shows only the brand mark while the content is hidden but not locked. */
export function LockScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLocked = useStore(useAppLock().store, state => state.isLocked);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.screen,
        isLocked && {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <ScrollView contentContainerStyle={styles.identity}>
        <BrandMark size={LAUNCH_MARK_SIZE} />
        {isLocked && (
          <>
            <AppText role="heading" variant="heading" style={[styles.text, styles.title]}>
              Firmstead is locked
            </AppText>
            <AppText tone="secondary" style={styles.text}>
              Unlock with your fingerprint, face or passcode.
            </AppText>
          </>
        )}
      </ScrollView>
      {isLocked && <UnlockActions />}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: {backgroundColor: palette.card},
  identity: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    padding: SPACING.page,
  },
  title: {marginTop: SPACING.large},
  text: {textAlign: 'center'},
  actions: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.section,
    paddingBottom: SPACING.section,
  },
}));
