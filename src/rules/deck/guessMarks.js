import { findTableStart, isFullRow } from './header.js';
import { isFilled, splitRows } from './splitRows.js';

/** These part columns. Any other mark is the user's own, and only parts a term from the rest. */
export const TABLE_SEPARATORS = ['\t', ';', ',', '|'];

// The earlier wins a tie.
const CANDIDATES = [...TABLE_SEPARATORS, ' - ', ' – ', ' — ', ' = ', ' → ', '::', ': ', '='];
const SAMPLE_LENGTH = 16_000;
const HEADER_WEIGHT = SAMPLE_LENGTH;

function evidenceOf(row, separator) {
  if (!isFullRow(row)) return 0;
  // Prose has no tabs, while a comma or semicolon before a space is often just punctuation.
  if (separator === '\t') return 2;
  const [first, second] = row.cells.filter(isFilled);
  const cutsAQuote = first.split('"').length % 2 === 0;
  if (cutsAQuote) return 0.25;
  return second.startsWith(' ') && separator !== '|' ? 0.75 : 1;
}

export function guessSeparator(text, rowEnd) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = CANDIDATES.map((separator) => {
    if (separator === rowEnd || !sample.includes(separator)) return 0;
    const rows = splitRows(sample, { separator, rowEnd });
    const evidence = rows.reduce((sum, row) => sum + evidenceOf(row, separator), 0);
    return evidence + (findTableStart(rows).header ? HEADER_WEIGHT : 0);
  });
  return CANDIDATES[scores.indexOf(Math.max(...scores))];
}

/** Quizlet can put a whole set on one line, with a semicolon after each pair. */
export function guessRowEnd(text) {
  const sample = text.slice(0, SAMPLE_LENGTH).trim();
  if (sample.includes('\n')) return '\n';
  const pieces = sample.split(';').filter(isFilled);
  const pairs = pieces.filter((piece) => /\t|,\S/.test(piece));
  return pairs.length >= 2 && pairs.length > pieces.length / 2 ? ';' : '\n';
}
