import { LIMITS } from './limits.js';
import { MODE_IDS, SESSION_LENGTHS } from './study/modes.js';

// Here a schema is a function that gives a sound value, or else a default or nothing. These run
// before the first screen, where loading zod would add an eighth to every launch.

const where = (isSound, fallback) => (value) => (isSound(value) ? value : fallback);
const or = (schema, fallback) => (value) => schema(value) ?? fallback;
const oneOf = (choices) => where((value) => choices.includes(value), choices[0]);
const isText = (value) => typeof value === 'string';
const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const hasTexts = (names) => (value) => names.every((name) => isText(value?.[name]));
const isWithin = (value, { min, max }) => Number.isFinite(value) && value >= min && value <= max;

const fields = (schemas) => (value) =>
  Object.fromEntries(
    Object.entries(schemas).map(([name, schema]) => [name, schema(value?.[name])]),
  );

const listOf = (schema) => (value) =>
  (Array.isArray(value) ? value : []).map(schema).filter(Boolean);

const recordOf = (schema) => (value) =>
  Object.fromEntries(
    Object.entries(isRecord(value) ? value : {})
      .map(([key, entry]) => [key, schema(entry)])
      .filter(([, entry]) => entry),
  );

const text = where(isText);
const flag = oneOf([false, true]);
const mode = oneOf(MODE_IDS);
const speechRate = where((value) => isWithin(value, LIMITS.speechRate));
const board = fields({ courseId: or(text, null), mode });
const isCourse = hasTexts(['id', 'title', 'subject', 'description']);

export const readEntitlements = listOf(
  where((value) => hasTexts(['id', 'tier'])(value) && Number.isFinite(value.expiresAt)),
);

const STORES = {
  settings: fields({
    sessionLength: oneOf(SESSION_LENGTHS),
    /** As release 1.1 kept them. They move into the collections at the first start. */
    studyChoices: recordOf(fields({ mode, reverse: flag, byEar: flag })),
    /** By owner, the leaderboard last shown. One who has none starts from `board`. */
    boards: recordOf(board),
    board,
    /** By collection, how many recovered items the learner has been told of. */
    seenRecovered: recordOf(where(Number.isInteger)),
    speechRate: or(speechRate, 1),
    /** Kept aside while an account's rate is in use. */
    guestSpeechRate: or(speechRate, 1),
    /** By account, a rate that the server had not been told when it signed out. */
    unsentSpeechRates: recordOf(speechRate),
    voices: recordOf(text),
    /** Whether a network voice may read; null until the learner has been asked. */
    networkVoices: oneOf([null, false, true]),
    autoRead: oneOf(['off', 'prompt', 'both']),
    readOptions: flag,
    readNotes: flag,
    listenPauseSeconds: where((n) => Number.isInteger(n) && isWithin(n, { min: 1, max: 10 }), 3),
    noticedLanguages: listOf(text),
    /** By collection, what was last found to be English, or that a correction was declined. */
    languageChecks: recordOf(text),
    storageWarningPutOffAt: where(Number.isFinite, 0),
  }),
  account: fields({
    hasEntered: flag,
    user: where(hasTexts(['id', 'email', 'displayName']), null),
    entitlements: readEntitlements,
  }),
  courses: fields({
    courses: where((list) => Array.isArray(list) && list.every(isCourse), null),
  }),
};

/** What a store holds, given what was read from the device. A damaged value falls back alone. */
export const readStored = (name, stored) => STORES[name](stored);
