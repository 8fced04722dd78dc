import { detectLanguage } from '../speech/detectLanguage.js';

/**
 * For each side's language field, the `{ tag, isSure }` of the items that name none. `usual` has the
 * languages of the collection that they are for. A tag that `isUsual` is one that was set there.
 */
export async function guessLanguages(items, usual = {}, loadDetector) {
  // English on both sides is what a collection has until somebody sets them.
  const wereSet = [usual.promptLang, usual.answerLang].some((tag) => tag && tag !== 'en');
  async function guess(side) {
    const field = `${side}Lang`;
    const texts = items
      .filter((item) => !item[field])
      .map((item) => `${item[side]} ${item[`${side}SayAs`]}`);
    if (texts.length === 0) return undefined;
    const { tag, isSure } = await detectLanguage(texts, usual[field], loadDetector);
    return { tag, isSure, isUsual: wereSet && tag === usual[field] };
  }
  return { promptLang: await guess('prompt'), answerLang: await guess('answer') };
}

/** Whether a guess is one that the learner should be asked about. */
export const isOpen = (guess) => Boolean(guess) && !guess.isSure && !guess.isUsual;

export const withLanguages = (item, guessed) => ({
  ...item,
  promptLang: item.promptLang ?? guessed.promptLang?.tag,
  answerLang: item.answerLang ?? guessed.answerLang?.tag,
});
