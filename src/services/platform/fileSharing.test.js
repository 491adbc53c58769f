import {Platform, TurboModuleRegistry} from 'react-native';
import {fileSharing} from './fileSharing';

// Only the native module is replaced, so the library's own handling of cancellation runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const share = {getConstants: () => ({}), isBase64File: async () => false, open: jest.fn()};
  return {
    ...registry,
    getEnforcing: name => (name === 'RNShare' ? share : registry.getEnforcing(name)),
  };
});

const {open} = TurboModuleRegistry.getEnforcing('RNShare');

const file = {uri: 'file:///cache/May.pdf', name: 'May.pdf', mimeType: 'application/pdf'};

beforeEach(() => {
  open.mockResolvedValue({success: true, message: 'OK'});
});

test('shares a file with its type', async () => {
  await fileSharing.shareFile(file);

  expect(open.mock.lastCall[0]).toMatchObject({
    ...Platform.select({ios: {urls: [file.uri]}, android: {url: file.uri}}),
    type: 'application/pdf',
  });
});

test('shares a text', async () => {
  await fileSharing.shareText('Join us');

  expect(open.mock.lastCall[0]).toMatchObject({message: 'Join us'});
});

test.each([
  ['shareFile', file],
  ['shareText', 'Join us'],
])('%s resolves when the user cancels', async (functionName, content) => {
  open.mockResolvedValue({success: false, message: 'CANCELED'});

  await expect(fileSharing[functionName](content)).resolves.toBeUndefined();
});
