import { v7 as newId } from 'uuid';
import { memoryFile } from '../../rules/archive/testing/memoryFile.js';
import { memoryFiles } from '../../sync/testing/mediaDevice.js';
import { backUpLibrary, prepareRestore } from '../libraryBackup.js';
import { createMediaStore } from '../media.js';
import { withNewMedia } from '../withNewMedia.js';

const noStep = () => {};

/** Gives a test library media files, and the means to back up and restore. */
export function backupDevice(local) {
  const { library, database, connection } = local;
  const { disk, ...rest } = memoryFiles();
  const files = {
    ...rest,
    write: async (name, bytes) => disk.set(name, bytes),
    read: async (name) => disk.get(name),
  };
  const store = createMediaStore({ database, files, newId });
  const media = store.openFor(library.ownerId);
  const device = { library, store, files };
  const prepare = (bytes) => prepareRestore(device, memoryFile('backup', bytes), noStep);
  const rowsOf = (table) => connection.raw.prepare(`SELECT * FROM ${table} ORDER BY id`).all();

  async function describeItem({ id, prompt, answer, note, tags, mediaId, mediaSide, setAside }) {
    const [file] = await media.find([mediaId]);
    const picture = mediaId && [...disk.get(file.name)];
    const progress = await library.progress.get(id);
    return { prompt, answer, note, tags, picture, mediaSide, setAside, progress };
  }

  return {
    ...local,
    prepare,
    tidy: () => media.removeUnused(),

    async backUp() {
      const chunks = [];
      await backUpLibrary(device, (chunk) => void chunks.push(chunk), noStep);
      return Buffer.concat(chunks);
    },

    /** With `takesAll`, it brings back whatever is offered. */
    async restore(bytes, { takesAll = false, onStep = noStep } = {}) {
      const { offers, restore } = await prepare(bytes);
      return restore(takesAll ? offers.map(({ id }) => id) : [], onStep);
    },

    attach(itemId, bytes, mimeType = 'image/png') {
      const id = newId();
      const changes = { mediaType: mimeType.split('/')[0], mediaId: id, mediaSide: 'answer' };
      const save = () => library.items.update(itemId, changes);
      return withNewMedia(device, [{ id, mimeType, read: () => bytes }], noStep, save);
    },

    /** Every stored row, to show that nothing at all has changed. */
    dump: () =>
      ['preferences', 'collections', 'items', 'progress', 'answers', 'media_files'].map(rowsOf),

    /** What the learner sees, without ids. */
    async view() {
      const collections = await library.collections.list();
      const described = collections.map(async ({ id, title, mode }) => {
        const items = await Promise.all((await library.items.list(id)).map(describeItem));
        return { title, mode, items };
      });
      const { dailyGoal } = await library.preferences.get();
      return { dailyGoal, collections: await Promise.all(described) };
    },
  };
}
