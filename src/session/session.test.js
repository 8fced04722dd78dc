import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import * as fc from 'fast-check';
import { NEVER_SEEN } from '../rules/study/leitner.js';
import { MODE_IDS } from '../rules/study/modes.js';
import { seededRandom } from '../rules/random.js';
import { isPossibleResult } from '../rules/study/scoring.js';
import { addCollection, numberedItems, testLibrary } from '../storage/testing/testLibrary.js';
import { RIGHT_ANSWER_PAUSE_MS, startSession } from './session.js';
import { answerCard } from './testing/testLearner.js';

async function sessionOf(mode, itemCount) {
  const { library, connection } = await testLibrary();
  const collectionId = await addCollection(library, numberedItems(itemCount));
  const request = { collectionId, mode, length: 10 };
  const session = await startSession(library, request, { random: seededRandom(2) });
  const state = session.store.getState;
  return {
    library,
    connection,
    session,
    state,
    boxes: async () =>
      session.save().then(async () => (await library.collections.figures(collectionId)).boxCounts),
    record: () => session.save().then(() => library.sessions.get(state().recordId)),
    answer: (rightly) => answerCard(session, rightly),
  };
}

test('a card is rated only once turned, and the next starts on its prompt', async () => {
  const { session, state, boxes } = await sessionOf('flashcards', 4);
  session.rate(true);
  session.flip();
  session.rate(true);
  session.rate(true);
  assert.deepEqual([state().answers.length, state().face, state().revealed], [1, 'prompt', false]);
  assert.deepEqual(await boxes(), [3, 1, 0, 0, 0, 0]);
});

for (const knewIt of [true, false]) {
  test(`Undo of ${knewIt ? 'Knew it' : 'Didn’t'} restores "never seen" under a newer stamp`, async () => {
    const { library, connection, session, state, answer } = await sessionOf('flashcards', 4);
    const { itemId } = state().question;
    const stamp = () => connection.raw.prepare('SELECT updated_at FROM answers').pluck().get();
    answer(knewIt);
    await session.save();
    const ratedAt = stamp();
    session.undo();
    await session.save();
    assert.deepEqual(await library.progress.get(itemId), NEVER_SEEN);
    assert.ok(stamp() > ratedAt);
    assert.deepEqual([state().question.itemId, state().score], [itemId, 0]);
  });
}

test('Undo of the last card reopens a finished session, and only its second ending is kept', async () => {
  const { connection, session, answer, record } = await sessionOf('flashcards', 2);
  answer(true);
  answer(false);
  assert.equal((await record()).report.missed.length, 1);
  session.undo();
  answer(true);
  const { score, report } = await record();
  assert.deepEqual(
    [score, report.masteryBefore, report.masteryAfter, report.missed],
    [200, 0, 20, []],
  );
  assert.equal(connection.raw.prepare('SELECT count(*) FROM sessions').pluck().get(), 1);
});

test('a right answer moves on by itself, once; a miss and a pause wait', async (t) => {
  const { session, state, answer } = await sessionOf('multiple', 10);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const positionLater = async () => {
    t.mock.timers.tick(RIGHT_ANSWER_PAUSE_MS);
    await settle();
    return state().position;
  };
  answer(true);
  assert.equal(await positionLater(), 1);
  answer(true);
  session.next();
  answer(false);
  assert.equal(await positionLater(), 2);
  session.next();
  answer(true);
  session.setPaused(true);
  assert.equal(await positionLater(), 3);
  session.setPaused(false);
  assert.equal(await positionLater(), 4);
});

test('a failed write is reported, and saved in order on a later try', async () => {
  const { connection, session, state, answer, boxes } = await sessionOf('flashcards', 4);
  connection.raw.pragma('query_only = ON');
  answer(true);
  answer(true);
  await session.save();
  assert.match(state().saveError.message, /readonly/);
  connection.raw.pragma('query_only = OFF');
  assert.deepEqual(await boxes(), [2, 2, 0, 0, 0, 0]);
  assert.equal(state().saveError, null);
});

test('Millionaire on four items has 15 rungs, and moves each box once', async () => {
  const { session, state, answer, boxes, record } = await sessionOf('millionaire', 4);
  const skipped = state().question.itemId;
  session.skip();
  assert.notEqual(state().question.itemId, skipped);
  while (state().phase !== 'finished') {
    session.skip();
    answer(true);
    session.next();
  }
  assert.equal((await record()).score, 12_000);
  assert.deepEqual(await boxes(), [0, 4, 0, 0, 0, 0]);
});

test('a crash costs a life and moves no box', async () => {
  const { library, session, state } = await sessionOf('flappy', 10);
  session.crash();
  await session.save();
  assert.equal(state().lives, 2);
  assert.deepEqual(await library.progress.get(state().question.itemId), NEVER_SEEN);
});

test('any play of any mode ends in a result that the server would accept', async () => {
  const plays = fc.infiniteStream(
    fc.constantFrom(true, true, true, false, 'skip', 'fiftyFifty', 'undo'),
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...MODE_IDS),
    fc.integer({ min: 4, max: 18 }),
    plays,
    async (mode, size, moves) => {
      const { session, state, answer, record } = await sessionOf(mode, size);
      while (state().phase !== 'finished') {
        const { value: move } = moves.next();
        if (typeof move === 'boolean') answer(move);
        else session[move]();
        session.next();
      }
      assert.ok(isPossibleResult(await record()));
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 60 });
});

test('Undo leaves alone an answer that another device has given since', async () => {
  const { library, session, state, answer } = await sessionOf('flashcards', 4);
  const { itemId } = state().question;
  answer(true);
  await session.save();
  await library.progress.recordAnswer(itemId, true);
  session.undo();
  await session.save();
  const { box, correctCount } = await library.progress.get(itemId);
  assert.deepEqual([box, correctCount], [1, 1]);
});
