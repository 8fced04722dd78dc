import { NEVER_SEEN, placedInBox, progressAfterAnswer, TOP_BOX } from './leitner.js';

// An item's progress follows from its starting point and its answers, in the order of their stamps.

export const OUTCOMES = ['right', 'wrong', 'known'];

export const inAnswerOrder = (first, second) =>
  first.updatedAt - second.updatedAt || (first.id < second.id ? -1 : 1);

const afterOutcome = (progress, { outcome, answeredAt }) =>
  outcome === 'known'
    ? placedInBox(progress, TOP_BOX, answeredAt)
    : progressAfterAnswer(progress, outcome === 'right', answeredAt);

/** Progress after those of `answers` that were not undone. */
export const afterAnswers = (progress, answers) =>
  answers
    .filter(({ deletedAt }) => deletedAt === null)
    .sort(inAnswerOrder)
    .reduce(afterOutcome, progress);

/** A starting point that follows answers moves the box as one more answer, and so erases none. */
function afterLateStart(progress, start) {
  const answered = progressAfterAnswer(progress, start.box > 0, start.lastSeenAt);
  return {
    ...placedInBox(answered, Math.max(answered.box, start.box), start.lastSeenAt),
    correctCount: progress.correctCount + start.correctCount,
    wrongCount: progress.wrongCount + start.wrongCount,
  };
}

/** Progress from a row of the progress table and all of its item's answers, in any order. */
export function replayHistory({ start, stamps }, answers) {
  if (!start) return afterAnswers(NEVER_SEEN, answers);
  const { holdsEarlierAnswers, ...point } = start;
  const isLater = (answer) => answer.updatedAt > (stamps.start ?? 0);
  const earlier = holdsEarlierAnswers ? [] : answers.filter((answer) => !isLater(answer));
  const before = afterAnswers(NEVER_SEEN, earlier);
  const started = before === NEVER_SEEN ? point : afterLateStart(before, point);
  return afterAnswers(started, answers.filter(isLater));
}

const latestStamp = (first, answers) =>
  answers.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), first);

/** What the server sends ahead of an item's answers, so that a new device can study at once. */
export const summariseHistory = (row, answers) => ({
  progress: replayHistory(row, answers),
  answerCount: answers.length,
  lastStamp: latestStamp(row.stamps.start ?? 0, answers),
});

/** The summary with new answers on top, or null if one of them belongs further back. */
export function extendSummary({ progress, answerCount, lastStamp }, answers) {
  if (answers.some(({ updatedAt, deletedAt }) => updatedAt <= lastStamp || deletedAt !== null)) {
    return null;
  }
  return {
    progress: afterAnswers(progress, answers),
    answerCount: answerCount + answers.length,
    lastStamp: latestStamp(lastStamp, answers),
  };
}

/** A device that lacks some of the answers puts its own on top of the server's summary. */
export function progressOnDevice(row, answers) {
  const unsent = answers.filter(({ isUnsent }) => isUnsent);
  const isComplete = answers.length - unsent.length >= (row.summary?.answerCount ?? 0);
  return isComplete ? replayHistory(row, answers) : afterAnswers(row.summary.progress, unsent);
}

/** Makes the answers up to `stamp` part of the starting point. Gives the new row and those answers. */
export function foldHistory(row, answers, stamp) {
  const through = Math.max(stamp, row.stamps.start ?? 0);
  const folded = answers.filter(({ updatedAt }) => updatedAt <= through);
  const kept = answers.filter(({ updatedAt }) => updatedAt > through);
  const started = {
    ...row,
    start: { ...replayHistory(row, folded), holdsEarlierAnswers: true },
    stamps: { ...row.stamps, start: through },
    updatedAt: Math.max(row.updatedAt, through),
  };
  return { row: { ...started, summary: summariseHistory(started, kept) }, folded };
}
