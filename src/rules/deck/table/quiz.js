import { comparisonKey, searchKey } from '../../text.js';
import { areMost, isFilled } from '../rows.js';

const OPTION_NAME =
  /^(?:(?:answer|option|choice|alternative|risposta|opzione|respuesta|opcion|reponse|antwort|resposta)[ _#-]{0,2}([1-9a-h])|([a-h])(?=[.)]?$))(?![\p{L}\d])/u;
const POSITION = /^(?:(?:answer|option|choice)[ _]?)?\(?([1-9a-h])[.)]?$/;
const MAX_LENGTH = 1000;

const keyOf = (text = '') => comparisonKey(text.slice(0, MAX_LENGTH));

function placeOf({ name }) {
  const [, numbered, lettered] = OPTION_NAME.exec(searchKey(name.slice(0, 40))) ?? [];
  return parseInt(numbered ?? lettered ?? '0', 36);
}

export const optionsAmong = (columns) =>
  columns.filter(placeOf).sort((a, b) => placeOf(a) - placeOf(b));

/** The `options` of a quiz sheet and the column with their `key`, or null for any other table. */
export function findQuiz(columns) {
  const options = optionsAmong(columns);
  const key = columns.findLast((column) => column.role === 'answer' && !options.includes(column));
  return options.length >= 2 && key ? { options, key } : null;
}

// Each gives the indexes of the right options.
const byText = (key, options) =>
  options
    .flatMap((option, index) => (isFilled(option) && keyOf(option) === keyOf(key) ? index : []))
    .slice(0, 1);

function byPosition(key, options, first = 1) {
  const indexes = keyOf(key)
    .normalize('NFKC')
    .split(/ ?[,;&] ?/)
    .map((part) => POSITION.exec(part)?.[1] ?? part)
    .map((mark) => (/^[a-h]$/.test(mark) ? parseInt(mark, 36) - 10 : Number(mark || NaN) - first));
  return indexes.every((index) => isFilled(options[index])) ? [...new Set(indexes)] : [];
}

const fromZero = (key, options) => byPosition(key, options, 0);

/**
 * Gives a function from a row's `key` and `options` to its `answer` and `wrong` answers, or to null
 * if the key names no option. A key of `2` may be a place or a text, so all the `questions` decide,
 * and a row that they leave open `isDoubtful`.
 */
export function quizReader(questions) {
  const [best, second] = [byText, byPosition, fromZero]
    .map((read) => ({
      read,
      count: questions.filter(({ key, options }) => read(key, options).length > 0).length,
    }))
    .sort((a, b) => b.count - a.count);
  const isMark = (text) => POSITION.test(keyOf(text));
  const namesAPlace = ({ key, options }) =>
    isMark(key) && !options.some((text) => isMark(text) || Number(text));
  const areOptionsAllWrong = best.count < questions.length / 2 && !areMost(questions, namesAPlace);

  return ({ key, options }) => {
    if (areOptionsAllWrong || !isFilled(key)) return { answer: key, wrong: options };
    const right = [best.read, byText, byPosition]
      .map((read) => read(key, options))
      .find((indexes) => indexes.length > 0);
    if (!right) return null;
    const texts = right.map((index) => options[index].trim());
    const [other = right[0]] =
      second.count === best.count && second.read !== fromZero ? second.read(key, options) : [];
    return {
      answer: texts.join(', '),
      wrong: options.filter((option) => !texts.some((text) => keyOf(text) === keyOf(option))),
      isDoubtful: other !== right[0],
    };
  };
}
