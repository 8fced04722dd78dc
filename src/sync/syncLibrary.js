import { LIMITS } from '../rules/limits.js';
import { countRows } from '../rules/sync/syncRows.js';
import { exchanges } from './exchanges.js';

const SESSION_REFUSALS = [
  'invalid',
  'notFound',
  'tooFewQuestions',
  'impossibleScore',
  'futureSession',
];

/** Syncs the rows. When there is over a page of them, `onProgress` hears the share done, 0 to 1. */
export async function syncLibrary(context) {
  let done = 0;
  let toPush = 0;
  for await (const { request, reply } of exchanges(context)) {
    const { position, waiting } = reply;
    const pushed = countRows(request.rows);
    const travelled =
      position.cursor + position.answerCursor - request.cursor - request.answerCursor;
    done += Math.max(pushed, travelled);
    toPush -= pushed;
    if (toPush <= 0) toPush = (await context.library.sync.standing()).pending;
    const total = done + toPush + waiting.rows + waiting.answers;
    if (total > LIMITS.syncPageRows) context.onProgress?.(done / total);
  }
}

function sendSession(session, { library, api, signal }) {
  if (session.report === null) return api.withdrawSession(session.id, { signal });
  // The clock may have been put right since the session, which cannot have ended later than now.
  const ahead = Math.max(0, session.endedAt - library.clock.corrected());
  const times = { startedAt: session.startedAt - ahead, endedAt: session.endedAt - ahead };
  return api.submitSession({ ...session, ...times }, { signal });
}

/** Sends the queued leaderboard sessions. One that the server refuses for good leaves the queue. */
export async function submitSessions({ library, api, signal, mayContinue }) {
  for (const session of await library.sessions.toSubmit()) {
    if (!mayContinue()) return;
    let accepted = true;
    try {
      await sendSession(session, { library, api, signal });
    } catch (error) {
      if (!SESSION_REFUSALS.includes(error.code)) throw error;
      accepted = false;
    }
    if (!signal.aborted) await library.sessions.settle(session, { accepted });
  }
}
