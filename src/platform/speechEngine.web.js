import * as speech from 'expo-speech';
import { systemName } from './systemName';

const GESTURES = ['click', 'keydown'];

// Reading the property would start the engine, and its word that it has no voices would be missed.
const isPresent = 'speechSynthesis' in window;

// Every browser on an iPhone stays mute until `speak` is called within a gesture, which auto-read
// and Listen never are. So the first gesture of all says nothing, aloud.
let isLocked = isPresent && systemName === 'ios';

function unlock() {
  GESTURES.forEach((name) => document.removeEventListener(name, unlock, true));
  speech.speak('', { volume: 0 });
  isLocked = false;
}

if (isLocked) GESTURES.forEach((name) => document.addEventListener(name, unlock, true));

export const speechEngine = {
  speech,
  os: 'web',
  isPresent,
  isOnline: () => navigator.onLine,
  isAllowedToPlay: () => !isLocked && (navigator.userActivation?.hasBeenActive ?? true),
  deviceTag: () => navigator.language,
  watch(onVoicesChanged) {
    // Before version 16, Safari's speechSynthesis is no event target.
    window.speechSynthesis?.addEventListener?.('voiceschanged', onVoicesChanged);
    return () => window.speechSynthesis?.removeEventListener?.('voiceschanged', onVoicesChanged);
  },
};
