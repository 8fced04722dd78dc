import { afterAnswers } from '../rules/study/history.js';
import { dueTime, NEVER_SEEN } from '../rules/study/leitner.js';
import { MODE_IDS } from '../rules/study/modes.js';
import { deletedRow, editedRow, newRow } from '../rules/sync/changeRows.js';
import { setItemsAside } from './bulkEdits.js';
import { answeredItem, progressRowsOf, replayItems } from './history.js';
import { byId, editRows, findRow, saveRows } from './rows.js';

const progressIn = (row) =>
  Object.fromEntries(Object.keys(NEVER_SEEN).map((name) => [name, row[name]]));

/**
 * Gives items the `start` and `setAside` that they carry from another app, unless they have been
 * studied here.
 */
export async function importProgress(sql, { ownerId, clock, editedState }, items) {
  const imported = byId(items.filter((item) => item.start || item.setAside));
  if (imported.size === 0) return;
  const rows = await progressRowsOf(sql, ownerId, [...imported.values()]);
  const started = rows
    .filter((row) => row.lastSeenAt === null)
    .map((row) => {
      const { start = null, setAside } = imported.get(row.id);
      const stamp = clock.stampAfter(row.updatedAt);
      const marked = row.stamps.setAside ? row : editedRow('progress', row, { setAside }, stamp);
      // Its place among the answers of other devices is the time that it was last seen.
      const place = Math.max(1, Math.min(start?.lastSeenAt ?? 0, stamp));
      const edited = editedRow('progress', marked, { start }, place);
      return { ...edited, ...edited.start, updatedAt: stamp };
    });
  await saveRows(sql, ownerId, 'progress', started, editedState);
}

export function progressRepository(scope) {
  const { ownerId, clock, newId, editedState, read } = scope;
  const write = (work) => scope.write(work, { origin: 'local', topic: 'progress' });

  /** Saves the answer and moves the item's box in one transaction. */
  const record = (itemId, outcome, mode = MODE_IDS[0]) =>
    write(async (sql) => {
      const item = await sql.first(
        `SELECT id, collection_id AS collectionId,
          (SELECT max(updated_at) FROM answers WHERE owner_id = $owner AND item_id = $id) AS lastStamp
        FROM items WHERE owner_id = $owner AND id = $id`,
        { $owner: ownerId, $id: itemId },
      );
      // Sync may have removed the collection during the session.
      if (!item) return { answerId: null, before: NEVER_SEEN, after: NEVER_SEEN };

      const [row] = await progressRowsOf(sql, ownerId, [item]);
      const before = progressIn(row);
      const answeredAt = clock.corrected();
      const stamps = [item.lastStamp, row.summary?.lastStamp, row.stamps.start];
      const stamp = clock.stampAfter(Math.max(answeredAt - 1, ...stamps.filter(Boolean)));
      const given = { id: newId(), itemId, collectionId: item.collectionId, isUnsent: true };
      const facts = { answeredAt, mode, outcome, dueBefore: dueTime(before) };
      const answer = newRow('answers', { ...given, ...facts }, stamp);
      const after = afterAnswers(before, [answer]);
      await saveRows(sql, ownerId, 'answers', [answer], editedState);
      await saveRows(sql, ownerId, 'progress', [{ ...row, ...after }], row.syncState);
      return { answerId: answer.id, before, after };
    });

  return {
    get: (itemId) =>
      read(async (sql) =>
        progressIn((await findRow(sql, ownerId, 'progress', itemId)) ?? NEVER_SEEN),
      ),

    /** These two give the `answerId`, and the item's progress `before` and `after`. */
    recordAnswer: (itemId, correct, mode) => record(itemId, correct ? 'right' : 'wrong', mode),
    markKnown: (itemId, mode) => record(itemId, 'known', mode),

    /** Takes one answer out of its item's history, on every device. The others stand. */
    cancelAnswer: (answerId) =>
      write(async (sql) => {
        const answer = await findRow(sql, ownerId, 'answers', answerId);
        if (answer?.deletedAt !== null) return;
        await editRows(sql, scope, 'answers', [answer], deletedRow.bind(null, 'answers'));
        await replayItems(sql, ownerId, [answeredItem(answer)]);
      }),

    setAside: (itemIds, setAside) => write((sql) => setItemsAside(sql, scope, itemIds, setAside)),
  };
}
