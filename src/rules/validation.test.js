import assert from 'node:assert/strict';
import { test } from 'node:test';
import { comparisonKey, searchKey } from './text.js';
import { collectionContent, itemContent, validate } from './validation.js';

const check = (changes) =>
  validate(itemContent, {
    prompt: 'gatto',
    answer: 'cat',
    promptLang: 'it',
    answerLang: 'en',
    ...changes,
  });

test('texts are trimmed, and blank wrong answers dropped', () => {
  const { value } = check({ prompt: '  il\r\ngatto ', distractors: ['', ' dog ', ' '] });
  assert.equal(value.prompt, 'il\ngatto');
  assert.deepEqual(value.distractors, ['dog']);
});

test('prompt and answer take 1 to 300 characters, an emoji being one', () => {
  assert.deepEqual(check({ prompt: ' ' }).errors, { prompt: { code: 'required' } });
  assert.deepEqual(check({ answer: 'a'.repeat(301) }).errors, {
    answer: { code: 'tooLong', limit: 300 },
  });
  assert.equal(check({ answer: '🐱'.repeat(300) }).errors, undefined);
});

test('a wrong answer equal to the answer is refused at its own field', () => {
  assert.deepEqual(check({ distractors: ['', 'dog', ' CAT'] }).errors, {
    'distractors.2': { code: 'sameAsAnswer' },
  });
});

test('wrong answers differ from each other, and an apostrophe’s shape is no difference', () => {
  assert.deepEqual(check({ answer: "l'acqua", distractors: ['dog', 'l’acqua', 'Dog'] }).errors, {
    'distractors.1': { code: 'sameAsAnswer' },
    'distractors.2': { code: 'sameAsWrongAnswer' },
  });
});

test('text that shows nothing counts as empty, but a joiner within a word stays', () => {
  for (const blank of ['\u200b', '\u200d \u2060', '\u00ad\u200e', '\u3164', '\ufe0f']) {
    assert.deepEqual(check({ prompt: blank }).errors, { prompt: { code: 'required' } });
    assert.deepEqual(check({ distractors: [blank, blank] }).value.distractors, []);
    assert.equal(validate(collectionContent, { title: blank }).errors.title.code, 'required');
  }
  assert.equal(check({ prompt: 'می\u200cروم' }).value.prompt, 'می\u200cروم');
});

test('text that a database cannot hold is refused', () => {
  for (const prompt of ['a\0b', 'a\ud83db'])
    assert.equal(check({ prompt }).errors.prompt.code, 'unstorable');
});

test('a title takes 1 to 80 characters and a description 500', () => {
  const errors = (input) => Object.keys(validate(collectionContent, input).errors ?? {});
  assert.deepEqual(errors({ title: 'a'.repeat(80), description: 'a'.repeat(500) }), []);
  assert.deepEqual(errors({ title: 'a'.repeat(81), description: 'a'.repeat(501) }), [
    'title',
    'description',
  ]);
  assert.deepEqual(errors({ title: '' }), ['title']);
});

test('case, spacing, apostrophes and Unicode form do not tell texts apart, and accents do', () => {
  for (const [a, b] of [
    ['È', 'e\u0300'],
    ['Straße', 'STRASSE'],
    ['a  b', 'A\u00a0b'],
    ['ΟΔΟΣ', 'οδοσ'],
    ["l'acqua", 'L’acqua'],
  ]) {
    assert.equal(comparisonKey(a), comparisonKey(b));
  }
  for (const [a, b] of [
    ['e', 'è'],
    ['x²', 'x2'],
    ['sıra', 'sira'],
  ]) {
    assert.notEqual(comparisonKey(a), comparisonKey(b));
  }
  assert.equal(searchKey('Città'), 'citta');
});
