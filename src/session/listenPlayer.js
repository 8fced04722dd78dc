import { createStore } from 'zustand/vanilla';
import { setAlarm } from '../speech/alarms.js';
import { deal } from './deal.js';

export const THINKING_SECONDS = { min: 1, max: 10, step: 1 };
const BETWEEN_ITEMS_MS = 1200;

// About half an hour. A player without an end would keep a sleeper's screen lit all night.
const ROUND_LENGTH = 200;

/** Draws a round by the Leitner weights. Refuses as `deal` does. */
export async function dealListening(library, request, random = Math.random) {
  const round = { ...request, mode: 'flashcards', length: ROUND_LENGTH };
  return (await deal(library, round, random)).questions;
}

/**
 * Plays questions hands-free and grades nothing. The store's `step` is `prompt`, `thinking`,
 * `answer` or `finished`. It speaks under the keys `prompt` and `answer`, and `inPocket` also in the
 * background.
 */
export function createListenPlayer({ questions, speaker, getSettings, inPocket }) {
  const store = createStore(() => ({
    length: questions.length,
    position: 0,
    question: questions[0],
    step: 'prompt',
    playing: false,
    repeating: false,
  }));
  // Rises whenever the course of play changes, so that a step under way knows to give up.
  let run = 0;
  let cancelWait = null;

  function interrupt() {
    run += 1;
    cancelWait?.();
    if (store.getState().playing) speaker.stop();
  }

  function pause() {
    interrupt();
    store.setState({ playing: false });
  }

  async function say(step, thenAfterMs, next) {
    const own = run;
    store.setState({ step });
    const side = store.getState().question[step];
    const { status } = await speaker.speak({ key: step, ...side, inPocket });
    if (run !== own) return;
    if (status !== 'done') return pause();
    if (step === 'prompt') store.setState({ step: 'thinking' });
    cancelWait = setAlarm(thenAfterMs(), next);
  }

  function moveOn() {
    const { position, repeating } = store.getState();
    goTo(repeating ? position : position + 1);
  }

  const sayAnswer = () => say('answer', () => BETWEEN_ITEMS_MS, moveOn);
  const sayPrompt = () => say('prompt', () => getSettings().listenPauseSeconds * 1000, sayAnswer);

  function goTo(position) {
    interrupt();
    if (position === questions.length) return store.setState({ step: 'finished', playing: false });
    store.setState({ position, question: questions[position], step: 'prompt' });
    if (store.getState().playing) sayPrompt();
  }

  return {
    store,
    pause,

    /** Starts the item over, since an answer without its prompt means nothing. */
    play() {
      const { playing, position } = store.getState();
      if (playing) return;
      store.setState({ playing: true });
      goTo(position);
    },

    back: () => goTo(Math.max(0, store.getState().position - 1)),
    forward: () => goTo(store.getState().position + 1),
    toggleRepeat: () => store.setState(({ repeating }) => ({ repeating: !repeating })),
  };
}
