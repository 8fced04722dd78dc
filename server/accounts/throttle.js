import { createHash } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'kysely';
import { Refusal } from '../../src/rules/Refusal.js';
import { MINUTE } from '../../src/rules/time.js';

export const THROTTLE_WINDOW = 15 * MINUTE;

/** Attempts in one window. An address has room for a class of 40 who each slip five times. */
export const ALLOWANCES = { account: 10, address: 200 };

const bucketOf = (action, kind, subject) =>
  createHash('sha256').update(`${action} ${kind} ${subject}`).digest('base64url');

async function spend(db, bucket, allowance, now) {
  const { used, resetsAt } = await db
    .insertInto('attempts')
    .values({ bucket, used: 1, resetsAt: now + THROTTLE_WINDOW })
    .onConflict((conflict) =>
      conflict.column('bucket').doUpdateSet({ used: sql`attempts.used + 1` }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (used > allowance) {
    throw new Refusal('throttled', { retryAfterSeconds: Math.ceil((resetsAt - now) / 1000) });
  }
}

const refund = (db, bucket) =>
  db
    .updateTable('attempts')
    .set({ used: sql`used - 1` })
    .where('bucket', '=', bucket)
    .execute();

/**
 * Counts one attempt at `action` against the caller's address, and against `account` if given, or
 * refuses it. The counts are in the database, so every API process shares them, and they rise before
 * the attempt runs, so simultaneous guesses gain nothing. Gives a function that takes it back.
 */
export async function countAttempt(request, action, account) {
  const { db } = request.server;
  const now = request.server.now();
  await db.deleteFrom('attempts').where('resetsAt', '<=', now).execute();

  const addressBucket = bucketOf(action, 'address', normalizeIP(request.ip));
  await spend(db, addressBucket, ALLOWANCES.address, now);
  try {
    if (account) await spend(db, bucketOf(action, 'account', account), ALLOWANCES.account, now);
  } catch (error) {
    // One locked-out pupil who keeps trying must not lock out the class.
    await refund(db, addressBucket);
    throw error;
  }

  return async () => {
    await refund(db, addressBucket);
    if (account) await clearAttempts(db, action, account);
  };
}

export const clearAttempts = (db, action, account) =>
  db
    .deleteFrom('attempts')
    .where('bucket', '=', bucketOf(action, 'account', account))
    .execute();
