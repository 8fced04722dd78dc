import { createStore } from 'zustand/vanilla';
import { deal, dealIfAny } from './deal.js';
import * as moves from './moves.js';
import { createRecorder } from './recorder.js';
import { inheritsMode } from './rounds.js';

/** How long a right answer stays in view before the next question. */
export const RIGHT_ANSWER_PAUSE_MS = 700;
const NOTE_MS_PER_CHARACTER = 50;
const LONGEST_NOTE_PAUSE_MS = 6000;

function pauseAfter({ mode, question }) {
  const reading = mode === 'multiple' ? question.note.length * NOTE_MS_PER_CHARACTER : 0;
  return RIGHT_ANSWER_PAUSE_MS + Math.min(reading, LONGEST_NOTE_PAUSE_MS);
}

const optionSource = ({ prompt, answer, distractors }) =>
  JSON.stringify([prompt.text, answer.text, answer.lang, answer.sayAs, distractors]);

const offers = (side) => (question) => question.options?.some(({ text }) => text === side.text);

/** An edit leaves a card its box, and its options unless it changed what they are made of. */
function edited(question, dealtAgain) {
  const { box, isNew, options, rightIndex } = question;
  const keepsOptions = optionSource(question) === optionSource(dealtAgain);
  return { ...dealtAgain, box, isNew, ...(keepsOptions && { options, rightIndex }) };
}

/**
 * Runs one session of any mode. `round` is what rounds.js made of the request, and may be `dealt`
 * already. `store` holds the state of moves.js, with the recorder's `saveError` and `recordId`.
 */
export async function startSession(library, asked, options = {}) {
  const { collection = { courseId: null }, round = asked, random = Math.random } = options;
  const { mode, questions } = options.dealt ?? (await deal(library, round, random));
  // A chain tries its usual mode again in each round, and a retry leads back to the mode it came from.
  const request = inheritsMode(asked) ? asked : { ...asked, mode };
  const store = createStore(() => ({
    ...moves.begin(mode, questions),
    saveError: null,
    recordId: null,
  }));
  const recorder = createRecorder(library, store, { collection, request });
  const pauseReasons = new Set();
  let timer = null;
  let whenReady = async () => {};

  // Every change of state cancels the timer, so an early "next" can never skip a question.
  function scheduleNext() {
    clearTimeout(timer);
    timer = null;
    const state = store.getState();
    if (state.paused || state.phase !== 'feedback' || !state.outcome.correct) return;
    const own = setTimeout(async () => {
      await whenReady();
      if (timer === own) play(moves.next);
    }, pauseAfter(state));
    timer = own;
  }

  function play(move, ...values) {
    const before = store.getState();
    const after = move(before, ...values);
    if (after === before) return;
    store.setState(after);
    recorder.record(before, after);
    scheduleNext();
  }

  /** Gives a `play` that does nothing once the card has changed, for moves that first need a read. */
  function playOnThisCard() {
    const { turn } = store.getState();
    return (...move) => store.getState().turn === turn && play(...move);
  }

  /** The question that takes the place of the present one, if the round's pool has another. */
  function dealSpare() {
    const { question, questions: dealt, dismissals } = store.getState();
    const without = [...dealt, ...dismissals.map((each) => each.question)].map((q) => q.itemId);
    const newInRound = dealt.filter((each) => each.isNew && each !== question).length;
    const newLimit = Math.max(0, (round.newLimit ?? 0) - newInRound);
    const rest = { mode, length: 1, without, newLimit, fallsBack: false };
    return dealIfAny(library, { ...round, ...rest }, random);
  }

  function dealAgain(stale) {
    const { collectionId, reverse, aloud } = round;
    const among = stale.map(({ itemId }) => itemId);
    const same = { collectionId, mode, reverse, aloud, among, length: among.length };
    return among.length > 0 ? dealIfAny(library, same, random) : [];
  }

  return {
    store,
    request,
    collection,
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

    /** Takes the card out of the session, as `known` or as set `aside`. */
    async dismiss(kind) {
      const playIfSame = playOnThisCard();
      playIfSame(moves.dismiss, kind, await dealSpare());
    },

    /**
     * Reads the card again after an edit, and the later ones that have its answer as a filler. A card
     * that was deleted, or lost its options, gives way.
     */
    async reread() {
      const playIfSame = playOnThisCard();
      const { question, questions: dealt, position } = store.getState();
      const offering = dealt.slice(position + 1).filter(offers(question.answer));
      playIfSame(moves.renew, await dealAgain(offering));
      const [dealtAgain] = await dealAgain([question]);
      if (dealtAgain) playIfSame(moves.revise, edited(question, dealtAgain));
      else playIfSame(moves.drop, await dealSpare());
    },

    /** While any reason pauses it, a session does not move on by itself. Answers are still saved. */
    setPaused(isPaused, reason = 'background') {
      pauseReasons[isPaused ? 'add' : 'delete'](reason);
      const paused = pauseReasons.size > 0;
      play((state) => (state.paused === paused ? state : { ...state, paused }));
    },

    /** Moving on by itself first awaits `wait()`, which must always settle. */
    holdNextUntil(wait) {
      whenReady = wait;
    },

    /** Tries any failed write again. Resolves when the queue is empty or has failed. */
    save: recorder.flush,
  };
}
