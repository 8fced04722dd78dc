import { OperatorError } from '../../server/OperatorError.js';
import { readSettings } from '../../server/settings.js';
import { dataOption, withDatabase } from './storage.js';

const AFTER_RESTORE = 'Every device will sign in again, and then send all that it holds.';

function embeddedDataDir(options, advice) {
  const { dataDir, databaseUrl } = readSettings(options);
  if (databaseUrl) throw new OperatorError(`DATABASE_URL selects PostgreSQL: ${advice}`);
  return dataDir;
}

async function backup(folder, options) {
  const dataDir = embeddedDataDir(options, 'use pg_dump, and copy the data folder for the media.');
  const { BACKUP_DAYS, createBackup } = await import('../../server/backups.js');
  const { path, expired } = await createBackup(dataDir, folder);
  console.log(`Saved ${path}`);
  for (const name of expired)
    console.log(`Removed ${name}, which was over ${BACKUP_DAYS} days old.`);
}

async function restore(path, options) {
  const dataDir = embeddedDataDir(options, 'use pg_restore, then `flashcard-study new-epoch`.');
  const { restoreBackup } = await import('../../server/backups.js');
  const { path: restored, unreadable } = await restoreBackup(path, dataDir, options);
  console.log(`Restored ${restored}\n${AFTER_RESTORE}`);
  if (unreadable) {
    console.error(
      `The replaced database could not be read (${unreadable}). Accounts that were deleted and passwords that were changed since the backup may be back.`,
    );
  }
}

async function newEpoch({ replaces, ...options }) {
  const { carryOverAccounts } = await import('../../server/accounts/carryOver.js');
  const { startNewEpoch } = await import('../../server/database/epoch.js');
  const { dataDir } = readSettings(options);
  await withDatabase(options, async (db, name) => {
    const failure = replaces && (await carryOverAccounts({ databaseUrl: replaces }, db, dataDir));
    if (failure) throw new OperatorError(`Cannot read the replaced database: ${failure}.`);
    await startNewEpoch(db);
    console.log(`Started a new epoch in ${name}.\n${AFTER_RESTORE}`);
  });
}

function parseDatabaseUrl(text) {
  if (/^postgres(ql)?:\/\//.test(text)) return text;
  throw new OperatorError('--replaces takes a postgres:// address.');
}

export function addBackups(program) {
  program
    .command('backup')
    .description('back up the embedded database and the media, and remove backups over 30 days old')
    .argument('<folder>', 'where backups are kept')
    .addOption(dataOption())
    .action(backup);
  program
    .command('restore')
    .description('restore the embedded database and the media, with the server stopped')
    .argument('<backup>', 'a backup, or a folder of backups for its newest')
    .option('--replace', 'overwrite the database and the media that are there')
    .addOption(dataOption())
    .action(restore);
  program
    .command('new-epoch')
    .description(
      'after restoring PostgreSQL: sign out every device and have it send its data again',
    )
    .option(
      '--replaces <url>',
      'the database that was in use: its deletions of accounts and its passwords are kept',
      parseDatabaseUrl,
    )
    .addOption(dataOption())
    .action(newEpoch);
}
