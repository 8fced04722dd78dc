import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ITALIAN_LIST } from '../src/rules/deck/testing/decks.js';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import { field, masteryBar, press, see } from './support/learner.js';

const paste = (page, text) => field(page, 'Paste items').fill(text);
const toggle = (scope, name) => scope.getByRole('switch', { name }).click();
const storedItems = (page, columns) =>
  queryDevice(page, `SELECT ${columns} FROM items WHERE deleted_at IS NULL ORDER BY position`).then(
    (rows) => rows.map((row) => Object.values(row).join(' ')),
  );

describeApp('pasted lists', (app) => {
  test('a corrected list updates its items, and each list is guessed afresh', async (t) => {
    const steady = ['uno - one', 'due - two', 'tre - three', 'sei - six'];
    const rows = ['cane - dgo', 'piano - slowly', 'via - street', ...steady];
    const page = await app.openCollection(
      t,
      rows.map((row) => row.split(' - ')),
      {
        stock: async ({ items, progress }, id) =>
          progress.recordAnswer((await items.list(id))[0].id, true),
      },
    );
    await press(page, 'Import');
    await paste(page, 'Front,Back\nstrada,street');
    await press(page, 'It’s an item');
    await see(page, '2 items to add');
    await see(page, '1 row may be a correction');

    const corrected = ['cane - dog', 'piano - floor', 're - king', ...steady];
    await paste(page, ['Italian - English', ...corrected].join('\n• '));
    await see(page, 'Line 1 is taken as a header: Italian, English');
    await see(page, 'dgo → dog');
    await toggle(page.getByRole('group', { name: 'piano' }), 'Add as new');
    await press(page, '1 item is no longer in the list');
    await toggle(page, 'Remove it from the collection');
    await see(page, '2 new · 1 changed · 1 removed');
    await press(page, 'Update items');
    await masteryBar(page).waitFor();
    const stored = await storedItems(page, 'prompt, answer, box');
    assert.deepEqual(stored.toSpliced(2, steady.length), [
      'cane dog 1',
      'piano slowly 0',
      'piano floor 0',
      're king 0',
    ]);
  });

  test('a quick tap waits for the detected languages, and Discard meanwhile adds nothing', async (t) => {
    const page = await app.openCollection(t);
    let letDetectorArrive;
    const arrival = new Promise((resolve) => (letDetectorArrive = resolve));
    await page.route(/tinyld/, (route) => arrival.then(() => route.continue()));
    async function beginAdding() {
      await press(page, 'Import');
      await paste(page, ITALIAN_LIST);
      await press(page, 'Add items');
      await see(page, 'Adding 8 items');
    }

    await beginAdding();
    await press(page, 'Back');
    await press(page, 'Discard');
    await masteryBar(page).waitFor();
    assert.deepEqual(await storedItems(page, 'prompt'), []);

    await beginAdding();
    letDetectorArrive();
    await masteryBar(page).waitFor();
    assert.deepEqual(await storedItems(page, 'prompt_lang, answer_lang'), Array(8).fill('it en'));
  });
});
