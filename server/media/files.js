import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '../../src/rules/Refusal.js';
import { withUser } from '../accounts/withUser.js';
import { userMediaFolder } from '../dataFolder.js';

const REMOVALS_PER_LOCK = 200;

export const namesIn = (folder) =>
  readdir(folder).catch((error) => (error.code === 'ENOENT' ? [] : Promise.reject(error)));

/** One account's files. Every change holds the account's lock, since API processes share the folder. */
export function accountFiles(db, { dataDir, mediaQuotaBytes }, userId) {
  const folder = userMediaFolder(dataDir, userId);
  const rows = (on) => on.selectFrom('mediaFiles').where('userId', '=', userId);

  /** The ids that the account's items use, or those of `among` that they do. */
  async function readUsedIds(on, among) {
    const items = await on
      .selectFrom('items')
      .select('mediaId')
      .where('userId', '=', userId)
      .where('mediaId', 'is not', null)
      .$if(Boolean(among), (query) => query.where('mediaId', 'in', among))
      .execute();
    return new Set(items.map((item) => item.mediaId));
  }

  /** Refuses a file that no item uses, or that there is no room for. */
  async function checkRoom({ id, bytes }, on = db) {
    if ((await readUsedIds(on, [id])).size === 0) throw new Refusal('mediaUnused');
    const { total } = await rows(on)
      .where('id', '!=', id)
      .select((eb) => eb.fn.sum('bytes').as('total'))
      .executeTakeFirst();
    if (Number(total) + bytes > mediaQuotaBytes) throw new Refusal('mediaQuota');
  }

  const removeUnlessUsed = (ids) =>
    withUser(db, userId, async (trx) => {
      const used = await readUsedIds(trx, ids);
      const unused = ids.filter((id) => !used.has(id));
      if (unused.length === 0) return;
      await trx
        .deleteFrom('mediaFiles')
        .where('userId', '=', userId)
        .where('id', 'in', unused)
        .execute();
      await Promise.all(unused.map((id) => rm(join(folder, id), { force: true })));
    });

  return {
    folder,
    checkRoom,

    find: (ids) => rows(db).select(['id', 'mimeType', 'bytes']).where('id', 'in', ids).execute(),

    /** Moves a finished upload into place. */
    keep: (path, file) =>
      withUser(db, userId, async (trx) => {
        await checkRoom(file, trx);
        await mkdir(folder, { recursive: true });
        await rename(path, join(folder, file.id));
        await trx
          .insertInto('mediaFiles')
          .values({ userId, ...file })
          .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(file))
          .execute();
      }),

    /**
     * Removes what no item uses, and says which files are missing. After a crash or a restore, rows
     * and folder can disagree, so a file counts as held only when both have it.
     */
    async reconcile() {
      const recorded = await rows(db).select(['id', 'bytes']).execute();
      const names = new Set(await namesIn(folder));
      const used = await readUsedIds(db);

      const known = new Set([...names, ...recorded.map((file) => file.id)]);
      const unused = [...known].filter((id) => !used.has(id));
      for (let start = 0; start < unused.length; start += REMOVALS_PER_LOCK) {
        await removeUnlessUsed(unused.slice(start, start + REMOVALS_PER_LOCK));
      }

      const held = recorded.filter(({ id }) => used.has(id) && names.has(id));
      held.forEach(({ id }) => used.delete(id));
      const heldBytes = held.reduce((sum, file) => sum + file.bytes, 0);
      return { missing: [...used], freeBytes: Math.max(0, mediaQuotaBytes - heldBytes) };
    },
  };
}
