import { LIMITS } from '../rules/limits.js';
import { movedBackAnswers, restampedRow } from '../rules/sync/restamp.js';
import { STAMP_TOLERANCE } from '../rules/sync/syncRows.js';
import { COURSE_PREFIX, SYNC_KINDS } from '../rules/sync/tables.js';
import { answeredItem, answersOf, replayItems } from './history.js';
import { saveRows, selectPackedRows, selectRows } from './rows.js';

// The queue is the rows whose sync_state is 'pending'. One that the server refused is 'local'.

const PENDING = "owner_id = $owner AND sync_state = 'pending'";
const REFUSED = "owner_id = $owner AND refusal IS NOT NULL AND sync_state = 'local'";
const MOST_REFUSALS_LISTED = 100;
// A UTF-16 unit takes three bytes of UTF-8 at most, and the rest of a request under a kilobyte.
const PAGE_CHARACTERS = Math.floor((LIMITS.requestBytes - 1024) / 3);

/**
 * The next rows to push, by kind and packed for the wire: as many as one request may carry. `after`
 * is a page to step over, which has been sent and not yet settled.
 */
export async function readPendingPage(sql, ownerId, options = {}) {
  const { after = {}, rowLimit = LIMITS.syncPageRows } = options;
  const probes = SYNC_KINDS.map(
    (kind) => `EXISTS (SELECT 1 FROM ${kind} WHERE ${PENDING}) AS ${kind}`,
  );
  const hasPending = await sql.first(`SELECT ${probes}`, { $owner: ownerId });
  const page = {};
  let room = rowLimit;
  let characters = 0;
  for (const kind of SYNC_KINDS) {
    if (room === 0 || !hasPending[kind]) continue;
    const values = { $owner: ownerId, $limit: room, $skip: after[kind]?.length ?? 0 };
    const clauses = `WHERE ${PENDING} LIMIT $limit OFFSET $skip`;
    const json = await selectPackedRows(sql, kind, clauses, values);
    characters += json.length;
    if (characters > PAGE_CHARACTERS && rowLimit > 1) {
      return readPendingPage(sql, ownerId, { after, rowLimit: Math.floor(rowLimit / 2) });
    }
    const rows = JSON.parse(json);
    if (rows.length > 0) page[kind] = rows;
    room -= rows.length;
  }
  return page;
}

const countOf = (condition) =>
  SYNC_KINDS.map((kind) => `(SELECT count(*) FROM ${kind} WHERE ${condition})`).join(' + ');

const promptOf = (itemId) =>
  `coalesce((SELECT prompt FROM items WHERE owner_id = $owner AND items.id = ${itemId}), '')`;

/** The first refused rows, as `{ kind, id, collectionId, label, code }`. */
const listRefused = (sql, ownerId) =>
  sql.all(
    `SELECT 'collections' AS kind, id, id AS collectionId, title AS label, refusal AS code
      FROM collections WHERE ${REFUSED}
    UNION ALL SELECT 'items', id, collection_id, prompt, refusal FROM items WHERE ${REFUSED}
    UNION ALL SELECT 'progress', id, collection_id, ${promptOf('progress.id')}, refusal
      FROM progress WHERE ${REFUSED}
    UNION ALL SELECT 'answers', id, collection_id, ${promptOf('item_id')}, refusal
      FROM answers WHERE ${REFUSED}
    LIMIT ${MOST_REFUSALS_LISTED}`,
    { $owner: ownerId },
  );

/** What has yet to reach the server, and when this device last finished a sync. */
export async function readStanding(sql, ownerId) {
  const standing = await sql.first(
    `SELECT ${countOf(PENDING)} AS pending, ${countOf(REFUSED)} AS refusedCount,
      (SELECT count(*) FROM sessions WHERE owner_id = $owner AND ranked AND NOT submitted) AS scores,
      (SELECT synced_at FROM sync_positions WHERE owner_id = $owner) AS syncedAt`,
    { $owner: ownerId },
  );
  return { ...standing, refused: standing.refusedCount > 0 ? await listRefused(sql, ownerId) : [] };
}

/** Takes packed rows off the queue, except those that were edited after they were sent. */
function dequeue(sql, ownerId, kind, rows, refusal) {
  const stamps = rows.map(([id, updatedAt]) => `${JSON.stringify(id)}:${updatedAt}`);
  return sql.run(
    `UPDATE ${kind} SET refusal = $refusal,
      ${refusal ? "sync_state = 'local'" : "sync_state = 'synced', is_unsent = 0"}
    WHERE rowid IN (SELECT sent.rowid FROM json_each($stamps) CROSS JOIN ${kind} sent
      ON owner_id = $owner AND sent.id = key AND updated_at = value)`,
    { $owner: ownerId, $refusal: refusal, $stamps: `{${stamps}}` },
  );
}

/** An answer that was undone on its way stays in the queue, but the server's summary counts it. */
const markArrived = (sql, ownerId, answers) =>
  sql.run(
    `UPDATE answers SET is_unsent = 0
    WHERE owner_id = ? AND id IN (SELECT value FROM json_each(?)) AND is_unsent`,
    [ownerId, JSON.stringify(answers.map(([id]) => id))],
  );

/** Records the server's answer to a pushed page. Rows stamped too far ahead stay in the queue. */
export async function settlePage(sql, ownerId, page, refused) {
  for (const kind of SYNC_KINDS) {
    const codes = new Map(refused.filter((row) => row.kind === kind).map((r) => [r.id, r.code]));
    for (const code of new Set([null, ...codes.values()])) {
      const rows = (page[kind] ?? []).filter(([id]) => (codes.get(id) ?? null) === code);
      if (rows.length === 0 || code === 'stampAhead') continue;
      await dequeue(sql, ownerId, kind, rows, code);
      if (kind === 'answers' && code === null) await markArrived(sql, ownerId, rows);
    }
  }
}

/** Stamps again all that this device queued while its clock ran ahead of the server's `now`. */
export async function restampQueue(sql, ownerId, { now, clockError }) {
  const replayed = [];
  for (const kind of SYNC_KINDS) {
    const values = { $owner: ownerId, $latest: now + STAMP_TOLERANCE };
    const ahead = await selectRows(sql, kind, `WHERE ${PENDING} AND updated_at > $latest`, values);
    let rows;
    if (kind === 'answers') {
      const itemIds = [...new Set(ahead.map(({ itemId }) => itemId))];
      rows = movedBackAnswers(await answersOf(sql, ownerId, itemIds), { now, clockError });
      replayed.push(rows.map(answeredItem));
    } else {
      rows = ahead.map((row) => restampedRow(kind, row, now));
      if (kind === 'progress') replayed.push(rows);
    }
    await saveRows(sql, ownerId, kind, rows, 'pending');
  }
  await replayItems(sql, ownerId, replayed.flat());
}

/** Gives refused rows another try, since a full collection or account may have room by now. */
export async function requeueRefused(sql, ownerId) {
  for (const kind of SYNC_KINDS) {
    await sql.run(`UPDATE ${kind} SET sync_state = 'pending' WHERE ${REFUSED}`, {
      $owner: ownerId,
    });
  }
}

/** Queues all that the server may have lost in a restore. It has the courses' items already. */
export async function requeueSynced(sql, ownerId) {
  for (const kind of SYNC_KINDS) {
    await sql.run(
      `UPDATE ${kind} SET sync_state = 'pending' WHERE owner_id = ? AND sync_state = 'synced'
        ${kind === 'items' ? `AND collection_id NOT GLOB '${COURSE_PREFIX}*'` : ''}`,
      [ownerId],
    );
  }
  await sql.run('UPDATE sessions SET submitted = 0 WHERE owner_id = ? AND ranked', [ownerId]);
}
