import {
  placeChild,
  placeCollection,
  restoredCollection,
  restoredRow,
  revivedItem,
  wasDeletedSince,
} from '../rules/backup/placeRows.js';
import { LIMITS } from '../rules/limits.js';
import { Refusal } from '../rules/Refusal.js';
import { SYNC_KINDS } from '../rules/sync/tables.js';
import { findCourseCollection, saveCourseVersion } from './courses.js';
import { answeredItem, replayItems } from './history.js';
import { IN_COLLECTION } from './itemRows.js';
import { byId, findRows, saveRows, selectRows } from './rows.js';

const SAMPLE_PROMPTS = 3;

// A restore deletes nothing. Only an answer's deletion, which is an Undo, counts.
const isLive = (row) => row.deletedAt === null;

/** The place of each of the backup's collections, by its id there. */
async function findPlaces(sql, ownerId, backup) {
  const known = byId(await selectRows(sql, 'collections', 'WHERE owner_id = ?', [ownerId]));
  const places = new Map();
  await backup.readPages('collections', (rows) => {
    for (const row of rows.filter(isLive)) places.set(row.id, placeCollection(row, known));
  });
  return places;
}

/** Each row of a page as `{ place, row, local }`: under its new ids, beside the library's own. */
async function pairRows(sql, ownerId, kind, rows, places) {
  const placed = rows.flatMap((row) => {
    const place = places.get(row.collectionId);
    return place && (kind !== 'items' || isLive(row)) ? { place, row: placeChild(row, place) } : [];
  });
  const ids = placed.map(({ row }) => row.id);
  const stored = byId(await findRows(sql, ownerId, kind, ids));
  return placed.map((pair) => ({ ...pair, local: stored.get(pair.row.id) }));
}

/**
 * What the library has lost since the backup, as `offers` of `{ id, kind, title, itemCount,
 * prompts, mediaIds }`, and the `mediaIds` that a restore needs whichever of them are taken.
 */
export async function surveyRows(sql, { ownerId }, backup, onStep) {
  const places = await findPlaces(sql, ownerId, backup);
  const offers = new Map();
  for (const [id, place] of places) {
    const { title } = place.local ?? place.row;
    const kind = place.loss ?? 'items';
    offers.set(place, { id, kind, title, itemCount: 0, prompts: [], mediaIds: [] });
  }
  const mediaIds = [];
  let done = 0;
  await backup.readPages('items', async (rows) => {
    for (const { place, row, local } of await pairRows(sql, ownerId, 'items', rows, places)) {
      if (place.loss || wasDeletedSince(local, row)) {
        const offer = offers.get(place);
        offer.itemCount += 1;
        if (offer.itemCount <= SAMPLE_PROMPTS) offer.prompts.push(row.prompt);
        if (row.mediaId) offer.mediaIds.push(row.mediaId);
      } else if (row.mediaId) {
        mediaIds.push((restoredRow('items', local, row) ?? local).mediaId);
      }
    }
    await onStep((done += rows.length) / backup.count('items'));
  });
  const isLoss = ({ kind, itemCount }) => kind !== 'items' || itemCount > 0;
  return { offers: [...offers.values()].filter(isLoss), mediaIds };
}

async function requireRoom(sql, ownerId, collectionIds) {
  for (const id of collectionIds) {
    const text = `SELECT count(*) AS count FROM items ${IN_COLLECTION}`;
    if ((await sql.first(text, [ownerId, id])).count > LIMITS.itemsPerCollection) {
      throw new Refusal('collectionFull', { limit: LIMITS.itemsPerCollection });
    }
  }
}

/** Gives a course the backup's items until the server can be asked for its own. */
async function fillCourse(sql, ownerId, course) {
  const collection = await findCourseCollection(sql, ownerId, course.id);
  if (collection?.courseVersion !== null) return;
  const items = course.items.map(([id, content]) => ({ ...content, id }));
  await saveCourseVersion(sql, ownerId, { ...collection, ...course, items });
}

/**
 * Merges a backup's rows as sync would, and queues those that change anything. `wanted` has the ids
 * of the offers that were taken. Gives how many rows `changed`, and how many were `leftOut` as unsound.
 */
export async function restoreRows(sql, { ownerId, clock, editedState }, file, { wanted, onStep }) {
  const outcome = { changed: 0, leftOut: 0 };
  let done = 0;
  const backup = {
    readPages: (kind, onRows) =>
      file.readPages(kind, async (rows, leftOut) => {
        outcome.leftOut += leftOut;
        await onRows(rows);
        await onStep((done += rows.length) / file.count(...SYNC_KINDS, 'courses'));
      }),
  };
  async function save(kind, rows) {
    const changed = rows.filter(Boolean);
    outcome.changed += changed.length;
    await saveRows(sql, ownerId, kind, changed, editedState);
    return changed;
  }

  await backup.readPages('preferences', async (rows) => {
    const stored = byId(await selectRows(sql, 'preferences', 'WHERE owner_id = ?', [ownerId]));
    await save(
      'preferences',
      rows.map((row) => restoredRow('preferences', stored.get(row.id), row)),
    );
  });

  const places = await findPlaces(sql, ownerId, backup);
  const taken = new Set(wanted.map((id) => places.get(id)));
  const comesBack = (place, row) => taken.has(place) || row.updatedAt > place.lostUntil;
  const returning = [...places.values()].filter((place) => comesBack(place, place.row));
  const now = clock.corrected();
  await save(
    'collections',
    returning.map((place) => restoredCollection(place, now)),
  );

  async function restoreChildren(kind, onChanged) {
    const restore = ({ place, row, local }) =>
      kind === 'items' && taken.has(place) && wasDeletedSince(local, row)
        ? revivedItem(local, row, clock.stampAfter)
        : comesBack(place, row) && restoredRow(kind, local, row);
    await backup.readPages(kind, async (rows) => {
      const pairs = await pairRows(sql, ownerId, kind, rows, places);
      (await save(kind, pairs.map(restore))).forEach(onChanged);
    });
  }

  const studied = new Map();
  await restoreChildren('progress', ({ id, collectionId }) =>
    studied.set(id, { id, collectionId }),
  );
  await restoreChildren('answers', (answer) => studied.set(answer.itemId, answeredItem(answer)));
  // Before the items, so that each is written once, with its box.
  await replayItems(sql, ownerId, [...studied.values()]);
  const grown = new Set();
  await restoreChildren('items', ({ collectionId }) => grown.add(collectionId));
  await requireRoom(sql, ownerId, grown);
  await backup.readPages('courses', async (courses) => {
    for (const course of courses) await fillCourse(sql, ownerId, course);
  });
  return outcome;
}
