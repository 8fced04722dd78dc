import { LIMITS } from '../rules/limits.js';
import { insertCollection } from './collections.js';
import { selectItems, upsertItems } from './itemRows.js';

/** The collection called `title` that has `room` for more items, made if need be. */
export async function findHome(sql, scope, title, room) {
  const existing = await sql.first(
    `SELECT c.id, coalesce(max(position), 0) AS last FROM collections c
    LEFT JOIN items ON items.owner_id = c.owner_id AND collection_id = c.id
    WHERE c.owner_id = ? AND title = ? AND source = 'own' AND c.deleted_at IS NULL
    GROUP BY c.id HAVING count(items.id) <= ?`,
    [scope.ownerId, title, LIMITS.itemsPerCollection - room],
  );
  return existing ?? { id: await insertCollection(sql, scope, { title }), last: 0 };
}

/**
 * Before a collection that another device deleted is emptied, copies the items that the server has
 * not had, with their progress, to the collection called `title`. The copies have new ids, so an
 * item never changes collection and the deletion cannot reach them on any device.
 */
export async function recoverItems(sql, scope, collectionId, title) {
  const { ownerId, clock, newId } = scope;
  const items = await selectItems(
    sql,
    `WHERE owner_id = ? AND collection_id = ? AND deleted_at IS NULL AND sync_state != 'synced'
      AND resent_stamp IS NOT updated_at ORDER BY position, id`,
    [ownerId, collectionId],
  );
  if (items.length === 0) return;

  const home = await findHome(sql, scope, title, items.length);
  const updatedAt = clock.corrected();
  const copies = items.map((item, index) => {
    const position = home.last + index + 1;
    return { ...item, id: newId(), collectionId: home.id, position, updatedAt };
  });
  const newIds = Object.fromEntries(items.map(({ id }, index) => [id, copies[index].id]));
  await sql.run(
    `UPDATE progress SET item_id = value, collection_id = ?, updated_at = ?, sync_state = 'pending'
    FROM json_each(?) WHERE owner_id = ? AND item_id = key`,
    [home.id, updatedAt, JSON.stringify(newIds), ownerId],
  );
  await upsertItems(sql, ownerId, copies, 'pending');
}
