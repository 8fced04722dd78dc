import { sql } from 'kysely';
import { SYNC_FIELDS } from '../../src/rules/sync/syncRows.js';

/** The columns that repeat a field of the row for queries, with their types. */
const QUERIED_COLUMNS = {
  preferences: {},
  collections: { deletedAt: 'BIGINT' },
  items: { collectionId: 'TEXT', mediaId: 'TEXT', deletedAt: 'BIGINT' },
  progress: { collectionId: 'TEXT', generation: 'INTEGER' },
  answers: { collectionId: 'TEXT', generation: 'INTEGER', itemId: 'TEXT' },
};

const queriedColumns = (kind) =>
  Object.entries(QUERIED_COLUMNS[kind]).map(([field, type]) => [
    field.replace(/[A-Z]/g, '_$&').toLowerCase(),
    `CAST(value ->> ${SYNC_FIELDS[kind].indexOf(field)} AS ${type})`,
  ]);

/**
 * The records cross as one JSON value, which is quicker than binding each field. It is an object,
 * by `seq`, because that is the form that json_each reads on both engines.
 */
export function saveRecords(db, userId, kind, records) {
  const columns = {
    seq: 'CAST(key AS BIGINT)',
    data: 'CAST(value AS TEXT)',
    ...Object.fromEntries(queriedColumns(kind)),
  };
  const names = Object.keys(columns);
  const list = (parts) => sql.raw(parts.join(', '));
  const json = `{${records.map(({ seq, data }) => `"${seq}":${data}`)}}`;
  // Unless it is materialized, SQLite writes a row's text out again for every column.
  return sql`
    WITH incoming AS MATERIALIZED (SELECT key, value FROM json_each(${json}))
    INSERT INTO ${sql.table(kind)} (user_id, id, ${list(names)})
    SELECT ${userId}, ${list(['value ->> 0', ...Object.values(columns)])} FROM incoming WHERE true
    ON CONFLICT (user_id, id) DO UPDATE SET ${list(names.map((name) => `${name} = excluded.${name}`))}
  `.execute(db);
}
