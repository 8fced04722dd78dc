import { languageNamed } from '../speech/languages.js';
import { ankiFieldText, clozeSides, mentionsMedia } from './anki.js';
import { isExport, withoutFormulaGuard } from './exportFormat.js';
import { isFilled } from './splitRows.js';

function cellReader({ file, names }) {
  if (file.isAnki) return (cell) => ankiFieldText(cell, file.html);
  return isExport(names) ? withoutFormulaGuard : (cell) => cell;
}

/**
 * Yields each row as an item that is not yet validated, with its line and text. `remark` hears of
 * all that is joined or left out on the way.
 */
export function* draftItems(table, layout, remark) {
  const { rows, file, marks, names } = table;
  const { prompt, answer, wrong } = layout;
  const readCell = cellReader(table);
  const accountedFor = new Set([
    ...[prompt, answer].flatMap((side) => [side.column, side.sayAsColumn, side.languageColumn]),
    ...wrong,
    ...layout.columns.filter(({ isNamed }) => isNamed).map(({ index }) => index),
  ]);
  const tagsByName = new Map();

  function languageOf(side, cells) {
    const name = cells[side.languageColumn]?.trim();
    if (!name) return side.language;
    if (!tagsByName.has(name)) tagsByName.set(name, languageNamed(name) ?? name);
    return tagsByName.get(name);
  }

  function draftOf({ line, cells }) {
    const textAt = (index) => readCell(cells[index] ?? '');
    const extra = cells.filter((cell, index) => !accountedFor.has(index) && isFilled(cell));
    if (extra.length > 0) remark('extra', line, extra.join(marks.separator));
    const item = {
      prompt: textAt(prompt.column),
      answer: textAt(answer.column),
      distractors: wrong.map(textAt),
      promptLang: languageOf(prompt, cells),
      answerLang: languageOf(answer, cells),
      promptSayAs: textAt(prompt.sayAsColumn),
      answerSayAs: textAt(answer.sayAsColumn),
    };
    if (!file.isAnki) return item;

    if (cells.some(mentionsMedia)) remark('media', line, item.prompt || item.answer);
    const cloze = clozeSides(item.prompt);
    if (cloze && isFilled(item.answer)) remark('extra', line, item.answer);
    return { ...item, ...cloze };
  }

  // Quizlet writes a definition's line breaks as they are. Files with named columns quote them.
  const mayRunOn = !file.isAnki && names.length === 0 && marks.rowEnd === '\n';
  const runsOn = (row) => mayRunOn && row?.cells.length === 1 && !row.afterGap;

  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index];
    const draft = draftOf(row);
    while (isFilled(row.cells[answer.column]) && runsOn(rows[index + 1])) {
      index += 1;
      const { line, cells } = rows[index];
      draft.answer += `\n${cells[0].trim()}`;
      remark('joined', line, cells[0]);
    }
    yield { row, draft };
  }
}
