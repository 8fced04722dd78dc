import { MODES, SESSION_LENGTHS } from './modes.js';

const POINTS = 100;

export const RANKED_MINIMUM_QUESTIONS = 10;

export const pointsForRung = (rung) => POINTS * rung;

export function scoreFor(mode, correct) {
  return MODES[mode].rungs ? (POINTS * correct * (correct + 1)) / 2 : POINTS * correct;
}

/** Whether a finished session of this mode could have given these figures. */
export function isPossibleResult({ mode, score, correct, total }) {
  const { rungs, lives = Infinity } = MODES[mode];
  const misses = total - correct;
  if (correct < 0 || misses < 0 || misses > lives) return false;
  if (total > (rungs ?? Math.max(...SESSION_LENGTHS))) return false;
  if (rungs && misses === 0 && total !== rungs) return false;
  return score === scoreFor(mode, correct);
}
