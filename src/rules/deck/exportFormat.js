import Papa from 'papaparse';

// Every release's export has these, so they mark a file as one.
const FIRST_NAMES = [
  'Prompt',
  'Answer',
  'Wrong answer 1',
  'Wrong answer 2',
  'Wrong answer 3',
  'Prompt language',
  'Answer language',
  'Prompt say it as',
  'Answer say it as',
];

export const EXPORT_HEADER = [...FIRST_NAMES, 'Note', 'Tags', 'Collection'];

/**
 * A spreadsheet would run such a cell as a formula, so the export puts an apostrophe before it. A
 * cell that already has one there gets another, which makes the step reversible.
 */
export const FORMULA = /^'*[=+\-@＝＋－＠]/;

export const withoutFormulaGuard = (cell) =>
  cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;

export function isExport(columnNames) {
  const names = columnNames.map((name) => name.toLowerCase());
  return FIRST_NAMES.every((name) => names.includes(name.toLowerCase()));
}

export const opensLikeExport = (text) => isExport(text.slice(0, 1000).split(/ *[",;\t\n] */));

// A tag may hold a comma, so the cell is a row of CSV itself.
export const tagsToCell = (tags) =>
  Papa.unparse([tags], { delimiter: ', ', quotes: (tag) => tag.includes(',') });

export const tagsFromCell = (cell) =>
  cell.includes('"')
    ? Papa.parse(cell, { delimiter: ', ', newline: '\n' }).data.flat()
    : cell.split(',');
