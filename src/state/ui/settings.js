import { persistedStore } from './persistedStore.js';

/** This device's preferences. */
export const useSettings = persistedStore('settings');

export const changeSettings = (changes) => useSettings.setState(changes);

/** For a setting that is kept by owner. An undefined `value` removes that owner's. */
export const setOwnersSetting = (name, ownerId, value) =>
  changeSettings((settings) => ({ [name]: { ...settings[name], [ownerId]: value } }));
