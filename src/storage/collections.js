import { summarise } from '../rules/study/mastery.js';
import { Refusal } from '../rules/Refusal.js';
import { collectionContent, requireValid } from '../rules/validation.js';
import { emptyCollection, findCollection } from './syncTables.js';

const LIVE = `
  SELECT id, title, description, source, course_id AS courseId, course_version AS courseVersion,
    premium, created_at AS createdAt, updated_at AS updatedAt, sync_state AS syncState,
    count(*) FILTER (WHERE source = 'own')
      OVER (ORDER BY created_at, id ROWS UNBOUNDED PRECEDING EXCLUDE CURRENT ROW) AS ageRank
  FROM collections WHERE owner_id = $owner AND deleted_at IS NULL`;

const LAST_STUDIED = `
  (SELECT max(last_seen_at) FROM progress WHERE owner_id = $owner AND collection_id = c.id)`;

// As JSON, so that one query gives every collection's: a query each would hold up the next answer.
const TALLIES = `
  (SELECT json_group_array(json_object('box', box, 'count', count, 'seen', seen, 'due', due))
  FROM (
    SELECT box, count(*) AS count, count(due_at) AS seen,
      count(*) FILTER (WHERE due_at <= $now) AS due
    FROM items INDEXED BY items_by_box
    WHERE owner_id = $owner AND collection_id = c.id AND deleted_at IS NULL GROUP BY box))`;

const toFigures = (tallies) => summarise(JSON.parse(tallies));
const toCollection = (row) => row && { ...row, premium: Boolean(row.premium) };

/** Refuses unless the collection exists and is the owner's own, since courses are read-only. */
export async function requireEditable(sql, ownerId, id) {
  const row = await sql.first(
    `SELECT source, title, description, updated_at AS updatedAt FROM collections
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

  return {
    get: (id) =>
      read(async (sql) =>
        toCollection(
          await sql.first(`SELECT * FROM (${LIVE}) WHERE id = $id`, { $owner: ownerId, $id: id }),
        ),
      ),

    figures: (id) =>
      read(async (sql) => {
        const { tallies } = await sql.first(
          `SELECT ${TALLIES} AS tallies FROM (SELECT $id AS id) c`,
          { $owner: ownerId, $id: id, $now: clock.corrected() },
        );
        return toFigures(tallies);
      }),

    /** Newest first, each with its figures and `lastStudiedAt`. */
    list: () =>
      read(async (sql) => {
        const rows = await sql.all(
          `SELECT *, ${LAST_STUDIED} AS lastStudiedAt, ${TALLIES} AS tallies
          FROM (${LIVE}) c ORDER BY createdAt DESC, id DESC`,
          { $owner: ownerId, $now: clock.corrected() },
        );
        return rows.map(({ tallies, ...row }) => ({
          ...toCollection(row),
          figures: toFigures(tallies),
        }));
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
          `UPDATE collections SET title = ?, description = ?, updated_at = ?, sync_state = ?
          WHERE owner_id = ? AND id = ?`,
          [title, description, clock.stampAfter(current.updatedAt), editedState, ownerId, id],
        );
      }),

    /** Leaves one empty row, which tells other devices to drop the items and progress too. */
    remove: (id) =>
      write(async (sql) => {
        const stamp = clock.stampAfter((await findCollection(sql, ownerId, id))?.updatedAt);
        await sql.run(
          `UPDATE collections SET title = '', description = '', course_version = NULL,
            deleted_at = ?, updated_at = ?, sync_state = ?
          WHERE owner_id = ? AND id = ?`,
          [stamp, stamp, editedState, ownerId, id],
        );
        await emptyCollection(sql, ownerId, id);
      }),
  };
}
