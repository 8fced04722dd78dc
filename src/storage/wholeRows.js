import { mergeRows } from '../rules/sync/changeRows.js';
import { COURSE_PREFIX } from '../rules/sync/tables.js';
import { answeredItem, replayItems } from './history.js';
import { BATCH_ROWS, byId, findRows, saveRows, selectPackedRows } from './rows.js';

/** Every synced row of a library, for a backup, and the way back in. */
export function wholeRowRepository({ ownerId, editedState, read, write }) {
  return {
    /** The next packed rows by id, deleted ones included. A course's items are not among them. */
    page: (kind, afterId = '') =>
      read(async (sql) => {
        const isOwn = kind === 'items' ? `collection_id NOT GLOB '${COURSE_PREFIX}*'` : 'true';
        const clauses = `WHERE owner_id = ? AND id > ? AND ${isOwn} ORDER BY id LIMIT ${BATCH_ROWS}`;
        return JSON.parse(await selectPackedRows(sql, kind, clauses, [ownerId, afterId]));
      }),

    /**
     * Merges rows that have passed parseRow, as sync would, and queues those that changed anything.
     * The caller leaves out the children of a collection that is gone.
     */
    merge: (kind, rows) =>
      write(async (sql) => {
        const stored = byId(await findRows(sql, ownerId, kind, [...byId(rows).keys()]));
        const changed = rows.flatMap((row) => {
          if (!stored.has(row.id)) return { ...row, isUnsent: true };
          const local = { generation: row.generation, ...stored.get(row.id) };
          const merged = mergeRows(kind, local, row);
          if (merged === local) return [];
          // A push that is on its way must not take the merged row off the queue.
          return {
            ...local,
            ...merged,
            updatedAt: Math.max(merged.updatedAt, local.updatedAt + 1),
          };
        });
        await saveRows(sql, ownerId, kind, changed, editedState);
        if (kind === 'progress') await replayItems(sql, ownerId, changed);
        if (kind === 'answers') await replayItems(sql, ownerId, changed.map(answeredItem));
      }),
  };
}
