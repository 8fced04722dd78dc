import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';
import { hasGaps } from './cloze.js';

// A row is `{ line, cells }`. From a text it may also be `afterGap` (an empty row came before),
// `hashed` (it opens with an unquoted `#`) or `listed` (a bullet or a label marks it as an item).

/** Leaves room for a full collection with duplicates and answers of several lines. */
export const MAX_ROWS = LIMITS.itemsPerCollection * 4;

export const tooManyRows = () => new Refusal('deckTooLong', { limit: LIMITS.itemsPerCollection });

export const isFilled = (cell) => cell !== undefined && cell.trim() !== '';

export const filledCells = ({ cells }) => cells.filter(isFilled);

function hasFilled({ cells }, count) {
  let wanted = count;
  return cells.some((cell) => isFilled(cell) && (wanted -= 1) === 0);
}

/** Whether a row has enough for an item. */
export const isFullRow = (row) => hasFilled(row, 2) || hasGaps(row.cells[0]);

/** Whether a row has a cell to spare, beside the two sides. */
export const isWideRow = (row) => hasFilled(row, 3);

export const shareOf = (list, test) =>
  list.length > 0 ? list.filter(test).length / list.length : 0;

export const areMost = (list, test) => shareOf(list, test) > 0.5;
