import { LIMITS } from '../../limits.js';
import { languageNamed } from '../../speech/languages.js';
import { clozeCards, clozeSourceId } from '../cloze.js';
import { isFilled, isFullRow } from '../rows.js';
import { optionsAmong, quizReader } from './quiz.js';
import { ankiTags, tagSplitter } from './tagsInCells.js';

const numberIn = (name) => Number(name.match(/\d+/)?.[0] ?? 0);

function languageReader() {
  const tagsByName = new Map();
  return (cell) => {
    const name = cell.trim().slice(0, 100);
    if (name && !tagsByName.has(name)) tagsByName.set(name, languageNamed(name) ?? name);
    return tagsByName.get(name);
  };
}

/** Gives a function that settles a draft's answer by the quiz columns, if the table has them. */
function quizStep({ rows }, layout, remark) {
  const options = optionsAmong(layout.columns.filter(({ use }) => use === 'option'));
  if (options.length === 0) return (draft) => draft;
  const questionOf = (texts) => ({
    key: texts[layout.quizKey] ?? '',
    options: options.map(({ index }) => texts[index] ?? ''),
  });
  const readQuiz = quizReader(rows.map(({ cells }) => questionOf(cells)));
  return (draft, texts) => {
    const read = readQuiz(questionOf(texts));
    if (!read) return { ...draft, fault: { field: 'answer', code: 'noSuchOption' } };
    if (read.isDoubtful) remark('doubtfulKey', draft.line, `${draft.prompt} → ${read.answer}`);
    if (layout.prompt === layout.quizKey) return { ...draft, prompt: read.answer };
    return { ...draft, answer: read.answer, distractors: [...read.wrong, ...draft.distractors] };
  };
}

/** Gives a function from a row to the draft that its columns make. */
function rowReader(table, layout, remark) {
  const { anki, marks, readCell, deckTagsOf } = table;
  const withUse = (use) => layout.columns.filter((column) => column.use === use);
  const [promptLang, answerLang, promptSayAs, answerSayAs, sourceId] = [
    'promptLang',
    'answerLang',
    'promptSayAs',
    'answerSayAs',
    'sourceId',
  ].map((use) => withUse(use)[0]?.index);
  const wrong = withUse('wrong').sort((a, b) => numberIn(a.name) - numberIn(b.name));
  const notes = withUse('note');
  const tags = withUse('tags').map((column) => ({ ...column, split: tagSplitter(column, table) }));
  const accountedFor = new Set(
    layout.columns.filter(({ isStray }) => !isStray).map(({ index }) => index),
  );
  const commonTags = ankiTags(anki?.tags ?? '');
  const languageOf = languageReader();
  const withQuiz = quizStep(table, layout, remark);

  function textsOf({ line, cells }) {
    const leftOut = (kind, name) => remark(kind, line, name);
    return cells.map((cell, index) => (index === sourceId ? cell : readCell(cell, leftOut)));
  }

  return (row) => {
    const texts = textsOf(row);
    const textAt = (index) => texts[index] ?? '';
    const textsIn = (columns) => columns.map(({ index }) => textAt(index).trim()).filter(Boolean);
    const draft = withQuiz(
      {
        line: row.line,
        cells: row.cells,
        prompt: textAt(layout.prompt),
        answer: textAt(layout.answer),
        distractors: textsIn(wrong),
        promptLang: languageOf(textAt(promptLang)),
        answerLang: languageOf(textAt(answerLang)),
        promptSayAs: textAt(promptSayAs),
        answerSayAs: textAt(answerSayAs),
        note: textsIn(notes).join('\n'),
        tags: [
          ...deckTagsOf(row),
          ...tags.flatMap(({ index, split }) => split(textAt(index))),
          ...commonTags,
        ].filter(isFilled),
        sourceId: textAt(sourceId).trim(),
      },
      texts,
    );

    const distractors = draft.distractors.filter(isFilled);
    const extra = [
      ...distractors.splice(LIMITS.distractors),
      ...texts.filter((text, index) => !accountedFor.has(index) && isFilled(text)),
    ];
    if (extra.length > 0) remark('extra', row.line, extra.join(marks.separator ?? ' '));
    return Object.assign(draft, { distractors });
  };
}

/** A text with gaps gives an item for each gap number, and its second column is then a note. */
function byGap(draft) {
  const cards = clozeCards(draft.prompt).map(({ number, ...sides }) => ({
    ...draft,
    ...sides,
    gap: number,
    note: [draft.answer, draft.note].filter(isFilled).join('\n'),
    sourceId: draft.sourceId && clozeSourceId(draft.sourceId, number),
  }));
  return cards.length > 0 ? cards : [draft];
}

/**
 * Yields the rows as items that are not yet validated. `remark` hears of all that is joined or left
 * out on the way.
 */
export function* draftItems(table, layout, remark) {
  const { rows, mayRunOn, isExport } = table;
  const draftOf = rowReader(table, layout, remark);
  const runsOn = (row) =>
    mayRunOn && row?.cells.length === 1 && !row.afterGap && !row.listed && !isFullRow(row);

  for (let index = 0; index < rows.length; index += 1) {
    const draft = draftOf(rows[index]);
    const hasAnswer = isFilled(draft.answer);
    while (hasAnswer && runsOn(rows[index + 1])) {
      index += 1;
      const { line, cells } = rows[index];
      draft.answer += `\n${cells[0].trim()}`;
      remark('joined', line, cells[0]);
    }
    yield* isExport ? [draft] : byGap(draft);
  }
}
