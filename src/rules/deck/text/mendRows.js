import { filledCells, isFilled, isFullRow, isWideRow } from '../rows.js';

function withPunctuation(cells, separator) {
  const joined = [];
  for (const cell of cells) {
    if (joined.length > 0 && cell.startsWith(' ') && isFilled(cell))
      joined[joined.length - 1] += separator + cell;
    else joined.push(cell);
  }
  return joined;
}

/**
 * In `piano,slowly, softly` the second comma is punctuation. That reading is taken only if it
 * leaves no row with a third column.
 */
function restorePunctuation(rows, separator) {
  const restored = [];
  for (const row of rows) {
    const cells = row.cells.length > 2 ? withPunctuation(row.cells, separator) : row.cells;
    if (cells.slice(2).some(isFilled)) return rows;
    restored.push(cells !== row.cells && isFullRow({ cells }) ? { ...row, cells } : row);
  }
  return restored;
}

/** People press Tab until the answers line up. A spreadsheet's rows are all of one length. */
function closeUpTabs(rows) {
  const pairs = rows.filter(({ cells }) => cells.length > 1);
  const endsAreFilled = ({ cells }) => isFilled(cells[0]) && isFilled(cells.at(-1));
  const isUneven = pairs.some(({ cells }) => cells.length !== pairs[0].cells.length);
  if (!isUneven || pairs.some(isWideRow) || !pairs.every(endsAreFilled)) return rows;
  return rows.map((row) => ({ ...row, cells: filledCells(row) }));
}

/** Undoes the false columns that typing leaves in a list of two columns. */
export function mendRows(rows, separator) {
  if (separator === '\t') return closeUpTabs(rows);
  return separator === ',' || separator === ';' ? restorePunctuation(rows, separator) : rows;
}
