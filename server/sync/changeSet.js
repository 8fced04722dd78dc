import { packRow, unpackRow } from '../../src/rules/sync/syncRows.js';
import { byKind, SYNC_KINDS } from '../../src/rules/sync/tables.js';
import { createAllowance } from './allowance.js';
import { nextMark } from './ledger.js';

export const rowOf = (kind, { data }) => unpackRow(kind, JSON.parse(data));

export const dataOf = (kind, row) => JSON.stringify(packRow(kind, row));

/** Gathers changes to a store that is held exclusively, whose ledger stands at `before`. */
export function createChangeSet(store, before, limits) {
  const allowance = createAllowance(JSON.parse(before.counts), limits);
  const known = byKind(() => new Map());
  const changed = byKind(() => new Map());
  const texts = new Map();

  // A row that is saved and also sent back is written out once.
  function textOf(kind, row) {
    if (!texts.has(row)) texts.set(row, dataOf(kind, row));
    return texts.get(row);
  }

  return {
    allowance,
    textOf,
    get: (kind, id) => known[kind].get(id),
    changedRows: (kind) => [...changed[kind].values()],

    /** Makes stored rows known to `get`. It takes lists of ids by kind, and comes before any `put`. */
    async load(wanted) {
      for (const record of await store.find(wanted)) {
        known[record.kind].set(record.id, rowOf(record.kind, record));
      }
    },

    put(kind, row) {
      allowance.count(kind, row, known[kind].get(row.id));
      known[kind].set(row.id, row);
      changed[kind].set(row.id, row);
    },

    remove(kind, rows) {
      for (const row of rows) allowance.count(kind, undefined, row);
      store.remove(
        kind,
        rows.map(({ id }) => id),
      );
    },

    /** Gives the ledger as it then stands. */
    save() {
      const after = { ...before, counts: JSON.stringify(allowance.counts) };
      const kinds = SYNC_KINDS.filter((kind) => changed[kind].size > 0);
      if (kinds.length === 0 && after.counts === before.counts) return before;
      for (const kind of kinds) {
        const counter = kind === 'answers' ? 'answerCounter' : 'counter';
        const toRecord = (row) => ({ id: row.id, seq: ++after[counter], data: textOf(kind, row) });
        store.save(kind, [...changed[kind].values()].map(toRecord));
      }
      const itemCounts = allowance.changedItemCounts();
      if (itemCounts.length > 0) store.saveItemCounts(itemCounts);
      after.mark = nextMark(before.mark);
      store.saveLedger(after, before);
      return after;
    },
  };
}
