import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { sidesOf } from '../../rules/study/sides.js';
import { startSession } from '../../session/session.js';
import {
  offerPlan,
  requireCollection,
  requirePlan,
  requireReadable,
  usePlanAction,
} from '../plans/access.js';
import { currentLibrary } from '../library/library.js';
import { useLibraryQuery } from '../library/queries.js';
import { rememberStudyChoices } from './studyChoices.js';
import { toStudyParams, toStudyRequest } from './studyRequest.js';
import { dismissGoodNews } from '../ui/toast.js';

/** Every session starts here, so every one passes the plan's rule. */
async function openSession(request) {
  const library = currentLibrary();
  const collection = await requireCollection(library, request.collectionId);
  await requireReadable(library, collection);
  // Dealt first, so that a mode which cannot start says so rather than asking for money.
  const session = await startSession(library, request, { courseId: collection.courseId });
  requirePlan({ action: 'study', collection, mode: request.mode });
  rememberStudyChoices(request.collectionId, { mode: request.mode });
  return session;
}

// A session dealt before its screen opens lets the first render show the first card.
let handedOver = null;
let lastFinished = null;

function showSession(open, session) {
  handedOver = session;
  dismissGoodNews();
  open('Study', toStudyParams(session.request));
}

export function useStartStudy({ replace = false } = {}) {
  const navigation = useNavigation();
  const onDone = (session) => showSession(navigation[replace ? 'replace' : 'navigate'], session);
  return usePlanAction((params) => openSession(toStudyRequest(params)), { onDone }).run;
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
    openSession(toStudyRequest(params)).then(
      (opened) => isWanted && setState({ session: opened, error: null }),
      (error) => {
        const carryOn = () => navigation.navigate('Study', params);
        if (!isWanted || offerPlan(navigation.replace, error, carryOn)) return;
        setState({ session: null, error });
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
  const { recordId } = session.store.getState();
  navigation.replace('Results', { collectionId: session.request.collectionId, recordId });
}

/** Takes back the rating that ended a Flashcards session, if that session is still in memory. */
export function undoFor(navigation, record) {
  const session = lastFinished;
  const state = session?.store.getState();
  if (record.mode !== 'flashcards' || state?.recordId !== record.id) return null;
  // The board keeps a player's best score, so one that was sent can only be raised.
  if (record.ranked && state.answers.at(-1).correct) return null;
  return () => {
    session.undo();
    showSession(navigation.replace, session);
  };
}

/** A finished session, with both sides of each missed item that still exists. */
export const useResults = ({ collectionId, recordId }) =>
  useLibraryQuery(
    ['results', recordId],
    async (library) => {
      const record = await library.sessions.get(recordId);
      if (!record) return requireCollection(library, collectionId).then(() => null);
      const { missed, request } = record.report;
      const items = await library.items.getMany(missed);
      return { ...record, missed: items.map((item) => sidesOf(item, request.reverse)) };
    },
    { follows: 'sessions' },
  );
