import { LIMITS } from '../rules/limits.js';
import { Refusal } from '../rules/Refusal.js';
import { affirmedRow, editedRow } from '../rules/sync/changeRows.js';
import { withoutTag, withTags } from '../rules/tags.js';
import { itemContent, languageTag, requireValid } from '../rules/validation.js';
import { deleteItems, retagItems } from './bulkEdits.js';
import { insertCollection, requireEditable } from './collections.js';
import { IN_COLLECTION } from './itemRows.js';
import { importProgress } from './progress.js';
import { findHome } from './recoverItems.js';
import { byId, editRows, findRow, findRows, inBatches, saveRows } from './rows.js';

const SIDES = ['prompt', 'answer'];
const newLanguage = (side) =>
  `coalesce(iif(${side}_lang || '-' LIKE $replaced, $${side}, NULL), ${side}_lang)`;
const NEW_LANGUAGES = SIDES.map(newLanguage);

// A side that keeps its language keeps its stamp, or it would undo another device's choice.
const LANGUAGE_STAMPS = SIDES.reduce(
  (stamps, side) => `json_patch(${stamps},
    iif(${side}_lang = ${newLanguage(side)}, '{}', json_object('${side}Lang', CAST($stamp AS INTEGER))))`,
  'stamps',
);

const cleaned = (input) => ({ ...input, ...requireValid(itemContent, input) });

/** The part of the item repository that changes items. */
export function itemWrites(scope) {
  const { ownerId, clock, newId, editedState, write } = scope;

  async function requireOpenToNew(sql, collectionId) {
    const { isRecovered } = await requireEditable(sql, ownerId, collectionId);
    if (isRecovered) throw new Refusal('recoveredOnly');
  }

  async function append(sql, collectionId, contents, afterBatch) {
    const { count, last } = await sql.first(
      `SELECT count(*) AS count, coalesce(max(position), 0) AS last FROM items ${IN_COLLECTION}`,
      [ownerId, collectionId],
    );
    if (count + contents.length > LIMITS.itemsPerCollection) {
      throw new Refusal('collectionFull', { limit: LIMITS.itemsPerCollection });
    }
    const made = { collectionId, updatedAt: clock.corrected(), stamps: {}, isUnsent: true };
    const ids = [];
    for (const batch of inBatches(contents)) {
      const items = batch.map((content, index) => {
        return { ...content, ...made, id: newId(), position: last + ids.length + index + 1 };
      });
      await importProgress(sql, scope, items);
      await saveRows(sql, ownerId, 'items', items, editedState);
      ids.push(...items.map((item) => item.id));
      afterBatch?.(batch);
    }
    return ids;
  }

  /** Unlike a save from the editor, this never brings back an item that was deleted elsewhere. */
  async function changeMany(sql, collectionId, changeList, afterBatch) {
    await requireEditable(sql, ownerId, collectionId);
    const changes = byId(changeList);
    const change = (item, stamp) => editedRow('items', item, changes.get(item.id), stamp);
    for (const batch of inBatches([...changes.keys()])) {
      const found = await findRows(sql, ownerId, 'items', batch, 'deleted_at IS NULL');
      const items = found.filter((item) => item.collectionId === collectionId);
      await editRows(sql, scope, 'items', items, change);
      const carried = items.map(({ id }) => ({ ...changes.get(id), collectionId }));
      await importProgress(sql, scope, carried);
      afterBatch?.(batch);
    }
  }

  async function removeMany(sql, collectionId, ids, afterBatch) {
    await requireEditable(sql, ownerId, collectionId);
    for (const batch of inBatches(ids)) {
      await deleteItems(sql, scope, collectionId, batch);
      afterBatch?.(batch);
    }
  }

  const retag = (collectionId, ids, tagsFor) =>
    write(async (sql) => {
      await requireEditable(sql, ownerId, collectionId);
      await retagItems(sql, scope, collectionId, ids, tagsFor);
    });

  async function requireItem(sql, id, { mayBeDeleted = false } = {}) {
    const item = await findRow(sql, ownerId, 'items', id);
    if (!item || (item.deletedAt !== null && !mayBeDeleted)) throw new Refusal('itemGone');
    await requireEditable(sql, ownerId, item.collectionId);
    return item;
  }

  return {
    add: (collectionId, input) =>
      write(async (sql) => {
        await requireOpenToNew(sql, collectionId);
        return (await append(sql, collectionId, [cleaned(input)]))[0];
      }),

    /** Adds an item whose own collection is gone to the recovered ones, which `title` names. */
    addRecovered: (title, input) =>
      write(async (sql) =>
        append(sql, (await findHome(sql, scope, title, 1)).id, [cleaned(input)]),
      ),

    /**
     * Saves an import, all or nothing, in `{ collectionId }` or a new `{ collection: { title } }`,
     * and gives that collection's id. `contents` are validated already. They and the `changed`
     * items may carry `start` and `setAside`. An aborted `signal` is refused as `cancelled`.
     */
    addMany: ({ collectionId, collection }, contents, options = {}) =>
      write(async (sql) => {
        const { changed = [], removed = [], onProgress, signal } = options;
        let done = 0;
        function afterBatch(batch) {
          if (signal?.aborted) throw new Refusal('cancelled');
          done += batch.length;
          onProgress?.(done / (contents.length + changed.length + removed.length));
        }
        const id = collectionId ?? (await insertCollection(sql, scope, collection));
        if (contents.length > 0) await requireOpenToNew(sql, id);
        await removeMany(sql, id, removed, afterBatch);
        await changeMany(sql, id, changed, afterBatch);
        await append(sql, id, contents, afterBatch);
        return id;
      }),

    /**
     * A save from the editor: it lays `changes` over the item as it is now. Given all that the form
     * holds, as `whole`, it brings back an item that was deleted meanwhile.
     */
    update: (id, changes, whole) =>
      write(async (sql) => {
        const item = await requireItem(sql, id, { mayBeDeleted: Boolean(whole) });
        const wanted = item.deletedAt === null ? changes : whole;
        if (Object.keys(wanted).length === 0) return;
        const content = cleaned({ ...item, ...wanted });
        await editRows(sql, scope, 'items', [item], (row, stamp) => ({
          ...affirmedRow(editedRow('items', row, content, stamp), stamp),
          isUnsent: true,
        }));
      }),

    addTags: (collectionId, ids, tags) => retag(collectionId, ids, (item) => withTags(item, tags)),
    removeTag: (collectionId, ids, tag) =>
      retag(collectionId, ids, (item) => withoutTag(item, tag)),

    /** Its answers stay, unseen, in case a later save on another device brings the item back. */
    remove: (id) =>
      write(async (sql) => removeMany(sql, (await requireItem(sql, id)).collectionId, [id])),

    removeMany: (collectionId, ids) => write((sql) => removeMany(sql, collectionId, ids)),

    /** Sets `promptLang`, `answerLang` or both: on every item, or only `inPlaceOf` one language. */
    setLanguages: (collectionId, languages, { inPlaceOf = '%' } = {}) =>
      write(async (sql) => {
        const names = ['promptLang', 'answerLang'].filter((name) => name in languages);
        names.forEach((name) => requireValid(languageTag, languages[name]));
        const { promptLang: $prompt = null, answerLang: $answer = null } = languages;
        await requireEditable(sql, ownerId, collectionId);
        const text = `SELECT max(updated_at) AS latest FROM items ${IN_COLLECTION}`;
        const $stamp = clock.stampAfter((await sql.first(text, [ownerId, collectionId])).latest);
        const within = { $owner: ownerId, $collection: collectionId, $replaced: `${inPlaceOf}-%` };
        await sql.run(
          `UPDATE items SET (prompt_lang, answer_lang) = (${NEW_LANGUAGES}), updated_at = $stamp,
            stamps = ${LANGUAGE_STAMPS}, sync_state = $state
          WHERE owner_id = $owner AND collection_id = $collection AND deleted_at IS NULL
            AND (prompt_lang, answer_lang) != (${NEW_LANGUAGES})`,
          { ...within, $prompt, $answer, $stamp, $state: editedState },
        );
      }),
  };
}
