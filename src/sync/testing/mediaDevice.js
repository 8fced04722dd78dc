import { randomUUID } from 'node:crypto';
import { createMediaApi } from '../../api/createMediaApi.js';
import { createMediaStore } from '../../storage/media.js';
import { testItem } from '../../storage/testing/testLibrary.js';
import { createMediaUpkeep } from '../createMediaUpkeep.js';
import { testDevice } from './testDevice.js';

const DELAYS = { afterChange: 5, firstRetry: 20, longestRetry: 100 };

/** The platform's `mediaFiles`, kept in `disk`. `network` may be replaced to spoil a transfer. */
export function memoryFiles() {
  const disk = new Map();
  const files = {
    disk,
    uploads: 0,
    network: (url, request) => fetch(url, request),
    list: async () => [...disk.keys()],
    remove: async (names) => names.forEach((name) => disk.delete(name)),
    async upload(name, url, request) {
      files.uploads += 1;
      const reply = await files.network(url, { ...request, method: 'PUT', body: disk.get(name) });
      return { status: reply.status, body: await reply.text() };
    },
    async download(name, url, request) {
      disk.set(name, Buffer.from(await (await files.network(url, request)).arrayBuffer()));
      return disk.get(name).length;
    },
  };
  return files;
}

/** A test device with media. Its upkeep runs until the test `t` ends; rows move on `sync()`. */
export async function mediaDevice(t, server, user) {
  const device = await testDevice(server, user);
  const { library, database } = device;
  const files = memoryFiles();
  const store = createMediaStore({ database, files, newId: randomUUID });
  const media = store.openFor(user.id);
  const api = createMediaApi({ baseUrl: server.url, getToken: () => user.token, files });
  const upkeep = createMediaUpkeep({ library, store, api, delays: DELAYS });
  t.after(upkeep.stop);
  let collectionId;

  return {
    ...device,
    ...{ files, store, upkeep, mediaApi: api },

    /** Saves a new item with this file. Gives the item. */
    async attach(content) {
      const id = randomUUID();
      const release = store.hold(id);
      const file = { id, mimeType: 'image/jpeg', bytes: content.length };
      await media.add(file, (name) => files.disk.set(name, content));
      collectionId ??= await library.items.addMany({ collection: { title: 'Photos' } }, []);
      const input = { ...testItem('Che cosa?', id), mediaType: 'image', mediaId: id };
      const itemId = await library.items.add(collectionId, input);
      release();
      return library.items.get(itemId);
    },

    read: async ({ mediaId }) => files.disk.get((await media.find([mediaId]))[0]?.name),
  };
}
