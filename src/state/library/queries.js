import { notifyManager, QueryClient, useQuery } from '@tanstack/react-query';
import { useLibrary } from './library.js';

// The default timer would add a frame to every screen that opens.
notifyManager.setScheduler(queueMicrotask);

// Nothing is kept once its screen closes, so a screen never opens on an old figure.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: 0, retry: false, networkMode: 'always', refetchOnWindowFocus: false },
  },
});

const libraryQuery = (library, key, read, { follows, ...options } = {}) => ({
  queryKey: ['library', library?.ownerId, ...key],
  queryFn: () => read(library),
  enabled: library !== null,
  meta: { follows },
  ...options,
});

/**
 * Reads from the current library, and again whenever it changes. Answers and finished sessions are
 * frequent, so they refresh only the queries whose `follows` names `progress` or `sessions`.
 */
export const useLibraryQuery = (key, read, options) =>
  useQuery(libraryQuery(useLibrary(), key, read, options));

const UNTIL_DRAWN_MS = 5000;

/** Starts a query for a screen that is about to be drawn. */
export const readAhead = (library, key, read, options) =>
  queryClient.prefetchQuery(
    libraryQuery(library, key, read, { ...options, gcTime: UNTIL_DRAWN_MS }),
  );

const EVERYTHING = 'everything';

const outdated = new Set();
let isRefreshing = false;
let ownChangesShown = Promise.resolve();
const waitingForRefresh = [];

async function refreshOutdated() {
  isRefreshing = true;
  while (outdated.size > 0) {
    const topics = new Set(outdated);
    outdated.clear();
    const waiting = waitingForRefresh.splice(0);
    const filter = {
      queryKey: ['library'],
      predicate: ({ meta }) => [EVERYTHING, meta.follows].flat().some((each) => topics.has(each)),
    };
    // A first read that is under way may have begun before the change. It finishes all the same,
    // or a long download would keep a screen from ever opening.
    await queryClient.refetchQueries(
      { ...filter, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    await queryClient.invalidateQueries(filter);
    waiting.forEach((resolve) => resolve());
  }
  isRefreshing = false;
}

function refresh({ origin, topic = EVERYTHING }) {
  outdated.add(topic);
  if (origin === 'local')
    ownChangesShown = new Promise((resolve) => waitingForRefresh.push(resolve));
  if (!isRefreshing) refreshOutdated();
}

// Long enough for Results to go first.
const AFTER_SESSION_MS = 50;

let isSessionInFront = false;
let heldChange = null;

function showHeldChange() {
  if (heldChange) refresh(heldChange);
  heldChange = null;
}

// A download waits for the screens' reads, so they do not follow each of its pages.
const DOWNLOAD_SHOWN_EVERY_MS = 2000;

let downloadDueAt = 0;
let downloadTimer = null;

function showDownload() {
  downloadTimer = null;
  downloadDueAt = performance.now() + DOWNLOAD_SHOWN_EVERY_MS;
  refresh({ origin: 'sync' });
}

function showDownloadSoon() {
  downloadTimer ??= setTimeout(showDownload, Math.max(0, downloadDueAt - performance.now()));
}

/** Hears of each change to the library. Bursts of changes coalesce. */
export function refreshLibraryQueries(change) {
  const isAnswer = change.origin === 'local' && change.topic === 'progress';
  if (isSessionInFront && isAnswer) heldChange = change;
  else if (change.hasMorePages) showDownloadSoon();
  else refresh(change);
}

/** Spares the screens under a session its answers, until the function that it gives is called. */
export function holdAnswersBack() {
  isSessionInFront = true;
  return () => {
    isSessionInFront = false;
    setTimeout(showHeldChange, AFTER_SESSION_MS);
  };
}

/** Resolves once every open screen shows what the user has changed. It never waits for sync. */
export function whenOwnChangesShow() {
  showHeldChange();
  return ownChangesShown;
}
