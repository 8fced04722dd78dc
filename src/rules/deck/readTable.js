import { readDirectives } from './anki.js';
import { guessRowEnd, guessSeparator, TABLE_SEPARATORS } from './guessMarks.js';
import { findTableStart, isComment, isFullRow, isWideRow } from './header.js';
import { isFilled, splitRows } from './splitRows.js';

/** Code fences and the rule under a header come along when a table is copied from a chat. */
function isMarkup({ cells }, separator) {
  if (cells[0].startsWith('```')) return !isFullRow({ cells });
  return separator === '|' && cells.every((cell) => /^ *(:?-+:? *)?$/.test(cell));
}

function withPunctuation(cells, separator) {
  const joined = [];
  for (const cell of cells) {
    if (joined.length > 0 && cell.startsWith(' ')) joined[joined.length - 1] += separator + cell;
    else joined.push(cell);
  }
  return joined;
}

/**
 * In `piano,slowly, softly` the second comma is punctuation. That reading is taken only if it
 * leaves no row of the file, and no header, with a third column.
 */
function restorePunctuation(rows, separator, header) {
  if (separator !== ',' && separator !== ';') return rows;
  const restored = [];
  for (const row of rows) {
    const cells = row.cells.length > 2 ? withPunctuation(row.cells, separator) : row.cells;
    if (cells.slice(2).some(isFilled)) return rows;
    restored.push(cells !== row.cells && isFullRow({ cells }) ? { ...row, cells } : row);
  }
  return header && restored.slice(0, 1).some(isWideRow) ? rows : restored;
}

function splitOnce(row, separator) {
  if (row.cells.length <= 2) return row;
  return { ...row, cells: [row.cells[0], row.cells.slice(1).join(separator)] };
}

/**
 * Finds the table in a text: its marks, column names and rows, and the lines that are no part of
 * it. Each of `separator`, `rowEnd`, `header`, `quotes` and `twoColumns` is guessed unless given.
 */
export function readTable(text, settings) {
  const file = readDirectives(text.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n'));
  // A spreadsheet keeps the `#separator` line even when it saves the rows with another one.
  const isUsed = file.separator && file.body.includes(file.separator);
  const declared = settings.separator ?? (isUsed ? file.separator : undefined);
  const rowEnd = settings.rowEnd ?? (declared === ';' ? '\n' : guessRowEnd(file.body));
  const separator = declared ?? guessSeparator(file.body, rowEnd);
  const quotes = settings.quotes ?? true;
  const twoColumns = settings.twoColumns ?? !(file.isAnki || TABLE_SEPARATORS.includes(separator));

  const ignored = [];
  const kept = [];
  for (const row of splitRows(file.body, {
    separator,
    rowEnd,
    quotes,
    firstLine: file.firstLine,
  })) {
    const isRemark = file.isAnki ? row.hashed : isComment(row) && !isFullRow(row);
    if (isRemark) ignored.push(row);
    else if (!isMarkup(row, separator)) kept.push(twoColumns ? splitOnce(row, separator) : row);
  }

  const found = findTableStart(kept, settings);
  const header = settings.header ?? found.header;
  const above = kept.slice(0, found.start);
  const table = restorePunctuation(kept.slice(found.start), separator, header);
  const names = header ? table[0]?.cells : file.columnNames?.split(separator);
  const rows = header ? table.slice(1) : table;
  const title =
    file.deckName ??
    rows[0]?.cells[file.deckColumn] ??
    above[0]?.cells.filter(isFilled).join(separator);

  return {
    file,
    marks: { separator, rowEnd, quotes, twoColumns, header },
    names: names?.map((name) => name.trim()) ?? [],
    rows,
    ignored: [...above, ...ignored],
    title: title?.split('::').pop().trim() ?? '',
  };
}
