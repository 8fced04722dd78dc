import { Refusal } from '../rules/Refusal.js';
import { learnerDay } from '../rules/study/day.js';
import { toItemFilter } from '../rules/study/itemFilter.js';
import { MODES } from '../rules/study/modes.js';
import { planToday, usualMode } from '../rules/study/today.js';
import { dealIfAny } from './deal.js';

// A request says what the learner asked for, and fits in an address. A round is what `deal` needs
// for it now. Each function here that takes a request gives `{ collection, request, round }`.

/** The day's plan as it stands. `upTo` holds only on the day that it was asked for, `since`. */
export async function readToday(library, plan, { upTo, since } = {}) {
  const [collections, { dailyGoal }] = await Promise.all([
    library.collections.list(),
    library.preferences.get(),
  ]);
  const isSameDay = since >= learnerDay(library.clock.corrected()).start;
  return planToday(collections, { plan, dailyGoal, upTo: isSameDay ? upTo : undefined });
}

/** Today's pool in a collection: its misses, what is due, and some new items. */
const todaysPool = (library, newLimit) => ({
  only: 'due',
  missedSince: learnerDay(library.clock.corrected()).start,
  newLimit,
});

/** The round that comes next in `today`, played as its collection was last studied. */
export function todaysRound(library, asked, today) {
  if (!today?.next) throw new Refusal('doneForToday');
  const { collection, mode, newLimit } = today.next;
  const { id: collectionId, reverse, byEar } = collection;
  const request = { ...asked, collectionId, mode, reverse, byEar };
  const round = { ...request, ...todaysPool(library, newLimit), fallsBack: true };
  return { collection, request, round };
}

/** Go through all's pool: the misses since it began, and what has had no answer since. */
export const passPool = ({ since }) => ({ missedSince: since, unansweredSince: since });

async function retryPool(library, { retry, mode }) {
  const record = await library.sessions.get(retry);
  if (!record) throw new Refusal('resultsGone');
  const { missed } = record.report;
  // A ladder would ask its one miss fifteen times.
  return { among: missed, length: missed.length, mode: MODES[mode].rungs ? 'multiple' : mode };
}

/** The rounds of a chain, and a retry, take their mode from an earlier choice. */
export const inheritsMode = (request) => Boolean(request.chain || request.retry);

/** A round of one collection. Without a mode it takes the usual one. */
export async function collectionRound(library, asked, { collection, plan }) {
  const request = { ...asked, mode: asked.mode ?? usualMode(collection, plan) };
  if (request.chain) request.since ??= library.clock.corrected();
  const round = {
    ...request,
    fallsBack: !asked.mode || inheritsMode(request),
    ...(request.chain && passPool(request)),
    ...(request.retry && (await retryPool(library, request))),
  };
  return { collection, request, round };
}

/** A score may go on a board only if the learner had no hand in choosing the items. */
export const isRankable = (request) =>
  request.chain === 'today' || !(inheritsMode(request) || toItemFilter(request));

/** Up to `limit` of the day's items as one list of plain questions: all that is due, then the new. */
export async function dealWholeDay(library, today, limit, random) {
  const questions = [];
  async function add({ id: collectionId, reverse }, newLimit) {
    const length = limit - questions.length;
    if (length === 0) return;
    const without = questions.map(({ itemId }) => itemId);
    const round = { collectionId, mode: 'flashcards', reverse, length, without };
    questions.push(
      ...(await dealIfAny(library, { ...round, ...todaysPool(library, newLimit) }, random)),
    );
  }
  for (const collection of today?.dueTurns ?? []) await add(collection, 0);
  for (const { collection, count } of today?.newTurns ?? []) await add(collection, count);
  if (questions.length === 0) throw new Refusal('doneForToday');
  return questions;
}
