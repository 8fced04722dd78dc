import { collectionRepository } from './collections.js';
import { courseRepository } from './courses.js';
import { itemRepository } from './items.js';
import { adoptLibrary } from './owners.js';
import { preferenceRepository } from './preferences.js';
import { progressRepository } from './progress.js';
import { sessionRepository } from './sessions.js';
import { shownRepository } from './shown.js';
import { statsRepository } from './stats.js';
import { studyRepository } from './study.js';
import { syncRepository } from './sync.js';
import { wholeRowRepository } from './wholeRows.js';

export const GUEST = 'guest';

/** Opens the repositories for one owner, so that no query can reach another's rows. */
export async function openLibrary(database, ownerId, { now, newId }) {
  const position = await database.read((sql) =>
    sql.first('SELECT clock_offset FROM sync_positions WHERE owner_id = ?', [ownerId]),
  );
  const listeners = new Set();
  const clock = {
    /** How far the server's clock is ahead of this device's. Sync keeps it up to date. */
    offset: position?.clock_offset ?? 0,
    device: now,
    corrected: () => now() + clock.offset,
    /** The stamp of a change to something that was last stamped `previous`. */
    stampAfter: (previous) => Math.max(clock.corrected(), (previous ?? 0) + 1),
  };
  const scope = {
    ownerId,
    clock,
    newId,
    editedState: ownerId === GUEST ? 'local' : 'pending',
    read: database.read,
    whenIdle: database.whenIdle,

    /** One transaction. Listeners get `change` once it is committed; a `topic` narrows what changed. */
    async write(work, change = { origin: 'local' }) {
      const result = await database.write(work);
      listeners.forEach((listener) => listener(change));
      return result;
    },
  };
  return {
    ownerId,
    clock,
    adopt: (fromId = GUEST) => adoptLibrary(scope, fromId),
    collections: collectionRepository(scope),
    courses: courseRepository(scope),
    items: itemRepository(scope),
    preferences: preferenceRepository(scope),
    progress: progressRepository(scope),
    rows: wholeRowRepository(scope),
    sessions: sessionRepository(scope),
    shown: shownRepository(scope),
    stats: statsRepository(scope),
    study: studyRepository(scope),
    sync: syncRepository(scope),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
