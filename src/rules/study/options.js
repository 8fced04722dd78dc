import { inRandomOrder, randomIndex, shuffled } from '../random.js';
import { sidesOf } from './sides.js';
import { comparisonKey } from '../text.js';

export const OPTION_COUNT = 4;
const WRONG_OPTION_COUNT = OPTION_COUNT - 1;

const baseLanguage = (tag) => tag.split('-')[0];
const asOption = ({ text, lang, sayAs = '' }) => ({ text, lang, sayAs });

function entryIn(map, key, create) {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
}

/**
 * Forms the four options of a question from `items`, which must hold every item that shares a
 * prompt with one that is asked.
 */
export function createOptionPool(items, { reverse = false } = {}) {
  const answersByPrompt = new Map();
  const fillersByLanguage = new Map();
  const fillers = new Map();
  for (const item of items) {
    const { prompt, answer } = sidesOf(item, reverse);
    const key = comparisonKey(answer.text);
    const answers = entryIn(answersByPrompt, comparisonKey(prompt.text), () => ({
      all: new Set(),
      withoutMedia: new Set(),
    }));
    answers.all.add(key);
    if (!prompt.media) answers.withoutMedia.add(key);
    fillers.set(key, answer);
    entryIn(fillersByLanguage, baseLanguage(answer.lang), () => new Map()).set(key, answer);
  }
  const fillerLists = new Map();
  const listOf = (map) => entryIn(fillerLists, map, () => [...map]);

  function examine(item) {
    const { prompt, answer } = sidesOf(item, reverse);
    const answerKey = comparisonKey(answer.text);
    const answers = answersByPrompt.get(comparisonKey(prompt.text));
    // "What is this?" under two different pictures is two different questions.
    const alsoRight = prompt.media ? answers.withoutMedia : answers.all;
    const isRight = (key) => key === answerKey || alsoRight.has(key);
    const wrong = new Map();
    for (const text of reverse ? [] : item.distractors) {
      const key = comparisonKey(text);
      if (!isRight(key)) wrong.set(key, { text, lang: answer.lang });
    }
    const rightCount = alsoRight.size + (alsoRight.has(answerKey) ? 0 : 1);
    const ownOnly = [...wrong.keys()].filter((key) => !fillers.has(key)).length;
    const canForm = fillers.size - rightCount + ownOnly >= WRONG_OPTION_COUNT;
    return { answer, isRight, wrong, canForm };
  }

  return {
    canForm: (item) => examine(item).canForm,

    /** Gives `{ options, rightIndex, mixesLanguages }`, or null when four cannot be formed. */
    form(item, random) {
      const { answer, isRight, wrong, canForm } = examine(item);
      if (!canForm) return null;
      const fillFrom = (source) => {
        if (wrong.size === WRONG_OPTION_COUNT) return;
        for (const [key, filler] of inRandomOrder(listOf(source), random)) {
          if (!isRight(key) && !wrong.has(key)) wrong.set(key, filler);
          if (wrong.size === WRONG_OPTION_COUNT) return;
        }
      };
      fillFrom(fillersByLanguage.get(baseLanguage(answer.lang)));
      const mixesLanguages = wrong.size < WRONG_OPTION_COUNT;
      fillFrom(fillers);
      const options = shuffled([...wrong.values()], random);
      const rightIndex = randomIndex(OPTION_COUNT, random);
      options.splice(rightIndex, 0, answer);
      return { options: options.map(asOption), rightIndex, mixesLanguages };
    },
  };
}
