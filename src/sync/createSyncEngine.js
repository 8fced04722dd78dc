import { createStore } from 'zustand/vanilla';
import { Refusal } from '../rules/Refusal.js';
import { MINUTE } from '../rules/time.js';
import { GUEST } from '../storage/library.js';
import { countPending, countRefused, listRefused, requeueRefused } from '../storage/syncQueue.js';
import { fetchMissingCourses, refreshCourses } from './courses.js';
import { FROM_SYNC } from './exchanges.js';
import { retryDelay } from './retryDelay.js';
import { submitSessions, syncLibrary } from './syncLibrary.js';

const DELAYS = {
  afterChange: 1000,
  untilStale: 30_000,
  firstRetry: 2000,
  longestRetry: 5 * MINUTE,
};

/**
 * Keeps one library in step with the server, one round at a time, from now until `stop()`. A guest's
 * engine only keeps the courses up to date.
 */
export function createSyncEngine({ library, api, recoveredTitle, delays = DELAYS }) {
  const { scope, ownerId } = library;
  const store = createStore(() => ({
    status: 'idle',
    error: null,
    pending: 0,
    progress: null,
    refused: [],
    refusedCount: 0,
  }));
  const stopping = new AbortController();
  const { signal } = stopping;
  const holds = new Set();
  const withheld = new Set();
  // Whether the server may have rows that this device lacks. A hold lets those come, because an
  // answer that moved an outdated box would overwrite what another device has earned.
  let isBehind = false;
  const mayContinue = () => !signal.aborted && holds.size === 0;
  const mayExchange = () => mayContinue() || (isBehind && !signal.aborted);
  const publish = (state) => signal.aborted || store.setState(state);
  const onProgress = (progress) => publish({ progress });
  const onReply = ({ cursor, latest }) => (isBehind = cursor < latest);
  const context = { library, api, recoveredTitle, signal, mayContinue, onProgress, onReply };
  const courseOptions = { signal, mayWrite: mayContinue, withheld };

  let wanted = false;
  // A thorough round also looks for new course versions, and tries refused things again.
  let thorough = false;
  let running = null;
  let timer = null;
  let changeWaits = false;
  let failures = 0;
  let lastRoundAt = 0;

  const readQueue = () =>
    scope.read(async (sql) => ({
      pending: await countPending(sql, ownerId),
      refused: await listRefused(sql, ownerId),
      refusedCount: await countRefused(sql, ownerId),
    }));

  async function transfer(isThorough) {
    const queue = await readQueue();
    publish({ ...queue, status: 'syncing' });
    if (ownerId !== GUEST) {
      if (isThorough && queue.refusedCount > 0 && mayContinue()) {
        await scope.write((sql) => requeueRefused(sql, ownerId), FROM_SYNC);
      }
      await syncLibrary({ ...context, mayContinue: mayExchange });
      await submitSessions(context);
    }
    if (isThorough) await refreshCourses(library, api, courseOptions);
    else await fetchMissingCourses(library, api, courseOptions);
  }

  function retryLater({ code, details }) {
    if (code === 'unauthorized' || signal.aborted || changeWaits) return;
    const delay = retryDelay(delays, failures);
    timer = setTimeout(start, Math.max(delay, (details?.retryAfterSeconds ?? 0) * 1000));
  }

  async function round() {
    const isThorough = thorough;
    wanted = thorough = changeWaits = false;
    clearTimeout(timer);
    let error = null;
    try {
      await transfer(isThorough);
      failures = 0;
    } catch (failure) {
      error = failure instanceof Refusal ? failure.code : 'unexpected';
      retryLater(failure);
      failures += 1;
    }
    lastRoundAt = library.clock.device();
    if (error || !mayContinue()) thorough ||= isThorough;
    if (!mayContinue()) wanted = true;
    const status = error ? (error === 'offline' ? 'offline' : 'failed') : 'idle';
    // If the database is what failed, the last figures stand.
    const queue = await readQueue().catch(() => {});
    publish({ ...queue, status, error, progress: null });
  }

  async function runRounds() {
    do await round();
    while (wanted && mayContinue());
    running = null;
  }

  function start() {
    wanted = true;
    if (mayExchange()) running ??= runRounds();
    return running ?? Promise.resolve();
  }

  const unsubscribe = library.subscribe(({ origin }) => {
    if (origin === FROM_SYNC.origin || ownerId === GUEST || changeWaits) return;
    changeWaits = true;
    clearTimeout(timer);
    timer = setTimeout(start, delays.afterChange);
  });

  /** Resolves once the round is over, or at once while held. A failure shows in the store. */
  function syncNow() {
    thorough = isBehind = true;
    failures = 0;
    return start();
  }

  /** Asks what other devices have done, unless it has just heard. */
  function freshen() {
    const isFresh = Math.abs(library.clock.device() - lastRoundAt) < delays.untilStale;
    if (ownerId === GUEST || isFresh || running || !mayContinue()) return;
    isBehind = true;
    start();
  }

  syncNow();

  return {
    store,
    syncNow,
    freshen,

    /** Catches up, and then sends and changes nothing until the function that it gives is called. */
    hold() {
      freshen();
      const token = {};
      holds.add(token);
      return () => {
        if (holds.delete(token) && (wanted || changeWaits)) start();
      };
    },

    /** Drops any reply still on its way. Resolves when the engine is done with the database. */
    async stop() {
      stopping.abort();
      clearTimeout(timer);
      unsubscribe();
      await running;
    },
  };
}
