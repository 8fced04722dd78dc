import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/account.js';
import { billingFor } from './billing.js';
import { catchUp } from '../account/connection.js';
import { currentPlan } from './plan.js';
import { refreshProfile, takeInPurchases } from '../account/profile.js';

const currentBilling = () => billingFor(useAccount.getState().user);

export function useProducts() {
  const { user, entitlements } = useAccount();
  return useQuery({
    queryKey: ['products', user?.id, user?.trialUsed, entitlements.length],
    queryFn: () => currentBilling().getProducts(),
  });
}

async function grant(purchases) {
  takeInPurchases(purchases);
  // The plan holds on this device at once, and the server hears of it when it can. Only one that was
  // bought elsewhere has to be waited for.
  if (currentPlan() === 'free') await refreshProfile();
  catchUp();
}

/** Gives the purchase's status. Only `success` changes the plan. */
export async function buy(productId) {
  const billing = currentBilling();
  const { status } = await billing.purchase(productId);
  if (status === 'success') await grant(await billing.getEntitlements());
  return status;
}

export const restorePurchases = async () => grant(await currentBilling().restore());
