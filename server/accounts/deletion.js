import { rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { userMediaFolder } from '../dataFolder.js';
import { hashOf } from '../hashOf.js';
import { withUser } from './withUser.js';

// The other tables are small enough to cascade from `users`.
const LARGE_TABLES = ['answers', 'progress', 'items', 'collections', 'mediaFiles'];
const ROWS_AT_ONCE = 1000;

/** Ends an account for everyone who could see it, and lists it for `eraseClosedAccounts`. */
export function closeAccount(db, userId) {
  return withUser(db, userId, async (trx) => {
    const unique = { email: userId, referralCode: userId };
    const nobody = { ...unique, passwordHash: '', displayName: '' };
    await trx.updateTable('users').set(nobody).where('id', '=', userId).execute();
    for (const table of ['tokens', 'sessions']) {
      await trx.deleteFrom(table).where('userId', '=', userId).execute();
    }
    await trx
      .insertInto('deletedAccounts')
      .values({ hash: hashOf(userId), erasingId: userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

async function eraseRows(db, table, userId, signal) {
  const ids = db.selectFrom(table).select('id').where('userId', '=', userId).orderBy('id');
  for (let after = ''; ;) {
    signal?.throwIfAborted();
    const last = await ids.where('id', '>', after).offset(ROWS_AT_ONCE).limit(1).executeTakeFirst();
    const rest = db.deleteFrom(table).where('userId', '=', userId).where('id', '>', after);
    if (!last) return rest.execute();
    await rest.where('id', '<=', last.id).execute();
    after = last.id;
  }
}

/** Files go first, and once more at the end for an upload that was still running. */
async function eraseAccount(db, dataDir, userId, signal) {
  const removeFiles = () =>
    rm(userMediaFolder(dataDir, userId), { recursive: true, force: true, maxRetries: 3 });
  await removeFiles();
  for (const table of LARGE_TABLES) await eraseRows(db, table, userId, signal);
  await db.deleteFrom('users').where('id', '=', userId).execute();
  await removeFiles();
}

/** Works in short steps, so that other requests go on. What a crash interrupts, the next run ends. */
export async function eraseClosedAccounts(db, dataDir, signal) {
  const closed = db.selectFrom('deletedAccounts').select('erasingId');
  for (const { erasingId } of await closed.where('erasingId', 'is not', null).execute()) {
    await eraseAccount(db, dataDir, erasingId, signal);
  }
  while (!(await db.emptyLog())) await sleep(1000, null, { signal });
}
