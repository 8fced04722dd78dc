import pLimit from 'p-limit';
import { referralCode } from '../../rules/account.js';
import { Refusal } from '../../rules/Refusal.js';
import { useAccount } from './account.js';
import { apiWith, currentApi } from './api.js';
import { billingFor } from '../plans/billing.js';
import { useSettings } from '../ui/settings.js';

const missingFrom = (known, purchases) =>
  purchases.filter((purchase) => !known.some(({ id }) => id === purchase.id));

// Calls run one after another, so that a slow reply never overwrites a later one.
const queue = pLimit(1);
const inTurn = (call) => (value) => queue(call, value);

/** The store's fields for an account as the server sent it. Its record of a purchase wins. */
export async function accountState({ entitlements, plan, trialEndsAt, ...user }) {
  const purchases = await billingFor(user).getEntitlements();
  return { user, entitlements: [...entitlements, ...missingFrom(entitlements, purchases)] };
}

/** Takes in the server's word on the account, unless somebody else is signed in by now. */
async function accept(account) {
  const state = await accountState(account);
  const { user } = useAccount.getState();
  if (user?.id !== account.id) return;
  // A rate that differs from the last one the server knew was set here, and is still to be sent.
  const isRateUnsent = useSettings.getState().speechRate !== user.ttsRate;
  useAccount.setState(state);
  if (!isRateUnsent) useSettings.setState({ speechRate: account.ttsRate });
}

/** Sends this device's speech rate and purchases, and fetches the name, rate and plan. */
async function exchangeProfile() {
  const { user, token } = useAccount.getState();
  if (!token) return;
  const api = apiWith(token);
  const { speechRate } = useSettings.getState();
  let account = await (speechRate === user.ttsRate
    ? api.getAccount()
    : api.updateAccount({ ttsRate: speechRate }));
  const purchases = await billingFor(user).getEntitlements();
  for (const { id, productId, purchasedAt } of missingFrom(account.entitlements, purchases)) {
    account = { ...account, ...(await api.reportPurchase({ id, productId, purchasedAt })) };
  }
  await accept(account);
}

export const refreshProfile = inTurn(exchangeProfile);

export const rename = inTurn(async ({ displayName }) =>
  accept(await currentApi().updateAccount({ displayName })),
);

export const changePassword = (passwords) => currentApi().changePassword(passwords);

export const redeem = inTurn(async (code) => {
  // Whatever was typed, an account that has redeemed a code hears that first.
  if (useAccount.getState().user.referralRedeemed) throw new Refusal('referralUsed');
  if (!referralCode.safeParse(code).success) throw new Refusal('referralInvalid');
  const api = currentApi();
  // The days follow the plans that the server knows of.
  await exchangeProfile();
  await accept(await api.redeemReferral(code));
});

export function takeInPurchases(purchases) {
  const { entitlements } = useAccount.getState();
  useAccount.setState({ entitlements: [...entitlements, ...missingFrom(entitlements, purchases)] });
}
