import { z } from 'zod';
import { MODE_IDS } from './modes.js';
import { PRODUCT_TIERS } from '../plans.js';
import { Refusal } from '../Refusal.js';
import { isPossibleResult, RANKED_MINIMUM_QUESTIONS } from './scoring.js';
import { DAY, MINUTE } from '../time.js';

// What a device reports to the API besides its library: finished sessions and purchases.

export const BOARD_SIZE = 50;
export const BOARD_WEEK = 7 * DAY;

// A device's corrected clock can still be ahead by the time that a request took.
const CLOCK_LEEWAY = MINUTE;

const recordId = z.string('required').regex(/^[\w.:-]{1,100}$/, 'id');
const time = z.int('required').positive('outOfRange');

/** The id of a course, or of an item within its course. */
export const slug = z.string('required').regex(/^[a-z0-9][a-z0-9-]{0,39}$/, 'id');

export const boardAddress = z.object({
  courseId: slug,
  mode: z.enum(MODE_IDS, 'unknown'),
  period: z.enum(['week', 'all'], 'unknown'),
});

export const sessionSubmission = boardAddress.omit({ period: true }).extend({
  id: recordId,
  startedAt: time,
  endedAt: time,
  score: z.int('required'),
  correct: z.int('required'),
  total: z.int('required'),
});

export const purchaseReport = z.object({
  id: recordId.refine((id) => id !== 'referral', 'id'),
  productId: z.enum(Object.keys(PRODUCT_TIERS), 'unknown'),
  purchasedAt: time.optional(),
});

/** Refuses a session that may not go on a leaderboard. */
export function requireRankable(session, now) {
  if (session.total < RANKED_MINIMUM_QUESTIONS) throw new Refusal('tooFewQuestions');
  if (!isPossibleResult(session) || session.endedAt < session.startedAt) {
    throw new Refusal('impossibleScore');
  }
  if (session.endedAt > now + CLOCK_LEEWAY) throw new Refusal('futureSession');
}
