import { sql } from 'kysely';
import { withUser } from '../accounts/withUser.js';
import { EMPTY_LEDGER, slotOf } from './ledger.js';
import { saveRecords } from './saveRecords.js';

const RECORD = ['id', 'seq', 'data'];

/** One user's synced rows. A record is `{ id, seq, data }`, where `data` is the packed row's JSON. */
export function rowStore(db, userId) {
  const from = (table) => db.selectFrom(table).where('userId', '=', userId);

  function upsert(table, keys, rows) {
    const changes = Object.keys(rows[0]).map((name) => [name, sql.ref(`excluded.${name}`)]);
    return db
      .insertInto(table)
      .values(rows.map((row) => ({ userId, ...row })))
      .onConflict((on) => on.columns(['userId', ...keys]).doUpdateSet(Object.fromEntries(changes)))
      .execute();
  }

  return {
    /** Runs `work(store)` in a transaction, with the user's other writers waiting their turn. */
    exclusively: (work) => withUser(db, userId, (trx) => work(rowStore(trx, userId))),

    readLedger: async () =>
      (await from('syncCounters').select(Object.keys(EMPTY_LEDGER)).executeTakeFirst()) ??
      EMPTY_LEDGER,

    async saveLedger(ledger) {
      await upsert('syncCounters', [], [ledger]);
      await upsert('syncMarks', ['slot'], [{ slot: slotOf(ledger.mark), mark: ledger.mark }]);
    },

    async hasMark(mark) {
      const query = from('syncMarks').select('mark').where('slot', '=', slotOf(mark));
      return (await query.executeTakeFirst())?.mark === mark;
    },

    /** The number of live items in each collection, as `{ id, count }`. */
    readItemCounts: (ids) =>
      from('itemCounts').select(['id', 'count']).where('id', 'in', ids).execute(),
    saveItemCounts: (counts) => upsert('itemCounts', ['id'], counts),

    find: (kind, ids) => from(kind).select(RECORD).where('id', 'in', ids).execute(),

    /** The answers to each `{ id, collectionId }`. */
    answersOf: (items) =>
      from('answers')
        .select(RECORD)
        .where('collectionId', 'in', [...new Set(items.map((item) => item.collectionId))])
        .where('itemId', 'in', [...new Set(items.map((item) => item.id))])
        .execute(),

    /** The records with `after < seq <= upTo`, in that order, with the `columns` asked for. */
    changed: (kind, { after, upTo, limit, columns = [] }) =>
      from(kind)
        .select([...RECORD, ...columns])
        .where('seq', '>', after)
        .where('seq', '<=', upTo)
        .orderBy('seq')
        .limit(limit)
        .execute(),

    /** Records in a collection: all of them, or those of a generation `before` the one given. */
    childrenOf: (kind, collectionId, { before, limit }) =>
      from(kind)
        .select(RECORD)
        .where('collectionId', '=', collectionId)
        .$if(before !== undefined, (query) => query.where('generation', '<', before))
        .limit(limit)
        .execute(),

    save: (kind, records) => saveRecords(db, userId, kind, records),

    remove: (kind, ids) =>
      db.deleteFrom(kind).where('userId', '=', userId).where('id', 'in', ids).execute(),
  };
}
