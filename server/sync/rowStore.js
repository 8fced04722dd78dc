import { withUser } from '../accounts/withUser.js';
import { saveRecords } from './saveRecords.js';

/** One user's synced rows. A record is `{ id, seq, data }`, where `data` is the packed row's JSON. */
export function rowStore(db, userId) {
  const from = (table) => db.selectFrom(table).where('userId', '=', userId);

  return {
    /** Runs `work(store)` in a transaction, with the user's other writers waiting their turn. */
    exclusively: (work) => withUser(db, userId, (trx) => work(rowStore(trx, userId))),

    async readCounter() {
      return (await from('syncCounters').select('counter').executeTakeFirst())?.counter ?? 0;
    },

    saveCounter: (counter) =>
      db
        .insertInto('syncCounters')
        .values({ userId, counter })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet({ counter }))
        .execute(),

    find: (kind, ids) => from(kind).select(['id', 'seq', 'data']).where('id', 'in', ids).execute(),

    /** The records with `after < seq <= upTo`, in that order. Children have their `collectionId`. */
    changed: (kind, { after, upTo, limit }) =>
      from(kind)
        .select(['id', 'seq', 'data', ...(kind === 'collections' ? [] : ['collectionId'])])
        .where('seq', '>', after)
        .where('seq', '<=', upTo)
        .orderBy('seq')
        .limit(limit)
        .execute(),

    async countItems(collectionId) {
      const { count } = await from('items')
        .select((eb) => eb.fn.countAll().as('count'))
        .where('collectionId', '=', collectionId)
        .where('deletedAt', 'is', null)
        .executeTakeFirstOrThrow();
      return count;
    },

    save: (kind, records) => saveRecords(db, userId, kind, records),

    async emptyCollections(ids) {
      for (const table of ['items', 'progress']) {
        await db
          .deleteFrom(table)
          .where('userId', '=', userId)
          .where('collectionId', 'in', ids)
          .execute();
      }
    },
  };
}
