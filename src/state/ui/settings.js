import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { SESSION_LENGTHS } from '../../rules/study/modes.js';
import { jsonStorage } from './jsonStorage.js';

/** This device's preferences. Change them with `useSettings.setState`. */
export const useSettings = create(
  persist(
    () => ({
      sessionLength: SESSION_LENGTHS[0],
      /** By collection id: the `{ mode, reverse, byEar }` it was last studied with. */
      studyChoices: {},
      board: { courseId: null, mode: 'flashcards' },
      speechRate: 1,
      /** Kept aside while an account's rate is in use. */
      guestSpeechRate: 1,
      voices: {},
      autoRead: 'off',
      readOptions: false,
      readNotes: false,
      listenPauseSeconds: 3,
      noticedLanguages: [],
    }),
    { name: 'settings', storage: jsonStorage, skipHydration: true },
  ),
);
