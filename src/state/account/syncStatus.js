import { useEffect, useState } from 'react';
import { syncStanding } from '../../rules/sync/standing.js';
import { MINUTE } from '../../rules/time.js';
import { useCollections } from '../library/collections.js';
import { useMediaStatus } from '../media/mediaStore.js';
import { changeSettings, useSettings } from '../ui/settings.js';
import { useSync } from './connection.js';

/** How sync stands, in a word of rules/sync/standing.js. It goes stale as the minutes pass. */
export function useStanding() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  const media = useMediaStatus();
  // Timers stop in the background, so a sync may be later than the last tick.
  return useSync((rows) => syncStanding({ rows, media }, Math.max(now, rows.syncedAt)));
}

/** The collection that has recovered items of which the learner has not been told, if any. */
export function useNewlyRecovered() {
  const seen = useSettings((settings) => settings.seenRecovered);
  const collection = useCollections().data?.find(
    ({ id, recoveredCount, figures }) => figures.itemCount > 0 && recoveredCount > (seen[id] ?? 0),
  );
  const acknowledge = () =>
    changeSettings({ seenRecovered: { ...seen, [collection.id]: collection.recoveredCount } });
  return { collection, acknowledge };
}
