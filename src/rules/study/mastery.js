import { TOP_BOX } from './leitner.js';

/** `boxCounts[n]` is the number of items in box n, with items never seen in box 0. */
export function masteryPercent(boxCounts) {
  const items = boxCounts.reduce((sum, count) => sum + count, 0);
  const boxSum = boxCounts.reduce((sum, count, box) => sum + count * box, 0);
  return items === 0 ? 0 : Math.round((boxSum * 100) / (items * TOP_BOX));
}

/** A collection's figures, from its `{ box, count, due, seen }` tallies. */
export function summarise(tallies) {
  const boxCounts = Array(TOP_BOX + 1).fill(0);
  const totals = { itemCount: 0, dueCount: 0, newCount: 0 };
  for (const { box, count, due, seen } of tallies) {
    boxCounts[box] += count;
    totals.itemCount += count;
    totals.dueCount += due;
    totals.newCount += count - seen;
  }
  return { ...totals, boxCounts, mastery: masteryPercent(boxCounts) };
}
