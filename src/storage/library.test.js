import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../rules/limits.js';
import { DAY } from '../rules/time.js';
import { openDatabase } from './database.js';
import { addCollection, numberedItems, testItem, testLibrary } from './testing/testLibrary.js';

const prompts = (items) => items.map(({ prompt }) => prompt);

test('figures follow answers, time, edits and deletes', async () => {
  let time = 1000;
  const { library } = await testLibrary({ now: () => time });
  const id = await addCollection(library, numberedItems(4));
  const [first, second] = await library.items.list(id);
  await library.progress.recordAnswer(first.id, true);
  await library.progress.recordAnswer(second.id, false);
  const figures = {
    itemCount: 4,
    dueCount: 1,
    missedCount: 1,
    dueByTomorrow: 2,
    newCount: 2,
    asideCount: 0,
    boxCounts: [3, 1, 0, 0, 0, 0],
    mastery: 5,
  };
  assert.deepEqual(await library.collections.figures(id), figures);

  time += DAY;
  await library.items.update(first.id, testItem('edited', 'text'));
  assert.deepEqual(await library.collections.figures(id), {
    ...figures,
    dueCount: 2,
    missedCount: 0,
  });

  await library.items.remove(first.id);
  assert.deepEqual((await library.collections.figures(id)).boxCounts, [3, 0, 0, 0, 0, 0]);
});

test('the list gives each collection its own figures, rank and last study, in one query', async (t) => {
  let time = 0;
  const { library, connection, open } = await testLibrary({ now: () => (time += 1) });
  await addCollection(await open('other'), numberedItems(9));
  const studied = await addCollection(library, numberedItems(2), 'Studied');
  await addCollection(library, [], 'Empty');
  await addCollection(library, numberedItems(3), 'Unseen');
  const [first, second] = await library.items.list(studied);
  await library.progress.recordAnswer(first.id, true);
  const { after } = await library.progress.recordAnswer(second.id, false);

  const reads = ['getAllAsync', 'getFirstAsync'].map((name) => t.mock.method(connection, name));
  const listed = await library.collections.list();
  assert.equal(reads.flatMap(({ mock }) => mock.calls).length, 1);
  assert.deepEqual(
    listed.map(({ title, ageRank, lastStudiedAt, figures }) => [
      title,
      ageRank,
      lastStudiedAt,
      [figures.itemCount, figures.newCount, figures.dueCount, figures.mastery],
    ]),
    [
      ['Unseen', 2, null, [3, 3, 0, 0]],
      ['Empty', 1, null, [0, 0, 0, 0]],
      ['Studied', 0, after.lastSeenAt, [2, 0, 1, 10]],
    ],
  );
});

test('an owner reaches nothing of another, even by id', async () => {
  const { library, open } = await testLibrary();
  const id = await addCollection(library, numberedItems(4));
  const [item] = await library.items.list(id);
  const other = await open('other');

  assert.deepEqual(await other.collections.list(), []);
  assert.deepEqual(await other.items.list(id), []);
  assert.equal(await other.items.get(item.id), null);
  assert.deepEqual(await other.study.resolve(id, [1, 2, 3, 4]), []);
  await assert.rejects(other.items.add(id, testItem('a', 'b')), { code: 'collectionGone' });
  await assert.rejects(other.items.remove(item.id), { code: 'itemGone' });
  await other.progress.recordAnswer(item.id, true);
  await other.collections.remove(id);
  assert.deepEqual((await library.collections.figures(id)).boxCounts, [4, 0, 0, 0, 0, 0]);
});

test('search ignores case and accents, and takes SQL wildcards as text', async () => {
  const { library } = await testLibrary();
  const id = await addCollection(library, [
    testItem('Città', 'city'),
    testItem('100%', 'o’clock', { promptSayAs: 'cento' }),
  ]);
  const found = async (search) => prompts(await library.items.list(id, { search }));
  assert.deepEqual(await found('CITTA'), ['Città']);
  assert.deepEqual(await found('%'), ['100%']);
  assert.deepEqual(await found("o'c"), ['100%']);
  assert.deepEqual(await found('cento'), ['100%']);
  assert.deepEqual(await found('_'), []);
});

test('text that looks like a number or like JSON comes back unchanged', async () => {
  const { library } = await testLibrary();
  const texts = ['007', '1e3', 'null', '{"a":1}', '["x"]', 'a\\n"b"'];
  const id = await addCollection(
    library,
    texts.map((text) => testItem(text, 'x', { distractors: [text] })),
  );
  const items = await library.items.list(id);
  assert.deepEqual(
    items.map(({ prompt, distractors }) => [prompt, ...distractors]),
    texts.map((text) => [text, text]),
  );
});

test('overlapping writes each keep their own transaction', async () => {
  const { library, database } = await testLibrary();
  const id = await addCollection(library, numberedItems(1));
  const [item] = await library.items.list(id);
  const failing = database.write(async (sql) => {
    await sql.run('DELETE FROM items');
    throw new Error('stop');
  });
  const answers = [1, 2, 3].map(() => library.progress.recordAnswer(item.id, true));
  await assert.rejects(failing, /stop/);
  await Promise.all(answers);
  assert.equal((await library.items.get(item.id)).box, 3);
});

test('on a full disk an import saves nothing, and the library works once there is room', async () => {
  const { library, connection } = await testLibrary();
  const id = await addCollection(library, numberedItems(2));
  connection.raw.pragma('max_page_count = 400');
  await assert.rejects(addCollection(library, numberedItems(9000)), /disk is full/);
  assert.deepEqual(
    (await library.collections.list()).map(({ figures }) => figures.itemCount),
    [2],
  );
  connection.raw.pragma('max_page_count = 100000');
  await library.items.add(id, testItem('a', 'b'));
  assert.equal((await library.collections.figures(id)).itemCount, 3);
});

test('a collection refuses items past its limit, whole', async () => {
  const { library } = await testLibrary();
  const id = await addCollection(library, numberedItems(1));
  const tooMany = Array(LIMITS.itemsPerCollection).fill(testItem('a', 'b'));
  await assert.rejects(library.items.addMany({ collectionId: id }, tooMany), {
    code: 'collectionFull',
  });
  assert.equal((await library.collections.figures(id)).itemCount, 1);
});

test('deleting a collection leaves no content and frees its place', async () => {
  let time = 0;
  const { library, connection } = await testLibrary({ now: () => (time += 1) });
  const doomed = await addCollection(library, [testItem('segreto', 'secret')], 'Diary');
  const kept = await addCollection(library, []);
  await library.progress.recordAnswer((await library.items.last(doomed)).id, true);
  assert.equal((await library.collections.get(kept)).ageRank, 1);
  await library.collections.remove(doomed);
  assert.equal((await library.collections.get(kept)).ageRank, 0);
  assert.equal(await library.collections.countOwn(), 1);
  assert.doesNotMatch(connection.raw.serialize().toString('latin1'), /segreto|Diary/);
});

test('a database from a newer version is refused, untouched', async () => {
  const { connection } = await testLibrary();
  connection.raw.pragma('user_version = 999');
  const before = connection.raw.serialize();
  await assert.rejects(openDatabase(connection), { code: 'databaseTooNew' });
  assert.deepEqual(connection.raw.serialize(), before);
});

test('an edit changes only its own fields, and an empty one writes nothing', async () => {
  const { library } = await testLibrary();
  const id = await addCollection(library, [testItem('uno', 'on')]);
  const { id: itemId } = await library.items.last(id);
  await library.items.update(itemId, { answer: 'one' });
  await library.items.update(itemId, { prompt: 'Uno' });
  const edited = await library.items.get(itemId);
  assert.deepEqual([edited.prompt, edited.answer], ['Uno', 'one']);
  await library.items.update(itemId, {});
  await assert.rejects(library.items.update(itemId, { distractors: ['ONE'] }), { code: 'invalid' });
  assert.deepEqual(await library.items.get(itemId), edited);

  await library.collections.update(id, { description: 'Numbers' });
  assert.equal((await library.collections.get(id)).title, 'Italian');
});

test('due times follow the server’s clock once the device knows its own is wrong', async () => {
  const { library } = await testLibrary({ now: () => 366 * DAY });
  library.clock.offset = -365 * DAY;
  const id = await addCollection(library, numberedItems(1));
  const { after } = await library.progress.recordAnswer((await library.items.last(id)).id, true);
  assert.equal(after.dueAt, 2 * DAY);
  assert.equal((await library.collections.figures(id)).dueCount, 0);
});
