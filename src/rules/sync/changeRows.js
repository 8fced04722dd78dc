import { z } from 'zod';
import { requireValid } from '../validation.js';
import { BLANK_ROWS, stageOf } from './syncRows.js';
import { forEachTable, SYNCED_TABLES } from './tables.js';

// A field that still has the value which its row was made with has no stamp.

/** By kind, the name of the stamp that each editable field merges by. */
export const STAMP_NAMES = forEachTable(
  (fields) =>
    new Map(
      fields
        .filter((field) => field.isEdited)
        .map(({ name, movesWith = name }) => [name, movesWith]),
    ),
);

const EMPTIED = forEachTable((fields) =>
  Object.fromEntries(
    fields.filter((field) => !field.isKept).map(({ name, blank }) => [name, blank]),
  ),
);

const changeChecks = {};

const isReversible = (kind) => SYNCED_TABLES[kind].deletion === 'reversible';

export const newRow = (kind, values, stamp) => ({
  ...BLANK_ROWS[kind],
  ...values,
  updatedAt: stamp,
});

/** The editable fields among `changes`, cleaned. A bad value is refused as `invalid`. */
export function checkChanges(kind, changes) {
  const names = Object.keys(changes).filter(
    (name) => STAMP_NAMES[kind].has(name) && changes[name] !== undefined,
  );
  const { fields } = SYNCED_TABLES[kind];
  const schema = (changeChecks[[kind, names]] ??= z.object(
    Object.fromEntries(names.map((name) => [name, fields[name].check()])),
  ));
  return requireValid(schema, changes);
}

/** Stamps those of `changes` that differ from the row. If none does, it gives the same row. */
export function editedRow(kind, row, changes, stamp) {
  let edited = row;
  for (const [name, value] of Object.entries(checkChanges(kind, changes))) {
    if (JSON.stringify(value) === JSON.stringify(row[name])) continue;
    const stamps = { ...edited.stamps, [STAMP_NAMES[kind].get(name)]: stamp };
    edited = { ...edited, [name]: value, stamps, updatedAt: Math.max(stamp, row.updatedAt) };
  }
  return edited;
}

/** Says that the row is wanted as of `stamp`, which undoes an earlier deletion on any device. */
export const affirmedRow = (row, stamp) => ({
  ...row,
  deletedAt: null,
  stamps: { ...row.stamps, deletedAt: stamp },
  updatedAt: stamp,
});

/** What is left of a row that has its `deletedAt`. */
export function emptiedRow(kind, row) {
  const stamps = isReversible(kind) && {
    stamps: { deletedAt: row.stamps.deletedAt ?? row.updatedAt },
  };
  return { ...row, ...EMPTIED[kind], ...stamps };
}

export const deletedRow = (kind, row, stamp) =>
  emptiedRow(kind, { ...row, stamps: {}, deletedAt: stamp, updatedAt: stamp });

/**
 * Joins two copies of a row, field by field. Only a strictly newer stamp wins, and where `incoming`
 * wins nothing the result is `stored` itself.
 */
export function mergeRows(kind, stored, incoming) {
  const lead = isReversible(kind) ? 0 : stageOf(incoming) - stageOf(stored);
  if (lead !== 0) return lead > 0 ? incoming : stored;

  const newer = Object.entries(incoming.stamps ?? {}).filter(
    ([name, stamp]) => stamp > (stored.stamps[name] ?? 0),
  );
  const won = Object.fromEntries(newer);
  // A deleted copy has no fields to offer, so one copy stands whole.
  if ([stored, incoming].some(({ deletedAt = null }) => deletedAt !== null)) {
    return 'deletedAt' in won ? incoming : stored;
  }
  if (newer.length === 0) return stored;

  const updatedAt = Math.max(stored.updatedAt, incoming.updatedAt);
  const merged = { ...stored, stamps: { ...stored.stamps, ...won }, updatedAt };
  for (const [name, stampName] of STAMP_NAMES[kind]) {
    if (stampName in won) merged[name] = incoming[name];
  }
  return merged;
}
