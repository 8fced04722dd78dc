import { MINUTE } from '../time.js';
import { COURSE_PREFIX, forEachTable, SYNC_KINDS } from './tables.js';

export const SYNC_FIELDS = forEachTable((fields) => fields.map(({ name }) => name));

/** Where a device stands before its first sync. */
export const START_POSITION = Object.freeze({
  epoch: null,
  cursor: 0,
  answerCursor: 0,
  mark: null,
});

/** How far past the server's clock a stamp may be. */
export const STAMP_TOLERANCE = 5 * MINUTE;

/** By kind, a row with nothing in it. */
export const BLANK_ROWS = forEachTable((fields) =>
  Object.fromEntries(fields.map(({ name, blank }) => [name, blank])),
);

export const packRow = (kind, row) =>
  SYNC_FIELDS[kind].map((field) => row[field] ?? BLANK_ROWS[kind][field]);

export function unpackRow(kind, values) {
  const row = { ...BLANK_ROWS[kind] };
  SYNC_FIELDS[kind].forEach((field, index) => (row[field] = values[index]));
  return row;
}

/** `page` holds lists of rows by kind. */
export const countRows = (page = {}) =>
  SYNC_KINDS.reduce((count, kind) => count + (page[kind]?.length ?? 0), 0);

/** The same on every device, so that a course added twice is one collection. */
export const courseCollectionId = (courseId) => COURSE_PREFIX + courseId;

export const courseIdOf = (collectionId) =>
  collectionId.startsWith(COURSE_PREFIX) ? collectionId.slice(COURSE_PREFIX.length) : null;

/**
 * Orders the states of a row where stamps must not: a final deletion outranks every edit, and a
 * course added again outranks its deletion. A collection's children go whenever its stage rises.
 */
export const stageOf = ({ generation = 0, deletedAt = null }) =>
  generation * 2 + (deletedAt === null ? 0 : 1);

/** The generation in which a course is added, given the row that it already has, if any. */
export const generationToAdd = (existing) => (existing ? Math.ceil(stageOf(existing) / 2) : 0);

/** Whether this is a course that another device added, and whose items have not been fetched. */
export const awaitsItems = ({ source, courseVersion }) =>
  source === 'course' && courseVersion === null;
