import * as SecureStore from 'expo-secure-store';
import { parseJson } from '../rules/json.js';

const KEY = 'token';

/** Holds `{ userId, token }` as one value, so that a token is never used for another's library. */
export const tokenStore = {
  // A token that can no longer be decrypted, as after a restore to another phone, is no token.
  read: () => SecureStore.getItemAsync(KEY).then(parseJson, () => null),
  write: (grant) => SecureStore.setItemAsync(KEY, JSON.stringify(grant)),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
