import * as SecureStore from 'expo-secure-store';
import { parseJson } from '../rules/json.js';

/** One small JSON value in the keychain or keystore. */
export const secretStore = (key) => ({
  // A value that can no longer be decrypted, as after a restore to another phone, is no value.
  read: () => SecureStore.getItemAsync(key).then(parseJson, () => null),
  write: (value) => SecureStore.setItemAsync(key, JSON.stringify(value)),
  clear: () => SecureStore.deleteItemAsync(key),
});
