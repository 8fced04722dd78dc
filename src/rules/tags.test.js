import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTags, suggestTags } from './tags.js';

test('tags are parted by the comma of any keyboard, and may hold spaces', () => {
  assert.deepEqual(readTags(' week  3,,verbs ，動詞、名詞\nفعل، '), [
    'week 3',
    'verbs',
    '動詞',
    '名詞',
    'فعل',
  ]);
});

test('a suggestion finishes the tag being typed, or follows a finished one', () => {
  const known = [
    { tag: 'food', count: 1 },
    { tag: 'Verbs', count: 2 },
  ];
  const texts = (typed) => suggestTags(typed, known).map(({ text }) => text);
  assert.deepEqual(texts(''), ['Verbs, ', 'food, ']);
  assert.deepEqual(texts('hard, ve'), ['hard, Verbs, ']);
  assert.deepEqual(texts('verbs'), ['verbs, food, ']);
  assert.deepEqual(texts('hard'), []);
});
