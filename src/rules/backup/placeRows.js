import { affirmedRow, mergeRows } from '../sync/changeRows.js';
import { courseIdOf, generationToAdd } from '../sync/syncRows.js';

// Where the rows of a backup belong in a library that has moved on since it was made.

const isDeleted = (row) => row !== undefined && row.deletedAt !== null;

/**
 * Deleting a collection is final, so it comes back under other ids. They follow from the old ones,
 * and so a second restore, on any device, finds the copy instead of making another.
 */
const copyId = (id, copies) =>
  copies === 0 ? id : id.replace(/(?:_(\d+))?$/, (_, number = 1) => `_${Number(number) + copies}`);

function placeOwnCollection(row, known) {
  let copies = 0;
  while (isDeleted(known.get(copyId(row.id, copies)))) copies += 1;
  const id = copyId(row.id, copies);
  const local = known.get(id);
  const loss = copies > 0 && !local ? 'collection' : null;
  return { row: { ...row, id }, local, copies, loss, lostUntil: loss ? Infinity : -1 };
}

function placeCourse(row, known) {
  const stored = known.get(row.id);
  const place = {
    row: { ...row, generation: generationToAdd(stored) },
    local: isDeleted(stored) ? undefined : stored,
    copies: 0,
  };
  const removedAt = stored?.deletedAt ?? stored?.historyFrom ?? 0;
  if (removedAt <= row.createdAt) return { ...place, loss: null, lostUntil: -1 };
  if (place.local) return { ...place, loss: 'progress', lostUntil: removedAt };
  return { ...place, loss: 'course', lostUntil: Infinity };
}

/**
 * A backup's collection among the library's `known` rows: the `row` that it becomes, and the live
 * `local` one that it joins, if any. `loss` says whether the learner has since deleted the
 * `collection`, removed the `course`, or dropped its `progress` by adding it afresh. Rows stamped
 * up to `lostUntil` went with that, and come back only when they are asked for.
 */
export const placeCollection = (row, known) =>
  courseIdOf(row.id) ? placeCourse(row, known) : placeOwnCollection(row, known);

/** A row of a collection that has been placed, under its new ids. */
export function placeChild(row, { copies }) {
  if (copies === 0) return row;
  const [id, collectionId, itemId] = [row.id, row.collectionId, row.itemId].map(
    (old) => old && copyId(old, copies),
  );
  return { ...row, id, collectionId, itemId };
}

/** What to store for a backup's `row`, given the library's `local` one. Null if nothing changes. */
export function restoredRow(kind, local, row) {
  if (!local) return { ...row, isUnsent: true };
  const stored = { generation: row.generation, ...local };
  const merged = mergeRows(kind, stored, row);
  if (merged === stored) return null;
  // A push that is on its way must not take the merged row off the queue.
  return { ...local, ...merged, updatedAt: Math.max(merged.updatedAt, local.updatedAt + 1) };
}

/** Newcomers rank after the library's own collections, should its plan have a limit. */
export function restoredCollection({ row, local }, now) {
  const { joinedAt, ...stamps } = row.stamps;
  return restoredRow('collections', local, { ...row, stamps, joinedAt: now });
}

export const wasDeletedSince = (local, item) =>
  isDeleted(local) && !restoredRow('items', local, item);

export const revivedItem = (local, item, stampAfter) => ({
  ...affirmedRow(item, stampAfter(Math.max(local.updatedAt, item.updatedAt))),
  isUnsent: true,
});
