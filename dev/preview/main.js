import {AppRegistry} from 'react-native';
import App from '../../src/App';
import {browserSignIn} from './adapters/browserSignIn';
import {biometrics} from './adapters/biometrics';
import {datePicker} from './adapters/datePicker';
import {filePicker, fileSharing, fileStorage, fileViewer} from './adapters/files';
import {location} from './adapters/location';
import {secureStorage} from './adapters/secureStorage';
import {createSubscriptionStore} from './adapters/subscriptionStore';

// End-to-end tests name their own server in the address.
const apiUrl =
  new URLSearchParams(window.location.search).get('apiUrl') ?? import.meta.env.VITE_API_URL;

const platformAdapters = {
  biometrics,
  browserSignIn,
  createSubscriptionStore,
  datePicker,
  filePicker,
  fileSharing,
  fileStorage,
  fileViewer,
  location,
  secureStorage,
};

AppRegistry.registerComponent('Firmstead', () => App);
AppRegistry.runApplication('Firmstead', {
  rootTag: document.getElementById('root'),
  initialProps: {config: {apiUrl}, platformAdapters},
});
