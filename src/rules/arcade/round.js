import { seededRandom } from '../random.js';

// A round is one question of a timed mode. A game is `{ start, tick, resume }`, all pure.
// Every round has `elapsed` and `wait`, the seconds left before its danger moves, and ends with a
// `result` that names a session's move. Places run from 0 to 1 across and down the field, so
// turning the phone changes only the drawing.

/** Rules move in ticks of one length, so that play is the same at any frame rate. */
export const TICK = 1 / 120;

/** A longer frame is a stall of the device, and is not counted against the player. */
export const LONGEST_FRAME = 0.25;

export const startRound = (game, question, seed) => ({
  elapsed: 0,
  unspent: 0,
  result: null,
  ...game.start(question, seededRandom(seed)),
});

/** Plays `seconds` of a round. Its `wait` stands still while anything is being read aloud. */
export function step(game, round, seconds, { isSpeaking = false } = {}) {
  let next = round;
  let unspent = round.unspent + Math.min(seconds, LONGEST_FRAME);
  for (; unspent >= TICK && !next.result; unspent -= TICK) {
    const wait = isSpeaking ? next.wait : Math.max(0, next.wait - TICK);
    next = game.tick({ ...next, wait, elapsed: next.elapsed + TICK }, { isSpeaking });
  }
  return { ...next, unspent };
}

/** Moves `value` for one tick at `speed` a second, and stops on `goal`. */
export function toward(value, goal, speed) {
  const reach = speed * TICK;
  return Math.abs(goal - value) <= reach ? goal : value + Math.sign(goal - value) * reach;
}

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
