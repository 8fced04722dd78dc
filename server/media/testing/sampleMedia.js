import { randomBytes, randomUUID } from 'node:crypto';
import { packRow } from '../../../src/rules/sync/syncRows.js';
import { collectionRow, push } from '../../testing/fixtures.js';

export const MB = 1024 * 1024;

/** Random bytes behind a format's first few, which are all that tell a file's type. */
function startingWith(start, bytes) {
  const file = randomBytes(bytes);
  Buffer.from(start, 'latin1').copy(file);
  return file;
}

export const sampleImage = (bytes = 2000) => startingWith('\xff\xd8\xff\xe0', bytes);
export const sampleVideo = (bytes = 5000) => startingWith('\0\0\0\x18ftypisom', bytes);

let stamp = 1;

/** Syncs an item that uses `mediaId`, or none if that is null. Gives `mediaId`. */
export async function pushItemUsing(user, mediaId = randomUUID(), itemId = mediaId) {
  const item = packRow('items', {
    ...{ id: itemId, updatedAt: (stamp += 1), deletedAt: null, collectionId: 'verbs', position: 0 },
    ...{ prompt: 'What is this?', answer: 'gatto', distractors: [] },
    ...{ promptLang: 'en', answerLang: 'it', promptSayAs: '', answerSayAs: '' },
    ...{ mediaType: mediaId ? 'image' : 'none', mediaId, stamps: { mediaId: stamp } },
  });
  const reply = await push(user, { collections: [collectionRow('verbs')], items: [item] });
  if (reply.status !== 200 || reply.body.refused) throw new Error(JSON.stringify(reply.body));
  return mediaId;
}

/** A request for one file. `body` may be a stream, which then goes without a stated length. */
export const requestFile = (server, user, id, { headers, ...options } = {}) =>
  fetch(`${server.url}/api/media/files/${id}`, {
    headers: { authorization: `Bearer ${user.token}`, ...headers },
    duplex: 'half',
    ...options,
  });

export const putFile = (server, user, id, body, options) =>
  requestFile(server, user, id, { method: 'PUT', body, ...options });
