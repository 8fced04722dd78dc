import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

let locksTaken = 0;

/** Keeps the screen on while `active`. A refusal, as in battery saver, only lets it dim. */
export function useScreenAwake(active) {
  useEffect(() => {
    if (!active) return undefined;
    // A tag for each lock, since the release of one may land after the next was taken.
    const tag = `screen-${(locksTaken += 1)}`;
    const taken = activateKeepAwakeAsync(tag);
    taken.catch(() => {});
    return () => {
      taken.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
  }, [active]);
}
