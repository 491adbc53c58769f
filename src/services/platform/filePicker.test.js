import {Platform, TurboModuleRegistry} from 'react-native';
import {filePicker} from './filePicker';

// Only the native module is replaced, so the library's own type tables and error codes are used.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const picker = {pick: jest.fn(), keepLocalCopy: jest.fn()};
  return {
    ...registry,
    getEnforcing: name => (name === 'RNDocumentPicker' ? picker : registry.getEnforcing(name)),
  };
});

const {pick, keepLocalCopy} = TurboModuleRegistry.getEnforcing('RNDocumentPicker');

const pickedFile = {
  uri: 'content://files/1',
  name: 'A/B.pdf',
  size: 120,
  type: 'application/pdf',
  nativeType: 'application/pdf',
};

beforeEach(() => {
  pick.mockReset().mockResolvedValue([pickedFile]);
  keepLocalCopy.mockImplementation(async ({files}) => [
    {status: 'success', localUri: `file:///cache/1/${files[0].fileName}`},
  ]);
});

test('returns a local copy under its original name', async () => {
  expect(await filePicker.pickFile('document')).toEqual({
    uri: 'file:///cache/1/A_B.pdf',
    name: 'A/B.pdf',
    size: 120,
    mimeType: 'application/pdf',
  });
});

test('supplies a name and a type when the provider states neither', async () => {
  pick.mockResolvedValue([{...pickedFile, name: null, type: null, nativeType: null}]);

  expect(await filePicker.pickFile('document')).toMatchObject({
    name: 'file',
    mimeType: 'application/octet-stream',
  });
});

test('offers PDF and images for a document', async () => {
  await filePicker.pickFile('document');

  expect(pick.mock.calls[0][0].type).toEqual(
    Platform.select({
      ios: ['com.adobe.pdf', 'public.image'],
      android: ['application/pdf', 'image/*'],
    }),
  );
});

test('offers CSV, TSV and xlsx for a spreadsheet', async () => {
  const expectedTypes = Platform.select({
    ios: [
      'public.comma-separated-values-text',
      'public.tab-separated-values-text',
      'org.openxmlformats.spreadsheetml.sheet',
    ],
    android: [
      'text/csv',
      'text/tab-separated-values',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    ],
  });

  await filePicker.pickFile('spreadsheet');

  expect(pick.mock.calls[0][0].type).toEqual(expect.arrayContaining(expectedTypes));
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns null for %s', async code => {
  pick.mockRejectedValue({code});

  expect(await filePicker.pickFile('document')).toBeNull();
});

test('rejects when the file cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left on device'}]);

  await expect(filePicker.pickFile('document')).rejects.toThrow('No space left on device');
});
