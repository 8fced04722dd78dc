import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { buildPackage } from '../src/rules/anki/testing/buildPackage.js';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import {
  button,
  chooseFile,
  enterAsGuest,
  field,
  masteryBar,
  numberedPairs,
  press,
  see,
} from './support/learner.js';
import { drawImage } from './support/sampleMedia.js';

const storedItems = (page, title) =>
  queryDevice(
    page,
    `SELECT prompt, answer, distractors, prompt_lang, answer_lang, prompt_say_as, answer_say_as
    FROM items JOIN collections ON collections.id = collection_id
    WHERE title = '${title}' ORDER BY position`,
  );

async function chooseFrom(page, label, option) {
  await press(page, label);
  await page.getByRole('dialog').last().getByText(option, { exact: true }).click();
}

async function addItems(page) {
  await press(page, 'Add items');
  await masteryBar(page).waitFor();
}

async function openImport(app, t, options) {
  const page = await app.openCollection(t, [], options);
  await press(page, 'Import');
  return page;
}

const importFromHome = (page) => page.getByRole('button', { name: /^Import/ }).click();

describeApp('import, export and print', (app) => {
  test('the preview accounts for every line, and pasted text is not lost unasked', async (t) => {
    const page = await openImport(app, t);
    const text = `andare\tto go\nto leave\nlungo\t${'x'.repeat(301)}\nre\tking\nRE\tKing`;
    await field(page, 'Paste items').fill(text);
    await see(page, '2 items to add');
    await see(page, 'Line 3: the answer is longer than 300 characters');
    await see(page, '1 line joins the answer above it');
    await press(page, '1 duplicate is skipped');
    await see(page, 'Line 5: the same as line 4');

    await press(page, 'Back');
    await press(page, 'Keep editing');
    await addItems(page);
    const answers = (await storedItems(page, 'Italian')).map(({ answer }) => answer);
    assert.deepEqual(answers, ['to go\nto leave', 'king']);

    await press(page, 'Import');
    await field(page, 'Paste items').fill('re,king');
    await see(page, 'Already up to date');
    assert.ok(await button(page, 'Update items').isDisabled());
  });

  test('a file that cannot be read says why, and an encoding starts a collection', async (t) => {
    const page = await app.visit(t);
    await enterAsGuest(page);
    await importFromHome(page);
    await chooseFile(page, 'book.xlsx', Buffer.from('PK\x03\x04'));
    await see(page, 'damaged or cut short');
    await chooseFile(
      page,
      'my_words.csv',
      Buffer.from('citt\xE0,city\nl\x92acqua,water', 'latin1'),
    );
    await see(page, 'This file is not UTF-8');
    assert.ok(await button(page, 'Add items').isDisabled());
    await press(page, 'Read as Windows-1252 (Western)');
    await addItems(page);
    const prompts = (await storedItems(page, 'my words')).map(({ prompt }) => prompt);
    assert.deepEqual(prompts, ['città', 'l’acqua']);
  });

  test('chosen columns are stored, and the export imports again with its title', async (t) => {
    const page = await openImport(app, t);
    await field(page, 'Paste items').fill('<b>two</b>\t=1+1\tthree\tone plus one\n"a, ""b"""\tsì');
    await press(page, 'Swap sides');
    await press(page, 'More settings');
    await chooseFrom(page, 'Column 3', 'Wrong answer');
    await chooseFrom(page, 'Column 4', 'Say the prompt as');
    await addItems(page);
    const items = await storedItems(page, 'Italian');
    assert.deepEqual(Object.values(items[0]), [
      '=1+1',
      '<b>two</b>',
      '["three"]',
      'en',
      'en',
      'one plus one',
      '',
    ]);

    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
    assert.equal(download.suggestedFilename(), 'Italian.csv');
    await press(page, 'Back');
    await importFromHome(page);
    await chooseFile(page, 'Copy.csv', await readFile(await download.path()));
    await addItems(page);
    assert.deepEqual(
      await storedItems(page, 'Italian'),
      items.flatMap((item) => [item, item]),
    );
  });

  test('a long paste stays out of the field and is added whole', async (t) => {
    const page = await openImport(app, t, { permissions: ['clipboard-read', 'clipboard-write'] });
    const text = numberedPairs(3000).join('\n');
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await field(page, 'Paste items').press('ControlOrMeta+v');
    await see(page, '3,000 items to add');
    assert.equal(await field(page, 'Paste items').count(), 0);
    await addItems(page);
    assert.equal((await storedItems(page, 'Italian')).length, 3000);
  });

  test('on A4 and Letter, each back lies behind its front and holds its text and picture', async (t) => {
    const longest = [
      ['W'.repeat(300), 'a few words '.repeat(25)],
      ['=1+1', '<b>two</b>'],
    ];
    const page = await app.openCollection(t, [...longest, ...numberedPairs(6)]);
    const media = { 'sun.png': (await drawImage(page)).buffer };
    await press(page, 'Import');
    const notes = [{ fields: ['sole', 'sun<img src="sun.png">'] }];
    await chooseFile(page, 'Sky.apkg', Buffer.from(buildPackage(notes, { media })));
    await addItems(page);
    await press(page, 'More actions');
    await press(page, 'Print');
    await see(page, '9 cards on 2 sheets');
    await press(page, 'Print cards');
    const html = await page.locator('iframe').getAttribute('srcdoc');
    const printed = page.frameLocator('iframe').locator('section').first();
    assert.equal(await printed.evaluate((node) => getComputedStyle(node).paddingTop), '53.3333px');

    const sheet = await page.context().newPage();
    await sheet.setContent(html);
    assert.equal(await sheet.locator('.back img').evaluate((image) => image.naturalHeight), 420);
    for (const [format, width] of Object.entries({ A4: 794, Letter: 816 })) {
      const pdf = (await sheet.pdf({ format })).toString('latin1');
      assert.equal(pdf.match(/\/Type \/Page\b/g).length, 4);
      await sheet.setViewportSize({ width, height: 5000 });
      const [fronts, backs] = await sheet.evaluate(() =>
        ['.front', '.back'].map((side) =>
          [...document.querySelectorAll(`${side} .card`)].map((card) => {
            const { left, right, top, height } = card.getBoundingClientRect();
            const pageTop = card.closest('section').getBoundingClientRect().top;
            const fits = [...card.children].every((part) => part.offsetHeight < height - 20);
            return { left, right, top: top - pageTop, fits };
          }),
        ),
      );
      assert.equal(backs.length, 9);
      fronts.forEach((front, index) => {
        const back = backs[index];
        assert.ok(
          Math.abs(front.left - (width - back.right)) < 1 && Math.abs(front.top - back.top) < 1,
        );
        assert.ok(front.fits && back.fits);
      });
    }
  });
});
