import { NEVER_SEEN, progressAfterAnswer } from '../rules/study/leitner.js';

export function progressRepository(scope) {
  const { ownerId, clock, editedState, read } = scope;
  const write = (work) => scope.write(work, { origin: 'local', topic: 'progress' });

  async function find(sql, itemId) {
    const row = await sql.first(
      `SELECT box, correct_count AS correctCount, wrong_count AS wrongCount,
        last_seen_at AS lastSeenAt, due_at AS dueAt
      FROM progress WHERE owner_id = ? AND item_id = ?`,
      [ownerId, itemId],
    );
    return row ?? NEVER_SEEN;
  }

  // Selecting from items writes nothing for an item that sync deleted during the session.
  const save = (sql, itemId, { box, correctCount, wrongCount, lastSeenAt, dueAt }) =>
    sql.run(
      `INSERT INTO progress (owner_id, item_id, collection_id,
        box, correct_count, wrong_count, last_seen_at, due_at, updated_at, sync_state)
      SELECT owner_id, id, collection_id, ?, ?, ?, ?, ?, ?, ?
      FROM items WHERE owner_id = ? AND id = ? AND deleted_at IS NULL
      ON CONFLICT DO UPDATE SET box = excluded.box, correct_count = excluded.correct_count,
        wrong_count = excluded.wrong_count, last_seen_at = excluded.last_seen_at,
        due_at = excluded.due_at, sync_state = excluded.sync_state,
        updated_at = max(excluded.updated_at, progress.updated_at + 1)`,
      [box, correctCount, wrongCount, lastSeenAt, dueAt, clock.corrected(), editedState].concat([
        ownerId,
        itemId,
      ]),
    );

  return {
    get: (itemId) => read((sql) => find(sql, itemId)),

    /** Moves the item's box in one transaction, and gives its progress `before` and `after`. */
    recordAnswer: (itemId, correct) =>
      write(async (sql) => {
        const before = await find(sql, itemId);
        const after = progressAfterAnswer(before, correct, clock.corrected());
        await save(sql, itemId, after);
        return { before, after };
      }),

    /**
     * Writes earlier values under a new stamp, so that the undo wins on other devices too. An answer
     * that another device has given since `unlessChangedFrom` stands.
     */
    restore: (itemId, progress, { unlessChangedFrom: expected } = {}) =>
      write(async (sql) => {
        if (expected && (await find(sql, itemId)).lastSeenAt !== expected.lastSeenAt) return;
        await save(sql, itemId, progress);
      }),
  };
}
