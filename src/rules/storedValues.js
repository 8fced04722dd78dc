import { z } from 'zod';
import { ttsRate } from './account.js';
import { MODE_IDS, SESSION_LENGTHS } from './study/modes.js';

const flag = z.boolean().catch(false);
const mode = z.enum(MODE_IDS).catch(MODE_IDS[0]);
const texts = (...names) => z.looseObject(Object.fromEntries(names.map((n) => [n, z.string()])));
const sound = (entry) => entry.optional().catch(undefined);
const soundEntries = (record) => Object.fromEntries(Object.entries(record).filter(([, v]) => v));
const recordOf = (entry) => z.record(z.string(), sound(entry)).catch({}).transform(soundEntries);
const present = (list) => list.filter(Boolean);
const listOf = (entry) => z.array(sound(entry)).catch([]).transform(present);

const board = z.object({ courseId: z.string().nullable().catch(null), mode });

export const entitlementList = listOf(texts('id', 'tier').extend({ expiresAt: z.number() }));

const STORES = {
  settings: z.object({
    sessionLength: z.literal(SESSION_LENGTHS).catch(SESSION_LENGTHS[0]),
    /** As release 1.1 kept them. They move into the collections at the first start. */
    studyChoices: recordOf(z.object({ mode, reverse: flag, byEar: flag })),
    /** By owner, the leaderboard last shown. One who has none starts from `board`. */
    boards: recordOf(board),
    board: board.catch({ courseId: null, mode: MODE_IDS[0] }),
    /** By collection, how many recovered items the learner has been told of. */
    seenRecovered: recordOf(z.int()),
    speechRate: ttsRate.catch(1),
    /** Kept aside while an account's rate is in use. */
    guestSpeechRate: ttsRate.catch(1),
    /** By account, a rate that the server had not been told when it signed out. */
    unsentSpeechRates: recordOf(ttsRate),
    voices: recordOf(z.string()),
    /** Whether a network voice may read; null until the learner has been asked. */
    networkVoices: z.boolean().nullable().catch(null),
    autoRead: z.enum(['off', 'prompt', 'both']).catch('off'),
    readOptions: flag,
    readNotes: flag,
    listenPauseSeconds: z.int().min(1).max(10).catch(3),
    noticedLanguages: listOf(z.string()),
  }),
  account: z.object({
    hasEntered: flag,
    user: texts('id', 'email', 'displayName').nullable().catch(null),
    entitlements: entitlementList,
  }),
  courses: z.object({
    courses: texts('id', 'title', 'subject', 'description').array().nullable().catch(null),
  }),
};

/** What a store holds, given what was read from the device. A damaged value falls back alone. */
export const readStored = (name, stored) => STORES[name].parse({ ...stored });
