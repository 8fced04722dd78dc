import { readFile, stat } from 'node:fs/promises';
import { decodeDeck, ENCODINGS, requireImportSize } from '../../src/rules/deck/decodeDeck.js';
import { readDeck } from '../../src/rules/deck/readDeck.js';
import { Refusal } from '../../src/rules/Refusal.js';

const SHOWN_LINES = 5;

export const CAUSES = {
  deckTooLarge: ({ megabytes }) => `the file is larger than ${megabytes} MB. Split it up.`,
  deckTooLong: ({ limit }) => `it has more rows than the ${limit} items that a collection holds.`,
  deckNotText: () =>
    'this is not a text file. Save a spreadsheet as CSV, or export "Notes in Plain Text" from Anki.',
  deckWrongEncoding: ({ encoding }) =>
    `the file is not ${encoding}. Name its encoding with --encoding: ${ENCODINGS.join(', ')}.`,
  deckUnknownEncoding: ({ encoding }) =>
    `${encoding} is not an encoding. Choose from ${ENCODINGS.join(', ')}.`,
  deckNoColumn: ({ column }) => `there is nothing in column ${column}.`,
  deckSameColumn: () => 'the prompt and the answer need different columns.',
};

const FIELDS = {
  prompt: 'The prompt',
  answer: 'The answer',
  distractors: 'A wrong answer',
  promptLang: 'The prompt language',
  answerLang: 'The answer language',
  promptSayAs: 'The prompt\'s "Say it as"',
  answerSayAs: 'The answer\'s "Say it as"',
};

export const FAULTS = {
  required: () => 'is missing',
  tooLong: ({ limit }) => `is longer than ${limit} characters`,
  unstorable: () => 'has a NUL or a broken character; check the encoding',
  sameAsAnswer: () => 'is the same as the answer',
  language: () => 'is neither a language name nor a tag such as pt-BR',
};

const REMARKS = {
  ignored: 'Taken as a title or comment',
  joined: 'Joined to the answer above',
  extra: 'Text in a column that is not read',
  media: 'Picture or sound left out',
};

/** A deck's text must not be able to send commands to the terminal. */
const printable = (text) => text.replace(/\p{Cc}/gu, ' ');

function rejectedLines({ rejected, duplicates }) {
  return [
    ...rejected.map((row) => ({
      line: row.line,
      reason: `${FIELDS[row.field]} ${FAULTS[row.code](row)}`,
    })),
    ...duplicates.map(({ line, firstLine }) => ({
      line,
      reason: `Duplicate of line ${firstLine}`,
    })),
  ].sort((a, b) => a.line - b.line);
}

function remarkLines({ remarks }) {
  return Object.entries(remarks).flatMap(([kind, rows]) => [
    ...rows
      .slice(0, SHOWN_LINES)
      .map(({ line, text }) => `Line ${line}: ${REMARKS[kind]}: ${text}`),
    ...(rows.length > SHOWN_LINES ? [`  and ${rows.length - SHOWN_LINES} more like it`] : []),
  ]);
}

function summaryLines({ items, layout }, rejected) {
  const columns = `columns ${layout.prompt.column + 1} and ${layout.answer.column + 1}`;
  return [
    `Items: ${items.length}${items.length > 0 ? `, from ${columns}` : ''}`,
    ...items.slice(0, SHOWN_LINES).map(({ prompt, answer }) => `  ${prompt} → ${answer}`),
    `Rejected: ${rejected.length}`,
    ...rejected.map(({ line, reason }) => `  Line ${line}: ${reason}`),
  ];
}

function jsonOf({ items }, rejected) {
  const texts = items.map(({ prompt, answer, distractors }) => ({ prompt, answer, distractors }));
  return JSON.stringify({ items: texts, rejected });
}

async function readDeckFile(file, { encoding, promptColumn, answerColumn }) {
  requireImportSize((await stat(file)).size);
  const text = decodeDeck(await readFile(file), encoding);
  return readDeck(text, { prompt: promptColumn, answer: answerColumn });
}

export async function checkDeckFile(file, options) {
  function fail(cause) {
    console.error(`Cannot read ${file}: ${cause}`);
    process.exitCode = 1;
  }

  let deck;
  try {
    deck = await readDeckFile(file, options);
  } catch (error) {
    if (error instanceof Refusal) return fail(CAUSES[error.code](error.details));
    if (error.syscall) return fail(error.code === 'ENOENT' ? 'no such file.' : error.message);
    throw error;
  }

  const rejected = rejectedLines(deck);
  console.log(
    options.json ? jsonOf(deck, rejected) : summaryLines(deck, rejected).map(printable).join('\n'),
  );
  remarkLines(deck).forEach((line) => console.error(printable(line)));
  if (deck.items.length > 0) return;
  const [first] = rejected;
  fail(first ? `no row makes an item. Line ${first.line}: ${first.reason}.` : 'it has no rows.');
}
