import { OperatorError } from '../../server/OperatorError.js';
import { chooseColumns } from '../../src/rules/deck/chooseColumns.js';
import { draftItems } from '../../src/rules/deck/draftItems.js';
import { describeColumnNames, isIdName, namesASide } from '../../src/rules/deck/header.js';
import { readTable } from '../../src/rules/deck/readTable.js';

/** Whether the names leave no other way to fill the sides that no option has `chosen`. */
function areSidesCertain({ columns, prompt, answer }, meanings, chosen) {
  const guessed = [prompt.column, answer.column].filter((index) => !chosen.includes(index));
  const free = columns.map(({ index }) => index).filter((index) => !chosen.includes(index));
  const named = free.filter((index) => namesASide(meanings[index] ?? {}));
  const possible = free.filter((index) => named.includes(index) || !meanings[index]?.role);
  const isExactly = (indexes) =>
    indexes.length === guessed.length && guessed.every((index) => indexes.includes(index));
  const hasItsRole = (index) =>
    meanings[index]?.role === (index === prompt.column ? 'prompt' : 'answer');
  return guessed.every(hasItsRole) || isExactly(named) || isExactly(possible);
}

function describeColumns(names, idColumn, { prompt, answer, wrong }) {
  const sides = [prompt, answer].flatMap((s) => [s.column, s.sayAsColumn, s.languageColumn]);
  const read = [idColumn, ...sides, ...wrong];
  const parts = {
    Prompts: [prompt.column],
    Answers: [answer.column],
    'Wrong answers': wrong,
    'Not read': [...names.keys()].filter((index) => names[index] && !read.includes(index)),
  };
  const nameOf = (index) => names[index] || `column ${index + 1}`;
  return Object.entries(parts)
    .filter(([, indexes]) => indexes.length > 0)
    .map(([part, indexes]) => `${part}: ${indexes.map(nameOf).join(', ')}.`)
    .join(' ');
}

/**
 * A spreadsheet's `items`, their `lines`, and a sentence on its `columns`. Staff see no preview, so
 * neither a side nor a language is guessed as it is in the app.
 */
export function readCourseSheet(file, text, { promptColumn, answerColumn }) {
  const table = readTable(text, { twoColumns: false, hasIds: true });
  const idColumn = table.names.findIndex(isIdName);
  if (idColumn < 0) {
    throw new OperatorError(
      `${file} needs a header with an "id" column: an item's id is what keeps its progress.`,
    );
  }
  const meanings = describeColumnNames(table.names);
  const layout = chooseColumns(table, { prompt: promptColumn, answer: answerColumn }, {});
  if (!areSidesCertain(layout, meanings, [promptColumn, answerColumn])) {
    throw new OperatorError(
      `${file} does not show which columns hold the prompts and the answers: ` +
        'name them Prompt and Answer, or add --prompt-column and --answer-column.',
    );
  }
  for (const side of [layout.prompt, layout.answer]) {
    side.language = meanings[side.column]?.language;
  }

  const remark = (kind, line) => {
    if (kind === 'extra')
      throw new OperatorError(`${file}, line ${line}: a cell has no column name.`);
  };
  const drafts = [...draftItems(table, layout, remark)];
  return {
    items: drafts.map(({ row, draft }) => ({ ...draft, id: row.cells[idColumn]?.trim() })),
    lines: drafts.map(({ row }) => row.line),
    columns: describeColumns(table.names, idColumn, layout),
  };
}
