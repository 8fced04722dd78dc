import { LIMITS } from '../../src/rules/limits.js';
import {
  packRow,
  stageOf,
  STAMP_TOLERANCE,
  SYNC_KINDS,
  unpackRow,
} from '../../src/rules/sync/syncRows.js';
import { parseRow } from '../../src/rules/sync/syncSchemas.js';

/** Sorts a request's rows into those worth merging, by kind, and those refused outright. */
export function checkRows(request, now) {
  const rows = {};
  const refused = [];
  for (const kind of SYNC_KINDS) {
    rows[kind] = [];
    for (const values of request[kind] ?? []) {
      const row = parseRow(kind, values);
      if (row && row.updatedAt <= now + STAMP_TOLERANCE) {
        rows[kind].push(row);
      } else {
        const id = typeof values?.[0] === 'string' ? values[0] : null;
        refused.push({ kind, id, code: row ? 'stampAhead' : 'invalid' });
      }
    }
  }
  return { rows, refused };
}

async function load(store, kind, ids) {
  const records = ids.length === 0 ? [] : await store.find(kind, [...new Set(ids)]);
  const unpack = (record) => ({ ...record, row: unpackRow(kind, JSON.parse(record.data)) });
  return new Map(records.map((record) => [record.id, unpack(record)]));
}

const isNewer = (row, stored) => row.updatedAt > stored.updatedAt;

/** Gives `admit(row, stored)`, which says whether an item may be saved, and counts it if so. */
async function itemAllowance(store, items, counter) {
  // Each item raised the counter, so below the limit no collection can be full.
  if (counter + items.length <= LIMITS.itemsPerCollection) return () => true;
  const counts = new Map();
  for (const id of new Set(items.map((item) => item.collectionId))) {
    counts.set(id, await store.countItems(id));
  }
  return ({ collectionId, deletedAt }, stored) => {
    const counted = stored?.deletedAt === null && stored.collectionId === collectionId;
    const count = counts.get(collectionId) + Number(deletedAt === null) - Number(counted);
    if (count > LIMITS.itemsPerCollection) return false;
    counts.set(collectionId, count);
    return true;
  };
}

/**
 * Merges checked rows into a store that is held exclusively. Gives the counter before and after,
 * the rows refused, and by kind the stored records that the device's rows lost to.
 */
export async function pushRows(store, { collections, items, progress }) {
  const before = await store.readCounter();
  let counter = before;
  const refused = [];
  const winners = { collections: [], items: [], progress: [] };

  async function merge(kind, rows, current, { wins = isNewer, admit = () => true } = {}) {
    const changed = new Map();
    for (const row of rows) {
      const { id } = row;
      const stored = current.get(id);
      const data = JSON.stringify(packRow(kind, row));
      if (stored && !wins(row, stored.row)) {
        if (stored.data !== data) winners[kind].push(stored);
      } else if (admit(row, stored?.row)) {
        counter += 1;
        const record = { id, seq: counter, data, row };
        current.set(id, record);
        changed.set(id, record);
      } else {
        refused.push({ kind, id, code: 'collectionFull' });
      }
    }
    if (changed.size > 0) await store.save(kind, [...changed.values()]);
  }

  const idsOf = (rows) => rows.map(({ id }) => id);
  const parentIds = [...items, ...progress].map(({ collectionId }) => collectionId);
  const parents = await load(store, 'collections', [...idsOf(collections), ...parentIds]);
  const stageNow = (id) => (parents.has(id) ? stageOf(parents.get(id).row) : 0);

  const ended = idsOf(collections.filter((row) => stageOf(row) > stageNow(row.id)));
  if (ended.length > 0) await store.emptyCollections(ended);
  await merge('collections', collections, parents, {
    wins: (row, stored) => (stageOf(row) - stageOf(stored) || isNewer(row, stored)) > 0,
  });

  // A row whose collection is gone loses to that collection's row.
  const withLiveParent = (kind, rows) =>
    rows.filter(({ id, collectionId, generation = 0 }) => {
      const lead = stageOf({ generation, deletedAt: null }) - stageNow(collectionId);
      if (lead < 0) winners.collections.push(parents.get(collectionId));
      if (lead > 0) refused.push({ kind, id, code: 'invalid' });
      return lead === 0;
    });

  const liveItems = withLiveParent('items', items);
  await merge('items', liveItems, await load(store, 'items', idsOf(liveItems)), {
    admit: await itemAllowance(store, liveItems, counter),
  });
  const liveProgress = withLiveParent('progress', progress);
  await merge('progress', liveProgress, await load(store, 'progress', idsOf(liveProgress)));

  if (counter > before) await store.saveCounter(counter);
  return { before, after: counter, refused, winners };
}
