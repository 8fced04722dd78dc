import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

export const tokenStore = {
  // A token that can no longer be decrypted, as after a restore to another phone, is no token.
  read: () => SecureStore.getItemAsync(KEY).catch(() => null),
  write: (token) => SecureStore.setItemAsync(KEY, token),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
