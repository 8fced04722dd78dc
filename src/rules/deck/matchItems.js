import { comparisonKey } from '../text.js';
import { itemChanges } from './itemChanges.js';

// A comparison key holds no line break, and an item no NUL.
export const pairKey = ({ prompt, answer }) => `${comparisonKey(prompt)}\n${comparisonKey(answer)}`;
const exactPair = ({ prompt, answer }) => `${prompt}\0${answer}`;

function groupBy(list, keyOf) {
  const groups = new Map();
  for (const entry of list) {
    const key = keyOf(entry);
    if (groups.has(key)) groups.get(key).push(entry);
    else if (key) groups.set(key, [entry]);
  }
  return groups;
}

/** Gives a side's key, unless either list has that text twice. */
function uniqueSide(side, lists) {
  const keyOf = (item) => comparisonKey(item[side]);
  let groups;
  return (item) => {
    groups ??= lists.map((list) => groupBy(list, keyOf));
    const key = keyOf(item);
    return groups.every((group) => group.get(key)?.length === 1) && key;
  };
}

/** Each item's partner among the `existing` ones. The surest sign of a pair is tried first. */
function findPartners(items, existing) {
  const signs = [
    // A change that was taken as a new item leaves two items with one guid.
    (item) => item.sourceId && `${item.sourceId}\0${exactPair(item)}`,
    (item) => item.sourceId,
    exactPair,
    pairKey,
    uniqueSide('prompt', [items, existing]),
    uniqueSide('answer', [items, existing]),
  ];
  const partners = new Map();
  const free = new Set(existing);
  for (const signOf of signs) {
    if (free.size === 0 || partners.size === items.length) break;
    const waiting = groupBy([...free].reverse(), signOf);
    for (const item of items) {
      const partner = !partners.has(item) && waiting.get(signOf(item))?.pop();
      if (!partner) continue;
      partners.set(item, partner);
      free.delete(partner);
    }
  }
  return { partners, missing: [...free] };
}

/**
 * Sets a deck beside the `existing` items of a collection. Each of the `rows` is an `item` and its
 * `line`. One that is there already also has the item `before`, the `changes` that would bring that
 * up to date, and whether it `isSamePair`. The `missing` items are in no row.
 */
export function matchItems({ items, lines }, existing) {
  const { partners, missing } = findPartners(items, existing);
  const rows = items.map((item, index) => {
    const before = partners.get(item);
    if (!before) return { item, line: lines[index] };
    const isSamePair = exactPair(item) === exactPair(before) || pairKey(item) === pairKey(before);
    return { item, line: lines[index], before, changes: itemChanges(before, item), isSamePair };
  });
  const pairs = [...partners];
  const sharesGuids = pairs.some(
    ([item, before]) => item.sourceId && item.sourceId === before.sourceId,
  );
  const unchanged = pairs.filter(([item, before]) => exactPair(item) === exactPair(before));
  return { rows, missing, isSameList: sharesGuids || unchanged.length > items.length / 2 };
}
