import { Refusal } from '../../src/rules/Refusal.js';

const lastWrites = new Map();

/** An update is the lock that both engines understand. */
function holdUser(db, userId, work) {
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .updateTable('users')
      .set((eb) => ({ createdAt: eb.ref('createdAt') }))
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirst();
    if (!user) throw new Refusal('unauthorized');
    return work(trx, user);
  });
}

/**
 * Runs `work(trx, user)` in a transaction that holds the user's row, so that one account's writes
 * take turns across all API processes. In each process they also wait in line for a connection,
 * so that an account whose row is held elsewhere cannot use them all up.
 */
export function withUser(db, userId, work) {
  const start = () => holdUser(db, userId, work);
  const write = lastWrites.get(userId)?.then(start, start) ?? start();
  lastWrites.set(userId, write);
  return write.finally(() => lastWrites.get(userId) === write && lastWrites.delete(userId));
}
