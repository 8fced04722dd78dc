import { z } from 'zod';
import { planStatus, readPlanStatus } from '../plans/entitlements.js';

export const accountView = planStatus.extend({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  ttsRate: z.number(),
  createdAt: z.int(),
  referralCode: z.string(),
  referralRedeemed: z.string().nullable(),
});

/** What a user may see of their own account. */
export async function viewAccount(db, user, now) {
  const { id, email, displayName, ttsRate, createdAt, referralCode, referralRedeemed } = user;
  const status = await readPlanStatus(db, id, now);
  return { id, email, displayName, ttsRate, createdAt, referralCode, referralRedeemed, ...status };
}
