import { inAnswerOrder } from '../study/history.js';
import { STAMP_TOLERANCE } from './syncRows.js';
import { forEachTable } from './tables.js';

// What a device does with the rows that it stamped while its clock ran ahead.

const TIMES = forEachTable((fields) => fields.filter((f) => f.isTime).map(({ name }) => name));

export const isAhead = (time, now) => time > now + STAMP_TOLERANCE;

/** The row with the server's `now` in place of each time that is too far ahead. */
export function restampedRow(kind, row, now) {
  const corrected = (names, times) =>
    Object.fromEntries(names.map((name) => [name, isAhead(times[name], now) ? now : times[name]]));
  const times = corrected(TIMES[kind], row);
  const stamps = corrected(Object.keys(row.stamps ?? {}), row.stamps);
  const updatedAt = Math.max(times.updatedAt, ...Object.values(stamps));
  return { ...row, ...times, stamps, updatedAt };
}

/**
 * Those of `answers` that are ahead, moved back by the clock's error and still in order. `answers`
 * holds the whole history of their items.
 */
export function movedBackAnswers(answers, { now, clockError }) {
  const error = answers.reduce(
    (most, { answeredAt }) => Math.max(most, answeredAt - now),
    clockError,
  );
  const lastStamps = new Map();
  const moved = [];
  for (const answer of [...answers].sort(inAnswerOrder)) {
    let stamp = answer.updatedAt;
    if (isAhead(stamp, now)) {
      const time = isAhead(answer.answeredAt, now) ? answer.answeredAt - error : answer.answeredAt;
      const next = (lastStamps.get(answer.itemId) ?? 0) + 1;
      stamp = Math.min(Math.max(time ?? 0, next), now + STAMP_TOLERANCE);
      const deletedAt = answer.deletedAt === null ? null : stamp;
      moved.push({ ...answer, answeredAt: time, updatedAt: stamp, deletedAt });
    }
    lastStamps.set(answer.itemId, stamp);
  }
  return moved;
}
