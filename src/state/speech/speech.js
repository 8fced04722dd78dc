import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '../../locales/i18n.js';
import { speechEngine } from '../../platform/speechEngine';
import { createNarrator } from '../../session/narrator.js';
import { createEngine } from '../../speech/engine.js';
import { createSpeaker } from '../../speech/speaker.js';
import { useSettings } from '../ui/settings.js';
import { autoReadOf } from './autoRead.js';

// Late enough for the first screen to be drawn before the engine starts.
const WARM_UP_DELAY_MS = 300;

const getSettings = useSettings.getState;
let screenReaderIsOn = false;

export const speaker = createSpeaker({
  engine: createEngine(speechEngine),
  getSettings,
  updateSettings: useSettings.setState,
});

export const useSpeech = (selector) => useStore(speaker.store, selector);

/** Keeps the speaker in step with the device. The app calls this once, at its root. */
export function useSpeechUpkeep() {
  useEffect(() => {
    // Android may have unmounted the app while it was in the background.
    speaker.setInBackground(false);
    let stopWatching = () => {};
    const timer = setTimeout(() => (stopWatching = speaker.watchVoices()), WARM_UP_DELAY_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') speaker.setInBackground(state === 'background');
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
      subscription?.remove();
    };
  }, []);

  useEffect(() => {
    // A browser cannot tell, and react-native-web always answers yes.
    if (Platform.OS === 'web') return undefined;
    const note = (isOn) => (screenReaderIsOn = isOn);
    AccessibilityInfo.isScreenReaderEnabled().then(note, () => {});
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', note);
    return () => subscription.remove();
  }, []);
}

const phrase = (name, values) => ({
  text: i18n.t(`speech.phrases.${name}`, values),
  lang: i18n.language,
});

const NARRATOR_ACTIONS = ['toggle', 'replaySlowly', 'replayPrompt', 'readOptions'];

/** Narrates a session while its screen is in front. Gives the narrator's actions and its `session`. */
export function useNarrator(session) {
  const narrator = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const own = createNarrator({
        session,
        speaker,
        phrase,
        getSettings,
        getAutoRead: () => autoReadOf(session),
        isScreenReaderOn: () => screenReaderIsOn,
      });
      narrator.current = own;
      return () => {
        narrator.current = null;
        own.dispose();
      };
    }, [session]),
  );

  return useMemo(() => {
    const relay = (name) => [name, () => narrator.current?.[name]()];
    return { session, ...Object.fromEntries(NARRATOR_ACTIONS.map(relay)) };
  }, [session]);
}

/** Stops what is being said under `key`, and leaves any other speech alone. */
function stopSpeaking(key) {
  if (speaker.store.getState().speakingKey === key) speaker.stop();
}

/** A speaker button's state and action, for a side: `{ text, lang, sayAs }`. */
export function useSpeakToggle(key, side) {
  const speaking = useSpeech((state) => state.speakingKey === key);
  useFocusEffect(useCallback(() => () => stopSpeaking(key), [key]));
  return { speaking, toggle: () => (speaking ? speaker.stop() : speaker.speak({ ...side, key })) };
}
