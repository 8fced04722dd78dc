import { Option } from 'commander';
import { readSettings } from '../../server/settings.js';

export const dataOption = () =>
  new Option(
    '--data <dir>',
    "the data folder (default: FLASHCARD_DATA, or the user's data folder)",
  );

/** Runs `work` on the database that `serve` would open with the same options. */
export async function withDatabase(options, work) {
  const { openDatabase } = await import('../../server/database/openDatabase.js');
  const db = await openDatabase(readSettings(options));
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
