import pLimit from 'p-limit';
import { answerSync } from '../../../server/sync/answerSync.js';
import { courseCollectionId } from '../../rules/sync/syncRows.js';
import { syncRequest } from '../../rules/sync/syncSchemas.js';
import { requireValid } from '../../rules/validation.js';

/** The server's rowStore, in memory. */
function memoryStore() {
  const tables = { collections: new Map(), items: new Map(), progress: new Map() };
  const all = (kind) => [...tables[kind].values()];
  let counter = 0;
  const queue = pLimit(1);
  const store = {
    exclusively: (work) => queue(work, store),
    readCounter: () => counter,
    saveCounter: (value) => void (counter = value),
    find: (kind, ids) => ids.flatMap((id) => tables[kind].get(id) ?? []),
    changed: (kind, { after, upTo, limit }) =>
      all(kind)
        .filter(({ seq }) => seq > after && seq <= upTo)
        .sort((a, b) => a.seq - b.seq)
        .slice(0, limit),
    countItems: (id) =>
      all('items').filter(({ row }) => row.collectionId === id && row.deletedAt === null).length,
    save(kind, records) {
      for (const record of records) {
        tables[kind].set(record.id, { ...record, collectionId: record.row.collectionId });
      }
    },
    emptyCollections(ids) {
      for (const table of [tables.items, tables.progress]) {
        table.forEach(({ id, collectionId }) => ids.includes(collectionId) && table.delete(id));
      }
    },
  };
  return store;
}

/** The fake API's sync: the server's own protocol, over rows kept in memory. */
export function createFakeSync({ now = Date.now } = {}) {
  const stores = new Map();
  return {
    async sync(userId, body) {
      const request = requireValid(syncRequest, JSON.parse(JSON.stringify(body)));
      if (!stores.has(userId)) stores.set(userId, memoryStore());
      const moment = { epoch: 'fake', now: now() };
      return JSON.parse(await answerSync(stores.get(userId), request, moment));
    },

    hasCourse(userId, courseId) {
      const [record] =
        stores.get(userId)?.find('collections', [courseCollectionId(courseId)]) ?? [];
      return record?.row.deletedAt === null;
    },

    forget: (userId) => void stores.delete(userId),
  };
}
