import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { publishCourse } from '../../server/courses/catalog.js';
import { startTestServer } from '../../server/testing/harness.js';
import { cannedCourses } from '../api/testing/cannedCourses.js';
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
const openCollections = (device) => ownCollections(device).filter((c) => !c.is_recovered);
const anyItems = (device) => live(device.rows().items);
const ownItems = (device) => anyItems(device).filter((item) => item.collection_id !== COURSE);

/** An edit of one of the rows that `candidates` gives, if there is any. */
const onOne = (candidates, edit) => async (turn) => {
  const rows = candidates(turn.device);
  if (rows.length > 0) await edit({ ...turn, ...turn.device }, rows[turn.pick % rows.length]);
};

/** Notes what the learner did, in the order of real time, which the devices never see. */
function note(world, kind, row, fields) {
  const key = `${kind} ${row.id}`;
  world.lastWrites.set(key, { ...world.lastWrites.get(key), ...fields });
  world.parents.set(row.id, row.collection_id ?? row.id);
}

async function remove({ library, world }, id) {
  await library.collections.remove(id);
  world.removed.add(id);
  for (const answer of world.answers.filter(({ collectionId }) => collectionId === id)) {
    answer.mayBeGone = true;
  }
}

const choose = (options, pick) => options[Math.floor(pick / 3) % options.length];

const EDITS = {
  async create({ device, world, text }) {
    const id = await device.library.collections.create({ title: text });
    note(world, 'collections', { id }, { title: text });
  },
  editCollection: onOne(ownCollections, async ({ library, world, text, pick }, row) => {
    const changes = choose([{ title: text }, { description: text }], pick);
    await library.collections.update(row.id, changes);
    note(world, 'collections', row, changes);
  }),
  removeCollection: onOne(ownCollections, (turn, { id }) => remove(turn, id)),
  addItem: onOne(openCollections, async ({ library, world, text }, collection) => {
    const id = await library.items.add(collection.id, testItem(text, 'new'));
    note(world, 'items', { id, collection_id: collection.id }, { prompt: text });
  }),
  editItem: onOne(ownItems, async ({ library, world, text, pick }, item) => {
    const changes = choose([{ prompt: text }, { answer: text }, { note: text }], pick);
    await library.items.update(item.id, changes);
    note(world, 'items', item, { ...changes, deletedAt: null });
  }),
  tagItem: onOne(ownItems, async ({ library, world, text }, item) => {
    await library.items.addMany({ collectionId: item.collection_id }, [], {
      changed: [{ id: item.id, tags: [text] }],
    });
    // A deletion keeps no content, so it may take this change along though a save undoes it.
    if (!world.everDeleted.has(item.id)) note(world, 'items', item, { tags: [text] });
  }),
  removeItem: onOne(ownItems, async ({ library, world }, item) => {
    await library.items.remove(item.id);
    world.everDeleted.add(item.id);
    world.lastWrites.delete(`items ${item.id}`);
    note(world, 'items', item, { deletedAt: undefined });
  }),
  answer: onOne(anyItems, async ({ library, world, pick }, item) => {
    const outcome = choose(['right', 'wrong', 'right', 'known', 'right'], pick);
    const { answerId: id } = await (outcome === 'known'
      ? library.progress.markKnown(item.id)
      : library.progress.recordAnswer(item.id, outcome === 'right'));
    world.answers.push({ id, itemId: item.id, collectionId: item.collection_id, outcome });
  }),
  undo: onOne(
    (device) => live(device.rows().answers),
    async ({ library, world }, { id }) => {
      await library.progress.cancelAnswer(id);
      const answer = world.answers.find((given) => given.id === id) ?? {};
      // An undone answer does not keep a removed course.
      Object.assign(answer, { outcome: null, mayBeGone: world.removed.has(answer.collectionId) });
    },
  ),
  setAside: onOne(anyItems, async ({ library, world }, item) => {
    await library.progress.setAside([item.id], !item.set_aside);
    note(world, 'progress', item, { set_aside: 1 - item.set_aside });
  }),
  addCourse: ({ device }) => addCourse(device.library, device.api, course.id),
  async removeCourse({ device: { library }, world }) {
    if (await library.collections.get(COURSE)) await remove({ library, world }, COURSE);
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
  putBackByHand: ({ world }) => world.restore({ isByHand: true }),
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
  const world = { server, user, lastWrites: new Map(), parents: new Map(), answers: [] };
  Object.assign(world, { removed: new Set(), everDeleted: new Set() });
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
  return { ...world, library: newcomer.library, rows: newcomer.rows() };
}

async function checkHistories(t, options, check) {
  const time = { now: Date.now() };
  const server = await startTestServer(t, { now: () => time.now });
  await publishCourse(server.db, course);
  const holds = async (played) => check(await play(server, time, played, options));
  await fc.assert(fc.asyncProperty(history, holds), SEARCH);
}

const byStamp = (first, second) => first.updated_at - second.updated_at;

function checkAnswers({ answers, removed, rows }) {
  for (const { id, outcome, collectionId, mayBeGone } of answers) {
    if (mayBeGone || (removed.has(collectionId) && collectionId !== COURSE)) continue;
    const copies = rows.answers.filter((row) => row.id === id);
    assert.deepEqual(
      copies.map((row) => row.outcome),
      [outcome],
    );
  }
  for (const item of live(rows.items)) {
    const history = live(rows.answers).filter((row) => row.item_id === item.id);
    const box = history
      .sort(byStamp)
      .reduce(
        (from, { outcome }) => ({ right: Math.min(from + 1, 5), wrong: 0, known: 5 })[outcome],
        0,
      );
    const wrong = history.filter(({ outcome }) => outcome === 'wrong').length;
    const progress = rows.progress.find(({ id }) => id === item.id);
    assert.deepEqual([item.box, progress?.wrong_count ?? 0], [box, wrong]);
  }
}

async function checkRealTimeOrder({ library, rows, answers, lastWrites, parents, removed }) {
  const read = {
    collections: library.collections.get,
    items: library.items.get,
    progress: (id) => rows.progress.find((row) => row.id === id),
  };
  for (const [key, fields] of lastWrites) {
    const [kind, id] = key.split(' ');
    if (removed.has(parents.get(id))) continue;
    const row = await read[kind](id);
    for (const [name, value] of Object.entries(fields))
      assert.deepEqual(row?.[name], value, `${key} ${name}`);
  }
  for (const id of removed) {
    if (id !== COURSE) assert.equal(await library.collections.get(id), null);
  }
  const given = answers.map(({ id }) => id);
  const stored = live(rows.answers)
    .sort(byStamp)
    .map(({ id }) => id);
  assert.deepEqual(
    stored.filter((id) => given.includes(id)),
    given.filter((id) => stored.includes(id)),
  );
}

test('three devices with wrong clocks keep every answer, and the last change to each field', (t) =>
  checkHistories(t, { startOnline: true }, async (outcome) => {
    checkAnswers(outcome);
    await checkRealTimeOrder(outcome);
  }));

test('three devices converge when they edit before they have seen the server’s clock', (t) =>
  checkHistories(t, { startOnline: false }, (outcome) => {
    // By such clocks, an answer in a course cannot be placed before or after its removal.
    const answers = outcome.answers.filter(
      ({ collectionId }) => !outcome.removed.has(collectionId),
    );
    checkAnswers({ ...outcome, answers });
  }));
