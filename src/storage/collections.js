import { Refusal } from '../rules/Refusal.js';
import { deletedRow, editedRow, newRow } from '../rules/sync/changeRows.js';
import { CHILD_KINDS } from '../rules/sync/tables.js';
import { collectionContent, requireValid } from '../rules/validation.js';
import { selectFigures, selectWithFigures } from './figures.js';
import { editRows, findRow, saveRows } from './rows.js';

/** The collections that count towards a plan's limit. */
const COUNTED = "source = 'own' AND NOT is_recovered";

// recoveredCount includes deleted items, so that it rises with every recovery.
const LIVE = `
  SELECT id, title, description, source, course_id AS courseId, course_version AS courseVersion,
    premium, is_recovered AS isRecovered, mode, reverse, by_ear AS byEar, auto_read AS autoRead,
    in_today AS inToday, created_at AS createdAt, joined_at AS joinedAt, updated_at AS updatedAt,
    sync_state AS syncState,
    iif(is_recovered, (SELECT count(*) FROM items
      WHERE owner_id = $owner AND collection_id = collections.id), 0) AS recoveredCount,
    count(*) FILTER (WHERE ${COUNTED}) OVER (
      ORDER BY joined_at, created_at, id ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
    ) AS ageRank
  FROM collections WHERE owner_id = $owner AND deleted_at IS NULL`;

const FLAGS = ['premium', 'isRecovered', 'reverse', 'byEar', 'inToday'];

const toCollection = (row) =>
  row && { ...row, ...Object.fromEntries(FLAGS.map((name) => [name, Boolean(row[name])])) };

async function requireLive(sql, ownerId, id) {
  const row = await findRow(sql, ownerId, 'collections', id);
  if (row?.deletedAt !== null) throw new Refusal('collectionGone');
  return row;
}

/** Refuses unless the collection exists and is the owner's own, since courses are read-only. */
export async function requireEditable(sql, ownerId, id) {
  const row = await requireLive(sql, ownerId, id);
  if (row.source !== 'own') throw new Refusal('readOnly');
  return row;
}

export const newCollection = (values, stamp) =>
  newRow('collections', { ...values, createdAt: stamp, joinedAt: stamp, isUnsent: true }, stamp);

export async function insertCollection(sql, scope, input, { isRecovered = false } = {}) {
  const { ownerId, clock, newId, editedState } = scope;
  const values = { ...requireValid(collectionContent, input), id: newId(), isRecovered };
  const row = newCollection(values, clock.corrected());
  await saveRows(sql, ownerId, 'collections', [row], editedState);
  return row.id;
}

/** Drops what goes with a deleted collection: all but the sessions that await a leaderboard. */
export async function emptyCollection(sql, ownerId, id) {
  for (const table of CHILD_KINDS) {
    await sql.run(`DELETE FROM ${table} WHERE owner_id = ? AND collection_id = ?`, [ownerId, id]);
  }
  await sql.run(
    'DELETE FROM sessions WHERE owner_id = ? AND collection_id = ? AND (submitted OR NOT ranked)',
    [ownerId, id],
  );
}

/** The time of a collection's last answer or unsynced starting point, or 0. */
export async function lastStudyTime(sql, ownerId, id) {
  const within = 'WHERE owner_id = $owner AND collection_id = $id';
  const { time } = await sql.first(
    `SELECT max(time) AS time FROM (SELECT answered_at AS time FROM answers ${within}
      UNION ALL SELECT stamps ->> 'start' FROM progress ${within} AND sync_state = 'pending')`,
    { $owner: ownerId, $id: id },
  );
  return time ?? 0;
}

export function collectionRepository(scope) {
  const { ownerId, clock, editedState, read, write } = scope;
  const edit = (sql, current, changes) =>
    editRows(sql, scope, 'collections', [current], (row, stamp) =>
      editedRow('collections', row, changes, stamp),
    );

  return {
    get: (id) =>
      read(async (sql) =>
        toCollection(
          await sql.first(`SELECT * FROM (${LIVE}) WHERE id = $id`, { $owner: ownerId, $id: id }),
        ),
      ),

    figures: (id) => read((sql) => selectFigures(sql, scope, id)),

    /** Newest first, each with its `figures` and what else Today's plan needs. */
    list: () => read(async (sql) => (await selectWithFigures(sql, scope, LIVE)).map(toCollection)),

    countOwn: () =>
      read(async (sql) => {
        const { count } = await sql.first(
          `SELECT count(*) AS count FROM collections
          WHERE owner_id = ? AND ${COUNTED} AND deleted_at IS NULL`,
          [ownerId],
        );
        return count;
      }),

    create: (input) => write((sql) => insertCollection(sql, scope, input)),

    /** Lays `changes` over the collection as it is now. */
    update: (id, { title, description }) =>
      write(async (sql) =>
        edit(sql, await requireEditable(sql, ownerId, id), { title, description }),
      ),

    /** How a collection is studied, which is the learner's to choose for a course too. */
    setChoices: (id, { mode, reverse, byEar, autoRead, inToday }) =>
      write(async (sql) =>
        edit(sql, await requireLive(sql, ownerId, id), { mode, reverse, byEar, autoRead, inToday }),
      ),

    /** Leaves one empty row, which tells other devices to drop all that was in it. */
    remove: (id) =>
      write(async (sql) => {
        const row = await findRow(sql, ownerId, 'collections', id);
        if (row?.deletedAt !== null) return;
        // An answer later than its removal would bring a course back.
        const studiedAt = await lastStudyTime(sql, ownerId, id);
        const stamp = clock.stampAfter(Math.max(row.updatedAt, studiedAt));
        const removed = { ...deletedRow('collections', row, stamp), courseVersion: null };
        await saveRows(sql, ownerId, 'collections', [removed], editedState);
        await emptyCollection(sql, ownerId, id);
      }),
  };
}
