import { courseCollectionId, generationToAdd } from '../rules/sync/syncRows.js';
import { newCollection } from './collections.js';
import { findRow, saveRows } from './rows.js';

/** The courses in a library. `version` is null until this device has the items. */
export const listAddedCourses = (sql, ownerId) =>
  sql.all(
    `SELECT course_id AS id, course_version AS version, course_digest AS digest,
      title, description, premium
    FROM collections WHERE owner_id = ? AND source = 'course' AND deleted_at IS NULL`,
    [ownerId],
  );

export const findCourseCollection = (sql, ownerId, courseId) =>
  findRow(sql, ownerId, 'collections', courseCollectionId(courseId));

/** Makes a course's collection live, afresh if it had been removed, and gives its row. */
export async function markCourseAdded(sql, { ownerId, clock, editedState }, course) {
  const known = await findCourseCollection(sql, ownerId, course.id);
  const { title, description } = course;
  const values = {
    ...{ id: courseCollectionId(course.id), title, description, premium: Boolean(course.premium) },
    ...(known?.deletedAt === null ? known : { historyFrom: known?.deletedAt ?? 0 }),
    generation: generationToAdd(known),
  };
  const row = newCollection(values, clock.stampAfter(known?.updatedAt));
  await saveRows(sql, ownerId, 'collections', [row], editedState);
  return row;
}

/** Every device reads these from the course itself, so changing them queues nothing. */
export const saveCourseDetails = (sql, ownerId, { id, title, description, premium }) =>
  sql.run(
    `UPDATE collections SET title = ?, description = ?, premium = ?
    WHERE owner_id = ? AND id = ? AND deleted_at IS NULL`,
    [title, description, Number(premium), ownerId, courseCollectionId(id)],
  );

export const setCourseVersion = (sql, ownerId, { id, version, digest = null }) =>
  sql.run(
    'UPDATE collections SET course_version = ?, course_digest = ? WHERE owner_id = ? AND id = ?',
    [version, digest, ownerId, courseCollectionId(id)],
  );

/** Removes a course's items and leaves its progress, which finds them again by their ids. */
export const dropCourseItems = (sql, ownerId, courseId) =>
  sql.run('DELETE FROM items WHERE owner_id = ? AND collection_id = ?', [
    ownerId,
    courseCollectionId(courseId),
  ]);

/** Replaces a course's items with those of this version, unless it was removed meanwhile. */
export async function saveCourseVersion(sql, ownerId, course) {
  const collection = await findCourseCollection(sql, ownerId, course.id);
  if (collection?.deletedAt !== null) return;
  await saveCourseDetails(sql, ownerId, course);
  await setCourseVersion(sql, ownerId, course);
  await dropCourseItems(sql, ownerId, course.id);
  const items = course.items.map((item, index) => ({
    ...item,
    id: `${collection.id}~${item.id}`,
    collectionId: collection.id,
    position: index + 1,
    updatedAt: 0,
  }));
  await saveRows(sql, ownerId, 'items', items, 'synced');
}

export function courseRepository(scope) {
  const { ownerId, read, write } = scope;
  const fromServer = (save) => (course) =>
    write((sql) => save(sql, ownerId, course), { origin: 'sync' });
  return {
    added: () => read((sql) => listAddedCourses(sql, ownerId)),
    saveDetails: fromServer(saveCourseDetails),
    saveVersion: fromServer(saveCourseVersion),

    /** Puts a course in the library, unless it is there already, and gives its collection's id. */
    add: (course) =>
      write(async (sql) => {
        const known = await findCourseCollection(sql, ownerId, course.id);
        if (known?.deletedAt !== null) await markCourseAdded(sql, scope, course);
        if (known?.courseVersion !== course.version) await saveCourseVersion(sql, ownerId, course);
        return courseCollectionId(course.id);
      }),
  };
}
