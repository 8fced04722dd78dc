import { countRows } from '../rules/syncRows.js';
import { applyDeletions, applyRows } from '../storage/pulledRows.js';
import {
  readPendingPage,
  readPosition,
  requeueSynced,
  savePosition,
  settlePage,
} from '../storage/syncQueue.js';

export const FROM_SYNC = { origin: 'sync' };

/**
 * The server read its clock between `sentAt` and `receivedAt`. Moving the offset only as far as that
 * proves it wrong keeps a slow reply from spoiling a good estimate.
 */
const correctOffset = (offset, serverNow, sentAt, receivedAt) =>
  Math.max(serverNow - receivedAt, Math.min(offset, serverNow - sentAt));

/** The next request: the device's position and its first page of pending rows. */
export const readRequest = ({ scope: { ownerId, read } }) =>
  read(async (sql) => ({
    ...(await readPosition(sql, ownerId)),
    ...(await readPendingPage(sql, ownerId)),
  }));

/** Sends one request, and saves the reply's rows and cursor in one transaction. Gives the reply. */
export async function exchange({ library, api, recoveredTitle, signal }, request) {
  const { scope, ownerId, clock } = library;
  const sentAt = clock.device();
  const reply = await api.sync(request, { signal });
  if (signal?.aborted) return reply;

  const clockOffset = correctOffset(clock.offset, reply.now, sentAt, clock.device());
  const { epoch, cursor } = reply;
  const moved = epoch !== request.epoch || cursor !== request.cursor;
  if (!moved && clockOffset === clock.offset && countRows(request) === 0) return reply;

  clock.offset = clockOffset;
  await scope.write(async (sql) => {
    if (reply.restart) {
      await requeueSynced(sql, ownerId);
    } else {
      await applyDeletions(sql, scope, reply, recoveredTitle);
      await settlePage(sql, ownerId, request, reply);
      await applyRows(sql, ownerId, reply);
    }
    await savePosition(sql, ownerId, { epoch, cursor, clockOffset });
  }, FROM_SYNC);
  return reply;
}
