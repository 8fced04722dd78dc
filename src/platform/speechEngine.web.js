import * as speech from 'expo-speech';

export const speechEngine = {
  speech,
  os: 'web',
  // Reading the property would start the engine, and its word that it has no voices would be missed.
  isPresent: 'speechSynthesis' in window,
  isOnline: () => navigator.onLine,
  isAllowedToPlay: () => navigator.userActivation?.hasBeenActive ?? true,
  deviceTag: () => navigator.language,
  watch(onVoicesChanged) {
    // Before version 16, Safari's speechSynthesis is no event target.
    window.speechSynthesis?.addEventListener?.('voiceschanged', onVoicesChanged);
    return () => window.speechSynthesis?.removeEventListener?.('voiceschanged', onVoicesChanged);
  },
};
