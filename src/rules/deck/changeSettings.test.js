import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withColumn, withMarks } from './changeSettings.js';
import { readDeck } from './readDeck.js';

const TEXT = 'uno\tone\teins';
const choose = (settings, side, column) =>
  readDeck(TEXT, withColumn(settings, readDeck(TEXT, settings).layout, side, column)).items[0];

test("choosing the other side's column swaps the sides with their languages", () => {
  const { prompt, answer, promptLang, answerLang } = choose({ promptLang: 'it' }, 'prompt', 1);
  assert.deepEqual([prompt, answer, promptLang, answerLang], ['one', 'uno', 'en', 'it']);
});

test('a column that becomes a side stops serving as anything else', () => {
  const item = choose({ wrong: [2], promptSayAs: 2 }, 'answer', 2);
  assert.deepEqual([item.answer, item.distractors, item.promptSayAs], ['eins', [], '']);
});

test('other marks drop the chosen columns and keep the languages', () => {
  const settings = withMarks({ answer: 2, promptLang: 'it' }, { separator: ',' });
  assert.deepEqual(settings, { promptLang: 'it', separator: ',' });
});
