import Papa from 'papaparse';
import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';

// Leaves room for a full collection with duplicates and answers of several lines.
const MAX_ROWS = LIMITS.itemsPerCollection * 4;

export const isFilled = (cell) => cell !== undefined && cell.trim() !== '';

const escapeForPattern = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

function countLineBreaks(text, from = 0, to = text.length) {
  let count = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1)) {
    count += 1;
  }
  return count;
}

/**
 * Pasted lists are not strict CSV: a cell may open with a quote that is part of its text, which a
 * parser would follow into the rows below. This quotes such cells properly.
 */
function mendQuotes(text, separator) {
  const edge = `${escapeForPattern(separator)}|\\n`;
  // A quote that runs on into a line with a tab has reached the next row of a Quizlet list.
  const staysInRow = separator === '\t' ? '(?![^"\\n]*\\n[^"\\t]*\\t)' : '';
  const quoted = `("${staysInRow}[^"]*(?:""[^"]*){0,5000}") *(?=${edge}|$)`;
  const stray = `(".*?)(?=${edge}|$)`;
  return text.replace(
    new RegExp(`(^|${edge}) {0,8}(?:${quoted}|${stray})`, 'gs'),
    (_, before, cell, strayCell) => before + (cell ?? `"${strayCell.replaceAll('"', '""')}"`),
  );
}

function eachQuotedRow(text, separator, visit) {
  const csv = mendQuotes(text, separator);
  let start = 0;
  Papa.parse(csv, {
    delimiter: separator,
    newline: '\n',
    fastMode: false,
    step({ data, meta }) {
      visit(data, csv.slice(start, meta.cursor));
      start = meta.cursor;
    },
  });
}

function eachPlainRow(text, separator, rowEnd, visit) {
  for (let start = 0; start < text.length;) {
    const found = text.indexOf(rowEnd, start);
    const end = found < 0 ? text.length : found;
    visit(text.slice(start, end).split(separator), text.slice(start, end + rowEnd.length));
    start = end + rowEnd.length;
  }
}

/**
 * The rows that hold any text, as `{ line, cells, afterGap, hashed }`. `afterGap` means that an
 * empty row came before, and `hashed` that the row opens with an unquoted `#`.
 */
export function splitRows(text, { separator, rowEnd = '\n', quotes = true, firstLine = 1 }) {
  const rows = [];
  let line = firstLine;
  let afterGap = false;

  function visit(cells, source) {
    const isEmpty = !cells.some(isFilled);
    if (!isEmpty) {
      if (rows.length === MAX_ROWS) {
        throw new Refusal('deckTooLong', { limit: LIMITS.itemsPerCollection });
      }
      const start = line + countLineBreaks(source, 0, source.search(/\S/));
      rows.push({ line: start, cells, afterGap, hashed: source[0] === '#' });
    }
    afterGap = isEmpty;
    line += countLineBreaks(source);
  }

  // Only Quizlet ends rows with another mark, and it quotes nothing.
  const isCsv = quotes && rowEnd === '\n' && !/["\n\r\ufeff]/.test(separator);
  if (isCsv) eachQuotedRow(text, separator, visit);
  else eachPlainRow(text, separator, rowEnd, visit);
  return rows;
}
