import { strToU8, zipSync } from 'fflate';
import { PbfWriter } from 'pbf';
import { nodeConnection } from '../../../storage/testing/nodeConnection.js';

export const CREATED_AT = Date.UTC(2024, 0, 1, 4);

export const BASIC = {
  name: 'Basic',
  fields: ['Front', 'Back'],
  front: '{{Front}}',
  back: '{{FrontSide}}<hr id=answer>{{Back}}',
};

export const CLOZE = {
  name: 'Cloze',
  fields: ['Text', 'Back Extra'],
  front: '{{cloze:Text}}',
  back: '{{cloze:Text}}<br>{{Back Extra}}',
};

export const DECOY_NOTES = [
  { fields: ['Please update to the latest Anki version, then import the file again.', 'x'] },
];

const SHARED_TABLES = `
  CREATE TABLE col (id integer PRIMARY KEY, crt integer, models text, decks text);
  CREATE TABLE notes (id integer PRIMARY KEY, guid text, mid integer, tags text, flds text);
  CREATE TABLE cards (id integer PRIMARY KEY, nid integer, did integer, ord integer, type integer,
    queue integer, due integer, ivl integer, reps integer, lapses integer, odue integer,
    odid integer)`;

const NEWEST_TABLES = `
  CREATE TABLE notetypes (id integer PRIMARY KEY, name text COLLATE nocase);
  CREATE TABLE fields (ntid integer, ord integer, name text COLLATE nocase,
    PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
  CREATE UNIQUE INDEX field_names ON fields (name, ntid);
  CREATE TABLE templates (ntid integer, ord integer, name text COLLATE nocase, config blob,
    PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
  CREATE TABLE decks (id integer PRIMARY KEY, name text COLLATE nocase);
  CREATE UNIQUE INDEX deck_names ON decks (name)`;

function message(write) {
  const writer = new PbfWriter();
  write(writer);
  return writer.finish();
}

const BLOCK_BYTES = 2 ** 17;
const FRAME_HEADER = [0x28, 0xb5, 0x2f, 0xfd, 0, 0x58];

function blockHeader(length, type, isLast) {
  const header = Buffer.alloc(3);
  header.writeUIntLE((length << 3) | (type << 1) | Number(isLast), 0, 3);
  return header;
}

/** A zstd frame of blocks that are stored as they are. Node 20 has no compressor. */
export function zstdFrame(bytes) {
  const parts = [Buffer.from(FRAME_HEADER)];
  for (let offset = 0; offset === 0 || offset < bytes.length; offset += BLOCK_BYTES) {
    const block = bytes.subarray(offset, offset + BLOCK_BYTES);
    parts.push(blockHeader(block.length, 0, offset + BLOCK_BYTES >= bytes.length), block);
  }
  return Buffer.concat(parts);
}

/** A zstd frame of a few kilobytes that unpacks to `megabytes` of zeros. */
export function zstdZeros(megabytes) {
  const blocks = Array.from({ length: megabytes * 8 }, (_, index) =>
    Buffer.concat([blockHeader(BLOCK_BYTES, 1, index === megabytes * 8 - 1), Buffer.alloc(1)]),
  );
  return Buffer.concat([Buffer.from(FRAME_HEADER), ...blocks]);
}

function describeInJson(raw, types, decks) {
  const byId = (list, describe) =>
    JSON.stringify(Object.fromEntries(list.map((entry, at) => [at + 1, describe(entry)])));
  raw.prepare('UPDATE col SET models = ?, decks = ?').run(
    byId(types, ({ name, fields, front, back }) => ({
      name,
      flds: fields.map((field, ord) => ({ name: field, ord })),
      tmpls: [{ qfmt: front, afmt: back, ord: 0 }],
    })),
    byId(decks, (name) => ({ name })),
  );
}

function describeInTables(raw, types, decks) {
  raw.exec(NEWEST_TABLES);
  const insert = (table, ...values) =>
    raw.prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`).run(values);
  types.forEach(({ name, fields, front, back }, at) => {
    const config = message((writer) => {
      writer.writeStringField(1, front);
      writer.writeStringField(2, back);
    });
    insert('notetypes', at + 1, name);
    insert('templates', at + 1, 0, 'Card 1', Buffer.from(config));
    fields.forEach((field, ord) => insert('fields', at + 1, ord, field));
  });
  decks.forEach((name, at) => insert('decks', at + 1, name.replaceAll('::', '\x1f')));
  raw.unsafeMode().exec(`PRAGMA writable_schema = ON;
    UPDATE sqlite_master SET sql = replace(sql, 'nocase', 'unicase')`);
}

const NEW_CARD = { type: 0, queue: 0, due: 0, ivl: 0, reps: 0, lapses: 0, odue: 0, odid: 0 };

/** Anki's database for `notes`: `{ fields, type?, deck?, tags?, guid?, cards? }`. */
export function buildDatabase(notes, generation, extraSql = '') {
  const whole = notes.map((note) => ({ type: BASIC, deck: 'Default', cards: [{}], ...note }));
  const types = [...new Set(whole.map(({ type }) => type))];
  const decks = [...new Set(whole.map(({ deck }) => deck))];
  const { raw } = nodeConnection();
  raw.exec(`${SHARED_TABLES}; INSERT INTO col VALUES (1, ${CREATED_AT / 1000}, '', ''); BEGIN`);
  const addNote = raw.prepare('INSERT INTO notes VALUES (?, ?, ?, ?, ?)');
  const addCard = raw.prepare(`INSERT INTO cards
    VALUES (NULL, @nid, @did, @ord, @type, @queue, @due, @ivl, @reps, @lapses, @odue, @odid)`);
  whole.forEach(({ type, deck, fields, cards, tags = '', guid }, at) => {
    const nid = CREATED_AT + at;
    addNote.run(nid, guid ?? `guid${at}`, types.indexOf(type) + 1, tags, fields.join('\x1f'));
    const did = decks.indexOf(deck) + 1;
    cards.forEach((card, ord) => addCard.run({ ...NEW_CARD, nid, did, ord, ...card }));
  });
  raw.exec(`COMMIT; ${extraSql}`);
  (generation === 3 ? describeInTables : describeInJson)(raw, types, decks);
  // Anki leaves its files marked as having a write-ahead log.
  const bytes = raw.serialize().fill(2, 18, 20);
  raw.close();
  return bytes;
}

/** The entries of a package's zip. `media` has each file's bytes by its name. */
export function packageEntries(notes, { generation = 3, media = {} } = {}) {
  const database = buildDatabase(notes, generation);
  const files = Object.entries(media);
  const pack = generation === 3 ? zstdFrame : (bytes) => bytes;
  const entries = {
    ...files.map(([, bytes]) => [pack(bytes), { level: 0 }]),
    'collection.anki2': generation === 1 ? database : buildDatabase(DECOY_NOTES, 1),
    media: strToU8(JSON.stringify({ ...files.map(([name]) => name) })),
  };
  if (generation === 1) return entries;
  const meta = message((writer) => writer.writeVarintField(1, generation));
  if (generation === 2) return { ...entries, meta, 'collection.anki21': database };

  const describeFile = ([name, bytes], writer) => {
    writer.writeStringField(1, name);
    writer.writeVarintField(2, bytes.length);
  };
  const list = message((writer) => files.map((file) => writer.writeMessage(1, describeFile, file)));
  return { ...entries, meta, media: pack(list), 'collection.anki21b': pack(database) };
}

export const buildPackage = (notes, options) => zipSync(packageEntries(notes, options));
