import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

async function readSecret(key) {
  const credentials = await getGenericPassword({service: key});
  return credentials ? credentials.password : null;
}

async function writeSecret(key, value) {
  const result = await setGenericPassword(key, value, {
    service: key,
    // A token refresh that finishes just after the screen locks must still be able to write.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`the keychain did not store key "${key}"`);
  }
}

async function deleteSecret(key) {
  await resetGenericPassword({service: key});
}

export const secureStorage = {readSecret, writeSecret, deleteSecret};
