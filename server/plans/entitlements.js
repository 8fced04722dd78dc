import { z } from 'zod';
import { planAt, PRODUCT_TIERS, purchaseExpiry } from '../../src/rules/plans.js';
import { Refusal } from '../../src/rules/Refusal.js';
import { withUser } from '../accounts/withUser.js';

/** Forty years of monthly purchases. */
export const MOST_PURCHASES = 480;

export const planStatus = z.object({
  plan: z.enum(['free', 'study', 'premium']),
  trialUsed: z.boolean(),
  trialEndsAt: z.int().nullable(),
  entitlements: z.array(
    z.object({
      id: z.string(),
      productId: z.string(),
      tier: z.enum(['study', 'premium']),
      expiresAt: z.int(),
      isTrial: z.boolean(),
      source: z.enum(['store', 'referral']),
    }),
  ),
});

export async function readPlanStatus(db, userId, now) {
  const rows = await db
    .selectFrom('entitlements')
    .select(['id', 'productId', 'tier', 'expiresAt', 'isTrial', 'source'])
    .where('userId', '=', userId)
    .orderBy('expiresAt')
    .orderBy('id')
    .execute();
  const entitlements = rows.map((row) => ({ ...row, isTrial: Boolean(row.isTrial) }));
  const trial = entitlements.find(({ isTrial }) => isTrial);
  return {
    plan: planAt(entitlements, now),
    trialUsed: Boolean(trial),
    trialEndsAt: trial?.expiresAt ?? null,
    entitlements,
  };
}

/**
 * The one way that a purchase becomes an entitlement, and so the place to check a store's receipt.
 * Today it takes the device's word. A purchase id that is already recorded changes nothing.
 */
export function recordPurchase(db, userId, { id, productId, purchasedAt = Infinity }, now) {
  return withUser(db, userId, async (trx) => {
    const { trialUsed, entitlements } = await readPlanStatus(trx, userId, now);
    if (entitlements.some((recorded) => recorded.id === id)) return;
    if (entitlements.length >= MOST_PURCHASES) throw new Refusal('tooManyPurchases');
    await trx
      .insertInto('entitlements')
      .values({
        userId,
        id,
        productId,
        tier: PRODUCT_TIERS[productId],
        source: 'store',
        isTrial: Number(!trialUsed),
        expiresAt: purchaseExpiry(Math.min(purchasedAt, now), !trialUsed),
      })
      .execute();
  });
}
