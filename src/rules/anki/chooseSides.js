import { describeColumnName } from '../deck/table/columnNames.js';
import { Refusal } from '../Refusal.js';

const NUMBER = /^\d+\.?$/;

/** Narrows `fields` by each test that any of them passes, and gives the first that is left. */
const bestOf = (fields, tests) =>
  tests.reduce((left, test) => (left.some(test) ? left.filter(test) : left), fields).slice(0, 1);

function guessSides(names, { asked, answered, typed }, samples) {
  const textsOf = (field) => samples.map((texts) => texts[field]).filter(Boolean);
  const hasText = (field) => textsOf(field).length > 0;
  const isUsual = (field) => textsOf(field).length * 2 >= samples.length;
  const hasWords = (field) => !textsOf(field).every((text) => NUMBER.test(text));
  const tellsNotesApart = (field) => new Set(textsOf(field)).size * 2 > samples.length;
  const roles = names.map((name) => describeColumnName(name).role);
  const isNamedAnswer = (field) => roles[field] === 'answer';
  const hasNamedAnswer = answered.some(isNamedAnswer);

  const prompt = bestOf(asked, [hasText, isUsual, hasWords, tellsNotesApart]);
  // A verb and a tense, say, of which neither is a question alone.
  const isPartial = prompt.some((field) => hasText(field) && !tellsNotesApart(field));
  return {
    prompt: isPartial ? asked.filter(hasText) : prompt,
    answer: bestOf(answered, [
      hasText,
      (field) => typed.includes(field),
      isUsual,
      // An answer can be a year, but a first field of numbers only counts the notes.
      (field) => field > 0 || hasWords(field),
      (field) => [undefined, 'prompt', 'answer'].includes(roles[field]),
      // A part of speech may stand above the meaning.
      (field) => !hasNamedAnswer || isNamedAnswer(field) || tellsNotesApart(field),
    ]),
  };
}

function withChoices(names, guessed, { prompt, answer }) {
  const missing = [prompt, answer].find((field) => field >= names.length);
  if (missing !== undefined) throw new Refusal('deckNoColumn', { column: missing + 1 });
  if (prompt !== undefined && prompt === answer) throw new Refusal('deckSameColumn');
  const isSwapped = guessed.answer.includes(prompt) || guessed.prompt.includes(answer);
  return {
    prompt: prompt === undefined ? guessed[isSwapped ? 'answer' : 'prompt'] : [prompt],
    answer: answer === undefined ? guessed[isSwapped ? 'prompt' : 'answer'] : [answer],
  };
}

/**
 * Shares out a note type's fields, as lists of indexes. Its `template` says which are on each side;
 * `samples`, the texts of some notes, which of those hold the question and its answer; and a
 * `chosen` prompt or answer overrules both. The other fields that a card shows make the note.
 */
export function chooseSides(names, template, samples, chosen) {
  const { asked, answered, gaps } = template;
  const isCloze = gaps.length > 0;
  const { prompt, answer } = isCloze
    ? { prompt: gaps, answer: [] }
    : withChoices(names, guessSides(names, template, samples), chosen);
  const taken = new Set([...prompt, ...answer]);
  const shown = new Set([...asked, ...answered]);
  const spare = (fields) => fields.filter((field) => !taken.has(field));
  return {
    isCloze,
    prompt,
    answer,
    front: [...prompt, ...spare(asked)],
    back: [...answer, ...spare(answered)],
    note: spare([...shown]),
    unused: spare([...names.keys()]).filter((field) => !shown.has(field)),
  };
}

/** The settings with `field` on one side of a note `type`. Taking the other side's swaps the two. */
export function withField(settings, { id, sides }, side, field) {
  const other = side === 'prompt' ? 'answer' : 'prompt';
  const isSwap = sides[other].includes(field);
  const kept = isSwap ? sides[side][0] : settings.sides?.[id]?.[other];
  const languages = isSwap && { promptLang: settings.answerLang, answerLang: settings.promptLang };
  const chosen = { [side]: field, [other]: kept };
  return { ...settings, ...languages, sides: { ...settings.sides, [id]: chosen } };
}
