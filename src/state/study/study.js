import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { canUndo } from '../../session/moves.js';
import { startSession } from '../../session/session.js';
import { currentLibrary } from '../library/library.js';
import { offerPlan, requirePlan, usePlanAction } from '../plans/access.js';
import { dismissGoodNews } from '../ui/toast.js';
import { dealRound } from './dealing.js';
import { toStudyParams } from '../../rules/study/studyRequest.js';

/** Every session starts here, so every one passes the plan's rule. */
export async function openSession(params) {
  const library = currentLibrary();
  // Dealt first, so that a mode which cannot start says so rather than asking for money.
  const { request, ...round } = await dealRound(library, params);
  requirePlan({ action: 'study', collection: round.collection, mode: round.dealt.mode });
  return startSession(library, request, round);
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
  return usePlanAction(openSession, { onDone, hasStatus: false }).run;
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
  return () => {
    session.undo();
    showSession(navigation.replace, session);
  };
}
