import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { FREE_COURSE } from '../../server/testing/fixtures.js';
import { damage, FUZZING } from '../rules/archive/testing/damage.js';
import { Refusal } from '../rules/Refusal.js';
import { HOUR } from '../rules/time.js';
import { addCourse } from '../sync/courses.js';
import { syncLibrary } from '../sync/syncLibrary.js';
import { syncInTurn } from '../sync/testing/testDevice.js';
import { twoDevices } from '../sync/testing/twoDevices.js';
import { backupDevice } from './testing/backupDevice.js';
import { addCollection, numberedItems, testItem, testLibrary } from './testing/testLibrary.js';

let time = Date.UTC(2025, 0);
const guestDevice = async () => backupDevice(await testLibrary({ now: () => (time += HOUR) }));

const COURSE = {
  ...{ id: 'basics', title: 'Basics', description: '', premium: false, version: 1 },
  items: numberedItems(2).map((item, at) => ({ ...item, id: `i${at}` })),
};

const ACTS = {
  add: ({ library }, { own, n }) => own && library.items.add(own.id, testItem(`p${n}`, `a${n}`)),
  create: ({ library }, { n }) => addCollection(library, numberedItems(2), `List ${n}`),
  rename: ({ library }, { own, n }) =>
    own && library.collections.update(own.id, { title: `T${n}` }),
  choose: ({ library }, { any }) =>
    any && library.collections.setChoices(any.id, { mode: 'multiple' }),
  edit: ({ library }, { ownItem, n }) =>
    ownItem &&
    library.items.update(
      ownItem.id,
      n % 2 ? { answer: `b${n}` } : { note: `é${n}`, tags: [`t${n}`] },
    ),
  attach: (device, { ownItem, n }) =>
    ownItem && device.attach(ownItem.id, Uint8Array.of(n, 7), n % 2 ? 'video/mp4' : 'image/png'),
  answer: ({ library }, { item, n }) => item && library.progress.recordAnswer(item.id, n % 3 > 0),
  undo: async ({ library: { progress } }, { item }) =>
    item && progress.cancelAnswer((await progress.markKnown(item.id)).answerId),
  setAside: ({ library }, { item }) => item && library.progress.setAside([item.id], !item.setAside),
  goal: ({ library }, { n }) => library.preferences.update({ dailyGoal: n % 2 ? 20 : 80 }),
};
const DELETIONS = {
  removeItem: ({ library }, { ownItem }) => ownItem && library.items.remove(ownItem.id),
  removeCollection: ({ library }, { any }) => any && library.collections.remove(any.id),
};

const stepsOf = (acts, maxLength) =>
  fc.array(fc.tuple(fc.constantFrom(...Object.keys(acts)), fc.nat(99)), { maxLength, size: 'max' });

async function play(device, steps) {
  for (const [name, n] of steps) {
    const pick = (list) => list[n % list.length];
    const itemOf = async (collection) =>
      collection && pick(await device.library.items.list(collection.id));
    const collections = await device.library.collections.list();
    const [any, own] = [collections, collections.filter(({ source }) => source === 'own')].map(
      pick,
    );
    const picked = { n, any, own, item: await itemOf(any), ownItem: await itemOf(own) };
    await { ...ACTS, ...DELETIONS }[name](device, picked);
  }
  await device.tidy();
}

async function stockedDevice() {
  const device = await guestDevice();
  const start = { box: 4, correctCount: 9, lastSeenAt: time, dueAt: time + HOUR };
  const id = await addCollection(device.library, [
    { ...testItem('uno', 'one'), start },
    testItem('due', 'two'),
  ]);
  await device.library.courses.add(COURSE);
  await device.attach((await device.library.items.list(id))[0].id, Uint8Array.of(1, 2));
  return device;
}

test('a restore gives all back, undoes nothing later, and is the same twice as once', async () => {
  const anything = stepsOf({ ...ACTS, ...DELETIONS }, 16);
  const property = fc.asyncProperty(
    anything,
    stepsOf(DELETIONS, 4),
    anything,
    async (before, deletions, later) => {
      const [device, other] = [await stockedDevice(), await guestDevice()];
      await play(device, before);
      const [backup, backedUp] = [await device.backUp(), await device.view()];
      async function restoreTwice(target, options) {
        await target.restore(backup, options);
        const once = target.dump();
        assert.deepEqual(await target.restore(backup, options), { changed: 0, leftOut: 0 });
        assert.deepEqual(target.dump(), once);
        return target.view();
      }
      assert.deepEqual(await restoreTwice(other), backedUp);

      // The second time, what is deleted may itself be a copy.
      for (let round = 0; round < 2; round += 1) {
        await play(other, deletions);
        assert.deepEqual(await restoreTwice(other, { takesAll: true }), backedUp);
      }

      await play(device, later);
      const movedOn = await device.view();
      assert.deepEqual(await restoreTwice(device), movedOn);
    },
  );
  await fc.assert(property, { ...FUZZING, numRuns: Math.ceil(FUZZING.numRuns / 3) });
});

test('two libraries that went their own ways agree once each has the other’s backup', async () => {
  const property = fc.asyncProperty(stepsOf(ACTS, 12), stepsOf(ACTS, 12), async (mine, theirs) => {
    const [first, second] = [await stockedDevice(), await guestDevice()];
    await second.restore(await first.backUp());
    await play(first, mine);
    await play(second, theirs);
    const backups = [await first.backUp(), await second.backUp()];
    await first.restore(backups[1]);
    await second.restore(backups[0]);
    assert.deepEqual(await first.view(), await second.view());
  });
  await fc.assert(property, { ...FUZZING, numRuns: Math.ceil(FUZZING.numRuns / 5) });
});

test('what was deleted is offered back, and reaches the account’s other device', async (t) => {
  const { tablet, collectionId, itemIds, later, ...rest } = await twoDevices(t);
  const phone = backupDevice(rest.phone);
  const { collections, items, progress } = phone.library;
  const goneId = await addCollection(phone.library, numberedItems(2), 'Gone');
  const courseId = await addCourse(phone.library, phone.api, FREE_COURSE);
  for (const id of [collectionId, goneId, courseId]) {
    await progress.recordAnswer((await items.list(id))[0].id, true);
  }
  const [backup, backedUp] = [await phone.backUp(), await phone.view()];
  await syncInTurn(phone, tablet);
  later();
  await items.remove(itemIds[0]);
  for (const id of [goneId, courseId]) await collections.remove(id);
  await syncInTurn(phone, tablet);

  const offered = async () =>
    (await phone.prepare(backup)).offers.map(({ kind, prompts }) => `${kind} ${prompts}`);
  async function bringAllBack() {
    later();
    await phone.restore(backup, { takesAll: true });
    await syncInTurn(phone, tablet, phone);
    assert.deepEqual(await backupDevice(tablet).view(), await phone.view());
    const byTitle = (view) => view.collections.toSorted((a, b) => a.title.localeCompare(b.title));
    assert.deepEqual(byTitle(await phone.view()), byTitle(backedUp));
  }
  assert.deepEqual(await offered(), ['items parola 0', 'collection parola 0,parola 1', 'course ']);
  await bringAllBack();
  assert.deepEqual(await offered(), []);

  await collections.remove(courseId);
  await addCourse(phone.library, phone.api, FREE_COURSE);
  assert.equal((await phone.restore(backup)).changed, 0);
  assert.deepEqual(await offered(), ['progress ']);
  await bringAllBack();
});

test('a device that is still fetching answers backs up the right boxes', async (t) => {
  const { phone, itemIds, newDevice } = await twoDevices(t);
  for (let count = 0; count < 510; count += 1) {
    await phone.library.progress.recordAnswer(itemIds[0], count >= 507);
  }
  await phone.sync();
  const fresh = backupDevice(await newDevice());
  await assert.rejects(fresh.prepare(await fresh.backUp()), { code: 'restoreTooEarly' });
  await syncLibrary({ ...fresh.context, mayContinue: () => fresh.requests.length === 0 });
  assert.ok(fresh.rows().answers.length < 507);
  const guest = await guestDevice();
  await guest.restore(await fresh.backUp());
  const { box, wrongCount } = await guest.library.progress.get(itemIds[0]);
  assert.deepEqual([box, wrongCount], [3, 507]);
});

test('restored collections rank after the library’s own', async () => {
  const backup = await (await stockedDevice()).backUp();
  const device = await guestDevice();
  const id = await addCollection(device.library, [], 'Mine');
  await device.restore(backup);
  assert.equal((await device.library.collections.get(id)).ageRank, 0);
});

test('a cancelled, cut or flipped restore saves all or nothing', async () => {
  const source = await stockedDevice();
  const [backup, expected] = [await source.backUp(), await source.view()];
  let device = await guestDevice();
  const empty = device.dump();
  const onStep = (share) => share === 1 && Promise.reject(new Refusal('cancelled'));
  await assert.rejects(device.restore(backup, { onStep }), { code: 'cancelled' });

  const property = fc.asyncProperty(damage, async (spoil) => {
    const refusal = await device.restore(spoil(backup)).then(
      () => null,
      (error) => error,
    );
    await device.tidy();
    if (refusal) {
      assert.ok(refusal instanceof Refusal, refusal);
      return assert.deepEqual(device.dump(), empty);
    }
    assert.deepEqual(await device.view(), expected);
    device = await guestDevice();
  });
  await fc.assert(property, FUZZING);
});

test('a newer format is refused, and one unsound row is left out alone', async () => {
  const entries = unzipSync(await (await stockedDevice()).backUp());
  const device = await guestDevice();
  function restoreWith(pattern, from, to) {
    const name = Object.keys(entries).find((entry) => pattern.test(entry));
    const changed = strToU8(strFromU8(entries[name]).replace(from, to));
    return device.restore(zipSync({ ...entries, [name]: changed }));
  }
  await assert.rejects(restoreWith(/library/, '"format":1', '"format":2'), {
    code: 'backupTooNew',
  });
  await assert.rejects(restoreWith(/library/, 'flashcard', 'other'), { code: 'notABackup' });
  assert.equal((await restoreWith(/items/, '"due"', '""')).leftOut, 1);
  const { collections } = await device.view();
  assert.deepEqual(
    collections.at(-1).items.map(({ prompt }) => prompt),
    ['uno'],
  );
});
