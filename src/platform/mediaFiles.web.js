import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { Refusal } from '../rules/Refusal.js';

const blobs = createStore('media', 'files');

async function blobNamed(name) {
  const blob = await get(name, blobs);
  if (!blob) throw new Refusal('mediaUnreadable');
  return blob;
}

export const mediaFiles = {
  // A browser may store a picked file as a link to the original, which can be moved or deleted.
  keep: async (name, source) =>
    set(name, new Blob([await source.arrayBuffer()], { type: source.type }), blobs),

  write: (name, bytes, type) => set(name, new Blob([bytes], { type }), blobs),

  read: async (name) => new Uint8Array(await (await blobNamed(name)).arrayBuffer()),

  async open(name) {
    const uri = URL.createObjectURL(await blobNamed(name));
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },

  list: () => keys(blobs),

  remove: (names) => delMany(names, blobs),

  async upload(name, url, request) {
    const response = await fetch(url, { ...request, method: 'PUT', body: await blobNamed(name) });
    return { status: response.status, body: await response.text() };
  },

  async download(name, url, request) {
    const response = await fetch(url, request);
    if (!response.ok) throw new Refusal('offline');
    const blob = await response.blob();
    await set(name, blob, blobs);
    return blob.size;
  },
};
