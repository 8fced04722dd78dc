import { LIMITS } from '../rules/limits.js';
import { COURSE_PREFIX, STAMP_TOLERANCE, SYNC_FIELDS, SYNC_KINDS } from '../rules/sync/syncRows.js';

// The queue is the rows whose sync_state is 'pending'. One that the server refused is 'local'.

const PENDING = "owner_id = $owner AND sync_state = 'pending'";
const REFUSED = "owner_id = $owner AND refusal IS NOT NULL AND sync_state = 'local'";
const MOST_REFUSALS_LISTED = 100;
// A UTF-16 unit takes three bytes of UTF-8 at most, and the rest of a request under a kilobyte.
const PAGE_CHARACTERS = Math.floor((LIMITS.requestBytes - 1024) / 3);

const ID_COLUMNS = { collections: 'id', items: 'id', progress: 'item_id' };

const EXPRESSIONS = {
  collections: { premium: "json(iif(premium, 'true', 'false'))" },
  items: { distractors: 'json(distractors)' },
  progress: {
    id: 'item_id',
    generation: `coalesce((SELECT generation FROM collections
      WHERE owner_id = $owner AND id = collection_id), 0)`,
  },
};

// Progress in a newly added course waits for the server to settle which generation it belongs to.
const READY = {
  progress: `AND collection_id NOT IN (SELECT id FROM collections
    WHERE owner_id = $owner AND source = 'course' AND sync_state != 'synced')`,
};

function selectPending(kind) {
  const values = SYNC_FIELDS[kind].map(
    (field) => EXPRESSIONS[kind][field] ?? field.replace(/[A-Z]/g, '_$&').toLowerCase(),
  );
  return `SELECT json_group_array(json_array(${values})) AS json
    FROM (SELECT * FROM ${kind} WHERE ${PENDING} ${READY[kind] ?? ''} LIMIT $limit OFFSET $skip)`;
}

/**
 * The next rows to push, by kind and packed for the wire: as many as one request may carry. `after`
 * is a page to step over, which has been sent and not yet settled.
 */
export async function readPendingPage(sql, ownerId, options = {}) {
  const { after = {}, rowLimit = LIMITS.syncPageRows } = options;
  const page = {};
  let room = rowLimit;
  let characters = 0;
  for (const kind of SYNC_KINDS) {
    if (room === 0) break;
    const values = { $owner: ownerId, $limit: room, $skip: after[kind]?.length ?? 0 };
    const { json } = await sql.first(selectPending(kind), values);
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

async function countWhere(sql, ownerId, condition) {
  const counts = SYNC_KINDS.map((kind) => `(SELECT count(*) FROM ${kind} WHERE ${condition})`);
  return (await sql.first(`SELECT ${counts.join(' + ')} AS count`, { $owner: ownerId })).count;
}

export const readStanding = async (sql, ownerId) => ({
  pending: await countWhere(sql, ownerId, PENDING),
  refused: await listRefused(sql, ownerId),
  refusedCount: await countWhere(sql, ownerId, REFUSED),
});

/** The first refused rows, as `{ kind, id, collectionId, label, code }`. */
const listRefused = (sql, ownerId) =>
  sql.all(
    `SELECT 'collections' AS kind, id, id AS collectionId, title AS label, refusal AS code
      FROM collections WHERE ${REFUSED}
    UNION ALL SELECT 'items', id, collection_id, prompt, refusal FROM items WHERE ${REFUSED}
    UNION ALL SELECT 'progress', item_id, collection_id,
      coalesce((SELECT prompt FROM items WHERE owner_id = $owner AND id = item_id), ''), refusal
      FROM progress WHERE ${REFUSED}
    LIMIT ${MOST_REFUSALS_LISTED}`,
    { $owner: ownerId },
  );

/** Takes packed rows off the queue, except those that were edited after they were sent. */
function dequeue(sql, ownerId, kind, rows, refusal) {
  const stamps = rows.map(([id, updatedAt]) => `${JSON.stringify(id)}:${updatedAt}`);
  return sql.run(
    `UPDATE ${kind} SET sync_state = iif($refusal IS NULL, 'synced', 'local'), refusal = $refusal
    WHERE rowid IN (SELECT sent.rowid FROM json_each($stamps) CROSS JOIN ${kind} sent
      ON owner_id = $owner AND sent.${ID_COLUMNS[kind]} = key AND updated_at = value)`,
    { $owner: ownerId, $refusal: refusal, $stamps: `{${stamps}}` },
  );
}

async function updateEach(sql, assignments, condition, values) {
  for (const kind of SYNC_KINDS) {
    await sql.run(`UPDATE ${kind} SET ${assignments} WHERE ${condition}`, values);
  }
}

/** Records the server's answer to a pushed page. Rows stamped too far ahead are stamped again. */
export async function settlePage(sql, ownerId, page, { refused = [], now }) {
  for (const kind of SYNC_KINDS) {
    const codes = new Map(refused.filter((row) => row.kind === kind).map((r) => [r.id, r.code]));
    for (const code of new Set([null, ...codes.values()])) {
      const rows = (page[kind] ?? []).filter(([id]) => (codes.get(id) ?? null) === code);
      if (rows.length > 0 && code !== 'stampAhead') await dequeue(sql, ownerId, kind, rows, code);
    }
  }
  if (refused.some(({ code }) => code === 'stampAhead')) {
    const ahead = `${PENDING} AND updated_at > $now + ${STAMP_TOLERANCE}`;
    await updateEach(sql, 'updated_at = $now', ahead, { $owner: ownerId, $now: now });
  }
}

/** Gives refused rows another try, since a full collection may have room by now. */
export const requeueRefused = (sql, ownerId) =>
  updateEach(sql, "sync_state = 'pending'", REFUSED, { $owner: ownerId });

/** Queues all that the server may have lost in a restore. It has the courses' items already. */
export async function requeueSynced(sql, ownerId) {
  for (const kind of SYNC_KINDS) {
    await sql.run(
      `UPDATE ${kind} SET sync_state = 'pending', resent_stamp = updated_at
      WHERE owner_id = ? AND sync_state = 'synced'
        ${kind === 'items' ? `AND collection_id NOT GLOB '${COURSE_PREFIX}*'` : ''}`,
      [ownerId],
    );
  }
  await sql.run('UPDATE sessions SET submitted = 0 WHERE owner_id = ? AND ranked', [ownerId]);
}

export async function readPosition(sql, ownerId) {
  const text = 'SELECT epoch, cursor FROM sync_positions WHERE owner_id = ?';
  return (await sql.first(text, [ownerId])) ?? { epoch: null, cursor: 0 };
}

export const savePosition = (sql, ownerId, { epoch, cursor, latest, clockOffset }) =>
  sql.run(
    `INSERT OR REPLACE INTO sync_positions (owner_id, epoch, cursor, latest, clock_offset)
    VALUES (?, ?, ?, ?, ?)`,
    [ownerId, epoch, cursor, latest, clockOffset],
  );

/** Whether the server has answered at least once, and its last answer left no rows to fetch. */
export async function isDownloaded(sql, ownerId) {
  const text = 'SELECT 1 FROM sync_positions WHERE owner_id = ? AND cursor >= latest';
  return (await sql.first(text, [ownerId])) !== null;
}
