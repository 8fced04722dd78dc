import { missingTier } from '../plans.js';
import { awaitsItems } from '../sync/syncRows.js';

export const NEW_AT_A_TIME = 10;

const sumOf = (list, valueOf) => list.reduce((sum, each) => sum + valueOf(each), 0);

/** One that never had its turn comes first. Of two such, the older collection does. */
const longestWaiting = (collections, field) =>
  [...collections].sort((a, b) => (a[field] ?? 0) - (b[field] ?? 0) || a.createdAt - b.createdAt);

/** A new item takes about two answers on its first day. */
export const newItemsFor = (dailyGoal, dueCount) =>
  Math.max(0, Math.floor((dailyGoal - dueCount) / 2));

/** The mode of a round that the learner chose none for. It is never a game, and never locked. */
export function usualMode(collection, plan) {
  const { mode } = collection;
  const isOpen = mode === 'multiple' && !missingTier(plan, { action: 'study', collection, mode });
  return isOpen ? mode : 'flashcards';
}

const isInToday = (collection, plan) =>
  collection.inToday &&
  collection.figures.itemCount > collection.figures.asideCount &&
  !awaitsItems(collection) &&
  !missingTier(plan, { action: 'read', collection });

/** Who gives the next `count` new items, as turns of `{ collection, count }`. */
function newItemTurns(collections, count, { finishesTurn }) {
  const givers = collections.filter(({ figures }) => figures.newCount > 0);
  const line = longestWaiting(givers, 'lastNewAt').map((collection) => ({
    collection,
    unseen: collection.figures.newCount,
  }));
  let given = finishesTurn
    ? (line.at(-1)?.collection.answeredToday.wereNew ?? 0) % NEW_AT_A_TIME
    : 0;
  if (given > 0) line.unshift(line.pop());

  const turns = [];
  for (let left = count; left > 0 && line.length > 0; given = 0) {
    const { collection, unseen } = line.shift();
    const share = Math.min(left, unseen, line.length > 0 ? NEW_AT_A_TIME - given : left);
    turns.push({ collection, count: share });
    if (unseen > share) line.push({ collection, unseen: unseen - share });
    left -= share;
  }
  return turns;
}

/** New items wait until no other collection has anything due. */
function nextRound(dueTurns, [newTurn], plan) {
  const collection = dueTurns[0] ?? newTurn?.collection;
  if (!collection) return null;
  const givesNew = dueTurns.length <= 1 && newTurn?.collection === collection;
  return { collection, mode: usualMode(collection, plan), newLimit: givesNew ? newTurn.count : 0 };
}

/**
 * What the day still needs, from a library's list of collections, or null if none takes part.
 * `next` is the round to play, and null once the day is done. `upTo` sets the day's number of new
 * items in place of the goal.
 */
export function planToday(everyCollection, { plan, dailyGoal, upTo }) {
  const collections = everyCollection.filter((collection) => isInToday(collection, plan));
  if (collections.length === 0) return null;
  const total = (name) => sumOf(collections, ({ figures }) => figures[name]);
  const wereDue = sumOf(collections, ({ answeredToday }) => answeredToday.wereDue);
  const wereNew = sumOf(collections, ({ answeredToday }) => answeredToday.wereNew);

  const dueCount = total('dueCount');
  const dueAtDawn = wereDue + dueCount - total('missedCount');
  const newWanted = Math.max(upTo ?? 0, newItemsFor(dailyGoal, dueAtDawn)) - wereNew;
  const newTurns = newItemTurns(collections, newWanted, { finishesTurn: !upTo });
  const newCount = sumOf(newTurns, ({ count }) => count);
  const withDue = collections.filter(({ figures }) => figures.dueCount > 0);
  const dueTurns = longestWaiting(withDue, 'lastStudiedAt');

  const dueTomorrow = total('dueByTomorrow');
  return {
    dueCount,
    newCount,
    doneCount: Math.max(0, wereDue + wereNew - total('missedCount')),
    dueTurns,
    newTurns,
    next: nextRound(dueTurns, newTurns, plan),
    /** The `upTo` that gives ten more, if any item is still unseen. */
    moreUpTo: total('newCount') > 0 ? wereNew + NEW_AT_A_TIME : null,
    tomorrow: {
      dueCount: dueTomorrow,
      newCount: Math.min(total('newCount') - newCount, newItemsFor(dailyGoal, dueTomorrow)),
    },
  };
}
