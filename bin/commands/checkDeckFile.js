import { readDeck } from '../../src/rules/deck/readDeck.js';
import { cannotRead, isJsonFile, printable, withFileText } from './fileText.js';

const SHOWN_LINES = 5;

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

export async function checkDeckFile(file, options) {
  if (isJsonFile(file)) {
    throw cannotRead(file, 'JSON is not a deck. Check a course with `course publish --dry-run`.');
  }
  const columns = { prompt: options.promptColumn, answer: options.answerColumn };
  const deck = await withFileText(file, options, (text) => readDeck(text, columns));

  const rejected = rejectedLines(deck);
  console.log(
    options.json ? jsonOf(deck, rejected) : summaryLines(deck, rejected).map(printable).join('\n'),
  );
  remarkLines(deck).forEach((line) => console.error(printable(line)));
  if (deck.items.length > 0) return;
  const [first] = rejected;
  throw cannotRead(
    file,
    first ? `no row makes an item. Line ${first.line}: ${first.reason}.` : 'it has no rows.',
  );
}
