import { DAY } from '../time.js';

const DAYS_UNTIL_DUE = [0, 1, 2, 4, 8, 16];

export const TOP_BOX = DAYS_UNTIL_DUE.length - 1;

export const NEVER_SEEN = Object.freeze({
  box: 0,
  correctCount: 0,
  wrongCount: 0,
  lastSeenAt: null,
  dueAt: null,
});

export const daysUntilDue = (box) => DAYS_UNTIL_DUE[box];

export const nextBox = (box, correct) => (correct ? Math.min(box + 1, TOP_BOX) : 0);

export function progressAfterAnswer(progress, correct, now) {
  const box = nextBox(progress.box, correct);
  return {
    box,
    correctCount: progress.correctCount + (correct ? 1 : 0),
    wrongCount: progress.wrongCount + (correct ? 0 : 1),
    lastSeenAt: now,
    dueAt: now + daysUntilDue(box) * DAY,
  };
}

export const selectionWeight = ({ box, overdue }) => (TOP_BOX + 1 - box) * (overdue ? 2 : 1);
