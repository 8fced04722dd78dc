import { selectShown, shownIn } from './itemFilter.js';
import { IN_COLLECTION, selectItems } from './itemRows.js';
import { itemWrites } from './itemWrites.js';
import { findRow } from './rows.js';

export function itemRepository(scope) {
  const { ownerId, read } = scope;

  return {
    ...itemWrites(scope),

    get: (id) =>
      read(async (sql) => {
        const item = await findRow(sql, ownerId, 'items', id);
        return item?.deletedAt === null ? item : null;
      }),

    /** Those of `ids` that exist, in that order. */
    getMany: (ids) =>
      read((sql) =>
        selectItems(
          sql,
          `JOIN (SELECT key, value FROM json_each(?)) ON id = value
          WHERE owner_id = ? AND deleted_at IS NULL ORDER BY key`,
          [JSON.stringify(ids), ownerId],
        ),
      ),

    /** In the order they were added. A negative limit gives them all. */
    list: (collectionId, { limit = -1, ...filter } = {}) =>
      read((sql) => selectShown(sql, shownIn(scope, collectionId, filter), limit)),

    /** The item added last, whose languages the next one starts with. */
    last: (collectionId) =>
      read(async (sql) => {
        const clauses = `${IN_COLLECTION} ORDER BY position DESC LIMIT 1`;
        return (await selectItems(sql, clauses, [ownerId, collectionId]))[0] ?? null;
      }),

    /** The language tags in use, the most used first. It reads every item. */
    languages: () =>
      read(async (sql) => {
        const text = `SELECT prompt_lang, answer_lang FROM items
          WHERE owner_id = ? AND deleted_at IS NULL GROUP BY 1, 2 ORDER BY count(*) DESC`;
        return [...new Set((await sql.all(text, [ownerId])).flatMap(Object.values))];
      }),
  };
}
