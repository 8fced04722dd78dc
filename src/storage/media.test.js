import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { memoryFiles } from '../sync/testing/mediaDevice.js';
import { GUEST } from './library.js';
import { createMediaStore } from './media.js';
import { eraseOwner } from './eraseOwner.js';
import { addCollection, testItem, testLibrary } from './testing/testLibrary.js';

const fileCalled = (id) => ({ id, mimeType: 'image/png', bytes: 1 });
const idsOf = async (media, ids) => (await media.find(ids)).map((file) => file.id).sort();

async function setUp() {
  const local = await testLibrary();
  const files = memoryFiles();
  const store = createMediaStore({ database: local.database, files, newId: randomUUID });
  const add = (ownerId, id) =>
    store.openFor(ownerId).add(fileCalled(id), (name) => files.disk.set(name, `${ownerId} ${id}`));
  const useInItem = (library, mediaId) =>
    addCollection(library, [{ ...testItem('a', 'b'), mediaType: 'image', mediaId }]);
  return { ...local, files, store, add, useInItem, contents: () => [...files.disk.values()] };
}

test('a file that no item uses is removed, but not while an editor holds it', async () => {
  const { library, store, add, useInItem, contents } = await setUp();
  for (const id of ['saved', 'editing', 'discarded']) await add(GUEST, id);
  await add('account', 'unsaved');
  await useInItem(library, 'saved');
  const release = store.hold('editing');

  await store.openFor(GUEST).removeUnused();
  assert.deepEqual(contents(), ['guest saved', 'guest editing', 'account unsaved']);
  release();
  await store.openFor(GUEST).removeUnused();
  assert.deepEqual(contents(), ['guest saved', 'account unsaved']);
});

test("the guest's files follow its library into an account", async () => {
  const { library, open, store, add, useInItem, contents } = await setUp();
  await add(GUEST, 'photo');
  await useInItem(library, 'photo');
  await (await open('account')).adopt();
  for (const owner of [GUEST, 'account']) await store.openFor(owner).removeUnused();
  await store.sweep();

  assert.deepEqual(await idsOf(store.openFor('account'), ['photo']), ['photo']);
  assert.deepEqual(await idsOf(store.openFor(GUEST), ['photo']), []);
  assert.deepEqual(contents(), ['guest photo']);
});

test("erasing an owner spares another's file of the same id", async () => {
  const { database, store, add, contents } = await setUp();
  for (const owner of ['first', 'second', 'third']) await add(owner, 'same');
  await store.openFor('first').erase();
  await eraseOwner(database, 'second');
  await store.openFor('second').erase();
  assert.deepEqual(contents(), ['third same']);
});

test('the sweep mends what a crash left, and spares a file that is being written', async () => {
  const { library, files, store, add, useInItem, contents } = await setUp();
  const media = store.openFor(GUEST);
  await add(GUEST, 'lost');
  await useInItem(library, 'lost');
  files.disk.clear();
  files.disk.set('stray.png', 'stray');

  await media.add(fileCalled('new'), async (name) => {
    files.disk.set(name, 'being written');
    await store.sweep();
  });
  assert.deepEqual(contents(), ['being written']);
  assert.deepEqual(await media.listAbsent(), ['lost']);
});

test('a write that fails leaves neither a row nor half a file', async () => {
  const { files, store, contents } = await setUp();
  const media = store.openFor(GUEST);
  const failing = media.add(fileCalled('big'), (name) => {
    files.disk.set(name, 'half');
    throw new Error('No space left');
  });
  await assert.rejects(failing, /No space/);
  assert.deepEqual([contents(), await media.find(['big'])], [[], []]);
});
