import { isFilled, MAX_ROWS, tooManyRows } from '../deck/rows.js';
import { Refusal } from '../Refusal.js';

// Cells further right close up, so that one in column XFD does not cost 16,000 empty ones a row.
const PLACED_COLUMNS = 100;

/** `B3` as `{ column: 1, line: 3 }`. */
function placeOf(address) {
  const [, letters = '', line] = /^([A-Z]{1,3})(\d+)$/.exec(address) ?? [];
  let column = 0;
  for (const letter of letters) column = column * 26 + letter.charCodeAt(0) - 64;
  return { column: column - 1, line: Number(line) };
}

// How a workbook writes the characters that XML cannot hold.
const unescaped = (text) =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** Gathers a text that may come in runs, without its phonetic guide. `take` gives and clears it. */
export function createTextReader({ raised, lowered }) {
  const shifts = { superscript: raised, subscript: lowered };
  let text = '';
  let run = null;
  let shift;
  let isGuide = false;
  return {
    open(name, attributes) {
      if (name === 'rPh') isGuide = true;
      else if (name === 'vertAlign') shift = shifts[attributes.val];
      else if ((name === 't' || name === 'v') && !isGuide) run = '';
    },
    text(piece) {
      if (run !== null) run += piece;
    },
    close(name) {
      if (name === 'rPh') isGuide = false;
      if (run === null) return;
      text += shift ? shift(unescaped(run), text) : unescaped(run);
      run = null;
      shift = undefined;
    },
    take() {
      const whole = text;
      text = '';
      return whole;
    },
  };
}

/**
 * Gathers a sheet's `rows` that hold any text, as `{ line, cells }`. `show(cell)` gives a cell's
 * text, and `spend(characters)` hears of all that is kept.
 */
export function createSheetReader({ sheetName, textReader, show, spend }) {
  const rows = new Map();
  let row = { line: 0, cells: [] };
  let cell = { column: -1 };

  function put({ cells }, column, text) {
    const index = column < PLACED_COLUMNS ? column : Math.max(PLACED_COLUMNS, cells.length);
    spend(text.length + Math.max(1, index - cells.length));
    while (cells.length < index) cells.push('');
    cells[index] = text;
  }

  function endCell() {
    cell.value = textReader.take();
    if (cell.isFormula && cell.type === 'n' && cell.value === '') {
      throw new Refusal('workbookUncalculated', { sheet: sheetName, line: row.line });
    }
    const text = show(cell);
    if (!isFilled(text)) return;
    put(row, cell.column, text);
    if (rows.set(row.line, row).size > MAX_ROWS) throw tooManyRows();
  }

  /** A cell that is merged down the sheet, such as a unit's name, stands beside each of its rows. */
  function fillDown(range = '') {
    const [top, bottom = top] = range.split(':').map(placeOf);
    const text = rows.get(top.line)?.cells[top.column];
    for (let line = top.line + 1; text && line <= bottom.line; line += 1) {
      put(rows.get(line) ?? { cells: [] }, top.column, text);
    }
  }

  return {
    rows: () => [...rows.values()],
    open(name, attributes) {
      if (name === 'c') {
        const { column } = placeOf(attributes.r);
        cell = {
          column: column < 0 ? cell.column + 1 : column,
          type: attributes.t ?? 'n',
          style: attributes.s ?? 0,
          isFormula: false,
          value: '',
        };
      } else if (name === 'row') {
        row = { line: Math.max(Number(attributes.r) || 0, row.line + 1), cells: [] };
        cell = { column: -1 };
      } else if (name === 'f') cell.isFormula = true;
      else if (name === 'mergeCell') fillDown(attributes.ref);
      else textReader.open(name, attributes);
    },
    text: textReader.text,
    close: (name) => (name === 'c' ? endCell() : textReader.close(name)),
  };
}
