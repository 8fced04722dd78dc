import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { canUndo, latestDismissal } from '../../session/moves.js';
import { collectionRound, readToday, todaysRound } from '../../session/rounds.js';
import { startSession } from '../../session/session.js';
import { currentLibrary } from '../library/library.js';
import {
  offerPlan,
  requireCollection,
  requirePlan,
  requireReadable,
  usePlanAction,
} from '../plans/access.js';
import { currentPlan } from '../plans/plan.js';
import { useSettings } from '../ui/settings.js';
import { dismissGoodNews } from '../ui/toast.js';
import { toStudyParams, toStudyRequest } from './studyRequest.js';

async function roundFor(library, asked) {
  const plan = currentPlan();
  if (asked.chain === 'today') {
    return todaysRound(library, asked, await readToday(library, plan, asked));
  }
  const collection = await requireCollection(library, asked.collectionId);
  await requireReadable(library, collection);
  return collectionRound(library, asked, { collection, plan });
}

/** Every session starts here, so every one passes the plan's rule. */
export async function openSession(params) {
  const library = currentLibrary();
  const { collection, request, round } = await roundFor(library, toStudyRequest(params));
  const aloud = request.byEar || useSettings.getState().readOptions;
  // Dealt first, so that a mode which cannot start says so rather than asking for money.
  const session = await startSession(library, request, { collection, round: { ...round, aloud } });
  requirePlan({ action: 'study', collection, mode: session.store.getState().mode });
  return session;
}

// A session dealt before its screen opens lets the first render show the first card.
let handedOver = null;
let lastFinished = null;

function showSession(open, session) {
  handedOver = session;
  lastFinished = null;
  dismissGoodNews();
  open('Study', toStudyParams(session.request));
}

export function useStartStudy({ replace = false } = {}) {
  const navigation = useNavigation();
  const onDone = (session) => showSession(navigation[replace ? 'replace' : 'navigate'], session);
  return usePlanAction(openSession, { onDone }).run;
}

/** The Study screen's session: the one handed over, or after a reload or a link, a new one. */
export function useRouteSession(params) {
  const navigation = useNavigation();
  const [state, setState] = useState({ session: handedOver, error: null });
  const { session } = state;

  useEffect(() => {
    handedOver = null;
    if (session) return undefined;
    let isWanted = true;
    openSession(params).then(
      (opened) => isWanted && setState({ session: opened, error: null }),
      (error) => {
        const carryOn = () => navigation.navigate('Study', params);
        if (!isWanted || offerPlan(navigation.replace, error, carryOn)) return;
        if (error.code === 'doneForToday') navigation.goBack();
        else setState({ session: null, error });
      },
    );
    return () => {
      isWanted = false;
    };
  }, [navigation, params, session]);

  return state;
}

export function showResults(navigation, session) {
  lastFinished = session;
  const { collectionId, chain } = session.request;
  const { recordId } = session.store.getState();
  navigation.replace('Results', toStudyParams({ collectionId, recordId, chain }));
}

/** Takes back the rating or card action that ended a session, if that session is still in memory. */
export function undoFor(navigation, record) {
  const session = lastFinished;
  const state = session?.store.getState();
  if (state?.recordId !== record.id || !canUndo(state)) return null;
  // The board keeps a player's best score, so one that was sent can only be raised.
  if (record.ranked && state.answers.at(-1).correct && !latestDismissal(state)) return null;
  return () => {
    session.undo();
    showSession(navigation.replace, session);
  };
}
