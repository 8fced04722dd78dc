import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DAY } from '../time.js';
import {
  extendSummary,
  foldHistory,
  OUTCOMES,
  replayHistory,
  summariseHistory,
} from './history.js';
import { dueTime, NEVER_SEEN } from './leitner.js';

const UNSTARTED = { start: null, stamps: {}, updatedAt: 0 };

const on = (day, outcome = 'right') => ({
  ...{ id: `answer ${day}`, outcome, deletedAt: null },
  ...{ answeredAt: day * DAY, updatedAt: day * DAY },
});

const startedOn = (day, box) => ({
  start: { ...NEVER_SEEN, box, correctCount: 10, lastSeenAt: day * DAY, dueAt: (day + 16) * DAY },
  stamps: { start: day * DAY },
  updatedAt: day * DAY,
});

const dueDay = (row, ...answers) => dueTime(replayHistory(row, answers)) / DAY;

test('right again in box 5, an item rests for twice the gap, and at most a year', () => {
  const mastered = startedOn(1, 5);
  assert.equal(dueDay(mastered, on(21)), 61);
  assert.equal(dueDay(mastered, on(301)), 666);
  assert.equal(dueDay(mastered, on(21), on(22)), 61, 'a right answer never shortens a rest');
  assert.equal(dueDay(mastered, on(21), on(22, 'wrong')), 22);
  assert.equal(dueDay(startedOn(1, 4), on(101)), 117, 'reaching box 5 starts none');
});

test('"I know this" gives box 5, with no count, rest or first answer', () => {
  assert.deepEqual(replayHistory(UNSTARTED, [on(3, 'known')]), {
    ...NEVER_SEEN,
    box: 5,
    lastSeenAt: 3 * DAY,
    dueAt: 19 * DAY,
  });
  assert.equal(dueDay(startedOn(1, 5), on(101, 'known')), 117);
});

test('a starting point later than some answers erases none of them', () => {
  const answers = [on(1), on(2), on(3)];
  const after = (box) => replayHistory(startedOn(4, box), answers);
  assert.deepEqual(
    [0, 1, 5].map((box) => after(box).box),
    [0, 4, 5],
  );
  assert.equal(after(1).correctCount, 13);
});

test('neither order of arrival, nor extending, nor folding changes progress', () => {
  const histories = fc.record({
    outcomes: fc.array(fc.constantFrom(...OUTCOMES), { maxLength: 12 }),
    start: fc.option(fc.tuple(fc.nat(120), fc.nat(5))),
    cut: fc.nat(12),
  });
  const holds = fc.property(histories, ({ outcomes, start, cut }) => {
    const row = start ? startedOn(...start) : UNSTARTED;
    const answers = outcomes.map((outcome, index) => on(index * 10 + 1, outcome));
    const whole = summariseHistory(row, answers);
    assert.deepEqual(summariseHistory(row, answers.toReversed()), whole);
    const extended = extendSummary(
      summariseHistory(row, answers.slice(0, cut)),
      answers.slice(cut),
    );
    assert.deepEqual(extended ?? (start && whole), whole);
    const folded = foldHistory(row, answers, cut * 10 * DAY).row;
    assert.deepEqual(folded.summary.progress, whole.progress);
    assert.deepEqual(replayHistory(folded, answers), whole.progress);
  });
  fc.assert(holds, { seed: 12, numRuns: 300 });
});
