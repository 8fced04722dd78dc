import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createFakeBackend } from '../api/testing/fakeBackend.js';
import { MINUTE } from '../rules/time.js';
import { GUEST } from '../storage/library.js';
import {
  addCollection,
  numberedItems,
  testItem,
  testLibrary,
} from '../storage/testing/testLibrary.js';
import { addCourse } from './courses.js';
import { createSyncEngine } from './createSyncEngine.js';
import { syncLibrary } from './syncLibrary.js';

const COURSE = 'italian-numbers';

/** An engine on the fake backend, which has finished its first round. Timers are simulated. */
async function setUp(t, { guest = false } = {}) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.now() });
  const backend = createFakeBackend();
  const form = { email: 'ada@example.com', password: 'correct horse', displayName: 'Ada' };
  const { token, account } = await backend.createApi().signUp(form);
  const api = backend.createApi({ getToken: () => (guest ? null : token) });
  const { library, connection } = await testLibrary({ ownerId: guest ? GUEST : account.id });
  const collectionId = await addCollection(library, numberedItems(3));
  await addCourse(library, api, COURSE);

  const calls = [];
  const logged = ([name, method]) => [name, (...values) => (calls.push(name), method(...values))];
  const engineApi = Object.fromEntries(Object.entries(api).map(logged));
  const engine = createSyncEngine({ library, api: engineApi, recoveredTitle: 'Recovered' });
  t.after(engine.stop);

  /** Lets time pass, and gives the API calls made since the last time. */
  async function pass(ms = 0) {
    t.mock.timers.tick(ms);
    await nextTurn();
    return calls.splice(0);
  }
  const firstCalls = await pass();
  const edit = () => library.items.add(collectionId, testItem('nuovo', 'new'));
  const state = engine.store.getState;

  /** Has another device of the account do `work(library)`, and sync it. */
  async function elsewhere(work) {
    const context = { ...(await testLibrary({ ownerId: account.id })), api };
    await syncLibrary(context);
    await work(context.library);
    await syncLibrary(context);
  }
  return {
    elsewhere,
    collectionId,
    backend,
    engineApi,
    library,
    connection,
    engine,
    pass,
    firstCalls,
    edit,
    state,
  };
}

async function studyCourse(library, result = {}) {
  const collectionId = `course-${COURSE}`;
  const startedAt = library.clock.corrected();
  for (const { id } of await library.items.list(collectionId, { limit: 10 })) {
    await library.progress.recordAnswer(id, true);
  }
  const figures = { score: 1000, correct: 10, total: 10, report: {}, ...result };
  const session = { collectionId, courseId: COURSE, mode: 'multiple', startedAt, ...figures };
  return library.sessions.add(session);
}

test('it syncs on start, once after a burst of changes, and then stays quiet', async (t) => {
  const { firstCalls, edit, pass, state } = await setUp(t);
  assert.deepEqual(firstCalls, ['sync', 'listCourses']);
  await edit();
  await edit();
  assert.deepEqual(await pass(1000), ['sync']);
  assert.deepEqual([state().status, state().pending], ['idle', 0]);
  assert.deepEqual(await pass(60 * MINUTE), []);
});

test('offline, changes wait and retries slow down until syncNow', async (t) => {
  const { backend, engine, edit, pass, state } = await setUp(t);
  t.mock.method(Math, 'random', () => 1);
  backend.setOffline(true);
  await edit();
  await pass(1000);
  assert.deepEqual([state().status, state().pending], ['offline', 1]);
  for (const seconds of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
    assert.deepEqual(await pass(seconds * 1000 - 1), []);
    assert.deepEqual(await pass(1), ['sync']);
  }
  backend.setOffline(false);
  await engine.syncNow();
  assert.deepEqual([state().status, state().error, state().pending], ['idle', null, 0]);
});

test('a server error is retried, and a refused token is not', async (t) => {
  const { backend, edit, pass, state } = await setUp(t);
  backend.failNext('sync', 'serverError');
  backend.failNext('sync', 'unauthorized');
  await edit();
  await pass(1000);
  assert.deepEqual([state().status, state().error], ['failed', 'serverError']);
  await pass(2000);
  assert.deepEqual([state().error, state().pending], ['unauthorized', 1]);
  assert.deepEqual(await pass(60 * MINUTE), []);
});

test('a held session costs one sync request, and its score is submitted once', async (t) => {
  const { library, engine, pass, state } = await setUp(t);
  const release = engine.hold();
  const id = await studyCourse(library);
  assert.deepEqual(await pass(MINUTE), []);
  release();
  release();
  assert.deepEqual(await pass(), ['sync', 'submitSession']);
  assert.deepEqual(await pass(MINUTE), []);
  assert.equal(state().pending, 0);
  assert.equal((await library.sessions.get(id)).submitted, true);
});

test('an undone score leaves the board, even if it was on its way there', async (t) => {
  const { engineApi, library, pass } = await setUp(t);
  const board = { courseId: COURSE, mode: 'multiple', period: 'all' };
  const sent = await studyCourse(library);
  await pass(1000);
  assert.equal((await engineApi.getLeaderboard(board)).own.score, 1000);
  await library.sessions.remove(sent);
  assert.equal(await library.sessions.get(sent), null);

  const { submitSession } = engineApi;
  engineApi.submitSession = (session) =>
    library.sessions.remove(session.id).then(() => submitSession(session));
  await studyCourse(library);
  await pass(1000);
  await pass(1000);
  assert.equal((await engineApi.getLeaderboard(board)).own, null);
  assert.deepEqual(await library.sessions.toSubmit(), []);
});

test('a session on a device that was left open builds on the boxes earned elsewhere', async (t) => {
  const { elsewhere, collectionId, library, engine, pass } = await setUp(t);
  const { id } = await library.items.last(collectionId);
  await elsewhere((other) => other.progress.recordAnswer(id, true));
  await pass(MINUTE);

  const release = engine.hold();
  assert.deepEqual(await pass(), ['sync']);
  assert.equal((await library.progress.recordAnswer(id, true)).after.box, 2);
  assert.deepEqual(await pass(MINUTE), []);
  engine.freshen();
  release();
  engine.freshen();
  assert.deepEqual(await pass(), ['sync']);
});

test('a session does not stop a download of several pages', async (t) => {
  const { engineApi, engine, pass } = await setUp(t);
  const { sync } = engineApi;
  let pagesLeft = 3;
  engineApi.sync = async (body) => {
    const reply = await sync(body);
    return { ...reply, waiting: { rows: (pagesLeft -= 1), answers: 0 } };
  };
  engine.syncNow();
  engine.hold();
  for (let step = 0; step < 6; step += 1) await pass(1);
  assert.equal(pagesLeft, 0);
});

test('a score stays queued while offline, and leaves the queue when refused', async (t) => {
  const { backend, library, pass } = await setUp(t);
  const id = await studyCourse(library, { score: 999_999 });
  backend.failNext('submitSession');
  await pass(1000);
  assert.equal((await library.sessions.toSubmit()).length, 1);
  await pass(2000);
  const { ranked, submitted } = await library.sessions.get(id);
  assert.deepEqual([ranked, submitted], [false, false]);
});

test('a course update that arrives during a session is applied after it', async (t) => {
  const { backend, engineApi, library, engine, pass } = await setUp(t);
  const version = async () => (await library.collections.get(`course-${COURSE}`)).courseVersion;
  backend.courses.find(({ id }) => id === COURSE).version = 2;
  let release;
  const { getCourseItems } = engineApi;
  engineApi.getCourseItems = (...values) => {
    release ??= engine.hold();
    return getCourseItems(...values);
  };
  await engine.syncNow();
  assert.equal(await version(), 1);
  release();
  await pass();
  assert.equal(await version(), 2);
});

test('a reply that arrives after stop is dropped', async (t) => {
  const { engineApi, library, engine, edit, pass } = await setUp(t);
  const id = await edit();
  const { sync } = engineApi;
  engineApi.sync = (body) => sync(body).finally(() => void engine.stop());
  await engine.syncNow();
  assert.equal((await library.items.get(id)).syncState, 'pending');
  await edit();
  assert.deepEqual(await pass(60 * MINUTE), ['sync']);
});

test('refused rows are in the store, and are tried again only by syncNow', async (t) => {
  const { connection, engine, edit, pass, state } = await setUp(t);
  const id = await edit();
  const setLanguage = connection.raw.prepare('UPDATE items SET prompt_lang = ? WHERE id = ?');
  setLanguage.run('?', id);
  await pass(1000);
  setLanguage.run('it', id);
  await edit();
  await pass(1000);
  const { status, pending, refused, refusedCount } = state();
  assert.deepEqual([status, pending, refusedCount], ['idle', 0, 1]);
  assert.deepEqual([refused[0].label, refused[0].code], ['nuovo', 'invalid']);
  await engine.syncNow();
  assert.deepEqual(state().refused, []);
});

test('a guest’s engine checks courses and sends nothing', async (t) => {
  const { firstCalls, edit, pass } = await setUp(t, { guest: true });
  assert.deepEqual(firstCalls, ['listCourses']);
  await edit();
  assert.deepEqual(await pass(MINUTE), []);
});
