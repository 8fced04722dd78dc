import { useEffect } from 'react';
import { AppState } from 'react-native';
import { learnerDay } from '../../rules/study/day.js';
import { MINUTE } from '../../rules/time.js';
import { useLibrary } from '../library/library.js';
import { queryClient, refreshLibraryQueries } from '../library/queries.js';

function watchForNewDay({ clock }) {
  let dayEnd = learnerDay(clock.corrected()).end;
  let timer;

  function check() {
    const now = clock.corrected();
    const { end } = learnerDay(now);
    const hasTurned = end !== dayEnd;
    dayEnd = end;
    if (hasTurned) refreshLibraryQueries({ origin: 'clock' });
    clearTimeout(timer);
    // A timer stands still while a computer sleeps, and knows nothing of a clock being set.
    timer = setTimeout(check, Math.min(end - now, MINUTE));
  }

  check();
  const onReturn = AppState.addEventListener('change', check);
  // A screen that opens reads the new day, and those under it must not be left in the old one.
  const stopWatching = queryClient
    .getQueryCache()
    .subscribe(({ type }) => type === 'added' && check());
  return () => {
    clearTimeout(timer);
    onReturn.remove();
    stopWatching();
  };
}

/** Due counts change without a write only when the day turns. The app calls this once, at its root. */
export function useNewDay() {
  const library = useLibrary();
  useEffect(() => (library ? watchForNewDay(library) : undefined), [library]);
}
