import { MINUTE } from '../time.js';

/** A row travels as an array of these fields, in this order. Parents come before their children. */
export const SYNC_FIELDS = {
  collections: [
    'id',
    'updatedAt',
    'deletedAt',
    'createdAt',
    'generation',
    'title',
    'description',
    'premium',
  ],
  items: [
    'id',
    'updatedAt',
    'deletedAt',
    'collectionId',
    'position',
    'prompt',
    'answer',
    'distractors',
    'promptLang',
    'answerLang',
    'promptSayAs',
    'answerSayAs',
    'mediaType',
    'mediaId',
  ],
  // A progress row has the id of its item.
  progress: [
    'id',
    'updatedAt',
    'collectionId',
    'generation',
    'box',
    'correctCount',
    'wrongCount',
    'lastSeenAt',
    'dueAt',
  ],
};

export const SYNC_KINDS = Object.keys(SYNC_FIELDS);

/** How far past the server's clock a stamp may be. */
export const STAMP_TOLERANCE = 5 * MINUTE;

/** What a deleted item keeps. */
export const EMPTY_ITEM_CONTENT = Object.freeze({
  prompt: '',
  answer: '',
  distractors: [],
  promptLang: '',
  answerLang: '',
  promptSayAs: '',
  answerSayAs: '',
  mediaType: 'none',
  mediaId: null,
});

export const packRow = (kind, row) => SYNC_FIELDS[kind].map((field) => row[field]);

export function unpackRow(kind, values) {
  const row = {};
  SYNC_FIELDS[kind].forEach((field, index) => (row[field] = values[index]));
  return row;
}

export const countRows = (page) =>
  SYNC_KINDS.reduce((count, kind) => count + (page[kind]?.length ?? 0), 0);

export const COURSE_PREFIX = 'course-';

/** The same on every device, so that a course added twice is one collection. */
export const courseCollectionId = (courseId) => COURSE_PREFIX + courseId;

export const courseIdOf = (collectionId) =>
  collectionId.startsWith(COURSE_PREFIX) ? collectionId.slice(COURSE_PREFIX.length) : null;

/**
 * Orders the states of a collection where stamps must not: a deletion outranks every edit, and a
 * course added again outranks its deletion. Items and progress go whenever the stage rises.
 */
export const stageOf = ({ generation, deletedAt }) => generation * 2 + (deletedAt === null ? 0 : 1);

/** The generation in which a course is added, given the row that it already has, if any. */
export const generationToAdd = (existing) => (existing ? Math.ceil(stageOf(existing) / 2) : 0);

/** Whether this is a course that another device added, and whose items have not been fetched. */
export const awaitsItems = ({ source, courseVersion }) =>
  source === 'course' && courseVersion === null;
