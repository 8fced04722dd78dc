import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { LIMITS } from '../../src/rules/limits.js';
import { addCollection, numberedItems } from '../../src/storage/testing/testLibrary.js';
import { testDevice } from '../../src/sync/testing/testDevice.js';
import { issueToken } from '../accounts/tokens.js';
import { openDatabase } from '../database/openDatabase.js';
import { addPlayers } from '../testing/fixtures.js';
import { httpClient, onEachEngine, startTestServer, temporaryFolder } from '../testing/harness.js';
import { bulkDevice, countRowsRead } from '../testing/largeLibrary.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { EMPTY_LEDGER } from './ledger.js';
import { rowStore } from './rowStore.js';

/** Pushes sessions of ten answers until the server is gone, and says how many it acknowledged. */
async function studyUntilCrash({ request }, token) {
  const device = bulkDevice({
    call: (method, path, body) => request(method, path, { token, body }),
  });
  for (let sessions = 0; ; sessions += 1) {
    try {
      await device.push('answers', `deck${sessions}`, 10);
    } catch (error) {
      if (error instanceof assert.AssertionError) throw error;
      return sessions;
    }
  }
}

onEachEngine('stored rows', (engine) => {
  test('outlast a kill -9 in the middle of many pushes, if they were acknowledged', async (t) => {
    const storage = await engine.createStorage();
    const first = await startServerProcess(storage);
    t.after(() => first.stop());
    const user = await httpClient(first.url).signUp();
    const phone = await testDevice(first, user);
    await addCollection(phone.library, numberedItems(2500));
    const db = await openDatabase(storage);
    const pupils = await addPlayers(db, 20);
    const tokens = await Promise.all(pupils.map((id) => issueToken(db, id, 1)));
    await db.destroy();
    const studied = Promise.all(
      tokens.map((token) => studyUntilCrash(httpClient(first.url), token)),
    );
    phone.network = (body, send) => {
      if (phone.requests.length === 3) sleep(10).then(() => first.stop('SIGKILL'));
      return send();
    };
    await assert.rejects(phone.sync(), { code: 'offline' });

    const sessions = await studied;
    const second = await startTestServer(t, storage);
    const answers = await second.db.selectFrom('answers').select('userId').execute();
    assert.ok(Math.max(...sessions) > 0);
    for (const [index, id] of pupils.entries()) {
      const saved = answers.filter(({ userId }) => userId === id).length / 10;
      assert.ok([0, 1].includes(saved - sessions[index]), `${saved} of ${sessions[index]}`);
    }

    const tablet = await testDevice(second, user);
    await tablet.sync();
    const acknowledged = phone.rows().items.filter((row) => row.sync_state === 'synced');
    const kept = tablet.rows().items;
    assert.ok(acknowledged.length >= 999);
    assert.deepEqual(kept.slice(0, acknowledged.length), acknowledged);
    assert.equal((kept.length + 1) % LIMITS.syncPageRows, 0, 'a page is saved whole or not at all');

    phone.network = (body) => tablet.client.sync(body);
    await phone.sync();
    await tablet.sync();
    assert.equal(tablet.rows().items.length, 2500);
    assert.deepEqual(tablet.rows(), phone.rows());
  });

  if (engine.name !== 'postgres') return;

  test('are read a few times each, though the statistics say that accounts are small', async (t) => {
    const server = await engine.start(t);
    async function moveLibrary(size) {
      const user = await server.signUp();
      const device = bulkDevice(user);
      for (const kind of ['items', 'answers']) await device.push(kind, 'deck', size);
      await device.push('answers', 'deck', size, { updatedAt: 2, deletedAt: 2 });
      assert.equal((await bulkDevice(user).pull('items')).length, size);
      return device;
    }
    await moveLibrary(20);
    await sql`ANALYZE`.execute(server.db);
    await (await moveLibrary(1000)).deleteCollection('deck');
    const read = await countRowsRead(server.storage);
    assert.ok(read > 3000 && read < 40_000, `${read} reads for 3,000 rows`);
  });
});

test('a push that another server on the same SQLite file has overtaken saves nothing', async (t) => {
  const dataDir = temporaryFolder();
  const [one, other] = [
    await openDatabase({ dataDir, writesOnThread: true }),
    await openDatabase({ dataDir }),
  ];
  t.after(() => Promise.all([one.destroy(), other.destroy()]));
  const [userId] = await addPlayers(one, 1);
  const saveMark = (held, mark) => held.saveLedger({ ...EMPTY_LEDGER, mark }, EMPTY_LEDGER);

  await rowStore(other, userId).exclusively((first) => saveMark(first, '1.first'));
  const overtaken = rowStore(one, userId).exclusively((held) => {
    held.saveItemCounts([{ id: 'deck', count: 1 }]);
    saveMark(held, '1.late');
  });
  await assert.rejects(overtaken, { code: 'SQLITE_BUSY' });
  const store = rowStore(one, userId);
  assert.equal((await store.readStanding()).ledger.mark, '1.first');
  assert.deepEqual(await store.readItemCounts(['deck']), []);
});
