import { useMemo } from 'react';
import { planToday } from '../../rules/study/today.js';
import { dealWholeDay, readToday } from '../../session/rounds.js';
import { useCollections } from '../library/collections.js';
import { currentLibrary } from '../library/library.js';
import { useLibraryQuery } from '../library/queries.js';
import { currentPlan, usePlan } from '../plans/plan.js';
import { useSettings } from '../ui/settings.js';
import { showError } from '../ui/toast.js';
import { useStartStudy } from './study.js';

export const PREFERENCES = [
  ['preferences'],
  (library) => library.preferences.get(),
  { staleTime: Infinity },
];

export const useDailyGoal = () => useLibraryQuery(...PREFERENCES).data?.dailyGoal;

export const setDailyGoal = (dailyGoal) =>
  currentLibrary().preferences.update({ dailyGoal }).catch(showError);

/** The day's plan: undefined until it is known, and null when no collection takes part. */
export function useToday() {
  const { data: collections } = useCollections();
  const dailyGoal = useDailyGoal();
  const plan = usePlan();
  return useMemo(
    () => collections && dailyGoal && planToday(collections, { plan, dailyGoal }),
    [collections, dailyGoal, plan],
  );
}

/** Gives `study()`, which starts Today's next round, and `learnMore(today)`. */
export function useStartToday(options) {
  const start = useStartStudy(options);
  const study = (more) =>
    start({ chain: 'today', length: useSettings.getState().sessionLength, ...more });
  const learnMore = ({ moreUpTo }) =>
    study({ upTo: moreUpTo, since: currentLibrary().clock.corrected() });
  return { study, learnMore };
}

/** The day's items as one list, for Listen. Refuses with `doneForToday`. */
export const todayQuestions = async (library, limit = 200) =>
  dealWholeDay(library, await readToday(library, currentPlan()), limit, Math.random);
