import { OperatorError } from '../../server/OperatorError.js';
import { isIdName, namesASide } from '../../src/rules/deck/table/columnNames.js';
import { listText, listWorkbook } from '../../src/rules/deck/table/listTable.js';
import { columnNames, reasonFor } from './deckReport.js';
import { deckSettings } from './deckSettings.js';

const PARTS = {
  Prompts: ['prompt'],
  Answers: ['answer'],
  'Wrong answers': ['wrong'],
  'Quiz options': ['option'],
  Notes: ['note'],
  Tags: ['tags'],
  'Not read': ['none', 'sourceId', 'title'],
};

/** Whether the names leave no other way to fill the sides that no option has `chosen`. */
function areSidesCertain({ columns, prompt, answer }, chosen) {
  if (prompt === null || answer === null) return false;
  const free = columns.filter(({ index }) => !chosen.includes(index));
  const guessed = free.filter(({ index }) => index === prompt || index === answer);
  const named = free.filter(namesASide);
  const possible = free.filter((column) => namesASide(column) || !column.role);
  const isExactly = (some) =>
    some.length === guessed.length && guessed.every((column) => some.includes(column));
  return guessed.every(({ role, use }) => role === use) || isExactly(named) || isExactly(possible);
}

const describeColumns = (columns) =>
  Object.entries(PARTS)
    .map(([part, uses]) => [part, columns.filter(({ use }) => uses.includes(use))])
    .filter(([, some]) => some.length > 0)
    .map(([part, some]) => `${part}: ${columnNames(some)}.`)
    .join(' ');

/**
 * A spreadsheet's `items`, their `lines`, and a sentence on its `columns`. Staff see no preview, so
 * neither a side nor a language is guessed as it is in the app.
 */
export async function readCourseSheet(file, source, options) {
  const refuse = (line, fault) => new OperatorError(`${file}, line ${line}: ${fault}.`);
  function remark(kind, line) {
    if (kind === 'extra')
      throw refuse(line, 'a cell has no column name, or is a fourth wrong answer');
    if (kind === 'doubtfulKey') {
      throw refuse(line, "the right answer could be an option's place or its text. Use letters");
    }
  }

  const settings = {
    ...deckSettings(file, source, options),
    twoColumns: false,
    tidy: false,
    hasIds: true,
  };
  const list = source.kind === 'workbook' ? listWorkbook : listText;
  const { layout, languages, drafts } = await list(source, settings, remark);
  const idColumn = layout.columns.find(({ name }) => isIdName(name));
  if (!idColumn) {
    throw new OperatorError(
      `${file} needs a header with an "id" column: an item's id is what keeps its progress.`,
    );
  }
  if (!areSidesCertain(layout, [settings.prompt, settings.answer])) {
    throw new OperatorError(
      `${file} does not show which columns hold the prompts and the answers: ` +
        'name them Prompt and Answer, or add --prompt-column and --answer-column.',
    );
  }

  const items = [];
  const lines = [];
  for (const { line, cells, fault, sourceId, gap, ...draft } of drafts) {
    if (fault) throw refuse(line, reasonFor(fault).toLowerCase());
    lines.push(line);
    items.push({
      ...draft,
      id: [cells[idColumn.index]?.trim(), gap].filter(Boolean).join('-c'),
      promptLang: draft.promptLang ?? languages.prompt,
      answerLang: draft.answerLang ?? languages.answer,
    });
  }
  const columns = describeColumns(layout.columns.filter((column) => column !== idColumn));
  return { items, lines, columns };
}
