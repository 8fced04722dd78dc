import assert from 'node:assert/strict';
import { test } from 'node:test';
import { httpClient } from '../server/testing/harness.js';
import { runProgram } from '../server/testing/serverProcess.js';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import {
  addItem,
  button,
  completeSignUp,
  createCollection,
  enterAsGuest,
  eventually,
  field,
  mastery,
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
import { stockedAccount } from './support/stockedAccount.js';

const syncStates = async (page) =>
  (await queryDevice(page, 'SELECT sync_state FROM items')).map((row) => row.sync_state);
const allSynced = (page, count) => eventually(() => syncStates(page), Array(count).fill('synced'));

async function signOut(page) {
  await openTab(page, 'Profile');
  await press(page, 'Sign out');
}

describeApp('Accounts and sync', (app) => {
  async function deleteOnServer(body) {
    const { request } = httpClient(app.server.url);
    const { token } = (await request('POST', '/api/auth/sign-in', { body })).body;
    await request('DELETE', '/api/account', { token });
  }

  test('Acceptance check 9: two items made offline sync on reconnect, to a second browser', async (t) => {
    const phone = await app.visit(t);
    const account = await signUp(phone);
    await createCollection(phone);
    await phone.context().setOffline(true);
    await addItem(phone, 'uno', 'one');
    await addItem(phone, 'due', 'two');
    assert.deepEqual(await syncStates(phone), ['pending', 'pending']);
    await phone.context().setOffline(false);
    await allSynced(phone, 2);

    const tablet = await app.visit(t);
    await signIn(tablet, account);
    await modeButton(tablet, 'Italian, 2 items').click();
    await modeButton(tablet, 'Flashcards').click();
    await rateCard(tablet);
    await press(tablet, 'Leave session');
    await eventually(
      () => queryDevice(tablet, 'SELECT sync_state FROM answers'),
      [{ sync_state: 'synced' }],
    );
    await phone.reload();
    await eventually(() => mastery(phone), 10);
  });

  test('on a shared tablet the guest’s collections move only when asked, and owners stay apart', async (t) => {
    const page = await app.visit(t);
    await startWith(page, numberedPairs(2));
    await press(page, 'Back');
    await openTab(page, 'Profile');
    await signUp(page);
    await press(page, 'Leave them');
    await openTab(page, 'Home');
    await see(page, 'No collections yet');
    await signOut(page);

    await signUp(page);
    await button(page, 'Bring them along').waitFor();
    await page.reload();
    await press(page, 'Bring them along');
    await modeButton(page, 'Italian, 2 items').waitFor();
    await allSynced(page, 2);
    await signOut(page);
    await enterAsGuest(page);
    await see(page, 'No collections yet');
  });

  test('signing out offline tells of unsynced work, keeps it, and revokes the token later', async (t) => {
    const page = await app.openCollection(t);
    const { account } = page;
    await page.context().setOffline(true);
    await addItem(page, 'uno', 'one');
    await press(page, 'Back');
    await openTab(page, 'Profile');
    await page.getByRole('slider').first().press('ArrowRight');
    await press(page, 'Sign out');
    await see(page, '1 change has not been synced');
    await press(page, 'Sign out anyway');
    await signUp(page, account);
    await see(page, 'The server cannot be reached');

    await page.context().setOffline(false);
    const refusalOfOldToken = () => account.device.api.getAccount().catch(({ code }) => code);
    await eventually(refusalOfOldToken, 'unauthorized');
    await press(page, 'I already have an account');
    await field(page, 'Password').fill(account.password);
    const rateSent = page.waitForRequest((request) => request.postData() === '{"ttsRate":1.1}');
    await press(page, 'Sign in');
    await allSynced(page, 1);
    await rateSent;
  });

  test('a changed password signs another device out; it studies on, and syncs after signing in', async (t) => {
    const [phone, tablet] = [await app.openCollection(t), await app.visit(t)];
    const { account } = phone;
    await signIn(tablet, { ...account, email: ` ${account.email.toUpperCase()}` });
    await openTab(tablet, 'Profile');
    await press(tablet, 'Change password');
    await field(tablet, 'Current password').fill('not the password');
    await field(tablet, 'New password').fill('a new password');
    await press(tablet, 'Save');
    await see(tablet, 'That is not your current password');
    await field(tablet, 'Current password').fill(account.password);
    await press(tablet, 'Save');
    await see(tablet, 'Password changed');

    await addItem(phone, 'uno', 'one');
    await press(phone, 'Back');
    await see(phone, 'Sign in to sync');
    await phone.reload();
    await modeButton(phone, 'Italian, 1 item').waitFor();
    await signIn(phone, { ...account, password: 'a new password' });
    await allSynced(phone, 1);

    // A classmate's guesses from the same address do not lock out a device that has signed in.
    await signOut(tablet);
    const body = { email: account.email, password: 'a guess' };
    const guess = () => httpClient(app.server.url).request('POST', '/api/auth/sign-in', { body });
    await Promise.all(Array.from({ length: 10 }, guess));
    assert.equal((await guess()).body.code, 'throttled');
    await signIn(tablet, { ...account, password: 'a new password' });
    await modeButton(tablet, 'Italian, 1 item').waitFor();
  });

  test('the display name and the speech rate follow the account', async (t) => {
    const account = await stockedAccount(app.server);
    const phone = await app.visit(t, { as: account, at: '/profile' });
    await field(phone, 'Display name').fill('Al');
    await press(phone, 'Save');
    await see(phone, 'Use at least 3 characters');
    await field(phone, 'Display name').fill('Allegra');
    await press(phone, 'Save');
    await see(phone, 'Name saved');
    const rate = (page) => page.getByRole('slider').first().inputValue();
    const usual = await rate(phone);
    const sent = phone.waitForResponse((reply) => reply.request().postData()?.includes('ttsRate'));
    await phone.getByRole('slider').first().press('ArrowRight');
    await sent;

    const tablet = await app.visit(t);
    await signIn(tablet, account);
    await openTab(tablet, 'Profile');
    assert.equal(await field(tablet, 'Display name').inputValue(), 'Allegra');
    assert.equal(await rate(tablet), await rate(phone));
    assert.notEqual(await rate(tablet), usual);
  });

  test('deleting an account needs a connection, and then leaves nothing', async (t) => {
    const page = await app.openCollection(t, numberedPairs(2));
    const { account } = page;
    await press(page, 'Back');
    await openTab(page, 'Profile');
    await press(page, 'Delete account');
    await page.context().setOffline(true);
    await press(page, 'Delete');
    await see(page, 'The server cannot be reached');
    assert.equal((await syncStates(page)).length, 2);
    await page.context().setOffline(false);
    await press(page, 'Delete');
    await button(page, 'Continue as guest').waitFor();
    assert.deepEqual(
      await queryDevice(page, 'SELECT id FROM items UNION SELECT id FROM collections'),
      [],
    );
    assert.doesNotMatch(await page.evaluate(() => JSON.stringify(localStorage)), /example\.com/);
    await signIn(page, account);
    await see(page, 'do not match an account');
  });

  test('a token is never used for another account’s library, which can then be removed', async (t) => {
    const page = await app.visit(t);
    await signUp(page);
    await createCollection(page, 'Diary');
    const firstAccount = await page.evaluate(() => localStorage.getItem('account'));
    await press(page, 'Back');
    await signOut(page);
    await signUp(page);
    await see(page, 'No collections yet');
    // As if the second account's token had been stored and its name had not.
    await page.evaluate((value) => localStorage.setItem('account', value), firstAccount);
    await page.reload();
    await see(page, 'Sign in to sync');

    await openTab(page, 'Profile');
    await press(page, 'Remove from this device');
    await press(page, 'Remove');
    await button(page, 'Continue as guest').waitFor();
    assert.deepEqual(await queryDevice(page, 'SELECT id FROM collections'), []);
  });

  test('a signed-out library is offered to its email after a restore, and not after a deletion', async (t) => {
    const page = await app.visit(t);
    const account = await signUp(page);
    await createCollection(page, 'Diary');
    await addItem(page, 'uno', 'one');
    await allSynced(page, 1);
    await press(page, 'Back');
    await signOut(page);
    await deleteOnServer(account);

    await signUp(page, account);
    await see(page, 'No collections yet');
    await signOut(page);
    await runProgram(['new-epoch'], app.server);
    await signIn(page, account);
    await press(page, 'Bring them along');
    await modeButton(page, 'Diary').waitFor();
  });

  test('deleting an account that is already gone says so, and the next finds clean tabs', async (t) => {
    const account = await stockedAccount(app.server);
    const page = await app.visit(t, { as: account, at: '/profile' });
    await see(page, 'Up to date');
    await field(page, 'Redeem referral code').fill('SECRET');
    await press(page, 'Delete account');
    await deleteOnServer(account);
    await press(page, 'Delete');
    await see(page, 'the account may be deleted already');

    await press(page, 'Sign in');
    await press(page, 'Create an account');
    const { email } = await completeSignUp(page);
    await see(page, email);
    assert.equal(await field(page, 'Redeem referral code').inputValue(), '');
    assert.equal(await page.getByText('may be deleted already').count(), 0);
  });

  test('a tab that was waiting does not undo a sign-out', async (t) => {
    const first = await app.visit(t, { as: await stockedAccount(app.server) });
    await see(first, 'No collections yet');
    const second = await first.context().newPage();
    await second.goto('/');
    await see(second, 'open in another tab');
    await signOut(first);
    await button(first, 'Continue as guest').waitFor();
    await first.close();
    await button(second, 'Continue as guest').waitFor();
  });

  test('going back at the question still signs in, and leaves the guest’s screens behind', async (t) => {
    const page = await app.visit(t);
    await startWith(page, numberedPairs(4));
    await modeButton(page, 'Invaders').click();
    await modeButton(page, 'Buy Study').click();
    await signUp(page);
    await button(page, 'Leave them').waitFor();
    await page.goBack();
    await see(page, 'No collections yet');
    await button(page, 'Up to date').waitFor();
  });
});
