import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../src/rules/Refusal.js';

const PREVIEW_ITEMS = 5;
const SUMMARY = [
  'id',
  'title',
  'subject',
  'description',
  'premium',
  'published',
  'version',
  'digest',
  'itemCount',
];

const fromRow = (row) => ({
  ...row,
  premium: Boolean(row.premium),
  published: Boolean(row.published),
});

/** Every course, published or not, by title. The engines disagree on how text sorts. */
export async function listCourses(db) {
  const rows = await db.selectFrom('courses').select(SUMMARY).execute();
  return rows.map(fromRow).sort((a, b) => a.title.localeCompare(b.title, 'en'));
}

/** A course's summary, with the JSON texts named in `extras`: `preview` or `items`. */
export async function findCourse(db, id, extras = []) {
  const query = db.selectFrom('courses').select([...SUMMARY, ...extras]);
  const row = await query.where('id', '=', id).executeTakeFirst();
  return row && fromRow(row);
}

export async function requireCourse(db, id, extras) {
  const course = await findCourse(db, id, extras);
  if (!course) throw new Refusal('notFound');
  return course;
}

// Courses stored without these fields then keep their digest, and so their version.
const withoutBlanks = ({ note, tags, ...item }) => ({
  ...item,
  ...(note && { note }),
  ...(tags?.length && { tags }),
});

function toRow({ id, title, subject, description, premium, items }) {
  const content = {
    title,
    subject,
    description,
    premium: Number(premium),
    items: JSON.stringify(items.map(withoutBlanks)),
  };
  const preview = items
    .slice(0, PREVIEW_ITEMS)
    .map(({ distractors, promptSayAs, answerSayAs, note, tags, ...shown }) => shown);
  return {
    id,
    ...content,
    itemCount: items.length,
    preview: JSON.stringify(preview),
    digest: createHash('sha256').update(JSON.stringify(content)).digest('base64url'),
  };
}

// One statement decides the version, so processes that start together agree on it.
function upsert(db, course, { bundled, changes, onlyIf = sql`true` }) {
  const { id, ...row } = toRow(course);
  const version = sql`courses.version + CASE WHEN courses.digest = excluded.digest THEN 0 ELSE 1 END`;
  const fresh = Object.fromEntries(
    Object.keys(row).map((name) => [name, sql.ref(`excluded.${name}`)]),
  );
  return db
    .insertInto('courses')
    .values({ id, ...row, bundled, published: 1, version: 1 })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...fresh, ...changes, version })
        .where(onlyIf),
    )
    .execute();
}

/** Publishes for staff. From then on, a bundled course of that id no longer replaces it. */
export async function publishCourse(db, course) {
  await upsert(db, course, { bundled: 0, changes: { bundled: 0, published: 1 } });
  return findCourse(db, course.id);
}

/** Adds or updates a course that ships with the program, and undoes nothing that staff did. */
export const storeBundledCourse = (db, course) =>
  upsert(db, course, {
    bundled: 1,
    onlyIf: sql`courses.bundled = 1 AND courses.digest != excluded.digest`,
  });

/** False when there is no such course. */
export async function unpublishCourse(db, id) {
  const query = db.updateTable('courses').set({ published: 0 }).where('id', '=', id);
  return (await query.executeTakeFirst()).numUpdatedRows > 0;
}
