import { courseCollectionId, generationToAdd } from '../rules/sync/syncRows.js';
import { BATCH_ROWS, upsertItems } from './itemRows.js';
import { findCollection, FROM_SYNC } from './syncTables.js';

/** The courses in a library. `version` is null until this device has the items. */
export const listAddedCourses = (sql, ownerId) =>
  sql.all(
    `SELECT course_id AS id, course_version AS version, course_digest AS digest,
      title, description, premium
    FROM collections WHERE owner_id = ? AND source = 'course' AND deleted_at IS NULL`,
    [ownerId],
  );

export const findCourseCollection = (sql, ownerId, courseId) =>
  findCollection(sql, ownerId, courseCollectionId(courseId));

/** Makes a course's collection live, in a new generation if it had been removed. */
export async function markCourseAdded(sql, { ownerId, clock, editedState }, course) {
  const existing = await findCourseCollection(sql, ownerId, course.id);
  await sql.run(
    `INSERT INTO collections (owner_id, id, title, description, premium, source, course_id,
      generation, created_at, updated_at, sync_state)
    VALUES ($owner, $id, $title, $description, $premium, 'course', $course,
      $generation, $stamp, $stamp, $state)
    ON CONFLICT DO UPDATE SET generation = $generation, deleted_at = NULL, created_at = $stamp,
      updated_at = $stamp, sync_state = $state`,
    {
      $owner: ownerId,
      $id: courseCollectionId(course.id),
      $title: course.title,
      $description: course.description,
      $premium: Number(course.premium),
      $course: course.id,
      $generation: generationToAdd(existing),
      $stamp: clock.stampAfter(existing?.updatedAt),
      $state: editedState,
    },
  );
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
async function saveCourseVersion(sql, ownerId, course) {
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
  for (let start = 0; start < items.length; start += BATCH_ROWS) {
    await upsertItems(sql, ownerId, items.slice(start, start + BATCH_ROWS), 'synced');
  }
}

export function courseRepository(scope) {
  const { ownerId, read, write } = scope;
  const fromServer = (save) => (course) => write((sql) => save(sql, ownerId, course), FROM_SYNC);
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
