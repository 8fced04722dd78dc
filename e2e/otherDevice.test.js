import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runProgram } from '../server/testing/serverProcess.js';
import { MINUTE } from '../src/rules/time.js';
import { numberedItems } from '../src/storage/testing/testLibrary.js';
import { addCourse } from '../src/sync/courses.js';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import {
  button,
  chooseLanguage,
  createCollection,
  eventually,
  field,
  mastery,
  modeButton,
  numberedPairs,
  press,
  rateCard,
  see,
  signIn,
} from './support/learner.js';
import { accountWithDecks } from './support/stockedAccount.js';

const PARTIAL = 'has not reached this device yet';

const reconnect = (page) => page.evaluate(() => window.dispatchEvent(new Event('online')));

describeApp('Beside another device', (app) => {
  /** A page that shows a synced collection, and `elsewhere(work)` to change it on the other device. */
  async function openSharedDeck(t) {
    const { device, ...account } = await accountWithDecks(app.server, 1, numberedItems(2));
    const [{ id }] = await device.library.collections.list();
    const page = await app.visit(t);
    await signIn(page, account);
    await modeButton(page, 'Deck 1, 2 items').waitFor();
    await button(page, 'Up to date').waitFor();
    await modeButton(page, 'Deck 1').click();
    const elsewhere = (work) => work(device.library).then(device.sync);
    return { page, id, items: await device.library.items.list(id), elsewhere };
  }

  test('a screen that was left open adds to the progress made elsewhere', async (t) => {
    const { page, items, elsewhere } = await openSharedDeck(t);
    for (const { id } of items) await elsewhere(({ progress }) => progress.recordAnswer(id, true));
    await page.evaluate((later) => {
      const { now } = Date;
      Date.now = () => now() + later;
    }, MINUTE);

    await modeButton(page, 'Flashcards').click();
    await eventually(() => queryDevice(page, 'SELECT DISTINCT box FROM items'), [{ box: 1 }]);
    await rateCard(page);
    await rateCard(page);
    await press(page, 'Back');
    await eventually(() => mastery(page), 40);
  });

  test('two browsers keep each other’s answers and edits, though one was offline', async (t) => {
    const stock = async ({ items, progress }, id) =>
      progress.setAside([(await items.last(id)).id], true);
    const phone = await app.openCollection(t, numberedPairs(2), { stock });
    const tablet = await app.visit(t, { as: phone.account, at: phone.url() });
    await modeButton(tablet, 'Edit parola 2').waitFor();
    await tablet.route('**/api/**', (route) => route.abort());
    async function study(page) {
      await modeButton(page, 'Flashcards').click();
      await rateCard(page);
      await press(page, 'Back');
    }

    for (let box = 1; box <= 5; box += 1) await study(phone);
    await modeButton(phone, 'Edit parola 1').click();
    await field(phone, 'Answer').fill('corrected');
    await press(phone, 'Save');
    await modeButton(phone, 'Edit parola 2').click();
    await press(phone, 'Delete item');
    await press(phone, 'Delete');

    await study(tablet);
    await press(tablet, 'More actions');
    await press(tablet, 'Languages');
    await chooseLanguage(tablet, 'Answer language', 'German');
    await press(tablet, 'Apply to all');
    await tablet.unrouteAll();
    const items = `SELECT answer, answer_lang, box, (SELECT count(*) FROM answers) AS answers
      FROM items WHERE deleted_at IS NULL`;
    for (const page of [tablet, phone]) {
      await eventually(
        () => reconnect(page).then(() => queryDevice(page, items)),
        [{ answer: 'corrected', answer_lang: 'de', box: 5, answers: 6 }],
      );
    }
  });

  test('typed text is saved although its item, and then its collection, was deleted elsewhere', async (t) => {
    const { page, id, items, elsewhere } = await openSharedDeck(t);
    async function editWhile(deletion, itemsLeft, answer) {
      await modeButton(page, 'Edit parola 0').click();
      await field(page, 'Answer').fill(answer);
      await elsewhere(deletion);
      await reconnect(page);
      const live = 'SELECT id FROM items WHERE deleted_at IS NULL';
      await eventually(async () => (await queryDevice(page, live)).length, itemsLeft);
      await press(page, 'Save');
    }

    await editWhile((library) => library.items.remove(items[0].id), 1, 'first try');
    await button(page, 'Edit parola 0: first try').waitFor();
    await eventually(
      () => queryDevice(page, "SELECT id FROM items WHERE sync_state != 'synced'"),
      [],
    );
    await editWhile((library) => library.collections.remove(id), 0, 'second try');
    await press(page, 'Open “Recovered items”');
    await button(page, 'Edit parola 0: second try').waitFor();
  });

  test('a download that broke off never passes for an empty or a whole library', async (t) => {
    const account = await accountWithDecks(app.server, 2, numberedItems(600));
    const page = await app.visit(t);
    let pagesAllowed = 0;
    await page.route('**/api/sync', (route) =>
      pagesAllowed-- > 0 ? route.continue() : route.abort(),
    );
    await signIn(page, account);
    await see(page, PARTIAL);
    assert.equal(await page.getByText('No collections yet').count(), 0);

    pagesAllowed = 1;
    await reconnect(page);
    await modeButton(page, 'Deck 2, 0 items').click();
    await button(page, 'Edit collection').waitFor();
    await page.reload();
    await see(page, PARTIAL);
    assert.equal(await page.getByText('Nothing here yet').count(), 0);
    await press(page, 'Edit collection');
    await press(page, 'Delete collection');
    await see(page, 'more items than you see here');
    await page.goto('/');
    await modeButton(page, 'Deck 1, 498 items').click();
    await press(page, 'Export');
    await see(page, 'only the items that have reached this device');
    await press(page, 'Cancel');

    pagesAllowed = Infinity;
    await reconnect(page);
    await press(page, 'Back');
    await modeButton(page, 'Deck 2, 600 items').waitFor();
    await eventually(() => page.getByText(PARTIAL).count(), 0);
  });

  test('an action finishes while a download is still going', async (t) => {
    const account = await accountWithDecks(app.server, 1, numberedItems(600));
    let pages = 0;
    // Each page differs from the one before, so that the device saves every one.
    const repeatFirstPage = (route) =>
      route.continue({ postData: { ...route.request().postDataJSON(), cursor: pages++ % 2 } });
    const beforeLoad = (page) => page.route('**/api/sync', repeatFirstPage);
    const page = await app.visit(t, { as: account, beforeLoad });
    await modeButton(page, 'Deck 1, (499|500) items').waitFor();
    await createCollection(page);
    await press(page, 'Back');
    await modeButton(page, 'Italian, 0 items').waitFor();
    await see(page, 'Syncing your library');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await modeButton(page, 'Deck 1, 600 items').waitFor();
  });

  test('a course that the plan keeps from a new device leads to the Paywall, and then arrives', async (t) => {
    const { device, ...account } = await accountWithDecks(app.server, 0);
    await addCourse(device.library, device.api, 'times-tables');
    await device.sync();
    await runProgram(['course', 'publish', 'times-tables', '--premium'], app.server);

    const page = await app.visit(t);
    await signIn(page, account);
    await modeButton(page, 'Times tables.*Not on this device yet').click();
    await modeButton(page, 'Flashcards').click();
    await modeButton(page, 'Buy Premium').click();
    await page.getByTestId('prompt').waitFor();
  });
});
