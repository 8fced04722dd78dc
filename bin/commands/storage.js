import { existsSync } from 'node:fs';
import { Option } from 'commander';
import { databaseFile, describeDatabase } from '../../server/dataFolder.js';
import { OperatorError } from '../../server/OperatorError.js';
import { readSettings } from '../../server/settings.js';

const ADVICE = 'Give every command the same --data and DATABASE_URL as serve.';

export const dataOption = () =>
  new Option(
    '--data <dir>',
    "the data folder (default: FLASHCARD_DATA, or the user's data folder)",
  );

/** Runs `work(db, name)` on the database that `serve` would open with the same options. */
export async function withDatabase({ mayCreate = false, ...options }, work) {
  const { openDatabase } = await import('../../server/database/openDatabase.js');
  const settings = readSettings(options);
  const { dataDir, databaseUrl } = settings;
  const isNew = !databaseUrl && !existsSync(databaseFile(dataDir));
  if (isNew && !mayCreate) throw new OperatorError(`There is no database in ${dataDir}. ${ADVICE}`);
  const db = await openDatabase(settings);
  if (isNew) console.error(`Started a new database in ${dataDir}. ${ADVICE}`);
  try {
    return await work(db, describeDatabase(settings));
  } finally {
    await db.destroy();
  }
}
