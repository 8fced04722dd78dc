import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { seededRandom } from '../rules/random.js';
import { learnerDay } from '../rules/study/day.js';
import { DAY, HOUR } from '../rules/time.js';
import { numberedItems, testItem } from '../storage/testing/testLibrary.js';
import { dealWholeDay } from './rounds.js';
import { answerCard, missingOnce, testLearner } from './testing/testLearner.js';

// Its clocks go forward on 28 March 2027, and back on 31 October.
process.env.TZ = 'Europe/Rome';

const TODAY = { chain: 'today' };
const words = (from, to) => Array.from({ length: to - from }, (_, at) => `parola ${from + at}`);
const outline = (rounds) => rounds.map(({ title, total }) => `${title} ${total}`);

async function figuresOf(learner) {
  const { dueCount, newCount } = await learner.today();
  return [dueCount, newCount];
}

test('days turn at 04:00 and follow each other without a gap, whatever the clocks do', () => {
  const times = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  const property = fc.property(times, fc.integer({ min: -400, max: 400 }), (now, offset) => {
    const { start, end } = learnerDay(now);
    assert.ok(start <= now && now < end);
    assert.equal(new Date(end).toTimeString().slice(0, 8), '04:00:00');
    assert.equal(learnerDay(now, offset).end, learnerDay(now, offset + 1).start);
  });
  fc.assert(property, { seed: 1 });
  const hoursOf = (date) => {
    const { start, end } = learnerDay(Date.parse(`${date}T12:00`));
    return (end - start) / HOUR;
  };
  assert.deepEqual(['2027-03-27', '2027-10-30'].map(hoursOf), [23, 25]);
});

test('a first day gives 20 new items in list order, and misses come back first until right', async () => {
  const learner = await testLearner();
  await learner.add('A', 50);
  assert.deepEqual(await figuresOf(learner), [0, 20]);
  const first = await learner.play(TODAY, missingOnce('parola 2', 'parola 7'));
  assert.deepEqual(first.prompts, words(0, 10));
  assert.deepEqual([first.today.dueCount, first.today.newCount, first.today.doneCount], [2, 10, 8]);

  const second = await learner.play(TODAY, missingOnce('parola 7'));
  assert.deepEqual(second.prompts.slice(0, 2).sort(), ['parola 2', 'parola 7']);
  assert.deepEqual(second.prompts.slice(2), words(10, 18));
  const { prompts, today } = await learner.play(TODAY);
  assert.deepEqual(prompts, ['parola 7', ...words(18, 20)]);
  assert.deepEqual([today.next, today.tomorrow], [null, { dueCount: 20, newCount: 10 }]);
});

test('the figures change at 04:00 and hold all day, and a backlog holds back new items', async () => {
  const learner = await testLearner({ time: '2027-03-01T22:00' });
  await learner.add('A', 100);
  await learner.finishDay();
  const days = {
    '02T03:59': [0, 0],
    '02T04:00': [20, 10],
    '02T23:00': [20, 10],
    '03T03:59': [20, 10],
  };
  for (const [time, figures] of Object.entries(days)) {
    learner.setClock(`2027-03-${time}`);
    assert.deepEqual(await figuresOf(learner), figures, time);
  }
  learner.setClock('2027-03-09T09:00');
  await learner.library.preferences.update({ dailyGoal: 20 });
  assert.deepEqual(outline(await learner.finishDay()), ['A 10', 'A 10']);
  await learner.library.preferences.update({ dailyGoal: 80 });
  assert.deepEqual(await figuresOf(learner), [0, 30]);
});

test('an item right at the start of a 25-hour day is not due again that day', async () => {
  const learner = await testLearner({ time: '2027-10-30T04:10' });
  const id = await learner.add('A', 5);
  const { today } = await learner.play(TODAY);
  assert.deepEqual([today.next, today.tomorrow.dueCount], [null, 5]);
  const coming = await learner.library.stats.dueByDay([id], 3);
  assert.deepEqual(
    coming.map(({ count }) => count),
    [0, 5, 0],
  );
});

test('collections take turns, ten new items at a time, and only once nothing else is due', async () => {
  const learner = await testLearner();
  for (const title of ['A', 'B', 'C']) await learner.add(title, 40);
  const left = await learner.start();
  for (let card = 0; card < 4; card += 1) answerCard(left, true);
  await left.save();
  learner.setClock('2027-03-01T18:00');
  assert.deepEqual(outline(await learner.finishDay()), ['A 6', 'B 10']);
  learner.setClock('2027-03-02T09:00');
  assert.deepEqual(outline(await learner.finishDay()), ['A 10', 'B 10', 'C 10']);
  learner.setClock('2027-03-03T09:00');
  const day = await dealWholeDay(learner.library, await learner.today(), 200, Math.random);
  assert.deepEqual(
    day.slice(10).map(({ prompt }) => prompt.text),
    [...words(10, 20), ...words(10, 15)],
  );
  assert.deepEqual(outline(await learner.finishDay()), ['C 10', 'A 10', 'B 5']);
});

test('new items answered in any mode count, and "Learn 10 more" lasts for its day only', async () => {
  const learner = await testLearner();
  const collectionId = await learner.add('A', 60);
  await learner.play({ collectionId, mode: 'multiple', length: 15 });
  const [{ total, today }] = await learner.finishDay();
  assert.equal(total, 5);
  const more = { ...TODAY, upTo: today.moreUpTo, since: learner.library.clock.corrected() };
  const extra = await learner.play(more);
  assert.deepEqual([extra.total, extra.report.movedUp, extra.today.next], [10, 10, null]);
  learner.setClock('2027-03-02T09:00');
  assert.equal((await learner.today(more)).newCount, 5);
});

test('a round is played as its collection last was, and in Flashcards where that cannot be', async () => {
  const nouns = ['der', 'die', 'das', 'der', 'die', 'das'].map((gender, at) =>
    testItem(`${at}`, gender),
  );
  const cases = [
    [numberedItems(5), { mode: 'multiple', reverse: true }, 'multiple word 0'],
    [numberedItems(5), { mode: 'invaders' }, 'flashcards parola 0'],
    [nouns, { mode: 'multiple' }, 'flashcards 0'],
    // A fourth collection is past the Free plan's limit.
    [numberedItems(4), { mode: 'multiple' }, 'flashcards parola 0'],
  ];
  const learner = await testLearner();
  for (const [items, choices] of cases) {
    await learner.library.collections.setChoices(await learner.add('A', items), choices);
  }
  const played = (await learner.finishDay()).map(({ mode, prompts }) => `${mode} ${prompts[0]}`);
  assert.deepEqual(
    played,
    cases.map(([, , expected]) => expected),
  );
});

test('what is left out or set aside is neither counted nor dealt', async () => {
  const learner = await testLearner();
  const { collections, items, progress } = learner.library;
  const [kept, leftOut] = [await learner.add('A', 6), await learner.add('B', 6)];
  await learner.finishDay();
  learner.setClock('2027-03-02T09:00');
  await collections.setChoices(leftOut, { inToday: false });
  const ids = (await items.list(kept)).map(({ id }) => id);
  await progress.setAside(ids.slice(2), true);
  const { dueCount, asideCount, mastery } = await collections.figures(kept);
  assert.deepEqual([dueCount, asideCount, mastery], [2, 4, 20]);
  assert.deepEqual(outline(await learner.finishDay()), ['A 2']);
  assert.equal((await learner.play({ collectionId: kept, mode: 'multiple' })).total, 2);

  await progress.setAside(ids, true);
  assert.equal(await learner.today(), null);
  await assert.rejects(learner.start({ collectionId: kept }), { code: 'allSetAside' });
});

test('any day ends, having asked exactly the items that it promised, each right at last', async () => {
  const collection = fc.record({
    size: fc.integer({ min: 1, max: 30 }),
    mode: fc.constantFrom('flashcards', 'multiple'),
  });
  const gaps = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 3, maxLength: 4 });
  const shapes = fc.array(collection, { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(shapes, gaps, fc.nat(), async (collections, days, seed) => {
    const learner = await testLearner({ time: '2027-03-24T09:00', seed });
    const { library } = learner;
    for (const [title, { size, mode }] of collections.entries()) {
      await library.collections.setChoices(await learner.add(`${title}`, size), { mode });
    }
    const random = seededRandom(seed);
    for (const gap of days) {
      const { dueCount, newCount } = await learner.today();
      const rounds = await learner.finishDay(() => random() < 0.75);
      const asked = rounds.flatMap(({ title, prompts }) => prompts.map((text) => title + text));
      const after = await learner.today();
      assert.deepEqual([new Set(asked).size, after.doneCount], Array(2).fill(dueCount + newCount));
      for (const { figures } of await library.collections.list()) {
        assert.equal(figures.boxCounts[0], figures.newCount);
      }
      const now = library.clock.corrected();
      learner.setClock(now + DAY);
      assert.deepEqual(await figuresOf(learner), Object.values(after.tomorrow));
      learner.setClock(now + gap * DAY);
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 12 });
});

test('Progress counts days and answers, but not "I know this" or what was undone', async () => {
  const learner = await testLearner({ time: '2027-03-26T09:00' });
  const { stats, items, progress } = learner.library;
  const id = await learner.add('A', 4);
  const [first, second, third] = (await items.list(id)).map((item) => item.id);
  await learner.finishDay(missingOnce('parola 0', 'parola 1'));
  learner.setClock('2027-03-28T03:30');
  await learner.finishDay(missingOnce('parola 1'));
  learner.setClock('2027-03-28T09:00');
  await progress.markKnown(third);
  await progress.cancelAnswer((await progress.recordAnswer(first, false)).answerId);

  const past = (await stats.answersByDay(4)).map(({ right, wrong }) => [right, wrong]);
  assert.deepEqual(past, [
    [0, 0],
    [4, 2],
    [4, 1],
    [0, 0],
  ]);
  const coming = (await stats.dueByDay([id], 3)).map(({ count }) => count);
  assert.deepEqual(coming, [(await learner.today()).dueCount, 2, 0]);
  const missed = async () =>
    (await stats.mostMissed([id], 10)).map((item) => [item.prompt, item.wrongCount]);
  assert.deepEqual(await missed(), [
    ['parola 1', 2],
    ['parola 0', 1],
  ]);
  await items.remove(second);
  assert.deepEqual(await missed(), [['parola 0', 1]]);

  assert.equal(await stats.streak(), 2);
  await progress.recordAnswer(first, true);
  assert.equal(await stats.streak(), 3);
  learner.setClock('2027-03-30T04:00');
  assert.equal(await stats.streak(), 0);
  for (let day = 0; day < 150; day += 1) {
    learner.setClock(Date.parse('2027-04-01T09:00') + day * DAY);
    await progress.recordAnswer(first, true);
  }
  assert.equal(await stats.streak(), 150);
});
