import assert from 'node:assert/strict';
import { test } from 'node:test';
import { numberedItems } from '../src/storage/testing/testLibrary.js';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import {
  addItem,
  button,
  chooseLanguage,
  enterAsGuest,
  eventually,
  field,
  masteryBar,
  modeButton,
  numberedPairs,
  press,
  rateCard,
  see,
  signIn,
  startWith,
} from './support/learner.js';
import { accountWithDecks } from './support/stockedAccount.js';

const storedItems = (page) =>
  queryDevice(
    page,
    'SELECT prompt, prompt_lang AS lang FROM items WHERE deleted_at IS NULL ORDER BY position',
  );

describeApp('Collections and items', (app) => {
  test('Acceptance check 1: a fresh guest sees the empty library', async (t) => {
    const page = await app.visit(t);
    await enterAsGuest(page);
    await see(page, 'No collections yet – create one or browse courses');
    assert.ok(await button(page, 'Create collection').isVisible());
  });

  test('Acceptance check 3: a wrong answer equal to the answer is not saved', async (t) => {
    const page = await app.openCollection(t);
    await press(page, 'Add item');
    await field(page, 'Prompt').fill('gatto');
    await field(page, 'Answer').fill('cat');
    await field(page, 'Wrong answer 2').fill('CAT');
    await press(page, 'Save');
    await see(page, 'A wrong answer must differ from the answer');
    assert.equal(await field(page, 'Wrong answer 2').getAttribute('aria-invalid'), 'true');
    assert.deepEqual(await storedItems(page), []);
  });

  test('Acceptance check 6: three items leave the choice modes disabled', async (t) => {
    const page = await app.openCollection(t, numberedPairs(3));
    for (const name of ['Multiple Choice', 'Quick Pick', 'Millionaire', 'Invaders', 'Flappy']) {
      assert.ok(await modeButton(page, name).isDisabled(), name);
      assert.match(await modeButton(page, name).getAttribute('aria-label'), /Add at least 4 items/);
    }
    await see(page, 'Add at least 4 items');
    await see(page, 'four different answers');
    assert.ok(await modeButton(page, 'Flashcards').isEnabled());
    await addItem(page, 'quattro', 'four');
    await eventually(() => modeButton(page, 'Multiple Choice').isEnabled(), true);
  });

  test('languages carry over, a double tap saves once, and items can be found, edited and deleted', async (t) => {
    const page = await app.openCollection(t);
    await press(page, 'Add item');
    await chooseLanguage(page, 'Prompt language', 'Italian');
    await field(page, 'Prompt').fill('città');
    await field(page, 'Answer').fill('city');
    await press(page, 'Save and add another');
    await eventually(() => field(page, 'Prompt').inputValue(), '');
    await field(page, 'Prompt').fill('cane');
    await field(page, 'Answer').fill('dog');
    await button(page, 'Save').dblclick();
    await masteryBar(page).waitFor();
    assert.deepEqual(await storedItems(page), [
      { prompt: 'città', lang: 'it' },
      { prompt: 'cane', lang: 'it' },
    ]);

    await field(page, 'Search items').fill('citta');
    await button(page, 'Edit cane: dog').waitFor({ state: 'detached' });
    await press(page, 'Edit città: city');
    await press(page, 'Delete item');
    await press(page, 'Delete');
    await see(page, 'No item matches that.');

    await press(page, 'More actions');
    await press(page, 'Languages');
    await chooseLanguage(page, 'Prompt language', 'French');
    await press(page, 'Apply to all');
    await eventually(() => storedItems(page), [{ prompt: 'cane', lang: 'fr' }]);
  });

  test('leaving an edit asks first, by the button and by the browser’s Back', async (t) => {
    const page = await app.openCollection(t);
    await press(page, 'Add item');
    await field(page, 'Prompt').fill('gatto');
    const address = page.url();
    await page.evaluate(() => history.back());
    await press(page, 'Keep editing');
    assert.equal(await field(page, 'Prompt').inputValue(), 'gatto');
    await eventually(() => page.url(), address);
    await press(page, 'Back');
    await press(page, 'Discard');
    await masteryBar(page).waitFor();
  });

  test('a collection is renamed, and deleted with its items and progress', async (t) => {
    const page = await app.visit(t);
    await startWith(page, numberedPairs(2));
    const address = page.url();
    await modeButton(page, 'Flashcards').click();
    await rateCard(page);
    await press(page, 'Leave session');
    await press(page, 'Edit collection');
    await field(page, 'Title').fill('<b>Verbi</b> & {{count}}');
    await press(page, 'Save');
    await page.getByRole('heading', { name: '<b>Verbi</b> & {{count}}' }).waitFor();
    await press(page, 'Edit collection');
    await press(page, 'Delete collection');
    await see(page, 'Delete “<b>Verbi</b> & {{count}}”?');
    await press(page, 'Delete');
    await see(page, 'No collections yet');
    assert.deepEqual(
      await queryDevice(
        page,
        'SELECT id FROM items UNION SELECT id FROM progress UNION SELECT id FROM answers',
      ),
      [],
    );
    await page.goto(address);
    await see(page, 'This collection is not in your library');
  });

  test('every screen has an address that survives a reload, and Back works', async (t) => {
    const page = await app.visit(t);
    await startWith(page, numberedPairs(1));
    await modeButton(page, 'Flashcards').click();
    await page.waitForURL(/study\/flashcards/);
    await page.reload();
    await rateCard(page);
    await page.waitForURL(/results/);
    await page.reload();
    await see(page, '0% → 20%');
    await page.goBack();
    await press(page, 'Edit parola 1: word 1');
    await page.waitForURL(/item\//);
    await page.reload();
    assert.equal(await field(page, 'Answer').inputValue(), 'word 1');
    await press(page, 'Back');
    await press(page, 'Back');
    await see(page, 'Continue studying');
  });

  test('among many collections, Home finds one by its title and scrolls to the oldest', async (t) => {
    const page = await app.visit(t);
    await signIn(page, await accountWithDecks(app.server, 60, numberedItems(1)));
    const tiles = modeButton(page, 'Deck ');
    const titles = () =>
      tiles.evaluateAll((nodes) => nodes.map(({ ariaLabel }) => ariaLabel.split(',')[0]));
    await field(page, 'Search collections').fill('DÉCK 6');
    await eventually(titles, ['Deck 60', 'Deck 6']);
    await field(page, 'Search collections').fill('verbs');
    await see(page, 'No collection has that in its title.');

    await field(page, 'Search collections').fill('');
    await tiles.first().hover();
    assert.ok((await tiles.count()) < 60);
    await eventually(async () => {
      await page.mouse.wheel(0, 600);
      return (await titles()).at(-1);
    }, 'Deck 1');
    await modeButton(page, 'Deck 1,').click();
    await page.getByRole('heading', { name: 'Deck 1', exact: true }).waitFor();
  });

  test('a second tab says so, and takes over when the first closes', async (t) => {
    const first = await app.visit(t);
    await startWith(first, numberedPairs(2));
    const second = await first.context().newPage();
    await second.goto(first.url());
    await see(second, 'open in another tab');
    await first.close();
    await see(second, '2 items');
  });
});
