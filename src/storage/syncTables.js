export const FROM_SYNC = { origin: 'sync' };

/** Drops what goes with a deleted collection: all but the sessions that await a leaderboard. */
export async function emptyCollection(sql, ownerId, id) {
  for (const table of ['items', 'progress']) {
    await sql.run(`DELETE FROM ${table} WHERE owner_id = ? AND collection_id = ?`, [ownerId, id]);
  }
  await sql.run(
    'DELETE FROM sessions WHERE owner_id = ? AND collection_id = ? AND (submitted OR NOT ranked)',
    [ownerId, id],
  );
}

/** What sync needs to know of those of `ids` that the device has, deleted ones included, by id. */
export async function findCollections(sql, ownerId, ids) {
  const rows = await sql.all(
    `SELECT id, generation, course_version AS courseVersion, updated_at AS updatedAt,
      deleted_at AS deletedAt, sync_state AS syncState, resent_stamp AS resentStamp
    FROM collections WHERE owner_id = ? AND id IN (SELECT value FROM json_each(?))`,
    [ownerId, JSON.stringify([...new Set(ids)])],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export const findCollection = async (sql, ownerId, id) =>
  (await findCollections(sql, ownerId, [id])).get(id);
