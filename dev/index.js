// The entry point of debug builds, named in MainApplication.kt and AppDelegate.swift.
import 'react-native-get-random-values';
import {AppRegistry, DevSettings} from 'react-native';
import {name as appName} from '../app.json';
import App from '../src/App';
import {nativeAdapters} from '../src/services/platform';
import {createFakeSubscriptionStore, PURCHASE_RESULTS} from './createFakeSubscriptionStore';

// The iOS simulator shares the computer's loopback interface. Android needs `adb reverse`.
const config = {apiUrl: 'http://127.0.0.1:3000'};

// The developer menu chooses the fake store's next result.
let purchaseResult = 'success';
PURCHASE_RESULTS.forEach(result =>
  DevSettings.addMenuItem(`Purchase result: ${result}`, () => {
    purchaseResult = result;
  }),
);

const platformAdapters = {
  ...nativeAdapters,
  createSubscriptionStore: api =>
    createFakeSubscriptionStore(nativeAdapters.createSubscriptionStore(api), () => purchaseResult),
};

function DevApp() {
  return <App config={config} platformAdapters={platformAdapters} />;
}

AppRegistry.registerComponent(appName, () => DevApp);
