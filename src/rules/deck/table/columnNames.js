import { languageNamed } from '../../speech/languages.js';
import { searchKey } from '../../text.js';

const ROLE_NAMES = {
  prompt: `prompt, front, front side, question, questions, question text, term, terms, word, words,
    expression, phrase, vocabulary, vocab, kanji, hanzi, simplified, side, side a, domanda, fronte,
    parola, termine, pregunta, anverso, palabra, termino, recto, mot, terme, frage, vorderseite,
    wort, begriff, vokabel, pergunta, frente, вопрос, слово, термин, 问题, 正面, 单词, 問題, 質問, 単語, 질문, 단어`,
  answer: `answer, answers, back, back side, side b, correct answer, correct answers, right answer,
    correct, correct option, answer key, solution, definition, definitions, meaning, meanings,
    translation, target, risposta, risposta corretta, retro, traduzione, significato, definizione,
    respuesta, respuesta correcta, reverso, traduccion, significado, definicion, verso, reponse,
    bonne reponse, traduction, antwort, richtige antwort, losung, ruckseite, ubersetzung, bedeutung,
    resposta, resposta correta, traducao, ответ, перевод, определение, 答案, 背面, 释义, 答え, 意味, 답, 뜻`,
  source: 'source',
  wrong: 'wrong answer, wrong answers, wrong, incorrect answer, incorrect, distractor',
  promptLang: 'prompt language, prompt lang, front language',
  answerLang: 'answer language, answer lang, back language',
  promptSayAs: 'prompt say it as, prompt say as, say it as, say as',
  answerSayAs: 'answer say it as, answer say as',
  reading: `reading, kana, furigana, hiragana, katakana, pinyin, jyutping, romaji, romanization,
    romanisation, transliteration, transcription, pronunciation, ipa`,
  note: `note, notes, example, examples, example sentence, example sentences, comment, comments,
    remark, remarks, hint, mnemonic, usage, context, extra, back extra, nota, notas, esempio,
    ejemplo, exemple, exemplo, remarque, beispiel, beispielsatz, notiz, notizen, anmerkung,
    example translation, sentence translation, пример, 例句, 例文, 예문`,
  // A side if one is wanting, and otherwise a note.
  detail: 'sentence, description, explanation, details, beschreibung, erklarung, satz',
  tags: 'tags, tag, labels, keywords, etiquetas, etiquettes, schlagworter',
  group: `unit, category, lesson, chapter, topic, theme, level, deck, week, section, module, subject,
    unita, categoria, lezione, capitolo, argomento, livello, unidad, leccion, capitulo, tema, nivel,
    unite, categorie, lecon, chapitre, niveau, einheit, kategorie, lektion, kapitel, thema`,
  sourceId: 'guid',
  title: 'collection',
  number: 'id, #, no, nr, n°, nº, num, number, index, rank, row, question #, question number',
  other: 'part of speech, pos, word type, gender, question type, time limit, points',
};

// What a sheet of facts calls its columns. Names in one group may be translations of each other.
const SUBJECT_NAMES = [
  'country, state, province, nation, paese, stato, pais, estado, pays, land, staat',
  'capital, capital city, capitale, hauptstadt',
  'city, currency, flag, language, population, continent, region'.split(', '),
  'element, elemento',
  'symbol, simbolo, symbole',
  'date, year, data, anno, fecha, ano, annee, datum, jahr',
  'event, evento, evenement, ereignis',
  'name, nome, nombre, nom, noun',
  'author, writer, artist, composer, person, autore, autor, auteur',
  'title, book, work, titolo, titulo, titre, titel',
  'verb, infinitive, base form, present, verbo, verbe, infinito, infinitivo, infinitif, infinitiv',
  'past, past tense, past simple, simple past',
  'past participle, singular, plural, adjective, comparative, synonym'.split(', '),
  'antonym, opposite',
  'abbreviation, acronym',
  'full form, full name, stands for',
  'formula, equation',
  'atomic number, compound, concept, function, command, shortcut, action'.split(', '),
].flat();

const keysOf = (names) => names.split(/,\s+/).map((name) => name.replaceAll(' ', ''));
const byName = (groups) =>
  new Map(groups.flatMap(([value, names]) => keysOf(names).map((key) => [key, value])));
const ROLES = byName(Object.entries(ROLE_NAMES));
const SUBJECTS = byName(SUBJECT_NAMES.map((names) => [keysOf(names)[0], names]));

const MAX_NAME_LENGTH = 100;
// Quiz templates explain themselves: "Question - max 120 characters".
const INSTRUCTION = / - (?:max|choose)\b.*|\n.*/is;

const keyOf = (text) => searchKey(text).replace(/[\s\d_:.-]/g, '');
const roleNamed = (text) => ROLES.get(keyOf(text));

// Only these, and only in capitals, since most codes are words too: `it`, `es`, `ID`, `NO`.
const languageCoded = (text) => text.match(/^\s*(EN|IT|ES|FR|DE)\s*$/)?.[1].toLowerCase();

/** What a column's name says of it, as in "Wrong answer 2", "Italian word" or "Front (Italian)". */
export function describeColumnName(cell = '') {
  if (cell.length > MAX_NAME_LENGTH) return {};
  const name = cell.trim().replace(INSTRUCTION, '');
  const words = name.split(/[\s_]+/);
  const isLanguageAndRole =
    words.length === 2 && words.some(roleNamed) && words.some(languageNamed);
  const [head, ...bracketed] = name.normalize('NFKC').split(/[()]/);
  const parts = [cell, name, head, ...(isLanguageAndRole ? words : []), ...bracketed];
  const [role] = parts.flatMap((part) => roleNamed(part) ?? []);
  const [language] = parts.flatMap((part) => languageNamed(part) ?? languageCoded(part) ?? []);
  return { role, language, subject: SUBJECTS.get(keyOf(head)) };
}

export const namesASide = ({ role, language }) =>
  role === 'prompt' || role === 'answer' || (Boolean(language) && (!role || role === 'detail'));

/** "Source" names the prompts, unless both sides have other names: then it is a reference. */
export function describeColumnNames(cells) {
  const names = cells.map(describeColumnName);
  const role = names.filter(namesASide).length >= 2 ? 'other' : 'prompt';
  return names.map((name) => (name.role === 'source' ? { ...name, role } : name));
}

export const isIdName = (cell) => /^\s*id\s*$/i.test(cell);

/** "Lesson 1" is what a column named "Lesson" holds. */
export const isNumberedGroup = (cell) =>
  describeColumnName(cell).role === 'group' && /\d/.test(cell);
