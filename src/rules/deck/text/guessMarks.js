import { LATIN } from '../../speech/scripts.js';
import { hasGaps } from '../cloze.js';
import { areMost, filledCells, isFilled, shareOf } from '../rows.js';
import { findHeader } from '../table/findHeader.js';
import { differInEachRow, isTranscription, numbersTheRows } from '../table/columnContents.js';
import { findMark, TABLE_SEPARATORS, TYPED_MARKS } from './marks.js';
import { countOf, splitLines, splitRows } from './splitRows.js';

const SAMPLE_LENGTH = 16_000;
const HEADER_WEIGHT = 10;
const LINES_COMPARED = 10;
/** The `fit` of a mark that parts nearly every row, and is not just punctuation. */
export const GOOD_FIT = 0.8;

// As in `cane-dog` and `狗 dog`. These count only when every line has that shape.
const FAINT_MARKS = [
  ['-', /^[^-]+-[^-]+$/],
  [' ', new RegExp(`^[^ -~${LATIN}]+ [${LATIN}]`)],
];

export const sampleOf = (text) => text.trimStart().slice(0, SAMPLE_LENGTH);

// As in `1,000` and `5 - 3`.
const inNumbers = (before, after) => (/\d/.test(before.at(-1)) && /^\d/.test(after) ? 0.8 : 1);

function evidenceInTable(row, separator) {
  const [first, second] = filledCells(row);
  if (second === undefined) return 0;
  // Prose has no tabs, while a comma or semicolon before a space is often just punctuation.
  if (separator === '\t') return 2;
  const cutsAQuote = countOf('"', first) % 2 === 1;
  if (cutsAQuote) return 0.25;
  return second.startsWith(' ') && separator !== '|' ? 0.75 : inNumbers(first, second);
}

function evidenceInLine(line, mark) {
  const found = findMark(line, mark);
  if (!found) return 0;
  const [before, after] = [line.slice(0, found.start), line.slice(found.end)];
  if (!isFilled(after) || /\{\{c[\d,]+$/.test(before)) return 0;
  const followsAnotherMark = /[,;]$/.test(before);
  return (
    found.weight * (mark === ' - ' ? inNumbers(before, after) : 1) * (followsAnotherMark ? 0.5 : 1)
  );
}

function weigh(sample, separator, rowEnd) {
  const evidence = TYPED_MARKS.includes(separator)
    ? sample
        .split(rowEnd)
        .filter(isFilled)
        .map((line) => evidenceInLine(line.trim(), separator))
    : splitRows(sample, { separator, rowEnd }).map((row) => evidenceInTable(row, separator));
  const fit = evidence.reduce((sum, weight) => sum + weight, 0) / (evidence.length || 1);
  const share = shareOf(evidence, Boolean);
  const hasHeader = share > 0.5 && findHeader(splitRows(sample, { separator, rowEnd })) >= 0;
  return { separator, share, fit: fit + (hasHeader ? HEADER_WEIGHT : 0) };
}

/** As in `Force: F = ma`, but not in `Solve: 2 + 2 = 4`, whose opening every line repeats. */
function areNamedFormulas(lines, mark) {
  if (![' = ', ' -> '].includes(mark)) return false;
  const names = lines.flatMap((line) => {
    const found = findMark(line, mark);
    return found ? (/^([^:(]+): /.exec(line.slice(0, found.start))?.[1] ?? '') : [];
  });
  return names.every(isFilled) && differInEachRow(names);
}

/** The likeliest `separator`, the `share` of the rows that it parts, and how good a `fit` it is. */
export function guessSeparator(text, rowEnd) {
  const sample = sampleOf(text);
  // The earlier wins a tie.
  const best = [...TABLE_SEPARATORS, ...TYPED_MARKS]
    .filter((separator) => separator !== rowEnd)
    .map((separator) => weigh(sample, separator, rowEnd))
    .reduce((leader, next) => (next.fit > leader.fit ? next : leader));
  if (TABLE_SEPARATORS.includes(best.separator) && best.fit >= GOOD_FIT) return best;

  const lines = splitLines(sample).map(({ cells }) => cells[0]);
  // A sentence with gaps is a whole item, whatever its punctuation.
  if (areMost(lines, hasGaps)) return { separator: '\t', share: 1, fit: 1 };
  if (areNamedFormulas(lines.slice(0, LINES_COMPARED), best.separator)) {
    return { ...best, separator: ': ' };
  }
  if (best.share === 1 || lines.length < 2) return best;
  const [separator] =
    FAINT_MARKS.find(([, shape]) => lines.every((line) => shape.test(line))) ?? [];
  return separator ? { separator, share: 1, fit: GOOD_FIT } : best;
}

/** Quizlet can put a whole set on one line, with a semicolon after each pair. */
export function guessRowEnd(text) {
  const sample = sampleOf(text).trim();
  if (sample.includes('\n')) return '\n';
  const pieces = sample.split(';').filter(isFilled);
  const pairs = pieces.filter((piece) => /\t|,\S/.test(piece));
  return pairs.length >= 2 && pairs.length > pieces.length / 2 ? ';' : '\n';
}

/** A typed mark parts a third column only in `1 - cane - dog` and `你好 - nǐ hǎo - hello`. */
export function guessTwoColumns(text, { separator, rowEnd }) {
  if (TABLE_SEPARATORS.includes(separator)) return false;
  const rows = splitRows(sampleOf(text), { separator, rowEnd }).filter((row) => row.cells[1]);
  // Single spaces do not show where `nǐ hǎo` ends.
  const isOdd = ({ cells }) => cells.length < 3 || (separator === ' ' && cells.length > 3);
  if (rows.length === 0 || rows.some(isOdd)) return true;
  const [first, second] = [0, 1].map((index) => rows.map(({ cells }) => cells[index].trim()));
  return !(separator === '  ' || numbersTheRows(first) || isTranscription(second, first));
}

const isQuoted = (cell) => cell.length > 1 && cell.startsWith('"') && cell.endsWith('"');

/**
 * Outside CSV, quotes around a cell that does not need them are part of its text, as in a
 * quotation, unless the list shows the habits of a program that adds them.
 */
export function guessQuotes(text, marks, { isSavedOnWindows }) {
  if ([',', ';'].includes(marks.separator) || !text.includes('"')) return true;
  const cells = splitRows(text, { ...marks, quotes: false })
    .filter((row) => row.cells.length > 1)
    .flatMap((row) => filledCells(row).map((cell) => cell.trim()));
  const quoted = cells.filter(isQuoted);
  const bare = cells.filter((cell) => !cell.includes('"'));
  if (quoted.length === 0 || quoted.some((cell) => cell.includes('""'))) return true;
  if (bare.every((cell) => Number.isFinite(Number(cell)))) return true;

  // Excel's tab-delimited files quote exactly the cells with a comma.
  const hasComma = (cell) => /[,;]/.test(cell);
  const isLikeExcel = quoted.every(hasComma) && !bare.some((cell) => cell.includes(','));
  const areSentences = quoted.every((cell) => /^"[¿¡]?\p{Lu}/u.test(cell));
  return (isLikeExcel && (isSavedOnWindows || !areSentences)) || 'needed';
}
