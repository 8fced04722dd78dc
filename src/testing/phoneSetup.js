// What stands in for the phone under Jest. SQLite is real, and the API is the fake one.

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => require('../storage/testing/nodeConnection.js').nodeConnection(),
  deserializeDatabaseAsync: require('../../bin/commands/databaseFromBytes.js').databaseFromBytes,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
  getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: true }),
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [],
  speak: jest.fn(),
  stop: async () => {},
}));
jest.mock('expo-audio', () => require('../platform/testing/expoAudio.js'));
jest.mock('react-native-device-info', () => ({
  isHeadphonesConnected: async () => require('expo-audio').phone.hasHeadphones,
}));
jest.mock('expo-video', () => require('../platform/testing/expoVideo.js'));
jest.mock('../api/createApi.js', () => ({
  createApi: (settings) => require('./phoneBackend.js').phoneBackend.current.createApi(settings),
}));
