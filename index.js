import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import Config from 'react-native-config';
import {name as appName} from './app.json';
import App from './src/App';
import {nativeAdapters} from './src/services/platform';

// The Gradle and Xcode release builds fail unless .env.production holds an https API_URL.
const config = {apiUrl: Config.API_URL};

function ReleaseApp() {
  return <App config={config} platformAdapters={nativeAdapters} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
