import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { readStored } from '../../rules/storedValues.js';
import { showError } from './toast.js';

// Nobody awaits these writes, so a failure is shown here.
const storage = createJSONStorage(() => ({
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(showError),
}));

/** A store that keeps the fields which rules/storedValues.js lists under `name`, and no others. */
export const persistedStore = (name, unsaved = {}) =>
  create(
    persist(() => ({ ...readStored(name), ...unsaved }), {
      name,
      storage,
      skipHydration: true,
      partialize: (state) => readStored(name, state),
      merge: (stored, state) => ({ ...state, ...readStored(name, stored) }),
    }),
  );
