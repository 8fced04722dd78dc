import { MODES } from '../study/modes.js';
import { readingTime } from './readingTime.js';
import { TICK } from './round.js';

export const { secondsToAnswer: FULL_TIME } = MODES.quickpick;

// Long enough for the voice to begin, which then holds the clock.
const SHORTEST_WAIT = 0.2;
const WAIT_AFTER_PAUSE = 2;

/** Quick Pick's clock. It starts late for a pair that cannot be read within its time. */
export const countdown = {
  start: (question) => ({
    wait: Math.max(SHORTEST_WAIT, readingTime(question) - FULL_TIME),
    left: FULL_TIME,
  }),

  tick(round, { isSpeaking }) {
    if (round.wait > 0 || isSpeaking) return round;
    const left = Math.max(0, round.left - TICK);
    return { ...round, left, result: left === 0 ? { move: 'timeUp' } : null };
  },

  resume: (round) => ({ ...round, wait: Math.max(round.wait, WAIT_AFTER_PAUSE) }),
};
