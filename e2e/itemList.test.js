import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import {
  button,
  eventually,
  field,
  modeButton,
  numberedPairs,
  press,
  promptText,
  rateCard,
  see,
  toggle,
} from './support/learner.js';

const FORTY = numberedPairs(40).map((pair, index) => [
  ...pair,
  { tags: index % 10 === 2 ? ['threes'] : [] },
]);

const rows = (page) => page.getByTestId('item').filter({ visible: true });
const numbers = async (page) => (await rows(page).allTextContents()).map((text) => parseInt(text));
const showsRows = (page, expected) => eventually(() => numbers(page), expected);
const heightOf = async (control) => (await control.boundingBox()).height;

describeApp('The item list', (app) => {
  test('rows show at once, and a tag, a search and a state narrow them and the session', async (t) => {
    const page = await app.openCollection(t, FORTY);
    const second = await rows(page).nth(1).boundingBox();
    assert.ok(second.y + second.height < (await button(page, 'Add item').boundingBox()).y);

    await press(page, 'Filter by tag');
    await press(page, 'threes, 4 items');
    await showsRows(page, [3, 13, 23, 33]);
    await field(page, 'Search items').click();
    await eventually(async () => (await field(page, 'Search items').boundingBox()).y < 200, true);
    await field(page, 'Search items').fill('word 2');
    await showsRows(page, [23]);
    await press(page, 'Study these');
    assert.equal(await promptText(page), 'parola 23');
    await rateCard(page, "Didn't");
    await press(page, 'Back');

    await press(page, 'Clear the search');
    await toggle(page, 'New');
    await showsRows(page, [3, 13, 33]);
    await toggle(page, 'Due');
    await showsRows(page, [23]);
    await modeButton(page, 'Listen').click();
    await see(page, '1 / 1');
    await page.goBack();
    await press(page, 'Go through all');
    await see(page, '1 / 1');
  });

  test('what is shown is tagged, set aside, brought back and deleted in one step', async (t) => {
    const page = await app.openCollection(t, FORTY);
    await field(page, 'Search items').fill('word 4');
    await press(page, 'More actions');
    await press(page, 'Tag these');
    await press(page, 'Add the tag threes');
    await press(page, 'Add tags');
    await see(page, '2 items tagged');
    await press(page, 'Set aside');
    await see(page, '38 new');
    assert.ok(await button(page, 'Study these').isDisabled());
    await press(page, 'Bring these back');
    await see(page, '40 new');

    await press(page, 'Filter by tag');
    await press(page, 'threes, 6 items');
    await press(page, 'Clear the search');
    await press(page, 'Delete these');
    await see(page, 'Delete 6 items?');
    await press(page, 'Delete');
    await press(page, 'Show all');
    await see(page, '34 items');

    await modeButton(page, 'Study options').click();
    await toggle(page, 'Include in Today');
    await eventually(
      () => queryDevice(page, 'SELECT in_today FROM collections'),
      [{ in_today: 0 }],
    );
  });

  test('an item with a note and tags is checked, saved, and shown although a search is on', async (t) => {
    const page = await app.openCollection(t, FORTY);
    await field(page, 'Search items').fill('word 40');
    await press(page, 'Add item');
    await field(page, 'Prompt').fill('\u200b');
    await field(page, 'Answer').fill('speed limit');
    await field(page, 'Tags').fill('x'.repeat(81));
    const height = await heightOf(field(page, 'Note'));
    await field(page, 'Note').fill('on the motorway '.repeat(18));
    assert.ok((await heightOf(field(page, 'Note'))) > 2 * height);
    await press(page, 'Save');
    await see(page, 'This cannot be empty');
    await see(page, 'Use 80 characters or fewer');

    await field(page, 'Prompt').fill('Geschwindigkeitsbegrenzung');
    await field(page, 'Tags').fill('roads, week 3, Roads');
    await press(page, 'Save');
    await showsRows(page, [41, 40]);
    await see(page, 'roads · week 3');

    await field(page, 'Search items').fill('motorway');
    await showsRows(page, [41]);
    await press(page, 'Study these');
    const lines = (node) => node.offsetHeight / parseFloat(getComputedStyle(node).lineHeight);
    assert.equal(await page.getByTestId('prompt').evaluate(lines), 1);
  });
});
