import { extensionOf } from '../rules/media.js';

const OF_OWNER = 'INDEXED BY items_by_media WHERE items.owner_id = $owner AND media_id IS NOT NULL';
const PENDING = "WHERE owner_id = $owner AND sync_state = 'pending'";

/**
 * The device's media. `files` keeps the bytes under names made here, and rows say whose each file
 * is, so handing a library to another owner moves no file.
 */
export function createMediaStore({ database, files, newId }) {
  const { read, write } = database;
  const holds = new Set();
  const namesBeingWritten = new Set();
  const listeners = new Set();
  const tell = (event) => listeners.forEach((listener) => listener(event));
  const heldIds = () => [...holds].map((hold) => hold.id);

  const readNames = async () =>
    (await read((sql) => sql.all('SELECT name FROM media_files'))).map((row) => row.name);

  /** Removes files that have no row and rows that have no file, as a crash can leave them. */
  async function sweep() {
    // In this order, a file that is added meanwhile is never taken for either.
    const expected = await readNames();
    const present = new Set(await files.list());
    const unfinished = [...namesBeingWritten];
    const kept = new Set([...unfinished, ...(await readNames())]);

    await files.remove([...present].filter((name) => !kept.has(name)));
    const lost = expected.filter((name) => !present.has(name));
    if (lost.length === 0) return;
    await write((sql) =>
      sql.run('DELETE FROM media_files WHERE name IN (SELECT value FROM json_each(?))', [
        JSON.stringify(lost),
      ]),
    );
  }

  /** The row comes after the file is whole, so a file that has a row can always be shown. */
  async function add(ownerId, { id, mimeType, bytes }, writeFile) {
    const name = `${newId()}.${extensionOf(mimeType)}`;
    namesBeingWritten.add(name);
    try {
      await writeFile(name);
      await write((sql) =>
        sql.run('INSERT OR REPLACE INTO media_files VALUES (?, ?, ?, ?)', [
          ownerId,
          id,
          name,
          bytes,
        ]),
      );
    } catch (error) {
      await files.remove([name]);
      throw error;
    } finally {
      namesBeingWritten.delete(name);
    }
    tell({ kind: 'added', id });
  }

  const openFor = (ownerId) => ({
    add: (file, writeFile) => add(ownerId, file, writeFile),

    /** Those of `ids` that are on this device, as `{ id, name, bytes }`, smallest first. */
    find: (ids) =>
      read((sql) =>
        sql.all(
          `SELECT id, name, bytes FROM media_files
          WHERE owner_id = ? AND id IN (SELECT value FROM json_each(?)) ORDER BY bytes`,
          [ownerId, JSON.stringify(ids)],
        ),
      ),

    /** The ids that items use and this device has no file for. */
    async listAbsent() {
      const text = `SELECT DISTINCT media_id AS id FROM items ${OF_OWNER}
        AND media_id NOT IN (SELECT id FROM media_files WHERE owner_id = $owner)`;
      return (await read((sql) => sql.all(text, { $owner: ownerId }))).map((row) => row.id);
    },

    /**
     * `used` changes whenever the files that items use do, and `shared` whenever those of the
     * server's items may have. Both are null while there are no such items. `isSettled` says
     * that no change to an item or a collection waits to be pushed.
     */
    readMarks: () =>
      read((sql) =>
        sql.first(
          `SELECT group_concat(media_id) AS used,
            group_concat(media_id || updated_at) FILTER (WHERE sync_state = 'synced') AS shared,
            NOT EXISTS (SELECT 1 FROM items ${PENDING} UNION ALL SELECT 1 FROM collections ${PENDING})
              AS isSettled
          FROM items ${OF_OWNER}`,
          { $owner: ownerId },
        ),
      ),

    async removeUnused() {
      const removed = await write((sql) =>
        sql.all(
          `DELETE FROM media_files WHERE owner_id = $owner
            AND id NOT IN (SELECT media_id FROM items ${OF_OWNER})
            AND id NOT IN (SELECT value FROM json_each($held))
          RETURNING name`,
          { $owner: ownerId, $held: JSON.stringify(heldIds()) },
        ),
      );
      await files.remove(removed.map((row) => row.name));
    },

    async erase() {
      await write((sql) => sql.run('DELETE FROM media_files WHERE owner_id = ?', [ownerId]));
      await sweep();
    },
  });

  return {
    openFor,
    sweep,
    heldIds,

    /** Keeps a file that is on screen, saved or not, until the function that it gives is called. */
    hold(id) {
      const hold = { id };
      holds.add(hold);
      return () => {
        if (holds.delete(hold)) tell({ kind: 'released', id });
      };
    },

    /** The listener hears `{ kind, id }`, where `kind` is `added` or `released`. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
