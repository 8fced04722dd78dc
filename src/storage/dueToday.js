import { learnerDay } from '../rules/study/day.js';
import { DAY } from '../rules/time.js';

/**
 * The one meaning of "due", as a condition on `items` that takes `dayValues`. An item answered right
 * today is not due again today, which only box 1 could be, on a day of 25 hours.
 */
export const DUE_TODAY = `(due_at < $dayEnd AND NOT (box = 1 AND due_at >= $dayStart + ${DAY}))`;

export function dayValues(clock) {
  const { start, end } = learnerDay(clock.corrected());
  return { $dayStart: start, $dayEnd: end };
}
