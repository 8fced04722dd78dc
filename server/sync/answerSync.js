import { countRows, SYNC_KINDS } from '../../src/rules/sync/syncRows.js';
import { pullRows } from './pullRows.js';
import { checkRows, pushRows } from './pushRows.js';

/** Joins the stored JSON of each row into the reply, once for each id, the later mention winning. */
function replyText(head, ...sources) {
  let text = JSON.stringify(head).slice(0, -1);
  for (const kind of SYNC_KINDS) {
    const records = sources.flatMap((source) => source[kind] ?? []);
    const rows = new Map(records.map(({ id, data }) => [id, data]));
    if (rows.size > 0) text += `,"${kind}":[${[...rows.values()]}]`;
  }
  return `${text}}`;
}

/** Answers one sync request from a user's rowStore, as JSON text. */
export async function answerSync(store, request, { epoch, now }) {
  const counter = await store.readCounter();
  // A cursor past the counter means that the database was restored, and its epoch left as it was.
  if ((request.epoch ?? epoch) !== epoch || request.cursor > counter) {
    return replyText({ epoch, cursor: 0, latest: counter, now, restart: true });
  }

  const checked = checkRows(request, now);
  const pushed =
    countRows(checked.rows) > 0
      ? await store.exclusively((held) => pushRows(held, checked.rows))
      : { before: counter, after: counter, refused: [], winners: {} };

  // A device that has caught up steps over the rows that it has just sent.
  const pulled = await pullRows(store, { after: request.cursor, upTo: pushed.before });
  const cursor = pulled.cursor === pushed.before ? pushed.after : pulled.cursor;

  const refused = [...checked.refused, ...pushed.refused];
  const head = { epoch, cursor, latest: pushed.after, now, ...(refused.length > 0 && { refused }) };
  return replyText(head, pushed.winners, pulled.records);
}
