import { languageNamed } from '../speech/languages.js';
import { searchKey } from '../text.js';
import { isFilled } from './splitRows.js';

const ROLE_NAMES = {
  prompt: `prompt, front, front side, question, term, word, expression, phrase, vocabulary, vocab,
    kanji, hanzi, side, domanda, fronte, parola, termine, pregunta, anverso, palabra,
    termino, recto, mot, terme, frage, vorderseite, wort, begriff, vokabel, pergunta, frente`,
  answer: `answer, back, back side, correct answer, right answer, definition, meaning, translation,
    target, risposta, retro, traduzione, significato, definizione, respuesta, reverso, traduccion,
    significado, definicion, verso, reponse, traduction, antwort, ruckseite, ubersetzung,
    bedeutung, resposta, traducao`,
  source: 'source',
  wrong: 'wrong answer, wrong answers, wrong, incorrect answer, incorrect, distractor',
  promptLang: 'prompt language, prompt lang, front language',
  answerLang: 'answer language, answer lang, back language',
  promptSayAs: 'prompt say it as, prompt say as, say it as, say as',
  answerSayAs: 'answer say it as, answer say as',
  reading: 'reading, kana, furigana, hiragana',
  other: 'id, guid, #, tags, tag, notes, deck, category, level, lesson',
};
const ROLES = new Map(
  Object.entries(ROLE_NAMES).flatMap(([role, names]) =>
    names.split(/,\s+/).map((name) => [name.replaceAll(' ', ''), role]),
  ),
);
const MAX_NAME_LENGTH = 40;
const MAX_ROWS_ABOVE = 10;

const roleNamed = (text) => ROLES.get(searchKey(text).replace(/[\s\d_:.-]/g, ''));

// Only these, and only in capitals, since most codes are words too: `it`, `es`, `ID`, `NO`.
const languageCoded = (text) => text.match(/^\s*(EN|IT|ES|FR|DE)\s*$/)?.[1].toLowerCase();

/** What a column's name says of it, as in "Wrong answer 2", "Italian word" or "Front (Italian)". */
export function describeColumnName(cell = '') {
  if (cell.length > MAX_NAME_LENGTH) return {};
  const words = cell.trim().split(/\s+/);
  const isLanguageAndRole =
    words.length === 2 && words.some(roleNamed) && words.some(languageNamed);
  const parts = [
    cell,
    ...cell.normalize('NFKC').split(/[()]/),
    ...(isLanguageAndRole ? words : []),
  ];
  const [role] = parts.flatMap((part) => roleNamed(part) ?? []);
  const [language] = parts.flatMap((part) => languageNamed(part) ?? languageCoded(part) ?? []);
  return { role, language };
}

export const namesASide = ({ role, language }) =>
  role ? role === 'prompt' || role === 'answer' : Boolean(language);

/** "Source" names the prompts, unless both sides have other names: then it is a reference. */
export function describeColumnNames(cells) {
  const names = cells.map(describeColumnName);
  const role = names.filter(namesASide).length >= 2 ? 'other' : 'prompt';
  return names.map((name) => (name.role === 'source' ? { ...name, role } : name));
}

export const isIdName = (cell) => searchKey(cell) === 'id';

/** A row with a cell to spare for an id, beside the two sides. */
export const isWideRow = ({ cells }) => cells.filter(isFilled).length >= 3;

/**
 * Two known names are needed, with different meanings: `question,domanda` and `italiano,Italian`
 * are items. After a leading `id`, any two names will do.
 */
function isHeader({ cells }) {
  if (isIdName(cells[0]) && isWideRow({ cells })) return true;
  const names = describeColumnNames(cells.slice(0, 30));
  const meanings = new Set(names.map(({ role, language }) => language ?? role).filter(Boolean));
  return meanings.size >= 2 && names.some((name) => name.language || namesASide(name));
}

export const isFullRow = (row) => row.cells.filter(isFilled).length >= 2;

/** `#1` and `#fff` can be prompts, so a comment needs its space. */
export const isComment = (row) => row.hashed && /^#+ /.test(row.cells[0]);

/**
 * Where the table begins, below any title, and whether its first row names the columns. A title
 * with a comma in it looks like an item, so the header below it needs a gap or a capital:
 * `front,back` may be the second item in a list of opposites. A table that `hasIds` begins at the
 * row that names them.
 */
export function findTableStart(rows, { hasIds = false } = {}) {
  const top = rows.slice(0, MAX_ROWS_ABOVE);
  const idRow = top.findIndex((row) => hasIds && isWideRow(row) && row.cells.some(isIdName));
  if (idRow >= 0) return { start: idRow, header: true };
  const first = top.findIndex((row) => isFullRow(row) && !isComment(row));
  if (first < 0) return { start: 0, header: false };
  if (isHeader(top[first])) return { start: first, header: true };
  const second = top[first + 1];
  const standsOut = second && (second.afterGap || /^\s*[A-Z]/.test(second.cells[0]));
  if (standsOut && isHeader(second)) return { start: first + 1, header: true };

  let start = first;
  while (start > 0 && !top[start].afterGap && !isComment(top[start - 1])) start -= 1;
  return { start, header: false };
}
