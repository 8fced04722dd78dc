import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';
import { showError } from './toast.js';

/** Where stores persist themselves. Nobody awaits those writes, so a failure is shown here. */
export const jsonStorage = createJSONStorage(() => ({
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(showError),
  removeItem: (key) => AsyncStorage.removeItem(key).catch(showError),
}));
