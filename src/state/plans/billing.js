import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLocalBilling, purchasesKey } from '../../billing/localBilling.js';
import { newId } from '../../platform/newId.js';
import { GUEST } from '../../storage/library.js';
import { useAccount } from '../account/account.js';
import { planClock } from './plan.js';

/** The one place that chooses the Billing implementation. */
export function billingFor(user) {
  return createLocalBilling({
    accountId: user?.id ?? GUEST,
    storage: AsyncStorage,
    now: planClock,
    newId,
    hasUsedTrial: () => Boolean(useAccount.getState().user?.trialUsed),
  });
}

export const erasePurchasesOf = (user) => AsyncStorage.removeItem(purchasesKey(user.id));
