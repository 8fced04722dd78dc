import { InteractionManager } from 'react-native';

// A worker cannot start while the page's thread is busy. Once SQLite's has started, it opens the
// database while the page runs the app's modules.
const WORKER_HEAD_START_MS = 30;

// With no deadline, lists add rows in idle callbacks, which Chromium can withhold after a wheel scroll.
const LIST_WORK_MS = 8;

/** Metro fetches later scripts through this hook. The build names what they share in the page. */
function loadSharedScriptFirst() {
  const shared = document.querySelector('meta[name=shared-script]')?.content;
  // Expo installs the hook as it loads.
  require('expo');
  const load = globalThis.__loadBundleAsync;
  if (shared) globalThis.__loadBundleAsync = (path) => load(shared).then(() => load(path));
}

export function launch({ open, draw }) {
  // Libraries throw and catch errors as they load. Under the bundle's own top-level call, Chromium
  // may parse the whole bundle again to place one.
  queueMicrotask(() => {
    open();
    loadSharedScriptFirst();
    InteractionManager.setDeadline(LIST_WORK_MS);
    // Locks answer in order, so by this answer `open` has its lock, if free, and has made the worker.
    const drawSoon = () => setTimeout(draw, WORKER_HEAD_START_MS);
    Promise.resolve(navigator.locks?.query()).then(drawSoon, drawSoon);
  });
}
