import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { seededRandom } from '../rules/random.js';
import { sidesOf } from '../rules/study/sides.js';
import { comparisonKey } from '../rules/text.js';
import { DAY } from '../rules/time.js';
import {
  addCollection,
  numberedItems,
  testItem,
  testLibrary,
} from '../storage/testing/testLibrary.js';
import { canFormOptions, deal } from './deal.js';

async function tableOf(items, options) {
  const { library } = await testLibrary(options);
  const collectionId = await addCollection(library, items);
  const random = seededRandom(5);
  const questionsFor = async (request) =>
    (await deal(library, { collectionId, mode: 'multiple', length: 10, ...request }, random))
      .questions;
  return { library, collectionId, questionsFor };
}

const optionTexts = (question) => question.options.map(({ text }) => text);
const distinct = (values) => new Set(values).size;

test('a session has its length in distinct items, or all of a smaller collection', async () => {
  const { questionsFor } = await tableOf(numberedItems(17));
  const sizeAt = async (length) =>
    distinct((await questionsFor({ length })).map(({ itemId }) => itemId));
  assert.deepEqual([await sizeAt(10), await sizeAt(15), await sizeAt(20)], [10, 15, 17]);
});

test('stored boxes and due dates weigh the draw', async () => {
  const { library, collectionId, questionsFor } = await tableOf(numberedItems(3), { now: () => 9 });
  const [missed, known] = await library.items.list(collectionId);
  await library.progress.recordAnswer(missed.id, false);
  for (let times = 0; times < 4; times += 1) await library.progress.recordAnswer(known.id, true);
  const counts = [0, 0, 0];
  for (let run = 0; run < 1000; run += 1) {
    const [{ prompt }] = await questionsFor({ mode: 'flashcards', length: 1 });
    counts[prompt.text.at(-1)] += 1;
  }
  [12, 2, 6].forEach((weight, index) =>
    assert.ok(Math.abs(counts[index] - 50 * weight) < 50, `${counts}`),
  );
});

test('a rest keeps an item from being due, and leaves its weight to its box', async () => {
  let now = DAY;
  const { library, collectionId } = await tableOf(numberedItems(1), { now: () => now });
  const { id } = await library.items.last(collectionId);
  await library.progress.markKnown(id);
  now += 30 * DAY;
  await library.progress.recordAnswer(id, true);
  async function standingAfter(days) {
    now += days * DAY;
    const { groups } = await library.study.pool(collectionId, {});
    const { dueCount } = await library.collections.figures(collectionId);
    return { overdue: groups.find(({ members }) => members.length > 0).overdue, dueCount };
  }
  assert.deepEqual(await standingAfter(15), { overdue: false, dueCount: 0 });
  assert.deepEqual(await standingAfter(1), { overdue: true, dueCount: 0 });
  assert.deepEqual(await standingAfter(44), { overdue: true, dueCount: 1 });
});

test('Due draws only overdue items, with fillers from the whole collection', async () => {
  const { library, collectionId, questionsFor } = await tableOf(numberedItems(9));
  await assert.rejects(questionsFor({ only: 'due' }), { code: 'nothingToStudy' });
  const [missed, known] = await library.items.list(collectionId);
  await library.progress.recordAnswer(missed.id, false);
  await library.progress.recordAnswer(known.id, true);
  const questions = await questionsFor({ only: 'due' });
  assert.deepEqual(
    questions.map(({ itemId, options }) => [itemId, options.length]),
    [[missed.id, 4]],
  );
});

test('under four items the choice modes refuse, whatever wrong answers there are', async () => {
  const items = ['a', 'b', 'c'].map((text) =>
    testItem(text, text, { distractors: ['x', 'y', 'z'] }),
  );
  const { library, collectionId, questionsFor } = await tableOf(items);
  await assert.rejects(questionsFor(), { code: 'tooFewItems' });
  assert.equal(await canFormOptions(library, collectionId, { reverse: false }), false);
  assert.equal((await questionsFor({ mode: 'flashcards' })).length, 3);
});

test('own wrong answers are used, except in Reverse, where languages follow the text', async () => {
  const items = numberedItems(4).map((item) => ({ ...item, distractors: ['x', 'y', 'z'] }));
  const { questionsFor } = await tableOf(items);
  const [forward] = await questionsFor();
  assert.deepEqual(optionTexts(forward).sort(), [forward.answer.text, 'x', 'y', 'z']);
  const [reversed] = await questionsFor({ reverse: true });
  assert.deepEqual(
    optionTexts(reversed).sort(),
    items.map(({ prompt }) => prompt),
  );
  assert.deepEqual([reversed.prompt.lang, reversed.options[0].lang], ['en', 'it']);
});

test('fillers vary, and the right option stands anywhere equally', async () => {
  const { questionsFor } = await tableOf(numberedItems(400));
  const questions = [];
  for (let run = 0; run < 60; run += 1) questions.push(...(await questionsFor({ length: 20 })));
  assert.ok(distinct(questions.flatMap(optionTexts)) > 390);
  for (const place of [0, 1, 2, 3]) {
    const count = questions.filter(({ rightIndex }) => rightIndex === place).length;
    assert.ok(Math.abs(count - 300) < 55, `place ${place}: ${count}`);
  }
});

test('fillers are in the answer’s language first, even when it is rare', async () => {
  const german = ['eins', 'zwei', 'drei', 'vier'].map((text, index) =>
    testItem(`${index}`, text, { answerLang: 'de' }),
  );
  const { library, collectionId, questionsFor } = await tableOf([
    ...numberedItems(3000),
    ...german,
  ]);
  await library.progress.recordAnswer((await library.items.last(collectionId)).id, false);
  const [question] = await questionsFor({ only: 'due' });
  assert.deepEqual(optionTexts(question).sort(), ['drei', 'eins', 'vier', 'zwei']);
});

test('the same words under different pictures are different questions', async () => {
  const items = ['cat', 'dog', 'cow', 'hen'].map((answer) => ({
    ...testItem('What is this?', answer),
    mediaType: 'image',
    mediaId: answer,
  }));
  assert.equal((await (await tableOf(items)).questionsFor()).length, 4);
});

test('half of Quick Pick’s pairs are right', async () => {
  const questions = await (await tableOf(numberedItems(30))).questionsFor({ mode: 'quickpick' });
  const isRight = ({ options, answer }) => options[0].text === answer.text;
  assert.equal(questions.filter(isRight).length, 5);
  for (const question of questions) assert.equal(question.rightIndex === 0, isRight(question));
});

test('options obey the rules in collections full of shared answers and repeated prompts', async () => {
  const word = fc.constantFrom(
    'piano',
    'Piano',
    'e',
    'è',
    'e\u0300',
    'floor',
    'FLOOR',
    'slowly',
    'a b',
    'a  b',
    'sì',
  );
  const item = fc
    .tuple(word, word, fc.array(word, { maxLength: 3 }))
    .map(([prompt, answer, wrong]) => ({ ...testItem(prompt, answer), distractors: wrong }));
  const property = fc.asyncProperty(
    fc.array(item, { minLength: 4, maxLength: 20, size: 'max' }),
    fc.boolean(),
    async (items, reverse) => {
      const keysOf = (each) =>
        Object.values(sidesOf(each, reverse)).map(({ text }) => comparisonKey(text));
      const rightFor = (promptKey) =>
        items
          .map(keysOf)
          .filter(([key]) => key === promptKey)
          .map(([, key]) => key);
      const playable = items.filter((each) => {
        const candidates = [
          ...items.map((other) => keysOf(other)[1]),
          ...(reverse ? [] : each.distractors.map(comparisonKey)),
        ];
        return distinct(candidates.filter((key) => !rightFor(keysOf(each)[0]).includes(key))) >= 3;
      });

      const { library, collectionId, questionsFor } = await tableOf(items);
      assert.equal(await canFormOptions(library, collectionId, { reverse }), playable.length > 0);
      if (playable.length === 0)
        return assert.rejects(questionsFor({ reverse }), { code: 'tooFewItems' });
      const questions = await questionsFor({ reverse, length: 20 });
      assert.equal(questions.length, playable.length);
      for (const question of questions) {
        const keys = optionTexts(question).map(comparisonKey);
        const right = rightFor(comparisonKey(question.prompt.text));
        assert.equal(distinct(keys), 4);
        assert.equal(question.options[question.rightIndex].text, question.answer.text);
        assert.equal(keys.filter((key) => right.includes(key)).length, 1);
      }
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 150 });
});

test('another right answer is never offered, though it lies outside the sample of fillers', async () => {
  const twins = [
    testItem('piano', 'slowly', { distractors: ['Floor'] }),
    testItem('PIANO', 'floor'),
  ];
  const { library, collectionId, questionsFor } = await tableOf([...twins, ...numberedItems(3000)]);
  const [slowly] = await library.items.list(collectionId, { limit: 1 });
  await library.progress.recordAnswer(slowly.id, false);
  const [question] = await questionsFor({ only: 'due' });
  assert.deepEqual(
    optionTexts(question).filter((text) => !text.startsWith('word')),
    ['slowly'],
  );
});
