import { isStorageKept, promptToInstall } from '../../platform/lastingStorage';
import { DAY } from '../../rules/time.js';
import { useUser } from '../account/account.js';
import { useLibraryQuery } from '../library/queries.js';
import { changeSettings, useSettings } from '../ui/settings.js';

const REMIND_AFTER = 30 * DAY;

// A course that is not yet studied can simply be added again.
const hasWork = ({ source, figures, lastStudiedAt }) =>
  source === 'own' ? figures.itemCount > 0 : Boolean(lastStudiedAt);

/** Whether to warn a guest that the browser may erase their `collections`. */
export function useStorageRisk(collections) {
  const isGuest = useUser() === null;
  const putOffAt = useSettings((settings) => settings.storageWarningPutOffAt);
  const { data: isDue, refetch } = useLibraryQuery(
    ['storageWarning', putOffAt],
    async () => Date.now() > putOffAt + REMIND_AFTER && !(await isStorageKept()),
    { enabled: isGuest },
  );
  return {
    shouldWarn: isGuest && isDue && collections?.some(hasWork),
    putOff: () => changeSettings({ storageWarningPutOffAt: Date.now() }),
    /** Gives false where the learner has to install by the browser's own menu. */
    install: () => promptToInstall().finally(refetch),
  };
}
