import { planAt } from '../../rules/plans.js';
import { Refusal } from '../../rules/Refusal.js';
import {
  BOARD_SIZE,
  BOARD_WEEK,
  boardAddress,
  requireRankable,
  sessionSubmission,
} from '../../rules/study/submissions.js';
import { requireValid } from '../../rules/validation.js';

const summaryOf = ({ items, ...course }) => ({ ...course, itemCount: items.length });

/** The fake's courses and their leaderboards. */
export function fakeCourses({ courses, users, now }) {
  let sessions = [];

  function requireCourse(id) {
    const course = courses.find((candidate) => candidate.id === id);
    if (!course) throw new Refusal('notFound');
    return course;
  }

  function leaderboard(caller, { courseId, mode, period }) {
    const since = period === 'week' ? now() - BOARD_WEEK : 0;
    const ranking = sessions
      .filter((session) => session.courseId === courseId && session.mode === mode)
      .filter(({ user, endedAt }) => users.has(user) && endedAt > since)
      .sort((a, b) => b.score - a.score || a.endedAt - b.endedAt)
      .filter(({ user }, index, all) => all.findIndex((other) => other.user === user) === index)
      .map(({ user, score }, index) => ({
        rank: index + 1,
        displayName: user.displayName,
        score,
        isOwn: user === caller,
      }));
    return {
      entries: ranking.slice(0, BOARD_SIZE),
      own: ranking.find(({ isOwn }) => isOwn) ?? null,
    };
  }

  return {
    listCourses: () => courses.map(summaryOf),

    getCourse(caller, id) {
      const course = requireCourse(id);
      const preview = course.items
        .slice(0, 5)
        .map(({ distractors, promptSayAs, answerSayAs, ...shown }) => shown);
      return { ...summaryOf(course), preview };
    },

    getCourseItems({ user, token }, id) {
      const course = requireCourse(id);
      if (course.premium && planAt(user?.entitlements ?? [], now()) !== 'premium') {
        throw new Refusal(token && !user ? 'unauthorized' : 'premiumRequired');
      }
      return { ...summaryOf(course), items: course.items };
    },

    submitSession({ user }, input) {
      const session = requireValid(sessionSubmission, input);
      requireRankable(session, now());
      requireCourse(session.courseId);
      const isKnown = sessions.some((known) => known.user === user && known.id === session.id);
      if (!isKnown) sessions.push({ ...session, user });
      const placeOn = (period) => leaderboard(user, { ...session, period }).own;
      return { week: placeOn('week'), all: placeOn('all') };
    },

    withdrawSession({ user }, id) {
      sessions = sessions.filter((known) => known.user !== user || known.id !== id);
    },

    getLeaderboard({ user }, input) {
      const board = requireValid(boardAddress, input);
      requireCourse(board.courseId);
      return leaderboard(user, board);
    },
  };
}
