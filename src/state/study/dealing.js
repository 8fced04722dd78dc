import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { learnerDay } from '../../rules/study/day.js';
import { MINUTE } from '../../rules/time.js';
import { deal } from '../../session/deal.js';
import { collectionRound, readToday, todaysRound } from '../../session/rounds.js';
import { useLibrary } from '../library/library.js';
import { requireCollection, requireReadable } from '../plans/access.js';
import { currentPlan } from '../plans/plan.js';
import { useSettings } from '../ui/settings.js';
import { toStudyRequest } from '../../rules/study/studyRequest.js';

// Items that become overdue weigh more, so even an untouched library outgrows a draw.
const LONGEST_WAIT = 5 * MINUTE;
const AFTER_CHANGE_MS = 200;

async function roundFor(library, asked) {
  const plan = currentPlan();
  if (asked.chain === 'today') {
    return todaysRound(library, asked, await readToday(library, plan, asked));
  }
  const collection = await requireCollection(library, asked.collectionId);
  await requireReadable(library, collection);
  return collectionRound(library, asked, { collection, plan });
}

async function dealNow(library, asked) {
  const { round: drawn, ...origin } = await roundFor(library, asked);
  const round = { ...drawn, aloud: drawn.byEar || useSettings.getState().readOptions };
  return { ...origin, round, dealt: await deal(library, round, Math.random) };
}

const dealtAhead = new Map();

/** All that a deal depends on, apart from what is stored. */
const circumstances = ({ ownerId, clock }) =>
  [
    ownerId,
    learnerDay(clock.corrected()).end,
    currentPlan(),
    useSettings.getState().readOptions,
  ].join();

/** Gives `{ collection, request, round, dealt }`: the round that was dealt ahead, or a new one. */
export async function dealRound(library, params) {
  const asked = toStudyRequest(params);
  const ahead = dealtAhead.get(JSON.stringify(asked));
  const holds = ahead?.under === circumstances(library) && Date.now() - ahead.at < LONGEST_WAIT;
  return (holds && (await ahead.round)) || dealNow(library, asked);
}

/**
 * Deals a screen's likely next round while the learner looks at it, so that the tap waits for no
 * database. Leaving the screen drops the round, and so does any write to the library.
 */
export function useDealAhead(params) {
  const library = useLibrary();
  const key = params && JSON.stringify(toStudyRequest(params));
  useFocusEffect(
    useCallback(() => {
      if (!key) return undefined;
      function dealAhead() {
        // After a failure the tap deals again, and shows what is wrong.
        const round = dealNow(library, JSON.parse(key)).catch(() => null);
        dealtAhead.set(key, { round, under: circumstances(library), at: Date.now() });
      }
      let timer;
      function drop() {
        clearTimeout(timer);
        dealtAhead.delete(key);
      }
      dealAhead();
      const unsubscribe = library.subscribe(() => {
        drop();
        timer = setTimeout(dealAhead, AFTER_CHANGE_MS);
      });
      return () => {
        unsubscribe();
        drop();
      };
    }, [library, key]),
  );
}
