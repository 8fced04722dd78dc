import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { i18n } from '../../locales/i18n.js';
import { REFERRAL_DAYS } from '../../rules/plans.js';
import { useIsSignedIn } from '../account/account.js';
import { redeem } from '../account/profile.js';
import { showToast } from '../ui/toast.js';
import { useAction } from '../ui/useAction.js';
import { currentPlan } from './plan.js';

/** The field for a friend's code. A guest is asked to sign in, and the code is redeemed after that. */
export function useReferral() {
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const [code, setCode] = useState('');
  const [isAskingToSignIn, setAskingToSignIn] = useState(false);
  const waitingCode = useRef(null);
  const { run, busy, error } = useAction(async (typed) => {
    const news = currentPlan() === 'free' ? 'referral.redeemed' : 'referral.redeemedForLater';
    await redeem(typed);
    setCode('');
    showToast(i18n.t(news, { days: REFERRAL_DAYS }));
  });

  useEffect(() => {
    if (!isFocused) return;
    if (isSignedIn && waitingCode.current) run(waitingCode.current);
    waitingCode.current = null;
  }, [isFocused, isSignedIn, run]);

  return {
    code,
    setCode,
    busy,
    error,
    submit: () => (isSignedIn ? run(code) : setAskingToSignIn(true)),
    isAskingToSignIn,
    stopAsking: () => setAskingToSignIn(false),
    redeemAfterSignIn: () => (waitingCode.current = code),
  };
}
