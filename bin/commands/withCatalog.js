import { OperatorError } from '../../server/OperatorError.js';
import { withDatabase } from './storage.js';

/** The bundled courses are stored first, so that staff can work before the server's first start. */
export async function withCatalog(options, work) {
  const catalog = await import('../../server/courses/catalog.js');
  const { storeBundledCourses } = await import('../../server/courses/storeBundledCourses.js');
  return withDatabase({ ...options, mayCreate: true }, async (db) => {
    await storeBundledCourses(db);
    return work(db, catalog);
  });
}

export const noSuchCourse = (id) =>
  new OperatorError(`There is no course "${id}". \`flashcard-study course list\` shows their ids.`);
