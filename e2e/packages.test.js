import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { buildPackage, CLOZE, CREATED_AT } from '../src/rules/anki/testing/buildPackage.js';
import { DAY } from '../src/rules/time.js';
import { buildWorkbook } from '../src/rules/workbook/testing/buildWorkbook.js';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import {
  chooseFile,
  eventually,
  field,
  mastery,
  masteryBar,
  modeButton,
  openTab,
  press,
  promptText,
  see,
} from './support/learner.js';
import { drawImage } from './support/sampleMedia.js';
import { GUEST } from './support/stockedAccount.js';

const storedItems = (page) =>
  queryDevice(
    page,
    'SELECT prompt, answer, tags, box, set_aside, media_type FROM items ORDER BY position',
  );

const importFromHome = (page) => modeButton(page, 'Import').click();

describeApp('packages, workbooks and backups', (app) => {
  test('an Anki deck keeps its picture and progress, and so does a backup in another browser', async (t) => {
    const page = await app.visit(t, { as: GUEST });
    const today = Math.floor((Date.now() - CREATED_AT) / DAY);
    const review = (ivl, days, queue = 2) => [{ type: 2, queue, ivl, due: today + days }];
    const deck = buildPackage(
      [
        { fields: ['<img src="sun.png">', 'sole'], deck: 'It::Sky', cards: review(5, -2) },
        { fields: ['dog[sound:a.mp3]', 'cane'], deck: 'It', tags: 'pets', cards: review(90, 40) },
        { type: CLOZE, fields: ['il {{c1::gatto}}', ''], deck: 'It', cards: review(1, -2, -1) },
      ],
      { media: { 'sun.png': (await drawImage(page)).buffer } },
    );
    await importFromHome(page);
    await chooseFile(page, 'it.apkg', Buffer.from(deck.subarray(0, -100)));
    await see(page, 'This file is damaged or cut short');
    await chooseFile(page, 'it.apkg', Buffer.from(deck));
    await see(page, '1 sound is left out');
    await field(page, 'Prompt for pictures').fill('In Italian?');
    await see(page, 'In Italian?');
    await press(page, 'Add items');
    await masteryBar(page).waitFor();
    assert.equal(await mastery(page), 60);
    const imported = await storedItems(page);
    assert.deepEqual(imported.map(Object.values), [
      ['In Italian?', 'sole', '["Sky"]', 3, 0, 'image'],
      ['dog', 'cane', '["pets"]', 5, 0, 'none'],
      ['il ___', 'gatto', '[]', 1, 1, 'none'],
    ]);

    await press(page, 'Back');
    await openTab(page, 'Profile');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      press(page, 'Back up library'),
    ]);
    const other = await app.visit(t, { as: GUEST, at: '/profile' });
    const backup = await readFile(await download.path());
    await chooseFile(other, download.suggestedFilename(), backup, 'Restore library');
    await see(other, '1 collection · 3 items · 1 picture or video');
    await press(other, 'Restore');
    await see(other, 'Your library is restored.');
    assert.deepEqual(await storedItems(other), imported);

    await openTab(other, 'Home');
    await modeButton(other, 'Study today').click();
    assert.equal(await promptText(other), 'In Italian?');
    const picture = other.locator('img[src^="blob:"]').first();
    await eventually(() => picture.evaluate((image) => image.naturalWidth), 640);
  });

  test('a workbook’s cells arrive as the sheet shows them in the device’s language', async (t) => {
    const page = await app.visit(t, { as: GUEST, locale: 'de-DE' });
    const book = buildWorkbook({
      Daten: [
        ['Mauerfall', { value: 32_821, format: 14 }],
        ['ein Achtel', { value: 0.125, format: '0.0%' }],
      ],
    });
    await importFromHome(page);
    await chooseFile(page, 'daten.xlsx', Buffer.from(book));
    await see(page, '09.11.1989');
    await see(page, '12,5%');
  });
});
