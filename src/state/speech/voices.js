import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { describeLanguage } from '../../rules/speech/languages.js';
import { useLibraryQuery } from '../library/queries.js';
import { useSettings } from '../ui/settings.js';
import { useSpeech } from './speech.js';

/** The languages that are studied or have a picked voice, and English, which samples are in. */
export function useVoiceLanguages() {
  const picks = useSettings((settings) => settings.voices);
  // Profile stays mounted behind a session, where every answer would run this again.
  const enabled = useIsFocused();
  const read = (library) => library.items.languages();
  const { data: studied = [] } = useLibraryQuery(['languages'], read, { enabled });
  return [...new Set([...studied, 'en', ...Object.keys(picks)])];
}

export function useHasNetworkVoices() {
  const voices = useSpeech((speech) => speech.voices);
  return useMemo(() => [...voices.values()].flat().some((voice) => voice.network), [voices]);
}

/** A null `voiceId` goes back to the automatic choice. */
export function pickVoice(tag, voiceId) {
  useSettings.setState(({ voices: { [tag]: previous, ...others } }) => ({
    voices: voiceId ? { ...others, [tag]: voiceId } : others,
  }));
}

/** Something to say in any language: every voice counts in its own. */
export const sampleIn = (lang) => ({
  text: `${describeLanguage(lang).nativeName}. 1, 2, 3, 4, 5.`,
  lang,
});
