import { reloadAppAsync } from 'expo';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as speech from 'expo-speech';
import { Platform } from 'react-native';

let isOnline = true;
let wasWatched = false;

function noteNetwork({ isConnected, isInternetReachable }) {
  isOnline = isConnected !== false && isInternetReachable !== false;
}

/**
 * Android recreates the activity, as for a new font size, and mounts the app afresh in the same
 * runtime. expo-speech has shut its engine down by then, and only a reload starts another.
 */
function reviveEngine() {
  speech.getAvailableVoicesAsync().catch(() => reloadAppAsync('The speech engine was shut down'));
}

export const speechEngine = {
  speech,
  os: Platform.OS,
  isOnline: () => isOnline,
  // Phones announce no new voices; what changes there is whether network voices can be reached.
  watch() {
    if (wasWatched && Platform.OS === 'android') reviveEngine();
    wasWatched = true;
    getNetworkStateAsync().then(noteNetwork, () => {});
    const subscription = addNetworkStateListener(noteNetwork);
    return () => subscription.remove();
  },
};
