import { LIMITS } from '../../src/rules/limits.js';

export const ACCOUNT_ROW_LIMITS = { collections: 2000, items: 250_000, answers: 2_000_000 };

/** A deleted row stays, so an account may store this many rows for each live one that it may have. */
const STORED_PER_LIVE = 4;

export const isLive = (row) => row !== undefined && (row.deletedAt ?? null) === null;

/**
 * Counts an account's rows as they are saved and removed, so that no push has to count them.
 * `itemCounts` maps the collections in play to their numbers of live items.
 */
export function createAllowance(counts, limits) {
  const itemCounts = new Map();
  const recounted = new Set();
  const countOf = (kind) => (counts[kind] ??= { stored: 0, live: 0 });

  return {
    counts,
    itemCounts,
    changedItemCounts: () => [...recounted].map((id) => ({ id, count: itemCounts.get(id) })),
    extraAnswers: () => countOf('answers').stored - limits.answers,

    /** Why `row` may not take the place of `stored`, or null. Answers are folded, never refused. */
    obstacleTo(kind, row, stored) {
      const limit = limits[kind === 'progress' ? 'items' : kind];
      if (limit === undefined || kind === 'answers') return null;
      const { live, stored: all } = countOf(kind);
      if (!stored && all >= limit * STORED_PER_LIVE) return 'accountFull';
      if (kind === 'progress' || !isLive(row) || isLive(stored)) return null;
      if (live >= limit) return 'accountFull';
      return itemCounts.get(row.collectionId) >= LIMITS.itemsPerCollection
        ? 'collectionFull'
        : null;
    },

    /** Either may be undefined. */
    count(kind, row, stored) {
      const gain = Number(isLive(row)) - Number(isLive(stored));
      countOf(kind).stored += Number(row !== undefined) - Number(stored !== undefined);
      countOf(kind).live += gain;
      if (kind !== 'items' || !row || gain === 0) return;
      itemCounts.set(row.collectionId, (itemCounts.get(row.collectionId) ?? 0) + gain);
      recounted.add(row.collectionId);
    },
  };
}
