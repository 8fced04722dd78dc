import { countRows, START_POSITION } from '../../src/rules/sync/syncRows.js';
import { SYNC_KINDS, SYNC_PROTOCOL } from '../../src/rules/sync/tables.js';
import { ACCOUNT_ROW_LIMITS } from './allowance.js';
import { emptyCollection } from './emptyCollection.js';
import { foldOldestAnswers } from './histories.js';
import { pullRows } from './pullRows.js';
import { checkRows, pushRows } from './pushRows.js';

/** Joins the stored JSON of each row into the reply, once for each id, the later mention winning. */
function replyText(head, winners = {}, pulled = {}) {
  const kinds = SYNC_KINDS.filter((kind) => winners[kind]?.length || pulled[kind]?.length);
  const lists = kinds.map((kind) => {
    const rows = new Map();
    for (const source of [winners, pulled])
      source[kind]?.forEach(({ id, data }) => rows.set(id, data));
    return `"${kind}":[${[...rows.values()]}]`;
  });
  const text = JSON.stringify({ protocol: SYNC_PROTOCOL, ...head });
  return lists.length > 0 ? `${text.slice(0, -1)},"rows":{${lists}}}` : text;
}

/** Says only what is news, since most syncs bring none. */
function standingOf(request, position, ledger) {
  const hasMoved = Object.keys(position).some((name) => position[name] !== request[name]);
  const rows = ledger.counter - position.cursor;
  const answers = ledger.answerCounter - position.answerCursor;
  return {
    ...(hasMoved && { position }),
    ...(rows + answers > 0 && { waiting: { rows, answers } }),
  };
}

/** Whether this database has all the history that the device has seen. */
const knowsPosition = async (store, ledger, { cursor, answerCursor, mark }) =>
  cursor <= ledger.counter &&
  answerCursor <= ledger.answerCounter &&
  (mark === null || mark === ledger.mark || store.hasMark(mark));

/** Gives the store's standing, and what was `pushed` unless the device has to start over. */
async function receive(store, request, checked, limits) {
  const { epoch, entitlements, ledger } = await store.readStanding();
  if ((request.epoch ?? epoch) !== epoch || !(await knowsPosition(store, ledger, request))) {
    return { epoch, before: ledger };
  }
  const pushed =
    countRows(checked.rows) > 0
      ? await pushRows(store, ledger, checked, limits)
      : { after: ledger, refused: checked.refused, ended: [], winners: {} };
  return { epoch, entitlements, before: ledger, pushed };
}

/** Answers one sync request from a user's rowStore, as JSON text. */
export async function answerSync(store, request, { now, limits = ACCOUNT_ROW_LIMITS }) {
  const checked = checkRows(request.rows, now);
  const receiveIn = (held) => receive(held, request, checked, limits);
  const { epoch, entitlements, before, pushed } =
    countRows(checked.rows) > 0 ? await store.exclusively(receiveIn) : await receiveIn(store);
  if (!pushed) {
    const standing = standingOf(request, { ...START_POSITION, epoch }, before);
    return replyText({ now, restart: true, ...standing });
  }

  const { after, refused, ended, mustFold, winners } = pushed;
  for (const collection of ended) await emptyCollection(store, collection, limits);

  // A device that has caught up steps over the rows that it has just sent.
  const { records, cursor, answerCursor } = await pullRows(store, request, before);
  const position = {
    epoch,
    cursor: cursor === before.counter ? after.counter : cursor,
    answerCursor: answerCursor === before.answerCounter ? after.answerCounter : answerCursor,
    mark: after.mark,
  };
  if (mustFold) await store.exclusively((held) => foldOldestAnswers(held, limits));

  const head = {
    now,
    ...standingOf(request, position, after),
    ...(entitlements > 0 && { entitlements }),
    ...(refused.length > 0 && { refused }),
  };
  return replyText(head, winners, records);
}
