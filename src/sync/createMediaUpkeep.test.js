import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { issueToken } from '../../server/accounts/tokens.js';
import { startNewEpoch } from '../../server/database/epoch.js';
import { userMediaFolder } from '../../server/dataFolder.js';
import { namesIn } from '../../server/media/files.js';
import { sampleImage } from '../../server/media/testing/sampleMedia.js';
import { startTestServer } from '../../server/testing/harness.js';
import { mediaDevice } from './testing/mediaDevice.js';
import { syncInTurn } from './testing/testDevice.js';

async function eventually(read, expected) {
  const deadline = Date.now() + 20_000;
  while (!isDeepStrictEqual(await read(), expected) && Date.now() < deadline) await pause(10);
  assert.deepEqual(await read(), expected);
}

async function setUp(t, settings) {
  const server = await startTestServer(t, settings);
  const user = await server.signUp();
  const folder = userMediaFolder(server.dataDir, user.id);
  const [phone, tablet] = [await mediaDevice(t, server, user), await mediaDevice(t, server, user)];
  return { server, user, folder, phone, tablet, onServer: () => namesIn(folder) };
}

test('a file follows its item to another device, and goes everywhere with it', async (t) => {
  const { phone, tablet, onServer } = await setUp(t);
  const image = sampleImage();
  const item = await phone.attach(image);
  await syncInTurn(phone, tablet);
  await eventually(() => tablet.read(item), image);
  assert.deepEqual(await tablet.library.items.get(item.id), {
    ...item,
    syncState: 'synced',
    isUnsent: false,
  });
  assert.deepEqual([phone.files.uploads, tablet.files.uploads], [1, 0]);

  await tablet.library.collections.remove(item.collectionId);
  await syncInTurn(tablet, phone);
  await eventually(onServer, []);
  for (const { files } of [phone, tablet]) await eventually(files.list, []);
});

test('rows do not wait for a stalled upload, and stopping ends it', async (t) => {
  const { phone, tablet } = await setUp(t);
  phone.files.network = (url, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  const item = await phone.attach(sampleImage());
  await phone.sync();
  await eventually(() => phone.files.uploads, 1);

  await phone.library.items.update(item.id, { ...item, answer: 'edited' });
  await syncInTurn(phone, tablet);
  assert.equal((await tablet.library.items.get(item.id)).answer, 'edited');
  await phone.upkeep.stop();
  assert.equal(await tablet.read(item), undefined);
});

test('failed transfers are tried again, and a sign-in page is not taken for a file', async (t) => {
  const { phone, tablet } = await setUp(t);
  for (const { files } of [phone, tablet]) {
    const troubles = [
      () => Promise.reject(new TypeError('fetch failed')),
      async () => new Response('<h1>Hotel Wi-Fi</h1>'),
      async () => new Response('Bad gateway', { status: 502 }),
    ];
    files.network = (url, request) => (troubles.shift() ?? fetch)(url, request);
  }
  const image = sampleImage();
  const item = await phone.attach(image);
  await syncInTurn(phone, tablet);
  await eventually(() => tablet.read(item), image);
  assert.equal(tablet.files.disk.size, 1);
});

test('a refused file is reported, sent once, and holds up no other', async (t) => {
  const { phone, onServer } = await setUp(t, { mediaQuotaBytes: 5000 });
  const wrong = await phone.attach(Buffer.from('not an image'));
  const small = await phone.attach(sampleImage(2000));
  const large = await phone.attach(sampleImage(4000));
  const refused = () => phone.upkeep.status.getState().refused;
  await phone.sync();
  await eventually(refused, { [wrong.mediaId]: 'mediaFormat', [large.mediaId]: 'mediaQuota' });
  assert.deepEqual(await onServer(), [small.mediaId]);

  await phone.library.items.remove(small.id);
  await phone.upkeep.wake();
  await phone.sync();
  await eventually(onServer, [large.mediaId]);
  await eventually(refused, { [wrong.mediaId]: 'mediaFormat' });
  assert.equal(phone.files.uploads, 3);
});

test('after a restore, any device that has a lost file sends it again', async (t) => {
  const { server, user, folder, phone, tablet, onServer } = await setUp(t);
  const image = sampleImage();
  const item = await phone.attach(image);
  await syncInTurn(phone, tablet);
  await eventually(() => tablet.read(item), image);
  await phone.upkeep.stop();
  await tablet.upkeep.wake();

  for (const table of ['items', 'mediaFiles']) await server.db.deleteFrom(table).execute();
  rmSync(folder, { recursive: true });
  await startNewEpoch(server.db);
  user.token = await issueToken(server.db, user.id, Date.now());
  await tablet.sync();
  await eventually(onServer, [item.mediaId]);
});

test('a later edit that brings a deleted item back brings its file too', async (t) => {
  const { phone, tablet, onServer } = await setUp(t);
  const image = sampleImage();
  const item = await phone.attach(image);
  await syncInTurn(phone, tablet);
  await eventually(() => tablet.read(item), image);

  await phone.library.items.remove(item.id);
  await phone.sync();
  await eventually(onServer, []);
  tablet.library.clock.offset += 10_000;
  await tablet.library.items.update(item.id, { ...item, answer: 'edited offline' });
  await syncInTurn(tablet, phone);
  await eventually(() => phone.read(item), image);
});

test('the file on screen is fetched first', async (t) => {
  const { phone, tablet, onServer } = await setUp(t);
  const items = [];
  for (const bytes of [1000, 2000, 3000]) items.push(await phone.attach(sampleImage(bytes)));
  await phone.sync();
  await eventually(async () => (await phone.upkeep.wake(), (await onServer()).length), 3);

  const arrivals = [];
  tablet.store.subscribe(({ id }) => arrivals.push(id));
  tablet.store.hold(items[2].mediaId);
  await tablet.sync();
  await eventually(
    () => arrivals,
    [2, 0, 1].map((index) => items[index].mediaId),
  );
});

test('changes that touch no media cause no media request', async (t) => {
  const { phone } = await setUp(t);
  const item = await phone.attach(sampleImage());
  await phone.sync();
  await phone.upkeep.wake();
  const reconcile = t.mock.method(phone.mediaApi, 'reconcile');

  await phone.library.items.add(item.collectionId, { ...item, mediaType: 'none', mediaId: null });
  await phone.sync();
  await pause(50);
  assert.equal(reconcile.mock.callCount(), 0);
});
