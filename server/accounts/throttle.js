import { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'kysely';
import { Refusal } from '../../src/rules/Refusal.js';
import { MINUTE } from '../../src/rules/time.js';
import { hashOf } from '../hashOf.js';

export const THROTTLE_WINDOW = 15 * MINUTE;

/** Attempts in one window. An address has room for a school. */
export const ALLOWANCES = { caller: 10, account: 100, address: 2000 };

const prefixOf = (action, account) => hashOf(`${action} ${account}`);

/** An account's known devices are counted apart, so that no stranger can lock them out. */
function bucketsFor(action, { address, account, device }) {
  const shared = { address: hashOf(`${action} from ${address}`) };
  if (!account) return shared;
  const prefix = `${prefixOf(action, account)} ${device ? 'devices' : 'strangers'}`;
  const caller = `${prefix} ${hashOf(device ?? address)}`;
  return { caller, account: prefix, ...(!device && shared) };
}

const refund = (db, buckets) =>
  Promise.all(
    buckets.map((bucket) =>
      db
        .updateTable('attempts')
        .set({ used: sql`used - 1` })
        .where('bucket', '=', bucket)
        .execute(),
    ),
  );

/** Raises each count, unless one has no room. Gives the counts that have none. */
async function spend(db, allowances, now) {
  const buckets = [...allowances.keys()];
  await db.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
  const before = await db
    .selectFrom('attempts')
    .selectAll()
    .where('bucket', 'in', buckets)
    .execute();
  const full = before.filter(({ bucket, used }) => used >= allowances.get(bucket));
  if (full.length > 0) return full;

  const after = await db
    .insertInto('attempts')
    .values(buckets.map((bucket) => ({ bucket, used: 1, resetsAt: now + THROTTLE_WINDOW })))
    .onConflict((conflict) =>
      conflict.column('bucket').doUpdateSet({ used: sql`attempts.used + 1` }),
    )
    .returningAll()
    .execute();
  const overdrawn = after.filter(({ bucket, used }) => used > allowances.get(bucket));
  // One locked-out pupil who keeps trying must not lock out the class.
  if (overdrawn.length > 0) await refund(db, buckets);
  return overdrawn;
}

/**
 * Counts one attempt at `action`, or refuses it. `device` names a device that has signed in to the
 * `account` before. The counts are in the database, so every API process shares them, and they rise
 * before the attempt runs, so simultaneous guesses gain nothing. Gives a function for a success,
 * which takes the attempt back and forgets the caller's earlier slips.
 */
export async function countAttempt(request, action, { account, device } = {}) {
  const { db } = request.server;
  const now = request.server.now();
  const buckets = bucketsFor(action, { address: normalizeIP(request.ip), account, device });
  const allowances = Object.entries(buckets).map(([kind, bucket]) => [bucket, ALLOWANCES[kind]]);
  const full = await spend(db, new Map(allowances), now);
  if (full.length > 0) {
    const wait = Math.max(...full.map(({ resetsAt }) => resetsAt)) - now;
    throw new Refusal('throttled', { retryAfterSeconds: Math.ceil(wait / 1000) });
  }

  const { caller, ...shared } = buckets;
  const forget = db.deleteFrom('attempts').where('bucket', '=', caller);
  return () => Promise.all([forget.execute(), refund(db, Object.values(shared))]);
}

export function clearAttempts(db, action, account) {
  const prefix = prefixOf(action, account);
  const start = sql`substr(bucket, 1, ${sql.lit(prefix.length)})`;
  return db.deleteFrom('attempts').where(start, '=', prefix).execute();
}
