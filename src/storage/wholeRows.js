import { courseCollectionId, packRow } from '../rules/sync/syncRows.js';
import { COURSE_PREFIX, SYNC_KINDS } from '../rules/sync/tables.js';
import { itemFields } from '../rules/validation.js';
import { listAddedCourses } from './courses.js';
import { IN_COLLECTION } from './itemRows.js';
import { restoreRows, surveyRows } from './restoreRows.js';
import { BATCH_ROWS, selectPackedRows, selectRows } from './rows.js';

const FETCHED_ANSWERS = `(SELECT count(*) FROM answers INDEXED BY answers_by_item
  WHERE answers.owner_id = progress.owner_id AND item_id = progress.id AND NOT answers.is_unsent)`;
const LACKS_ANSWERS = `coalesce(summary ->> 'answerCount' > ${FETCHED_ANSWERS}, false)`;

const WORTH_KEEPING = {
  collections: 'deleted_at IS NULL',
  items: `deleted_at IS NULL AND collection_id NOT GLOB '${COURSE_PREFIX}*'`,
  progress: `stamps != '{}' AND NOT ${LACKS_ANSWERS}`,
};

/** A device that is still fetching an item's answers has only the server's summary of them. */
function startedFromSummary({ summary, ...row }) {
  return packRow('progress', {
    ...row,
    generation: 0,
    start: { ...summary.progress, holdsEarlierAnswers: true },
    stamps: { ...row.stamps, start: summary.lastStamp },
    updatedAt: Math.max(row.updatedAt, summary.lastStamp),
  });
}

async function readRows(sql, ownerId, onPage) {
  const clausesOf = (kind) => `WHERE owner_id = ? AND ${WORTH_KEEPING[kind] ?? 'true'}`;
  const counts = SYNC_KINDS.map((kind) => `(SELECT count(*) FROM ${kind} WHERE owner_id = $owner)`);
  const { total } = await sql.first(`SELECT ${counts.join(' + ')} AS total`, { $owner: ownerId });
  let done = 0;
  for (const kind of SYNC_KINDS) {
    const clauses = `${clausesOf(kind)} AND id > ? ORDER BY id LIMIT ${BATCH_ROWS}`;
    for (let lastId = ''; ;) {
      const rows = JSON.parse(await selectPackedRows(sql, kind, clauses, [ownerId, lastId]));
      if (rows.length === 0) break;
      await onPage(kind, rows, (done += rows.length) / total);
      [lastId] = rows.at(-1);
    }
  }
  const summed = await selectRows(sql, 'progress', `WHERE owner_id = ? AND ${LACKS_ANSWERS}`, [
    ownerId,
  ]);
  if (summed.length > 0) await onPage('progress', summed.map(startedFromSummary), 1);
}

/** A premium course's items are the server's to hand out. */
async function readCourses(sql, ownerId, onPage) {
  for (const { id, version, digest, premium } of await listAddedCourses(sql, ownerId)) {
    if (premium || version === null) continue;
    const collectionId = courseCollectionId(id);
    const rows = await selectRows(sql, 'items', `${IN_COLLECTION} ORDER BY position`, [
      ownerId,
      collectionId,
    ]);
    const items = rows.map((row) => [
      row.id.slice(collectionId.length + 1),
      Object.fromEntries(Object.keys(itemFields).map((name) => [name, row[name]])),
    ]);
    await onPage('courses', [{ id, version, digest, items }], 1);
  }
}

/** A whole library's way into a backup, and back. */
export const wholeRowRepository = (scope) => ({
  /** Awaits `onPage(kind, rows, shareDone)` for all there is. Nothing can change meanwhile. */
  readAll: (onPage) =>
    scope.read(async (sql) => {
      await readRows(sql, scope.ownerId, onPage);
      await readCourses(sql, scope.ownerId, onPage);
    }),
  survey: (backup, onStep) => scope.read((sql) => surveyRows(sql, scope, backup, onStep)),
  restore: (backup, options) => scope.write((sql) => restoreRows(sql, scope, backup, options)),
});
