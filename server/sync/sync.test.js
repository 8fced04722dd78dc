import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '../../src/rules/limits.js';
import { EMPTY_ITEM_CONTENT, packRow, unpackRow } from '../../src/rules/sync/syncRows.js';
import { MINUTE } from '../../src/rules/time.js';
import { addCollection, numberedItems } from '../../src/storage/testing/testLibrary.js';
import { testDevice } from '../../src/sync/testing/testDevice.js';
import { httpClient, onEachEngine, startTestServer } from '../testing/harness.js';
import { startServerProcess } from '../testing/serverProcess.js';

const START = { epoch: null, cursor: 0 };
const ROW = { updatedAt: 1, deletedAt: null, generation: 0, collectionId: 'deck' };
const DECK = { createdAt: 1, title: 'Italian', description: '', premium: false };
const WORD = { position: 1, prompt: 'ciao', answer: 'hi', promptLang: 'it', answerLang: 'en' };
const SEEN = { box: 1, correctCount: 1, wrongCount: 0, lastSeenAt: 1, dueAt: 2 };

const collection = (fields) => packRow('collections', { ...ROW, ...DECK, id: 'deck', ...fields });
const item = (id, fields) =>
  packRow('items', { ...ROW, ...EMPTY_ITEM_CONTENT, ...WORD, id, ...fields });
const progress = (id, fields) => packRow('progress', { ...ROW, ...SEEN, id, ...fields });
const idsOf = (rows = []) => rows.map(([id]) => id);

async function sync({ request }, { token }, body) {
  const reply = await request('POST', '/api/sync', { token, body: { ...START, ...body } });
  assert.equal(reply.status, 200, JSON.stringify(reply.body));
  return reply.body;
}

onEachEngine('sync', (engine) => {
  async function setUp(t) {
    const server = await engine.start(t);
    const user = await server.signUp();
    return { server, user, send: (body) => sync(server, user, body) };
  }

  test('only a strictly newer row wins, and the loser is told the winner', async (t) => {
    const { send } = await setUp(t);
    const winner = item('a', { updatedAt: 5, prompt: 'winner' });
    const { cursor, items } = await send({ items: [item('a', { updatedAt: 4 }), winner] });
    assert.equal(items, undefined);
    for (const updatedAt of [4, 5]) {
      const reply = await send({ cursor, items: [item('a', { updatedAt })] });
      assert.deepEqual([reply.cursor, reply.items], [cursor, [winner]]);
    }
    const replay = await send({ cursor, items: [winner] });
    assert.deepEqual([replay.cursor, replay.items], [cursor, undefined]);
  });

  test('each bad row is refused alone', async (t) => {
    const { server, send } = await setUp(t);
    const now = server.clock.now();
    const { refused } = await send({
      collections: [collection({ generation: 1 })],
      items: [
        item('nul', { prompt: 'a\0b' }),
        item('same', { distractors: ['HI'] }),
        item('course', { collectionId: 'course-french' }),
        item('bad id'),
        ['short'],
        null,
        item('ahead', { updatedAt: now + 6 * MINUTE }),
        item('good', { updatedAt: now + 4 * MINUTE }),
      ],
      progress: [progress('box', { box: 6 }), progress('early', { generation: 1 })],
    });
    assert.deepEqual(
      refused.map(({ id, code }) => (code === 'invalid' ? id : `${id}: ${code}`)),
      [
        'deck',
        'nul',
        'same',
        'course',
        'bad id',
        'short',
        null,
        'ahead: stampAhead',
        'box',
        'early',
      ],
    );
    const stored = await send();
    assert.deepEqual([idsOf(stored.items), stored.latest], [['good'], 1]);
  });

  test('text comes back exactly as it was sent, and its replay changes nothing', async (t) => {
    const { send } = await setUp(t);
    const texts = [
      `"it's"`,
      'a\\u0000\\',
      'a\nb\tc',
      '😀 水\u2028é',
      '"],"9":["x',
      '$1 ? --',
      '007',
    ];
    const items = texts.map((prompt, index) => item(`${index}`, { prompt, distractors: [prompt] }));
    const { cursor, refused } = await send({ items });
    assert.equal(refused, undefined);
    assert.deepEqual((await send()).items, items);
    const replay = await send({ cursor, items });
    assert.deepEqual([replay.cursor, replay.items], [cursor, undefined]);
  });

  test('a deleted item keeps no content, and a deleted collection nothing', async (t) => {
    const { server, send } = await setUp(t);
    const picture = { mediaType: 'image', mediaId: 'picture' };
    await send({ items: [item('a', picture), item('b', picture)], progress: [progress('a')] });
    await send({ items: [item('b', { ...picture, updatedAt: 2, deletedAt: 2 })] });
    assert.equal(unpackRow('items', (await send()).items[1]).prompt, '');
    const media = await server.db.selectFrom('items').select('mediaId').orderBy('id').execute();
    assert.deepEqual(media, [{ mediaId: 'picture' }, { mediaId: null }]);

    await send({ collections: [collection({ updatedAt: 9 })] });
    const { cursor } = await send({ collections: [collection({ deletedAt: 1 })] });
    const tombstone = collection({ deletedAt: 1, title: '' });
    for (const late of [{ collections: [collection({ updatedAt: 99 })] }, { items: [item('c')] }]) {
      assert.deepEqual((await send({ cursor, ...late })).collections, [tombstone]);
    }
    const { collections, ...rest } = await send();
    assert.deepEqual([collections, rest.items, rest.progress], [[tombstone], undefined, undefined]);
  });

  test('the same ids in two accounts are different rows', async (t) => {
    const { server, send } = await setUp(t);
    await send({ collections: [collection()], items: [item('a')] });
    const other = await server.signUp();
    const reply = await sync(server, other, { collections: [collection({ deletedAt: 1 })] });
    assert.deepEqual([reply.collections, reply.items], [undefined, undefined]);
    assert.deepEqual((await send()).items, [item('a')]);
  });

  test('a device from another history is told to restart, and nothing is saved', async (t) => {
    const { send } = await setUp(t);
    for (const position of [{ epoch: 'older' }, { cursor: 7 }]) {
      const { restart, cursor } = await send({ ...position, items: [item('a')] });
      assert.deepEqual([restart, cursor], [true, 0]);
    }
    assert.equal((await send()).latest, 0);
  });

  test('a full collection refuses new items, and still takes edits and deletions', async (t) => {
    const { send } = await setUp(t);
    const { itemsPerCollection } = LIMITS;
    LIMITS.itemsPerCollection = 2;
    t.after(() => Object.assign(LIMITS, { itemsPerCollection }));
    const full = [{ kind: 'items', id: 'c', code: 'collectionFull' }];
    const items = [item('a'), item('b'), item('c'), item('d', { collectionId: 'other' })];
    assert.deepEqual((await send({ items })).refused, full);
    assert.deepEqual(
      (await send({ items: [item('a', { updatedAt: 2 }), item('c')] })).refused,
      full,
    );
    const swap = [item('b', { updatedAt: 2, deletedAt: 2 }), item('c')];
    assert.equal((await send({ items: swap })).refused, undefined);
  });

  test('a reader misses no row of eight writers on two servers', async (t) => {
    const { server, user, send } = await setUp(t);
    // Two SQLite connections in one thread would wait for each other's lock for ever.
    const second = engine.name === 'sqlite' ? server : await startTestServer(t, server.storage);
    let writers = 8;
    async function write(_, writer) {
      for (let page = 0; page < 10; page += 1) {
        const items = ['a', 'b', 'c'].map((letter) => item(`${writer}-${page}-${letter}`));
        const contested = item('shared', { updatedAt: page * 8 + writer });
        await sync(writer % 2 ? server : second, user, { items: [...items, contested] });
      }
      writers -= 1;
    }
    const seen = new Map();
    async function read(cursor) {
      const isLast = writers === 0;
      const reply = await send({ cursor });
      for (const [id, updatedAt] of reply.items ?? []) seen.set(id, updatedAt);
      if (!isLast) await read(reply.cursor);
    }
    await Promise.all([read(0), ...Array.from({ length: 8 }, write)]);
    assert.deepEqual([seen.size, seen.get('shared')], [241, 79]);
  });

  test('killing the server in mid-push loses nothing that it acknowledged', async (t) => {
    const storage = await engine.createStorage();
    const first = await startServerProcess(storage);
    t.after(() => first.stop());
    const user = await httpClient(first.url).signUp();
    const phone = await testDevice(first, user);
    await addCollection(phone.library, numberedItems(5000));
    phone.network = (body, send) => {
      if (phone.requests.length === 3) sleep(10).then(() => first.stop('SIGKILL'));
      return send();
    };
    await assert.rejects(phone.sync(), { code: 'offline' });

    const tablet = await testDevice(await startTestServer(t, storage), user);
    await tablet.sync();
    const acknowledged = phone.rows().items.filter((row) => row.sync_state === 'synced');
    const kept = tablet.rows().items;
    assert.ok(acknowledged.length >= 999);
    assert.deepEqual(kept.slice(0, acknowledged.length), acknowledged);
    assert.equal((kept.length + 1) % LIMITS.syncPageRows, 0, 'a page is saved whole or not at all');

    phone.network = (body) => tablet.client.sync(body);
    await phone.sync();
    await tablet.sync();
    assert.equal(tablet.rows().items.length, 5000);
    assert.deepEqual(tablet.rows(), phone.rows());
  });
});

test('a request of more than a page is refused whole', async (t) => {
  const user = await (await startTestServer(t)).signUp();
  const items = Array.from({ length: LIMITS.syncPageRows }, (_, index) => item(`i${index}`));
  const body = { ...START, collections: [collection()], items };
  const reply = await user.call('POST', '/api/sync', body);
  assert.deepEqual([reply.status, reply.body.code], [400, 'invalid']);
});
