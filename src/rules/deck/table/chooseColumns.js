import { Refusal } from '../../Refusal.js';
import { isFilled } from '../rows.js';
import {
  differInEachRow,
  isKana,
  isTranscription,
  labelsTheRows,
  numbersTheRows,
} from './columnContents.js';
import { describeColumnNames, namesASide } from './columnNames.js';
import { findQuiz } from './quiz.js';

const MAX_COLUMNS = 100;
const SAMPLE_ROWS = 200;
const SIDES = ['prompt', 'answer'];

// The order in which columns serve as a side that no name claims. Other roles never do.
const SIDE_ORDER = [
  undefined,
  'prompt',
  'answer',
  'heading',
  'reading',
  'note',
  'group',
  'label',
  'number',
  'other',
  'tags',
  'title',
];
const USES = {
  note: 'note',
  detail: 'note',
  reading: 'note',
  tags: 'tags',
  group: 'tags',
  ankiDeck: 'ankiDeck',
  noteType: 'noteType',
  sourceId: 'sourceId',
  title: 'title',
};

/** The columns that have a name or any text, each with its first texts. */
function listColumns({ rows, names, anki }) {
  const texts = [];
  for (const { cells } of rows) {
    for (let index = 0; index < Math.min(cells.length, MAX_COLUMNS); index += 1) {
      texts[index] ??= [];
      if (texts[index].length < SAMPLE_ROWS && isFilled(cells[index])) {
        texts[index].push(cells[index].trim());
      }
    }
  }
  const width = Math.min(Math.max(texts.length, names.length), MAX_COLUMNS);
  const meanings = describeColumnNames(names.slice(0, width));
  return Array.from({ length: width }, (_, index) => ({
    index,
    name: names[index] ?? '',
    texts: texts[index] ?? [],
    ...(anki?.roles.has(index) ? { role: anki.roles.get(index) } : meanings[index]),
  })).filter(({ name, texts }) => name || texts.length > 0);
}

/** Gives a role to the columns whose texts show one, while two remain for the sides. */
function withRolesByContent(columns) {
  const free = columns.filter(({ role, language }) => !role && !language);
  const hasSpare = () => free.length + columns.filter(namesASide).length > 2;
  const roles = new Map();
  const take = (at, role) => roles.set(free.splice(at, 1)[0], role);
  const leads = ({ index, texts }) =>
    columns.every((column) => column.index >= index || roles.has(column)) &&
    (numbersTheRows(texts) || labelsTheRows(texts));
  while (free.length > 0 && hasSpare() && leads(free[0])) take(0, 'label');

  const reading = free.findIndex(
    ({ name, texts }, at) =>
      at > 0 && at < free.length - 1 && !name && isTranscription(texts, free[0].texts),
  );
  if (reading > 0) {
    take(reading, 'reading');
    // What stands between a word and its reading is another way to write the word.
    for (let at = reading - 1; at > 0; at -= 1) take(at, 'label');
  } else if (free.length === 3 && !free[2].name && isTranscription(free[2].texts, free[0].texts)) {
    take(2, 'reading');
  }
  return columns.map((column) => ({ ...column, role: roles.get(column) ?? column.role }));
}

/** A "Topic" that is other words in each row groups nothing: it heads its row. */
function sideRole({ role, texts }) {
  if (role === 'group' && differInEachRow(texts)) return 'heading';
  return role === 'detail' ? undefined : role;
}

function guessSides(columns, quiz) {
  const rankOf = (column) =>
    column.language && !column.role ? -1 : SIDE_ORDER.indexOf(sideRole(column));
  const candidates = columns
    .filter((column) => SIDE_ORDER.includes(sideRole(column)) && !quiz?.options.includes(column))
    .sort((a, b) => rankOf(a) - rankOf(b) || a.index - b.index);
  const named = (role) => candidates.find((column) => column.role === role);
  const [prompt, answer] = [named('prompt'), quiz?.key ?? named('answer')];
  const others = candidates.filter((column) => column !== prompt && column !== answer);
  if (prompt || answer) return { prompt: prompt ?? others[0], answer: answer ?? others[0] };
  const [first, second] = others.slice(0, 2).sort((a, b) => a.index - b.index);
  return { prompt: first, answer: second };
}

function chooseSides(columns, guessed, settings) {
  const chosen = (index) => {
    const column = columns.find((candidate) => candidate.index === index);
    if (!column && index !== undefined) throw new Refusal('deckNoColumn', { column: index + 1 });
    return column;
  };
  const prompt = chosen(settings.prompt);
  const answer = chosen(settings.answer);
  if (prompt && prompt === answer) throw new Refusal('deckSameColumn');
  return {
    prompt: prompt ?? (answer && answer === guessed.prompt ? guessed.answer : guessed.prompt),
    answer: answer ?? (prompt && prompt === guessed.answer ? guessed.prompt : guessed.answer),
  };
}

/**
 * A header's language, "Say it as" and wrong answer columns belong to the text they were written
 * for: they follow it when the sides swap, and go unused without it.
 */
function guessUse(column, { sides, guessed, quiz }) {
  const sideOf = (origin) => SIDES.find((side) => sides[side] === guessed[origin]);
  const keepsAnswer = sideOf('answer') === 'answer';
  if (quiz?.options.includes(column)) return sideOf('answer') && 'option';
  if (column.role === 'title' && new Set(column.texts).size > 1) return 'tags';
  if (column.role === 'wrong') return keepsAnswer && 'wrong';
  const role = column.role === 'reading' && isKana(column.texts) ? 'promptSayAs' : column.role;
  const [, origin, part] = /^(prompt|answer)(Lang|SayAs)$/.exec(role) ?? [];
  return origin ? sideOf(origin) && sideOf(origin) + part : USES[role];
}

/**
 * Gives the columns of the `prompt` and the `answer`, and all the `columns`, each with its `use`:
 * the part of an item that it fills, or `none`. `settings.uses` overrules that by column. Nothing
 * is known of a column that `isStray`, so its texts are reported row by row.
 */
export function chooseColumns(table, settings) {
  const columns = withRolesByContent(listColumns(table));
  const quiz = findQuiz(columns);
  const fields = columns.filter(({ index }) => !table.anki?.roles.has(index));
  const guessed = guessSides(fields, quiz);
  const sides = chooseSides(columns, guessed, settings);
  const chosenUse = (column) =>
    SIDES.find((side) => sides[side] === column) ??
    settings.uses?.[column.index] ??
    (guessUse(column, { sides, guessed, quiz }) || 'none');

  return {
    prompt: sides.prompt?.index ?? null,
    answer: sides.answer?.index ?? null,
    quizKey: quiz?.key.index,
    columns: columns.map((column) => {
      const use = chosenUse(column);
      return { ...column, use, isStray: use === 'none' && !column.name && !column.role };
    }),
  };
}
