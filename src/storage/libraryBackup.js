import { createBackup, openBackup, requireBackupRoom } from '../rules/backup/backupFile.js';
import { mimeTypeOfName } from '../rules/media.js';
import { Refusal } from '../rules/Refusal.js';
import { SYNC_FIELDS } from '../rules/sync/syncRows.js';
import { withNewMedia } from './withNewMedia.js';

// A `device` is a `library`, the media `store` and its `files`. `onStep(shareDone)` is awaited now
// and then, and may throw to stop.

const MEDIA_ID = SYNC_FIELDS.items.indexOf('mediaId');

/** Writes a backup through `write(bytes)`. Gives what the device had yet to fetch, and so left out. */
export async function backUpLibrary({ library, store, files }, write, onStep) {
  const backup = await createBackup(write);
  const mediaIds = new Set();
  await library.rows.readAll(async (kind, rows, share) => {
    if (kind === 'items') rows.forEach((row) => row[MEDIA_ID] && mediaIds.add(row[MEDIA_ID]));
    await backup.addPage(kind, rows);
    await onStep(share / 2);
  });

  const held = await store.openFor(library.ownerId).find([...mediaIds]);
  requireBackupRoom({ fileBytes: held.reduce((sum, { bytes }) => sum + bytes, 0) });
  for (const [index, { id, name }] of held.entries()) {
    await backup.addMedia({ id, mimeType: mimeTypeOfName(name) }, await files.read(name));
    await onStep((1 + (index + 1) / held.length) / 2);
  }
  await backup.finish(library.clock.corrected());
  return { absentMedia: mediaIds.size - held.length, isPartial: await library.sync.isPartial() };
}

/**
 * Reads a backup without changing anything. Gives what it holds, the `offers` of what has been
 * deleted since, and `restore(wanted, onStep)`, which takes the ids of the offers to bring back
 * and saves all or nothing.
 */
export async function prepareRestore(device, file, onStep) {
  const { library, store } = device;
  // It cannot yet tell what the account has deleted.
  if (await library.sync.isPartial()) throw new Refusal('restoreTooEarly');
  const backup = await openBackup(file, onStep);
  const { offers, mediaIds } = await library.rows.survey(backup, onStep);

  async function restore(wanted, onRestoreStep) {
    // A file that the system has lost must not count as present.
    await store.sweep();
    const taken = offers.filter(({ id }) => wanted.includes(id));
    const lacking = new Set([...mediaIds, ...taken.flatMap((offer) => offer.mediaIds)]);
    for (const { id } of await store.openFor(library.ownerId).find([...lacking]))
      lacking.delete(id);
    const media = backup.media.filter(({ id }) => lacking.has(id));
    const { changed, leftOut } = await withNewMedia(
      device,
      media,
      (share) => onRestoreStep(share / 2),
      () =>
        library.rows.restore(backup, { wanted, onStep: (share) => onRestoreStep((1 + share) / 2) }),
    );
    return { changed: changed + media.length, leftOut };
  }

  const [collections, items, answers] = ['collections', 'items', 'answers'].map((kind) =>
    backup.count(kind),
  );
  const counts = { collections, items, answers, media: backup.media.length };
  return { madeAt: backup.madeAt, counts, offers, restore };
}
