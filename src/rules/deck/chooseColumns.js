import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';
import { guessLanguage, KANA } from './guessLanguage.js';
import { describeColumnNames } from './header.js';
import { isFilled } from './splitRows.js';

const MAX_COLUMNS = 100;
const SAMPLE_ROWS = 200;
const SUPPORTING_ROLES = ['wrong', 'promptLang', 'answerLang', 'promptSayAs', 'answerSayAs'];

/** The columns that have a name or any text, each with its first texts. */
function listColumns({ rows, names, file }) {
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
    ...(file.reservedColumns.includes(index) ? { role: 'other' } : meanings[index]),
  })).filter(({ name, texts }) => name || texts.length > 0);
}

const numberIn = (name) => Number(name.match(/\d+/)?.[0] ?? 0);

const numbersTheRows = ({ texts }) =>
  texts.length >= 3 && texts.every((text, row) => Number(text) === Number(texts[0]) + row);

/** Columns in the order in which they would serve as a side that no name claims. */
function candidatesAmong(columns) {
  const rank = (column) => {
    if (column.role) return column.role === 'other' ? 4 : 3;
    if (column.language) return 0;
    return column === columns[0] && columns.length > 2 && numbersTheRows(column) ? 2 : 1;
  };
  return columns
    .filter(({ role }) => !SUPPORTING_ROLES.includes(role))
    .sort((a, b) => rank(a) - rank(b) || a.index - b.index);
}

function guessSides(columns) {
  const named = (role) => columns.find((column) => column.role === role);
  const candidates = candidatesAmong(columns);
  const prompt = named('prompt') ?? candidates.find((column) => column !== named('answer'));
  const answer = named('answer') ?? candidates.find((column) => column !== prompt);
  return { prompt, answer };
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
 * Decides which column gives which part of an item. A header's language, "Say it as" and wrong
 * answer columns belong to the text they were written for, and follow it when the sides swap.
 */
export function chooseColumns(table, settings, usualLanguages) {
  const columns = listColumns(table);
  const guessed = guessSides(columns);
  const { prompt, answer } = chooseSides(columns, guessed, settings);
  const spare = columns.filter((column) => column !== prompt && column !== answer);
  const withRole = (role) => spare.filter((column) => column.role === role);
  const kana = withRole('reading').find(({ texts }) => texts.some((text) => KANA.test(text)));

  function describeSide(side, column) {
    const origin = ['prompt', 'answer'].find((name) => guessed[name] === column);
    const sayAs = withRole(`${origin}SayAs`)[0] ?? (origin === 'prompt' ? kana : undefined);
    const chosenSayAs = settings[`${side}SayAs`];
    const chosenLanguage = settings[`${side}Lang`];
    const texts = [...(column?.texts ?? []), ...(sayAs?.texts ?? [])];
    return {
      column: column?.index ?? null,
      sayAsColumn: chosenSayAs === undefined ? (sayAs?.index ?? null) : chosenSayAs,
      languageColumn: chosenLanguage ? null : (withRole(`${origin}Lang`)[0]?.index ?? null),
      language:
        chosenLanguage ?? column?.language ?? guessLanguage(texts, usualLanguages[`${side}Lang`]),
    };
  }

  const namedWrong = (answer === guessed.answer ? withRole('wrong') : [])
    .sort((a, b) => numberIn(a.name) - numberIn(b.name) || a.index - b.index)
    .map(({ index }) => index);
  return {
    columns: columns.map(({ index, name, role, texts }) => ({
      index,
      name,
      sample: texts[0] ?? '',
      isNamed: Boolean(name || role),
    })),
    prompt: describeSide('prompt', prompt),
    answer: describeSide('answer', answer),
    wrong: (settings.wrong ?? namedWrong).slice(0, LIMITS.distractors),
  };
}
