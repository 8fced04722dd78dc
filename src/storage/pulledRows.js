import { courseIdOf, generationToAdd, stageOf, unpackRow } from '../rules/sync/syncRows.js';
import { upsertItems } from './itemRows.js';
import { recoverItems } from './recoverItems.js';
import { readPosition } from './syncQueue.js';
import { emptyCollection, findCollections } from './syncTables.js';

const unpackAll = (reply, kind) => (reply[kind] ?? []).map((values) => unpackRow(kind, values));

// A device that has fetched a course has a fresher title and plan for it than the synced row.
const saveCollection = (sql, ownerId, row) =>
  sql.run(
    `INSERT INTO collections (owner_id, id, title, description, premium, source, course_id,
      generation, created_at, updated_at, deleted_at, sync_state)
    VALUES ($owner, $id, $title, $description, $premium, iif($course IS NULL, 'own', 'course'),
      $course, $generation, $created, $updated, $deleted, 'synced')
    ON CONFLICT DO UPDATE SET generation = $generation, created_at = $created,
      updated_at = $updated, deleted_at = $deleted, sync_state = 'synced',
      title = iif(course_version IS NULL, $title, title),
      description = iif(course_version IS NULL, $description, description),
      premium = iif(course_version IS NULL, $premium, premium)`,
    {
      $owner: ownerId,
      $id: row.id,
      $title: row.title,
      $description: row.description,
      $premium: Number(row.premium),
      $course: courseIdOf(row.id),
      $generation: row.generation,
      $created: row.createdAt,
      $updated: row.updatedAt,
      $deleted: row.deletedAt,
    },
  );

/** Whether this device added a course after a removal elsewhere of which it had not yet heard. */
const wasAddedAfter = (local, row, isFirstSync) =>
  courseIdOf(row.id) !== null &&
  local.deletedAt === null &&
  local.syncState !== 'synced' &&
  local.resentStamp !== local.updatedAt &&
  // Until its first sync a device's clock is unchecked, and its add is taken to be the later.
  (isFirstSync || local.updatedAt > row.updatedAt);

async function addAgain(sql, ownerId, row) {
  await sql.run(
    `UPDATE collections SET generation = ?, updated_at = updated_at + 1, sync_state = 'pending'
    WHERE owner_id = ? AND id = ?`,
    [generationToAdd(row), ownerId, row.id],
  );
  await sql.run(
    "UPDATE progress SET sync_state = 'pending' WHERE owner_id = ? AND collection_id = ?",
    [ownerId, row.id],
  );
}

/**
 * Applies the reply's deletions of collections, which outrank pending edits. It comes before the
 * pushed page is settled, while the items that the server turned away still count as unsent.
 */
export async function applyDeletions(sql, scope, reply, recoveredTitle) {
  const { ownerId } = scope;
  const rows = unpackAll(reply, 'collections').filter((row) => stageOf(row) > 0);
  if (rows.length === 0) return;
  const known = await findCollections(
    sql,
    ownerId,
    rows.map(({ id }) => id),
  );
  const { epoch } = await readPosition(sql, ownerId);
  for (const row of rows) {
    const local = known.get(row.id);
    if (local && stageOf(row) <= stageOf(local)) continue;
    if (local && wasAddedAfter(local, row, epoch === null)) {
      await addAgain(sql, ownerId, row);
      continue;
    }
    await recoverItems(sql, scope, row.id, recoveredTitle);
    await emptyCollection(sql, ownerId, row.id);
    await sql.run('DELETE FROM collections WHERE owner_id = ? AND id = ?', [ownerId, row.id]);
    await saveCollection(sql, ownerId, row);
  }
}

const saveProgress = (sql, ownerId, rows) =>
  sql.run(
    `WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
    INSERT INTO progress (owner_id, sync_state, item_id, collection_id, updated_at,
      box, correct_count, wrong_count, last_seen_at, due_at)
    SELECT ?, 'synced', value ->> 'id', value ->> 'collectionId', value ->> 'updatedAt',
      value ->> 'box', value ->> 'correctCount', value ->> 'wrongCount',
      value ->> 'lastSeenAt', value ->> 'dueAt'
    FROM incoming WHERE true
    ON CONFLICT DO UPDATE SET updated_at = excluded.updated_at, box = excluded.box,
      correct_count = excluded.correct_count, wrong_count = excluded.wrong_count,
      last_seen_at = excluded.last_seen_at, due_at = excluded.due_at
    WHERE sync_state = 'synced'`,
    [JSON.stringify(rows), ownerId],
  );

/** Saves the reply's rows, except over pending ones and into collections deleted on this device. */
export async function applyRows(sql, ownerId, reply) {
  const collections = unpackAll(reply, 'collections');
  const items = unpackAll(reply, 'items');
  const progress = unpackAll(reply, 'progress');
  const ids = [...collections, ...items, ...progress].map((row) => row.collectionId ?? row.id);
  if (ids.length === 0) return;
  const known = await findCollections(sql, ownerId, ids);

  for (const row of collections) {
    const local = known.get(row.id);
    if (!local || local.syncState === 'synced') await saveCollection(sql, ownerId, row);
  }

  function belongs({ collectionId, generation = 0 }) {
    const parent = known.get(collectionId);
    return !parent || (parent.deletedAt === null && parent.generation === generation);
  }
  await upsertItems(sql, ownerId, items.filter(belongs), 'synced');
  if (progress.length > 0) await saveProgress(sql, ownerId, progress.filter(belongs));
}
