import { packRow, unpackRow } from '../../src/rules/sync/syncRows.js';
import { byKind, SYNC_KINDS } from '../../src/rules/sync/tables.js';
import { createAllowance } from './allowance.js';
import { nextMark } from './ledger.js';

export const rowOf = (kind, { data }) => unpackRow(kind, JSON.parse(data));

export const dataOf = (kind, row) => JSON.stringify(packRow(kind, row));

/** Gathers changes to a store that is held exclusively, and writes them together. */
export async function openChangeSet(store, limits) {
  const before = await store.readLedger();
  const allowance = createAllowance(JSON.parse(before.counts), limits);
  const known = byKind(() => new Map());
  const changed = byKind(() => new Map());

  return {
    before,
    allowance,
    get: (kind, id) => known[kind].get(id),
    changedRows: (kind) => [...changed[kind].values()],

    /** Makes the stored rows with these ids known to `get`. */
    async load(kind, ids) {
      const missing = [...new Set(ids)].filter((id) => !known[kind].has(id));
      if (missing.length === 0) return;
      for (const record of await store.find(kind, missing))
        known[kind].set(record.id, rowOf(kind, record));
    },

    put(kind, row) {
      allowance.count(kind, row, known[kind].get(row.id));
      known[kind].set(row.id, row);
      changed[kind].set(row.id, row);
    },

    async remove(kind, rows) {
      for (const row of rows) allowance.count(kind, undefined, row);
      const ids = rows.map(({ id }) => id);
      // SQLite binds about 32,000 values at most.
      while (ids.length > 0) await store.remove(kind, ids.splice(0, 5000));
    },

    /** Gives the ledger as it then stands. */
    async save() {
      const after = { ...before, counts: JSON.stringify(allowance.counts) };
      const kinds = SYNC_KINDS.filter((kind) => changed[kind].size > 0);
      if (kinds.length === 0 && after.counts === before.counts) return before;
      for (const kind of kinds) {
        const counter = kind === 'answers' ? 'answerCounter' : 'counter';
        const toRecord = (row) => ({ id: row.id, seq: ++after[counter], data: dataOf(kind, row) });
        await store.save(kind, [...changed[kind].values()].map(toRecord));
      }
      const itemCounts = allowance.changedItemCounts();
      if (itemCounts.length > 0) await store.saveItemCounts(itemCounts);
      after.mark = nextMark(before.mark);
      await store.saveLedger(after);
      return after;
    },
  };
}
