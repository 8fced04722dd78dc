import { isExport } from '../exportFormat.js';
import { filledCells } from '../rows.js';
import { subdecks } from '../subdecks.js';
import { readGrid } from '../text/readGrid.js';
import { cellReader, looksLikeHtml } from './cellReader.js';
import { chooseColumns } from './chooseColumns.js';
import { draftItems } from './draftItems.js';
import { findTable } from './findTable.js';

const REPORTED_USES = ['option', 'wrong', 'note', 'tags', 'promptSayAs', 'answerSayAs', 'none'];
const UNNAMED_SHEET = /^\p{L}+\d+$/u;

function ankiDecks({ rows, anki }, columns) {
  const column = columns.find(({ use }) => use === 'ankiDeck');
  const pathOf = (row) =>
    (row?.cells[column?.index]?.trim() || anki?.deckName?.trim())?.normalize().split('::') ?? [];
  const { title, tagsOf } = subdecks(column ? rows.map(pathOf) : [pathOf()]);
  return { title, deckTagsOf: (row) => tagsOf(pathOf(row)) };
}

function columnGuesses(columns) {
  return REPORTED_USES.map((kind) => ({
    kind,
    columns: columns.filter(({ use, sample, isStray }) => use === kind && sample && !isStray),
  })).filter((guess) => guess.columns.length > 0);
}

function* allDrafts(table, layout, remark) {
  const fault = { field: 'line', code: 'lineTooLong' };
  for (const row of table.tooLong ?? []) yield { ...row, fault };
  yield* draftItems(table, layout, remark);
}

async function listGrid(grid, settings, remark) {
  const table = findTable(grid, settings);
  const layout = chooseColumns(table, settings);
  const withUse = (use) => layout.columns.find((column) => column.use === use);
  const exported = isExport(table.names);
  const mayBeHtml = !exported && layout.columns.some(looksLikeHtml);
  const html = settings.html ?? (table.anki?.html || (mayBeHtml ? false : undefined));
  const readCell = await cellReader({ html, isExport: exported });
  const { title: deckTitle, deckTagsOf } = ankiDecks(table, layout.columns);
  const columns = layout.columns.map(({ texts, ...column }) => ({
    ...column,
    sample: readCell(texts[0] ?? '') || (texts[0] ?? ''),
  }));
  const header = filledCells({ cells: table.names }).join(', ');
  for (const { line, text } of table.ignored) remark('ignored', line, text);

  return {
    title: columns.find(({ use }) => use === 'title')?.sample || deckTitle || table.title,
    count: table.rows.length,
    drafts: allDrafts({ ...table, isExport: exported, readCell, deckTagsOf }, layout, remark),
    languages: { prompt: withUse('prompt')?.language, answer: withUse('answer')?.language },
    isExact: exported,
    layout: { ...layout, columns, marks: { ...table.marks, html } },
    guesses: [
      ...(grid.guesses ?? []),
      ...(table.headerLine ? [{ kind: 'header', line: table.headerLine, text: header }] : []),
      ...(mayBeHtml && !html ? [{ kind: 'htmlKept' }] : []),
      ...columnGuesses(columns),
    ],
  };
}

export const listText = (source, settings, remark) =>
  listGrid(readGrid(source, settings), settings, remark);

/** `settings.sheet` counts from 0, among the sheets that have rows. */
export async function listWorkbook({ sheets }, settings, remark) {
  const { sheet: index = 0 } = settings;
  const { name = '', rows = [] } = sheets[index] ?? {};
  const others = sheets.filter((_, at) => at !== index).map((sheet) => sheet.name);
  const guesses = others.length > 0 ? [{ kind: 'otherSheets', text: others.join(', ') }] : [];
  const listing = await listGrid({ rows, guesses }, settings, remark);
  const isOneOfMany = others.length > 0 && !UNNAMED_SHEET.test(name);
  return { ...listing, title: listing.title || (isOneOfMany ? name : '') };
}
