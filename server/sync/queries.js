import { sql } from 'kysely';
import { SYNC_FIELDS } from '../../src/rules/sync/syncRows.js';
import { prepared } from '../database/prepared.js';

// Lists cross as one JSON value, so that a query's text does not depend on their length.

export const readStanding = prepared(
  (db, { userId }) => sql`
    SELECT epoch, counter, answer_counter, mark, counts,
      (SELECT count(*) FROM entitlements WHERE user_id = ${userId}) AS entitlements
    FROM history LEFT JOIN sync_counters ON user_id = ${userId}`,
);

/** Changes nothing if a second server on the same SQLite file has saved the ledger meanwhile. */
export const saveLedger = prepared(
  (db, { userId, counter, answerCounter, mark, counts, markBefore }) => sql`
    INSERT INTO sync_counters (user_id, counter, answer_counter, mark, counts)
    VALUES (${userId}, ${counter}, ${answerCounter}, ${mark}, ${counts})
    ON CONFLICT (user_id) DO UPDATE SET counter = excluded.counter,
      answer_counter = excluded.answer_counter, mark = excluded.mark, counts = excluded.counts
    WHERE sync_counters.mark IS NOT DISTINCT FROM ${markBefore}`,
);

export const saveMark = prepared(
  (db, { userId, slot, mark }) => sql`
    INSERT INTO sync_marks (user_id, slot, mark) VALUES (${userId}, ${slot}, ${mark})
    ON CONFLICT (user_id, slot) DO UPDATE SET mark = excluded.mark`,
);

/**
 * The rows of `table` that meet a `condition` on each `wanted.value` of a list, as `found`. Given an
 * IN list, PostgreSQL reads all of an account's rows whenever its statistics say that they are few.
 */
const lookUp = ({ engine }, table, list, condition) =>
  engine === 'sqlite'
    ? sql`json_each(${list}) wanted CROSS JOIN ${sql.table(table)} found ON ${condition}`
    : sql`json_array_elements_text(${list}) wanted,
        LATERAL (SELECT ctid, * FROM ${sql.table(table)} found WHERE ${condition} OFFSET 0) found`;

const withIds = (db, table, userId, ids) =>
  lookUp(db, table, ids, sql`user_id = ${userId} AND found.id = wanted.value`);

/** One prepared query for each list of tables that it is asked for. */
function forTables(build) {
  const made = {};
  return (...tables) => (made[tables] ??= prepared((db, values) => build(db, values, ...tables)));
}

/** Takes a list of ids under each kind's name. */
export const findRecords = forTables((db, values, ...kinds) => {
  const select = (kind) => sql`SELECT ${sql.lit(kind)} AS kind, found.id, seq, data
    FROM ${withIds(db, kind, values.userId, values[kind])}`;
  return sql.join(kinds.map(select), sql` UNION ALL `);
});

export const removeRows = forTables((db, { userId, ids }, table) => {
  const found = withIds(db, table, userId, ids);
  const isFound =
    db.engine === 'sqlite'
      ? sql`rowid IN (SELECT found.rowid FROM ${found})`
      : sql`ctid = ANY (ARRAY (SELECT found.ctid FROM ${found}))`;
  return sql`DELETE FROM ${sql.table(table)} WHERE ${isFound}`;
});

export const findItemCounts = prepared(
  (db, { userId, ids }) =>
    sql`SELECT found.id, count FROM ${withIds(db, 'itemCounts', userId, ids)}`,
);

export const saveItemCounts = prepared(
  (db, { userId, counts }) => sql`
    INSERT INTO item_counts (user_id, id, count)
    SELECT ${userId}, key, CAST(CAST(value AS TEXT) AS INTEGER) FROM json_each(${counts}) WHERE true
    ON CONFLICT (user_id, id) DO UPDATE SET count = excluded.count`,
);

export const findAnswers = prepared((db, { userId, collectionId, itemIds }) => {
  const isWanted = sql`user_id = ${userId} AND collection_id = ${collectionId} AND item_id = wanted.value`;
  return sql`SELECT found.id, seq, data FROM ${lookUp(db, 'answers', itemIds, isWanted)}`;
});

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

/** `rows` is an object, by `seq`, because that is the form that json_each reads on both engines. */
export const saveRecords = forTables((db, { userId, rows }, kind) => {
  const columns = {
    seq: 'CAST(key AS BIGINT)',
    data: 'CAST(value AS TEXT)',
    ...Object.fromEntries(queriedColumns(kind)),
  };
  const names = Object.keys(columns);
  const list = (parts) => sql.raw(parts.join(', '));
  // Unless it is materialized, SQLite writes a row's text out again for every column.
  return sql`
      WITH incoming AS MATERIALIZED (SELECT key, value FROM json_each(${rows}))
      INSERT INTO ${sql.table(kind)} (user_id, id, ${list(names)})
      SELECT ${userId}, ${list(['value ->> 0', ...Object.values(columns)])} FROM incoming WHERE true
      ON CONFLICT (user_id, id)
      DO UPDATE SET ${list(names.map((name) => `${name} = excluded.${name}`))}`;
});
