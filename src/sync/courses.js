const WITHHELD = ['premiumRequired', 'notFound'];

export const addCourse = async (library, api, courseId) =>
  library.courses.add(await api.getCourseItems(courseId));

async function fetchVersion(library, api, courseId, options) {
  const { signal, mayWrite = () => true, withheld } = options;
  if (!mayWrite()) return;
  try {
    const course = await api.getCourseItems(courseId, { signal });
    if (mayWrite()) await library.courses.saveVersion(course);
  } catch (error) {
    if (!WITHHELD.includes(error.code)) throw error;
    withheld?.add(courseId);
  }
}

/** Fetches the items of courses that another device added, except those in the set `withheld`. */
export async function fetchMissingCourses(library, api, options) {
  for (const { id, version } of await library.courses.added()) {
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
  const { signal, mayWrite = () => true } = options;
  const added = await library.courses.added();
  if (added.length === 0 || !mayWrite()) return;
  const published = await api.listCourses({ signal });
  for (const own of added) {
    const course = published.find(({ id }) => id === own.id) ?? own;
    const changed =
      course.title !== own.title ||
      course.description !== own.description ||
      Number(course.premium) !== own.premium;
    if (changed && mayWrite()) await library.courses.saveDetails(course);
    const isOutdated = course.version !== own.version || (course.digest ?? null) !== own.digest;
    if (own.version === null || isOutdated) {
      await fetchVersion(library, api, own.id, options);
    }
  }
}
