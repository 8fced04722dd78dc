import { MINUTE } from '../rules/time.js';

/**
 * Runs `work` when asked, one run at a time, until `signal` aborts. A run that throws, or gives
 * `true` for "not finished", is repeated after a growing delay.
 */
export function createRetriedTask(work, { signal, delays }) {
  const { afterChange, firstRetry = 2000, longestRetry = 5 * MINUTE } = delays;
  let isWanted = false;
  let isDueSoon = false;
  let running = null;
  let timer = null;
  let setbacks = 0;
  signal.addEventListener('abort', () => clearTimeout(timer));

  async function runWhileWanted() {
    let setback = null;
    while (isWanted && !signal.aborted) {
      isWanted = false;
      setback = await work().catch((error) => error.code !== 'unauthorized' && error);
    }
    running = null;
    if (!setback) setbacks = 0;
    if (!setback || signal.aborted || isDueSoon) return;
    // The random part keeps devices from all coming back at once.
    const delay = Math.min(firstRetry * 2 ** setbacks++, longestRetry) * (0.5 + Math.random() / 2);
    timer = setTimeout(start, Math.max(delay, (setback.details?.retryAfterSeconds ?? 0) * 1000));
  }

  function start() {
    if (signal.aborted) return Promise.resolve();
    clearTimeout(timer);
    isDueSoon = false;
    isWanted = true;
    return (running ??= runWhileWanted());
  }

  return {
    /** Resolves when the run is over, however it went. */
    run() {
      setbacks = 0;
      return start();
    },

    /** One run serves a burst of changes. */
    runSoon() {
      if (isDueSoon) return;
      isDueSoon = true;
      clearTimeout(timer);
      timer = setTimeout(start, afterChange);
    },
    settled: () => running,
  };
}
