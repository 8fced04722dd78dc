import { randomUUID } from 'node:crypto';

export const newEpoch = () => randomUUID().slice(0, 13);

/** Names the present history of the database. A device that knows another must push everything. */
export async function readEpoch(db) {
  const { epoch } = await db.selectFrom('history').select('epoch').executeTakeFirstOrThrow();
  return epoch;
}

/** Follows a restore. All tokens go too, since the backup may hold some that were revoked later. */
export function startNewEpoch(db) {
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('history').set({ epoch: newEpoch() }).execute();
    await trx.deleteFrom('tokens').execute();
  });
}
