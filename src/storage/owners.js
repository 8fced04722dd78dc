import { courseCollectionId } from '../rules/syncRows.js';
import {
  dropCourseItems,
  findCourseCollection,
  listAddedCourses,
  markCourseAdded,
  saveCourseDetails,
} from './courseRows.js';
import { GUEST } from './library.js';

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

export const guestHasData = (database) =>
  database.read(async (sql) => {
    const text = 'SELECT 1 FROM collections WHERE owner_id = ? AND deleted_at IS NULL';
    return (await sql.first(text, [GUEST])) !== null;
  });

/** Adds the guest's course to the account, with the later version and each item's later progress. */
async function mergeCourse(sql, scope, course) {
  const { ownerId } = scope;
  const id = courseCollectionId(course.id);
  const own = await findCourseCollection(sql, ownerId, course.id);
  await markCourseAdded(sql, scope, course);
  if ((own?.courseVersion ?? 0) >= course.version) {
    await dropCourseItems(sql, GUEST, course.id);
  } else {
    await dropCourseItems(sql, ownerId, course.id);
    await saveCourseDetails(sql, ownerId, course);
    await sql.run('UPDATE collections SET course_version = ? WHERE owner_id = ? AND id = ?', [
      course.version,
      ownerId,
      id,
    ]);
  }
  await sql.run(
    `DELETE FROM progress AS own WHERE owner_id = ? AND collection_id = ?
      AND updated_at < (SELECT updated_at FROM progress WHERE owner_id = ? AND item_id = own.item_id)`,
    [ownerId, id, GUEST],
  );
}

/** Moves all that the guest has into an account's library, as pending, in one transaction. */
export const adoptGuestLibrary = ({ scope }) =>
  scope.write(async (sql) => {
    const { ownerId } = scope;
    // The server never had what the guest deleted, and a removed course is not the account's.
    for (const table of ['collections', 'items']) {
      await sql.run(`DELETE FROM ${table} WHERE owner_id = ? AND deleted_at IS NOT NULL`, [GUEST]);
    }
    const courses = await listAddedCourses(sql, GUEST);
    for (const course of courses) await mergeCourse(sql, scope, course);

    const synced = await tablesWith(sql, 'sync_state');
    for (const table of await tablesWith(sql, 'owner_id')) {
      const queue = ", sync_state = iif(sync_state = 'local', 'pending', sync_state)";
      await sql.run(
        `UPDATE OR IGNORE ${table} SET owner_id = ? ${synced.includes(table) ? queue : ''}
        WHERE owner_id = ?`,
        [ownerId, GUEST],
      );
    }
    await deleteRowsOf(sql, GUEST);

    // Items and progress may now come from different sides: the trigger copies the boxes again.
    for (const course of courses) {
      await sql.run('UPDATE progress SET box = box WHERE owner_id = ? AND collection_id = ?', [
        ownerId,
        courseCollectionId(course.id),
      ]);
    }
  });
