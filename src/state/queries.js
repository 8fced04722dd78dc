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

/** Reads from the current library, and again whenever it changes. */
export function useLibraryQuery(key, read, options) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', library?.ownerId, ...key],
    queryFn: () => read(library),
    enabled: library !== null,
    ...options,
  });
}

let running = null;
let isOutdated = false;

/** Resolves once every open screen shows the library as it is now. Bursts of changes coalesce. */
export function refreshLibraryQueries() {
  isOutdated = true;
  running ??= (async () => {
    while (isOutdated) {
      isOutdated = false;
      await queryClient.invalidateQueries({ queryKey: ['library'] });
    }
    running = null;
  })();
  return running;
}

export const libraryQueriesSettled = () => running ?? Promise.resolve();
