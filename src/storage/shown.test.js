import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { ITEM_STATES, toItemFilter } from '../rules/study/itemFilter.js';
import { deletedRow, editedRow, newRow } from '../rules/sync/changeRows.js';
import { parseRow } from '../rules/sync/parseRow.js';
import { selectPackedRows } from './rows.js';
import { addCollection, testItem, testLibrary } from './testing/testLibrary.js';

const NOON = new Date(2027, 0, 6, 12).getTime();
const TAGS = ['verbs', 'Verbs', 'verb', 'Élan', 'élan', 'a*', 'ab', '[a]', 'a', '"', '50%', 'x?'];
const tag = fc.constantFrom(...TAGS);

const sample = fc.record({
  word: fc.constantFrom('città', 'cane', '50% off'),
  tags: fc.array(tag, { maxLength: 3 }),
  answers: fc.array(fc.boolean(), { maxLength: 8 }),
  isAside: fc.boolean(),
  isDeleted: fc.nat(4).map((value) => value === 0),
});
const choices = fc.record(
  { search: fc.constantFrom(' CITTA', 'c', '%'), tag, only: fc.constantFrom(...ITEM_STATES) },
  { requiredKeys: [] },
);

function isShown({ word, tags, answers, isAside }, { search = '', tag: wanted, only = 'any' }) {
  const misses = answers.filter((isRight) => !isRight).length;
  const states = {
    any: true,
    new: answers.length === 0 && !isAside,
    due: answers.at(-1) === false && !isAside,
    missed: misses >= 2 && misses / answers.length >= 1 / 3,
    aside: isAside,
  };
  const hasTag = !wanted || tags.some((each) => each.toLowerCase() === wanted.toLowerCase());
  return states[only] && hasTag && word.replace('à', 'a').includes(search.trim().toLowerCase());
}

test('any filter shows the items that match it, under their own numbers', async () => {
  const { library, connection } = await testLibrary({ now: () => NOON });
  async function check(samples, filters) {
    const contents = samples.map(({ word, tags }) => testItem(word, 'x', { tags }));
    const id = await addCollection(library, contents);
    // Two devices that add items offline give them the same positions.
    connection.raw.exec('UPDATE items SET position = position / 2');
    const live = [];
    for (const [index, item] of (await library.items.list(id)).entries()) {
      const { answers, isAside, isDeleted } = samples[index];
      for (const isRight of answers) await library.progress.recordAnswer(item.id, isRight);
      await library.progress.setAside([item.id], isAside);
      if (isDeleted) await library.items.remove(item.id);
      else live.push({ ...samples[index], id: item.id, number: live.length + 1 });
    }
    for (const chosen of filters) {
      const filter = toItemFilter(chosen);
      const expected = live.filter((item) => isShown(item, chosen));
      const places = (rows) => rows.map((row) => [row.number, row.id]);
      assert.deepEqual(
        places(await library.shown.rows(id, filter, 5)),
        places(expected).slice(0, 5),
      );
      assert.deepEqual(
        new Set(await library.shown.ids(id, filter)),
        new Set(expected.map((item) => item.id)),
      );
      assert.deepEqual(await library.shown.tally(id, filter), {
        itemCount: expected.length,
        asideCount: expected.filter((item) => item.isAside).length,
      });
    }
  }
  const inputs = [fc.array(sample, { minLength: 6 }), fc.array(choices, { minLength: 20 })];
  await fc.assert(fc.asyncProperty(...inputs, check), { seed: 20270109, numRuns: 12 });
});

test('tags are added to and taken from many items at once, all or nothing', async () => {
  const { library } = await testLibrary();
  const full = Array.from({ length: 19 }, (_, index) => `t${index}`);
  const id = await addCollection(library, [
    testItem('uno', 'one', { tags: ['Week 10', 'numbers'] }),
    testItem('due', 'two', { tags: ['week 2', 'NUMBERS'] }),
    testItem('tre', 'three', { tags: full }),
  ]);
  const ids = await library.shown.ids(id, null);
  const stored = async () => (await library.items.list(id)).map(({ tags }) => tags);

  const before = await stored();
  await assert.rejects(library.items.addTags(id, ids, ['numbers', 'easy']), {
    code: 'tooManyTags',
    details: { prompt: 'tre', limit: 20 },
  });
  assert.deepEqual(await stored(), before);

  await library.items.addTags(id, ids, ['numbers']);
  const tags = await library.shown.tags(id, null);
  assert.deepEqual(
    [tags[0], ...tags.slice(-2)],
    [
      { tag: 'numbers', count: 3 },
      { tag: 'week 2', count: 1 },
      { tag: 'Week 10', count: 1 },
    ],
  );
  await library.items.removeTag(id, ids, 'Numbers');
  assert.deepEqual(await stored(), [['Week 10'], ['week 2'], full]);
});

/** A table's rows as the server would read them. */
async function asSynced(database, kind) {
  const json = await database.read((sql) => selectPackedRows(sql, kind, 'ORDER BY id'));
  return JSON.parse(json).map((row) => parseRow(kind, row));
}

test('an item that the editor would now refuse still lists, takes changes and passes for sync', async () => {
  const { library, database } = await testLibrary();
  const content = { prompt: '\u200b', answer: "l'acqua", distractors: ['l’acqua', 'a', 'A'] };
  const id = await addCollection(library, [{ ...testItem('a', 'b'), ...content }]);
  const ids = await library.shown.ids(id, null);
  await library.items.addTags(id, ids, ['old']);
  await library.items.setLanguages(id, { promptLang: 'fr', answerLang: 'it' });
  await library.progress.setAside(ids, true);

  assert.equal((await library.shown.rows(id, { tag: 'old', only: 'aside' }, 5)).length, 1);
  const [{ prompt, answer, distractors }] = await asSynced(database, 'items');
  assert.deepEqual({ prompt, answer, distractors }, content);
});

test('a bulk change leaves the very rows that the rules of sync give', async () => {
  const { library, database } = await testLibrary({ ownerId: 'ada', now: () => NOON });
  const contents = [testItem('uno', 'one', { note: 'n', tags: ['a'] }), testItem('due', 'two')];
  const id = await addCollection(library, contents);
  const stored = (kind) => asSynced(database, kind);
  const [uno, due] = await stored('items');

  await library.items.addTags(id, [uno.id, due.id], ['a']);
  const tagged = editedRow('items', due, { tags: ['a'] }, NOON + 1);
  assert.deepEqual(await stored('items'), [uno, tagged]);
  await library.items.removeMany(id, [uno.id]);
  assert.deepEqual(await stored('items'), [deletedRow('items', uno, NOON + 1), tagged]);

  for (const flag of [true, true, false]) await library.progress.setAside([due.id], flag);
  const row = { id: due.id, collectionId: id, generation: 0, stamps: { setAside: NOON + 1 } };
  assert.deepEqual(await stored('progress'), [newRow('progress', row, NOON + 1)]);
});
