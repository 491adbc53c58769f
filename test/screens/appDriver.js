import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native/pure';
import {DeviceEventEmitter} from 'react-native';
import App from '../../src/App';
import {MainTabs} from '../../src/navigation/MainTabs';
import {nativeAdapters} from '../../src/services/platform';
import {networkActivity} from './nativeNetworking';

const LOAD_TIMEOUT_MS = 30_000;
const LAYOUT = {x: 0, y: 0, width: 358, height: 160};

// Much faster than the queries by role and label, which also work out what is hidden.
function hasElement(props) {
  return screen.UNSAFE_queryAllByProps(props).length > 0;
}

function waitUntilLoaded() {
  return waitFor(
    () => {
      const isLoading =
        networkActivity.pendingCount > 0 ||
        !hasElement({role: 'heading'}) ||
        hasElement({'aria-label': 'Loading'});
      if (isLoading) {
        throw new Error('the screen is still loading');
      }
    },
    {timeout: LOAD_TIMEOUT_MS, onTimeout: () => new Error('the screen did not finish loading')},
  );
}

/** Starts the app with `credentials` in the keychain, or signed out without them. */
export async function launchApp(apiUrl, credentials = null) {
  await nativeAdapters.secureStorage.writeSecret('credentials', JSON.stringify(credentials));
  render(<App config={{apiUrl}} platformAdapters={nativeAdapters} />);
  await waitUntilLoaded();
}

export function getNavigation() {
  return screen.UNSAFE_getByType(MainTabs).props.navigation;
}

export async function openScreen(name, params) {
  act(() => getNavigation().navigate(name, params));
  await waitUntilLoaded();
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await waitUntilLoaded();
}

export async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitUntilLoaded();
}

export function returnToTabs() {
  act(() => getNavigation().popTo('MainTabs'));
}

/** No layout engine runs under Jest, and a chart draws nothing until it has a size. */
export function reportLayout(Component) {
  for (const instance of screen.UNSAFE_queryAllByType(Component)) {
    fireEvent(instance.children[0], 'layout', {nativeEvent: {layout: LAYOUT}});
  }
}
