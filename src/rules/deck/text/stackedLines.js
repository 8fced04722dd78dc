import { areMost } from '../rows.js';

// Lists whose answers stand under their prompts. Each function takes rows of one line each.

const labelPattern = (names, marks) =>
  new RegExp(`^(${names.join('|')}) ?\\d{0,4} ?([:：]|[${marks}](?=\\s))\\s*`, 'i');
const ASKS = 'q question front term word prompt f frage d domanda p pregunta pergunta 问 問';
const ANSWERS =
  'a ans answer back definition meaning antwort r risposta respuesta resposta réponse 答';
const USUAL_LABELS = [ASKS, ANSWERS].map((names) => labelPattern(names.split(' '), '.)'));
const ANY_LABEL = /^(?!\p{Ll})([\p{L}\p{M}]{1,20})(?: \d{1,4})?(?: ?[:：]| [-–—]\s)/u;
const CARD_NUMBER = /^\W{0,4}(?:flash ?)?card #?\d+\W{0,4}$/i;
const TOP_LINES = 20;
const MOST_LABELS = 3;
const ANSWER_ON_SAME_LINE = /\s(?=(?:A|Answer):\s)/;
const MOST_LINES_AN_ITEM = 8;

const withText = (row, text) => ({ ...row, cells: [text] });

/** Any two words are labels if they take turns to open the lines, as `Spanish:` and `English:`. */
function ownLabels(texts) {
  const names = texts.flatMap((text) => ANY_LABEL.exec(text)?.[1] ?? []);
  const pair = [...new Set(names.filter((name, at) => names.includes(name, at + 1)))].slice(0, 2);
  const turns = names.filter((name) => pair.includes(name));
  const takeTurns = turns.every((name, at) => name === pair[at % 2]);
  const fillTheList = turns.length > texts.length / 2 && new Set(names).size <= MOST_LABELS;
  return takeTurns && fillTheList && pair.map((name) => labelPattern([name], '-–—'));
}

/** Gives the functions that find the label of a question, and of an answer, in a row. */
function labelFinders(lines) {
  const texts = lines.slice(0, TOP_LINES).map(({ cells }) => cells[0]);
  const areUsual = USUAL_LABELS.every((label) => texts.some((text) => label.test(text)));
  const labels = (!areUsual && ownLabels(texts)) || USUAL_LABELS;
  return labels.map((label) => (row) => label.exec(row?.cells[0] ?? ''));
}

const withAnswersBelow = (lines, askIn, answerIn) =>
  lines.flatMap((row, index) => {
    if (!askIn(row) || answerIn(lines[index + 1])) return row;
    return row.cells[0].split(ANSWER_ON_SAME_LINE).map((text) => withText(row, text));
  });

/** Each line with its `label` taken off. */
function readLabels(all) {
  const lines = all.filter(({ cells }) => !CARD_NUMBER.test(cells[0]));
  const [askIn, answerIn] = labelFinders(lines);
  const [, askName, askMark] = askIn(lines.find(askIn)) ?? [];
  // `A.` is an initial or an option, unless the questions have `Q.`.
  const isLabel = ([, name, mark]) => name.length > 1 || mark === askMark || !/[.)]/.test(mark);
  return withAnswersBelow(lines, askIn, answerIn).map((row) => {
    const labelled = (label, [mark]) => ({
      ...withText(row, row.cells[0].slice(mark.length)),
      label,
    });
    const [ask, answer] = [askIn(row), answerIn(row)];
    if (ask && ask[1].toLowerCase() === askName.toLowerCase()) return labelled('ask', ask);
    return answer && isLabel(answer) ? labelled('answer', answer) : row;
  });
}

export function opensWithQuestion(lines) {
  const [askIn] = labelFinders(lines);
  return Boolean(askIn(lines[0]));
}

/** As in `Q: Capital of Peru?` over `A: Lima`. Questions of one line may go without their label. */
export function areLabelled(lines) {
  const labels = readLabels(lines).map(({ label }) => label);
  const [asks, answers] = ['ask', 'answer'].map(
    (name) => labels.filter((label) => label === name).length,
  );
  if (asks === 0) {
    const alternates = (label, index) => Boolean(label) === ((labels.length - index) % 2 === 1);
    return (
      answers >= 2 &&
      !labels[0] &&
      labels.every((label, index) => index === 0 || alternates(label, index))
    );
  }
  const comesFirst = labels.indexOf('ask') < labels.indexOf('answer');
  const mostLines = answers > 1 ? answers * MOST_LINES_AN_ITEM : 3;
  return comesFirst && answers > asks / 2 && lines.length <= mostLines;
}

/** Further lines of an answer stay rows of their own, which run on as in any other list. */
export function labelledRows(lines) {
  const rows = [];
  for (const { label, ...row } of readLabels(lines)) {
    const last = rows.at(-1);
    const awaitsAnswer = last?.cells.length === 1;
    if (label === 'answer' && awaitsAnswer) {
      Object.assign(last, { cells: [last.cells[0], row.cells[0]], listed: true });
    } else if (!label && last?.listed && (awaitsAnswer || last.cells[1] === '')) {
      last.cells = [...last.cells.slice(0, -1), `${last.cells.at(-1)}\n${row.cells[0]}`];
    } else rows.push({ ...row, listed: label === 'ask' });
  }
  return rows;
}

function blocksOf(lines) {
  const blocks = [];
  for (const row of lines) {
    if (row.afterGap || blocks.length === 0) blocks.push([]);
    blocks.at(-1).push(row);
  }
  return blocks;
}

/** Whether empty lines part the items. `fit` is that of the best separator within the lines. */
export function areBlocks(lines, fit) {
  const sizes = blocksOf(lines).map((block) => block.length);
  if (sizes.filter((size) => size > 1).length < 2) return false;
  if (areMost(sizes, (size) => size === 2)) return fit <= 0.6;
  return fit <= 0.3 && areMost(sizes, (size) => size === 2 || size === 3);
}

const paired = (first, second) => ({ ...first, cells: [...first.cells, ...(second?.cells ?? [])] });

export const blockRows = (lines) =>
  blocksOf(lines).flatMap(([first, second, ...rest]) => [paired(first, second), ...rest]);

/** A last line without a partner stands apart, so that it is rejected and does not run on. */
export const pairedRows = (lines) =>
  lines.flatMap((row, index) =>
    index % 2 === 0 ? { ...paired(row, lines[index + 1]), afterGap: true } : [],
  );
