import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MODE_IDS } from './study/modes.js';
import { missingTier, planAt } from './plans.js';
import { isPossibleResult, scoreFor } from './study/scoring.js';

const own = (ageRank) => ({ source: 'own', premium: false, ageRank });
const course = (premium) => ({ source: 'course', premium, ageRank: 9 });
const openModes = (plan, collection) =>
  MODE_IDS.filter((mode) => !missingTier(plan, { action: 'study', collection, mode }));

test('the highest unexpired entitlement sets the plan', () => {
  const entitlements = [
    { tier: 'study', expiresAt: 200 },
    { tier: 'premium', expiresAt: 100 },
  ];
  const plans = [99, 100, 199, 200].map((now) => planAt(entitlements, now));
  assert.deepEqual(plans, ['premium', 'study', 'study', 'free']);
});

test('Free creates only while it owns fewer than three collections', () => {
  const needs = (plan, ownCount) => missingTier(plan, { action: 'create', ownCount });
  assert.deepEqual([needs('free', 2), needs('free', 3), needs('study', 99)], [null, 'study', null]);
});

test('Free has two modes, and Study all six', () => {
  assert.deepEqual(openModes('free', own(2)), ['flashcards', 'multiple']);
  assert.deepEqual(openModes('free', course(false)), ['flashcards', 'multiple']);
  assert.deepEqual(openModes('study', own(9)), MODE_IDS);
});

test('after a lapse an extra collection can be read and studied in Flashcards, but not edited', () => {
  const collection = own(3);
  assert.deepEqual(openModes('free', collection), ['flashcards']);
  assert.equal(missingTier('free', { action: 'read', collection }), null);
  assert.equal(missingTier('free', { action: 'edit', collection }), 'study');
});

test('a premium course needs Premium for everything', () => {
  assert.deepEqual(openModes('study', course(true)), []);
  assert.deepEqual(openModes('premium', course(true)), MODE_IDS);
  assert.equal(missingTier('study', { action: 'read', collection: course(true) }), 'premium');
  assert.equal(missingTier('study', { action: 'addCourse', course: course(true) }), 'premium');
});

test('a right answer scores 100, and rung n of Millionaire 100 × n', () => {
  assert.equal(scoreFor('flappy', 7), 700);
  assert.equal(scoreFor('millionaire', 4), 1000);
  assert.equal(
    isPossibleResult({ mode: 'millionaire', score: 12_000, correct: 15, total: 15 }),
    true,
  );
  assert.equal(
    isPossibleResult({ mode: 'millionaire', score: 5500, correct: 10, total: 12 }),
    false,
  );
});
