import { z } from 'zod';
import { orDamaged, requireArchiveSize, requireUnpackedSize } from '../archive/archiveFaults.js';
import { LIMITS } from '../limits.js';
import { checkMediaFile, extensionOf } from '../media.js';
import { Refusal } from '../Refusal.js';
import { parseRow } from '../sync/parseRow.js';
import { BLANK_ROWS, SYNC_FIELDS } from '../sync/syncRows.js';
import { SYNCED_TABLES } from '../sync/tables.js';
import { itemContent } from '../validation.js';

// A backup is a zip file. `library.json` lists the rest: pages of rows as sync packs them, the items
// of courses, and media files.

const INDEX = 'library.json';
const APP = 'gamified-flashcard-study';
/** Rises whenever an older app would lose something of a newer backup. */
const FORMAT = 1;

const id = SYNCED_TABLES.items.fields.id.check();
const count = z.int().min(0);

const indexSchema = z.object({
  madeAt: count.max(Date.UTC(9999, 0)),
  fields: z.record(z.string(), z.array(z.string())),
  pages: z.array(z.object({ kind: z.string(), rows: count })),
  media: z.array(z.object({ id, mimeType: z.string().refine(extensionOf) })),
});

const courseSchema = z.object({
  id,
  version: count,
  digest: z.string().nullable(),
  items: z.array(z.tuple([id, itemContent])).max(LIMITS.itemsPerCollection),
});

const pageEntry = ({ kind }, index) => `rows/${index + 1}-${kind}.json`;
const mediaEntry = (file) => `media/${file.id}.${extensionOf(file.mimeType)}`;

const loadZip = () => import('../archive/zip.js');

/** A file past either limit could never be restored, so it is not made. */
export function requireBackupRoom({ fileBytes = 0, rowBytes = 0 }) {
  if (fileBytes <= LIMITS.archiveBytes && rowBytes <= LIMITS.unpackedBytes) return;
  throw new Refusal('libraryTooLarge', {
    gigabytes: LIMITS.archiveBytes / 2 ** 30,
    megabytes: LIMITS.unpackedBytes / 2 ** 20,
  });
}

/** Writes a backup piece by piece, through `write(bytes)`. */
export async function createBackup(write) {
  const size = { fileBytes: 0, rowBytes: 0 };
  const zip = (await loadZip()).createZip((bytes) => {
    size.fileBytes += bytes.length;
    return write(bytes);
  });
  const encode = (value) => new TextEncoder().encode(JSON.stringify(value));
  const pages = [];
  const media = [];
  return {
    /** `rows` are packed, or for the kind `courses` are `{ id, version, digest, items }`. */
    async addPage(kind, rows) {
      const bytes = encode(rows);
      size.rowBytes += bytes.length;
      requireBackupRoom(size);
      await zip.add(pageEntry({ kind }, pages.length), bytes);
      pages.push({ kind, rows: rows.length });
    },
    async addMedia(file, bytes) {
      await zip.add(mediaEntry(file), bytes, { isPacked: true });
      media.push(file);
    },
    async finish(madeAt) {
      await zip.add(
        INDEX,
        encode({ app: APP, format: FORMAT, madeAt, fields: SYNC_FIELDS, pages, media }),
      );
      await zip.finish();
      requireBackupRoom(size);
    },
  };
}

const readJson = (zip, name) =>
  orDamaged(async () => JSON.parse(new TextDecoder().decode(await zip.bytes(name))));

async function readIndex(zip) {
  if (!(zip.sizes.get(INDEX) <= LIMITS.importBytes)) throw new Refusal('notABackup');
  const index = await readJson(zip, INDEX);
  if (index?.app !== APP) throw new Refusal('notABackup');
  if (index.format > FORMAT) throw new Refusal('backupTooNew');
  return orDamaged(() => indexSchema.parse(index));
}

/** Finds each field by its name, so that one which a later release adds starts out blank. */
function rowParser(kind, names = []) {
  if (kind === 'courses') return (course) => courseSchema.safeParse(course).data;
  const places = SYNC_FIELDS[kind].map((name) => [names.indexOf(name), BLANK_ROWS[kind][name]]);
  return (values) =>
    parseRow(
      kind,
      places.map(([place, blank]) => (place < 0 ? blank : values[place])),
    );
}

/**
 * Opens a picked `file`. `readPages(kind, onRows)` awaits `onRows(rows, leftOut)` for each page:
 * a row that breaks a rule is left out, so that it cannot stand between a learner and the rest.
 */
export async function openBackup(file, onStep) {
  if (String.fromCharCode(...(await file.read(0, 2))) !== 'PK') throw new Refusal('notABackup');
  requireArchiveSize(file.size);
  const zip = await (await loadZip()).openZip(file, { keeps: () => true, onStep });
  const index = await readIndex(zip);
  const pages = index.pages.map((page, at) => ({ ...page, entry: pageEntry(page, at) }));
  const media = index.media.map((held) => ({ ...held, entry: mediaEntry(held) }));
  const sizeOf = ({ entry }) => zip.sizes.get(entry);
  if (![...pages, ...media].every(({ entry }) => zip.sizes.has(entry))) {
    throw new Refusal('fileDamaged');
  }
  requireUnpackedSize(pages.reduce((sum, page) => sum + sizeOf(page), 0));
  media.forEach((held) => checkMediaFile({ ...held, bytes: sizeOf(held) }));
  const pagesOf = (kinds) => pages.filter((page) => kinds.includes(page.kind));

  return {
    madeAt: index.madeAt,
    media: media.map(({ entry, ...held }) => ({ ...held, read: () => zip.bytes(entry) })),
    count: (...kinds) => pagesOf(kinds).reduce((sum, { rows }) => sum + rows, 0),
    async readPages(kind, onRows) {
      const parse = rowParser(kind, index.fields[kind]);
      for (const { entry } of pagesOf([kind])) {
        const parsed = await orDamaged(async () => (await readJson(zip, entry)).map(parse));
        const rows = parsed.filter(Boolean);
        await onRows(rows, parsed.length - rows.length);
      }
    },
  };
}
