import Papa from 'papaparse';
import { isFilled, MAX_ROWS, tooManyRows } from '../rows.js';
import { splitAtMark, TYPED_MARKS } from './marks.js';

const escapeForPattern = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
const inQuotes = (text) => `"${text.split('"').join('""')}"`;
const unwrapped = (cell) => /^\s*"([^"]*)"\s*$/.exec(cell)?.[1] ?? cell;

/** Counting stops at `most`. */
export function countOf(mark, text, most = Infinity) {
  let count = 0;
  for (let at = text.indexOf(mark); at >= 0 && count < most; at = text.indexOf(mark, at + 1))
    count += 1;
  return count;
}

/**
 * Pasted lists are not strict CSV: a cell may open with a quote that is part of its text, which a
 * parser would follow into the rows below. This quotes such cells properly.
 */
function mendQuotes(text, separator, quotes) {
  const edge = `${escapeForPattern(separator)}|\\n`;
  // A quote that runs on into a line with a tab has reached the next row of a Quizlet list.
  const staysInRow = separator === '\t' ? '(?![^"\\n]*\\n[^"\\t]*\\t)' : '';
  const quoted = `("${staysInRow}[^"]*(?:""[^"]*){0,5000}") *(?=${edge}|$)`;
  const stray = `(".*?)(?=${edge}|$)`;
  const needsQuotes = new RegExp(`${edge}|""`);
  const wraps = (cell) => cell && (quotes === true || needsQuotes.test(cell));
  return text.replace(
    new RegExp(`(^|${edge}) {0,8}(?:${quoted}|${stray})`, 'gs'),
    (_, before, cell, strayCell) => before + (wraps(cell) ? cell : inQuotes(cell ?? strayCell)),
  );
}

function eachQuotedRow(text, { separator, quotes }, visit) {
  const csv = mendQuotes(text, separator, quotes);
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

/** Calls `visit(piece, line)` for each piece of the text, with the line on which it begins. */
export function eachPiece(text, { rowEnd, firstLine }, visit) {
  let line = firstLine;
  const linesInEnd = countOf('\n', rowEnd);
  for (let start = 0; start < text.length;) {
    const found = text.indexOf(rowEnd, start);
    const piece = text.slice(start, found < 0 ? text.length : found);
    visit(piece, line);
    line += countOf('\n', piece) + linesInEnd;
    start += piece.length + rowEnd.length;
  }
}

/** Gathers the rows that hold any text. */
function gatherRows(eachRow) {
  const rows = [];
  let afterGap = false;
  eachRow((cells, source, line) => {
    const isEmpty = !cells.some(isFilled);
    if (!isEmpty) {
      if (rows.length === MAX_ROWS) throw tooManyRows();
      const indent = source.slice(0, source.search(/\S/));
      rows.push({ line: line + countOf('\n', indent), cells, afterGap, hashed: source[0] === '#' });
    }
    afterGap = isEmpty;
  });
  return rows;
}

const piecesAsRows = (text, marks, cellsOf) =>
  gatherRows((add) => eachPiece(text, marks, (piece, line) => add(cellsOf(piece), piece, line)));

/** Each line as a row of one cell. */
export const splitLines = (text, firstLine = 1) =>
  piecesAsRows(text, { rowEnd: '\n', firstLine }, (line) => [line.trim()]);

/** With `quotes: 'needed'`, they wrap only the cells that could not do without. */
export function splitRows(text, marks) {
  const { separator, rowEnd = '\n', quotes = true, twoColumns = false, firstLine = 1 } = marks;
  if (TYPED_MARKS.includes(separator)) {
    return piecesAsRows(text, { rowEnd, firstLine }, (piece) => {
      const cells = splitAtMark(piece.trim(), separator, twoColumns);
      return quotes === true ? cells.map(unwrapped) : cells;
    });
  }

  const limited = (cells) =>
    twoColumns && cells.length > 2 ? [cells[0], cells.slice(1).join(separator)] : cells;
  // Only Quizlet ends rows with another mark, and it quotes nothing.
  if (!quotes || rowEnd !== '\n' || /["\n\r\ufeff]/.test(separator) || !text.includes('"')) {
    return piecesAsRows(text, { rowEnd, firstLine }, (piece) => limited(piece.split(separator)));
  }
  return gatherRows((add) => {
    let line = firstLine;
    eachQuotedRow(text, { separator, quotes }, (cells, source) => {
      add(limited(cells), source, line);
      line += countOf('\n', source);
    });
  });
}
