import { randomUUID } from 'node:crypto';

/** An account's two counters, its last mark and its numbers of rows, before its first push. */
export const EMPTY_LEDGER = { counter: 0, answerCounter: 0, mark: null, counts: '{}' };

// Each push leaves a random mark, which devices carry with their cursor. An older copy of the
// database lacks the later marks, however far its counters have run since.

/** A device that has missed more pushes than this sends everything again, which loses nothing. */
const MARKS_KEPT = 20_000;

const numberOf = (mark) => (mark === null ? 0 : parseInt(mark, 10));

export const nextMark = (mark) => `${numberOf(mark) + 1}.${randomUUID().slice(0, 8)}`;

export const slotOf = (mark) => numberOf(mark) % MARKS_KEPT;
