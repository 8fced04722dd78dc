import { inRandomOrder, randomIndex, shuffled } from '../random.js';
import { baseLanguage } from '../speech/languages.js';
import { spokenText } from '../speech/spokenText.js';
import { comparisonKey } from '../text.js';
import { sortByShape } from './lookAlikes.js';
import { indexMeanings } from './meanings.js';
import { sidesOf } from './sides.js';

export const OPTION_COUNT = 4;
const WRONG_OPTION_COUNT = OPTION_COUNT - 1;

const asOption = ({ text, lang, sayAs = '' }) => ({ text, lang, sayAs });
const inSameLanguage = (a, b) => a.lang === b.lang || baseLanguage(a.lang) === baseLanguage(b.lang);
const areOneOption = (a, b) => a.key === b.key || (a.sound !== '' && a.sound === b.sound);

/** A side with the keys of its text and, if it counts, its sound. Together they are its `identity`. */
function keyed({ text, lang, sayAs, media }, aloud) {
  const key = comparisonKey(text);
  const sound = aloud ? comparisonKey(spokenText({ text, lang, sayAs }).text) : '';
  return { text, lang, sayAs, media, key, sound, identity: sound ? `${key}\n${sound}` : key };
}

/**
 * Gives `judge(card)`: whether a side `isAnswer` to its very prompt, whether it `mayBeRight` by a
 * meaning or a sound on either side, and a list of `fillers` that holds every answer that may not.
 */
function createJudge(cards) {
  const prompts = new Map();
  const answers = new Map();
  cards.forEach((card) => {
    const { key, sound, identity } = card.prompt;
    if (prompts.has(identity)) prompts.get(identity).cards.push(card);
    else prompts.set(identity, { key, sound, cards: [card] });
    answers.set(card.answer.identity, card.answer);
  });
  const fillers = [...answers.values()];
  const promptsAlikeTo = indexMeanings([...prompts.values()]);
  const answersAlikeTo = indexMeanings(fillers);

  function examine(prompt) {
    const keys = new Set();
    const alike = new Set();
    for (const other of promptsAlikeTo(prompt)) {
      for (const card of other.cards) {
        // "What is this?" under two different pictures is two different questions.
        if (prompt.media && card.prompt.media) continue;
        if (other.key === prompt.key) keys.add(card.answer.key);
        answersAlikeTo(card.answer).forEach(({ identity }) => alike.add(identity));
      }
    }
    // Where thousands share a prompt, each of them must not search them all again.
    const areMostRight = alike.size > fillers.length / 2;
    const others = areMostRight ? fillers.filter(({ identity }) => !alike.has(identity)) : fillers;
    return { keys, alike, others };
  }

  const examined = new Map();
  return function judge({ prompt, answer }) {
    const question = `${Boolean(prompt.media)} ${prompt.identity}`;
    if (!examined.has(question)) examined.set(question, examine(prompt));
    const { keys, alike, others } = examined.get(question);
    const likeOwn = prompt.media ? Array.from(answersAlikeTo(answer), (side) => side.identity) : [];
    return {
      isAnswer: ({ key }) => key === answer.key || keys.has(key),
      mayBeRight: ({ identity }) => alike.has(identity) || likeOwn.includes(identity),
      fillers: others,
    };
  };
}

/**
 * Forms the four options of a question from `items`, which must hold the asked items and all that
 * share a prompt with one. With `aloud`, texts that sound the same count as the same.
 */
export function createOptionPool(items, { reverse = false, aloud = false } = {}) {
  const cardsById = new Map();
  items.forEach((item) => {
    if (cardsById.has(item.id)) return;
    const { prompt, answer } = sidesOf(item, reverse);
    const ownWrong = reverse ? [] : item.distractors;
    cardsById.set(item.id, {
      prompt: keyed(prompt, aloud),
      answer: keyed(answer, aloud),
      ownWrong,
    });
  });
  const cards = [...cardsById.values()];
  const judge = createJudge(cards);
  let lookAlikes;

  /** A card's own wrong answers and the first `candidates` that are fair, if that makes three. */
  function wrongOptions(card, candidates) {
    const { isAnswer, mayBeRight, fillers } = judge(card);
    const wrong = [];
    for (const text of card.ownWrong) {
      const own = keyed({ text, lang: card.answer.lang }, aloud);
      if (!isAnswer(own) && !wrong.some(({ key }) => key === own.key)) wrong.push(own);
    }
    if (wrong.length === WRONG_OPTION_COUNT) return wrong;
    for (const filler of candidates ?? fillers) {
      if (mayBeRight(filler) || wrong.some((shown) => areOneOption(shown, filler))) continue;
      if (wrong.push(filler) === WRONG_OPTION_COUNT) return wrong;
    }
    return null;
  }

  /** Every answer: first those in the card's language, from the most to the least alike. */
  function* byLikeness(card, random) {
    lookAlikes ??= sortByShape(cards);
    for (const { answer } of lookAlikes(card, random)) {
      if (inSameLanguage(answer, card.answer)) yield answer;
    }
    for (const { answer } of inRandomOrder(cards, random)) yield answer;
  }

  return {
    canForm: (item) => wrongOptions(cardsById.get(item.id)) !== null,

    /** Gives `{ options, rightIndex, mixesLanguages }`, or null when four cannot be formed. */
    form(item, random) {
      const card = cardsById.get(item.id);
      // One filler can rule out two others, by its text and by its sound, so the order can matter.
      const wrong = wrongOptions(card, byLikeness(card, random)) ?? wrongOptions(card);
      if (!wrong) return null;
      const options = shuffled(wrong, random);
      const rightIndex = randomIndex(OPTION_COUNT, random);
      options.splice(rightIndex, 0, card.answer);
      const mixesLanguages = wrong.some((option) => !inSameLanguage(option, card.answer));
      return { options: options.map(asOption), rightIndex, mixesLanguages };
    },
  };
}
