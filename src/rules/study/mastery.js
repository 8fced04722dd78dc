import { TOP_BOX } from './leitner.js';

/** `boxCounts[n]` is the number of items in box n, with items never seen in box 0. */
export function masteryPercent(boxCounts) {
  const items = boxCounts.reduce((sum, count) => sum + count, 0);
  const boxSum = boxCounts.reduce((sum, count, box) => sum + count * box, 0);
  return items === 0 ? 0 : Math.round((boxSum * 100) / (items * TOP_BOX));
}

/** A collection's figures: its `counts`, and what follows from their `boxCounts`. */
export const summarise = (counts) => ({
  ...counts,
  itemCount: counts.boxCounts.reduce((sum, count) => sum + count, 0),
  mastery: masteryPercent(counts.boxCounts),
});
