/* global jest */
// Replaces the native side of each library, so that the app's real adapters run.
import '@shopify/flash-list/jestSetup';
import {timeoutManager} from '@tanstack/react-query';
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import {MISSING_GLOBALS, MISSING_METHODS, MISSING_STATICS} from '../../scripts/hermesBuiltIns';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./nativeNetworking'));
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const isPicker = name => /^(RNC(Material)?(Date|Time)|RNDocument)Picker$/.test(name);
  return {...registry, getEnforcing: name => (isPicker(name) ? {} : registry.getEnforcing(name))};
});
jest.mock('react-native-app-auth', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-keychain', () => {
  const secrets = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({service}) => secrets.get(service) ?? false,
    setGenericPassword: async (username, password, {service}) => secrets.set(service, {password}),
    resetGenericPassword: async ({service}) => secrets.delete(service),
  };
});
jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, exists: async () => false},
  config: () => ({
    async fetch(method, url, requestHeaders) {
      const {status, headers, body} = await global.fetch(url, {method, headers: requestHeaders});
      await body.cancel();
      return {info: () => ({status, headers: Object.fromEntries(headers)})};
    },
  }),
}));

Object.assign(require('react-native').NativeModules, {
  AppSwitcher: {setPreviewHidden() {}},
  ReactNativeBiometrics: {isSensorAvailable: async () => ({available: true})},
});
Object.assign(global, {FormData, XMLHttpRequest});

// The query cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// A library that calls a built-in which Hermes lacks then fails here as it would on a phone.
MISSING_GLOBALS.forEach(name => delete global[name]);
MISSING_STATICS.forEach(([owner, name]) => delete global[owner][name]);
MISSING_METHODS.forEach(([owner, name]) => delete global[owner].prototype[name]);
