import { areMost } from '../rows.js';
import { describeColumnName } from '../table/columnNames.js';
import { KEY_SIGN, namesAKey, namesAnOption } from '../table/quiz.js';

// A quiz as it is typed: a question, the options `a)` and `b)`, and then `Answer: b`. Each function
// takes rows of one line each.

const LETTERS = [...'ABCDEFGH'];
const MOST_LINES_AN_OPTION = 5;
const OPTION = /^(?:[-*•]\s+)?(\*?)\(?([a-h])[.)]\s+(.+)/i;
const BEFORE_OPTION = /(?<!^[-*•])\s(?=\(?[a-h][.)]\s)/i;
const BEFORE_KEY = /(?<!correct|right)\s(?=(?:correct )?answer: )/i;
const TICK = /\s(?:[*✓✔✅]\ufe0f?|\(correct\))$/i;
const LABELLED = /^[^\p{L}\d]{0,4}(\p{L}[\p{L} ]{0,29})(?:[:：]|(?<=^ans)\.)\s*(.+)/iu;
const NUMBER =
  /^(?:#+ )?(?:(?:q|question) ?\d{0,4} ?(?:[.):\n]|$)|\d{1,4}(?:[.)](?!\d)|[、．]))\s*/i;

const placeOf = (text) => LETTERS.indexOf(OPTION.exec(text)?.[2].toUpperCase());

/** Options may share a line with each other, with their question, and with the key. */
function withOptionsBelow(row) {
  const [text, ...key] = row.cells[0].split(BEFORE_KEY);
  const parts = text.split(BEFORE_OPTION);
  const places = parts.map(placeOf).filter((place) => place >= 0);
  if (places.length < 2 || places.some((place, at) => place !== places[0] + at)) return row;
  return [...parts, ...key].map((part) => ({ ...row, cells: [part.trim()] }));
}

/** What a line is: an `option` and its `place`, a `key`, a `note`, or none of them. */
function readPart(text) {
  const [, star, letter, option] = OPTION.exec(text) ?? [];
  if (option) {
    const ticked = star || TICK.test(option) ? [letter] : [];
    return { place: placeOf(text), option: option.replace(TICK, ''), ticked };
  }
  const [, name, value] = LABELLED.exec(text) ?? [];
  if (!name) return {};
  const { role } = describeColumnName(name);
  if (namesAKey({ name, role })) return { key: value };
  return ['note', 'detail'].includes(role) ? { note: { name, value } } : {};
}

const isNumbered = ({ cells }) => NUMBER.test(cells[0]);

const runOn = (lines) =>
  lines.length < MOST_LINES_AN_OPTION && !lines.some((row) => row.afterGap || isNumbered(row));

/** A question begins at its number, or else after the last empty line. */
function startOfQuestion(lines) {
  const starts = [
    lines.findLastIndex((row) => row.afterGap && isNumbered(row)),
    lines.findIndex(isNumbered),
    lines.findLastIndex((row) => row.afterGap),
  ];
  return starts.find((start) => start >= 0) ?? 0;
}

const textsOf = (lines) => lines.map(({ cells }) => cells[0]);

function readQuestions(lines) {
  const questions = [];
  const ignored = [];
  const waiting = [];

  /** The lines that wait above an option or a key are the end of a long option, or a question. */
  function questionOf({ place, key, note }) {
    const last = questions.at(-1);
    if (note) return waiting.length === 0 && !last?.note && last;
    const follows = last && !last.key && (key || place === last.options.length);
    if (follows && runOn(waiting)) {
      last.options.push([last.options.pop(), ...textsOf(waiting.splice(0))].join(' '));
      return last;
    }
    if (waiting.length === 0 || !(key || place === 0)) return null;
    questions.push({ asked: waiting.splice(startOfQuestion(waiting)), options: [], ticked: [] });
    ignored.push(waiting.splice(0));
    return questions.at(-1);
  }

  for (const row of lines.flatMap(withOptionsBelow)) {
    const part = readPart(row.cells[0]);
    const question = questionOf(part);
    if (!question) waiting.push(row);
    else if (part.option) {
      question.options.push(part.option);
      question.ticked.push(...part.ticked);
    } else Object.assign(question, part);
  }
  return { questions, ignored: [...ignored, waiting].flat() };
}

const keyOf = ({ key, ticked }) => key ?? ticked.join();

/** Without keys, the letters are the bullets of a list, or the parts of a question. */
export function isTypedQuiz(lines) {
  const choices = readQuestions(lines).questions.filter(({ options }) => options.length > 1);
  const optionCount = choices.flatMap(({ options }) => options).length;
  const isAnswered = (question) => namesAnOption(keyOf(question), question.options);
  return areMost(choices, keyOf) && choices.some(isAnswered) && optionCount >= lines.length / 4;
}

/** The quiz as a sheet would hold it, with `columnNames` that say which column is which. */
export function quizRows(lines) {
  const { questions, ignored } = readQuestions(lines);
  const rows = questions.map((question) => {
    const { asked, note, options } = question;
    const prompt = textsOf(asked).join('\n');
    const cells = [prompt.replace(NUMBER, ''), keyOf(question), note?.value ?? '', ...options];
    return { line: asked[0].line, cells, listed: true };
  });
  const noteName = questions.find(({ note }) => note)?.note.name ?? '';
  const letters = LETTERS.filter((_, place) => questions.some(({ options }) => options[place]));
  return { rows, ignored, columnNames: ['', KEY_SIGN, noteName, ...letters] };
}
