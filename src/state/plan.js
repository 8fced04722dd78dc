import { useEffect, useReducer } from 'react';
import { leadingEntitlement, planAt } from '../rules/plans.js';
import { MINUTE } from '../rules/time.js';
import { useAccount } from './account.js';

export const currentPlan = () => planAt(useAccount.getState().entitlements, Date.now());

const currentEntitlement = (entitlements) => leadingEntitlement(entitlements, Date.now());

/** The entitlement behind the plan, or null on Free. It follows an expiry while the app is open. */
export function useEntitlement() {
  const entitlement = currentEntitlement(useAccount((state) => state.entitlements));
  const [, recheck] = useReducer((count) => count + 1, 0);
  const expiresAt = entitlement?.expiresAt;
  useEffect(() => {
    if (!expiresAt) return undefined;
    const timer = setInterval(() => Date.now() >= expiresAt && recheck(), MINUTE);
    return () => clearInterval(timer);
  }, [expiresAt]);
  return entitlement;
}

export const usePlan = () => useEntitlement()?.tier ?? 'free';
