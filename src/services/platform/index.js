import {biometrics} from './biometrics';
import {browserSignIn} from './browserSignIn';
import {datePicker} from './datePicker';
import {filePicker} from './filePicker';
import {fileSharing} from './fileSharing';
import {fileStorage} from './fileStorage';
import {fileViewer} from './fileViewer';
import {location} from './location';
import {secureStorage} from './secureStorage';
import {createSubscriptionStore} from './subscriptionStore';

/** The adapters over the native libraries. Only entry points import this module. */
export const nativeAdapters = {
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
