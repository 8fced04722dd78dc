import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { planCovers } from '../../rules/plans.js';
import { takeAfterPurchase } from './access.js';
import { useIsSignedIn } from '../account/account.js';
import { catchUp } from '../account/connection.js';
import { currentPlan, usePlan } from './plan.js';
import { buy, restorePurchases } from './purchases.js';
import { useAction } from '../ui/useAction.js';

/** The Paywall's actions. Once the plan covers `neededTier`, the user goes on where they were. */
export function usePaywall(neededTier) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useIsSignedIn();
  const plan = usePlan();
  const [carryOn] = useState(takeAfterPurchase);
  const [outcome, setOutcome] = useState(null);
  const [isAskingToSignIn, setAskingToSignIn] = useState(false);
  const hasLeft = useRef(false);

  // Another device may have bought a plan or used the trial.
  useEffect(() => void catchUp(), []);

  const action = useAction(async (productId) => {
    setOutcome(null);
    if (productId) return setOutcome(await buy(productId));
    await restorePurchases();
    setOutcome(currentPlan() === 'free' ? 'nothingToRestore' : 'restored');
  });

  // Signing in to an account that has the plan counts as much as buying it.
  const isSatisfied = neededTier ? planCovers(plan, neededTier) : outcome === 'success';
  useEffect(() => {
    if (!isSatisfied || !isFocused || action.busy || hasLeft.current) return;
    hasLeft.current = true;
    navigation.goBack();
    carryOn?.();
  }, [isSatisfied, isFocused, action.busy, navigation, carryOn]);

  const withAccount = (productId) => (isSignedIn ? action.run(productId) : setAskingToSignIn(true));
  return {
    plan,
    outcome,
    busy: action.busy,
    error: action.error,
    buy: withAccount,
    restore: () => withAccount(null),
    isAskingToSignIn,
    stopAsking: () => setAskingToSignIn(false),
  };
}
