import { referralCode } from '../../src/rules/account.js';
import { referralExpiry } from '../../src/rules/plans.js';
import { Refusal } from '../../src/rules/Refusal.js';
import { validate } from '../../src/rules/validation.js';
import { withUser } from '../accounts/withUser.js';
import { readPlanStatus } from './entitlements.js';

/** Gives the changed user. Once an account has redeemed, whatever it types is `referralUsed`. */
export function redeemReferral(db, userId, typed, now) {
  return withUser(db, userId, async (trx, user) => {
    if (user.referralRedeemed) throw new Refusal('referralUsed');
    const { value: code = '' } = validate(referralCode, typed);
    if (code === user.referralCode) throw new Refusal('referralOwn');
    const owner = trx.selectFrom('users').select('id').where('referralCode', '=', code);
    if (!(await owner.executeTakeFirst())) throw new Refusal('referralInvalid');

    const { entitlements } = await readPlanStatus(trx, userId, now);
    await trx
      .insertInto('entitlements')
      .values({
        userId,
        id: 'referral',
        productId: 'referral',
        tier: 'study',
        source: 'referral',
        isTrial: 0,
        expiresAt: referralExpiry(entitlements, now),
      })
      .execute();
    await trx
      .updateTable('users')
      .set({ referralRedeemed: code })
      .where('id', '=', userId)
      .execute();
    return { ...user, referralRedeemed: code };
  });
}
