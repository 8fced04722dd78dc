import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEVER_SEEN, progressAfterAnswer, selectionWeight } from './leitner.js';
import { masteryPercent } from './mastery.js';
import { DAY } from '../time.js';

const NOW = Date.UTC(2027, 2, 27, 12);

test('right answers climb one box at a time, to 5, due after 1, 2, 4, 8 and 16 days', () => {
  let progress = NEVER_SEEN;
  const steps = Array.from({ length: 6 }, () => {
    progress = progressAfterAnswer(progress, true, NOW);
    return [progress.box, (progress.dueAt - NOW) / DAY];
  });
  assert.deepEqual(steps, [
    [1, 1],
    [2, 2],
    [3, 4],
    [4, 8],
    [5, 16],
    [5, 16],
  ]);
  assert.equal(progress.correctCount, 6);
});

test('a wrong answer sends any box to 0, due now', () => {
  for (const box of [0, 1, 2, 3, 4, 5]) {
    assert.deepEqual(progressAfterAnswer({ ...NEVER_SEEN, box, correctCount: 7 }, false, NOW), {
      box: 0,
      correctCount: 7,
      wrongCount: 1,
      lastSeenAt: NOW,
      dueAt: NOW,
      restUntil: null,
      firstSeenAt: NOW,
    });
  }
});

test('an item weighs 6 minus its box, and double when overdue', () => {
  const weights = (overdue) => [0, 1, 2, 3, 4, 5].map((box) => selectionWeight({ box, overdue }));
  assert.deepEqual(weights(false), [6, 5, 4, 3, 2, 1]);
  assert.deepEqual(weights(true), [12, 10, 8, 6, 4, 2]);
});

test('mastery is the rounded mean of box / 5', () => {
  assert.equal(masteryPercent([0, 0, 0, 0, 0, 0]), 0);
  assert.equal(masteryPercent([0, 0, 0, 0, 0, 3]), 100);
  assert.equal(masteryPercent([3, 0, 0, 1, 0, 0]), 15);
  assert.equal(masteryPercent([1951, 49, 0, 0, 0, 0]), 0);
  assert.equal(masteryPercent([1950, 50, 0, 0, 0, 0]), 1);
});
