import { persistedStore } from '../ui/persistedStore.js';

/** `entitlements` joins the server's with this device's purchases that it has not heard of yet. */
export const NOBODY = { hasEntered: false, user: null, entitlements: [], token: null };

/**
 * Who is using the app. `hasEntered` with no `user` is the guest. A `user` with no `token` was signed
 * out by the server, and goes on studying the same library. The token is kept in secure storage.
 */
export const useAccount = persistedStore('account', { token: null });

export const useUser = () => useAccount((account) => account.user);

export const useIsSignedIn = () => useAccount((account) => account.token !== null);
