import { courseCollectionId } from '../rules/sync/syncRows.js';
import {
  findCourseCollection,
  listAddedCourses,
  markCourseAdded,
  saveCourseDetails,
  saveCourseVersion,
} from '../storage/courseRows.js';
import { FROM_SYNC } from './exchanges.js';

const WITHHELD = ['premiumRequired', 'notFound'];

/** Puts a course in the library, unless it is there already, and gives its collection's id. */
export async function addCourse({ scope, ownerId }, api, courseId) {
  const course = await api.getCourseItems(courseId);
  await scope.write(async (sql) => {
    const existing = await findCourseCollection(sql, ownerId, courseId);
    if (existing?.deletedAt !== null) await markCourseAdded(sql, scope, course);
    if (existing?.courseVersion !== course.version) await saveCourseVersion(sql, ownerId, course);
  });
  return courseCollectionId(courseId);
}

const addedCourses = ({ scope, ownerId }) => scope.read((sql) => listAddedCourses(sql, ownerId));

async function fetchVersion({ scope, ownerId }, api, courseId, options) {
  const { signal, mayWrite = () => true, withheld } = options;
  if (!mayWrite()) return;
  try {
    const course = await api.getCourseItems(courseId, { signal });
    if (mayWrite()) await scope.write((sql) => saveCourseVersion(sql, ownerId, course), FROM_SYNC);
  } catch (error) {
    if (!WITHHELD.includes(error.code)) throw error;
    withheld?.add(courseId);
  }
}

/** Fetches the items of courses that another device added, except those in the set `withheld`. */
export async function fetchMissingCourses(library, api, options) {
  for (const { id, version } of await addedCourses(library)) {
    if (version === null && !options.withheld.has(id)) {
      await fetchVersion(library, api, id, options);
    }
  }
}

/**
 * Brings the added courses up to their published versions, keeping progress. One whose items the
 * server withholds stays as it is. Nothing is saved while `mayWrite()` is false.
 */
export async function refreshCourses(library, api, options = {}) {
  const { scope, ownerId } = library;
  const { signal, mayWrite = () => true } = options;
  const added = await addedCourses(library);
  if (added.length === 0 || !mayWrite()) return;
  const published = await api.listCourses({ signal });
  for (const own of added) {
    const course = published.find(({ id }) => id === own.id) ?? own;
    const changed =
      course.title !== own.title ||
      course.description !== own.description ||
      Number(course.premium) !== own.premium;
    if (changed && mayWrite()) {
      await scope.write((sql) => saveCourseDetails(sql, ownerId, course), FROM_SYNC);
    }
    const isOutdated = course.version !== own.version || (course.digest ?? null) !== own.digest;
    if (own.version === null || isOutdated) {
      await fetchVersion(library, api, own.id, options);
    }
  }
}
