import { Refusal } from '../rules/Refusal.js';
import { roundOrder } from '../rules/study/draw.js';
import { toItemFilter } from '../rules/study/itemFilter.js';
import { MODES, needsOptions } from '../rules/study/modes.js';
import { OPTION_COUNT } from '../rules/study/options.js';
import { asPairs, cycled, plainQuestions, questionsWithOptions } from './questions.js';

async function whyEmpty(library, { collectionId, mode, fallsBack }) {
  const { itemCount, asideCount } = await library.collections.figures(collectionId);
  if (needsOptions(mode) && !fallsBack && itemCount < OPTION_COUNT) return 'tooFewItems';
  if (itemCount === 0) return 'noItems';
  return itemCount === asideCount ? 'allSetAside' : 'nothingToStudy';
}

/** What a round draws from. See `pool` in storage/study.js for the fields that narrow it. */
export function poolOf(library, round) {
  // Items that are named are played even if they have left the filter, as a missed new one has.
  const filter = round.among ? null : toItemFilter(round);
  return library.study.pool(round.collectionId, { ...round, filter });
}

/**
 * Draws a round's `questions`, and gives the `mode` that they are for: one that `fallsBack` becomes
 * Flashcards when none of its items can form options. With `aloud`, options differ in sound too.
 * Refuses with `noItems`, `tooFewItems`, `allSetAside` or `nothingToStudy`.
 */
export async function deal(library, round, random) {
  const { mode, length } = round;
  const { rungs, pairs } = MODES[mode];
  const pool = await poolOf(library, round);
  if (pool.size === 0) throw new Refusal(await whyEmpty(library, round));

  if (needsOptions(mode)) {
    // The ladder always has its full height, with one spare for Skip.
    const count = rungs ? rungs + 1 : length;
    const order = roundOrder(pool, random);
    const questions = await questionsWithOptions(library, round, order, count, random);
    if (questions.length > 0) {
      if (rungs) return { mode, questions: cycled(questions, count, random) };
      return { mode, questions: pairs ? asPairs(questions, random) : questions };
    }
    if (!round.fallsBack) throw new Refusal('tooFewItems');
  }
  const questions = await plainQuestions(library, round, roundOrder(pool, random), length);
  return { mode: 'flashcards', questions };
}

/** Like `deal`, but gives only the questions, and none in place of a refusal. */
export async function dealIfAny(library, round, random) {
  try {
    return (await deal(library, round, random)).questions;
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

/** Whether any item can form four options. */
export async function canFormOptions(library, collectionId, { reverse, aloud }) {
  const round = { collectionId, reverse, aloud, mode: 'multiple', length: 1 };
  try {
    await deal(library, round, Math.random);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return error.code !== 'tooFewItems';
    throw error;
  }
}
