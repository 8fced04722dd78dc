import { Refusal } from '../../src/rules/Refusal.js';
import { prepared } from '../database/prepared.js';

const lastWrites = new Map();

/** Waiting here, an account whose row is held elsewhere cannot use up all the connections. */
function inTurn(userId, start) {
  const write = lastWrites.get(userId)?.then(start, start) ?? start();
  lastWrites.set(userId, write);
  return write.finally(() => lastWrites.get(userId) === write && lastWrites.delete(userId));
}

// SQLite runs one transaction at a time anyway.
const lockUser = prepared((db, { userId }) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .$if(db.engine === 'postgres', (query) => query.forNoKeyUpdate()),
);

/**
 * Runs `work(trx, user)` in a transaction that holds the user's row, so that one account's writes
 * take turns across all API processes.
 */
export const withUser = (db, userId, work) =>
  inTurn(userId, () =>
    db.transaction().execute(async (trx) => {
      const [user] = await lockUser.run(db, { userId }, trx);
      if (!user) throw new Refusal('unauthorized');
      return work(trx, user);
    }),
  );

/**
 * Like `withUser`, for a `work(reader, writes)` that only reads, and adds to `writes` the prepared
 * queries to run together afterwards. SQLite's one writer serves other accounts until then.
 */
export function withUserWritingLast(db, userId, work) {
  async function readThenWrite(reader) {
    const writes = [];
    const result = await work(reader, writes);
    if (writes.length > 0) await db.writeAll(writes, reader);
    return result;
  }
  return db.engine === 'sqlite'
    ? inTurn(userId, () => readThenWrite(db))
    : withUser(db, userId, readThenWrite);
}
