import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import {
  addCourse,
  button,
  enterAsGuest,
  eventually,
  field,
  mastery,
  masteryBar,
  modeButton,
  openTab,
  press,
  rateCard,
  see,
} from './support/learner.js';
import { stockedAccount } from './support/stockedAccount.js';

const ITALIAN = 'Italian for beginners';

async function playTenCards(page, known) {
  await modeButton(page, 'Flashcards').click();
  for (let card = 0; card < 10; card += 1)
    await rateCard(page, card < known ? 'Knew it' : "Didn't");
}

describeApp('Courses and leaderboards', (app) => {
  test('a guest finds a course, adds it read-only, and studies it offline', async (t) => {
    const page = await app.visit(t);
    await enterAsGuest(page);
    await page.context().setOffline(true);
    await openTab(page, 'Courses');
    await see(page, 'Courses need a connection');
    await page.context().setOffline(false);
    await field(page, 'Search courses').fill('ITAL');
    assert.equal(await page.getByRole('button', { name: /for beginners/ }).count(), 1);
    await modeButton(page, ITALIAN).click();
    await eventually(() => modeButton(page, 'Play ').count(), 5);
    await press(page, 'Add to my library');
    assert.equal(await mastery(page), 0);
    assert.equal(await button(page, 'Add item').count(), 0);

    await page.context().setOffline(true);
    await playTenCards(page, 10);
    await see(page, '0% → 2%');
    await press(page, 'Back');
    await press(page, 'Back');
    await see(page, 'the list from your last visit');
    await modeButton(page, ITALIAN).waitFor();
    await openTab(page, 'Leaderboards');
    await see(page, 'Sign in to see how you rank');
  });

  test('a slow download adds the course and leaves the learner where they have gone', async (t) => {
    const page = await app.visit(t);
    const download = new Promise((resolve) =>
      page.route('**/api/courses/italian-*/items', resolve),
    );
    await enterAsGuest(page);
    await openTab(page, 'Courses');
    await modeButton(page, ITALIAN).click();
    await see(page, 'Preview');
    await page.reload();
    await press(page, 'Add to my library');
    await press(page, 'Back');
    await modeButton(page, 'French for beginners').click();
    await (await download).continue();
    await eventually(async () => (await queryDevice(page, 'SELECT id FROM items')).length, 92);
    await press(page, 'Add to my library');
    await masteryBar(page).waitFor();
    assert.match(page.url(), /course-french-beginners$/);
  });

  test('Acceptance check 12: a finished course session is on the weekly board', async (t) => {
    const account = await stockedAccount(app.server);
    const { displayName } = account;
    const page = await app.visit(t, { as: account });
    await addCourse(page, ITALIAN);
    await playTenCards(page, 10);
    await see(page, 'Your rank this week: 1');
    await press(page, 'Undo');
    await rateCard(page, "Didn't");
    await see(page, 'Your rank this week: 1');
    await press(page, 'Back');
    await press(page, 'Back');
    await openTab(page, 'Leaderboards');
    assert.ok(await page.getByRole('radio', { name: 'Weekly' }).isChecked());
    await eventually(
      () => page.getByTestId('leaderboard-entry').allTextContents(),
      [`1${displayName} (you)900`],
    );
  });

  test('when the server vanishes in a session, the rank is pending until it is back', async (t) => {
    const page = await app.visit(t, { as: await stockedAccount(app.server) });
    await addCourse(page, 'German for beginners');
    await app.server.stop();
    await playTenCards(page, 10);
    await see(page, 'Your rank is pending');
    await app.server.restart();
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await see(page, 'Your rank this week: 1');
  });
});
