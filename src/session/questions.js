import { randomIndex, shuffled, take } from '../rules/random.js';
import { createOptionPool, OPTION_COUNT } from '../rules/study/options.js';
import { sidesOf } from '../rules/study/sides.js';

const FILLER_SAMPLE = 120;

const toQuestion = (item, reverse) => ({
  itemId: item.id,
  box: item.box,
  isNew: item.dueAt === null,
  note: item.note,
  distractors: item.distractors,
  ...sidesOf(item, reverse),
});

/** The first `count` references of `order` as questions without options. */
export async function plainQuestions(library, { collectionId, reverse }, order, count) {
  const items = await library.study.resolve(collectionId, take(order, count));
  return items.map((item) => toQuestion(item, reverse));
}

/**
 * The first `count` references of `order` whose items can form options, as questions. Fillers come
 * from a sample of the collection, which costs the same at any size. Only when the sample falls short
 * is the whole collection read.
 */
export async function questionsWithOptions(library, round, order, count, random) {
  const { collectionId, reverse, aloud } = round;
  const formAll = (items, pool) =>
    items.map((item) => ({ ...toQuestion(item, reverse), ...pool.form(item, random) }));

  const spots = Array.from({ length: FILLER_SAMPLE }, random);
  const { drawn, sample } = await library.study.resolveWithSample(
    collectionId,
    take(order, count),
    { reverse, spots },
  );
  const questions = formAll(drawn, createOptionPool(sample, { reverse, aloud }));
  const areFair = questions.every(({ options, mixesLanguages }) => options && !mixesLanguages);
  if (areFair && sample.length >= OPTION_COUNT) return questions;

  const candidates = [...drawn, ...(await library.study.resolve(collectionId, [...order]))];
  const everything = await library.items.list(collectionId);
  if (everything.length < OPTION_COUNT) return [];
  const pool = createOptionPool([...candidates, ...everything], { reverse, aloud });
  return formAll(take(formable(candidates, pool), count), pool);
}

function* formable(items, pool) {
  for (const item of items) if (pool.canForm(item)) yield item;
}

/** Repeats a short list in order, so that an item comes back as late as it can, its options moved. */
export const cycled = (questions, count, random) =>
  Array.from({ length: count }, (_, index) => {
    const question = questions[index % questions.length];
    const options = shuffled(question.options, random);
    const rightIndex = options.indexOf(question.options[question.rightIndex]);
    return { ...question, options, rightIndex };
  });

/** Quick Pick shows one option beside the prompt: the right one in half of the pairs. */
export function asPairs(questions, random) {
  const firstIsRight = randomIndex(2, random);
  const truths = shuffled(
    questions.map((_, index) => index % 2 === firstIsRight),
    random,
  );
  return questions.map(({ options, rightIndex, ...question }, index) => {
    const shown = truths[index] ? rightIndex : (rightIndex + 1) % OPTION_COUNT;
    return { ...question, options: [options[shown]], rightIndex: truths[index] ? 0 : null };
  });
}
