import { useEffect, useReducer } from 'react';
import { leadingEntitlement, missingTier, planAt } from '../../rules/plans.js';
import { MINUTE } from '../../rules/time.js';
import { useAccount } from '../account/account.js';
import { currentLibrary } from '../library/library.js';

/** The later of the device's clock and the server's, so that setting a clock back extends no plan. */
export const planClock = () => Date.now() + Math.max(0, currentLibrary()?.clock.offset ?? 0);

export const currentPlan = () => planAt(useAccount.getState().entitlements, planClock());

const currentEntitlement = (entitlements) => leadingEntitlement(entitlements, planClock());

/** The entitlement behind the plan, or null on Free. It follows an expiry while the app is open. */
export function useEntitlement() {
  const entitlement = currentEntitlement(useAccount((state) => state.entitlements));
  const [, recheck] = useReducer((count) => count + 1, 0);
  const expiresAt = entitlement?.expiresAt;
  useEffect(() => {
    if (!expiresAt) return undefined;
    const timer = setInterval(() => planClock() >= expiresAt && recheck(), MINUTE);
    return () => clearInterval(timer);
  }, [expiresAt]);
  return entitlement;
}

export const usePlan = () => useEntitlement()?.tier ?? 'free';

/** Gives `lockOn(request)`: the tier that the plan lacks for a request of rules/plans.js, or null. */
export const useLocks = () => missingTier.bind(null, usePlan());
