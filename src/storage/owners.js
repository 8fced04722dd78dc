import { courseCollectionId } from '../rules/sync/syncRows.js';
import {
  dropCourseItems,
  findCourseCollection,
  listAddedCourses,
  markCourseAdded,
  saveCourseDetails,
  setCourseVersion,
} from './courses.js';
import { requeueSynced, savePosition } from './syncQueue.js';

/** Asks the schema, so that a table added later cannot be forgotten. */
async function tablesWith(sql, column) {
  const rows = await sql.all(
    `SELECT tables.name FROM sqlite_schema tables, pragma_table_info(tables.name) columns
    WHERE tables.type = 'table' AND columns.name = ?`,
    [column],
  );
  return rows.map(({ name }) => name);
}

async function deleteRowsOf(sql, ownerId) {
  for (const table of await tablesWith(sql, 'owner_id')) {
    await sql.run(`DELETE FROM ${table} WHERE owner_id = ?`, [ownerId]);
  }
}

/** Removes every row of an owner. Stop that owner's sync engine first. */
export const eraseOwner = (database, ownerId) =>
  database.write((sql) => deleteRowsOf(sql, ownerId));

export const hasCollections = (database, ownerId) =>
  database.read(async (sql) => {
    const text = 'SELECT 1 FROM collections WHERE owner_id = ? AND deleted_at IS NULL';
    return (await sql.first(text, [ownerId])) !== null;
  });

/** Notes whose library this is, and that a new account has nothing to download. */
export const rememberAccount = (database, { id, email }, { isNew }) =>
  database.write(async (sql) => {
    await sql.run('INSERT OR IGNORE INTO accounts (owner_id, email) VALUES (?, ?)', [id, email]);
    if (isNew) await savePosition(sql, id, { epoch: null, cursor: 0, latest: 0, clockOffset: 0 });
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
  await markCourseAdded(sql, scope, course);
  if ((own?.courseVersion ?? 0) >= course.version) {
    await dropCourseItems(sql, fromId, course.id);
  } else {
    await dropCourseItems(sql, ownerId, course.id);
    await saveCourseDetails(sql, ownerId, course);
    await setCourseVersion(sql, ownerId, course);
  }
  // Boxes earned from scratch as a guest must lose to the account's, even those still on the server.
  await sql.run('UPDATE progress SET updated_at = 1 WHERE owner_id = ? AND collection_id = ?', [
    fromId,
    courseCollectionId(course.id),
  ]);
}

/**
 * Moves all that the guest or an earlier account has into an account's library, as pending, in one
 * transaction. Where both have a row, the account's stays.
 */
export const adoptLibrary = (scope, fromId) =>
  scope.write(async (sql) => {
    const { ownerId } = scope;
    // The server never had what was deleted, and a removed course is not the account's.
    for (const table of ['collections', 'items']) {
      await sql.run(`DELETE FROM ${table} WHERE owner_id = ? AND deleted_at IS NOT NULL`, [fromId]);
    }
    await sql.run('DELETE FROM sync_positions WHERE owner_id = ?', [fromId]);
    await requeueSynced(sql, fromId);
    const courses = await listAddedCourses(sql, fromId);
    for (const course of courses) await mergeCourse(sql, scope, course, fromId);

    const synced = await tablesWith(sql, 'sync_state');
    for (const table of await tablesWith(sql, 'owner_id')) {
      const queue = ", sync_state = iif(sync_state = 'local', 'pending', sync_state)";
      await sql.run(
        `UPDATE OR IGNORE ${table} SET owner_id = ? ${synced.includes(table) ? queue : ''}
        WHERE owner_id = ?`,
        [ownerId, fromId],
      );
    }
    await deleteRowsOf(sql, fromId);

    // Items and progress may now come from different sides: the trigger copies the boxes again.
    for (const course of courses) {
      await sql.run('UPDATE progress SET box = box WHERE owner_id = ? AND collection_id = ?', [
        ownerId,
        courseCollectionId(course.id),
      ]);
    }
  });
