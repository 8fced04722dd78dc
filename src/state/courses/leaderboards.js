import { useIsSignedIn } from '../account/account.js';
import { useServerQuery } from '../account/serverQuery.js';
import { useLibraryQuery } from '../library/queries.js';

const countWaiting = async (library) => (await library.sessions.toSubmit()).length;

export const useWaitingScores = () =>
  useLibraryQuery(['waitingScores'], countWaiting, { follows: 'sessions' }).data;

/** `{ entries, own }` of a board. `version` changes when a score of this device has been sent. */
export function useLeaderboard({ courseId, mode, period }, { enabled = true, version } = {}) {
  const isSignedIn = useIsSignedIn();
  return useServerQuery(
    ['leaderboard', courseId, mode, period, version],
    (api) => api.getLeaderboard({ courseId, mode, period }),
    { enabled: enabled && isSignedIn && Boolean(courseId) },
  );
}
