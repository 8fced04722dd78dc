import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cannedCourses } from '../api/testing/cannedCourses.js';
import { eraseOwner } from './eraseOwner.js';
import { hasCollections } from './owners.js';
import { readPendingPage } from './syncQueue.js';
import { addCollection, numberedItems, testItem, testLibrary } from './testing/testLibrary.js';

const [, course] = cannedCourses();
const COURSE = 'course-italian-numbers';

async function setUp() {
  let time = 0;
  const { library: guest, open, database, connection } = await testLibrary({ now: () => ++time });
  const { raw } = connection;
  raw.exec('CREATE TABLE later (owner_id TEXT, sync_state TEXT, is_unsent INTEGER)');
  const pendingOf = ({ ownerId }) => database.read((sql) => readPendingPage(sql, ownerId));
  return { guest, account: await open('ada'), database, raw, pendingOf };
}

const addVersion = (library, changes) => library.courses.add({ ...course, ...changes });

const answer = (library, item, correct) =>
  library.progress.recordAnswer(`${COURSE}~${item}`, correct);

test('adoption moves all that the guest has, as pending, and no deleted rows', async () => {
  const { guest, account, database, raw, pendingOf } = await setUp();
  await guest.collections.remove(await addCollection(guest, numberedItems(1)));
  assert.equal(await hasCollections(database, 'guest'), false);
  const id = await addCollection(guest, numberedItems(3));
  const [first, second] = await guest.items.list(id);
  await guest.progress.recordAnswer(first.id, true);
  await guest.items.remove(second.id);
  raw.exec("INSERT INTO later (owner_id, sync_state) VALUES ('guest', 'local')");
  assert.equal(await hasCollections(database, 'guest'), true);

  await account.adopt();
  const { collections, items, answers } = await pendingOf(account);
  assert.deepEqual([collections.length, items.length, answers.length], [1, 2, 1]);
  assert.equal((await account.items.get(first.id)).box, 1);
  assert.deepEqual(raw.prepare('SELECT * FROM later').raw().all(), [['ada', 'pending', 1]]);
  assert.equal(await hasCollections(database, 'guest'), false);
});

test('an adoption that fails moves nothing', async () => {
  const { guest, account, raw } = await setUp();
  const id = await addCollection(guest, numberedItems(3));
  raw.exec(`INSERT INTO later (owner_id, sync_state) VALUES ('guest', 'local');
    CREATE TRIGGER full BEFORE UPDATE ON later BEGIN SELECT raise(ABORT, 'disk full'); END`);
  await assert.rejects(account.adopt(), /disk full/);
  assert.equal((await guest.items.list(id)).length, 3);
  assert.deepEqual(await account.collections.list(), []);
});

for (const newer of ['guest', 'account']) {
  test(`a shared course keeps both histories and the ${newer}'s version`, async () => {
    const libraries = await setUp();
    const { guest, account, pendingOf } = libraries;
    await addVersion(guest);
    await addVersion(account);
    await addVersion(libraries[newer], { version: 2, items: course.items.slice(0, 4) });
    await answer(guest, 'one', true);
    await answer(account, 'two', true);
    await answer(account, 'three', false);
    await answer(guest, 'three', true);
    await answer(guest, 'four', true);
    await answer(account, 'four', false);

    await account.adopt();
    const [{ courseVersion }, ...others] = await account.collections.list();
    assert.deepEqual([courseVersion, others], [2, []]);
    const boxes = (await account.items.list(COURSE)).map(({ box }) => box);
    assert.deepEqual(boxes, [1, 1, 1, 0]);
    assert.equal((await pendingOf(account)).items, undefined);
  });
}

test('the guest’s removals of a course do not restart it for the account', async () => {
  const { guest, account, raw } = await setUp();
  await addVersion(guest);
  await guest.collections.remove(COURSE);
  await addVersion(guest);
  await account.adopt();
  assert.equal(raw.prepare('SELECT generation FROM collections').pluck().get(), 0);
  assert.equal((await account.items.list(COURSE)).length, course.items.length);
});

test('erasing an owner empties every table of theirs, and leaves the others', async () => {
  const { guest, account, database, raw } = await setUp();
  for (const library of [guest, account]) {
    await addVersion(library);
    await answer(library, 'one', true);
  }
  raw.exec(`INSERT INTO later (owner_id, sync_state) VALUES ('ada', 'synced'), ('guest', 'local');
    INSERT INTO sync_positions (owner_id) VALUES ('ada'), ('guest')`);
  await eraseOwner(database, 'ada');
  for (const table of ['collections', 'items', 'progress', 'answers', 'sync_positions', 'later']) {
    const owners = raw.prepare(`SELECT DISTINCT owner_id FROM ${table}`).pluck().all();
    assert.deepEqual(owners, ['guest'], table);
  }
});

for (const guestItems of [3, 5001]) {
  test(`erasing beside ${guestItems} other items leaves none of its text, and the rest as it was`, async () => {
    const { library: guest, open, database, connection } = await testLibrary();
    const account = await open('ada');
    await addCollection(account, Array(300).fill(testItem('segreto', 'secret')));
    const id = await addCollection(guest, numberedItems(guestItems));
    const [item] = await guest.items.list(id, { limit: 1 });
    await guest.progress.recordAnswer(item.id, false, 'flashcards');
    const rest = () =>
      ['SELECT sql FROM sqlite_schema ORDER BY name', 'PRAGMA user_version', 'PRAGMA secure_delete']
        .concat(
          ['items', 'progress'].map((table) => `SELECT * FROM ${table} WHERE owner_id = 'guest'`),
        )
        .map((query) => connection.raw.prepare(query).all());
    const before = rest();
    assert.ok(connection.raw.serialize().includes('segreto'));

    await eraseOwner(database, 'ada');
    assert.ok(!connection.raw.serialize().includes('segreto'));
    assert.deepEqual(rest(), before);
  });
}

test('a guest’s older collections rank after the account’s, and recovered items never count', async () => {
  const { guest, account } = await setUp();
  await guest.collections.create({ title: 'Older' });
  await account.items.addRecovered('Recovered', numberedItems(1)[0]);
  await account.collections.create({ title: 'Own' });
  await account.adopt();
  const collections = await account.collections.list();
  assert.deepEqual(
    collections.map(({ title, ageRank }) => `${title} ${ageRank}`),
    ['Own 0', 'Recovered 0', 'Older 1'],
  );
  assert.equal(await account.collections.countOwn(), 2);
  await assert.rejects(account.items.add(collections[1].id, numberedItems(1)[0]), {
    code: 'recoveredOnly',
  });
});

test('each recovery raises the count that Home tells of, though earlier items were deleted', async () => {
  const { items, collections } = (await setUp()).account;
  const [first, second] = numberedItems(2);
  await items.remove((await items.addRecovered('Recovered', first))[0]);
  await items.addRecovered('Recovered', second);
  assert.equal((await collections.list())[0].recoveredCount, 2);
});
