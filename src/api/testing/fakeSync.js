import pLimit from 'p-limit';
import { answerSync } from '../../../server/sync/answerSync.js';
import { rowOf } from '../../../server/sync/changeSet.js';
import { EMPTY_LEDGER } from '../../../server/sync/ledger.js';
import { requireSameProtocol } from '../../rules/sync/protocol.js';
import { courseCollectionId } from '../../rules/sync/syncRows.js';
import { syncRequest } from '../../rules/sync/syncSchemas.js';
import { byKind, SYNC_PROTOCOL } from '../../rules/sync/tables.js';
import { requireValid } from '../../rules/validation.js';

/** The server's rowStore, in memory. */
function memoryStore(countEntitlements) {
  const tables = byKind(() => new Map());
  const all = (kind) => [...tables[kind].values()];
  const marks = new Set();
  const itemCounts = new Map();
  let ledger = EMPTY_LEDGER;
  const queue = pLimit(1);
  const store = {
    exclusively: (work) => queue(work, store),
    readStanding: () => ({ epoch: 'fake', entitlements: countEntitlements(), ledger }),
    saveLedger: (saved) => marks.add((ledger = saved).mark),
    hasMark: (mark) => marks.has(mark),
    readItemCounts: (ids) => ids.flatMap((id) => itemCounts.get(id) ?? []),
    saveItemCounts: (counts) => counts.forEach((count) => itemCounts.set(count.id, count)),
    find: (wanted) =>
      Object.entries(wanted).flatMap(([kind, ids]) =>
        ids.flatMap((id) => tables[kind].get(id) ?? []),
      ),
    answersTo: (collectionId, itemIds) =>
      all('answers').filter(({ itemId }) => itemIds.includes(itemId)),
    changed: (kind, { after, upTo, limit }) =>
      all(kind)
        .filter(({ seq }) => seq > after && seq <= upTo)
        .sort((a, b) => a.seq - b.seq)
        .slice(0, limit),
    childrenOf: (kind, id, { before = Infinity, limit }) =>
      all(kind)
        .filter(({ collectionId, generation = 0 }) => collectionId === id && generation < before)
        .slice(0, limit),
    save: (kind, records) =>
      records.forEach((record) =>
        tables[kind].set(record.id, { ...rowOf(kind, record), ...record, kind }),
      ),
    remove: (kind, ids) => ids.forEach((id) => tables[kind].delete(id)),
  };
  return store;
}

/** The fake API's sync: the server's own protocol, over rows kept in memory. */
export function createFakeSync({ now, countEntitlements }) {
  const stores = new Map();
  return {
    async sync(userId, body) {
      requireSameProtocol({ app: body.protocol, server: SYNC_PROTOCOL });
      const request = requireValid(syncRequest, JSON.parse(JSON.stringify(body)));
      if (!stores.has(userId))
        stores.set(
          userId,
          memoryStore(() => countEntitlements(userId)),
        );
      const moment = { now: now() };
      return JSON.parse(await answerSync(stores.get(userId), request, moment));
    },

    hasCourse(userId, courseId) {
      const [record] =
        stores.get(userId)?.find({ collections: [courseCollectionId(courseId)] }) ?? [];
      return record?.deletedAt === null;
    },

    forget: (userId) => void stores.delete(userId),
  };
}
