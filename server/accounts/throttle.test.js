import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn, tally, times } from '../testing/attempts.js';
import { onEachEngine, PASSWORD, startTestServer } from '../testing/harness.js';
import { resetPassword } from './accounts.js';
import { countAttempt, THROTTLE_WINDOW } from './throttle.js';

const SCHOOL = '198.51.100.1';
const HOME = '203.0.113.1';

/** Counts a wrong password, without the cost of hashing it. */
const slip = ({ app }, ip, account) => countAttempt({ server: app, ip }, 'password', { account });

async function outcomeOf(server, { email }, options, password = PASSWORD) {
  return (await signIn(server, email, password, options)).body.code ?? 'ok';
}

/** Leaves an address with `left` attempts, and clears the other counts. */
async function wearOut(server, address, left = 0) {
  await server.db.deleteFrom('attempts').execute();
  await slip(server, address);
  await server.db
    .updateTable('attempts')
    .set({ used: 2000 - left })
    .execute();
}

onEachEngine('wrong passwords', (engine) => {
  test('lock out the guesser until the window ends, and nobody else', async (t) => {
    const server = await engine.start(t);
    const [owner, classmate] = [await server.signUp(), await server.signUp()];
    await wearOut(server, SCHOOL, 11);
    const guesses = await times(14, () => signIn(server, owner.email, 'a guess', { from: SCHOOL }));
    assert.deepEqual(tally(guesses), { wrongCredentials: 10, throttled: 4 });

    const { status, headers, body } = await signIn(server, owner.email, PASSWORD, { from: SCHOOL });
    assert.equal(status, 429);
    assert.equal(headers.get('retry-after'), String(body.details.retryAfterSeconds));
    assert.equal(await outcomeOf(server, owner, { from: HOME }), 'ok');
    assert.equal(await outcomeOf(server, classmate, { from: SCHOOL }), 'ok');
    assert.equal(await outcomeOf(server, owner, { from: SCHOOL }), 'throttled');
    server.clock.advance(THROTTLE_WINDOW);
    assert.equal(await outcomeOf(server, owner, { from: SCHOOL }), 'ok');
  });

  test('by a class of 40, five each, keep none of them out', async (t) => {
    const server = await engine.start(t);
    const pupil = await server.signUp({ email: 'pupil0@example.com' });
    await times(200, (n) => slip(server, SCHOOL, `pupil${n % 40}@example.com`));
    assert.equal(await outcomeOf(server, pupil, { from: SCHOOL }), 'ok');
  });

  test("from many addresses keep out all but the account's own devices, until a reset", async (t) => {
    const server = await engine.start(t);
    const [owner, stranger] = [await server.signUp(), await server.signUp()];
    const proofOf = async ({ email }) => (await signIn(server, email)).body.deviceProof;
    const [own, borrowed] = [await proofOf(owner), await proofOf(stranger)];
    await wearOut(server, SCHOOL, 10);
    await times(100, (n) => slip(server, n < 10 ? SCHOOL : `203.0.113.${n % 9}`, owner.email));

    for (const deviceProof of [undefined, borrowed, `x${own}`, 7]) {
      assert.equal(await outcomeOf(server, owner, { deviceProof }), 'throttled');
    }
    assert.equal(await outcomeOf(server, owner, { from: SCHOOL, deviceProof: own }), 'ok');
    await resetPassword(server.db, owner.email, 'a new password');
    assert.equal(await outcomeOf(server, owner, { from: HOME }, 'a new password'), 'ok');
  });
});

test("a stolen proof or token gets ten guesses, and does not lock out the owner's other device", async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const [stolen, kept] = await times(
    2,
    async () => (await signIn(server, user.email)).body.deviceProof,
  );
  const guesses = await times(11, (n) =>
    signIn(server, user.email, 'a guess', { deviceProof: stolen, from: `192.0.2.${n}` }),
  );
  const form = { currentPassword: 'a guess', newPassword: 'something else' };
  const changes = await times(11, () => user.call('PUT', '/api/account/password', form));
  assert.deepEqual(tally(guesses), { wrongCredentials: 10, throttled: 1 });
  assert.deepEqual(tally(changes), { wrongPassword: 10, throttled: 1 });
  assert.equal(await outcomeOf(server, user, { deviceProof: kept }), 'ok');
});

test('wrong referral codes are limited like wrong passwords', async (t) => {
  const { call } = await (await startTestServer(t)).signUp();
  const replies = await times(11, () => call('POST', '/api/referrals', { code: 'NOSUCH00' }));
  assert.deepEqual(tally(replies), { referralInvalid: 10, throttled: 1 });
});

test('behind a proxy on this machine each network counts by itself, whatever the client claims', async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  await wearOut(server, '2001:db8:0:1::1');
  assert.equal(await outcomeOf(server, user, { from: `${HOME}, 2001:db8:0:1::ffff` }), 'throttled');
  assert.equal(await outcomeOf(server, user, { from: '2001:db8:0:2::1' }), 'ok');
});

test('an address that anyone but a trusted proxy forwards counts for nothing', async (t) => {
  const server = await startTestServer(t, { trustProxy: ['192.0.2.1'] });
  const user = await server.signUp();
  await wearOut(server, '127.0.0.1');
  assert.equal(await outcomeOf(server, user, { from: HOME }), 'throttled');
});
