import { LIMITS } from '../rules/limits.js';
import { countRows } from '../rules/syncRows.js';
import { countPending } from '../storage/syncQueue.js';
import { exchange, readRequest } from './exchange.js';

const SESSION_REFUSALS = [
  'invalid',
  'notFound',
  'tooFewQuestions',
  'impossibleScore',
  'futureSession',
  'premiumRequired',
];

/**
 * Exchanges pages until both sides have everything, or `mayContinue()` is false. When that takes
 * several pages, `onProgress` hears the share done, from 0 to 1.
 */
export async function syncLibrary(context) {
  const { library, mayContinue = () => true, onProgress } = context;
  const { scope, ownerId } = library;
  let done = 0;
  let toPush = 0;
  let request = await readRequest(library);
  while (mayContinue()) {
    const reply = await exchange(context, request);
    const pushed = countRows(request);
    done += pushed + Math.max(0, reply.cursor - request.cursor - pushed);
    request = await readRequest(library);
    if (reply.cursor === reply.latest && countRows(request) === 0) return;

    toPush -= pushed;
    if (toPush <= 0) toPush = await scope.read((sql) => countPending(sql, ownerId));
    const total = done + toPush + reply.latest - reply.cursor;
    if (total > LIMITS.syncPageRows) onProgress?.(done / total);
  }
}

/** Sends the queued leaderboard sessions. One that the server refuses for good leaves the queue. */
export async function submitSessions({ library, api, signal, mayContinue }) {
  for (const { report, ...session } of await library.sessions.toSubmit()) {
    if (!mayContinue()) return;
    let accepted = true;
    try {
      await api.submitSession(session, { signal });
    } catch (error) {
      if (!SESSION_REFUSALS.includes(error.code)) throw error;
      accepted = false;
    }
    if (!signal.aborted) await library.sessions.settle(session.id, { accepted });
  }
}
