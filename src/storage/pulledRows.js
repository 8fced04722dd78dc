import { mergeRows } from '../rules/sync/changeRows.js';
import { CHILD_KINDS } from '../rules/sync/tables.js';
import { replayItems } from './history.js';
import { byId, findRows, saveRows } from './rows.js';

const idsOf = (rows) => rows.map(({ id }) => id);

/** A device that has fetched a course has a fresher title and plan for it than the synced row. */
export function withCourseDetails(row, local) {
  if (!local?.courseVersion) return row;
  const { title, description, premium, courseVersion, courseDigest } = local;
  return { ...row, title, description, premium, courseVersion, courseDigest };
}

/**
 * Saves the server's rows. One with a change that has yet to be pushed is merged as the server will
 * merge it, and stays in the queue. Gives those.
 */
async function savePulled(sql, ownerId, kind, rows) {
  if (rows.length === 0) return [];
  const unsynced = byId(await findRows(sql, ownerId, kind, idsOf(rows), "sync_state != 'synced'"));
  const merged = rows
    .filter(({ id }) => unsynced.has(id))
    .map((row) => {
      const local = { generation: row.generation, ...unsynced.get(row.id) };
      return { ...mergeRows(kind, row, local), isUnsent: local.isUnsent };
    });
  const settled = rows.filter(({ id }) => !unsynced.has(id));
  await saveRows(sql, ownerId, kind, settled, 'synced');
  await saveRows(sql, ownerId, kind, merged, 'pending');
  return merged;
}

/** The server's summary stands, except where this device knows of more than the server does. */
async function savePulledProgress(sql, ownerId, rows) {
  if (rows.length === 0) return;
  for (const row of rows) Object.assign(row, row.summary.progress);
  const merged = await savePulled(sql, ownerId, 'progress', rows);
  const answeredHere = await sql.all(
    `SELECT DISTINCT item_id AS id, collection_id AS collectionId
    FROM answers INDEXED BY answers_pending
    WHERE owner_id = ? AND sync_state = 'pending' AND item_id IN (SELECT value FROM json_each(?))`,
    [ownerId, JSON.stringify(idsOf(rows))],
  );
  await replayItems(sql, ownerId, [...merged, ...answeredHere]);
}

/** Saves a reply's unpacked rows, except those of a collection or generation that is gone. */
export async function applyRows(sql, ownerId, pulled) {
  const parentIds = CHILD_KINDS.flatMap((kind) => pulled[kind].map((row) => row.collectionId));
  const ids = [...new Set([...idsOf(pulled.collections), ...parentIds])];
  const known = byId(ids.length === 0 ? [] : await findRows(sql, ownerId, 'collections', ids));
  function belongs({ collectionId, generation = 0 }) {
    const parent = known.get(collectionId);
    return !parent || (parent.deletedAt === null && parent.generation === generation);
  }

  const collections = pulled.collections.map((row) => withCourseDetails(row, known.get(row.id)));
  await savePulled(sql, ownerId, 'preferences', pulled.preferences);
  await savePulled(sql, ownerId, 'collections', collections);
  await savePulled(sql, ownerId, 'answers', pulled.answers.filter(belongs));
  // Before the items, so that each is written once, with its box.
  await savePulledProgress(sql, ownerId, pulled.progress.filter(belongs));
  await savePulled(sql, ownerId, 'items', pulled.items.filter(belongs));
}
