import { issueToken } from '../../../server/accounts/tokens.js';
import { startNewEpoch } from '../../../server/database/epoch.js';
import { SYNC_KINDS } from '../../rules/sync/tables.js';

const TABLES = ['syncCounters', 'syncMarks', 'itemCounts', ...SYNC_KINDS];

/**
 * Copies a user's rows. The function that it gives restores them and signs the user in again, or
 * with `isByHand` puts them back and tells nobody.
 */
export async function backUpRows({ db }, user) {
  const saved = new Map();
  for (const table of TABLES) {
    saved.set(
      table,
      await db.selectFrom(table).selectAll().where('userId', '=', user.id).execute(),
    );
  }
  return async ({ isByHand = false } = {}) => {
    for (const [table, rows] of saved) {
      await db.deleteFrom(table).where('userId', '=', user.id).execute();
      if (rows.length > 0) await db.insertInto(table).values(rows).execute();
    }
    if (isByHand) return;
    await startNewEpoch(db);
    user.token = await issueToken(db, user.id, Date.now());
  };
}
