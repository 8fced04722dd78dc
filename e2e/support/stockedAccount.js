import { httpClient } from '../../server/testing/harness.js';
import { addCollection } from '../../src/storage/testing/testLibrary.js';
import { testDevice } from '../../src/sync/testing/testDevice.js';
import { newAccount } from './learner.js';

/** An account to which its `device` has synced "Deck 1" to "Deck <count>", each of `items`. */
export async function accountWithDecks(server, count, items) {
  const account = newAccount();
  let time = Date.now() - count * 1000;
  const user = await httpClient(server.url).signUp(account);
  const device = await testDevice(server, user, { now: () => time });
  for (let deck = 1; deck <= count; deck += 1, time += 1000) {
    await addCollection(device.library, items, `Deck ${deck}`);
  }
  await device.sync();
  return { ...account, device };
}
