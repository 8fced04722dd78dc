import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { NEVER_SEEN } from '../rules/study/leitner.js';
import { canUndo } from './moves.js';
import { isRankable } from './rounds.js';
import { answerCard, missingOnce, testLearner } from './testing/testLearner.js';

async function learnerWith(size, options) {
  const learner = await testLearner(options);
  return { ...learner, collectionId: await learner.add('A', size) };
}

const promptsOf = (session) => session.store.getState().questions.map(({ prompt }) => prompt.text);

test('Retry misses plays exactly the misses, though they have left the filter', async () => {
  const { play, collectionId } = await learnerWith(200);
  const knows = (prompt) => Number(prompt.at(-1)) < 4;
  const first = await play({ collectionId, mode: 'multiple', only: 'new', length: 20 }, knows);
  const retried = await play(first.retry);
  assert.deepEqual(retried.prompts.sort(), first.prompts.filter((text) => !knows(text)).sort());
  assert.deepEqual([retried.retry, retried.again], [null, first.again]);
});

test('a ladder’s one miss is retried in Multiple Choice, and Play again is the ladder', async () => {
  const { play, collectionId } = await learnerWith(20, { plan: 'study' });
  const { retry, prompts } = await play({ collectionId, mode: 'millionaire' }, () => false);
  const retried = await play(retry);
  assert.deepEqual(
    [retried.mode, retried.prompts, retried.again.mode],
    ['multiple', prompts, 'millionaire'],
  );
});

test('Results tells where items went, and offers Play again only while there is something to play', async () => {
  const { play, collectionId } = await learnerWith(3);
  const { report } = await play({ collectionId }, missingOnce('parola 0', 'parola 1'));
  assert.deepEqual([report.movedUp, report.reset, report.stayedDown], [1, 0, 2]);
  const due = { collectionId, only: 'due' };
  assert.ok((await play(due, missingOnce('parola 0'))).again);
  assert.equal((await play(due)).again, null);
  assert.equal((await play({ collectionId }, missingOnce('parola 2'))).report.reset, 1);
});

test('Go through all goes on until each item shown has been right once', async () => {
  const { play, collectionId } = await learnerWith(40);
  await play({ collectionId, search: 'parola 3', length: 20 }, () => false);
  const knows = missingOnce('parola 1', 'parola 20', 'parola 29');
  const rounds = [await play({ collectionId, chain: 'all', only: 'new' }, knows)];
  while (rounds.at(-1).pass.left > 0) {
    const { request, report } = rounds.at(-1);
    rounds.push(await play(request, knows));
    const leading = rounds.at(-1).prompts.slice(0, report.missed.length);
    assert.ok(leading.every((prompt) => rounds.at(-2).prompts.includes(prompt)));
  }
  assert.equal(rounds.flatMap(({ prompts }) => prompts).length, 32);
  const { pass, again, retry } = rounds.at(-1);
  assert.deepEqual(
    [pass, again, retry],
    [{ answered: 29, right: 26, done: 29, left: 0 }, null, null],
  );
});

test('only a mode’s own draw and Today’s rounds may rank', () => {
  const requests = [{}, { chain: 'today' }, { chain: 'all' }, { retry: 'id' }, { tag: 'food' }];
  assert.deepEqual(requests.map(isRankable), [true, true, false, false, false]);
});

test('"I know this" scores nothing and uses none of the day’s new items, and another card comes', async () => {
  const { library, start, today } = await learnerWith(30);
  const session = await start();
  const { itemId } = session.store.getState().question;
  await session.dismiss('known');
  await session.dismiss('aside');
  await session.save();
  const { question, length, score } = session.store.getState();
  assert.deepEqual(
    [question.prompt.text, promptsOf(session).at(-1), length, score],
    ['parola 2', 'parola 11', 10, 0],
  );
  const { box, restUntil } = await library.progress.get(itemId);
  assert.deepEqual([box, restUntil, (await today()).newCount], [5, null, 20]);
});

test('a miss that is then set aside stands, but is not offered again', async () => {
  const { library, start, collectionId } = await learnerWith(4);
  const session = await start({ collectionId, mode: 'multiple', search: 'parola 1' });
  answerCard(session, false);
  await session.dismiss('aside');
  await session.save();
  const { total, report } = await library.sessions.get(session.store.getState().recordId);
  assert.deepEqual([total, report.missed, report.setAside], [1, [], 1]);
  session.undo();
  assert.equal(session.store.getState().phase, 'feedback');
});

test('undoing every rating and card action leaves the round and the library as they were', async () => {
  const steps = fc.array(fc.constantFrom(true, false, 'known', 'aside', 'undo'), {
    size: 'max',
    maxLength: 18,
  });
  const property = fc.asyncProperty(fc.integer({ min: 1, max: 14 }), steps, async (size, moves) => {
    const { library, start, collectionId } = await learnerWith(size);
    const session = await start();
    const dealt = promptsOf(session);
    for (const move of moves) {
      if (typeof move === 'boolean') answerCard(session, move);
      else await (move === 'undo' ? session.undo() : session.dismiss(move));
      assert.equal(new Set(promptsOf(session)).size, session.store.getState().length);
    }
    while (canUndo(session.store.getState())) session.undo();
    await session.save();
    assert.deepEqual([promptsOf(session), session.store.getState().position], [dealt, 0]);
    for (const { id, setAside } of await library.items.list(collectionId)) {
      assert.deepEqual([await library.progress.get(id), setAside], [NEVER_SEEN, false]);
    }
  });
  await fc.assert(property, { seed: 9, numRuns: 25 });
});

test('an edited card comes back corrected, and a deleted one gives way', async () => {
  const { library, start, collectionId } = await learnerWith(12);
  const session = await start({ collectionId, mode: 'multiple' });
  const state = session.store.getState;
  const { itemId, options } = state().question;
  const edit = (changes) => library.items.update(itemId, changes).then(session.reread);
  answerCard(session, false);
  await edit({ note: 'Masculine' });
  assert.deepEqual([state().question.note, state().question.options], ['Masculine', options]);
  await edit({ answer: 'corrected' });
  const { question, phase } = state();
  assert.deepEqual([question.options[question.rightIndex].text, phase], ['corrected', 'feedback']);

  session.next();
  const { itemId: doomed, prompt } = state().question;
  await library.items.remove(doomed);
  await session.reread();
  assert.deepEqual([state().length, promptsOf(session).includes(prompt.text)], [10, false]);
});

test('no later card offers an answer that was corrected or deleted in the round', async () => {
  const { library, start, collectionId } = await learnerWith(6);
  const session = await start({ collectionId, mode: 'multiple' });
  const state = session.store.getState;
  const changes = [(id) => library.items.update(id, { answer: 'corrected' }), library.items.remove];
  for (const change of changes) {
    const { itemId, answer } = state().question;
    const isOfferedLater = () =>
      state()
        .questions.slice(state().position + 1)
        .some(({ options }) => options.some(({ text }) => text === answer.text));
    assert.ok(isOfferedLater());
    await change(itemId).then(session.reread);
    assert.ok(!isOfferedLater());
    answerCard(session, false);
    session.next();
  }
});
