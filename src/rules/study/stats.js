export const DAYS_IN_WEEK = 7;

/** The `total` of answers over some days of `{ right, wrong }`, and the `percent` that were right. */
export function answerTotals(days) {
  const right = days.reduce((sum, day) => sum + day.right, 0);
  const total = days.reduce((sum, day) => sum + day.wrong, right);
  return { total, percent: total === 0 ? 0 : Math.round((100 * right) / total) };
}

export const inWeeks = (days) =>
  Array.from({ length: days.length / DAYS_IN_WEEK }, (_, week) =>
    days.slice(week * DAYS_IN_WEEK, (week + 1) * DAYS_IN_WEEK),
  );
