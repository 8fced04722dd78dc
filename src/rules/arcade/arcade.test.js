import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { countdown } from './countdown.js';
import { flap, flappy, middleOf } from './flappy.js';
import { fire, invaders, steer } from './invaders.js';
import { readingTime } from './readingTime.js';
import { LONGEST_FRAME, startRound, step } from './round.js';

const side = (length) => ({ text: 'x'.repeat(length) });
const questionOf = (length, count = 4) => ({
  prompt: side(length),
  options: Array.from({ length: count }, () => side(length)),
});
const SHORT = questionOf(6);
const PAIR = questionOf(6, 1);

const anyRound = {
  seed: fc.integer(),
  length: fc.integer({ min: 1, max: 30 }),
  lane: fc.integer({ min: 0, max: 3 }),
  fps: fc.integer({ min: 10, max: 240 }),
};
const forAll = (values, check) =>
  fc.assert(fc.property(fc.record(values), check), { seed: 5, numRuns: 300 });

/** Plays frames until the round ends or `seconds` have passed. `player` may act before each. */
function play(game, from, { fps = 60, seconds = 600, player = (round) => round, ...options } = {}) {
  let round = from;
  for (let frame = 0; frame < seconds * fps && !round.result; frame += 1) {
    round = step(game, player(round), 1 / fps, options);
  }
  return round;
}

/** Presses at most three times a second, and not before `startAt`. */
function slowHands(startAt, choosePress) {
  let readyAt = startAt;
  return (round) => {
    const press = round.elapsed >= readyAt && choosePress(round);
    if (!press) return round;
    readyAt = round.elapsed + 1 / 3;
    return press(round);
  };
}

const gunner = (lane, startAt) =>
  slowHands(startAt, (round) => {
    if (round.lane === lane) return fire;
    return (now) => steer(now, lane > (now.lane ?? 1.5) ? 1 : -1);
  });

const pilot = (lane, startAt) =>
  slowHands(startAt, (round) => round.y > middleOf(round.gaps[lane]) + 0.02 && flap);

const assertNear = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) < 0.05, `${actual} is not near ${expected}`);

for (const [name, game, playerFor] of [
  ['Invaders', invaders, gunner],
  ['Flappy', flappy, pilot],
]) {
  describe(name, () => {
    it('lets slow hands reach any answer after reading all of it, at any frame rate', () => {
      forAll(anyRound, ({ seed, length, lane, fps }) => {
        const question = questionOf(length);
        const player = playerFor(lane, readingTime(question) + 2);
        const { result } = play(game, startRound(game, question, seed), { fps, player });
        assert.deepEqual(result, { move: 'choose', index: lane });
      });
    });

    it('ends an idle round in a crash, never in an answer', () => {
      forAll(anyRound, ({ seed, length, fps }) => {
        const { result } = play(game, startRound(game, questionOf(length), seed), { fps });
        assert.deepEqual(result, { move: 'crash' });
      });
    });

    it('gives the same round for a seed at any frame rate, and another for another seed', () => {
      forAll(anyRound, ({ seed, fps }) => {
        const end = (rate) => ({
          ...play(game, startRound(game, SHORT, seed), { fps: rate }),
          unspent: 0,
        });
        assert.deepEqual(end(fps), end(60));
      });
      assert.notDeepEqual(startRound(game, SHORT, 1), startRound(game, SHORT, 2));
    });

    it('gives a tenth of a second more for each letter', () => {
      const lasts = (length) => play(game, startRound(game, questionOf(length), 1)).elapsed;
      assertNear(lasts(300) - lasts(10), (5 * 290) / 10);
    });

    it('can still be won after a pause at any moment before the answer', () => {
      const moment = fc.double({ min: 0, max: 0.99, noNaN: true });
      forAll({ ...anyRound, moment }, ({ seed, lane, fps, moment: share }) => {
        const start = startRound(game, SHORT, seed);
        const paused = play(game, start, { seconds: share * play(game, start).elapsed });
        const player = playerFor(lane, paused.elapsed + 1.5);
        const { result } = play(game, game.resume(paused), { fps, player });
        assert.deepEqual(result, { move: 'choose', index: lane });
      });
    });

    it('does not start while the question is read aloud', () => {
      const round = play(game, startRound(game, SHORT, 1), { seconds: 60, isSpeaking: true });
      assert.equal(round.result, null);
    });
  });
}

describe('shooting', () => {
  const start = startRound(invaders, SHORT, 1);

  it('hits nothing before the ship is aimed', () => {
    assert.deepEqual(play(invaders, fire(start)).result, { move: 'crash' });
  });

  it('holds the targets for a replay, during which the ship still shoots', () => {
    const falling = play(invaders, start, { seconds: 3 });
    const read = (round) => play(invaders, round, { seconds: 30, isSpeaking: true });
    assert.equal(read(falling).fallen, falling.fallen);
    assert.deepEqual(read(fire(falling, 2)).result, { move: 'choose', index: 2 });
  });

  it('keeps the first of two quick taps', () => {
    const round = play(invaders, fire(start, 0), { player: (now) => fire(steer(now, 1), 3) });
    assert.deepEqual(round.result, { move: 'choose', index: 0 });
  });

  it('counts a tap made just before the landing', () => {
    const late = play(invaders, start, { seconds: play(invaders, start).elapsed - 0.05 });
    assert.deepEqual(play(invaders, fire(late, 3)).result, { move: 'choose', index: 3 });
  });
});

describe('flapping', () => {
  const start = startRound(flappy, questionOf(300), 1);

  it('ends the time to read, unless it runs on from the last round', () => {
    assert.equal(flap(start).wait, start.wait);
    assert.equal(flap(play(flappy, start, { seconds: 1 })).wait, 0);
  });

  it('without a stop ends in a crash, not in the top answer', () => {
    assert.deepEqual(play(flappy, start, { player: flap }).result, { move: 'crash' });
  });
});

describe("Quick Pick's clock", () => {
  const start = startRound(countdown, PAIR, 1);

  it('runs out after five seconds at any frame rate', () => {
    forAll(anyRound, ({ fps }) => {
      const { result, elapsed } = play(countdown, start, { fps });
      assert.deepEqual(result, { move: 'timeUp' });
      assertNear(elapsed - start.wait, 5);
    });
  });

  it('waits for the voice that reads the prompt, and for a later replay', () => {
    assert.equal(play(countdown, start, { seconds: 30, isSpeaking: true }).left, 5);
    const running = play(countdown, start, { seconds: 1 });
    assert.equal(play(countdown, running, { seconds: 30, isSpeaking: true }).left, running.left);
  });

  it('leaves time to read a long pair', () => {
    assertNear(play(countdown, startRound(countdown, questionOf(300, 1), 1)).elapsed, 60);
  });

  it('stands for two seconds after a pause, then goes on from where it was', () => {
    const paused = play(countdown, start, { seconds: 5 });
    assertNear(play(countdown, countdown.resume(paused)).elapsed - paused.elapsed, 2 + paused.left);
  });

  it('does not count a stall of the device', () => {
    assertNear(step(countdown, start, 30).elapsed, LONGEST_FRAME);
  });
});

it('allows more reading time for dense scripts and for media', () => {
  const timeFor = (prompt) => readingTime({ prompt, options: [] });
  assert.equal(timeFor({ text: '図書館' }), timeFor(side(9)));
  assertNear(timeFor({ ...side(10), media: { type: 'image' } }), 5);
  assertNear(timeFor({ ...side(10), media: { type: 'video' } }), 65);
});
