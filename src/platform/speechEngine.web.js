import * as speech from 'expo-speech';

export const speechEngine = {
  speech,
  os: 'web',
  isPresent: Boolean(window.speechSynthesis),
  isOnline: () => navigator.onLine,
  isAllowedToPlay: () => navigator.userActivation?.hasBeenActive ?? true,
  deviceTag: () => navigator.language,
  watch(onVoicesChanged) {
    // Before version 16, Safari's speechSynthesis is no event target.
    window.speechSynthesis?.addEventListener?.('voiceschanged', onVoicesChanged);
    return () => window.speechSynthesis?.removeEventListener?.('voiceschanged', onVoicesChanged);
  },
};
