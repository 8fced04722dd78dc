import { requireArchiveSize } from '../archive/archiveFaults.js';
import { Refusal } from '../Refusal.js';
import { requireImportSize } from './decodeDeck.js';

const OPENING_BYTES = 512;
const ARCHIVE_NAME = /\.(apkg|colpkg|xlsx)$/i;
const ZIP_OPENING = /^PK[\x03\x05]/;

// What cannot be read, by how the file begins or by an entry of its zip.
const BY_OPENING = [
  [
    /^(\xef\xbb\xbf)?\s*<(!doctype html\s*>\s*<|!doctype html public|html[^<>]*>\s*<)/i,
    'deckIsWebPage',
  ],
  [/^\xd0\xcf\x11\xe0/, 'deckIsOldOffice'],
  [/^(%PDF-|\{\\rtf)/, 'deckIsDocument'],
  [/^SQLite format 3\0/, 'deckIsDatabase'],
];
const BY_ENTRY = [
  ['content.xml', 'deckIsOpenDocument'],
  ['Index/Document.iwa', 'deckIsOtherWorkbook'],
  ['xl/workbook.bin', 'deckIsOtherWorkbook'],
  ['word/document.xml', 'deckIsDocument'],
  ['ppt/presentation.xml', 'deckIsDocument'],
  ['library.json', 'deckIsBackup'],
];

const isMediaEntry = (name) => /^\d+$|(^|\/)media\//.test(name);

async function openZipped(file, tools) {
  requireArchiveSize(file.size);
  const { openZip } = await import('../archive/zip.js');
  const zip = await openZip(file, { keeps: (name) => !isMediaEntry(name), onStep: tools.onStep });
  if (['2', '21', '21b'].some((version) => zip.sizes.has(`collection.anki${version}`))) {
    const { openPackage } = await import('../anki/openPackage.js');
    return openPackage(zip, { ...tools, reopen: (keeps) => openZip(file, { keeps }) });
  }
  if (zip.sizes.has('xl/workbook.xml')) {
    requireImportSize(file.size);
    return (await import('../workbook/openWorkbook.js')).openWorkbook(zip, tools);
  }
  throw new Refusal(BY_ENTRY.find(([name]) => zip.sizes.has(name))?.[1] ?? 'deckIsOtherZip');
}

/**
 * Turns a `file` with `name`, `size` and `read(offset, length)` into a source for `readDeck`, by
 * what it holds: text, a workbook or an Anki package. A package's pictures stay in the file.
 *
 * `openDatabase(bytes)` gives a connection as expo-sqlite does, `locale` says how a workbook shows
 * numbers and dates, and `onStep(shareDone)` is awaited now and then, and may throw to stop.
 */
export async function openDeckFile(file, { openDatabase, locale, now, onStep = () => {} }) {
  const opening = String.fromCharCode(...(await file.read(0, Math.min(file.size, OPENING_BYTES))));
  if (ZIP_OPENING.test(opening)) return openZipped(file, { openDatabase, locale, now, onStep });

  const [, refusal] = BY_OPENING.find(([pattern]) => pattern.test(opening)) ?? [];
  if (refusal) throw new Refusal(refusal);
  // A server's "404: Not Found", say, would make an item.
  if (ARCHIVE_NAME.test(file.name)) throw new Refusal('deckIsMisnamed');
  requireImportSize(file.size);
  return { kind: 'text', bytes: await file.read(0, file.size) };
}
