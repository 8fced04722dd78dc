import { useNavigation } from '@react-navigation/native';
import { sidesOf } from '../../rules/study/sides.js';
import { sequelTo } from '../../session/sequel.js';
import { useLibraryQuery, whenOwnChangesShow } from '../library/queries.js';
import { requireCollection } from '../plans/access.js';
import { usePlan } from '../plans/plan.js';
import { toStudyRequest } from '../../rules/study/studyRequest.js';

async function readResults(library, { collectionId, recordId }, plan) {
  const record = await library.sessions.get(recordId);
  if (!record) return requireCollection(library, collectionId).then(() => null);
  const request = toStudyRequest(record.report.request);
  const missed = await library.items.getMany(record.report.missed);
  return {
    ...record,
    ...(await sequelTo(library, { id: recordId, request, missed }, plan)),
    request,
    missed: missed.map((item) => ({ ...sidesOf(item, request.reverse), detail: item.note })),
  };
}

/** A finished session, with each missed item that still exists and what can follow it. */
export function useResults(params) {
  const plan = usePlan();
  const read = (library) => readResults(library, params, plan);
  const follows = ['sessions', 'progress'];
  return useLibraryQuery(['results', params.recordId, plan], read, { follows });
}

/** Gives the way back, which waits so that the screen below never shows figures from before. */
export function useLeaveResults() {
  const navigation = useNavigation();
  return () => whenOwnChangesShow().then(() => navigation.isFocused() && navigation.goBack());
}
