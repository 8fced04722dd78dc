import { z } from 'zod';
import { purchaseReport } from '../../src/rules/study/submissions.js';
import { accountView, viewAccount } from '../accounts/accountView.js';
import { countAttempt } from '../accounts/throttle.js';
import { planStatus, readPlanStatus, recordPurchase } from './entitlements.js';
import { redeemReferral } from './redeemReferral.js';

export async function planRoutes(app) {
  const { db, now } = app;

  app.get('/entitlements', {
    schema: { summary: 'Read the plan and its entitlements', response: { 200: planStatus } },
    handler: ({ userId }) => readPlanStatus(db, userId, now()),
  });

  app.post('/purchases', {
    schema: { summary: 'Report a purchase', body: purchaseReport, response: { 200: planStatus } },
    async handler({ userId, body }) {
      await recordPurchase(db, userId, body, now());
      return readPlanStatus(db, userId, now());
    },
  });

  app.post('/referrals', {
    schema: {
      summary: 'Redeem a referral code',
      body: z.object({ code: z.string('required') }),
      response: { 200: accountView },
    },
    async handler(request) {
      const forgive = await countAttempt(request, 'referral', { account: request.userId });
      const user = await redeemReferral(db, request.userId, request.body.code, now());
      await forgive();
      return viewAccount(db, user, now());
    },
  });
}
