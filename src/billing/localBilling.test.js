import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planAt } from '../rules/plans.js';
import { DAY } from '../rules/time.js';
import { createLocalBilling, FORCED_OUTCOME_KEY } from './localBilling.js';

function device() {
  const values = new Map();
  const storage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
  const billingOf = (accountId, usedElsewhere = false) =>
    createLocalBilling({
      accountId,
      storage,
      now: () => 0,
      newId: () => crypto.randomUUID(),
      hasUsedTrial: () => usedElsewhere,
    });
  return { storage, billingOf };
}

const terms = async (billing) =>
  (await billing.restore()).map(({ tier, expiresAt, isTrial }) => [tier, expiresAt / DAY, isTrial]);

test('the first purchase is the 7-day trial, and a later one runs 30 days', async () => {
  const billing = device().billingOf('a');
  assert.deepEqual(
    (await billing.getProducts()).map(({ price, trialDays }) => [price, trialDays]),
    [
      ['$4.99', 7],
      ['$9.99', 7],
    ],
  );
  await billing.purchase('study.monthly');
  await billing.purchase('premium.monthly');
  assert.deepEqual(await terms(billing), [
    ['study', 7, true],
    ['premium', 30, false],
  ]);
  assert.equal((await billing.getProducts())[0].trialDays, 0);
  assert.equal(planAt(await billing.getEntitlements(), 30 * DAY), 'free');
});

test('a trial taken on another device is not given again', async () => {
  const billing = device().billingOf('a', true);
  await billing.purchase('study.monthly');
  assert.deepEqual(await terms(billing), [['study', 30, false]]);
});

test('a cancelled, pending or failed purchase grants nothing and leaves the trial', async () => {
  const { storage, billingOf } = device();
  const billing = billingOf('a');
  for (const status of ['cancelled', 'pending']) {
    await storage.setItem(FORCED_OUTCOME_KEY, status);
    assert.deepEqual(await billing.purchase('study.monthly'), { status });
  }
  await storage.setItem(FORCED_OUTCOME_KEY, 'failed');
  await assert.rejects(billing.purchase('study.monthly'), { code: 'purchaseFailed' });
  await billing.purchase('study.monthly');
  assert.deepEqual(await terms(billing), [['study', 7, true]]);
});

test('accounts on one device do not share purchases', async () => {
  const { billingOf } = device();
  await billingOf('a').purchase('premium.monthly');
  assert.deepEqual(await terms(billingOf('b')), []);
});
