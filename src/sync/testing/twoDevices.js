import { startTestServer } from '../../../server/testing/harness.js';
import { addCollection, numberedItems } from '../../storage/testing/testLibrary.js';
import { syncInTurn, testDevice } from './testDevice.js';

/**
 * Two synced devices of one account, which share a collection of three items. They are on the
 * server's clock, which `later()` moves on.
 */
export async function twoDevices(t) {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const newDevice = () => testDevice(server, user, { now: server.clock.now });
  const [phone, tablet] = [await newDevice(), await newDevice()];
  const collectionId = await addCollection(phone.library, numberedItems(3));
  await syncInTurn(phone, tablet);
  const itemIds = (await phone.library.items.list(collectionId)).map(({ id }) => id);
  const later = () => server.clock.advance(1000);
  return { server, user, phone, tablet, collectionId, itemIds, later, newDevice };
}
