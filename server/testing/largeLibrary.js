import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { LIMITS } from '../../src/rules/limits.js';
import { packRow } from '../../src/rules/sync/syncRows.js';
import { connectToDatabase } from '../database/openDatabase.js';
import { collectionRow, syncBody } from './fixtures.js';

const ROWS = {
  items: (id, n) => ({
    id,
    position: n,
    prompt: `parola ${n}`,
    answer: `word ${n}`,
    promptLang: 'it',
    answerLang: 'en',
  }),
  answers: (itemId) => ({
    id: `to-${itemId}`,
    itemId,
    answeredAt: 1,
    mode: 'multiple',
    outcome: 'right',
  }),
};

/** A device without a database, for moving many rows quickly. */
export function bulkDevice(user) {
  let position;

  async function sync(rows) {
    const { status, body } = await user.call('POST', '/api/sync', syncBody(rows, position));
    assert.deepEqual([status, body.refused], [200, undefined]);
    position = body.position ?? position;
    return body;
  }

  return {
    /** Pushes `count` items, or an answer to each of them. */
    async push(kind, collectionId, count, changes) {
      const shared = { collectionId, generation: 0, updatedAt: 1, ...changes };
      const rowAt = (_, n) =>
        packRow(kind, { ...shared, ...ROWS[kind](`${collectionId}-${n}`, n) });
      const rows = Array.from({ length: count }, rowAt);
      while (rows.length > 0) await sync({ [kind]: rows.splice(0, LIMITS.syncPageRows) });
    },

    /** Gives the rows of one kind among all that were waiting. */
    async pull(kind) {
      const { rows, waiting } = await sync();
      return [...(rows?.[kind] ?? []), ...(waiting ? await this.pull(kind) : [])];
    },

    deleteCollection: (id) => sync({ collections: [collectionRow(id, { deletedAt: 1 })] }),
  };
}

/** How many rows and index entries PostgreSQL has read. A connection reports them as it closes. */
export async function countRowsRead(storage) {
  const db = await connectToDatabase(storage);
  await sql`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid != pg_backend_pid()`.execute(db);
  const { rows } = await sql`SELECT (SELECT sum(seq_tup_read) FROM pg_stat_user_tables) +
    (SELECT sum(idx_tup_read) FROM pg_stat_user_indexes) AS count`.execute(db);
  await db.destroy();
  return rows[0].count;
}
