import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../src/rules/limits.js';
import { packRow, unpackRow } from '../../src/rules/sync/syncRows.js';
import { MINUTE } from '../../src/rules/time.js';
import { syncBody } from '../testing/fixtures.js';
import { onEachEngine, startTestServer } from '../testing/harness.js';

const ROW = { updatedAt: 1, generation: 0, collectionId: 'deck' };
const DECK = { createdAt: 1, title: 'Italian' };
const WORD = { position: 1, prompt: 'ciao', answer: 'hi', promptLang: 'it', answerLang: 'en' };
const SEEN = { box: 1, correctCount: 1, wrongCount: 0, lastSeenAt: 1, dueAt: 2 };
const GIVEN = { itemId: 'a', answeredAt: 1, mode: 'multiple', outcome: 'right' };

const collection = (fields) => packRow('collections', { ...ROW, ...DECK, id: 'deck', ...fields });
const item = (id, fields) => packRow('items', { ...ROW, ...WORD, id, ...fields });
const progress = (id, fields) => packRow('progress', { ...ROW, id, ...fields });
const answer = (id, fields) => packRow('answers', { ...ROW, ...GIVEN, id, ...fields });
const at = (stamp, name, value) => ({ updatedAt: stamp, stamps: { [name]: stamp }, [name]: value });
const deletedAt = (stamp) => at(stamp, 'deletedAt', stamp);
const idsOf = (rows = []) => rows.map(([id]) => id);

/** Takes and gives the position and the rows as one flat object. */
async function sync(
  { request },
  { token },
  { collections, items, progress, answers, ...from } = {},
) {
  const body = syncBody({ collections, items, progress, answers }, from);
  const reply = await request('POST', '/api/sync', { token, body });
  assert.equal(reply.status, 200, JSON.stringify(reply.body));
  return { ...from, ...reply.body, ...reply.body.position, ...reply.body.rows };
}

onEachEngine('sync', (engine) => {
  async function setUp(t, limits) {
    const server = await engine.start(t, { accountLimits: limits });
    const user = await server.signUp();
    return { server, user, send: (body) => sync(server, user, body) };
  }

  test('only a strictly newer field wins, and the loser is told the winner', async (t) => {
    const { send } = await setUp(t);
    const winner = item('a', at(5, 'prompt', 'winner'));
    const { cursor, items } = await send({ items: [item('a', { updatedAt: 4 }), winner] });
    assert.equal(items, undefined);
    for (const stamp of [4, 5]) {
      const reply = await send({ cursor, items: [item('a', at(stamp, 'prompt', 'loser'))] });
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
        item('stamp', { stamps: { prompt: 2 } }),
        item('course', { collectionId: 'course-french' }),
        item('bad id'),
        ['short'],
        null,
        item('ahead', { updatedAt: now + 6 * MINUTE }),
        item('good', { updatedAt: now + 4 * MINUTE }),
      ],
      progress: [
        progress('box', { start: { ...SEEN, box: 6 } }),
        progress('early', { generation: 1 }),
      ],
    });
    assert.deepEqual(
      refused.map(({ id, code }) => (code === 'invalid' ? id : `${id}: ${code}`)),
      [
        'deck',
        'nul',
        'stamp',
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
    assert.deepEqual([idsOf(stored.items), stored.cursor], [['good'], 1]);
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
    await send({ items: [item('a', picture), item('b', picture)], answers: [answer('first')] });
    await send({ items: [item('b', { ...picture, ...deletedAt(2) })] });
    assert.equal(unpackRow('items', (await send()).items[1]).prompt, '');
    const media = await server.db.selectFrom('items').select('mediaId').orderBy('id').execute();
    assert.deepEqual(media, [{ mediaId: 'picture' }, { mediaId: null }]);

    await send({ collections: [collection({ updatedAt: 9 })] });
    const { cursor } = await send({ collections: [collection({ deletedAt: 1 })] });
    const tombstone = collection({ deletedAt: 1, title: '' });
    for (const late of [{ collections: [collection({ updatedAt: 99 })] }, { items: [item('c')] }]) {
      assert.deepEqual((await send({ cursor, ...late })).collections, [tombstone]);
    }
    const { rows } = await send();
    assert.deepEqual(rows, { collections: [tombstone] });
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
    for (const position of [
      { epoch: 'older' },
      { cursor: 7 },
      { answerCursor: 1 },
      { mark: '1.unknown' },
    ]) {
      const { restart, cursor } = await send({ ...position, items: [item('a')] });
      assert.deepEqual([restart, cursor], [true, 0]);
    }
    assert.equal((await send()).cursor, 0);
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
      (await send({ items: [item('a', at(2, 'note', 'n')), item('c')] })).refused,
      full,
    );
    const swap = [item('b', deletedAt(2)), item('c')];
    assert.equal((await send({ items: swap })).refused, undefined);
  });

  test('a full account refuses new rows, takes deletions, and has room after them', async (t) => {
    const { send } = await setUp(t, { collections: 1, items: 2 });
    const second = {
      collections: [collection({ id: 'second' })],
      items: [item('c', { collectionId: 'second' })],
    };
    await send({ collections: [collection()], items: [item('a'), item('b')] });
    assert.deepEqual((await send(second)).refused, [
      { kind: 'collections', id: 'second', code: 'accountFull' },
      { kind: 'items', id: 'c', code: 'accountFull' },
    ]);
    const deletions = Array.from({ length: 20 }, (_, index) => item(`gone${index}`, deletedAt(1)));
    assert.equal((await send({ items: deletions })).refused, undefined);
    assert.equal((await send()).items.length, 8, 'deleted rows have a bound too');
    await send({ collections: [collection({ deletedAt: 1 })] });
    assert.equal((await send(second)).refused, undefined);
  });

  test('past the answer limit, the oldest are folded and progress loses nothing', async (t) => {
    const { send } = await setUp(t, { answers: 2 });
    const answers = ['right', 'wrong', 'right', 'right', 'right'].map((outcome, index) =>
      answer(`${index}`, { outcome, updatedAt: index + 1 }),
    );
    for (const pushed of [answers.slice(0, 3), answers]) await send({ answers: pushed });
    await send({ answers: [answer('4', { updatedAt: 6, deletedAt: 6 })] });
    const stored = await send();
    const { box, correctCount, wrongCount } = unpackRow('progress', stored.progress[0]).summary
      .progress;
    assert.deepEqual([idsOf(stored.answers), box, correctCount, wrongCount], [['3', '4'], 2, 3, 1]);
  });

  test('a reader misses no row of eight writers on two servers', async (t) => {
    const { server, user, send } = await setUp(t);
    // Two SQLite connections in one thread would wait for each other's lock for ever.
    const second = engine.name === 'sqlite' ? server : await startTestServer(t, server.storage);
    let writers = 8;
    async function write(_, writer) {
      for (let page = 0; page < 10; page += 1) {
        const items = ['a', 'b', 'c'].map((letter) => item(`${writer}-${page}-${letter}`));
        const contested = item('shared', at(page * 8 + writer, 'note', `${writer}`));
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

  test('a reply says how many entitlements the account has, once it has any', async (t) => {
    const { user, send } = await setUp(t);
    assert.equal((await send()).entitlements, undefined);
    await user.call('POST', '/api/purchases', { id: 'one', productId: 'study.monthly' });
    assert.equal((await send()).entitlements, 1);
    assert.equal((await send({ items: [item('a')] })).entitlements, 1);
  });
});

test('a request of more than a page is refused whole', async (t) => {
  const user = await (await startTestServer(t)).signUp();
  const items = Array.from({ length: LIMITS.syncPageRows }, (_, index) => item(`i${index}`));
  const body = syncBody({ collections: [collection()], items });
  const reply = await user.call('POST', '/api/sync', body);
  assert.deepEqual([reply.status, reply.body.code], [400, 'invalid']);
});

test('another protocol version is refused whole, and told which side is behind', async (t) => {
  const user = await (await startTestServer(t)).signUp();
  const ofRelease11 = {
    epoch: null,
    cursor: 0,
    collections: [['deck', 1, null, 1, 0, 'T', '', false]],
  };
  const ofTheFuture = { ...syncBody({ collections: [collection()] }), protocol: 3 };
  for (const [code, body] of [
    ['appBehind', ofRelease11],
    ['serverBehind', ofTheFuture],
  ]) {
    const reply = await user.call('POST', '/api/sync', body);
    assert.deepEqual([reply.status, reply.body], [400, { code, details: { protocol: 2 } }]);
  }
  assert.equal((await user.call('POST', '/api/sync', syncBody())).body.rows, undefined);
});
