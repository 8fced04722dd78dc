import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';
import { comparisonKey } from '../text.js';
import { itemContent, validate } from '../validation.js';
import { chooseColumns } from './chooseColumns.js';
import { requireImportSize } from './decodeDeck.js';
import { draftItems } from './draftItems.js';
import { readTable } from './readTable.js';
import { isFilled } from './splitRows.js';

const ROWS_PER_STEP = 200;
const EXCERPT_LENGTH = 120;
const ENGLISH = { promptLang: 'en', answerLang: 'en' };

const excerptOf = (text) =>
  text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH).trim()}…` : text.trim();

// A comparison key holds no line break.
const pairKey = ([promptKey, answerKey]) => `${promptKey}\n${answerKey}`;

/**
 * `readDeck` as a generator that yields the share done, so that a screen can draw between steps.
 */
export function* readDeckInSteps(text, settings = {}, collection = {}) {
  const { keys = [], languages = ENGLISH } = collection;
  requireImportSize(text.length);
  const table = readTable(text, settings);
  yield 0;
  const layout = chooseColumns(table, settings, languages);
  const textOf = (row) => excerptOf(row.cells.filter(isFilled).join(table.marks.separator));

  const items = [];
  const rejected = [];
  const duplicates = [];
  const remarks = {
    ignored: table.ignored.map((row) => ({ line: row.line, text: textOf(row) })),
    joined: [],
    extra: [],
    media: [],
  };
  const remark = (kind, line, about) => remarks[kind].push({ line, text: excerptOf(about) });
  const firstLines = new Map(keys.map((key) => [pairKey(key), null]));

  let done = 0;
  for (const { row, draft } of draftItems(table, layout, remark)) {
    const { line } = row;
    const { value, errors } = validate(itemContent, draft);
    if (errors) {
      const [[path, error]] = Object.entries(errors);
      rejected.push({ line, text: textOf(row), field: path.split('.')[0], ...error });
    } else {
      const key = pairKey([comparisonKey(value.prompt), comparisonKey(value.answer)]);
      if (firstLines.has(key)) {
        const pair = excerptOf(`${value.prompt} → ${value.answer}`);
        duplicates.push({ line, text: pair, firstLine: firstLines.get(key) });
      } else {
        firstLines.set(key, line);
        items.push(value);
      }
    }
    if (keys.length + items.length > LIMITS.itemsPerCollection) {
      throw new Refusal('deckTooLong', { limit: LIMITS.itemsPerCollection });
    }
    done += 1;
    if (done % ROWS_PER_STEP === 0) yield done / table.rows.length;
  }
  return { title: table.title, marks: table.marks, layout, items, rejected, duplicates, remarks };
}

/**
 * Reads pasted or decoded text into valid items, and accounts for every other line: as `rejected`,
 * among the `duplicates` (whose `firstLine` is null if the collection has it), or in `remarks`.
 *
 * `settings` overrule the guesses: `separator`, `rowEnd`, `header`, `quotes`, `twoColumns`; the
 * columns `prompt`, `answer`, `wrong[]`, `promptSayAs` and `answerSayAs`, counted from 0; and
 * `promptLang` and `answerLang`. `collection` has the `keys` and usual `languages` of the target.
 */
export function readDeck(text, settings, collection) {
  const steps = readDeckInSteps(text, settings, collection);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
