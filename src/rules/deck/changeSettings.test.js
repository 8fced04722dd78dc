import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isAnotherList, withColumn, withMarks, withUse } from './changeSettings.js';
import { readDeck } from './readDeck.js';
import { firstItem } from './testing/decks.js';

const TEXT = 'uno\tone\teins\tun';
const itemAfter = async (change, settings, ...choice) =>
  firstItem(TEXT, change(settings, (await readDeck(TEXT, settings)).layout, ...choice));

test("choosing the other side's column swaps the sides with what was chosen for them", async () => {
  const settings = { promptLang: 'it', uses: { 2: 'promptSayAs', 3: 'wrong' } };
  const { prompt, answerLang, answerSayAs, distractors } = await itemAfter(
    withColumn,
    settings,
    'prompt',
    1,
  );
  assert.deepEqual([prompt, answerLang, answerSayAs, distractors], ['one', 'it', 'eins', []]);
});

test('a column that becomes a side stops serving as anything else', async () => {
  const item = await itemAfter(withColumn, { uses: { 2: 'wrong' } }, 'answer', 2);
  assert.deepEqual([item.answer, item.distractors], ['eins', []]);
});

test('a side is said as the column chosen last', async () => {
  const item = await itemAfter(withUse, { uses: { 2: 'promptSayAs' } }, 3, 'promptSayAs');
  assert.equal(item.promptSayAs, 'un');
});

test('other marks drop the chosen columns and keep the languages', () => {
  const settings = withMarks({ answer: 2, promptLang: 'it' }, { separator: ',' });
  assert.deepEqual(settings, { promptLang: 'it', separator: ',' });
});

test('typing in a list keeps it the same list, and pasting over it does not', () => {
  const list = 'uno,one\ndue,two\ntre,three';
  for (const edited of [`${list}\nsei,six\nre,king`, list.replace('due', 'Due'), list.slice(8)]) {
    assert.ok(!isAnotherList(list, edited), edited);
  }
  for (const other of ['', 're,king', 'uva,grape\ncane,dog\nalbero,tree']) {
    assert.ok(isAnotherList(list, other), other);
  }
});
