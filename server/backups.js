import { constants, copyFileSync, existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '../src/rules/time.js';
import { carryOverAccounts } from './accounts/carryOver.js';
import { startNewEpoch } from './database/epoch.js';
import { openDatabase } from './database/openDatabase.js';
import Sqlite from './database/Sqlite.js';
import { databaseFile, mediaFolder, prepareDataFolder } from './dataFolder.js';
import { OperatorError } from './OperatorError.js';

// A backup is a folder laid out like the data folder, and named after the time it was made.

/** A deleted account has to be gone within 30 days, from the backups too. */
export const BACKUP_DAYS = 30;

const BACKUP_NAME = /^flashcard-backup-\d{8}T\d{9}Z$/;
const STAGING_PREFIX = '.unfinished-';
const nameAt = (time) => `flashcard-backup-${new Date(time).toISOString().replace(/[-:.]/g, '')}`;
const remove = (path) => rm(path, { recursive: true, force: true });

async function backupsIn(folder) {
  const names = existsSync(folder) && statSync(folder).isDirectory() ? await readdir(folder) : [];
  return names.filter((name) => BACKUP_NAME.test(name)).sort();
}

function withSqlite(file, options, work) {
  const database = new Sqlite(file, { fileMustExist: true, ...options });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

/** A running server may delete a file or a folder between its listing and its copy. */
function copyIfPresent(from, to, isFolder) {
  try {
    if (!isFolder) return copyFileSync(from, to, constants.COPYFILE_FICLONE);
    const entries = readdirSync(from, { withFileTypes: true });
    mkdirSync(to, { recursive: true });
    for (const entry of entries) {
      copyIfPresent(join(from, entry.name), join(to, entry.name), entry.isDirectory());
    }
  } catch (error) {
    if (error.code !== 'ENOENT' || existsSync(from)) throw error;
  }
}

const copyMedia = (from, to) => copyIfPresent(mediaFolder(from), mediaFolder(to), true);

/** An interrupted run leaves a copy of the accounts. A younger one may still be in use. */
async function removeAbandoned(parent) {
  for (const name of await readdir(parent)) {
    const path = join(parent, name);
    if (name.startsWith(STAGING_PREFIX) && statSync(path).mtimeMs < Date.now() - DAY)
      await remove(path);
  }
}

/** Work is done in a folder of its own, so that a failure leaves nothing that looks finished. */
async function inStagingFolder(parent, work) {
  await removeAbandoned(parent);
  const staging = await mkdtemp(join(parent, STAGING_PREFIX));
  try {
    await work(staging);
  } finally {
    await remove(staging);
  }
}

/** Adds a backup to `folder`, with the server running or not, and removes the expired ones there. */
export async function createBackup(dataDir, folder, now = Date.now()) {
  const source = databaseFile(dataDir);
  if (!existsSync(source)) throw new OperatorError(`There is no database in ${dataDir}.`);
  await mkdir(folder, { recursive: true });
  const path = join(folder, nameAt(now));
  await inStagingFolder(folder, async (staging) => {
    withSqlite(source, {}, (database) =>
      database.prepare('VACUUM INTO ?').run(databaseFile(staging)),
    );
    copyMedia(dataDir, staging);
    await rename(staging, path);
  });

  const expired = (await backupsIn(folder)).filter(
    (name) => name <= nameAt(now - BACKUP_DAYS * DAY),
  );
  for (const name of expired) await remove(join(folder, name));
  return { path, expired };
}

async function findBackup(path) {
  const newest = (await backupsIn(path)).at(-1);
  const backup = newest ? join(path, newest) : path;
  if (!existsSync(databaseFile(backup))) throw new OperatorError(`There is no backup in ${path}.`);
  return backup;
}

function isSound(file) {
  try {
    return withSqlite(
      file,
      {},
      (database) =>
        database.pragma('quick_check', { simple: true }) === 'ok' &&
        database.prepare('SELECT epoch FROM history').get() !== undefined,
    );
  } catch {
    return false;
  }
}

const listsMedia = (file) =>
  withSqlite(file, {}, (database) => database.prepare('SELECT 1 FROM media_files').get());

/** SQLite leaves its write-ahead mode only when nobody else has the database open. */
function refuseIfInUse(dataDir) {
  try {
    const leaveLog = (database) => database.pragma('journal_mode = DELETE');
    withSqlite(databaseFile(dataDir), { timeout: 0 }, leaveLog);
  } catch (error) {
    // Any other error means a missing or damaged database, which is what a restore is for.
    if (error.code !== 'SQLITE_BUSY') return;
    throw new OperatorError(`Stop the server that is using ${dataDir} first.`);
  }
}

async function stageBackup(backup, staging) {
  await copyFile(databaseFile(backup), databaseFile(staging));
  if (!isSound(databaseFile(staging))) throw new OperatorError(`The backup ${backup} is damaged.`);
  if (listsMedia(databaseFile(staging)) && !existsSync(mediaFolder(backup))) {
    throw new OperatorError(
      `The folder ${mediaFolder(backup)} is missing. Put it back, or make an empty one to restore without the media.`,
    );
  }
  await mkdir(mediaFolder(staging));
  copyMedia(backup, staging);
}

/**
 * Restores a backup, or the newest in a folder of them, under a new epoch. Gives its `path`, and in
 * `unreadable` the reason if the replaced database's deletions and passwords could not be kept.
 */
export async function restoreBackup(path, dataDir, { replace = false } = {}) {
  const backup = await findBackup(path);
  const target = databaseFile(dataDir);
  const replaces = existsSync(target);
  if (replaces && !replace) {
    throw new OperatorError(`${dataDir} already has a database. Add --replace to overwrite it.`);
  }
  await prepareDataFolder(dataDir);
  refuseIfInUse(dataDir);

  let unreadable;
  await inStagingFolder(dataDir, async (staging) => {
    await stageBackup(backup, staging);
    const db = await openDatabase({ dataDir: staging });
    try {
      await startNewEpoch(db);
      if (replaces) unreadable = await carryOverAccounts({ dataDir }, db, staging);
    } finally {
      await db.destroy();
    }

    refuseIfInUse(dataDir);
    for (const old of [`${target}-wal`, `${target}-shm`, mediaFolder(dataDir)]) await remove(old);
    await rename(mediaFolder(staging), mediaFolder(dataDir));
    await rename(databaseFile(staging), target);
  });
  return { path: backup, unreadable };
}
