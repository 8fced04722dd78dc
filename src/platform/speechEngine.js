import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as speech from 'expo-speech';
import { Platform } from 'react-native';

let isOnline = true;

function noteNetwork({ isConnected, isInternetReachable }) {
  isOnline = isConnected !== false && isInternetReachable !== false;
}

export const speechEngine = {
  speech,
  os: Platform.OS,
  isOnline: () => isOnline,
  // Phones announce no new voices; what changes there is whether network voices can be reached.
  watch() {
    getNetworkStateAsync().then(noteNetwork, () => {});
    const subscription = addNetworkStateListener(noteNetwork);
    return () => subscription.remove();
  },
};
