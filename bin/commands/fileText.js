import { readFile, stat } from 'node:fs/promises';
import { OperatorError } from '../../server/OperatorError.js';
import { ENCODINGS, requireImportSize } from '../../src/rules/deck/decodeDeck.js';
import { Refusal } from '../../src/rules/Refusal.js';

const CAUSES = {
  deckTooLarge: ({ megabytes }) => `the file is larger than ${megabytes} MB. Split it up.`,
  deckTooLong: ({ limit }) => `it has more rows than the ${limit} items that a collection holds.`,
  deckNotText: () =>
    'this is not a text file. Save a spreadsheet as CSV, or export "Notes in Plain Text" from Anki.',
  deckNotAList: () => 'it holds millions of quotation marks, and is not a list of items.',
  deckWrongEncoding: ({ encoding }) =>
    `the file is not ${encoding}. Name its encoding with --encoding: ${ENCODINGS.join(', ')}.`,
  deckUnknownEncoding: ({ encoding }) =>
    `${encoding} is not an encoding. Choose from ${ENCODINGS.join(', ')}.`,
  deckNoColumn: ({ column }) => `there is nothing in column ${column}.`,
  deckSameColumn: () => 'the prompt and the answer need different columns.',
};

/** A file's text must not be able to send commands to the terminal. */
export const printable = (text) => text.replace(/\p{Cc}/gu, ' ');

export const isJsonFile = (file) => /\.json$/i.test(file);

export const cannotRead = (file, cause) =>
  new OperatorError(printable(`Cannot read ${file}: ${cause}`));

/** Gives `read(source)`, and words whatever the deck reader refuses on the way. */
export async function withDeckFile(file, read) {
  try {
    requireImportSize((await stat(file)).size);
    return await read({ kind: 'text', bytes: await readFile(file) });
  } catch (error) {
    if (error instanceof Refusal) throw cannotRead(file, CAUSES[error.code](error.details));
    if (!error.syscall) throw error;
    throw cannotRead(file, error.code === 'ENOENT' ? 'no such file.' : error.message);
  }
}
