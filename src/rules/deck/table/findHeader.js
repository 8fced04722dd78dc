import { areMost, filledCells, isFilled, isFullRow, isWideRow } from '../rows.js';
import { numbersTheRows, withoutNumbers } from './columnContents.js';
import { describeColumnNames, isIdName, isNumberedGroup, namesASide } from './columnNames.js';
import { findQuiz } from './quiz.js';

const MAX_ROWS_ABOVE = 20;
const MAX_FULL_ROWS_ABOVE = 4;
const ROWS_COMPARED = 10;
const MAX_NAMES = 30;
const SUPPORTING_ROLES = ['note', 'tags', 'group', 'wrong', 'sourceId'];

const opensInLowerCase = (text) => /^\p{Ll}/u.test(text);
const isCapitalised = ({ text }) => /^[\p{Lu}#]/u.test(text) && !/[?!]$/.test(text);
const isNumber = (text) => /^[-+$€£]?\d[\d.,/ %-]*$/.test(text);

function meaningOf({ text, language, role, subject }) {
  if (isNumberedGroup(text)) return undefined;
  // "Hiragana" and "Romaji" are both readings, but neither translates the other.
  return language ?? (role === 'reading' ? text.toLowerCase() : role) ?? subject;
}

const couldBeASide = (column) =>
  namesASide(column) ||
  column.role === 'detail' ||
  Boolean(column.subject) ||
  isIdName(column.text);

/** Each filled cell of a row: its `text`, what that would mean as a name, and the texts `below`. */
function columnsUnder({ cells }, rowsBelow) {
  const texts = cells.slice(0, MAX_NAMES).map((cell) => cell.trim());
  return describeColumnNames(texts)
    .map((meaning, index) => ({
      ...meaning,
      text: texts[index],
      below: rowsBelow.map((row) => row.cells[index]?.trim()).filter(Boolean),
    }))
    .filter(({ text }) => text);
}

/** `Spanish` over `Spanish`, or `Question 1` over `Question 2`, is no name. */
const repeatsBelow = ({ text, below }) =>
  areMost(below, (other) => withoutNumbers(other) === withoutNumbers(text));

/** The names need different meanings: `question,domanda` and `italiano,Italian` are items. */
function areKnownNames(columns) {
  const known = columns.filter(meaningOf);
  if (new Set(known.map(meaningOf)).size < 2) return false;
  const isTitled = columns.every(isCapitalised);
  if (columns.length === 2) return isTitled || columns.every(couldBeASide);

  const [first, second = {}] = columns.filter(({ role }, index) => index > 0 || role !== 'number');
  const sides = new Set(known.filter(namesASide).map(meaningOf));
  if (sides.size >= 2) return true;
  if (!isTitled && meaningOf(first) === meaningOf(second)) return false;
  if (known.length === columns.length || namesASide(first)) return true;
  return Boolean(meaningOf(second)) && (Boolean(meaningOf(first)) || (isTitled && sides.size > 0));
}

/** Names that are not known still differ in kind from what stands under them. */
function standsOut(columns) {
  const known = columns.filter(meaningOf);
  if (!columns.every(isCapitalised) || new Set(known.map(meaningOf)).size < known.length)
    return false;
  const headsNumbers = (rowCount) =>
    columns.some(
      ({ text, below }) => !/\d/.test(text) && below.length >= rowCount && below.every(isNumber),
    );
  if (known.length === 0) {
    return headsNumbers(3) && columns.every(({ text }) => text.split(' ').length <= 2);
  }
  const headsLowerCase = ({ below }) => below.length >= 3 && below.every(opensInLowerCase);
  const namesASupport = columns
    .slice(2)
    .some((column) => meaningOf(column) && SUPPORTING_ROLES.includes(column.role));
  return namesASupport || headsNumbers(2) || columns.slice(0, 2).every(headsLowerCase);
}

function namesAQuiz(columns) {
  const quiz = findQuiz(
    columns.slice(1).map((column) => ({ ...column, name: column.text, texts: [] })),
  );
  return quiz !== null && !quiz.options.some(repeatsBelow);
}

function isHeader(row, rowsBelow) {
  if (filledCells(row).length < 2) return false;
  if (isIdName(row.cells[0]) && isWideRow(row)) return true;
  const firstCells = rowsBelow.map(({ cells }) => cells[0].trim());
  const headsRowNumbers = Number(firstCells[0]) <= 1 && numbersTheRows(firstCells);
  if (headsRowNumbers && rowsBelow.every(isWideRow) && !/\d/.test(row.cells[0])) return true;

  const columns = columnsUnder(row, rowsBelow);
  const repeated = columns.filter((column) => meaningOf(column) && repeatsBelow(column));
  const isNamed = (side) =>
    columns.some((column) => column.role === side && !repeated.includes(column));
  if (columns.length > 2 && isNamed('prompt') && isNamed('answer')) return true;
  if (namesAQuiz(columns)) return true;
  // Under `Italian,English` there may well be `inglese,English`.
  const isData = repeated.length >= (columns.length > 2 ? 1 : 2);
  if (columns.length < 2 || isData) return false;
  return areKnownNames(columns) || standsOut(columns);
}

/**
 * Titles with commas in them look like items, so a header under them has to name the sides, and
 * stand apart: `front,back` may be the second item in a list of opposites.
 */
function standsUnderTitles(row, titles) {
  const hasCapital = /^\s*[A-Z]/.test(row.cells.find(isFilled));
  const isWider = titles.every((title) => filledCells(title).length < filledCells(row).length);
  const isSetOff = row.afterGap && !titles.slice(1).some((title) => title.afterGap);
  if (isWider) return true;
  const namesSides = describeColumnNames(row.cells.slice(0, MAX_NAMES)).some(namesASide);
  return titles.length === 1 && namesSides ? isSetOff || hasCapital : isSetOff && hasCapital;
}

/** The index of the row that names the columns, or -1. A table that `hasIds` names them too. */
export function findHeader(rows, { hasIds = false } = {}) {
  const top = rows.slice(0, MAX_ROWS_ABOVE);
  const idRow = top.findIndex((row) => hasIds && isWideRow(row) && row.cells.some(isIdName));
  if (idRow >= 0) return idRow;

  const titles = [];
  for (const [index, row] of top.entries()) {
    if (row.listed || titles.length > MAX_FULL_ROWS_ABOVE) break;
    if (!isFullRow(row)) continue;
    const below = rows.slice(index + 1, index + 1 + ROWS_COMPARED).filter(isFullRow);
    const isLast = below.length === 0 && titles.length > 0;
    if (!isLast && standsUnderTitles(row, titles) && isHeader(row, below)) return index;
    titles.push(row);
  }
  return -1;
}

/**
 * Anki writes neither a title nor a header. One that was added by hand comes first and names both
 * sides, and none of its cells is the deck or the note type of the row below.
 */
export function findAnkiHeader(rows) {
  if (rows.length === 0) return -1;
  const columns = columnsUnder(rows[0], rows.slice(1, 2));
  const sides = new Set(columns.filter(namesASide).map(meaningOf));
  return sides.size >= 2 && !columns.some(repeatsBelow) ? 0 : -1;
}

/** The index of the first row under any title, in a list without a header. */
export function findFirstItem(rows) {
  const top = rows.slice(0, MAX_ROWS_ABOVE);
  const listed = top.findIndex((row) => row.listed);
  // Selecting a list to copy it often misses the first bullet.
  const above = top[listed - 1];
  const isItem =
    above && !top[listed].afterGap && isFullRow(above) && !above.cells.some(isNumberedGroup);
  if (listed >= 0) return isItem ? listed - 1 : listed;

  const isLessonTitle = ({ cells }, index) =>
    top[index + 1]?.afterGap &&
    isNumberedGroup(cells[0]) &&
    !isNumberedGroup(top[index + 1].cells[0]);
  let start = top.findIndex((row, index) => isFullRow(row) && !isLessonTitle(row, index));
  while (start > 0 && !top[start].afterGap) start -= 1;
  return Math.max(start, 0);
}
