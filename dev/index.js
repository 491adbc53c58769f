// The entry point of debug builds, named in MainApplication.kt and AppDelegate.swift.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from '../src/App';
import {nativeAdapters} from '../src/services/platform';

// The iOS simulator shares the computer's loopback interface. Android needs `adb reverse`.
const config = {apiUrl: 'http://127.0.0.1:3000'};

function DevApp() {
  return <App config={config} platformAdapters={nativeAdapters} />;
}

AppRegistry.registerComponent(appName, () => DevApp);
