import { sql } from 'kysely';
import { SYNC_FIELDS } from '../../src/rules/sync/syncRows.js';

/** The columns that repeat a part of the row for queries, as SQL over its `field`s. */
const QUERIED_COLUMNS = {
  collections: (field) => ({ deleted_at: `CAST(${field('deletedAt')} AS BIGINT)` }),
  items: (field) => ({
    collection_id: field('collectionId'),
    media_id: field('mediaId'),
    deleted_at: `CAST(${field('deletedAt')} AS BIGINT)`,
  }),
  progress: (field) => ({ collection_id: field('collectionId') }),
};

/**
 * The records cross as one JSON value, which is quicker than binding each field. It is an object,
 * by `seq`, because that is the form that json_each reads on both engines.
 */
export function saveRecords(db, userId, kind, records) {
  const field = (name) => `value ->> ${SYNC_FIELDS[kind].indexOf(name)}`;
  const columns = {
    seq: 'CAST(key AS BIGINT)',
    data: 'CAST(value AS TEXT)',
    ...QUERIED_COLUMNS[kind](field),
  };
  const names = Object.keys(columns);
  const list = (parts) => sql.raw(parts.join(', '));
  const json = `{${records.map(({ seq, data }) => `"${seq}":${data}`)}}`;
  // Unless it is materialized, SQLite writes a row's text out again for every column.
  return sql`
    WITH incoming AS MATERIALIZED (SELECT key, value FROM json_each(${json}))
    INSERT INTO ${sql.table(kind)} (user_id, id, ${list(names)})
    SELECT ${userId}, ${list([field('id'), ...Object.values(columns)])} FROM incoming WHERE true
    ON CONFLICT (user_id, id) DO UPDATE SET ${list(names.map((name) => `${name} = excluded.${name}`))}
  `.execute(db);
}
