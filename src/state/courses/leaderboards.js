import { useIsSignedIn } from '../account/account.js';
import { useServerQuery } from '../account/serverQuery.js';
import { currentLibrary, useLibrary } from '../library/library.js';
import { useLibraryQuery } from '../library/queries.js';
import { setOwnersSetting, useSettings } from '../ui/settings.js';

/** The `{ courseId, mode }` that whoever is studying last looked at or played. */
export function useLastBoard() {
  const ownerId = useLibrary()?.ownerId;
  return useSettings(({ boards, board }) => boards[ownerId] ?? board);
}

export const rememberBoard = (board) => setOwnersSetting('boards', currentLibrary().ownerId, board);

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
