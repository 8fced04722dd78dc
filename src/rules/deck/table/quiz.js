import { comparisonKey, searchKey } from '../../text.js';
import { areMost, isFilled, shareOf } from '../rows.js';

export const KEY_SIGN = '✓';

const anyOf = (words) => `(?:${words.split(/\s+/).join('|')})`;

const OPTION = anyOf(`answer option choice alternative risposta opzione scelta respuesta opcion
  reponse choix proposition antwort resposta opcao alternativa ответ вариант 选项 選択肢 보기`);
const KEY = anyOf(`correct corret right key ans$ solu esatt giust clave bonne richtig losung
  gabarito правильн верн 正确 正解 정답 ${KEY_SIGN}`);
const OPTION_NAME = new RegExp(
  `^(?:(?:${OPTION}[ _#-]{0,2}){1,2}([1-9a-h])|([a-h])(?=[.)]?$))(?![\\p{L}\\d])`,
  'u',
);
const KEY_NAME = new RegExp(`(?<!\\p{L})${KEY}`, 'u');
const POSITION = new RegExp(`^(?:${OPTION}[ _]?)?\\(?([1-9a-h])(?:[.)]?$|\\) )`);
const POSITION_BEFORE_TEXT = /^\(?[1-9a-h](?:[.:)]| [-–—]) /;
const MAX_LENGTH = 1000;

const keyOf = (text = '') => comparisonKey(text.slice(0, MAX_LENGTH));
const nameKeyOf = (name) => searchKey(name.slice(0, 40));

function placeOf({ name }) {
  const [, numbered, lettered] = OPTION_NAME.exec(nameKeyOf(name)) ?? [];
  return parseInt(numbered ?? lettered ?? '0', 36);
}

export const optionsAmong = (columns) =>
  columns.filter(placeOf).sort((a, b) => placeOf(a) - placeOf(b));

export const namesAKey = ({ name, role }) =>
  role ? role === 'answer' : KEY_NAME.test(nameKeyOf(name));

/** The `options` of a quiz sheet and the column with their `key`, or null for any other table. */
export function findQuiz(columns) {
  const options = optionsAmong(columns);
  const keys = columns.filter((column) => namesAKey(column) && !options.includes(column));
  if (options.length < 2 || keys.length === 0) return null;

  // A worked "Solution" may stand beside the "Answer".
  const optionTexts = new Set(options.flatMap(({ texts }) => texts.map(keyOf)));
  const fitOf = ({ texts }) =>
    shareOf(texts.map(keyOf), (text) => POSITION.test(text) || optionTexts.has(text));
  return { options, key: keys.reduce((best, next) => (fitOf(next) < fitOf(best) ? best : next)) };
}

// Each gives the indexes of the right options.
function byText(key, options) {
  const whole = keyOf(key);
  const bare = whole.replace(POSITION_BEFORE_TEXT, '');
  const texts = options.map(keyOf);
  return [whole, bare, bare.replace(/\.$/, '')]
    .filter((text) => text && texts.includes(text))
    .map((text) => texts.indexOf(text))
    .slice(0, 1);
}

function byPosition(key, options, first = 1) {
  const indexes = searchKey(keyOf(key))
    .normalize('NFKC')
    .split(/ ?[,;&] ?| and /)
    .map((part) => POSITION.exec(part)?.[1] ?? part)
    .map((mark) => (/^[a-h]$/.test(mark) ? parseInt(mark, 36) - 10 : Number(mark || NaN) - first));
  return indexes.every((index) => isFilled(options[index])) ? [...new Set(indexes)] : [];
}

export const namesAnOption = (key, options) =>
  [byText, byPosition].some((read) => read(key, options).length > 0);

const fromZero = (key, options) => byPosition(key, options, 0);

/**
 * Gives a function from a row's `key` and `options` to its `answer` and `wrong` answers, or to null
 * if the key names no option. A key of `2` may be a place or a text, so all the `rows` decide,
 * and a row that they leave open `isDoubtful`.
 */
export function quizReader(rows) {
  const questions = rows.filter(({ options }) => options.some(isFilled));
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
    const isOpenQuestion = !options.some(isFilled);
    if (areOptionsAllWrong || isOpenQuestion || !isFilled(key))
      return { answer: key, wrong: options };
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
