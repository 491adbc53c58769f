import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {
  ActionButton,
  AppText,
  Banner,
  BrandMark,
  Footer,
  Glyph,
  InlineNote,
} from '../../components';
import {useIsOnline, useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore} from '../../hooks/useStore';
import {describeError} from '../../services/api/describeError';
import {createStylesHook, SPACING, usePalette} from '../../theme';

const HIGHLIGHTS = [
  {icon: 'account-group-outline', text: 'Attendance, leave and payroll'},
  {icon: 'handshake-outline', text: 'Leads, projects and support'},
  {icon: 'cloud-off-outline', text: 'Keeps working without a signal'},
];

export function SignInScreen() {
  const styles = useStyles();
  const palette = usePalette();
  const {authSession} = useServices();
  const isOnline = useIsOnline();
  const wasRevoked = useStore(authSession.store, state => state.wasRevoked);
  const [error, setError] = useState(null);
  const [signIn, isSigningIn] = useAsyncAction(() => {
    setError(null);
    return authSession.signIn();
  }, setError);

  return (
    <SafeAreaView style={styles.screen}>
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          message="You're offline. Connect to sign in."
          backgroundColor={palette.bannerFill}
        />
      )}
      <ScrollView contentContainerStyle={styles.introduction}>
        <BrandMark />
        <View style={styles.titles}>
          <AppText role="heading" variant="hero">
            Firmstead
          </AppText>
          <AppText variant="title" tone="secondary" style={styles.tagline}>
            Your people, customers and money, in&nbsp;one&nbsp;place.
          </AppText>
        </View>
        <View style={styles.highlights}>
          {HIGHLIGHTS.map(({icon, text}) => (
            <View key={icon} style={styles.highlight}>
              <Glyph name={icon} tone="accent" />
              <AppText style={styles.highlightText}>{text}</AppText>
            </View>
          ))}
        </View>
      </ScrollView>
      <Footer style={styles.footer}>
        {error && <InlineNote tone="danger" message={describeError(error)} />}
        {!error && wasRevoked && (
          <InlineNote message="You've been signed out. Sign in again to send any waiting changes." />
        )}
        <ActionButton
          label={error ? 'Try again' : 'Sign in'}
          isLoading={isSigningIn}
          onPress={signIn}
        />
        <AppText variant="detail" tone="secondary" style={styles.hint}>
          Invited? Use the address your invite names.
        </AppText>
      </Footer>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: {flex: 1, backgroundColor: palette.card},
  introduction: {flexGrow: 1, justifyContent: 'center', gap: SPACING.section, padding: 28},
  titles: {gap: SPACING.tiny},
  tagline: {fontWeight: '400', lineHeight: 25, maxWidth: 290},
  highlights: {gap: SPACING.large},
  highlight: {flexDirection: 'row', alignItems: 'center', gap: SPACING.medium},
  highlightText: {flex: 1},
  footer: {gap: SPACING.medium, paddingHorizontal: SPACING.section, paddingBottom: SPACING.section},
  hint: {textAlign: 'center'},
}));
