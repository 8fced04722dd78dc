import { connectToDatabase } from '../database/openDatabase.js';
import { hashOf } from '../hashOf.js';
import { closeAccount, eraseClosedAccounts } from './deletion.js';

/** The database is read as it is: it may be damaged, or from another version. */
async function readAccounts(storage) {
  const db = await connectToDatabase(storage);
  const found = { users: [], deletions: [] };
  try {
    found.users = await db.selectFrom('users').selectAll().execute();
    const tables = await db.introspection.getTables();
    if (tables.some(({ name }) => name === 'deleted_accounts')) {
      found.deletions = await db.selectFrom('deletedAccounts').select('hash').execute();
    }
  } catch (error) {
    found.failure = error.message || error.code;
  }
  await db.destroy();
  return found;
}

function keepPassword(trx, { id, passwordHash, passwordChangedAt = 0 }) {
  return trx
    .updateTable('users')
    .set({ passwordHash, passwordChangedAt })
    .where('id', '=', id)
    .where('passwordChangedAt', '<=', passwordChangedAt)
    .execute();
}

/**
 * Repeats in a restored database the deletions and changes of password that the one in `replaced`
 * knows of. Gives the reason if that one could not be read whole.
 */
export async function carryOverAccounts(replaced, db, dataDir) {
  const { users, deletions, failure } = await readAccounts(replaced);
  const deleted = new Set(deletions.map(({ hash }) => hash));
  const restored = await db.selectFrom('users').select(['id', 'passwordHash']).execute();
  for (const { id } of restored) if (deleted.has(hashOf(id))) await closeAccount(db, id);

  const unchanged = new Set(restored.map(({ passwordHash }) => passwordHash));
  await db.transaction().execute(async (trx) => {
    for (const user of users) if (!unchanged.has(user.passwordHash)) await keepPassword(trx, user);
    // The next restore may be of a backup that has accounts which this one lacks.
    const remember = trx.insertInto('deletedAccounts').onConflict((clash) => clash.doNothing());
    for (const deletion of deletions) await remember.values(deletion).execute();
  });
  await eraseClosedAccounts(db, dataDir);
  return failure;
}
