import { z } from 'zod';
import {
  boardAddress,
  requireRankable,
  sessionSubmission,
} from '../../src/rules/study/submissions.js';
import { requireCourse } from '../courses/catalog.js';
import { noContent } from '../http/schemas.js';
import { readLeaderboard, readOwnEntry, recordSession, withdrawSession } from './leaderboards.js';

const entry = z.object({
  rank: z.int(),
  displayName: z.string(),
  score: z.int(),
  isOwn: z.boolean(),
});

export async function leaderboardRoutes(app) {
  const { db, now } = app;

  app.post('/sessions', {
    schema: {
      summary: "Submit a finished course session, and get the player's place on both boards",
      body: sessionSubmission,
      response: { 200: z.object({ week: entry.nullable(), all: entry.nullable() }) },
    },
    async handler({ userId, body: session }) {
      requireRankable(session, now());
      await requireCourse(db, session.courseId);
      await recordSession(db, userId, session);
      const placeOn = (period) => readOwnEntry(db, { ...session, period }, userId, now());
      return { week: await placeOn('week'), all: await placeOn('all') };
    },
  });

  app.delete('/sessions/:id', {
    schema: {
      summary: 'Take back the score of a session that was undone',
      params: sessionSubmission.pick({ id: true }),
      response: noContent,
    },
    async handler({ userId, params }, reply) {
      await withdrawSession(db, userId, params.id);
      return reply.code(204).send();
    },
  });

  app.get('/leaderboards/:courseId/:mode/:period', {
    schema: {
      summary: "Read the top 50 and the player's own rank",
      params: boardAddress,
      response: { 200: z.object({ entries: z.array(entry), own: entry.nullable() }) },
    },
    async handler({ userId, params: board }) {
      await requireCourse(db, board.courseId);
      return readLeaderboard(db, board, userId, now());
    },
  });
}
