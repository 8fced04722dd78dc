export const EXPORT_HEADER = [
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

/**
 * A spreadsheet would run such a cell as a formula, so the export puts an apostrophe before it. A
 * cell that already has one there gets another, which makes the step reversible.
 */
export const FORMULA = /^'*[=+\-@＝＋－＠]/;

export const withoutFormulaGuard = (cell) =>
  cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;

export function isExport(columnNames) {
  const names = columnNames.map((name) => name.toLowerCase());
  return EXPORT_HEADER.every((name) => names.includes(name.toLowerCase()));
}
