import { progressOnDevice } from '../rules/study/history.js';
import { NEVER_SEEN } from '../rules/study/leitner.js';
import { newRow } from '../rules/sync/changeRows.js';
import { byId, findRows, inBatches, saveRows, selectRows } from './rows.js';

/** A row that holds only what follows from answers has nothing of its own to push. */
const blankProgress = ({ id, collectionId }) =>
  newRow('progress', { ...NEVER_SEEN, id, collectionId, syncState: 'synced' }, 0);

/** The progress row of each `{ id, collectionId }`, a blank one where there is none. */
export async function progressRowsOf(sql, ownerId, items) {
  const ids = items.map(({ id }) => id);
  const stored = byId(await findRows(sql, ownerId, 'progress', ids));
  return items.map((item) => stored.get(item.id) ?? blankProgress(item));
}

export const answersOf = (sql, ownerId, itemIds) =>
  selectRows(
    sql,
    'answers',
    'INDEXED BY answers_by_item WHERE owner_id = ? AND item_id IN (SELECT value FROM json_each(?))',
    [ownerId, JSON.stringify(itemIds)],
  );

export const answeredItem = ({ itemId, collectionId }) => ({ id: itemId, collectionId });

/** Works out again the progress of each `{ id, collectionId }`, after a change to its history. */
export async function replayItems(sql, ownerId, items) {
  for (const batch of inBatches([...byId(items).values()])) {
    const histories = new Map(batch.map(({ id }) => [id, []]));
    for (const answer of await answersOf(sql, ownerId, [...histories.keys()])) {
      histories.get(answer.itemId).push(answer);
    }
    const rows = (await progressRowsOf(sql, ownerId, batch)).map((row) => ({
      ...row,
      ...progressOnDevice(row, histories.get(row.id)),
    }));
    for (const state of new Set(rows.map((row) => row.syncState))) {
      const inState = rows.filter((row) => row.syncState === state);
      await saveRows(sql, ownerId, 'progress', inState, state);
    }
  }
}
