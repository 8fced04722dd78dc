import { generationToAdd, stageOf } from '../rules/sync/syncRows.js';
import { emptyCollection, lastStudyTime } from './collections.js';
import { replayItems } from './history.js';
import { withCourseDetails } from './pulledRows.js';
import { recoverItems } from './recoverItems.js';
import { byId, findRows, saveRows } from './rows.js';

// What a device does when it hears that a collection was deleted, or a course removed and added again.

const WITHIN = 'owner_id = $owner AND collection_id = $id';

/** Those pulled rows that are at a later stage than this device's, each as `{ row, local }`. */
export async function findEndings(sql, ownerId, pulled) {
  const rows = pulled.filter((row) => stageOf(row) > 0);
  if (rows.length === 0) return [];
  const known = byId(await findRows(sql, ownerId, 'collections', [...byId(rows).keys()]));
  return rows
    .map((row) => ({ row, local: known.get(row.id) }))
    .filter(({ row, local }) => !local || stageOf(row) > stageOf(local));
}

/** The server has dropped the course's history, so all of it after `from` is pushed again. */
async function carryHistoryOver(sql, ownerId, id, from) {
  const within = { $owner: ownerId, $id: id };
  const values = { ...within, $from: from };
  await sql.run(
    `DELETE FROM answers WHERE ${WITHIN} AND coalesce(answered_at, deleted_at) <= $from`,
    values,
  );
  for (const [stamp, blank] of [
    ['start', 'start = NULL'],
    ['setAside', 'set_aside = 0'],
  ]) {
    await sql.run(
      `UPDATE progress SET ${blank}, stamps = json_remove(stamps, '$.${stamp}')
      WHERE ${WITHIN} AND stamps ->> '${stamp}' <= $from`,
      values,
    );
  }
  await sql.run(`UPDATE answers SET sync_state = 'pending', is_unsent = 1 WHERE ${WITHIN}`, within);
  const items = await sql.all(
    `UPDATE progress SET sync_state = 'pending', summary = NULL WHERE ${WITHIN}
    RETURNING id, collection_id AS collectionId`,
    within,
  );
  await replayItems(sql, ownerId, items);
}

/** Keeps a course that is back on the server, or that was added or studied here since its removal. */
async function keepCourse(sql, { ownerId, clock }, { row, local }, isFirstSync) {
  const removedAt = row.deletedAt ?? row.historyFrom;
  // Until its first sync a device's clock is unchecked, and its add is taken to be the later.
  const wasAddedSince = local.isUnsent && (isFirstSync || local.createdAt > removedAt);
  if (row.deletedAt === null) {
    await saveRows(sql, ownerId, 'collections', [withCourseDetails(row, local)], 'synced');
    await carryHistoryOver(sql, ownerId, row.id, wasAddedSince ? 0 : removedAt);
    return true;
  }
  if (!wasAddedSince && (await lastStudyTime(sql, ownerId, row.id)) <= removedAt) return false;
  const updatedAt = clock.stampAfter(local.updatedAt);
  const addedAgain = { ...local, generation: generationToAdd(row), updatedAt };
  await saveRows(sql, ownerId, 'collections', [addedAgain], 'pending');
  await carryHistoryOver(sql, ownerId, row.id, 0);
  return true;
}

export async function applyEndings(sql, scope, endings, { isFirstSync, recoveredTitle }) {
  const ended = [];
  for (const ending of endings) {
    const isLiveCourse = ending.local?.source === 'course' && ending.local.deletedAt === null;
    if (!isLiveCourse || !(await keepCourse(sql, scope, ending, isFirstSync)))
      ended.push(ending.row);
  }
  // All are marked first, so that no item is recovered into a collection that is about to go.
  await saveRows(sql, scope.ownerId, 'collections', ended, 'synced');
  for (const { id } of ended) {
    await recoverItems(sql, scope, id, recoveredTitle);
    await emptyCollection(sql, scope.ownerId, id);
  }
}
