import { MODES, needsOptions } from '../../rules/study/modes.js';
import { OPTION_COUNT } from '../../rules/study/options.js';
import { awaitsItems } from '../../rules/sync/syncRows.js';
import { useGuardedNavigate } from '../plans/access.js';
import { useLocks } from '../plans/plan.js';
import { useDealAhead } from '../study/dealing.js';
import { useStartStudy } from '../study/study.js';
import { toStudyParams } from '../../rules/study/studyRequest.js';
import { useSettings } from '../ui/settings.js';
import { useCanFormOptions } from './collections.js';

/** Not one of the graded modes, but it is started like one. */
export const LISTEN = 'listen';

/** The ways into a session on a collection, with the learner's study options. */
export function useModeStarts(collection) {
  const { id: collectionId, figures, reverse, byEar } = collection;
  const lockOn = useLocks();
  const length = useSettings((settings) => settings.sessionLength);
  const canFormOptions = useCanFormOptions(collectionId, reverse);
  const study = useStartStudy();
  const open = useGuardedNavigate();
  const readLock = lockOn({ action: 'read', collection });

  function obstacleTo(mode) {
    // Where only the plan keeps the items away, the lock is what to show.
    if (awaitsItems(collection)) return readLock ? null : 'notDownloaded';
    const lacksOptions = figures.itemCount < OPTION_COUNT || !canFormOptions;
    if (mode in MODES && needsOptions(mode) && lacksOptions) return 'tooFewItems';
    if (figures.itemCount === 0) return 'noItems';
    return figures.itemCount === figures.asideCount ? 'allSetAside' : null;
  }

  const choices = { collectionId, length, reverse, byEar };
  useDealAhead(!obstacleTo('flashcards') && { ...choices, mode: 'flashcards' });
  useDealAhead(!obstacleTo('multiple') && { ...choices, mode: 'multiple' });

  return {
    /** `obstacle` says why a mode cannot start, and comes before `lockedBy`, a plan's tier. */
    statusOf(mode) {
      const obstacle = obstacleTo(mode);
      const lock = mode === LISTEN ? readLock : lockOn({ action: 'study', collection, mode });
      return { obstacle, lockedBy: obstacle ? null : lock };
    },

    /** `part` holds a filter's keys and `chain`. Without a `mode`, the last one is used. */
    start({ mode, ...part }) {
      if (mode === LISTEN) open('Listen', toStudyParams({ collectionId, reverse, ...part }));
      else study({ ...choices, mode, ...part });
    },
  };
}
