import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { seededRandom } from '../random.js';
import { createOptionPool } from './options.js';

const ASKINGS = 40;

const toItems = (pairs) =>
  pairs.map(([prompt, answer, changes], id) => ({
    ...{ id, prompt, answer, distractors: [], promptLang: 'it', answerLang: 'en' },
    ...changes,
  }));

const SPARE = [
  ['mangiare', 'to eat'],
  ['bere', 'to drink'],
  ['dormire', 'to sleep'],
];
const SPARE_ANSWERS = SPARE.map(([, answer]) => answer).sort();

/** Every wrong option that the first pair is ever offered. */
function offeredFor(pairs, request) {
  const items = toItems(pairs);
  const pool = createOptionPool(items, request);
  const random = seededRandom(1);
  const offered = Array.from({ length: ASKINGS }, () => pool.form(items[0], random)).flatMap(
    ({ options, rightIndex }) => options.toSpliced(rightIndex, 1).map(({ text }) => text),
  );
  return [...new Set(offered)].sort();
}

for (const [one, other] of [
  ['to go, to leave', 'to leave'],
  ['to go; to leave', 'to depart / to Leave'],
  ['he/she', 'she'],
  ['行く、出る', '出る'],
  ['to leave (a place)', 'to leave'],
  ['to leave [intr.], to go', 'to leave'],
  ["it's", 'It’s'],
  ['Hello! / Hi!', 'Hi!'],
]) {
  test(`"${one}" and "${other}" rule each other out, as answers and as prompts`, () => {
    for (const [first, second] of [
      [one, other],
      [other, one],
    ]) {
      const pairs = [['andare', first], ['partire', second], ...SPARE];
      assert.deepEqual(offeredFor(pairs), SPARE_ANSWERS);
      assert.deepEqual(offeredFor(pairs, { reverse: true }), ['bere', 'dormire', 'mangiare']);
    }
  });
}

for (const [one, other] of [
  ['1,000', '2,000'],
  ['1/4', '3/4'],
  ['km/h', 'km/s'],
  ['bello/a', 'alto/a'],
  ['der Hund, -e', 'der Tisch, -e'],
  ['amicus, m.', 'servus, m.'],
  ['you (one, formal)', 'you (many, formal)'],
  ['Sorry, is it far?', 'Sorry, is it open?'],
  ['e', 'è'],
]) {
  test(`"${one}" shares no meaning with "${other}"`, () => {
    assert.ok(offeredFor([['uno', one], ['due', other], ...SPARE]).includes(other));
  });
}

test('a filler is ruled out by the meanings of a prompt’s other answers too', () => {
  const pairs = [['piano', 'slowly'], ['piano', 'floor, storey'], ['suolo', 'floor'], ...SPARE];
  assert.deepEqual(offeredFor(pairs), SPARE_ANSWERS);
});

test('what a whole list starts with is a heading, and no shared meaning', () => {
  const forms = { io: 'sono', tu: 'sei', lui: 'è', noi: 'siamo' };
  const pairs = Object.entries(forms).map(([person, form]) => [`essere, ${person}`, form]);
  assert.deepEqual(offeredFor(pairs), ['sei', 'siamo', 'è']);
});

test('an item’s own wrong answers stay, whatever they look like or mean', () => {
  const distractors = ['42', 'Why?', 'to do'];
  assert.deepEqual(
    offeredFor([['fare', 'to do, to make', { distractors }], ...SPARE]),
    distractors,
  );
});

test('aloud, no filler sounds like the answer or answers a prompt that sounds the same', () => {
  const pairs = [['piano [avv.]', 'slowly'], ['piano [s.m.]', 'floor'], ...SPARE];
  assert.ok(offeredFor(pairs).includes('floor'));
  assert.deepEqual(offeredFor(pairs, { aloud: true }), SPARE_ANSWERS);
  assert.ok(offeredFor(pairs, { reverse: true }).includes('piano [s.m.]'));
  assert.ok(!offeredFor(pairs, { reverse: true, aloud: true }).includes('piano [s.m.]'));
});

test('a filler is heard by its own "Say it as"', () => {
  const heard = { 橋: 'はし', 箸: 'はし', 今日: 'きょう', 雨: 'あめ', 犬: 'いぬ' };
  const items = toItems(
    Object.entries(heard).map(([answer, answerSayAs], index) => [
      `${index}`,
      answer,
      { answerSayAs },
    ]),
  );
  const { options } = createOptionPool(items, { aloud: true }).form(items[0], seededRandom(1));
  const { 箸, ...expected } = heard;
  assert.deepEqual(Object.fromEntries(options.map(({ text, sayAs }) => [text, sayAs])), expected);
});

const KINDS = {
  years: ['1066', '1492', '1789', '1848', '1914', '1945', '1969'],
  questions: ['Who', 'Why', 'How', 'When', 'Where', 'What', 'Which'].map(
    (word) => `${word} is it?`,
  ),
  verbs: ['go', 'run', 'walk', 'swim', 'climb', 'travel', 'wander'].map((word) => `to ${word}`),
  nouns: ['ox', 'cat', 'goat', 'wolf', 'horse', 'rabbit', 'donkey'].map((word) => `the ${word}`),
  names: ['Rome', 'Oslo', 'Paris', 'Madrid', 'Vienna', 'Lisbon', 'Brussels'],
  words: ['red', 'big', 'slow', 'warm', 'heavy', 'narrow', 'gentle'],
};

for (const [kind, answers] of Object.entries(KINDS)) {
  test(`among ${kind}, the fillers are ${kind}, and they vary`, () => {
    const all = Object.values(KINDS).flat();
    for (const answer of answers) {
      const others = all.filter((other) => other !== answer);
      const offered = offeredFor([answer, ...others].map((text, index) => [`${index}`, text]));
      assert.deepEqual(
        offered.filter((text) => !answers.includes(text)),
        [],
      );
      assert.ok(offered.length > 3, answer);
    }
  });
}

test('options are formed exactly when three fillers share no meaning with a right answer', () => {
  const meanings = fc.uniqueArray(fc.constantFrom(...'abcdeghijklo'), {
    minLength: 1,
    maxLength: 2,
  });
  const pairs = fc.array(fc.tuple(meanings, meanings), { minLength: 8, maxLength: 14 });
  const overlap = (a, b) => a.some((meaning) => b.includes(meaning));
  const property = fc.property(pairs, fc.boolean(), fc.boolean(), (lists, reverse, aloud) => {
    const items = toItems(lists.map((pair) => pair.map((list) => list.join(', '))));
    const sides = lists.map((pair) => (reverse ? pair.toReversed() : pair));
    const pool = createOptionPool(items, { reverse, aloud });
    items.forEach((item, index) => {
      const right = sides.filter(([prompt]) => overlap(prompt, sides[index][0]));
      const isFair = (answer) => !right.some(([, other]) => overlap(answer, other));
      const fair = new Set(
        sides
          .map(([, answer]) => answer)
          .filter(isFair)
          .map(String),
      );
      const formed = pool.form(item, seededRandom(index));
      assert.deepEqual([pool.canForm(item), formed !== null], [fair.size >= 3, fair.size >= 3]);
      const wrong = formed?.options.toSpliced(formed.rightIndex, 1) ?? [];
      for (const { text } of wrong) assert.ok(isFair(text.split(', ')), text);
    });
  });
  fc.assert(property, { seed: 3, numRuns: 100 });
});
