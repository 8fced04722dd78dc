import { editedRow, mergeRows } from '../rules/sync/changeRows.js';
import { courseCollectionId } from '../rules/sync/syncRows.js';
import {
  dropCourseItems,
  findCourseCollection,
  listAddedCourses,
  markCourseAdded,
  saveCourseDetails,
  setCourseVersion,
} from './courses.js';
import { replayItems } from './history.js';
import { byId, editRows, findRows, saveRows, selectRows } from './rows.js';
import { requeueSynced } from './syncQueue.js';

/** Asks the schema, so that a table added later cannot be forgotten. */
export async function tablesWith(sql, column) {
  const rows = await sql.all(
    `SELECT tables.name FROM sqlite_schema tables, pragma_table_info(tables.name) columns
    WHERE tables.type = 'table' AND columns.name = ?`,
    [column],
  );
  return rows.map(({ name }) => name);
}

export async function deleteRowsOf(sql, ownerId) {
  for (const table of await tablesWith(sql, 'owner_id')) {
    await sql.run(`DELETE FROM ${table} WHERE owner_id = ?`, [ownerId]);
  }
}

export const hasCollections = (database, ownerId) =>
  database.read(async (sql) => {
    const text = 'SELECT 1 FROM collections WHERE owner_id = ? AND deleted_at IS NULL';
    return (await sql.first(text, [ownerId])) !== null;
  });

/** Notes whose library this is, and that a new account has nothing to download. */
export const rememberAccount = (database, { id, email }, { isNew }) =>
  database.write(async (sql) => {
    await sql.run('INSERT OR IGNORE INTO accounts (owner_id, email) VALUES (?, ?)', [id, email]);
    if (isNew) await sql.run('INSERT OR IGNORE INTO sync_positions (owner_id) VALUES (?)', [id]);
  });

/** The other accounts that have had this one's email, latest first, with the epoch they last saw. */
export const findEarlierAccounts = (database, { id, email }) =>
  database.read((sql) =>
    sql.all(
      `SELECT owner_id AS id, epoch FROM accounts JOIN sync_positions USING (owner_id)
      WHERE email = ? AND owner_id != ? AND epoch IS NOT NULL ORDER BY accounts.rowid DESC`,
      [email, id],
    ),
  );

/** Adds another owner's course to the account, in the later of their two versions. */
async function mergeCourse(sql, scope, course, fromId) {
  const { ownerId } = scope;
  const own = await findCourseCollection(sql, ownerId, course.id);
  const added = await markCourseAdded(sql, scope, course);
  const theirs = await findCourseCollection(sql, fromId, course.id);
  const withChoices = mergeRows('collections', added, { ...theirs, generation: added.generation });
  await saveRows(sql, ownerId, 'collections', [withChoices], 'pending');
  if ((own?.courseVersion ?? 0) >= course.version) {
    await dropCourseItems(sql, fromId, course.id);
  } else {
    await dropCourseItems(sql, ownerId, course.id);
    await saveCourseDetails(sql, ownerId, course);
    await setCourseVersion(sql, ownerId, course);
  }
}

/** Merges the rows that both owners have into the account's, and gives them. */
async function mergeSharedRows(sql, { ownerId }, kind, fromId) {
  const theirs = await selectRows(
    sql,
    kind,
    `WHERE owner_id = ? AND sync_state != 'synced'
      AND EXISTS (SELECT 1 FROM ${kind} own WHERE own.owner_id = ? AND own.id = ${kind}.id)`,
    [fromId, ownerId],
  );
  const own = byId(await findRows(sql, ownerId, kind, [...byId(theirs).keys()]));
  const merged = theirs.map((row) => mergeRows(kind, own.get(row.id), row));
  await saveRows(sql, ownerId, kind, merged, 'pending');
  return merged;
}

/** The newcomers rank after the account's own collections, should its plan have a limit. */
async function markJoined(sql, scope, fromId) {
  const text = 'SELECT max(joined_at) AS latest FROM collections WHERE owner_id = ?';
  const joinedAt = scope.clock.stampAfter((await sql.first(text, [scope.ownerId])).latest);
  const rows = await selectRows(sql, 'collections', 'WHERE owner_id = ?', [fromId]);
  await editRows(sql, { ...scope, ownerId: fromId }, 'collections', rows, (row, stamp) =>
    editedRow('collections', row, { joinedAt }, stamp),
  );
}

/**
 * Moves all that the guest or an earlier account has into an account's library, as pending, in one
 * transaction. Where both have a row, the two merge.
 */
export const adoptLibrary = (scope, fromId) =>
  scope.write(async (sql) => {
    const { ownerId } = scope;
    // The server never had what was deleted, and a removed course is not the account's.
    for (const table of ['collections', 'items', 'answers']) {
      await sql.run(`DELETE FROM ${table} WHERE owner_id = ? AND deleted_at IS NOT NULL`, [fromId]);
    }
    await sql.run('DELETE FROM sync_positions WHERE owner_id = ?', [fromId]);
    await requeueSynced(sql, fromId);
    const courses = await listAddedCourses(sql, fromId);
    for (const course of courses) await mergeCourse(sql, scope, course, fromId);
    await markJoined(sql, scope, fromId);
    await sql.run('UPDATE progress SET summary = NULL WHERE owner_id = ?', [fromId]);
    for (const kind of ['preferences', 'items']) await mergeSharedRows(sql, scope, kind, fromId);
    const studiedByBoth = await mergeSharedRows(sql, scope, 'progress', fromId);

    const synced = await tablesWith(sql, 'sync_state');
    for (const table of await tablesWith(sql, 'owner_id')) {
      const queue = `, is_unsent = sync_state != 'synced',
        sync_state = iif(sync_state = 'local', 'pending', sync_state)`;
      await sql.run(
        `UPDATE OR IGNORE ${table} SET owner_id = ? ${synced.includes(table) ? queue : ''}
        WHERE owner_id = ?`,
        [ownerId, fromId],
      );
    }
    await deleteRowsOf(sql, fromId);
    await replayItems(sql, ownerId, studiedByBoth);

    // Items and progress may now come from different sides: the trigger copies the boxes again.
    for (const course of courses) {
      await sql.run('UPDATE progress SET box = box WHERE owner_id = ? AND collection_id = ?', [
        ownerId,
        courseCollectionId(course.id),
      ]);
    }
  });

/**
 * Release 1.1 kept study choices among the device's settings, by collection id. Each owner of that
 * collection starts from them, under a stamp that loses to any choice made since.
 */
export const takeOverStudyChoices = (database, choices) =>
  database.write(async (sql) => {
    for (const { id } of await sql.all('SELECT DISTINCT owner_id AS id FROM collections')) {
      const ids = Object.keys(choices);
      for (const row of await findRows(sql, id, 'collections', ids, 'deleted_at IS NULL')) {
        const chosen = mergeRows(
          'collections',
          row,
          editedRow('collections', row, choices[row.id], 1),
        );
        const state = row.syncState === 'synced' ? 'pending' : row.syncState;
        if (chosen !== row) await saveRows(sql, id, 'collections', [chosen], state);
      }
    }
  });
