import { createStore } from 'zustand/vanilla';
import { TOP_BOX } from '../rules/study/leitner.js';
import { deal } from './deal.js';
import * as moves from './moves.js';
import { createSaveQueue } from './saveQueue.js';

/** How long a right answer stays in view before the next question. */
export const RIGHT_ANSWER_PAUSE_MS = 700;

function reportOn({ answers }) {
  const missed = answers.filter(({ correct }) => !correct);
  const graded = answers.filter((answer) => answer.movesBox);
  return {
    missed: [...new Set(missed.map(({ question }) => question.itemId))],
    movedUp: graded.filter(({ correct, question }) => correct && question.box < TOP_BOX).length,
    reset: graded.filter(({ correct }) => !correct).length,
  };
}

/**
 * Deals and runs one session of any mode. `store` holds the state of moves.js, plus `saveError`
 * and, once a finished session is stored, its `recordId`.
 */
export async function startSession(
  library,
  request,
  { courseId = null, random = Math.random } = {},
) {
  const { collectionId, mode } = request;
  const { questions, masteryBefore } = await deal(library, request, random);
  const startedAt = library.clock.corrected();
  const store = createStore(() => ({
    ...moves.begin(mode, questions),
    saveError: null,
    recordId: null,
  }));
  const saves = createSaveQueue((saveError) => {
    if (saveError !== store.getState().saveError) store.setState({ saveError });
  });
  const boxMoves = new Map();
  let storedId = null;
  let timer = null;
  let whenReady = async () => {};

  function saveAnswer(answer) {
    if (!answer.movesBox) return;
    saves.add(async () => {
      const { question, correct } = answer;
      boxMoves.set(answer, await library.progress.recordAnswer(question.itemId, correct, mode));
    });
  }

  function takeBack(answer) {
    store.setState({ recordId: null });
    saves.add(async () => {
      if (storedId) await library.sessions.remove(storedId);
      storedId = null;
      await library.progress.cancelAnswer(boxMoves.get(answer).answerId);
    });
  }

  function saveResult(state) {
    const { score, correct, answers } = state;
    saves.add(async () => {
      const { mastery: masteryAfter } = await library.collections.figures(collectionId);
      const report = { ...reportOn(state), request, masteryBefore, masteryAfter };
      const result = { score, correct, total: answers.length, report };
      storedId = await library.sessions.add({ collectionId, courseId, mode, startedAt, ...result });
      if (store.getState().answers === answers) store.setState({ recordId: storedId });
    });
  }

  // Every change of state cancels the timer, so an early "next" can never skip a question.
  function scheduleNext() {
    clearTimeout(timer);
    timer = null;
    const { phase, outcome, paused } = store.getState();
    if (paused || phase !== 'feedback' || !outcome.correct) return;
    const own = setTimeout(async () => {
      await whenReady();
      if (timer === own) play(moves.next);
    }, RIGHT_ANSWER_PAUSE_MS);
    timer = own;
  }

  function play(move, ...values) {
    const before = store.getState();
    const after = move(before, ...values);
    if (after === before) return;
    store.setState(after);
    if (after.answers.length > before.answers.length) saveAnswer(after.answers.at(-1));
    if (after.answers.length < before.answers.length) takeBack(before.answers.at(-1));
    if (after.phase === 'finished' && before.phase !== 'finished') saveResult(after);
    scheduleNext();
  }

  return {
    store,
    request,
    flip: () => play(moves.flip),
    rate: (knewIt) => play(moves.rate, knewIt),
    undo: () => play(moves.undo),
    choose: (index) => play(moves.choose, index),
    judge: (saysRight) => play(moves.judge, saysRight),
    timeUp: () => play(moves.timeUp),
    crash: () => play(moves.crash),
    next: () => play(moves.next),
    fiftyFifty: () => play(moves.fiftyFifty, random),
    skip: () => play(moves.skip),

    /** Paused, a session does not move on by itself. Answers already given are still saved. */
    setPaused: (paused) =>
      play((state) => (state.paused === paused ? state : { ...state, paused })),

    /** Moving on by itself first awaits `wait()`, which must always settle. */
    holdNextUntil(wait) {
      whenReady = wait;
    },

    /** Tries any failed write again. Resolves when the queue is empty or has failed. */
    save: saves.flush,
  };
}
