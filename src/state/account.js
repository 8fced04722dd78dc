import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { jsonStorage } from './jsonStorage.js';

/** Who is using the app. `hasEntered` with no `user` is the guest. */
export const useAccount = create(
  persist(() => ({ hasEntered: false, user: null, entitlements: [] }), {
    name: 'account',
    storage: jsonStorage,
    skipHydration: true,
  }),
);
