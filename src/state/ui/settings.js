import { persistedStore } from './persistedStore.js';

/** This device's preferences. */
export const useSettings = persistedStore('settings');

export const changeSettings = (changes) => useSettings.setState(changes);
