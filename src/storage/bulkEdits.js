import { checkChanges, deletedRow } from '../rules/sync/changeRows.js';
import { asColumns } from './rows.js';

// These edits may touch a whole collection, so each is one statement. They do what editRows would,
// several times quicker, since no whole row is read or written.

const NOW = 'CAST($now AS INTEGER)';
const STAMP = `max(${NOW}, updated_at + 1)`;
const EDITED = `updated_at = ${STAMP}, sync_state = $state`;
const stamping = (name) => `stamps = json_set(stamps, '$.${name}', ${STAMP}), ${EDITED}`;

// The plus signs keep SQLite to the index of ids.
const AMONG = 'owner_id = $owner AND id IN (SELECT value FROM json_each($ids))';
const LIVE_AMONG = `${AMONG} AND +collection_id = $collection AND +deleted_at IS NULL`;

const editValues = ({ clock, editedState }) => ({ $now: clock.corrected(), $state: editedState });
const among = ({ ownerId }, ids) => ({ $owner: ownerId, $ids: JSON.stringify(ids) });

const { stamps, updatedAt, deletedAt, ...NO_CONTENT } = deletedRow('items', {}, 0);

export function deleteItems(sql, scope, collectionId, ids) {
  const columns = asColumns('items', NO_CONTENT);
  const emptied = Object.keys(columns).map((name) => `${name} = $empty ->> '${name}'`);
  return sql.run(
    `UPDATE items SET ${emptied}, ${EDITED},
      deleted_at = ${STAMP}, stamps = json_object('deletedAt', ${STAMP})
    WHERE ${LIVE_AMONG}`,
    {
      ...among(scope, ids),
      ...editValues(scope),
      $collection: collectionId,
      $empty: JSON.stringify(columns),
    },
  );
}

/** `tagsFor({ prompt, tags })` is asked once for each set of tags that the items have. */
export async function retagItems(sql, scope, collectionId, ids, tagsFor) {
  const values = { ...among(scope, ids), $collection: collectionId };
  const { json } = await sql.first(
    `SELECT json_group_array(json_array(prompt, json(tags), json(members))) AS json FROM (
      SELECT prompt, tags, json_group_array(rowid) AS members
      FROM items WHERE ${LIVE_AMONG} GROUP BY tags)`,
    values,
  );
  const sets = JSON.parse(json).map(([prompt, tags, members]) => [
    checkChanges('items', { tags: tagsFor({ prompt, tags }) }).tags,
    members,
  ]);
  await sql.run(
    `WITH sets AS MATERIALIZED (SELECT value ->> 0 AS wanted, value ->> 1 AS members FROM json_each($sets))
    UPDATE items SET tags = wanted, ${stamping('tags')}
    FROM (SELECT wanted, value AS member FROM sets, json_each(members))
    WHERE items.rowid = member AND tags != wanted`,
    { ...editValues(scope), $sets: JSON.stringify(sets) },
  );
}

/** An item that has never been answered gets its row of progress here. */
export const setItemsAside = (sql, scope, ids, setAside) =>
  sql.run(
    `INSERT INTO progress (owner_id, id, collection_id, box, correct_count, wrong_count,
      set_aside, updated_at, stamps, sync_state, is_unsent)
    SELECT owner_id, id, collection_id, 0, 0, 0,
      $flag, ${NOW}, json_object('setAside', ${NOW}), $state, 0
    FROM items WHERE ${AMONG} AND set_aside != $flag
    ON CONFLICT DO UPDATE SET set_aside = $flag, ${stamping('setAside')}`,
    { ...among(scope, ids), ...editValues(scope), $flag: Number(setAside) },
  );
