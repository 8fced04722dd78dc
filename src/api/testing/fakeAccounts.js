import { accountChanges, passwordForm, signInForm, signUpForm } from '../../rules/account.js';
import { planAt, PRODUCT_TIERS, purchaseExpiry, referralExpiry } from '../../rules/plans.js';
import { Refusal } from '../../rules/Refusal.js';
import { purchaseReport } from '../../rules/study/submissions.js';
import { requireValid } from '../../rules/validation.js';

/** The fake's accounts and plans. Each handler takes the caller, then the method's argument. */
export function fakeAccounts({ users, tokens, now }) {
  let serial = 0;
  const findUser = (field, value) => [...users].find((user) => user[field] === value);

  function planStatus({ entitlements }) {
    const trialEndsAt = entitlements.find(({ isTrial }) => isTrial)?.expiresAt ?? null;
    const plan = planAt(entitlements, now());
    return { plan, trialUsed: trialEndsAt !== null, trialEndsAt, entitlements };
  }

  function view(user) {
    const { password, ...shown } = user;
    return { ...shown, ...planStatus(user) };
  }

  function welcome(user) {
    const token = `token-${++serial}`;
    tokens.set(token, user);
    return { token, deviceProof: `proof-${serial}`, account: view(user) };
  }

  function revokeTokens(user, kept) {
    for (const [token, owner] of tokens) if (owner === user && token !== kept) tokens.delete(token);
  }

  function grant(user, entitlement) {
    user.entitlements.push(entitlement);
    user.entitlements.sort((a, b) => a.expiresAt - b.expiresAt);
  }

  return {
    signUp(caller, input) {
      const form = requireValid(signUpForm, input);
      if (findUser('email', form.email)) throw new Refusal('emailTaken');
      const user = {
        ...form,
        id: `user-${++serial}`,
        ttsRate: 1,
        createdAt: now(),
        referralCode: `CODE${String(serial).padStart(4, '0')}`,
        referralRedeemed: null,
        entitlements: [],
      };
      users.add(user);
      return welcome(user);
    },

    signIn(caller, input) {
      const { email, password } = requireValid(signInForm, input);
      const user = findUser('email', email);
      if (user?.password !== password) throw new Refusal('wrongCredentials');
      return welcome(user);
    },

    signOut: ({ token }) => void tokens.delete(token),

    getAccount: ({ user }) => view(user),

    updateAccount: ({ user }, input) =>
      view(Object.assign(user, requireValid(accountChanges, input))),

    changePassword({ user, token }, input) {
      const { currentPassword, newPassword } = requireValid(passwordForm, input);
      if (currentPassword !== user.password) throw new Refusal('wrongPassword');
      user.password = newPassword;
      revokeTokens(user, token);
    },

    deleteAccount({ user }) {
      users.delete(user);
      revokeTokens(user);
    },

    getEntitlements: ({ user }) => planStatus(user),

    reportPurchase({ user }, input) {
      const { id, productId, purchasedAt = Infinity } = requireValid(purchaseReport, input);
      if (!user.entitlements.some((entitlement) => entitlement.id === id)) {
        const isTrial = !planStatus(user).trialUsed;
        const expiresAt = purchaseExpiry(Math.min(purchasedAt, now()), isTrial);
        grant(user, {
          id,
          productId,
          tier: PRODUCT_TIERS[productId],
          expiresAt,
          isTrial,
          source: 'store',
        });
      }
      return planStatus(user);
    },

    redeemReferral({ user }, typed) {
      const code = typed.trim().toUpperCase();
      if (user.referralRedeemed) throw new Refusal('referralUsed');
      if (code === user.referralCode) throw new Refusal('referralOwn');
      if (!findUser('referralCode', code)) throw new Refusal('referralInvalid');
      user.referralRedeemed = code;
      const expiresAt = referralExpiry(user.entitlements, now());
      const source = 'referral';
      grant(user, {
        id: source,
        productId: source,
        tier: 'study',
        expiresAt,
        isTrial: false,
        source,
      });
      return view(user);
    },
  };
}
