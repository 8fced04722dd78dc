import { constants } from 'node:fs';
import { access, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from './OperatorError.js';

export const databaseFile = (dataDir) => join(dataDir, 'study.db');

/** For messages. PostgreSQL's address is not repeated, because it may hold a password. */
export const describeDatabase = ({ dataDir, databaseUrl }) =>
  `the database ${databaseUrl ? 'that DATABASE_URL names' : databaseFile(dataDir)}`;

export const mediaFolder = (dataDir) => join(dataDir, 'media');

/** Every file of an account lives here, which is how deletion and backups find it. */
export const userMediaFolder = (dataDir, userId) => join(mediaFolder(dataDir), userId);

export async function prepareDataFolder(dataDir) {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (cause) {
    throw new OperatorError(
      `Cannot write to the data folder ${dataDir} (${cause.code}). Choose another with --data.`,
      { cause },
    );
  }
}
