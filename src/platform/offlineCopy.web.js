const { serviceWorker } = navigator;

// Long enough for the first screen to be drawn before the worker asks for anything.
const FIRST_SCREEN_MS = 500;

/** Stores the app for use with no network, and fetches any newer version for a later start. */
export function keepOfflineCopy() {
  if (__DEV__) return;
  // A browser may refuse, as some do in a private window. The app then needs the network to open.
  setTimeout(() => serviceWorker?.register('/service-worker.js').catch(() => {}), FIRST_SCREEN_MS);
}

/**
 * Reloads into a version that an earlier visit fetched, and then never resolves. Call it only
 * while starting, with the database's lock held: nothing is on screen yet to be interrupted.
 */
export async function adoptUpdate() {
  if (!serviceWorker?.controller) return;
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (!waiting) return;
  // A tab that is waiting for the database runs the old version, and still needs its files.
  if ((await navigator.locks.query()).pending.length > 0) return;
  await new Promise(() => {
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  });
}
