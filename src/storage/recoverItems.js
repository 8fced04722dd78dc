import { LIMITS } from '../rules/limits.js';
import { insertCollection } from './collections.js';
import { answersOf, replayItems } from './history.js';
import { IN_COLLECTION, selectItems } from './itemRows.js';
import { findRows, saveRows } from './rows.js';

/** The collection of recovered items that has `room` for more, made under `title` if need be. */
export async function findHome(sql, scope, title, room) {
  const existing = await sql.first(
    `SELECT c.id, coalesce(max(position), 0) AS last FROM collections c
    LEFT JOIN items ON items.owner_id = c.owner_id AND collection_id = c.id
    WHERE c.owner_id = ? AND is_recovered AND c.deleted_at IS NULL
    GROUP BY c.id HAVING count(items.id) <= ?`,
    [scope.ownerId, LIMITS.itemsPerCollection - room],
  );
  if (existing) return existing;
  return { id: await insertCollection(sql, scope, { title }, { isRecovered: true }), last: 0 };
}

/**
 * Before a collection that another device deleted is emptied, copies the items that the server has
 * not had, with their history, to the recovered ones. The copies have new ids, so a row never
 * changes collection and the deletion cannot reach them on any device.
 */
export async function recoverItems(sql, scope, collectionId, title) {
  const { ownerId, clock, newId } = scope;
  const clauses = `${IN_COLLECTION} AND is_unsent ORDER BY position, id`;
  const items = await selectItems(sql, clauses, [ownerId, collectionId]);
  if (items.length === 0) return;

  const home = await findHome(sql, scope, title, items.length);
  const newIds = new Map(items.map(({ id }) => [id, newId()]));
  async function saveCopies(kind, rows, changesTo) {
    const moved = { collectionId: home.id, isUnsent: true };
    const copies = rows.map((row, index) => ({ ...row, ...moved, ...changesTo(row, index) }));
    await saveRows(sql, ownerId, kind, copies, 'pending');
    return copies;
  }

  const answers = await answersOf(sql, ownerId, [...newIds.keys()]);
  await saveCopies('answers', answers, ({ itemId }) => ({
    id: newId(),
    itemId: newIds.get(itemId),
  }));
  const progress = await findRows(sql, ownerId, 'progress', [...newIds.keys()]);
  const unsummarised = ({ id }) => ({ id: newIds.get(id), summary: null });
  await replayItems(sql, ownerId, await saveCopies('progress', progress, unsummarised));
  await saveCopies('items', items, ({ id }, index) => ({
    id: newIds.get(id),
    position: home.last + index + 1,
    updatedAt: clock.corrected(),
    stamps: {},
  }));
}
