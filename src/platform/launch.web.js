// A worker cannot start while the page's thread is busy. Once SQLite's has started, it opens the
// database while the page runs the app's modules.
const WORKER_HEAD_START_MS = 30;

export function launch({ open, draw }) {
  // Libraries throw and catch errors as they load. Under the bundle's own top-level call, Chromium
  // may parse the whole bundle again to place one.
  queueMicrotask(() => {
    open();
    setTimeout(draw, WORKER_HEAD_START_MS);
  });
}
