import { sql } from 'kysely';
import { BOARD_SIZE, BOARD_WEEK } from '../../src/rules/study/submissions.js';
import { withUser } from '../accounts/withUser.js';

// Each session records in beatenAt when the player's latest better session on that board ended. It
// is the player's best since any moment T exactly when beatenAt <= T < endedAt. So a board is one
// walk down an index, with no grouping, and a session beaten by a later one leaves that index.
const couldStillLead = sql`sessions.beaten_at < sessions.ended_at`;

const onBoard = ({ courseId, mode }) =>
  sql`sessions.course_id = ${courseId} AND sessions.mode = ${mode} AND ${couldStillLead}`;

function bestSessions(db, board, now) {
  const since = board.period === 'week' ? now - BOARD_WEEK : 0;
  return db
    .selectFrom('sessions')
    .where(onBoard(board))
    .where('beatenAt', '<=', since)
    .where('endedAt', '>', since);
}

/** The higher score ranks first, then the earlier end. */
const outranks = ({ score, endedAt, userId }) =>
  sql`score >= ${score} AND (score > ${score} OR (ended_at, user_id) < (${endedAt}, ${userId}))`;

/** Besides each board's best of all time. */
export const MOST_SESSIONS = 1000;

/** Sessions that can never lead a board go first, and then the oldest. */
async function dropSurplus(trx, userId) {
  const lesser = trx.selectFrom('sessions').where('userId', '=', userId).where('beatenAt', '>', 0);
  const { count } = await lesser.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  if (count <= MOST_SESSIONS) return;
  const surplus = lesser
    .select('id')
    .orderBy(couldStillLead)
    .orderBy('endedAt')
    .limit(count - MOST_SESSIONS);
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'in', surplus)
    .execute();
}

/** Stores a session, unless its id is already there. */
export function recordSession(db, userId, session) {
  const { id, score, endedAt } = session;
  return withUser(db, userId, async (trx) => {
    const ownRivals = sql`user_id = ${userId} AND ${onBoard(session)}`;
    const isAsGood = sql`(score > ${score} OR (score = ${score} AND ended_at <= ${endedAt}))`;
    const beatenAt = sql`(
      SELECT COALESCE(MAX(ended_at), 0) FROM sessions WHERE ${ownRivals} AND ${isAsGood})`;
    const stored = await trx
      .insertInto('sessions')
      .values({ ...session, userId, beatenAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!stored) return;
    await trx
      .updateTable('sessions')
      .set({ beatenAt: endedAt })
      .where(sql`${ownRivals} AND NOT ${isAsGood}`)
      .where('id', '!=', id)
      .where('beatenAt', '<', endedAt)
      .execute();
    await dropSurplus(trx, userId);
  });
}

/** Takes a session off its board, if it is there. Those that it had beaten may lead again. */
export function withdrawSession(db, userId, id) {
  return withUser(db, userId, async (trx) => {
    const board = await trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '=', id)
      .returning(['courseId', 'mode'])
      .executeTakeFirst();
    if (!board) return;
    await sql`
      UPDATE sessions SET beaten_at = own.beaten_at
      FROM (
        SELECT id, COALESCE(MAX(ended_at) OVER (ORDER BY score DESC, ended_at, id
          ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING), 0) AS beaten_at
        FROM sessions
        WHERE user_id = ${userId} AND course_id = ${board.courseId} AND mode = ${board.mode}) own
      WHERE user_id = ${userId} AND sessions.id = own.id AND sessions.beaten_at != own.beaten_at
    `.execute(trx);
  });
}

const withNames = (query) =>
  query
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'displayName', 'score', 'endedAt']);

/** The user's line on a board, or null. */
export async function readOwnEntry(db, board, userId, now) {
  const best = bestSessions(db, board, now);
  const own = await withNames(best).where('userId', '=', userId).executeTakeFirst();
  if (!own) return null;
  const { ahead } = await best
    .select((eb) => eb.fn.countAll().as('ahead'))
    .where(outranks(own))
    .executeTakeFirstOrThrow();
  return { rank: ahead + 1, displayName: own.displayName, score: own.score, isOwn: true };
}

export async function readLeaderboard(db, board, userId, now) {
  const rows = await withNames(bestSessions(db, board, now))
    .orderBy('score', 'desc')
    .orderBy('endedAt')
    .orderBy('userId')
    .limit(BOARD_SIZE)
    .execute();
  const entries = rows.map(({ displayName, score, userId: playerId }, index) => ({
    rank: index + 1,
    displayName,
    score,
    isOwn: playerId === userId,
  }));
  const own = entries.find(({ isOwn }) => isOwn) ?? (await readOwnEntry(db, board, userId, now));
  return { entries, own };
}
