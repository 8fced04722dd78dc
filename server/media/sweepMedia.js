import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '../../src/rules/time.js';
import { mediaFolder } from '../dataFolder.js';
import { accountFiles, namesIn } from './files.js';
import { uploadsFolder } from './receiveUpload.js';

// Far longer than a request may last, so another process's running upload is never taken.
const ABANDONED_AFTER = HOUR;

/** Removes what a killed process or a device that never came back has left behind. */
export async function sweepMedia(db, settings, { now, signal }) {
  const uploads = uploadsFolder(settings.dataDir);
  for (const name of await namesIn(uploads)) {
    const path = join(uploads, name);
    const file = await stat(path).catch(() => null);
    if (file && file.mtimeMs < now - ABANDONED_AFTER) await rm(path, { force: true });
  }

  for (const id of await namesIn(mediaFolder(settings.dataDir))) {
    if (signal?.aborted) return;
    // A folder of no account is left alone: the server may have been given the wrong database.
    const user = await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst();
    if (user) await accountFiles(db, settings, id).reconcile();
  }
}
