import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// A server on the local network needs only the first of these.
const reachOf = ({ isConnected, isInternetReachable }) =>
  [isConnected, isInternetReachable].filter(Boolean).length;

/**
 * Calls `listener` when the device gains a network, or its network gains the internet. Android also
 * reports each change of signal strength or speed.
 */
export function onReconnect(listener) {
  let reach = getNetworkStateAsync().then(reachOf, () => 0);
  addNetworkStateListener(async (state) => {
    const before = reach;
    reach = reachOf(state);
    if (reachOf(state) > (await before)) await listener();
  });
}
