import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../server/testing/harness.js';
import { DAY, HOUR } from '../rules/time.js';
import { GUEST } from '../storage/library.js';
import { addCollection, numberedItems } from '../storage/testing/testLibrary.js';
import { addCourse } from './courses.js';
import { submitSessions, syncLibrary } from './syncLibrary.js';
import { syncInTurn, testDevice } from './testing/testDevice.js';

const COURSE = 'italian-beginners';

async function setUp(t, newDeviceOptions) {
  const server = await startTestServer(t);
  const user = await server.signUp();
  return {
    server,
    old: await testDevice(server, user),
    fresh: await testDevice(server, user, newDeviceOptions),
  };
}

const boxCounts = async ({ library }, id) => (await library.collections.figures(id)).boxCounts;

test('in the middle of a first sync, every item that has arrived has its box', async (t) => {
  const { old, fresh } = await setUp(t);
  const id = await addCollection(old.library, numberedItems(600));
  for (const item of await old.library.items.list(id))
    await old.library.progress.recordAnswer(item.id, true);
  await old.sync();

  await syncLibrary({ ...fresh.context, mayContinue: () => fresh.requests.length === 0 });
  assert.deepEqual(await boxCounts(fresh, id), [0, 499, 0, 0, 0, 0]);
});

test('a course tried as a guest adds to the account’s progress, and overwrites none', async (t) => {
  const { old, fresh } = await setUp(t);
  const id = await addCourse(old.library, old.api, COURSE);
  const [known, unseen] = await old.library.items.list(id);
  for (let box = 0; box < 5; box += 1) await old.library.progress.recordAnswer(known.id, true);
  await old.sync();

  const guest = await fresh.open(GUEST);
  await addCourse(guest, fresh.api, COURSE);
  for (const item of [known, unseen]) await guest.progress.recordAnswer(item.id, true);
  await fresh.library.adopt();
  await syncInTurn(fresh, old);
  for (const device of [old, fresh])
    assert.deepEqual((await boxCounts(device, id)).slice(1), [1, 0, 0, 0, 1]);
});

test('a course added on a device whose clock is behind outlives an earlier removal', async (t) => {
  const { old, fresh } = await setUp(t, { now: () => Date.now() - DAY });
  const id = await addCourse(old.library, old.api, COURSE);
  await old.library.collections.remove(id);
  await old.sync();
  await addCourse(fresh.library, fresh.api, COURSE);
  await syncInTurn(fresh, old);
  assert.equal((await old.library.collections.get(id)).courseId, COURSE);
});

test('an earlier account’s synced library can be taken into a new account', async (t) => {
  const { server, old } = await setUp(t);
  const id = await addCollection(old.library, numberedItems(2));
  await old.library.progress.recordAnswer((await old.library.items.last(id)).id, true);
  await old.sync();

  const elsewhere = await testDevice(server, await server.signUp());
  const library = await old.open(elsewhere.library.ownerId);
  await library.adopt(old.library.ownerId);
  await syncLibrary({ ...elsewhere.context, library });
  await elsewhere.sync();
  assert.deepEqual(await boxCounts(elsewhere, id), [1, 1, 0, 0, 0, 0]);
});

test('a score made under a clock that ran ahead still reaches the board', async (t) => {
  const { fresh } = await setUp(t, { now: () => Date.now() + HOUR });
  const { library, context } = fresh;
  const result = { courseId: COURSE, mode: 'flashcards', score: 900, correct: 9, total: 10 };
  const id = await library.sessions.add({
    ...result,
    collectionId: 'any',
    startedAt: library.clock.corrected(),
    report: {},
  });
  await fresh.sync();
  await submitSessions({
    ...context,
    signal: new AbortController().signal,
    mayContinue: () => true,
  });
  assert.equal((await library.sessions.get(id)).submitted, true);
});
