import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { startTestServer } from '../../server/testing/harness.js';
import { DAY, HOUR } from '../rules/time.js';
import { createApi } from './createApi.js';
import { createFakeBackend } from './testing/fakeBackend.js';

const START = Date.UTC(2030, 0, 1);
const password = 'correct horse battery';

const BACKENDS = {
  async real(t, now) {
    const { url } = await startTestServer(t, { now });
    return (settings) => createApi({ baseUrl: url, ...settings });
  },
  fake: async (t, now) => createFakeBackend({ now }).createApi,
};

const refuses = (promise, code) => assert.rejects(promise, { name: 'Refusal', code });
const keysOf = (object) => Object.keys(object).sort().join(' ');

for (const [kind, start] of Object.entries(BACKENDS)) {
  async function setUp(t) {
    let time = START;
    const connect = await start(t, () => time);
    const guest = connect({});
    const refused = [];
    const device = (token) =>
      connect({ getToken: async () => token, onUnauthorized: (old) => refused.push(old) });
    async function join(displayName) {
      const email = `${displayName.toLowerCase()}@example.com`;
      const { token, account } = await guest.signUp({ email, password, displayName });
      return { api: device(token), token, account, email };
    }
    const courses = await guest.listCourses();
    const free = courses.find(({ premium }) => !premium);
    const paid = courses.find(({ premium }) => premium);
    const session = (id, correct, changes) => ({
      ...{ id, courseId: free.id, mode: 'multiple', startedAt: 1, endedAt: time },
      ...{ score: correct * 100, correct, total: 10, ...changes },
    });
    return { guest, device, join, refused, free, paid, session, advance: (ms) => (time += ms) };
  }

  describe(`the ${kind} API`, () => {
    test('signs up and in, whatever the case and spaces of the email', async (t) => {
      const { guest, join } = await setUp(t);
      const { account } = await join('Ada');
      const { id, referralCode, ...rest } = account;
      assert.match(referralCode, /^[A-Z0-9]{6,10}$/);
      assert.deepEqual(rest, {
        ...{ email: 'ada@example.com', displayName: 'Ada', ttsRate: 1, createdAt: START },
        ...{
          plan: 'free',
          trialUsed: false,
          trialEndsAt: null,
          entitlements: [],
          referralRedeemed: null,
        },
      });
      const email = '  ADA@Example.com ';
      assert.deepEqual((await guest.signIn({ email, password })).account, account);
      await refuses(guest.signUp({ email, password, displayName: 'Other' }), 'emailTaken');
      await refuses(guest.signIn({ email, password: 'not this one' }), 'wrongCredentials');
      await refuses(guest.signIn({ email: 'nobody@example.com', password }), 'wrongCredentials');
    });

    test('names each bad field', async (t) => {
      const { guest } = await setUp(t);
      const errors = {
        email: { code: 'email' },
        password: { code: 'tooShort', limit: 8 },
        displayName: { code: 'tooShort', limit: 3 },
      };
      const form = { email: 'ada', password: 'short', displayName: 'A' };
      await assert.rejects(guest.signUp(form), { code: 'invalid', details: { errors } });
    });

    test('keeps the display name and the speech rate with the account', async (t) => {
      const { api } = await (await setUp(t)).join('Ada');
      await api.updateAccount({ displayName: ' Ada L ' });
      assert.equal((await api.updateAccount({ ttsRate: 1.1 })).ttsRate, 1.1);
      await refuses(api.updateAccount({ ttsRate: 2.1 }), 'invalid');
      const { displayName, ttsRate } = await api.getAccount();
      assert.deepEqual([displayName, ttsRate], ['Ada L', 1.1]);
    });

    test('signs out one device, and reports which token was refused', async (t) => {
      const { guest, device, join, refused } = await setUp(t);
      const { api, token, email } = await join('Ada');
      const other = await guest.signIn({ email, password });
      assert.equal(await api.signOut(), undefined);
      await refuses(api.getAccount(), 'unauthorized');
      await refuses(guest.getAccount(), 'unauthorized');
      assert.deepEqual(refused, [token]);
      assert.equal((await device(other.token).getAccount()).email, email);
    });

    test('changes the password, signing out only the other devices', async (t) => {
      const { guest, device, join, refused } = await setUp(t);
      const { api, email } = await join('Ada');
      const other = device((await guest.signIn({ email, password })).token);
      const newPassword = 'a brand new one';
      await refuses(
        api.changePassword({ currentPassword: 'a guess', newPassword }),
        'wrongPassword',
      );
      assert.deepEqual(refused, []);
      await api.changePassword({ currentPassword: password, newPassword });
      await api.getAccount();
      await refuses(other.getAccount(), 'unauthorized');
      await refuses(guest.signIn({ email, password }), 'wrongCredentials');
      await guest.signIn({ email, password: newPassword });
    });

    test('deletes an account with its scores, and frees its email', async (t) => {
      const { join, session, free } = await setUp(t);
      const { api } = await join('Ada');
      await api.submitSession(session('one', 7));
      await api.deleteAccount();
      await refuses(api.getAccount(), 'unauthorized');
      const again = await join('Ada');
      const board = await again.api.getLeaderboard({
        courseId: free.id,
        mode: 'multiple',
        period: 'all',
      });
      assert.deepEqual(board, { entries: [], own: null });
    });

    test('gives a guest previews, and the items of free courses', async (t) => {
      const { guest, free, paid } = await setUp(t);
      assert.equal(keysOf(free), 'description digest id itemCount premium subject title version');
      const { preview, ...summary } = await guest.getCourse(paid.id);
      assert.deepEqual(summary, paid);
      assert.deepEqual(
        preview.map(keysOf),
        Array(5).fill('answer answerLang id prompt promptLang'),
      );
      const { items, ...course } = await guest.getCourseItems(free.id);
      assert.deepEqual(course, free);
      assert.equal(items.length, free.itemCount);
      const { note, tags, ...required } = items[0];
      assert.equal(
        keysOf(required),
        'answer answerLang answerSayAs distractors id prompt promptLang promptSayAs',
      );
      await refuses(guest.getCourse('no-such-course'), 'notFound');
    });

    test("sends a premium course's items only while the plan is Premium", async (t) => {
      const { guest, device, join, paid, advance } = await setUp(t);
      const { api } = await join('Ada');
      await refuses(guest.getCourseItems(paid.id), 'premiumRequired');
      await refuses(device('lapsed').getCourseItems(paid.id), 'unauthorized');
      await api.reportPurchase({ id: 'first', productId: 'study.monthly' });
      await refuses(api.getCourseItems(paid.id), 'premiumRequired');
      await api.reportPurchase({ id: 'second', productId: 'premium.monthly' });
      advance(30 * DAY - 1);
      assert.equal((await api.getCourseItems(paid.id)).items.length, paid.itemCount);
      advance(1);
      await refuses(api.getCourseItems(paid.id), 'premiumRequired');
    });

    test('gives one trial, and takes a repeated report once', async (t) => {
      const { join, advance } = await setUp(t);
      const { api } = await join('Ada');
      const first = { id: 'first', productId: 'study.monthly' };
      const expiresAt = START + 6 * DAY;
      const status = await api.reportPurchase({ ...first, purchasedAt: START - DAY });
      assert.deepEqual(status, {
        ...{ plan: 'study', trialUsed: true, trialEndsAt: expiresAt },
        entitlements: [{ ...first, tier: 'study', expiresAt, isTrial: true, source: 'store' }],
      });
      advance(6 * DAY);
      assert.deepEqual(await api.reportPurchase(first), { ...status, plan: 'free' });
      await api.reportPurchase({ ...first, id: 'second', purchasedAt: START + 999 * DAY });
      const { plan, entitlements } = await api.getEntitlements();
      assert.deepEqual(
        [plan, entitlements[1].isTrial, entitlements[1].expiresAt],
        ['study', false, START + 36 * DAY],
      );
    });

    test('redeems one referral code for 14 days of Study', async (t) => {
      const { join, advance } = await setUp(t);
      const [ada, bob, cat] = [await join('Ada'), await join('Bob'), await join('Cat')];
      const code = ada.account.referralCode;
      await refuses(ada.api.redeemReferral(code), 'referralOwn');
      await refuses(bob.api.redeemReferral('NOSUCH00'), 'referralInvalid');
      await refuses(bob.api.redeemReferral('?'), 'referralInvalid');
      const { plan, trialUsed, referralRedeemed } = await bob.api.redeemReferral(
        ` ${code.toLowerCase()} `,
      );
      assert.deepEqual([plan, trialUsed, referralRedeemed], ['study', false, code]);
      await refuses(bob.api.redeemReferral(code), 'referralUsed');
      await refuses(bob.api.redeemReferral(cat.account.referralCode), 'referralUsed');

      await cat.api.reportPurchase({ id: 'first', productId: 'premium.monthly' });
      assert.equal((await cat.api.redeemReferral(code)).plan, 'premium');
      advance(14 * DAY - 1);
      assert.equal((await bob.api.getAccount()).plan, 'study');
      advance(1);
      assert.equal((await bob.api.getAccount()).plan, 'free');

      // Cat's 14 days began when the 7 days of Premium ended.
      advance(7 * DAY - 1);
      assert.equal((await cat.api.getAccount()).plan, 'study');
      advance(1);
      assert.equal((await cat.api.getAccount()).plan, 'free');
    });

    test("ranks each player's best session, over 168 hours and over all time", async (t) => {
      const { join, session, free, advance } = await setUp(t);
      const [ada, bob] = [await join('Ada'), await join('Bob')];
      const board = async (period, mode = 'multiple') => {
        const { entries } = await bob.api.getLeaderboard({ courseId: free.id, mode, period });
        return entries.map(({ rank, displayName, score }) => `${rank} ${displayName} ${score}`);
      };
      await ada.api.submitSession(session('one', 9));
      advance(HOUR);
      await ada.api.submitSession(session('two', 6));
      const second = { rank: 2, displayName: 'Bob', score: 900, isOwn: true };
      assert.deepEqual(await bob.api.submitSession(session('one', 9)), {
        week: second,
        all: second,
      });
      await bob.api.submitSession(session('one', 10));
      assert.deepEqual(await board('week'), ['1 Ada 900', '2 Bob 900']);
      assert.deepEqual(await board('week', 'flashcards'), []);

      advance(167 * HOUR);
      assert.deepEqual(await board('week'), ['1 Bob 900', '2 Ada 600']);
      await bob.api.submitSession(session('late', 10, { endedAt: START - DAY }));
      assert.deepEqual(await board('week'), ['1 Bob 900', '2 Ada 600']);
      assert.deepEqual(await board('all'), ['1 Bob 1000', '2 Ada 900']);

      for (const id of ['one', 'one', 'late']) await ada.api.withdrawSession(id);
      assert.deepEqual(await board('all'), ['1 Bob 1000', '2 Ada 600']);
    });

    test('refuses sessions that cannot rank, and boards to guests', async (t) => {
      const { guest, join, session, free } = await setUp(t);
      const { api } = await join('Ada');
      const submit = (changes) => api.submitSession(session('one', 5, changes));
      await refuses(submit({ total: 9 }), 'tooFewQuestions');
      await refuses(submit({ score: 550 }), 'impossibleScore');
      await refuses(submit({ mode: 'invaders' }), 'impossibleScore');
      await refuses(submit({ endedAt: START + HOUR }), 'futureSession');
      await refuses(submit({ courseId: 'no-such-course' }), 'notFound');
      const board = { courseId: free.id, mode: 'multiple', period: 'all' };
      await refuses(guest.getLeaderboard(board), 'unauthorized');
      assert.deepEqual(await api.getLeaderboard(board), { entries: [], own: null });
    });
  });
}

test('the fake fails on demand, and a failed call changes nothing', async () => {
  const backend = createFakeBackend();
  const api = backend.createApi();
  const form = { email: 'ada@example.com', password, displayName: 'Ada' };
  backend.failNext('signUp', 'serverError');
  await refuses(api.signUp(form), 'serverError');
  backend.setOffline(true);
  await refuses(api.signUp(form), 'offline');
  backend.setOffline(false);
  assert.equal((await api.signUp(form)).account.displayName, 'Ada');
});

test('the fake has the methods of the real client', () => {
  assert.equal(keysOf(createFakeBackend().createApi()), keysOf(createApi({ baseUrl: '' })));
});
