import { retryDelay } from './retryDelay.js';

/**
 * Runs `work` when asked, one run at a time, until `signal` aborts. A run that throws, or gives
 * `true` for "not finished", is repeated after a growing delay.
 */
export function createRetriedTask(work, { signal, delays }) {
  let isWanted = false;
  let running = null;
  let timer = null;
  let setbacks = 0;
  signal.addEventListener('abort', () => clearTimeout(timer));

  async function runWhileWanted() {
    let mustRepeat = false;
    while (isWanted && !signal.aborted) {
      isWanted = false;
      mustRepeat = await work().catch((error) => error.code !== 'unauthorized');
    }
    running = null;
    if (!mustRepeat || signal.aborted) return;
    timer = setTimeout(start, retryDelay(delays, setbacks++));
  }

  function start() {
    if (signal.aborted) return Promise.resolve();
    clearTimeout(timer);
    isWanted = true;
    running ??= runWhileWanted();
    return running;
  }

  return {
    /** Resolves when the run is over, however it went. */
    run() {
      setbacks = 0;
      return start();
    },
    settled: () => running,
  };
}
