import { isFullRow } from '../rows.js';

// `#1` and `#fff` can be prompts, so a comment needs its space.
const HASH = /^#+ /;
const HEADING = /:$|^\p{Lu}[\p{L}\d]*( [\p{L}\d&]+){0,2}$/u;
const NUMBER_OF = /^# (of|de|di|der|von)\b/i;

/** Whether a row is a comment or a heading, whose own punctuation may have parted it. */
export function isComment(row, separator) {
  const [first, second] = row.cells;
  if (first.startsWith('<!--') && second === undefined) return true;
  if (!row.hashed || !HASH.test(first)) return false;
  if (!isFullRow(row)) return true;
  if (separator === '\t' || NUMBER_OF.test(first)) return false;
  return ![',', ';'].includes(separator) || second.startsWith(' ');
}

/** In typed notes, `Food` or `strong verbs:` above an item is no part of the answer before it. */
export const isHeading = (row, next) =>
  !isFullRow(row) &&
  next !== undefined &&
  isFullRow(next) &&
  (row.cells.length > 1 || HEADING.test(row.cells[0]));

/** Anki skips every line that opens with `#`, but a guid can open with one too. */
export const isAnkiComment = (row, anki) =>
  row.hashed &&
  !(isFullRow(row) && (anki.roles.get(0) === 'sourceId' || NUMBER_OF.test(row.cells[0])));

/** Code fences and rules come along when a list is copied from a chat or from notes. */
export const isDecoration = (row) =>
  !isFullRow(row) && /^(```\w*|[-=_*]{3,})$/.test(row.cells[0].trim());
