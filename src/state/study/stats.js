import { missingTier } from '../../rules/plans.js';
import { DAYS_IN_WEEK } from '../../rules/study/stats.js';
import { useCollections } from '../library/collections.js';
import { useLibraryQuery } from '../library/queries.js';
import { usePlan } from '../plans/plan.js';

const PAST_DAYS = 12 * DAYS_IN_WEEK;
const COMING_DAYS = 2 * DAYS_IN_WEEK;
const MOST_MISSED = 10;

const idsOf = (collections) => collections.map(({ id }) => id);

async function readStats({ stats }, readable, inToday) {
  const [streak, past, coming, mostMissed] = await Promise.all([
    stats.streak(),
    stats.answersByDay(PAST_DAYS),
    stats.dueByDay(inToday, COMING_DAYS),
    stats.mostMissed(readable, MOST_MISSED),
  ]);
  return { streak, past, coming, mostMissed };
}

/** What falls due is counted over Today's collections, so that its first day is Home's figure. */
export function useStats() {
  const plan = usePlan();
  const { data: collections = [], isPending } = useCollections();
  const open = collections.filter(
    (collection) => !missingTier(plan, { action: 'read', collection }),
  );
  const ids = [idsOf(open), idsOf(open.filter(({ inToday }) => inToday))];
  return useLibraryQuery(['stats', ...ids], (library) => readStats(library, ...ids), {
    follows: 'progress',
    enabled: !isPending,
  });
}
