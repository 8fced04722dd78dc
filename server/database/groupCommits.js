import { setImmediate as nextTurn } from 'node:timers/promises';
import { createLock } from './lock.js';

const LONGEST_GATHERING_MS = 20;

/**
 * Lets transactions that arrive together share one commit, and so one wait for the disk. Each runs
 * alone, as a savepoint in the group's transaction, and its `commit` resolves with the group's.
 */
export function groupCommits({ database, execute }) {
  const lock = createLock();
  let group = null;

  function failGroup(error) {
    if (database.inTransaction) execute('ROLLBACK');
    group.reject(error);
    group = null;
  }

  function commitGroup() {
    try {
      execute('COMMIT');
      group.resolve();
      group = null;
    } catch (error) {
      failGroup(error);
    }
  }

  /** Waits only while transactions keep joining, so that a lone one is committed at once. */
  async function gather(own) {
    const deadline = performance.now() + LONGEST_GATHERING_MS;
    for (let size = -1; size < own.size && performance.now() < deadline;) {
      size = own.size;
      await nextTurn();
      await nextTurn();
    }
    await lock.run(() => group === own && commitGroup());
  }

  function openGroup() {
    // Taking the write lock later would fail at once if the command line had written in between.
    execute('BEGIN IMMEDIATE');
    group = { size: 0 };
    group.committed = new Promise((resolve, reject) => Object.assign(group, { resolve, reject }));
    // Every member may have rolled back by then.
    group.committed.catch(() => {});
    gather(group);
  }

  function join(release) {
    if (!group) openGroup();
    const own = group;
    own.size += 1;
    let isOpen = true;

    function executeInside(text, values) {
      if (group !== own) throw new Error('An earlier failure rolled this transaction back.');
      try {
        return execute(text, values);
      } catch (error) {
        // After some failures, such as a full disk, SQLite rolls back the whole group.
        if (!database.inTransaction) failGroup(error);
        throw error;
      }
    }

    function end(...statements) {
      if (!isOpen) return;
      isOpen = false;
      try {
        if (group === own) statements.forEach((text) => execute(text));
      } catch (error) {
        failGroup(error);
      } finally {
        release();
      }
    }

    executeInside('SAVEPOINT member');
    return {
      execute: executeInside,
      rollback: () => end('ROLLBACK TO member', 'RELEASE member'),
      commit() {
        end('RELEASE member');
        return own.committed;
      },
    };
  }

  return {
    async begin() {
      const release = await lock.acquire();
      try {
        return join(release);
      } catch (error) {
        release();
        throw error;
      }
    },

    /** Runs `work` with no transaction open. */
    betweenGroups: (work) =>
      lock.run(() => {
        if (group) commitGroup();
        return work();
      }),
  };
}
