import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary, Glyph, LockCover, ToastHost} from './components';
import {AppLockProvider} from './context/AppLockContext';
import {ServicesProvider} from './context/ServicesContext';
import {SessionGate} from './navigation/SessionGate';
import {LaunchScreen} from './screens/auth/LaunchScreen';
import {DARK_THEME, LIGHT_THEME} from './theme/themes';

const PAPER_SETTINGS = {
  icon: ({name, size, color}) => <Glyph name={name} size={size} color={color} />,
};

function renderAppFallback(retry) {
  return (
    <LaunchScreen
      problem="Something went wrong. Everything that you saved is safe."
      onRetry={retry}
    />
  );
}

/** `config` is `{apiUrl}`. An entry point passes the native `platformAdapters`, or stand-ins for them. */
export default function App({config, platformAdapters}) {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME} settings={PAPER_SETTINGS}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <ServicesProvider config={config} platformAdapters={platformAdapters}>
            <AppLockProvider>
              <LockCover>
                <ErrorBoundary renderFallback={renderAppFallback}>
                  <SessionGate />
                </ErrorBoundary>
                <ToastHost />
              </LockCover>
            </AppLockProvider>
          </ServicesProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
