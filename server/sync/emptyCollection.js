import { setImmediate as nextTurn } from 'node:timers/promises';
import { generationToAdd } from '../../src/rules/sync/syncRows.js';
import { CHILD_KINDS, SYNCED_TABLES } from '../../src/rules/sync/tables.js';
import { createChangeSet, rowOf } from './changeSet.js';

const BATCH_ROWS = 1000;

/**
 * Removes what was in a deleted collection, or in a course's earlier generations. Devices ignore
 * those rows meanwhile, so they can go a batch at a time, with other requests in between.
 */
export async function emptyCollection(store, collection, limits) {
  const hasGenerations = (kind) => 'generation' in SYNCED_TABLES[kind].fields;
  async function removeBatch(held, kind) {
    const before = hasGenerations(kind) ? generationToAdd(collection) : undefined;
    const records = await held.childrenOf(kind, collection.id, { before, limit: BATCH_ROWS });
    if (records.length === 0) return 0;
    const changes = createChangeSet(held, (await held.readStanding()).ledger, limits);
    changes.remove(
      kind,
      records.map((record) => rowOf(kind, record)),
    );
    changes.save();
    return records.length;
  }

  for (const kind of CHILD_KINDS) {
    if (collection.deletedAt === null && !hasGenerations(kind)) continue;
    while ((await store.exclusively((held) => removeBatch(held, kind))) === BATCH_ROWS)
      await nextTurn();
  }
}
