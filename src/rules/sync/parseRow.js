import { z } from 'zod';
import { emptiedRow, STAMP_NAMES } from './changeRows.js';
import { SYNC_FIELDS, unpackRow } from './syncRows.js';
import { forEachTable } from './tables.js';

const PARSERS = forEachTable((fields, { kind, deletion, isSound = () => true }) => {
  const stampNames = new Set(STAMP_NAMES[kind].values());
  if (deletion === 'reversible') stampNames.add('deletedAt');
  const stamps = z.record(z.string(), z.int().min(0));
  const tupleOf = (checkOf) =>
    z.compile(z.tuple(fields.map((field) => (field.name === 'stamps' ? stamps : checkOf(field)))));
  const live = tupleOf(({ check }) => check());
  const deleted = tupleOf(({ check, isKept }) => (isKept ? check() : z.unknown()));
  const deletedAtIndex = SYNC_FIELDS[kind].indexOf('deletedAt');

  const hasSoundStamps = (row) =>
    Object.entries(row.stamps ?? {}).every(
      ([name, stamp]) => stampNames.has(name) && stamp <= row.updatedAt,
    );

  return (values) => {
    const isDeleted = deletion && values[deletedAtIndex] !== null;
    const { data } = (isDeleted ? deleted : live).safeParse(values);
    if (!data) return null;
    const row = isDeleted ? emptiedRow(kind, unpackRow(kind, data)) : unpackRow(kind, data);
    return hasSoundStamps(row) && isSound(row) ? row : null;
  };
});

/** A packed row as a clean object, or null if it breaks a rule. A deleted row loses its content. */
export const parseRow = (kind, values) =>
  Array.isArray(values) && values.length === SYNC_FIELDS[kind].length
    ? PARSERS[kind](values)
    : null;
