import { LIMITS } from '../rules/limits.js';
import { countRows } from '../rules/sync/syncRows.js';

const readRequest = async ({ sync }) => ({
  ...(await sync.position()),
  ...(await sync.pendingPage()),
});

/** The rows that follow a page which is still on its way. */
const readAhead = ({ sync }, request) =>
  countRows(request) < LIMITS.syncPageRows ? {} : sync.pendingPage(request);

/**
 * The request that will follow if the server takes every row and has none to give, compressed while
 * the server is still at work.
 */
function anticipate(api, request, ahead) {
  const next = { epoch: request.epoch, cursor: request.cursor + countRows(request), ...ahead };
  if (countRows(ahead) > 0) api.prepareSync(next);
  return next;
}

const isAt = (request, { epoch, cursor }) => request.epoch === epoch && request.cursor === cursor;

function send({ library: { clock }, api, signal }, request) {
  const sentAt = clock.device();
  const flight = api
    .sync(request, { signal })
    .then((reply) => ({ request, reply, sentAt, receivedAt: clock.device() }));
  // It may fail before it is awaited, while the reply before it is being saved.
  flight.catch(() => {});
  return flight;
}

/** Saves a reply, unless it brought nothing new. */
async function save({ library, recoveredTitle }, { request, reply, sentAt, receivedAt }) {
  const { clock } = library;
  const { now } = reply;
  // The server read its clock during the request. Moving the offset only as far as that proves it
  // wrong keeps a slow reply from spoiling a good estimate.
  const clockOffset = Math.max(now - receivedAt, Math.min(clock.offset, now - sentAt));
  if (isAt(request, reply) && clockOffset === clock.offset && countRows(request) === 0) return;

  clock.offset = clockOffset;
  await library.sync.saveReply(request, reply, recoveredTitle);
}

const leavesWork = (reply, page) => reply.cursor < reply.latest || countRows(page) > 0;

const mayChangeQueue = (reply) => reply.restart || reply.refused || reply.collections;

const letRequestLeave = () => new Promise((resolve) => setTimeout(resolve));

/**
 * Exchanges pages until both sides have everything or `mayContinue()` is false, and yields each
 * saved `{ request, reply }` that leaves more to do. Only one request is ever on its way, but where
 * it is safe the next leaves before the last reply is saved, so that neither end stands idle.
 */
export async function* exchanges(context) {
  const { library, api, signal, mayContinue = () => true } = context;
  let request = await readRequest(library);
  let flight = null;
  while (flight || mayContinue()) {
    flight ??= send(context, request);
    const ahead = await readAhead(library, request);
    const expected = anticipate(api, request, ahead);
    const answer = await flight;
    const { reply } = answer;
    context.onReply?.(reply);

    flight = null;
    if (leavesWork(reply, ahead) && !mayChangeQueue(reply) && mayContinue()) {
      const { epoch, cursor } = reply;
      request = isAt(expected, reply) ? expected : { epoch, cursor, ...ahead };
      flight = send(context, request);
      await letRequestLeave();
    }
    if (signal?.aborted) return;
    await save(context, answer);

    if (!flight) {
      request = await readRequest(library);
      if (!leavesWork(reply, request)) return;
    }
    yield answer;
  }
}
