import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { seededRandom, shuffled } from '../src/rules/random.js';
import { guessingScores } from '../src/rules/study/testing/guessers.js';
import { comparisonKey } from '../src/rules/text.js';
import { collectionContent, itemContent, validate } from '../src/rules/validation.js';

const SLUG = /^(?=.{1,40}$)[a-z0-9]+(-[a-z0-9]+)*$/;

const courseFiles = readdirSync(new URL('.', import.meta.url)).filter((name) =>
  name.endsWith('.json'),
);
const readCourse = (name) => JSON.parse(readFileSync(new URL(name, import.meta.url), 'utf8'));
const repeatsIn = (texts) =>
  texts.map(comparisonKey).filter((key, index, keys) => keys.indexOf(key) !== index);

const itemsOf = ({ items, promptLang, answerLang }) =>
  items.map((item) => ({ ...item, promptLang, answerLang }));
const inReverse = () => ({ reverse: true, passes: 3, random: seededRandom(1) });

test('the guessers beat fillers that are drawn blindly', () => {
  const items = itemsOf(readCourse('german-beginners.json'));
  const drawBlindly = (item, random) => {
    const others = shuffled(items, random).filter((other) => other !== item);
    return { options: [item, ...others.slice(0, 3)].map(({ prompt }) => ({ text: prompt })) };
  };
  const createPool = () => ({ form: drawBlindly });
  const { patterns, likeThePrompt } = guessingScores(items, { ...inReverse(), createPool });
  assert.ok(patterns > 0.5 && likeThePrompt > 0.45, `${patterns}, ${likeThePrompt}`);
});

test('exactly two courses are premium', () => {
  assert.equal(courseFiles.map(readCourse).filter((course) => course.premium).length, 2);
});

test('every times-table answer is the product, and its prompt is said in words', () => {
  for (const { prompt, answer, promptSayAs } of readCourse('times-tables.json').items) {
    const [left, right] = prompt.split(' × ').map(Number);
    assert.equal(answer, String(left * right));
    assert.equal(promptSayAs, `${left} times ${right}`);
  }
});

for (const name of courseFiles) {
  describe(name, () => {
    const course = readCourse(name);
    const items = itemsOf(course);

    test('is named after its id and says that it is model-written', () => {
      assert.equal(name, `${course.id}.json`);
      assert.equal(validate(collectionContent, course).errors, undefined);
      assert.match(course.subject, /\S/);
      assert.equal(typeof course.premium, 'boolean');
      assert.match(course.description, /model-written\.$/);
    });

    test('has at least 60 items, all valid', () => {
      assert.ok(items.length >= 60, `only ${items.length} items`);
      for (const item of items) {
        const { errors } = validate(itemContent, item);
        assert.equal(errors, undefined, `${item.id}: ${JSON.stringify(errors)}`);
      }
    });

    test('has slugs for ids, and repeats no id or prompt', () => {
      for (const { id } of [course, ...items]) assert.match(id, SLUG);
      assert.deepEqual(repeatsIn(items.map((item) => item.id)), []);
      assert.deepEqual(repeatsIn(items.map((item) => item.prompt)), []);
    });

    // Different sums share a product, such as 2 × 6 and 3 × 4.
    if (course.id !== 'times-tables') {
      test('repeats no answer, so that it can be asked in reverse', () => {
        assert.deepEqual(repeatsIn(items.map((item) => item.answer)), []);
      });
    }

    test('tags every item with a topic that at least four share', () => {
      const uses = (tag) => items.filter(({ tags }) => tags.includes(tag)).length;
      for (const { id, tags } of items)
        assert.ok(tags.length > 0 && tags.every((tag) => uses(tag) >= 4), id);
    });

    test('cannot be guessed in Reverse by the looks of its options', () => {
      const scores = guessingScores(itemsOf(course), inReverse());
      for (const [guesser, score] of Object.entries(scores)) {
        assert.ok(score <= 0.35, `${guesser} scores ${score}`);
      }
    });

    test('gives every item three distinct wrong answers', () => {
      for (const { id, answer, distractors } of items) {
        assert.equal(distractors.filter((text) => text.trim()).length, 3, id);
        assert.deepEqual(repeatsIn([answer, ...distractors]), [], id);
      }
    });
  });
}
