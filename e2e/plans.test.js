import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FORCED_OUTCOME_KEY } from '../src/billing/localBilling.js';
import { DAY } from '../src/rules/time.js';
import { numberedItems } from '../src/storage/testing/testLibrary.js';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import {
  addCourse,
  button,
  completeSignUp,
  createCollection,
  enterAsGuest,
  eventually,
  field,
  masteryBar,
  modeButton,
  numberedPairs,
  openTab,
  press,
  rateCard,
  see,
  signIn,
  signUp,
  startWith,
} from './support/learner.js';
import { accountWithDecks, GUEST, stockedAccount } from './support/stockedAccount.js';

const paywall = (page) => modeButton(page, 'Buy Premium').waitFor();
const highlighted = (page) =>
  page
    .getByTestId(/^tier-/)
    .filter({ hasText: 'Unlocks this' })
    .getAttribute('data-testid');

async function createCollections(page, titles) {
  for (const title of titles) {
    await createCollection(page, title);
    await press(page, 'Back');
  }
}

async function redeem(page, code) {
  await field(page, 'Redeem referral code').fill(code);
  await press(page, 'Redeem');
}

describeApp('Plans and referral', (app) => {
  test('Acceptance check 2: a fourth collection opens the Paywall, by any way in', async (t) => {
    const page = await app.visit(t);
    await enterAsGuest(page);
    await createCollections(page, ['One', 'Two', 'Three']);
    for (const name of ['Create collection', 'Import']) {
      await press(page, name);
      await paywall(page);
      await press(page, 'Back');
    }
    for (const address of ['/collection-editor', '/import']) {
      await page.goto(address);
      await paywall(page);
    }
    assert.equal((await queryDevice(page, 'SELECT id FROM collections')).length, 3);
  });

  test('Acceptance check 7: a locked mode opens the Paywall, and starts after the purchase', async (t) => {
    const page = await app.openCollection(t, numberedPairs(4));
    await modeButton(page, 'Invaders').click();
    assert.equal(await highlighted(page), 'tier-study');
    await see(page, '7-day free trial');
    for (const [outcome, message] of [
      ['cancelled', 'was cancelled'],
      ['pending', 'waiting for approval'],
      ['failed', 'did not go through'],
    ]) {
      await page.evaluate((entry) => localStorage.setItem(...entry), [FORCED_OUTCOME_KEY, outcome]);
      await modeButton(page, 'Buy Study').click();
      await see(page, message);
    }
    await modeButton(page, 'Buy Study').click();
    await page.getByRole('heading', { name: 'Invaders, 1 of 4' }).waitFor();
    await page.waitForURL(/study\/invaders/);
    await page.goBack();
    await masteryBar(page).waitFor();
  });

  test('a guest who follows a link to a locked mode signs up, buys, and carries on', async (t) => {
    const page = await app.visit(t);
    await startWith(page, numberedPairs(4));
    await page.goto(`${page.url()}/study/millionaire`);
    await modeButton(page, 'Buy Study').click();
    await signUp(page);
    await press(page, 'Bring them along');
    await modeButton(page, 'Buy Study').click();
    await button(page, '50/50').waitFor();
  });

  test('Acceptance check 8: a premium course shows a Study user the Paywall with Premium highlighted', async (t) => {
    const account = await stockedAccount(app.server, { plan: 'study' });
    const page = await app.visit(t, { as: account, at: '/courses' });
    await modeButton(page, 'World capitals').click();
    assert.equal(await highlighted(page), 'tier-premium');
    assert.equal(await page.getByText('7-day free trial').filter({ visible: true }).count(), 0);
    await modeButton(page, 'Buy Premium').click();
    await press(page, 'Add to my library');
    await masteryBar(page).waitFor();

    const tablet = await app.visit(t);
    await signIn(tablet, account);
    await modeButton(tablet, 'World capitals, Course · 85 items').waitFor();
    await openTab(tablet, 'Profile');
    await see(tablet, 'Premium plan');
  });

  test('after a lapse, extra collections keep Flashcards and export, and a premium course locks', async (t) => {
    const account = await accountWithDecks(app.server, 4, numberedItems(4), { plan: 'premium' });
    const page = await app.visit(t, { as: account });
    await addCourse(page, 'World capitals');
    const course = page.url();
    await press(page, 'Back');
    await openTab(page, 'Home');
    await modeButton(page, 'Deck 4').click();

    await page.clock.setFixedTime(Date.now() + 7 * DAY + 1000);
    for (const locked of [modeButton(page, 'Multiple Choice'), button(page, 'Add item')]) {
      await locked.click();
      await paywall(page);
      await press(page, 'Back');
    }
    const download = page.waitForEvent('download');
    await press(page, 'Export');
    assert.equal((await download).suggestedFilename(), 'Deck 4.csv');
    await modeButton(page, 'Flashcards').click();
    await rateCard(page);

    await page.goto(course);
    await see(page, 'This course needs the Premium plan');
    await modeButton(page, 'Flashcards').click();
    assert.equal(await highlighted(page), 'tier-premium');
  });

  test('a plan bought elsewhere opens a locked mode, and one bought here waits for no server', async (t) => {
    const page = await app.openCollection(t, numberedPairs(4));
    await page.account.device.api.reportPurchase({ id: 'elsewhere', productId: 'study.monthly' });
    await modeButton(page, 'Millionaire').click();
    await button(page, '50/50').waitFor();

    await page.goto('/profile');
    await page.route('**/api/**', () => {});
    await press(page, 'See plans');
    await modeButton(page, 'Buy Premium').click();
    await page.getByText('Premium plan', { exact: true }).waitFor({ timeout: 15_000 });
  });

  test('a code’s days follow a plan of which the server has yet to hear', async (t) => {
    const [friend, account] = [await stockedAccount(app.server), await stockedAccount(app.server)];
    const page = await app.visit(t, { as: account, at: '/profile' });
    await page.route('**/api/purchases', (route) => route.abort());
    await press(page, 'See plans');
    await Promise.all([
      page.waitForEvent('requestfailed'),
      modeButton(page, 'Buy Premium').click(),
    ]);
    await page.getByText('Premium plan', { exact: true }).waitFor();
    await page.unrouteAll();
    await redeem(page, (await friend.device.api.getAccount()).referralCode);
    const sources = async () =>
      (await account.device.api.getAccount()).entitlements.map(({ source }) => source);
    await eventually(sources, ['store', 'referral']);
    const [plan, days] = (await account.device.api.getAccount()).entitlements;
    assert.equal(days.expiresAt, plan.expiresAt + 14 * DAY);
  });

  test('Acceptance check 10: a code is redeemed once, and own and invalid codes say so', async (t) => {
    const friend = await app.visit(t, { as: await stockedAccount(app.server), at: '/profile' });
    const code = await friend.getByTestId('referral-code').textContent();
    await redeem(friend, code);
    await see(friend, 'You cannot redeem your own code');
    await redeem(friend, 'NOSUCH00');
    await see(friend, 'That is not a valid code');

    const page = await app.visit(t, { as: GUEST, at: '/profile' });
    await redeem(page, ` ${code.toLowerCase()} `);
    await press(page.getByRole('dialog'), 'Sign up');
    await completeSignUp(page);
    await see(page, 'Study plan');
    const term = () => page.getByText(/^From a referral code, until/).textContent();
    const granted = await term();
    await see(page, 'free trial is still unused');

    await redeem(page, code);
    await see(page, 'Code already redeemed');
    assert.equal(await term(), granted);
  });
});
