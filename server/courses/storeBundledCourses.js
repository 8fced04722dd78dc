import { readdir, readFile } from 'node:fs/promises';
import { courseFile } from './courseFile.js';
import { storeBundledCourse } from './catalog.js';

const FOLDER = new URL('../../courses/', import.meta.url);

export async function storeBundledCourses(db) {
  for (const name of await readdir(FOLDER)) {
    if (!name.endsWith('.json')) continue;
    const text = await readFile(new URL(name, FOLDER), 'utf8');
    await storeBundledCourse(db, courseFile.parse(JSON.parse(text)));
  }
}
