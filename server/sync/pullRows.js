import { LIMITS } from '../../src/rules/limits.js';
import { SYNC_KINDS } from '../../src/rules/sync/syncRows.js';

/**
 * The next page of records with `after < seq <= upTo`, by kind, and the cursor that it reaches.
 * It needs no transaction: whatever changes meanwhile moves past `upTo`, into a later pull.
 */
export async function pullRows(store, { after, upTo }) {
  const records = { collections: [], items: [], progress: [] };
  if (after === upTo) return { records, cursor: upTo };

  const limit = LIMITS.syncPageRows;
  let cursor = upTo;
  let seqs = [];
  for (const kind of SYNC_KINDS) {
    records[kind] = await store.changed(kind, { after, upTo: cursor, limit });
    seqs = [...seqs, ...records[kind].map(({ seq }) => seq)].sort((a, b) => a - b);
    if (seqs.length >= limit) cursor = seqs[limit - 1];
  }
  for (const kind of SYNC_KINDS) records[kind] = records[kind].filter(({ seq }) => seq <= cursor);

  // A collection that changed later than its rows comes along early, so that the device can show
  // them at once and knows which generation they belong to.
  const parentIds = new Set([...records.items, ...records.progress].map((r) => r.collectionId));
  if (parentIds.size > 0) {
    const parents = await store.find('collections', [...parentIds]);
    records.collections.push(...parents.filter(({ seq }) => seq > cursor));
  }

  // An item's box comes with it, or an answer given in the middle of a long sync would start from 0.
  if (records.items.length > 0 && cursor < upTo) {
    const boxes = await store.find(
      'progress',
      records.items.map(({ id }) => id),
    );
    records.progress.push(...boxes.filter(({ seq }) => seq > cursor));
  }

  return { records, cursor };
}
