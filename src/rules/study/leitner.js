import { DAY } from '../time.js';

const DAYS_UNTIL_DUE = [0, 1, 2, 4, 8, 16];
const LONGEST_REST = 365 * DAY;

export const TOP_BOX = DAYS_UNTIL_DUE.length - 1;

export const NEVER_SEEN = Object.freeze({
  box: 0,
  correctCount: 0,
  wrongCount: 0,
  lastSeenAt: null,
  dueAt: null,
  restUntil: null,
  firstSeenAt: null,
});

export const daysUntilDue = (box) => DAYS_UNTIL_DUE[box];

export const nextBox = (box, correct) => (correct ? Math.min(box + 1, TOP_BOX) : 0);

export const placedInBox = (progress, box, now) => ({
  ...progress,
  box,
  lastSeenAt: now,
  dueAt: now + daysUntilDue(box) * DAY,
});

/** An item that is right again in the top box rests for twice the gap that it has just survived. */
function restAfterRight({ box, lastSeenAt, restUntil }, now) {
  if (box < TOP_BOX) return restUntil;
  const rest = Math.min(2 * Math.max(0, now - lastSeenAt), LONGEST_REST);
  return Math.max(now + rest, restUntil ?? 0);
}

export const progressAfterAnswer = (progress, correct, now) => ({
  ...placedInBox(progress, nextBox(progress.box, correct), now),
  correctCount: progress.correctCount + (correct ? 1 : 0),
  wrongCount: progress.wrongCount + (correct ? 0 : 1),
  restUntil: correct ? restAfterRight(progress, now) : null,
  firstSeenAt: progress.lastSeenAt === null ? now : progress.firstSeenAt,
});

/** When an item next falls due, its rest included. Null if it was never seen. */
export const dueTime = ({ dueAt, restUntil }) =>
  dueAt === null ? null : Math.max(dueAt, restUntil ?? 0);

export const selectionWeight = ({ box, overdue }) => (TOP_BOX + 1 - box) * (overdue ? 2 : 1);
