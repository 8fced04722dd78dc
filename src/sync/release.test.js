import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachEngine } from '../../server/testing/harness.js';
import { serveRelease } from '../../server/testing/releases.js';
import { openRelease, STORED_AT, STORED_VALUES } from '../storage/testing/releases.js';
import { createSyncEngine } from './createSyncEngine.js';
import { RECOVERED, testDevice } from './testing/testDevice.js';

const { userId: id, token } = STORED_VALUES.token;
const NOW = STORED_AT['1.1'];

async function contents(library) {
  const byTitle = {};
  for (const collection of await library.collections.list()) {
    const items = await library.items.list(collection.id);
    byTitle[collection.title] = items.map(({ answer, box }) => `${answer} ${box}`);
  }
  return byTitle;
}

onEachEngine('a device and a server of release 1.1', (engine) => {
  test('finish the sync that was waiting, and lose nothing', async (t) => {
    const server = await serveRelease(t, engine, '1.1', NOW);
    const library = await (await openRelease('1.1')).open(id);
    const newDevice = await testDevice(server, { id, token }, { now: () => NOW });

    const sync = createSyncEngine({ library, api: newDevice.client, recoveredTitle: RECOVERED });
    t.after(sync.stop);
    await sync.syncNow();
    await newDevice.sync();

    const { status, pending, refusedCount } = sync.store.getState();
    assert.deepEqual([status, pending, refusedCount], ['idle', 0, 0]);
    const expected = {
      Food: ['the bread 0'],
      Colours: ['red 1', 'green 0'],
      Numbers: ['one 2', 'two 0', 'three 0', 'four 0'],
      Verbs: ['to go 3', 'why 0', 'to be 0', 'to have 0', 'to do 0', 'to come 1'],
    };
    assert.deepEqual(await contents(library), expected);
    assert.deepEqual(await contents(newDevice.library), expected);
    const board = { courseId: 'numbers', mode: 'multiple', period: 'week' };
    assert.equal((await newDevice.client.getLeaderboard(board)).own.score, 900);
  });
});
