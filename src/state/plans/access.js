import { useNavigation } from '@react-navigation/native';
import { MODES } from '../../rules/study/modes.js';
import { missingTier, planCovers } from '../../rules/plans.js';
import { Refusal } from '../../rules/Refusal.js';
import { awaitsItems } from '../../rules/sync/syncRows.js';
import { briefly } from '../account/briefly.js';
import { catchUp } from '../account/connection.js';
import { refreshProfile } from '../account/profile.js';
import { currentLibrary } from '../library/library.js';
import { currentPlan } from './plan.js';
import { dismissError, dismissGoodNews, showError } from '../ui/toast.js';
import { useAction } from '../ui/useAction.js';

/** Refuses with `needsPlan` unless the plan allows a request of rules/plans.js. */
export function requirePlan(request) {
  const tier = missingTier(currentPlan(), request);
  if (!tier) return;
  const isPaidMode = request.mode && !MODES[request.mode].free;
  throw new Refusal('needsPlan', { tier, reason: isPaidMode ? 'mode' : request.action });
}

export async function requireCollection(library, collectionId) {
  const collection = await library.collections.get(collectionId);
  if (!collection) throw new Refusal('collectionGone');
  return collection;
}

/** Refuses what the plan locks. Straight after a purchase, a course's items have still to be fetched. */
export async function requireReadable(library, collection) {
  requirePlan({ action: 'read', collection });
  if (!awaitsItems(collection)) return;
  await catchUp();
  if (awaitsItems(await requireCollection(library, collection.id)))
    throw new Refusal('notDownloaded');
}

/** What opening each of these screens amounts to, from its params. */
const GUARDED_SCREENS = {
  CollectionEditor: ({ collectionId }) => (collectionId ? 'manage' : 'create'),
  Import: ({ collectionId }) => (collectionId ? 'edit' : 'create'),
  ItemEditor: () => 'edit',
  Listen: () => 'read',
};

export async function requireAccess(screen, params = {}) {
  const library = currentLibrary();
  const action = GUARDED_SCREENS[screen](params);
  if (action === 'create') {
    return requirePlan({ action, ownCount: await library.collections.countOwn() });
  }
  const collection = await requireCollection(library, params.collectionId);
  if (action === 'edit' && collection.source !== 'own') throw new Refusal('readOnly');
  if (action === 'edit' && collection.isRecovered && !params.itemId) {
    throw new Refusal('recoveredOnly');
  }
  if (action === 'read') return requireReadable(library, collection);
  if (action !== 'manage') requirePlan({ action, collection });
}

let afterPurchase = null;

/** What the user was doing when the Paywall opened. It can be taken once. */
export function takeAfterPurchase() {
  const action = afterPurchase;
  afterPurchase = null;
  return action;
}

/** Opens the Paywall for a `needsPlan` refusal, and tells whether it was one. */
export function offerPlan(open, error, carryOn) {
  if (error.code !== 'needsPlan') return false;
  afterPurchase = carryOn;
  open('Paywall', error.details);
  return true;
}

/** The plan may have been bought on another device since this one last heard. */
async function underLatestPlan(action, values) {
  try {
    return await action(...values);
  } catch (error) {
    if (error.code !== 'needsPlan') throw error;
    await briefly(refreshProfile());
    if (!planCovers(currentPlan(), error.details.tier)) throw error;
    return action(...values);
  }
}

/** Like useAction, but a plan's refusal opens the Paywall, and a purchase runs the action again. */
export function usePlanAction(action, { onDone, hasStatus } = {}) {
  const navigation = useNavigation();
  const planAction = useAction((...values) => underLatestPlan(action, values), {
    hasStatus,
    onDone(...values) {
      dismissError();
      onDone?.(...values);
    },
    onError(error, ...values) {
      const carryOn = () => planAction.run(...values);
      if (!offerPlan(navigation.navigate, error, carryOn)) showError(error);
    },
  });
  return planAction;
}

/** `navigate`, for the screens that a plan can lock. */
export function useGuardedNavigate() {
  const navigation = useNavigation();
  const onDone = (_, screen, params) => {
    dismissGoodNews();
    navigation.navigate(screen, params);
  };
  return usePlanAction(requireAccess, { onDone, hasStatus: false }).run;
}
