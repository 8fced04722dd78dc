import { RANKED_MINIMUM_QUESTIONS } from '../rules/study/scoring.js';

const SELECT = `
  SELECT id, collection_id AS collectionId, course_id AS courseId, mode, started_at AS startedAt,
    ended_at AS endedAt, score, correct, total, ranked, submitted, report
  FROM sessions WHERE owner_id = ?`;

// A ranked session that was undone stays, without its report, to take its score off the board.
const IS_WITHDRAWN = `(report = 'null')`;

const toSession = (row) =>
  row && {
    ...row,
    ranked: Boolean(row.ranked),
    submitted: Boolean(row.submitted),
    report: JSON.parse(row.report),
  };

/** Finished sessions. `report` holds what Results shows beyond the score. */
export function sessionRepository(scope) {
  const { ownerId, clock, newId, editedState, read } = scope;
  const write = (work, origin = 'local') => scope.write(work, { origin, topic: 'sessions' });

  return {
    get: (id) =>
      read(async (sql) =>
        toSession(await sql.first(`${SELECT} AND id = ? AND NOT ${IS_WITHDRAWN}`, [ownerId, id])),
      ),

    add: ({ collectionId, courseId, mode, startedAt, score, correct, total, report }) =>
      write(async (sql) => {
        const id = newId();
        const signedIn = editedState === 'pending';
        const ranked = signedIn && courseId !== null && total >= RANKED_MINIMUM_QUESTIONS;
        const endedAt = Math.max(startedAt, clock.corrected());
        await sql.run(
          `INSERT INTO sessions (owner_id, id, collection_id, course_id, mode, started_at,
            ended_at, score, correct, total, ranked, report)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
          [ownerId, id, collectionId, courseId, mode, startedAt, endedAt].concat([
            score,
            correct,
            total,
            Number(ranked),
            JSON.stringify(report),
          ]),
        );
        return id;
      }),

    remove: (id) =>
      write(async (sql) => {
        const itself = 'WHERE owner_id = ? AND id = ?';
        await sql.run(`DELETE FROM sessions ${itself} AND NOT ranked`, [ownerId, id]);
        await sql.run(`UPDATE sessions SET report = 'null', submitted = 0 ${itself}`, [
          ownerId,
          id,
        ]);
      }),

    /** What the leaderboard has yet to hear of, oldest first. A null `report` withdraws a score. */
    toSubmit: () =>
      read(async (sql) => {
        const clauses = 'AND ranked AND NOT submitted ORDER BY ended_at';
        return (await sql.all(`${SELECT} ${clauses}`, [ownerId])).map(toSession);
      }),

    /**
     * Takes a session of `toSubmit` off the queue, unless it has been undone since. One that the
     * server refused is no longer ranked.
     */
    settle: ({ id, report }, { accepted }) =>
      write(
        (sql) =>
          sql.run(
            `UPDATE sessions SET submitted = ?, ranked = ?
            WHERE owner_id = ? AND id = ? AND ${IS_WITHDRAWN} = ?`,
            [Number(accepted), Number(accepted), ownerId, id, Number(report === null)],
          ),
        'sync',
      ),
  };
}
