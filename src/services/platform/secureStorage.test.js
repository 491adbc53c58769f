import * as Keychain from 'react-native-keychain';
import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

test('reads the secret of the service that the key names', async () => {
  Keychain.getGenericPassword.mockImplementation(async ({service}) => ({password: `${service}-1`}));

  expect(await secureStorage.readSecret('tokens')).toBe('tokens-1');
});

test('reads null for a key without a secret', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.readSecret('tokens')).toBeNull();
});

test('writes a secret for this device only, without a prompt', async () => {
  Keychain.setGenericPassword.mockResolvedValue({service: 'tokens', storage: 'keychain'});

  await secureStorage.writeSecret('tokens', 'secret');

  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith('tokens', 'secret', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.writeSecret('tokens', 'secret')).rejects.toThrow('key "tokens"');
});

test('deletes the secret of the service that the key names', async () => {
  await secureStorage.deleteSecret('tokens');

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({service: 'tokens'});
});
