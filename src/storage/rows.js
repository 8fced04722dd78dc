import { NEVER_SEEN } from '../rules/study/leitner.js';
import { courseIdOf } from '../rules/sync/syncRows.js';
import { forEachTable } from '../rules/sync/tables.js';
import { comparisonKey, searchKey } from '../rules/text.js';

// Reads and writes the rows of any synced table, as rules/sync/tables.js describes it. Rows cross to
// and from SQLite as one JSON value, which is many times quicker than one by one.

/** As many as one statement should carry. */
export const BATCH_ROWS = 2500;

export function* inBatches(list) {
  for (let start = 0; start < list.length; start += BATCH_ROWS) {
    yield list.slice(start, start + BATCH_ROWS);
  }
}

const searchText = (item) =>
  [item.prompt, item.answer, item.promptSayAs, item.answerSayAs, item.note]
    .filter(Boolean)
    .map(searchKey)
    .join('\n');

/**
 * The columns that stay on the device. `from` computes one from its row. One that is `copied` is
 * read from the item's progress when the item is inserted, and triggers keep it right after that.
 */
const LOCAL_FIELDS = {
  collections: [
    { name: 'source', from: ({ id }) => (courseIdOf(id) ? 'course' : 'own') },
    { name: 'courseId', from: ({ id }) => courseIdOf(id) },
    { name: 'courseVersion' },
    { name: 'courseDigest' },
  ],
  items: [
    { name: 'promptKey', isUnread: true, from: ({ prompt }) => comparisonKey(prompt) },
    { name: 'answerKey', isUnread: true, from: ({ answer }) => comparisonKey(answer) },
    { name: 'searchText', isUnread: true, from: searchText },
    { name: 'box', copied: 'coalesce(progress.box, 0)' },
    { name: 'dueAt', copied: 'max(progress.due_at, coalesce(progress.rest_until, 0))' },
    { name: 'boxDueAt', isUnread: true, copied: 'progress.due_at' },
    { name: 'setAside', blank: false, copied: 'coalesce(progress.set_aside, 0)' },
  ],
  progress: Object.entries(NEVER_SEEN).map(([name, blank]) => ({ name, blank })),
};

const columnOf = ({ name }) => name.replace(/[A-Z]/g, '_$&').toLowerCase();

/** A field as SQL for use inside json_object or json_array. */
function asJson(field) {
  const column = columnOf(field);
  if (typeof field.blank === 'boolean') return `json(iif(${column}, 'true', 'false'))`;
  return field.isJson ? `json(${column})` : column;
}

function asPushed(field) {
  if (field.isServers) return 'NULL';
  if (!field.isParents) return asJson(field);
  return `coalesce((SELECT ${columnOf(field)} FROM collections parent
    WHERE parent.owner_id = found.owner_id AND parent.id = collection_id), 0)`;
}

// Unless it is materialized, json_each writes a row's text out again for every column.
const upsertText = (kind, { written, copied }, sources) => `
  WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each($rows))
  INSERT INTO ${kind} (owner_id, sync_state, ${[...written, ...copied].map(columnOf)})
  SELECT $owner, $state,
    ${[...sources, ...copied.map((field) => field.copied)]}
  FROM incoming
    ${copied.length > 0 ? 'LEFT JOIN progress ON owner_id = $owner AND id = value ->> 0' : ''}
  WHERE true
  ON CONFLICT DO UPDATE SET sync_state = $state,
    ${written.slice(1).map((field) => `${columnOf(field)} = excluded.${columnOf(field)}`)}`;

const TABLES = forEachTable((synced, { kind }) => {
  const fields = [
    ...synced.filter((field) => !field.isParents),
    ...(LOCAL_FIELDS[kind] ?? []),
    { name: 'isUnsent', blank: false },
  ];
  const read = [...fields.filter((field) => !field.isUnread), { name: 'syncState' }];
  const written = fields.filter((field) => !field.copied);
  const copied = fields.filter((field) => field.copied);
  return {
    written,
    copied,
    object: `json_object(${read.map((field) => `'${field.name}', ${asJson(field)}`)})`,
    packed: `json_array(${synced.map(asPushed)})`,
  };
});

async function selectJson(sql, shape, kind, clauses, values) {
  const { json } = await sql.first(
    `SELECT json_group_array(${TABLES[kind][shape]}) AS json
    FROM (SELECT ${kind}.* FROM ${kind} ${clauses}) found`,
    values,
  );
  return json;
}

/** The rows that `SELECT * FROM <kind> <clauses>` would give, in its order. */
export const selectRows = async (sql, kind, clauses, values) =>
  JSON.parse(await selectJson(sql, 'object', kind, clauses, values));

/** The same rows as they are pushed, in JSON text. */
export const selectPackedRows = (sql, kind, clauses, values) =>
  selectJson(sql, 'packed', kind, clauses, values);

/** An owner's rows that have one of `ids` and meet the `condition`, deleted ones included. */
export const findRows = (sql, ownerId, kind, ids, condition = 'true') =>
  selectRows(
    sql,
    kind,
    `WHERE owner_id = ? AND id IN (SELECT value FROM json_each(?)) AND ${condition}`,
    [ownerId, JSON.stringify(ids)],
  );

export const findRow = async (sql, ownerId, kind, id) =>
  (await selectRows(sql, kind, 'WHERE owner_id = ? AND id = ?', [ownerId, id]))[0];

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** By column, the fields that `row` has and all that derives from them. */
export const asColumns = (kind, row) =>
  Object.fromEntries(
    TABLES[kind].written
      .filter(({ name, from }) => from || name in row)
      .map((field) => [columnOf(field), field.from ? field.from(row) : row[field.name]]),
  );

function storedValue({ name, blank, from, isJson }, row) {
  const value = from ? from(row) : (row[name] ?? blank);
  return isJson && value !== null ? JSON.stringify(value) : value;
}

/** The one way that whole rows are written: it keeps the columns that derive from them right. */
export async function saveRows(sql, ownerId, kind, rows, syncState) {
  const table = TABLES[kind];
  for (const batch of inBatches(rows)) {
    const columns = table.written.map((field) => batch.map((row) => storedValue(field, row)));
    // Most columns are the same in a whole batch, and SQLite then reads their value only once.
    const varying = columns.filter(
      (column, index) => index === 0 || column.some((value) => value !== column[0]),
    );
    const sources = columns.map((column, index) =>
      varying.includes(column)
        ? `value ->> ${varying.indexOf(column)}`
        : `(SELECT $first ->> ${index})`,
    );
    await sql.run(upsertText(kind, table, sources), {
      $owner: ownerId,
      $state: syncState,
      $rows: JSON.stringify(batch.map((_, row) => varying.map((column) => column[row]))),
      ...(varying.length < columns.length && {
        $first: JSON.stringify(columns.map(([value]) => value)),
      }),
    });
  }
}

/** Saves, as edits of this device, those of `rows` that `change(row, stamp)` changes. */
export function editRows(sql, { ownerId, clock, editedState }, kind, rows, change) {
  const edited = rows
    .map((row) => change(row, clock.stampAfter(row.updatedAt)))
    .filter((row, index) => row !== rows[index]);
  return saveRows(sql, ownerId, kind, edited, editedState);
}
