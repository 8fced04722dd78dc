import { open } from 'node:fs/promises';
import { OperatorError } from '../../server/OperatorError.js';
import { ENCODINGS } from '../../src/rules/deck/decodeDeck.js';
import { openDeckFile } from '../../src/rules/deck/openDeckFile.js';
import { Refusal } from '../../src/rules/Refusal.js';
import { databaseFromBytes } from './databaseFromBytes.js';

const CAUSES = {
  deckTooLarge: ({ megabytes }) => `the file is larger than ${megabytes} MB. Split it up.`,
  deckTooLong: ({ limit }) => `it has more rows than the ${limit} items that a collection holds.`,
  deckNotAList: () => 'it holds millions of quotation marks, and is not a list of items.',
  deckWrongEncoding: ({ encoding }) =>
    `the file is not ${encoding}. Name its encoding with --encoding: ${ENCODINGS.join(', ')}.`,
  deckUnknownEncoding: ({ encoding }) =>
    `${encoding} is not an encoding. Choose from ${ENCODINGS.join(', ')}.`,
  deckNoColumn: ({ column }) => `there is nothing in column ${column}.`,
  deckSameColumn: () => 'the prompt and the answer need different columns.',
  fileDamaged: () => 'the file is damaged or cut short. Download or export it again.',
  archiveTooLarge: ({ gigabytes }) =>
    `the file is larger than ${gigabytes} GB. Export it from Anki without media.`,
  unpackedTooLarge: ({ megabytes }) => `it unpacks to more than ${megabytes} MB. Split it up.`,
  deckIsWebPage: () => 'it is a web page. Open the page and download the deck itself.',
  deckIsMisnamed: () =>
    'it is not the package or workbook that its name says. Download or export it again.',
  deckIsOldOffice: () =>
    'it is an old Office file, such as .xls, or has a password. Save it as .xlsx without one, or as CSV.',
  deckIsOpenDocument: () => 'it is an OpenDocument file, such as .ods. Save it as .xlsx or CSV.',
  deckIsOtherWorkbook: () => 'it is a Numbers or .xlsb file. Save it as .xlsx or CSV.',
  deckIsDocument: () => 'it is a document, such as PDF or Word. Copy its list into a text file.',
  deckIsDatabase: () => 'it is a database. Export an .apkg file from Anki.',
  deckIsBackup: () => 'it is a library backup. Open it with "Restore library" in the app.',
  deckIsOtherZip: () => 'this zip file is neither an Anki package nor a workbook. Unzip it first.',
  packageEmpty: () => 'this Anki package has no notes.',
  packageTooLong: ({ limit }) =>
    `it has more notes than the ${limit} items that a collection holds. Export one deck at a time.`,
  packageTooNew: () =>
    'it is from a newer Anki. Export it again with "Support older Anki versions".',
  workbookUncalculated: ({ sheet, line }) =>
    `a formula in row ${line} of "${sheet}" has no saved result. Save it from a spreadsheet program.`,
};

/** A file's text must not be able to send commands to the terminal. */
export const printable = (text) => text.replace(/\p{Cc}/gu, ' ');

export const isJsonFile = (file) => /\.json$/i.test(file);

export const cannotRead = (file, cause) =>
  new OperatorError(printable(`Cannot read ${file}: ${cause}`));

async function rangesOf(handle) {
  const stats = await handle.stat();
  // A pipe can only be read from start to end.
  const piped = !stats.isFile() && (await handle.readFile());
  async function read(offset, length) {
    if (piped) return new Uint8Array(piped.subarray(offset, offset + length));
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  }
  return { size: piped ? piped.length : stats.size, read };
}

async function openSource(name, handle) {
  const file = { name, ...(await rangesOf(handle)) };
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return openDeckFile(file, { openDatabase: databaseFromBytes, locale, now: Date.now() });
}

/** Gives `read(source)`, and words whatever the deck reader refuses on the way. */
export async function withDeckFile(file, read) {
  try {
    const handle = await open(file);
    return await read(await openSource(file, handle).finally(() => handle.close()));
  } catch (error) {
    if (error instanceof Refusal) throw cannotRead(file, CAUSES[error.code](error.details));
    if (!error.syscall) throw error;
    throw cannotRead(file, error.code === 'ENOENT' ? 'no such file.' : error.message);
  }
}
