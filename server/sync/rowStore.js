import { withUserWritingLast } from '../accounts/withUser.js';
import { EMPTY_LEDGER, slotOf } from './ledger.js';
import * as queries from './queries.js';

const RECORD = ['id', 'seq', 'data'];

/** One user's synced rows. A record is `{ id, seq, data }`, where `data` is the packed row's JSON. */
export function rowStore(db, userId, reader = db, writes = null) {
  const from = (table) => reader.selectFrom(table).where('userId', '=', userId);
  const run = (query, values) => query.run(db, { userId, ...values }, reader);
  const write = (query, values) => writes.push(query.bind(db, { userId, ...values }));
  const remove = (table, ids) => write(queries.removeRows(table), { ids: JSON.stringify(ids) });

  return {
    /**
     * Runs `work(store)` with the user's other writers waiting their turn. Only that store can save
     * and remove. Its changes are made together when `work` has ended, so its reads do not see them.
     */
    exclusively: (work) =>
      withUserWritingLast(db, userId, (...held) => work(rowStore(db, userId, ...held))),

    /** The database's epoch, and the account's ledger and number of entitlements. */
    async readStanding() {
      const [{ epoch, entitlements, ...ledger }] = await run(queries.readStanding);
      return { epoch, entitlements, ledger: ledger.counter === null ? EMPTY_LEDGER : ledger };
    },

    saveLedger(ledger, before) {
      const values = { userId, ...ledger, markBefore: before.mark };
      writes.push({ ...queries.saveLedger.bind(db, values), mustChange: true });
      write(queries.saveMark, { slot: slotOf(ledger.mark), mark: ledger.mark });
    },

    async hasMark(mark) {
      const query = from('syncMarks').select('mark').where('slot', '=', slotOf(mark));
      return (await query.executeTakeFirst())?.mark === mark;
    },

    /** The number of live items in each collection, as `{ id, count }`. */
    readItemCounts: (ids) => run(queries.findItemCounts, { ids: JSON.stringify(ids) }),

    saveItemCounts(counts) {
      const emptied = counts.filter(({ count }) => count === 0).map(({ id }) => id);
      const others = counts.filter(({ count }) => count !== 0).map(({ id, count }) => [id, count]);
      remove('itemCounts', emptied);
      write(queries.saveItemCounts, { counts: JSON.stringify(Object.fromEntries(others)) });
    },

    /** Takes lists of ids by kind. Each record that it gives has its `kind`. */
    find(wanted) {
      const kinds = Object.keys(wanted).filter((kind) => wanted[kind].length > 0);
      if (kinds.length === 0) return [];
      const lists = {};
      for (const kind of kinds) lists[kind] = JSON.stringify([...new Set(wanted[kind])]);
      return run(queries.findRecords(...kinds), lists);
    },

    answersTo: (collectionId, itemIds) =>
      run(queries.findAnswers, { collectionId, itemIds: JSON.stringify(itemIds) }),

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

    save: (kind, records) =>
      write(queries.saveRecords(kind), {
        rows: `{${records.map(({ seq, data }) => `"${seq}":${data}`)}}`,
      }),

    remove,
  };
}
