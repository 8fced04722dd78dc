import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = 4380;

function defaultApiUrl() {
  if (!__DEV__) return '';
  // In development the API runs on the computer that serves the app: see `npm run phone`.
  const host =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return host ? `http://${host}:${API_PORT}` : '';
}

/** The server's origin. Empty means the page's own; a store build must set EXPO_PUBLIC_API_URL. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? defaultApiUrl()).replace(/\/+$/, '');
