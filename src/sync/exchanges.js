import { LIMITS } from '../rules/limits.js';
import { requireSameProtocol } from '../rules/sync/protocol.js';
import { countRows, START_POSITION } from '../rules/sync/syncRows.js';
import { SYNC_PROTOCOL } from '../rules/sync/tables.js';

const positionIn = ({ epoch, cursor, answerCursor, mark }) => ({
  epoch,
  cursor,
  answerCursor,
  mark,
});

// Under `rows`, they are hidden from a server of release 1.1, which would misread them.
const toRequest = (position, rows) => ({
  protocol: SYNC_PROTOCOL,
  ...positionIn(position),
  ...(countRows(rows) > 0 && { rows }),
});

/** Gives the reply with what the server leaves out when it has nothing to say. */
async function ask(api, request, options) {
  const reply = await api.sync(request, options);
  requireSameProtocol({ app: SYNC_PROTOCOL, server: reply.protocol });
  const nothingNew = { rows: {}, refused: [], waiting: { rows: 0, answers: 0 } };
  return { position: positionIn(request), ...nothingNew, ...reply };
}

export const fetchEpoch = async (api) => (await ask(api, toRequest(START_POSITION))).position.epoch;

const readRequest = async ({ sync }) => toRequest(await sync.position(), await sync.pendingPage());

/** The rows that follow a page which is still on its way. */
const readAhead = ({ sync }, { rows }) =>
  countRows(rows) < LIMITS.syncPageRows ? {} : sync.pendingPage(rows);

/**
 * The request that will follow if the server takes every row and has none to give, compressed while
 * the server is still at work. It carries the last `mark` known by then.
 */
function anticipate(api, request, ahead, mark) {
  if (countRows(ahead) === 0 || request.rows.answers) return null;
  const next = toRequest(
    { ...request, cursor: request.cursor + countRows(request.rows), mark },
    ahead,
  );
  api.prepareSync(next);
  return next;
}

const isAt = (request, position) =>
  ['epoch', 'cursor', 'answerCursor'].every((name) => request?.[name] === position[name]);

function send({ library: { clock }, api, signal }, request) {
  const sentAt = clock.device();
  const flight = ask(api, request, { signal }).then((reply) => ({
    request,
    reply,
    sentAt,
    receivedAt: clock.device(),
  }));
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
  const clockError =
    clock.offset - Math.max(now - receivedAt, Math.min(clock.offset, now - sentAt));
  if (isAt(request, reply.position) && clockError === 0 && !request.rows && !reply.restart) return;

  clock.offset -= clockError;
  await library.sync.saveReply({ request, reply, clockError, recoveredTitle });
}

const leavesWork = ({ waiting }, page) => waiting.rows + waiting.answers + countRows(page) > 0;

const mayChangeQueue = ({ restart, refused, rows }) =>
  restart || refused.length > 0 || rows.collections;

const letRequestLeave = () => new Promise((resolve) => setTimeout(resolve));

/**
 * Exchanges pages until both sides have everything or `mayContinue()` is false, and yields each
 * saved `{ request, reply }` that leaves more to do. Only one request is ever on its way, but where
 * it is safe the next leaves before the last reply is saved, so that neither end stands idle.
 */
export async function* exchanges(context) {
  const { library, api, signal, mayContinue = () => true } = context;
  let request = await readRequest(library);
  let { mark } = request;
  let flight = null;
  while (flight || mayContinue()) {
    flight ??= send(context, request);
    const ahead = await readAhead(library, request);
    const expected = anticipate(api, request, ahead, mark);
    const answer = await flight;
    const { reply } = answer;
    mark = reply.position.mark;
    context.onReply?.(reply);

    flight = null;
    if (leavesWork(reply, ahead) && !mayChangeQueue(reply) && mayContinue()) {
      request = isAt(expected, reply.position) ? expected : toRequest(reply.position, ahead);
      flight = send(context, request);
      await letRequestLeave();
    }
    if (signal?.aborted) return;
    await save(context, answer);

    if (!flight) {
      request = await readRequest(library);
      if (!leavesWork(reply, request.rows)) return;
    }
    yield answer;
  }
}
