import { comparisonKey, searchKey } from '../rules/text.js';

export { EMPTY_ITEM_CONTENT } from '../rules/sync/syncRows.js';

// Rows cross to and from SQLite as one JSON value, which is many times quicker than one by one.

/** As many as one statement should carry. */
export const BATCH_ROWS = 2500;

const ITEM_JSON = `json_object(
  'id', id, 'collectionId', collection_id, 'position', position,
  'prompt', prompt, 'answer', answer, 'distractors', json(distractors),
  'promptLang', prompt_lang, 'answerLang', answer_lang,
  'promptSayAs', prompt_say_as, 'answerSayAs', answer_say_as,
  'mediaType', media_type, 'mediaId', media_id,
  'updatedAt', updated_at, 'deletedAt', deleted_at, 'syncState', sync_state,
  'box', box, 'dueAt', due_at)`;

/** The items that `SELECT * FROM items <clauses>` would give, in its order. */
export async function selectItems(sql, clauses, values) {
  const { json } = await sql.first(
    `SELECT json_group_array(${ITEM_JSON}) AS json FROM (SELECT * FROM items ${clauses})`,
    values,
  );
  return JSON.parse(json);
}

const COLUMNS = Object.entries({
  id: (item) => item.id,
  collection_id: (item) => item.collectionId,
  position: (item) => item.position,
  prompt: (item) => item.prompt,
  answer: (item) => item.answer,
  distractors: (item) => item.distractors,
  prompt_lang: (item) => item.promptLang,
  answer_lang: (item) => item.answerLang,
  prompt_say_as: (item) => item.promptSayAs ?? '',
  answer_say_as: (item) => item.answerSayAs ?? '',
  media_type: (item) => item.mediaType ?? 'none',
  media_id: (item) => item.mediaId,
  updated_at: (item) => item.updatedAt,
  deleted_at: (item) => item.deletedAt,
  prompt_key: (item) => comparisonKey(item.prompt),
  answer_key: (item) => comparisonKey(item.answer),
  search_text: (item) =>
    [item.prompt, item.answer, item.promptSayAs, item.answerSayAs]
      .filter(Boolean)
      .map(searchKey)
      .join('\n'),
});
const NAMES = COLUMNS.map(([name]) => name);

// Unless it is materialized, json_each writes a row's text out again for every column.
const UPSERT = `
  WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each($rows))
  INSERT INTO items (owner_id, sync_state, box, due_at, ${NAMES.join(', ')})
  SELECT $owner, $state, coalesce(progress.box, 0), progress.due_at,
    ${NAMES.map((_, index) => `value ->> ${index}`).join(', ')}
  FROM incoming LEFT JOIN progress ON owner_id = $owner AND item_id = value ->> 0
  WHERE true
  ON CONFLICT DO UPDATE SET sync_state = $state,
    ${NAMES.slice(1).map((name) => `${name} = excluded.${name}`)}
  WHERE $state != 'synced' OR sync_state = 'synced'`;

/**
 * The one way that item content is written: it keeps the derived columns right. What comes from the
 * server, as `synced`, never replaces an edit that has yet to go there.
 */
export async function upsertItems(sql, ownerId, items, syncState) {
  if (items.length === 0) return;
  const rows = items.map((item) => COLUMNS.map(([, valueOf]) => valueOf(item)));
  await sql.run(UPSERT, { $owner: ownerId, $state: syncState, $rows: JSON.stringify(rows) });
}
