const DAY_STARTS_AT_HOUR = 4;

/**
 * The learner's day that holds `now`, or the one `offset` days from it, as `{ start, end }`. It turns
 * at 04:00 local time, so a change of clocks makes it 23 or 25 hours long.
 */
export function learnerDay(now, offset = 0) {
  const date = new Date(now);
  const turnAfter = (days) =>
    new Date(
      date.getFullYear(),
      date.getMonth(),
      date.getDate() + days,
      DAY_STARTS_AT_HOUR,
    ).getTime();
  const days = offset - (now < turnAfter(0) ? 1 : 0);
  return { start: turnAfter(days), end: turnAfter(days + 1) };
}
