import { readingTime } from './readingTime.js';
import { clamp, TICK, toward } from './round.js';

export const SHIP_Y = 0.9;
const TOP_Y = 0.12;
const LANDING_Y = 0.69;
const STAGGER = 0.06;
const SWAY = 0.015;
const SHIP_SPEED = 2;
const SHOT_SPEED = 2.2;
const SECONDS_TO_AIM = 7;
const FIRST_WAIT = 0.5;
const WAIT_AFTER_PAUSE = 3;

/** The middle of a lane. A lane of `null` is the middle of the field, where no target flies. */
export const laneX = ({ targets }, lane) => (lane === null ? 0.5 : (lane + 0.5) / targets.length);

export function targetPlace(round, lane) {
  const { lead, phase } = round.targets[lane];
  return {
    x: laneX(round, lane) + SWAY * Math.sin(2 * round.elapsed + phase),
    y: TOP_Y + lead + (LANDING_Y - TOP_Y) * round.fallen,
  };
}

/** From the order to fire at a target until it is hit, the answer stands. */
const hasAnswered = (round) => round.isArmed || Number.isInteger(round.shot?.lane);

export function steer(round, direction) {
  if (hasAnswered(round)) return round;
  const last = round.targets.length - 1;
  const lane = round.lane === null ? (last + direction) / 2 : round.lane + direction;
  return { ...round, lane: clamp(lane, 0, last) };
}

/** The shot leaves once the ship is under its lane, so it never hits a neighbour on the way. */
export function fire(round, lane = round.lane) {
  if (hasAnswered(round)) return round;
  if (lane === null) return { ...round, shot: { lane, y: SHIP_Y } };
  return { ...round, lane, isArmed: true };
}

function moveShip(round) {
  const goal = laneX(round, round.lane);
  const shipX = toward(round.shipX, goal, SHIP_SPEED);
  if (!round.isArmed || shipX !== goal) return { ...round, shipX };
  return { ...round, shipX, isArmed: false, shot: { lane: round.lane, y: SHIP_Y } };
}

function moveShot(round) {
  if (!round.shot) return round;
  const { lane } = round.shot;
  const y = round.shot.y - SHOT_SPEED * TICK;
  if (lane !== null && y <= targetPlace(round, lane).y) {
    return { ...round, shot: null, result: { move: 'choose', index: lane } };
  }
  return { ...round, shot: y < 0 ? null : { lane, y } };
}

function moveTargets(round) {
  if (round.wait > 0 || round.result) return round;
  const fallen = Math.min(1, round.fallen + TICK / round.fallTime);
  const hasLanded = fallen === 1 && !hasAnswered(round);
  return { ...round, fallen, result: hasLanded ? { move: 'crash' } : null };
}

/** One target falls in each lane, so none ever shields another. All land together. */
export const invaders = {
  start: (question, random) => ({
    wait: FIRST_WAIT,
    fallTime: readingTime(question) + SECONDS_TO_AIM,
    fallen: 0,
    targets: question.options.map(() => ({
      lead: STAGGER * random(),
      phase: 2 * Math.PI * random(),
    })),
    // Between two lanes, so that a stray press from the last round answers nothing.
    lane: null,
    shipX: 0.5,
    isArmed: false,
    shot: null,
  }),

  tick(round, { isSpeaking }) {
    const played = moveShot(moveShip(round));
    return isSpeaking ? played : moveTargets(played);
  },

  resume: (round) => ({ ...round, wait: WAIT_AFTER_PAUSE }),
};
