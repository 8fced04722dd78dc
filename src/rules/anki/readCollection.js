import { orDamaged } from '../archive/archiveFaults.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';
import { decodeTemplate } from './protobuf.js';

const PAGE_ROWS = 5000;
const SEPARATOR = '\x1f';

// Anki's own collation is unknown to other programs, and only sorts names.
const PREPARE = `PRAGMA trusted_schema = OFF; PRAGMA writable_schema = ON;
  UPDATE sqlite_master SET sql = replace(sql, 'unicase', 'nocase');
  PRAGMA writable_schema = RESET`;

const textOf = (column) => `CAST(ifnull(${column}, '') AS TEXT)`;
const numberOf = (column) => `CAST(ifnull(${column}, 0) AS INTEGER)`;

// Ids are read as text, since those that other programs make can be too long for a number.
const NOTE_COLUMNS = ['id', 'guid', 'mid', 'tags', 'flds'].map(textOf);
// A card in a filtered deck keeps its own deck and due date in `odid` and `odue`.
const CARD_COLUMNS = [
  ...['nid', 'iif(odid, odid, did)'].map(textOf),
  ...['ord', 'type', 'queue', 'iif(odid AND odue, odue, due)', 'ivl', 'reps', 'lapses'].map(
    numberOf,
  ),
];

/** Note types and decks as the first two generations keep them, in JSON. */
async function readJsonLayout(all) {
  const [{ models, decks }] = await all('SELECT models, decks FROM col');
  return {
    noteTypes: Object.entries(JSON.parse(models)).map(([id, { name, flds, tmpls }]) => ({
      id,
      name: String(name),
      fields: flds.map((field) => String(field.name)),
      front: String(tmpls[0]?.qfmt ?? ''),
      back: String(tmpls[0]?.afmt ?? ''),
    })),
    decks: new Map(
      Object.entries(JSON.parse(decks)).map(([id, { name }]) => [id, name.split('::')]),
    ),
  };
}

// In a browser, expo-sqlite overwrites each row's blob with the next row's.
const fromHex = (text) => Uint8Array.from(text.match(/../g) ?? [], (byte) => parseInt(byte, 16));

async function readTableLayout(all) {
  const types = await all(
    `SELECT ${textOf('id')} AS id, ${textOf('notetypes.name')} AS name,
      hex(templates.config) AS config,
      (SELECT json_group_array(${textOf('name')})
        FROM (SELECT name FROM fields WHERE ntid = notetypes.id ORDER BY ord)) AS fields
    FROM notetypes JOIN templates ON ntid = notetypes.id AND ord = 0`,
  );
  const decks = await all(`SELECT ${textOf('id')} AS id, name FROM decks`);
  return {
    noteTypes: types.map(({ id, name, fields, config }) => ({
      id,
      name,
      fields: JSON.parse(fields),
      ...decodeTemplate(fromHex(config)),
    })),
    decks: new Map(decks.map(({ id, name }) => [id, name.split(SEPARATOR)])),
  };
}

async function readOverview(database, all) {
  await database.execAsync(PREPARE);
  const parts = await all('SELECT type, name FROM sqlite_master');
  // Anki makes no views, and one that stood in for a table could run for ever.
  if (parts.some(({ type }) => type === 'view')) throw new Refusal('fileDamaged');
  const [overview] = await all(
    `SELECT ${numberOf('crt')} * 1000.0 AS createdAt, (SELECT count(*) FROM notes) AS noteCount,
      (SELECT count(*) FROM cards) AS cardCount FROM col`,
  );
  if (overview.noteCount > LIMITS.itemsPerCollection) {
    throw new Refusal('packageTooLong', { limit: LIMITS.itemsPerCollection });
  }
  const hasTables = parts.some(({ name }) => name === 'notetypes');
  return { ...overview, ...(await (hasTables ? readTableLayout : readJsonLayout)(all)) };
}

/** Awaits `onRows` for each page of a table. A page crosses from SQLite as one JSON value. */
async function readPages(all, { table, columns, count }, onRows) {
  for (let after = '', read = 0; read < count; read += PAGE_ROWS) {
    const { rows, last } = await orDamaged(async () => {
      const [page] = await all(
        `SELECT json_group_array(json_array(${columns})) AS json, ${textOf('max(place)')} AS last
        FROM (SELECT rowid AS place, * FROM ${table} ${after} ORDER BY rowid LIMIT ${PAGE_ROWS})`,
      );
      return { rows: JSON.parse(page.json), last: page.last };
    });
    after = `WHERE rowid > ${last}`;
    await onRows(rows);
  }
}

/**
 * The note types, decks and notes of Anki's database, which is behind expo-sqlite's interface.
 * Notes come in the order they were made, each with its cards in order.
 */
export async function readCollection(database, onStep) {
  const all = (text) => database.getAllAsync(text, []);
  const { noteCount, cardCount, ...rest } = await orDamaged(() => readOverview(database, all));
  let done = 0;
  const step = (rows) => onStep((done += rows.length) / (noteCount + cardCount));

  const notes = new Map();
  await readPages(all, { table: 'notes', columns: NOTE_COLUMNS, count: noteCount }, (rows) => {
    for (const [id, guid, typeId, tags, fields] of rows) {
      notes.set(id, { guid, typeId, tags, fields: fields.split(SEPARATOR), cards: [] });
    }
    return step(rows);
  });
  await readPages(all, { table: 'cards', columns: CARD_COLUMNS, count: cardCount }, (rows) => {
    for (const [noteId, deckId, ord, type, queue, due, interval, reviews, lapses] of rows) {
      notes.get(noteId)?.cards.push({ deckId, ord, type, queue, due, interval, reviews, lapses });
    }
    return step(rows);
  });
  notes.forEach(({ cards }) => cards.sort((a, b) => a.ord - b.ord));
  return { ...rest, notes: [...notes.values()] };
}
