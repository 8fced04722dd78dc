import Papa from 'papaparse';
import { EXPORT_HEADER, FORMULA, tagsToCell } from './exportFormat.js';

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
  item.note,
  item.tags.length > 0 ? tagsToCell(item.tags) : '',
];

/** CSV that spreadsheets open as text, and that `readDeck` turns back into the same collection. */
export function writeCsv(items, title = '') {
  const rows = items.map((item, index) => [...cellsOf(item), index === 0 ? title : '']);
  const csv = Papa.unparse([EXPORT_HEADER, ...rows], {
    escapeFormulae: FORMULA,
    // Spreadsheets that are set to split on these too leave a quoted cell whole.
    quotes: (cell) => /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
