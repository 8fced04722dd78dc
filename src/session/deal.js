import { weightedDraw } from '../rules/study/draw.js';
import { summarise } from '../rules/study/mastery.js';
import { MODES, needsOptions } from '../rules/study/modes.js';
import { createOptionPool, OPTION_COUNT } from '../rules/study/options.js';
import { inRandomOrder, randomIndex, shuffled, take } from '../rules/random.js';
import { Refusal } from '../rules/Refusal.js';
import { sidesOf } from '../rules/study/sides.js';

const FILLER_SAMPLE = 120;

const toQuestion = (item, reverse) => ({
  itemId: item.id,
  box: item.box,
  isNew: item.dueAt === null,
  ...sidesOf(item, reverse),
});

/** Repeats a short list in order, so that an item comes back as late as it can. */
const cycled = (list, count) =>
  list.length === 0 ? [] : Array.from({ length: count }, (_, index) => list[index % list.length]);

/**
 * Options come from a random sample of the collection, which is as fair as the whole and costs the
 * same at any size. Only when the sample falls short is the whole collection read.
 */
async function drawWithOptions({
  library,
  collectionId,
  groups,
  draw,
  count,
  fill,
  reverse,
  random,
}) {
  const resolve = (references) => library.study.resolve(collectionId, references);
  const formAll = (items, pool) =>
    fill(items).map((item) => ({ ...toQuestion(item, reverse), ...pool.form(item, random) }));

  const everyMember = [].concat(...groups.map((group) => group.members));
  const sampled = take(inRandomOrder(everyMember, random), FILLER_SAMPLE);
  const drawn = await resolve(take(draw, count));
  const alike = await library.study.askedAlike(collectionId, drawn, { reverse });
  const sample = [...drawn, ...alike, ...(await resolve(sampled))];
  const questions = formAll(drawn, createOptionPool(sample, { reverse }));
  if (questions.every((question) => question.options && !question.mixesLanguages)) return questions;

  const undrawn = await resolve([...draw]);
  const everything = [...drawn, ...undrawn, ...(await library.items.list(collectionId))];
  const pool = createOptionPool(everything, { reverse });
  return formAll([...drawn, ...undrawn].filter(pool.canForm).slice(0, count), pool);
}

/** Quick Pick shows one option beside the prompt: the right one in half of the pairs. */
function asPairs(questions, random) {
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

/** Draws a session's questions. Refuses with `noItems`, `tooFewItems` or `nothingDue`. */
export async function deal(library, { collectionId, mode, length, dueOnly, reverse }, random) {
  const { rungs, pairs } = MODES[mode];
  const groups = await library.study.groups(collectionId);
  const { itemCount, mastery } = summarise(
    groups.map(({ box, members }) => ({ box, count: members.length, due: 0, seen: 0 })),
  );
  if (needsOptions(mode) && itemCount < OPTION_COUNT) throw new Refusal('tooFewItems');
  if (itemCount === 0) throw new Refusal('noItems');

  // The ladder always has its full height, so it draws on everything, with one spare for Skip.
  const eligible = dueOnly && !rungs ? groups.filter((group) => group.overdue) : groups;
  if (eligible.every((group) => group.members.length === 0)) throw new Refusal('nothingDue');
  const count = rungs ? rungs + 1 : length;
  const draw = weightedDraw(eligible, random);

  if (!needsOptions(mode)) {
    const items = await library.study.resolve(collectionId, take(draw, count));
    return { masteryBefore: mastery, questions: items.map((item) => toQuestion(item, reverse)) };
  }
  const fill = (items) => (rungs ? cycled(items, count) : items);
  const request = { library, collectionId, groups, draw, count, fill, reverse, random };
  const questions = await drawWithOptions(request);
  if (questions.length === 0) throw new Refusal('tooFewItems');
  return { masteryBefore: mastery, questions: pairs ? asPairs(questions, random) : questions };
}

/** Whether any item can form four options. The first few items nearly always settle it. */
export async function canFormOptions(library, collectionId, { reverse }) {
  const anyCan = (asked, items) => asked.some(createOptionPool(items, { reverse }).canForm);
  const first = await library.items.list(collectionId, { limit: 2 * OPTION_COUNT });
  if (first.length < OPTION_COUNT) return false;
  const alike = await library.study.askedAlike(collectionId, first, { reverse });
  if (anyCan(first, [...first, ...alike])) return true;
  const everything = await library.items.list(collectionId);
  return anyCan(everything, everything);
}
