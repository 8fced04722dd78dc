import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '../database/openDatabase.js';
import { databaseFile, userMediaFolder } from '../dataFolder.js';
import { MOST_PURCHASES } from '../plans/entitlements.js';
import { signIn, tally, times } from '../testing/attempts.js';
import { fillAccount, FREE_COURSE, rowsMentioning } from '../testing/fixtures.js';
import { httpClient, onEachEngine, PASSWORD, startTestServer } from '../testing/harness.js';
import { runProgram, startServerProcess } from '../testing/serverProcess.js';
import { findUser, resetPassword } from './accounts.js';
import { closeAccount, eraseClosedAccounts } from './deletion.js';
import { ALLOWANCES } from './throttle.js';
import { MOST_TOKENS } from './tokens.js';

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

  test(
    'a deletion that was interrupted frees the email at once, and ends at the next start',
    { timeout: 60_000 },
    async (t) => {
      const server = await engine.start(t);
      const user = await server.signUp();
      await fillAccount(server, user);
      const item = await server.db.selectFrom('items').selectAll().executeTakeFirst();
      const items = await times(2100, (n) => ({ ...item, id: `copy${n}` }));
      await server.db.insertInto('items').values(items).execute();

      await closeAccount(server.db, user.id);
      assert.equal((await user.call('GET', '/api/account')).status, 401);
      const again = await server.signUp({ email: user.email });
      const board = await again.call('GET', `/api/leaderboards/${FREE_COURSE}/multiple/all`);
      assert.deepEqual(board.body.entries, []);
      await server.close();

      const { db } = await startTestServer(t, server.storage);
      while (await findUser(db, 'id', user.id)) await sleep(10, null, { signal: t.signal });
      assert.deepEqual(await rowsMentioning(db, user.id), []);
    },
  );

  if (engine.name !== 'postgres') return;

  test('new-epoch keeps the deletions and passwords of the database that it replaces', async (t) => {
    const [old, restored] = [await engine.start(t), await engine.start(t)];
    const [stayer, leaver] = [await old.signUp(), await old.signUp()];
    const dump = await old.db.selectFrom('users').selectAll().execute();
    await restored.db.insertInto('users').values(dump).execute();
    await resetPassword(old.db, stayer.email, 'a new password');
    await leaver.call('DELETE', '/api/account');

    await runProgram(['new-epoch', '--replaces', old.storage.databaseUrl], restored.storage);
    assert.equal((await signIn(restored, stayer.email, 'a new password')).status, 200);
    assert.deepEqual(await rowsMentioning(restored.db, leaver.id), []);
  });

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
    assert.deepEqual(tally(guesses), { wrongCredentials: ALLOWANCES.caller, throttled: 4 });
    const courses = (await servers[0].request('GET', '/api/courses')).body;
    assert.deepEqual([...new Set(courses.map(({ version }) => version))], [1]);
  });
});

test("a deleted account's bytes are gone from SQLite's files, the log included", async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp({ displayName: 'Ada Lovelace' });
  await fillAccount(server, user, 'a private prompt');
  const texts = [user.id, user.email, user.displayName, 'a private prompt'];
  const files = ['', '-wal'].map((suffix) => databaseFile(server.dataDir) + suffix);
  const onDisk = () =>
    texts.filter((text) => files.some((file) => readFileSync(file).includes(text)));

  assert.deepEqual(onDisk(), texts);
  await closeAccount(server.db, user.id);
  await eraseClosedAccounts(server.db, server.dataDir);
  assert.deepEqual(onDisk(), []);
});
