import { Refusal } from '../../src/rules/Refusal.js';

/**
 * Runs `work(trx, user)` in a transaction that holds the user's row, so that one account's writes
 * take turns across all API processes. An update is the lock that both engines understand.
 */
export function withUser(db, userId, work) {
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
