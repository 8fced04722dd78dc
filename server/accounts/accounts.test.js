import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { openDatabase } from '../database/openDatabase.js';
import { userMediaFolder } from '../dataFolder.js';
import { MOST_PURCHASES } from '../plans/entitlements.js';
import { addPlayers, fillAccount, rowsMentioning } from '../testing/fixtures.js';
import { httpClient, onEachEngine, PASSWORD, startTestServer } from '../testing/harness.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { ALLOWANCES, THROTTLE_WINDOW } from './throttle.js';
import { issueToken, MOST_TOKENS } from './tokens.js';

const signIn = (server, email, password = PASSWORD, headers) =>
  server.request('POST', '/api/auth/sign-in', { body: { email, password }, headers });

const times = (count, attempt) =>
  Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));

function tally(replies) {
  const counts = {};
  for (const { body } of replies) counts[body.code ?? 'ok'] = (counts[body.code ?? 'ok'] ?? 0) + 1;
  return counts;
}

async function raceForGrants(servers) {
  const [friend, user] = [await servers[0].signUp(), await servers[1].signUp()];
  const post = (index, path, body) =>
    servers[index % 2].request('POST', path, { token: user.token, body });

  const redemptions = await times(6, (index) =>
    post(index, '/api/referrals', { code: friend.referralCode }),
  );
  assert.deepEqual(tally(redemptions), { ok: 1, referralUsed: 5 });

  await times(6, (index) =>
    post(index, '/api/purchases', { id: `p${index % 3}`, productId: 'study.monthly' }),
  );
  const { entitlements } = (await user.call('GET', '/api/entitlements')).body;
  const kinds = entitlements.map(({ source, isTrial }) => (isTrial ? 'trial' : source));
  assert.deepEqual(kinds.sort(), ['referral', 'store', 'store', 'trial']);
}

onEachEngine('accounts', (engine) => {
  test('passwords are stored as argon2id hashes, and tokens as hashes', async (t) => {
    const server = await engine.start(t);
    const { token, email } = await server.signUp();
    assert.deepEqual(await rowsMentioning(server.db, PASSWORD), []);
    assert.deepEqual(await rowsMentioning(server.db, token), []);
    assert.match(
      (await rowsMentioning(server.db, email))[0],
      /"passwordHash":"\$argon2id\$v=19\$m=19456,t=2/,
    );
  });

  test('simultaneous sign-ups with one email make one account', async (t) => {
    const server = await engine.start(t);
    const body = { email: 'ada@example.com', password: PASSWORD, displayName: 'Ada' };
    const replies = await times(4, () => server.request('POST', '/api/auth/sign-up', { body }));
    assert.deepEqual(tally(replies), { ok: 1, emailTaken: 3 });
  });

  test('simultaneous redemptions grant one, and simultaneous first purchases one trial', async (t) => {
    const server = await engine.start(t);
    await raceForGrants([server, server]);
  });

  test('one sign-in too many signs out the oldest', async (t) => {
    const server = await engine.start(t);
    const { id: userId, email, call } = await server.signUp();
    const createdAt = server.clock.now() + 1;
    const tokens = await times(MOST_TOKENS - 2, (n) => ({ hash: `hash${n}`, userId, createdAt }));
    await server.db.insertInto('tokens').values(tokens).execute();
    for (const expected of [200, 401]) {
      const { token } = (await signIn(server, email)).body;
      assert.equal((await server.request('GET', '/api/account', { token })).status, 200);
      assert.equal((await call('GET', '/api/account')).status, expected);
    }
  });

  test('one purchase too many is refused, and a repeated report is not', async (t) => {
    const server = await engine.start(t);
    const { call } = await server.signUp();
    const buy = (id) => call('POST', '/api/purchases', { id, productId: 'study.monthly' });
    await buy('first');
    const first = await server.db.selectFrom('entitlements').selectAll().executeTakeFirst();
    const more = await times(MOST_PURCHASES - 2, (n) => ({ ...first, id: `more${n}` }));
    await server.db.insertInto('entitlements').values(more).execute();
    assert.deepEqual(tally([await buy('last'), await buy('last')]), { ok: 2 });
    assert.deepEqual(tally([await buy('extra')]), { tooManyPurchases: 1 });
  });

  test("deletion removes every row and file of the account, and nobody else's", async (t) => {
    const server = await engine.start(t);
    const users = [await server.signUp(), await server.signUp()];
    const folders = users.map(({ id }) => userMediaFolder(server.dataDir, id));
    for (const user of users) await fillAccount(server, user);
    const kept = await rowsMentioning(server.db, users[1].id);

    assert.equal((await users[0].call('DELETE', '/api/account')).status, 204);
    assert.deepEqual(await rowsMentioning(server.db, users[0].id), []);
    assert.deepEqual(await rowsMentioning(server.db, users[1].id), kept);
    assert.deepEqual(
      folders.map((folder) => existsSync(folder)),
      [false, true],
    );
  });

  test('guesses at one password are throttled, whatever their address, until the window ends', async (t) => {
    const server = await engine.start(t, { trustProxy: ['127.0.0.1'] });
    const [victim, other] = [await server.signUp(), await server.signUp()];
    const guess = (index) =>
      signIn(server, victim.email, 'a guess', { 'x-forwarded-for': `192.0.2.${index}` });
    assert.deepEqual(tally(await times(13, guess)), {
      wrongCredentials: ALLOWANCES.account,
      throttled: 3,
    });

    const { status, headers, body } = await signIn(server, victim.email);
    assert.equal(status, 429);
    assert.equal(headers.get('retry-after'), String(body.details.retryAfterSeconds));
    assert.equal((await signIn(server, other.email)).status, 200);
    server.clock.advance(THROTTLE_WINDOW);
    assert.equal((await signIn(server, victim.email)).status, 200);
  });

  if (engine.name !== 'postgres') return;

  test('a process that freezes in a transaction holds up one account, and only for a while', async (t) => {
    const server = await engine.start(t);
    const [held, other] = [await server.signUp(), await server.signUp()];
    const frozen = await openDatabase(server.storage);
    const events = new EventEmitter();
    const transaction = frozen.transaction().execute(async (trx) => {
      await trx.updateTable('users').set({ ttsRate: 2 }).where('id', '=', held.id).execute();
      events.emit('frozen');
      await once(events, 'thawed');
    });
    await once(events, 'frozen');

    const replies = [];
    async function buy(user, id) {
      const { status } = await user.call('POST', '/api/purchases', {
        id,
        productId: 'study.monthly',
      });
      replies.push([user.id, status]);
    }
    // More requests than a process has connections.
    const waiting = Array.from({ length: 12 }, (_, index) => buy(held, `p${index}`));
    for (const id of ['a', 'b', 'c']) await buy(other, id);
    await Promise.all(waiting);
    events.emit('thawed');
    await assert.rejects(transaction.finally(() => frozen.destroy()));

    assert.deepEqual(replies.slice(0, 4), [...Array(3).fill([other.id, 200]), [held.id, 503]]);
    assert.deepEqual(replies.at(-1), [held.id, 200]);
    assert.equal((await held.call('GET', '/api/account')).body.ttsRate, 1);
  });

  test('two API processes start together on one database, and act as one', async (t) => {
    const storage = await engine.createStorage();
    const processes = await times(2, async () => {
      const started = await startServerProcess(storage);
      t.after(() => started.stop());
      return started;
    });
    const servers = processes.map(({ url }) => httpClient(url));
    await raceForGrants(servers);

    const { token, email } = await servers[0].signUp();
    await servers[1].request('DELETE', '/api/auth/token', { token });
    assert.equal((await servers[0].request('GET', '/api/account', { token })).status, 401);

    const guesses = await times(14, (index) => signIn(servers[index % 2], email, 'a guess'));
    assert.deepEqual(tally(guesses), { wrongCredentials: ALLOWANCES.account, throttled: 4 });
    const courses = (await servers[0].request('GET', '/api/courses')).body;
    assert.deepEqual([...new Set(courses.map(({ version }) => version))], [1]);
  });
});

/** Makes an address's allowance of referral attempts, and gives a way to try once more. */
async function exhaustAddress(
  server,
  addressOf,
  accounts = ALLOWANCES.address / ALLOWANCES.account,
) {
  const users = [];
  for (const id of await addPlayers(server.db, accounts))
    users.push({ token: await issueToken(server.db, id, 1) });
  const attempt = ({ token }, address) =>
    server.request('POST', '/api/referrals', {
      ...{ token, body: { code: 'NOSUCH00' } },
      headers: { 'x-forwarded-for': address },
    });
  const replies = await times(ALLOWANCES.address, (index) =>
    attempt(users[index % accounts], addressOf(index)),
  );
  assert.equal(tally(replies).referralInvalid, accounts * ALLOWANCES.account);
  const fresh = await server.signUp();
  return async (address) => (await attempt(fresh, address)).body.code;
}

test('behind a trusted proxy each network is throttled by itself, whatever the client claims', async (t) => {
  const server = await startTestServer(t);
  const tryFrom = await exhaustAddress(
    server,
    (index) => `192.0.2.${index}, 2001:db8:0:1::${index}`,
  );
  assert.equal(await tryFrom('2001:db8:0:1::ffff'), 'throttled');
  assert.equal(await tryFrom('2001:db8:0:2::1'), 'referralInvalid');
});

test('without a trusted proxy, a forwarded address counts for nothing', async (t) => {
  const tryFrom = await exhaustAddress(
    await startTestServer(t, { trustProxy: false }),
    (index) => `192.0.2.${index}`,
  );
  assert.equal(await tryFrom('198.51.100.1'), 'throttled');
});

test('a locked-out account that keeps trying does not lock out its neighbours', async (t) => {
  const tryFrom = await exhaustAddress(await startTestServer(t), () => '192.0.2.1', 1);
  assert.equal(await tryFrom('192.0.2.1'), 'referralInvalid');
});

test('a class of 40 signs up and in from one address, each after a slip', async (t) => {
  const server = await startTestServer(t);
  const replies = await times(40, async () => {
    const { email } = await server.signUp();
    await signIn(server, email, 'a slip');
    return signIn(server, email);
  });
  assert.deepEqual(tally(replies), { ok: 40 });
});

test('a stolen token gets no more guesses at the password than the sign-in form', async (t) => {
  const user = await (await startTestServer(t)).signUp();
  const body = { currentPassword: 'a guess', newPassword: 'something else' };
  const replies = await times(11, () => user.call('PUT', '/api/account/password', body));
  assert.deepEqual(tally(replies), { wrongPassword: ALLOWANCES.account, throttled: 1 });
});
