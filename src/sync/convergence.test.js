import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { publishCourse } from '../../server/courses/catalog.js';
import { startTestServer } from '../../server/testing/harness.js';
import { cannedCourses } from '../api/testing/cannedCourses.js';
import { NEVER_SEEN } from '../rules/study/leitner.js';
import { LIMITS } from '../rules/limits.js';
import { Refusal } from '../rules/Refusal.js';
import { courseCollectionId, STAMP_TOLERANCE } from '../rules/sync/syncRows.js';
import { DAY, MINUTE } from '../rules/time.js';
import { addCollection, numberedItems, testItem } from '../storage/testing/testLibrary.js';
import { addCourse } from './courses.js';
import { syncLibrary } from './syncLibrary.js';
import { backUpRows } from './testing/backUpRows.js';
import { syncInTurn, testDevice } from './testing/testDevice.js';

// Tiny pages put page boundaries between any two rows of a short history.
LIMITS.syncPageRows = 2;

const SEARCH = {
  numRuns: Number(process.env.SYNC_RUNS ?? 30),
  seed: Number(process.env.SYNC_SEED ?? 4),
};
const SKEWS = [0, DAY, -DAY, 3 * MINUTE, -3 * MINUTE];
const [, wholeCourse] = cannedCourses();
const course = { ...wholeCourse, items: wholeCourse.items.slice(0, 3) };
const COURSE = courseCollectionId(course.id);

const live = (rows) => rows.filter((row) => row.deleted_at === null);
const ownCollections = (device) => live(device.rows().collections).filter((c) => c.id !== COURSE);
const anyItems = (device) => live(device.rows().items);
const ownItems = (device) => anyItems(device).filter((item) => item.collection_id !== COURSE);

/** An edit of one of the rows that `candidates` gives, if there is any. */
const onOne = (candidates, edit) => async (turn) => {
  const rows = candidates(turn.device);
  if (rows.length > 0) await edit({ ...turn, ...turn.device }, rows[turn.pick % rows.length]);
};

async function noteProgress({ library, world }, id) {
  world.lastWrites.set(`progress ${id}`, await library.progress.get(id));
}

const EDITS = {
  async create({ device, world, text }) {
    const id = await device.library.collections.create({ title: text });
    world.lastWrites.set(`collections ${id}`, text);
  },
  rename: onOne(ownCollections, async ({ library, world, text }, { id }) => {
    await library.collections.update(id, { title: text });
    world.lastWrites.set(`collections ${id}`, text);
  }),
  removeCollection: onOne(
    (device) => live(device.rows().collections),
    async ({ library, world }, { id }) => {
      await library.collections.remove(id);
      world.removed.add(id);
    },
  ),
  addItem: onOne(ownCollections, async ({ library, world, text }, collection) => {
    const id = await library.items.add(collection.id, testItem(text, 'new'));
    world.parents.set(id, collection.id);
    world.lastWrites.set(`items ${id}`, text);
  }),
  editItem: onOne(ownItems, async ({ library, world, text }, item) => {
    await library.items.update(item.id, testItem(text, 'edited'));
    world.parents.set(item.id, item.collection_id);
    world.lastWrites.set(`items ${item.id}`, text);
  }),
  removeItem: onOne(ownItems, async ({ library, world }, item) => {
    await library.items.remove(item.id);
    world.parents.set(item.id, item.collection_id);
    world.lastWrites.set(`items ${item.id}`, undefined);
  }),
  answer: onOne(anyItems, async (turn, item) => {
    await turn.library.progress.recordAnswer(item.id, turn.pick % 5 > 0);
    turn.world.parents.set(item.id, item.collection_id);
    await noteProgress(turn, item.id);
  }),
  undo: onOne(anyItems, async (turn, item) => {
    await turn.library.progress.restore(item.id, NEVER_SEEN);
    turn.world.parents.set(item.id, item.collection_id);
    await noteProgress(turn, item.id);
  }),
  addCourse: ({ device }) => addCourse(device.library, device.api, course.id),
  async removeCourse({ device, world }) {
    if (!(await device.library.collections.get(COURSE))) return;
    await device.library.collections.remove(COURSE);
    world.removed.add(COURSE);
  },
};

/** A sync whose first or second request goes through `mishap`, and which then stops or goes on. */
async function syncWith({ device, pick }, mishap) {
  const usual = device.network;
  let before = Number(pick % 3 === 2);
  device.network = (body, send) => (before-- === 0 ? mishap(send) : send());
  try {
    await syncLibrary({ ...device.context, mayContinue: () => before >= 0 || pick % 2 === 1 });
  } catch (error) {
    if (error.code !== 'offline') throw error;
  }
  device.network = usual;
}

const lose = () => Promise.reject(new Refusal('offline'));

const EVENTS = {
  ...EDITS,
  sync: ({ device }) => device.sync(),
  partSync: (turn) => syncWith(turn, (send) => send()),
  loseRequest: (turn) => syncWith(turn, lose),
  loseReply: (turn) => syncWith(turn, (send) => send().then(lose)),
  editDuringPush: (turn) => syncWith(turn, (send) => send().finally(() => EDITS[turn.edit](turn))),
  replay: onOne(
    (device) => device.requests,
    ({ client }, body) => client.sync(body),
  ),
  async backUp({ world }) {
    world.restore = await backUpRows(world.server, world.user);
  },
  restore: ({ world }) => world.restore(),
};

const COMMON = ['sync', 'sync', 'partSync', 'editItem', 'answer', 'answer', 'addCourse'];
const step = fc.record({
  event: fc.constantFrom(...Object.keys(EVENTS), ...COMMON),
  edit: fc.constantFrom(...Object.keys(EDITS)),
  who: fc.nat(2),
  pick: fc.nat(59),
});
const history = fc.record({
  skews: fc.array(fc.constantFrom(...SKEWS), { minLength: 3, maxLength: 3 }),
  steps: fc.array(step, { maxLength: 60, size: 'max' }),
});

/** Plays a history, then syncs until all is quiet, and checks that a new device agrees too. */
async function play(server, time, { skews, steps }, { startOnline }) {
  time.now += DAY * 3;
  const user = await server.signUp();
  const devices = await Promise.all(
    skews.map((skew) => testDevice(server, user, { now: () => time.now + skew })),
  );
  const world = { server, user, lastWrites: new Map(), parents: new Map(), removed: new Set() };
  await EVENTS.backUp({ world });
  await addCollection(devices[0].library, numberedItems(3));
  if (startOnline) {
    await syncInTurn(...devices);
    // The first rows were stamped by an uncorrected clock, which real time must now overtake.
    time.now += STAMP_TOLERANCE;
  }

  for (const [index, { event, who, ...choices }] of steps.entries()) {
    time.now += 1000;
    await EVENTS[event]({ ...choices, world, device: devices[who], text: `text ${index}` });
  }

  const newcomer = await testDevice(server, user);
  await syncInTurn(...devices, ...devices, ...devices, newcomer);
  for (const device of devices) assert.deepEqual(device.rows(), newcomer.rows());
  return { ...world, library: newcomer.library };
}

async function checkHistories(t, options, check = () => {}) {
  const time = { now: Date.now() };
  const server = await startTestServer(t, { now: () => time.now });
  await publishCourse(server.db, course);
  const holds = async (played) => check(await play(server, time, played, options));
  await fc.assert(fc.asyncProperty(history, holds), SEARCH);
}

test('three devices with wrong clocks converge on the last write in real time', (t) =>
  checkHistories(t, { startOnline: true }, async ({ library, lastWrites, parents, removed }) => {
    const read = {
      collections: async (id) => (await library.collections.get(id))?.title,
      items: async (id) => (await library.items.get(id))?.prompt,
      progress: (id) => library.progress.get(id),
    };
    for (const [key, value] of lastWrites) {
      const [kind, id] = key.split(' ');
      if (!removed.has(parents.get(id) ?? id)) assert.deepEqual(await read[kind](id), value, key);
    }
    for (const id of removed) {
      if (id !== COURSE) assert.equal(await library.collections.get(id), null);
    }
  }));

test('three devices converge when they edit before they have seen the server’s clock', (t) =>
  checkHistories(t, { startOnline: false }));
