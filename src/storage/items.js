import { LIMITS } from '../rules/limits.js';
import { Refusal } from '../rules/Refusal.js';
import { searchKey } from '../rules/text.js';
import { itemContent, languageTag, requireValid } from '../rules/validation.js';
import { insertCollection, requireEditable } from './collections.js';
import { BATCH_ROWS, EMPTY_ITEM_CONTENT, selectItems, upsertItems } from './itemRows.js';
import { findHome } from './recoverItems.js';

const IN_COLLECTION = `INDEXED BY items_in_order
  WHERE owner_id = ? AND collection_id = ? AND deleted_at IS NULL`;

const withMedia = ({ mediaType = 'none', mediaId = null, ...input }) => ({
  ...requireValid(itemContent, input),
  mediaType,
  mediaId,
});

export function itemRepository(scope) {
  const { ownerId, clock, newId, editedState, read, write } = scope;

  async function find(sql, id) {
    const clauses = 'WHERE owner_id = ? AND id = ? AND deleted_at IS NULL';
    const [item] = await selectItems(sql, clauses, [ownerId, id]);
    return item ?? null;
  }

  async function append(sql, collectionId, contents, onProgress) {
    await requireEditable(sql, ownerId, collectionId);
    const { count, last } = await sql.first(
      `SELECT count(*) AS count, coalesce(max(position), 0) AS last FROM items ${IN_COLLECTION}`,
      [ownerId, collectionId],
    );
    if (count + contents.length > LIMITS.itemsPerCollection) {
      throw new Refusal('collectionFull', { limit: LIMITS.itemsPerCollection });
    }
    const updatedAt = clock.corrected();
    const ids = [];
    for (let start = 0; start < contents.length; start += BATCH_ROWS) {
      const batch = contents.slice(start, start + BATCH_ROWS).map((content, index) => {
        const position = last + start + index + 1;
        return { ...content, id: newId(), collectionId, position, updatedAt };
      });
      await upsertItems(sql, ownerId, batch, editedState);
      ids.push(...batch.map((item) => item.id));
      onProgress?.(ids.length / contents.length);
    }
    return ids;
  }

  async function revise(sql, id, change) {
    const item = await find(sql, id);
    if (!item) throw new Refusal('itemGone');
    await requireEditable(sql, ownerId, item.collectionId);
    const updatedAt = clock.stampAfter(item.updatedAt);
    await upsertItems(sql, ownerId, [{ ...item, ...change(item), updatedAt }], editedState);
  }

  return {
    get: (id) => read((sql) => find(sql, id)),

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
    list: (collectionId, { search = '', limit = -1 } = {}) =>
      read((sql) =>
        selectItems(
          sql,
          `${IN_COLLECTION} AND instr(search_text, ?) ORDER BY position, id LIMIT ?`,
          [ownerId, collectionId, searchKey(search), limit],
        ),
      ),

    /** The item added last, whose languages the next one starts with. */
    last: (collectionId) =>
      read(async (sql) => {
        const clauses = `${IN_COLLECTION} ORDER BY position DESC LIMIT 1`;
        return (await selectItems(sql, clauses, [ownerId, collectionId]))[0] ?? null;
      }),

    /** `[promptKey, answerKey]` of every item, for finding duplicates. */
    keys: (collectionId) =>
      read(async (sql) => {
        const { json } = await sql.first(
          `SELECT json_group_array(json_array(prompt_key, answer_key)) AS json
          FROM items ${IN_COLLECTION}`,
          [ownerId, collectionId],
        );
        return JSON.parse(json);
      }),

    /** The language tags in use, the most used first. It reads every item. */
    languages: () =>
      read(async (sql) => {
        const text = `SELECT prompt_lang, answer_lang FROM items
          WHERE owner_id = ? AND deleted_at IS NULL GROUP BY 1, 2 ORDER BY count(*) DESC`;
        return [...new Set((await sql.all(text, [ownerId])).flatMap(Object.values))];
      }),

    add: (collectionId, input) =>
      write(async (sql) => (await append(sql, collectionId, [withMedia(input)]))[0]),

    /** Adds an item whose own collection is gone to the one called `title`. */
    addRecovered: (title, input) =>
      write(async (sql) =>
        append(sql, (await findHome(sql, scope, title, 1)).id, [withMedia(input)]),
      ),

    /**
     * Adds already validated items, all or none, to `{ collectionId }` or to a new
     * `{ collection: { title } }`. Gives the collection's id.
     */
    addMany: ({ collectionId, collection }, contents, onProgress) =>
      write(async (sql) => {
        const id = collectionId ?? (await insertCollection(sql, scope, collection));
        await append(sql, id, contents, onProgress);
        return id;
      }),

    /** Lays `changes` over the item as it is now. */
    async update(id, changes) {
      if (Object.keys(changes).length === 0) return;
      await write((sql) => revise(sql, id, (item) => withMedia({ ...item, ...changes })));
    },

    /** Its progress stays, unseen, in case a later edit on another device brings the item back. */
    remove: (id) =>
      write((sql) =>
        revise(sql, id, () => ({ ...EMPTY_ITEM_CONTENT, deletedAt: clock.corrected() })),
      ),

    setLanguages: (collectionId, { promptLang, answerLang }) =>
      write(async (sql) => {
        const tags = [promptLang, answerLang].map((tag) => requireValid(languageTag, tag));
        await requireEditable(sql, ownerId, collectionId);
        const text = `SELECT max(updated_at) AS latest FROM items ${IN_COLLECTION}`;
        const { latest } = await sql.first(text, [ownerId, collectionId]);
        await sql.run(
          `UPDATE items SET (prompt_lang, answer_lang, updated_at, sync_state) = (?, ?, ?, ?)
          WHERE owner_id = ? AND collection_id = ? AND deleted_at IS NULL
            AND (prompt_lang, answer_lang) != (?, ?)`,
          [...tags, clock.stampAfter(latest), editedState, ownerId, collectionId, ...tags],
        );
      }),
  };
}
