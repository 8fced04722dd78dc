import { createStore } from 'zustand/vanilla';
import { NO_TRANSFERS } from '../rules/sync/standing.js';
import { createRetriedTask } from './createRetriedTask.js';
import { downloadAbsent, uploadMissing } from './mediaTransfers.js';

const DELAYS = { afterChange: 300 };

/**
 * Removes a library's unused files and, given an `api`, sends and fetches the rest, from now until
 * `stop()`. It only follows what row sync has done, so rows never wait for a file.
 */
export function createMediaUpkeep({ library, store, api, syncStore, delays = DELAYS }) {
  const media = store.openFor(library.ownerId);
  const status = createStore(() => NO_TRANSFERS);
  const stopping = new AbortController();
  const { signal } = stopping;
  const context = { media, api, signal, status, heldIds: store.heldIds };
  const task = (work) => createRetriedTask(work, { signal, delays });

  const uploads = task(async () => api && uploadMissing(context));
  const downloads = task(async () => api && downloadAbsent(context));

  let marks = { used: null, shared: null };
  let hasSwept = false;
  let mayHaveUnused = true;
  let isWoken = false;

  const checks = task(async () => {
    if (!hasSwept) await store.sweep();
    hasSwept = true;
    const { used, shared, isSettled } = await media.readMarks();
    const before = marks;
    // The server frees a file's room only once it has heard of the deletion.
    marks = { used, shared: isSettled ? shared : before.shared };
    if (marks.shared !== before.shared || (isWoken && marks.shared)) uploads.run();
    if (marks.used !== before.used || isWoken) downloads.run();
    isWoken = false;
    if (marks.used === before.used && !mayHaveUnused) return;
    mayHaveUnused = false;
    await media.removeUnused().catch((error) => {
      mayHaveUnused = true;
      throw error;
    });
  });

  const settled = () => Promise.all([checks, uploads, downloads].map((each) => each.settled()));

  /** Tries at once whatever is waiting. Resolves when that try is over, however it went. */
  function wake() {
    isWoken = true;
    return checks.run().then(settled);
  }

  let wasCutOff = false;
  const subscriptions = [
    library.subscribe(({ origin, topic }) => {
      if (topic === 'restart') marks.shared = null;
      // A local change with a topic, such as an answer, never touches media.
      if (origin === 'sync' || !topic) checks.runSoon();
    }),
    store.subscribe(({ kind }) => {
      if (kind !== 'released') return;
      mayHaveUnused = true;
      checks.runSoon();
    }),
    syncStore?.subscribe(({ status: rows }) => {
      if (rows === 'idle' && wasCutOff) wake();
      if (rows !== 'syncing') wasCutOff = rows !== 'idle';
    }),
  ];
  checks.run();

  return {
    status,
    wake,

    /** Ends any transfer. Resolves when the upkeep is done with the database and the files. */
    async stop() {
      stopping.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe?.());
      await settled();
    },
  };
}
