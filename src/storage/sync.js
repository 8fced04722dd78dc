import { applyDeletions, applyRows } from './pulledRows.js';
import * as queue from './syncQueue.js';
import { FROM_SYNC } from './syncTables.js';

export function syncRepository(scope) {
  const { ownerId, editedState } = scope;
  const read = (query, ...values) => scope.read((sql) => query(sql, ownerId, ...values));
  const write = (work) => scope.write(work, FROM_SYNC);
  return {
    position: () => read(queue.readPosition),
    pendingPage: (after) => read(queue.readPendingPage, { after }),
    standing: () => read(queue.readStanding),
    isPartial: async () => editedState === 'pending' && !(await read(queue.isDownloaded)),
    retryRefused: () => write((sql) => queue.requeueRefused(sql, ownerId)),

    /** Saves a reply's rows and cursor in one transaction. */
    saveReply: (request, reply, recoveredTitle) =>
      write(async (sql) => {
        if (reply.restart) {
          await queue.requeueSynced(sql, ownerId);
        } else {
          await applyDeletions(sql, scope, reply, recoveredTitle);
          await queue.settlePage(sql, ownerId, request, reply);
          await applyRows(sql, ownerId, reply);
        }
        await queue.savePosition(sql, ownerId, { ...reply, clockOffset: scope.clock.offset });
      }),
  };
}
