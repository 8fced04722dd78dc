import { MODES, needsOptions } from './study/modes.js';
import { DAY } from './time.js';

const PLANS = ['free', 'study', 'premium'];

export const FREE_COLLECTIONS = 3;
export const TRIAL_DAYS = 7;
const PURCHASE_DAYS = 30;
export const REFERRAL_DAYS = 14;

export const PRODUCT_TIERS = { 'study.monthly': 'study', 'premium.monthly': 'premium' };

export const purchaseExpiry = (purchasedAt, isTrial) =>
  purchasedAt + (isTrial ? TRIAL_DAYS : PURCHASE_DAYS) * DAY;

/** A code's days follow any running plan, so that none is wasted. */
export const referralExpiry = (entitlements, now) =>
  Math.max(now, ...entitlements.map(({ expiresAt }) => expiresAt)) + REFERRAL_DAYS * DAY;

export const planCovers = (plan, tier) => PLANS.indexOf(plan) >= PLANS.indexOf(tier);

/** The unexpired entitlement that sets the plan: the highest, then the longest. */
export function leadingEntitlement(entitlements, now) {
  const active = entitlements.filter(({ expiresAt }) => expiresAt > now);
  active.sort((a, b) => PLANS.indexOf(b.tier) - PLANS.indexOf(a.tier) || b.expiresAt - a.expiresAt);
  return active[0] ?? null;
}

export const planAt = (entitlements, now) => leadingEntitlement(entitlements, now)?.tier ?? 'free';

/**
 * `collection.ageRank` counts the owner's own collections that joined the account before this one:
 * on the Free plan, those past the first three are extra.
 */
function tierFor({ action, collection, mode, ownCount, course }) {
  if (action === 'create') return ownCount < FREE_COLLECTIONS ? 'free' : 'study';
  if (action === 'addCourse') return course.premium ? 'premium' : 'free';
  if (collection.premium) return 'premium';
  const isExtra =
    collection.source === 'own' &&
    !collection.isRecovered &&
    collection.ageRank >= FREE_COLLECTIONS;
  if (action === 'edit') return isExtra ? 'study' : 'free';
  if (action === 'study') {
    return !MODES[mode].free || (isExtra && needsOptions(mode)) ? 'study' : 'free';
  }
  return 'free';
}

/**
 * The tier that `plan` lacks for a request, or null when it is allowed. Actions: `create`,
 * `addCourse`, `edit`, `study` and `read` (the item list, Listen, export and print).
 */
export function missingTier(plan, request) {
  const tier = tierFor(request);
  return planCovers(plan, tier) ? null : tier;
}
