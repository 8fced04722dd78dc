import { summarise } from '../rules/mastery.js';
import { Refusal } from '../rules/Refusal.js';
import { collectionContent, requireValid } from '../rules/validation.js';
import { emptyCollection } from './syncTables.js';

const SELECT_LIVE = `
  SELECT id, title, description, source, course_id AS courseId, course_version AS courseVersion,
    premium, created_at AS createdAt, updated_at AS updatedAt, sync_state AS syncState,
    (SELECT count(*) FROM collections older
      WHERE older.owner_id = c.owner_id AND older.source = 'own' AND older.deleted_at IS NULL
        AND (older.created_at, older.id) < (c.created_at, c.id)) AS ageRank,
    (SELECT max(last_seen_at) FROM progress
      WHERE progress.owner_id = c.owner_id AND collection_id = c.id) AS lastStudiedAt
  FROM collections c WHERE owner_id = ? AND deleted_at IS NULL`;

const toCollection = (row) => row && { ...row, premium: Boolean(row.premium) };

/** Refuses unless the collection exists and is the owner's own, since courses are read-only. */
export async function requireEditable(sql, ownerId, id) {
  const row = await sql.first(
    `SELECT source, title, description FROM collections
    WHERE owner_id = ? AND id = ? AND deleted_at IS NULL`,
    [ownerId, id],
  );
  if (!row) throw new Refusal('collectionGone');
  if (row.source !== 'own') throw new Refusal('readOnly');
  return row;
}

export async function insertCollection(sql, { ownerId, clock, newId, editedState }, input) {
  const { title, description } = requireValid(collectionContent, input);
  const id = newId();
  const stamp = clock.corrected();
  await sql.run(
    `INSERT INTO collections
      (owner_id, id, title, description, source, created_at, updated_at, sync_state)
    VALUES (?, ?, ?, ?, 'own', ?, ?, ?)`,
    [ownerId, id, title, description, stamp, stamp, editedState],
  );
  return id;
}

export function collectionRepository(scope) {
  const { ownerId, clock, editedState, read, write } = scope;

  async function figuresOf(sql, id) {
    const tallies = await sql.all(
      `SELECT box, count(*) AS count, count(due_at) AS seen,
        count(*) FILTER (WHERE due_at <= ?) AS due
      FROM items INDEXED BY items_by_box
      WHERE owner_id = ? AND collection_id = ? AND deleted_at IS NULL GROUP BY box`,
      [clock.corrected(), ownerId, id],
    );
    return summarise(tallies);
  }

  return {
    get: (id) =>
      read(async (sql) =>
        toCollection(await sql.first(`${SELECT_LIVE} AND id = ?`, [ownerId, id])),
      ),

    figures: (id) => read((sql) => figuresOf(sql, id)),

    /** Newest first, each with its figures. */
    list: () =>
      read(async (sql) => {
        const rows = await sql.all(`${SELECT_LIVE} ORDER BY created_at DESC, id DESC`, [ownerId]);
        const collections = [];
        for (const row of rows) {
          collections.push({ ...toCollection(row), figures: await figuresOf(sql, row.id) });
        }
        return collections;
      }),

    countOwn: () =>
      read(async (sql) => {
        const { count } = await sql.first(
          `SELECT count(*) AS count FROM collections
          WHERE owner_id = ? AND source = 'own' AND deleted_at IS NULL`,
          [ownerId],
        );
        return count;
      }),

    create: (input) => write((sql) => insertCollection(sql, scope, input)),

    /** Lays `changes` over the collection as it is now. */
    update: (id, changes) =>
      write(async (sql) => {
        const current = await requireEditable(sql, ownerId, id);
        if (Object.keys(changes).length === 0) return;
        const { title, description } = requireValid(collectionContent, { ...current, ...changes });
        await sql.run(
          `UPDATE collections SET title = ?, description = ?,
            updated_at = max(?, updated_at + 1), sync_state = ?
          WHERE owner_id = ? AND id = ?`,
          [title, description, clock.corrected(), editedState, ownerId, id],
        );
      }),

    /** Leaves one empty row, which tells other devices to drop the items and progress too. */
    remove: (id) =>
      write(async (sql) => {
        const stamp = clock.corrected();
        await sql.run(
          `UPDATE collections SET title = '', description = '', course_version = NULL,
            deleted_at = ?, updated_at = max(?, updated_at + 1), sync_state = ?
          WHERE owner_id = ? AND id = ?`,
          [stamp, stamp, editedState, ownerId, id],
        );
        await emptyCollection(sql, ownerId, id);
      }),
  };
}
