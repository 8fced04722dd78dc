import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { startTestServer } from '../../server/testing/harness.js';
import { meterWire } from '../../server/testing/meterWire.js';
import { NEVER_SEEN } from '../rules/study/leitner.js';
import { LIMITS } from '../rules/limits.js';
import { countRows, START_POSITION } from '../rules/sync/syncRows.js';
import { SYNC_PROTOCOL } from '../rules/sync/tables.js';
import { DAY, MINUTE } from '../rules/time.js';
import { addCollection, numberedItems, testItem } from '../storage/testing/testLibrary.js';
import { syncLibrary } from './syncLibrary.js';
import { backUpRows } from './testing/backUpRows.js';
import { RECOVERED, syncInTurn, testDevice } from './testing/testDevice.js';
import { twoDevices } from './testing/twoDevices.js';

const ask = async ({ library }, name) => (await library.sync.standing())[name];

test('every field of an item reaches the other device, and both call it synced', async (t) => {
  const { phone, tablet, collectionId } = await twoDevices(t);
  const id = await phone.library.items.add(collectionId, {
    ...testItem('città "vecchia" 🏛', 'old\\town', { distractors: ['12', 'null'] }),
    promptSayAs: 'cittah',
    answerSayAs: 'old town',
    mediaType: 'image',
    mediaId: 'picture-1',
    mediaSide: 'answer',
    note: 'Said of a\ntown centre',
    tags: ['Unit 1', 'places'],
    sourceId: 'guid:1',
  });
  const saved = await phone.library.items.get(id);
  assert.equal(saved.syncState, 'pending');
  await syncInTurn(phone, tablet);
  for (const { library } of [phone, tablet]) {
    assert.deepEqual(await library.items.get(id), {
      ...saved,
      syncState: 'synced',
      isUnsent: false,
    });
  }
});

test('fixing a typo on one device keeps the box earned on another, and undo travels', async (t) => {
  const { phone, tablet, itemIds } = await twoDevices(t);
  const [id] = itemIds;
  const { answerId } = await phone.library.progress.recordAnswer(id, true);
  await tablet.library.items.update(id, testItem('fixed', 'word'));
  await syncInTurn(phone, tablet, phone);
  for (const { library } of [phone, tablet]) {
    const { prompt, box } = await library.items.get(id);
    assert.deepEqual({ prompt, box }, { prompt: 'fixed', box: 1 });
  }
  await phone.library.progress.cancelAnswer(answerId);
  await syncInTurn(phone, tablet);
  assert.deepEqual(await tablet.library.progress.get(id), NEVER_SEEN);
});

test('an edit made during a push stays pending, and goes in the next request', async (t) => {
  const { phone, tablet, itemIds } = await twoDevices(t);
  await phone.library.items.update(itemIds[0], testItem('first', 'word'));
  phone.network = async (body, send) => {
    phone.network = (next, sendNext) => sendNext();
    await phone.library.items.update(itemIds[0], testItem('second', 'word'));
    return send();
  };
  await syncInTurn(phone, tablet);
  assert.equal((await tablet.library.items.get(itemIds[0])).prompt, 'second');
});

test('a clock a day ahead is corrected, and its edits are stamped again', async (t) => {
  const { server, user, phone } = await twoDevices(t);
  const early = await testDevice(server, user, { now: () => Date.now() + DAY });
  const id = await addCollection(early.library, numberedItems(2), 'From tomorrow');
  await syncInTurn(early, phone);
  const items = await phone.library.items.list(id);
  assert.equal(items.length, 2);
  assert.ok(items.every(({ updatedAt }) => updatedAt <= Date.now()));
  const reopened = await early.open(user.id);
  assert.ok(Math.abs(reopened.clock.offset + DAY) < MINUTE);
});

test('deleting a collection is final, and unsent items move to Recovered items', async (t) => {
  const { phone, tablet, collectionId, itemIds } = await twoDevices(t);
  await phone.library.collections.remove(collectionId);
  await phone.sync();
  await tablet.library.collections.update(collectionId, { title: 'Renamed later' });
  await tablet.library.progress.recordAnswer(itemIds[0], true);
  await tablet.library.items.setLanguages(collectionId, { promptLang: 'de', answerLang: 'fr' });
  const added = await tablet.library.items.add(collectionId, testItem('nuovo', 'new'));
  await tablet.library.progress.recordAnswer(added, true);
  await syncInTurn(tablet, phone);

  assert.deepEqual(phone.rows(), tablet.rows());
  const [recovered, ...others] = await phone.library.collections.list();
  assert.deepEqual([recovered.title, recovered.isRecovered, others], [RECOVERED, true, []]);
  assert.deepEqual(
    phone.rows().items.map(({ prompt, box }) => [prompt, box]),
    [['nuovo', 1]],
  );
  assert.equal(phone.rows().progress.length, 1);
});

test('after a restore, devices push again what the server lost, deletions included', async (t) => {
  const { server, user, phone, tablet, collectionId } = await twoDevices(t);
  const restore = await backUpRows(server, user);
  const laterId = await addCollection(tablet.library, numberedItems(2), 'After the backup');
  await tablet.sync();
  await phone.library.collections.remove(collectionId);
  await phone.sync();
  await restore();

  const newcomer = await testDevice(server, user);
  await syncInTurn(phone, tablet, newcomer);
  const collections = await newcomer.library.collections.list();
  assert.deepEqual(
    collections.map(({ id }) => id),
    [laterId],
  );
  assert.equal(newcomer.rows().items.length, 2);
});

test('a bad row is refused alone, listed, and sent again once it is edited', async (t) => {
  const { phone, tablet, collectionId, itemIds } = await twoDevices(t);
  const [bad, good] = itemIds;
  await phone.library.items.update(bad, testItem('bad', 'word'));
  await phone.library.items.update(good, testItem('good', 'word'));
  phone.connection.raw.prepare("UPDATE items SET prompt_lang = '?' WHERE id = ?").run(bad);
  await syncInTurn(phone, tablet);
  assert.equal((await tablet.library.items.get(good)).prompt, 'good');
  assert.equal(await ask(phone, 'pending'), 0);
  assert.deepEqual(await ask(phone, 'refused'), [
    { kind: 'items', id: bad, collectionId, label: 'bad', code: 'invalid' },
  ]);

  await phone.library.items.update(bad, testItem('mended', 'word'));
  await syncInTurn(phone, tablet);
  assert.deepEqual(await ask(phone, 'refused'), []);
  assert.deepEqual(phone.rows(), tablet.rows());
});

test('the longest items go in requests below the size limit', async (t) => {
  const { phone, tablet } = await twoDevices(t);
  // JSON spends six bytes on each of these characters.
  const long = (letter) => '\u0001'.repeat(LIMITS.textLength - 1) + letter;
  const item = testItem(long('p'), long('a'), {
    distractors: ['x', 'y', 'z'].map(long),
    promptSayAs: long('p'),
    answerSayAs: long('a'),
  });
  await addCollection(phone.library, Array(400).fill(item));
  await syncInTurn(phone, tablet);
  assert.equal(tablet.rows().items.length, 403);
  for (const body of phone.requests) {
    assert.ok(Buffer.byteLength(JSON.stringify(body)) < LIMITS.requestBytes);
  }
});

test('a long sync goes in pages, and reports rising progress both ways', async (t) => {
  const { phone, tablet } = await twoDevices(t);
  await addCollection(phone.library, numberedItems(1999));
  for (const device of [phone, tablet]) {
    const shares = [];
    await syncLibrary({ ...device.context, onProgress: (share) => shares.push(share) });
    assert.deepEqual(shares, [0.25, 0.5, 0.75]);
  }
  assert.deepEqual(
    phone.requests.slice(1).map(({ rows }) => countRows(rows)),
    [500, 500, 500, 500],
  );
  assert.deepEqual(phone.rows(), tablet.rows());
});

test('a download saves no page between the steps of an action', async (t) => {
  const { phone, tablet } = await twoDevices(t);
  await addCollection(phone.library, numberedItems(600));
  await phone.sync();
  const countItems = () =>
    tablet.database.read(() => pause(20).then(() => tablet.rows().items.length));
  const act = async () => [await countItems(), await countItems(), await countItems()];
  let action;
  tablet.network = (body, send) => send().finally(() => void (action ??= act()));
  await tablet.sync();
  assert.deepEqual([...(await action), await countItems()], [3, 3, 3, 603]);
});

test('a long push sends the pages that it prepared, unless the cursor moved otherwise', async (t) => {
  const { phone, tablet, itemIds } = await twoDevices(t);
  await addCollection(phone.library, numberedItems(1999));
  const prepareSync = t.mock.method(phone.api, 'prepareSync');
  phone.requests.length = 0;
  phone.network = async (body, send) => {
    if (phone.requests.length === 2) {
      await tablet.library.progress.recordAnswer(itemIds[0], true);
      await tablet.sync();
    }
    return send();
  };
  await syncInTurn(phone, tablet);

  const prepared = prepareSync.mock.calls.map((call) => call.arguments[0]);
  const wasPrepared = phone.requests.map((request) => prepared.includes(request));
  assert.deepEqual(wasPrepared, [false, true, false, true]);
  assert.equal(phone.rows().progress.length, 1);
  assert.deepEqual(phone.rows(), tablet.rows());
});

test('a sync with nothing changed takes under 600 bytes, on the same connection', async (t) => {
  const server = await startTestServer(t);
  const wire = await meterWire(server.url);
  t.after(wire.close);
  const device = await testDevice(wire, await server.signUp());
  await addCollection(device.library, numberedItems(3));
  await device.sync();

  const { up, down } = await wire.during(device.sync);
  assert.ok(up > 0 && up + down < 600, `${up} bytes up and ${down} down`);
  assert.equal(wire.countConnections(), 1);
});

test('one device keeps a cursor and a queue for each account', async (t) => {
  const { server, phone, collectionId } = await twoDevices(t);
  await phone.library.items.add(collectionId, testItem('private', 'unsent'));
  const sibling = await server.signUp();
  const siblingsOwn = await testDevice(server, sibling);
  await addCollection(siblingsOwn.library, numberedItems(1), 'Sibling');
  await siblingsOwn.sync();

  const library = await phone.open(sibling.id);
  await syncLibrary({ library, api: siblingsOwn.api });
  assert.deepEqual(siblingsOwn.requests.at(-1), { protocol: SYNC_PROTOCOL, ...START_POSITION });
  assert.deepEqual(
    (await library.collections.list()).map(({ title }) => title),
    ['Sibling'],
  );
  assert.equal(await ask(phone, 'pending'), 1);
});
