import { readingTime } from './readingTime.js';
import { clamp, TICK, toward } from './round.js';

const CEILING = 0.045;
const FLOOR = 0.955;
const WALL_TOP = 0.05;
const WALL_BOTTOM = 0.95;
const BAR = 0.04;
const BAR_JITTER = 0.02;
const GRAVITY = 1;
const FLAP_SPEED = 0.36;
const FASTEST_FALL = 0.24;
const GLIDE_SPEED = 0.4;
const SECONDS_TO_WALL = 6;
const SECONDS_THROUGH_WALL = 0.3;
const SECONDS_TO_GET_READY = 3;
// The flaps that passed the last wall tend to run on, and must not end the time to read.
const DEAF_SECONDS = 0.4;

/** The gaps from top to bottom, as `{ top, bottom }`, with a bar between each two. */
function cutGaps(count, random) {
  const edges = Array.from({ length: count + 1 }, (_, index) => {
    const jitter = index % count === 0 ? 0 : BAR_JITTER * (random() - 0.5);
    return WALL_TOP + ((WALL_BOTTOM - WALL_TOP) * index) / count + jitter;
  });
  return edges
    .slice(1)
    .map((edge, index) => ({ top: edges[index] + BAR / 2, bottom: edge - BAR / 2 }));
}

export const middleOf = ({ top, bottom }) => (top + bottom) / 2;

/** The gap that the bird is level with, or -1. Only its middle counts, so a graze is forgiven. */
export const gapAhead = ({ gaps, y }) =>
  gaps.findIndex(({ top, bottom }) => top <= y && y <= bottom);

/** The bird hovers and the wall stands off until the first flap, or the end of the time to read. */
const hovering = (timeToRead) => ({
  timeToRead,
  wait: timeToRead,
  y: 0.5,
  fallSpeed: 0,
  // Each runs from 0 to 1: the wall's way to the bird, then the bird's way into a gap.
  approach: 0,
  passage: 0,
});

export function flap(round) {
  if (round.elapsed < DEAF_SECONDS || round.approach === 1) return round;
  return { ...round, wait: 0, fallSpeed: -FLAP_SPEED };
}

/** The floor and the ceiling do no harm, but no gap is level with them. */
function fly(round) {
  const fallSpeed = Math.min(FASTEST_FALL, round.fallSpeed + GRAVITY * TICK);
  const y = clamp(round.y + fallSpeed * TICK, CEILING, FLOOR);
  const approach = Math.min(1, round.approach + TICK / SECONDS_TO_WALL);
  return { ...round, y, approach, fallSpeed: y === FLOOR ? 0 : fallSpeed };
}

function meetWall(round) {
  const index = gapAhead(round);
  if (index === -1) return { ...round, result: { move: 'crash' } };
  const passage = Math.min(1, round.passage + TICK / SECONDS_THROUGH_WALL);
  const y = toward(round.y, middleOf(round.gaps[index]), GLIDE_SPEED);
  const result = passage === 1 ? { move: 'choose', index } : null;
  return { ...round, y, passage, fallSpeed: 0, result };
}

export const flappy = {
  start: (question, random) => ({
    gaps: cutGaps(question.options.length, random),
    ...hovering(readingTime(question) + SECONDS_TO_GET_READY),
  }),

  tick(round) {
    if (round.wait > 0) return round;
    return round.approach < 1 ? fly(round) : meetWall(round);
  },

  // Nobody can pick up a flight in mid-air, so the run at the wall begins again.
  resume: (round) => (round.passage > 0 ? round : { ...round, ...hovering(round.timeToRead) }),
};
