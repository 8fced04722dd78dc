import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { BOARD_WEEK } from '../../src/rules/study/submissions.js';
import { DAY } from '../../src/rules/time.js';
import { addPlayers, FREE_COURSE, sessionOf } from '../testing/fixtures.js';
import { onEachEngine } from '../testing/harness.js';
import {
  MOST_SESSIONS,
  readLeaderboard,
  readOwnEntry,
  recordSession,
  withdrawSession,
} from './leaderboards.js';

const START = Date.UTC(2030, 0, 1);
const board = (period) => ({ courseId: FREE_COURSE, mode: 'multiple', period });
const keyOf = ({ userId, id }) => `${userId} ${id}`;

/** The rule as it is stated, with no index to keep. */
function plainRanking(played, since) {
  const byId = new Map(played.toReversed().map((play) => [keyOf(play), play]));
  return [...byId.values()]
    .filter(({ endedAt }) => endedAt > since)
    .sort((a, b) => b.score - a.score || a.endedAt - b.endedAt || (a.userId < b.userId ? -1 : 1))
    .filter(({ userId }, index, all) => all.findIndex((other) => other.userId === userId) === index)
    .map(({ userId, score }, index) => ({ rank: index + 1, displayName: userId, score }));
}

onEachEngine('leaderboards', (engine) => {
  test('any order of late, repeated, tied and withdrawn sessions ranks as the plain rule does', async (t) => {
    const { db } = await engine.start(t);
    const players = await addPlayers(db, 3);
    const play = fc
      .tuple(fc.constantFrom(...players), fc.nat(12), fc.nat(3), fc.nat(10))
      .map(([userId, id, correct, day]) => ({
        userId,
        ...sessionOf(`s${id}`, correct, START + day * DAY),
      }));

    const property = fc.asyncProperty(
      fc.array(play, { minLength: 4, maxLength: 16 }),
      fc.nat(7),
      fc.array(fc.nat(15), { maxLength: 4 }),
      async (submitted, wait, places) => {
        await db.deleteFrom('sessions').execute();
        for (const { userId, ...session } of submitted) await recordSession(db, userId, session);
        const undone = places.flatMap((place) => submitted[place] ?? []);
        for (const { userId, id } of undone) await withdrawSession(db, userId, id);
        const played = submitted.filter((each) => !undone.map(keyOf).includes(keyOf(each)));
        const now = START + (10 + wait) * DAY;
        for (const [period, since] of [
          ['week', now - BOARD_WEEK],
          ['all', 0],
        ]) {
          const expected = plainRanking(played, since);
          const { entries } = await readLeaderboard(db, board(period), 'nobody', now);
          assert.deepEqual(
            entries,
            expected.map((entry) => ({ ...entry, isOwn: false })),
          );
          for (const entry of expected) {
            const own = await readOwnEntry(db, board(period), entry.displayName, now);
            assert.deepEqual(own, { ...entry, isOwn: true });
          }
        }
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 30 });
  });

  test('a player below the top 50 gets the top 50 and their own rank', async (t) => {
    const server = await engine.start(t);
    const now = server.clock.now();
    for (const userId of await addPlayers(server.db, 60)) {
      await recordSession(server.db, userId, sessionOf('one', 15, now - DAY));
    }
    const user = await server.signUp({ displayName: 'Ada' });
    const submissions = [9, 14, 3, 12].map((correct) =>
      sessionOf(`s${correct}`, correct, now - correct),
    );
    await Promise.all(submissions.map((session) => user.call('POST', '/api/sessions', session)));

    const { body } = await user.call('GET', `/api/leaderboards/${FREE_COURSE}/multiple/week`);
    assert.deepEqual([body.entries.length, body.entries.at(-1).rank], [50, 50]);
    assert.deepEqual(body.own, { rank: 61, displayName: 'Ada', score: 1400, isOwn: true });
  });

  test("a player's sessions are bounded, and those that rank are kept", async (t) => {
    const { db } = await engine.start(t);
    const [userId] = await addPlayers(db, 1);
    const now = START + 30 * DAY;
    await recordSession(db, userId, sessionOf('best', 20, START));
    await recordSession(db, userId, sessionOf('weekly', 15, now - 3 * DAY));
    const beaten = Array.from({ length: MOST_SESSIONS }, (_, index) =>
      sessionOf(`beaten${index}`, 1, now - 2 * DAY, { userId, beatenAt: now - DAY }),
    );
    await db.insertInto('sessions').values(beaten).execute();
    await recordSession(db, userId, sessionOf('latest', 2, now - DAY));

    const scoreOn = async (period, at) => (await readOwnEntry(db, board(period), userId, at)).score;
    assert.equal(
      (await db.selectFrom('sessions').select('id').execute()).length,
      MOST_SESSIONS + 1,
    );
    assert.deepEqual(
      [await scoreOn('all', now), await scoreOn('week', now), await scoreOn('week', now + 5 * DAY)],
      [2000, 1500, 200],
    );
  });
});
