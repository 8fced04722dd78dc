import { guessLanguage } from './guessLanguage.js';

const SIDES = ['prompt', 'answer'];
const SAMPLE_ITEMS = 200;

/** What an item is read in until its language is known. */
export const FALLBACK_LANGUAGE = 'en';

export async function guessLanguages(items, usual = {}) {
  const sample = items.slice(0, SAMPLE_ITEMS);
  const guess = (side) =>
    guessLanguage(
      sample.map((item) => item[side] + item[`${side}SayAs`]),
      usual[`${side}Lang`],
    ) ?? null;
  return Object.fromEntries(SIDES.map((side) => [`${side}Lang`, guess(side)]));
}

export const withLanguages = (item, guessed) => ({
  ...item,
  promptLang: item.promptLang ?? guessed.promptLang ?? FALLBACK_LANGUAGE,
  answerLang: item.answerLang ?? guessed.answerLang ?? FALLBACK_LANGUAGE,
});
