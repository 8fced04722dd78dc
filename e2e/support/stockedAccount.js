import { httpClient } from '../../server/testing/harness.js';
import { addCollection } from '../../src/storage/testing/testLibrary.js';
import { testDevice } from '../../src/sync/testing/testDevice.js';
import { newAccount } from './learner.js';

/** For `visit(t, { as: GUEST })`: a device that is past Welcome. */
export const GUEST = { stored: { account: { state: { hasEntered: true } } } };

/**
 * An account made through the API, on the `plan` "study" or "premium" if one is given. Its `device`
 * has synced whatever `stock(library, device)` put there. Sign in with it, or `visit(t, { as })`.
 */
export async function stockedAccount(server, { plan, stock, now } = {}) {
  const form = newAccount();
  const client = await httpClient(server.url).signUp(form);
  const device = await testDevice(server, client, { now });
  if (plan) await device.api.reportPurchase({ id: 'purchase', productId: `${plan}.monthly` });
  await stock?.(device.library, device);
  await device.sync();
  const { entitlements, ...user } = await device.api.getAccount();
  const stored = {
    account: { state: { hasEntered: true, user, entitlements } },
    token: { userId: client.id, token: client.token },
  };
  return { ...form, device, stored };
}

/** An account with "Deck 1" to "Deck <count>", oldest first, each of `items`. */
export function accountWithDecks(server, count, items, { plan } = {}) {
  let time = Date.now() - count * 1000;
  async function stock(library) {
    for (let deck = 1; deck <= count; deck += 1, time += 1000) {
      await addCollection(library, items, `Deck ${deck}`);
    }
  }
  return stockedAccount(server, { plan, stock, now: () => time });
}
