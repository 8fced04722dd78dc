import Papa from 'papaparse';
import { EXPORT_HEADER, FORMULA } from './exportFormat.js';

// Without it, Excel reads the file in the system's old code page.
const BYTE_ORDER_MARK = '\ufeff';

const cellsOf = ({ distractors: [first = '', second = '', third = ''], ...item }) => [
  item.prompt,
  item.answer,
  first,
  second,
  third,
  item.promptLang,
  item.answerLang,
  item.promptSayAs,
  item.answerSayAs,
];

/** CSV that spreadsheets open as text, and that `readDeck` turns back into the same items. */
export function writeCsv(items) {
  const csv = Papa.unparse([EXPORT_HEADER, ...items.map(cellsOf)], {
    escapeFormulae: FORMULA,
    // Spreadsheets that are set to split on these too leave a quoted cell whole.
    quotes: (cell) => /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
