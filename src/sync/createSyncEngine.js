import { createStore } from 'zustand/vanilla';
import { Refusal } from '../rules/Refusal.js';
import { BEFORE_SYNC } from '../rules/sync/standing.js';
import { GUEST } from '../storage/library.js';
import { fetchMissingCourses, refreshCourses } from './courses.js';
import { createRetriedTask } from './createRetriedTask.js';
import { submitSessions, syncLibrary } from './syncLibrary.js';

const DELAYS = { afterChange: 1000, untilStale: 30_000 };

/**
 * Keeps one library in step with the server, one round at a time, from now until `stop()`. A guest's
 * engine only keeps the courses up to date.
 */
export function createSyncEngine({ library, api, recoveredTitle, delays = DELAYS }) {
  const { ownerId } = library;
  const store = createStore(() => BEFORE_SYNC);
  const stopping = new AbortController();
  const { signal } = stopping;
  const holds = new Set();
  const withheld = new Set();
  // Whether the server may have rows that this device lacks. A hold lets those come, so that a
  // session soon has the boxes that another device has earned.
  let isBehind = false;
  const mayContinue = () => !signal.aborted && holds.size === 0;
  const mayExchange = () => mayContinue() || (isBehind && !signal.aborted);
  const publish = (state) => signal.aborted || store.setState(state);
  const onProgress = (progress) => publish({ progress });
  function onReply({ waiting, entitlements = 0 }) {
    isBehind = waiting.rows > 0;
    publish({ entitlements });
  }
  const context = { library, api, recoveredTitle, signal, mayContinue, onProgress, onReply };
  const courseOptions = { signal, mayWrite: mayContinue, withheld };

  // Whether a round must follow once nothing holds it back.
  let isOwed = false;
  // A thorough round also looks for new course versions, and tries refused things again.
  let thorough = false;
  let lastRoundAt = 0;

  async function transfer(isThorough) {
    publish({ status: 'syncing', hasNewChanges: false });
    const queue = await library.sync.standing();
    publish(queue);
    if (ownerId !== GUEST) {
      if (isThorough && queue.refusedCount > 0 && mayContinue()) await library.sync.retryRefused();
      await syncLibrary({ ...context, mayContinue: mayExchange });
      await submitSessions(context);
      if (mayContinue()) await library.sync.noteSynced();
    }
    if (isThorough) await refreshCourses(library, api, courseOptions);
    else await fetchMissingCourses(library, api, courseOptions);
  }

  async function round() {
    isOwed = !mayExchange();
    if (isOwed) return;
    const isThorough = thorough;
    thorough = false;
    const failure = await transfer(isThorough).catch((thrown) => thrown);
    const error = failure ? (failure instanceof Refusal ? failure.code : 'unexpected') : null;
    lastRoundAt = library.clock.device();
    if (error || !mayContinue()) thorough ||= isThorough;
    isOwed ||= !mayContinue();
    const status = error ? (error === 'offline' ? 'offline' : 'failed') : 'idle';
    // If the database is what failed, the last figures stand.
    const queue = await library.sync.standing().catch(() => {});
    publish({ ...queue, status, error, progress: null });
    if (failure) throw failure;
  }

  const rounds = createRetriedTask(round, { signal, delays });

  const unsubscribe = library.subscribe(({ origin }) => {
    if (origin === 'sync' || ownerId === GUEST) return;
    isOwed = true;
    if (!store.getState().hasNewChanges) publish({ hasNewChanges: true });
    rounds.runSoon();
  });

  /** Resolves once the round is over. A failure shows in the store. */
  function syncNow() {
    thorough = isBehind = true;
    return rounds.run();
  }

  /** Asks what other devices have done, unless it has just heard. */
  function freshen() {
    const isFresh = Math.abs(library.clock.device() - lastRoundAt) < delays.untilStale;
    if (ownerId === GUEST || isFresh || rounds.settled() || !mayContinue()) return;
    isBehind = true;
    rounds.run();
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
      return () => void (holds.delete(token) && isOwed && rounds.run());
    },

    /** Drops any reply still on its way. Resolves when the engine is done with the database. */
    async stop() {
      stopping.abort();
      unsubscribe();
      await rounds.settled();
    },
  };
}
