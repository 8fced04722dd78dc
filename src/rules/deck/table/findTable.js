import { filledCells, isFullRow, isWideRow } from '../rows.js';
import { mendRows } from '../text/mendRows.js';
import { findAnkiHeader, findFirstItem, findHeader } from './findHeader.js';

function findStart({ rows, hasHeader, columnNames, anki }, settings) {
  if (hasHeader) return { start: 0, header: settings.header ?? true };
  const find = anki && !settings.hasIds ? findAnkiHeader : findHeader;
  const found = settings.header === false || columnNames ? -1 : find(rows, settings);
  if (found >= 0) return { start: found, header: true };
  const start = settings.header ? Math.max(rows.findIndex(isFullRow), 0) : findFirstItem(rows);
  return { start, header: settings.header ?? false };
}

/**
 * Finds the table in a grid, whether of a text or of a sheet: its column `names`, its `rows`, and
 * the `ignored` rows that are no part of it.
 */
export function findTable(grid, settings) {
  const { marks = {}, ignored = [], anki } = grid;
  const { start, header } = findStart(grid, settings);
  const headerRow = header ? grid.rows[start] : undefined;
  const cells = headerRow?.cells ?? grid.columnNames ?? [];
  const names = cells.map((name) => name.trim());

  // Lists that were joined repeat their header. In a bulleted list, the rest is prose.
  const repeatsHeader = (row) =>
    header && names.every((name, at) => row.cells[at]?.trim() === name);
  const isProse = (row) => grid.isBulleted && !row.listed && isFullRow(row);
  const isAside = (row, index) => repeatsHeader(row) || (index > 0 && isProse(row));
  const body = grid.rows.slice(start + Number(header));
  const rows = body.filter((row, index) => !isAside(row, index));
  const asides = [...grid.rows.slice(0, start), ...ignored, ...body.filter(isAside)];
  asides.sort((a, b) => a.line - b.line);

  const textOf = (row) => filledCells(row).join(marks.separator ?? ' ');
  const [top] = asides.filter((row) => !anki && row.line < grid.rows[start]?.line);
  const hasTwoColumns = !anki && !isWideRow({ cells: names });
  return {
    ...grid,
    marks: { ...marks, header },
    names,
    headerLine: headerRow?.line,
    rows: hasTwoColumns ? mendRows(rows, marks.separator) : rows,
    ignored: asides.map((row) => ({ line: row.line, text: textOf(row) })),
    title: top ? textOf(top).replace(/^#+ |:\s*$/g, '') : '',
    // A spreadsheet quotes the line breaks in its cells.
    mayRunOn: grid.mayRunOn && (names.length === 0 || marks.separator === '\n'),
  };
}
