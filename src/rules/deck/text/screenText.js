import { Refusal } from '../../Refusal.js';
import { tooManyRows } from '../rows.js';
import { countOf, eachPiece } from './splitRows.js';

// An Anki field can hold a page of HTML, and a spreadsheet can save a million empty rows.
const MAX_ROW_LENGTH = 200_000;
const MAX_PIECES = 1_100_000;
const MAX_QUOTES = 3_000_000;

/** Refuses, before any parsing, a text that no list could be. */
export function requirePlausible(text) {
  if (countOf('"', text, MAX_QUOTES) === MAX_QUOTES) throw new Refusal('deckNotAList');
  if (['\n', '\r'].some((lineEnd) => countOf(lineEnd, text, MAX_PIECES) === MAX_PIECES))
    throw tooManyRows();
}

/** Takes out the rows that are `tooLong` to be worth parsing. The others keep their line numbers. */
export function withoutLongRows(text, marks) {
  if (text.length <= MAX_ROW_LENGTH) return { text, tooLong: [] };
  const kept = [];
  const tooLong = [];
  eachPiece(text, marks, (piece, line) => {
    if (kept.length === MAX_PIECES) throw tooManyRows();
    const fits = piece.length <= MAX_ROW_LENGTH;
    kept.push(fits ? piece : '\n'.repeat(countOf('\n', piece)));
    if (!fits) tooLong.push({ line, cells: [piece] });
  });
  return { text: tooLong.length > 0 ? kept.join(marks.rowEnd) : text, tooLong };
}
