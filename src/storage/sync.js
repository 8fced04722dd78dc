import { STAMP_TOLERANCE, START_POSITION, SYNC_FIELDS, unpackRow } from '../rules/sync/syncRows.js';
import { byKind, SYNCED_TABLES } from '../rules/sync/tables.js';
import { applyEndings, findEndings } from './endedCollections.js';
import { applyRows } from './pulledRows.js';
import * as queue from './syncQueue.js';

const mapPage = (page, change) => byKind((kind) => change(page?.[kind] ?? [], kind));

/** The server turned away what was pushed for a collection that has ended, so it is not settled. */
function withoutEnded(page, endings) {
  const ended = new Set(endings.map(({ row }) => row.id));
  return mapPage(page, (rows, kind) => {
    const index = SYNC_FIELDS[kind].indexOf(SYNCED_TABLES[kind].parent ?? 'id');
    return rows.filter((values) => !ended.has(values[index]));
  });
}

async function readPosition(sql, ownerId) {
  const text = `SELECT epoch, cursor, answer_cursor AS answerCursor, mark
    FROM sync_positions WHERE owner_id = ?`;
  return (await sql.first(text, [ownerId])) ?? START_POSITION;
}

const savePosition = (sql, { ownerId, clock }, { position, waiting }) =>
  sql.run(
    `INSERT INTO sync_positions (owner_id, epoch, cursor, answer_cursor, mark, latest, clock_offset)
    VALUES ($owner, $epoch, $cursor, $answers, $mark, $latest, $offset)
    ON CONFLICT DO UPDATE SET epoch = $epoch, cursor = $cursor, answer_cursor = $answers,
      mark = $mark, latest = $latest, clock_offset = $offset`,
    {
      $owner: ownerId,
      $epoch: position.epoch,
      $cursor: position.cursor,
      $answers: position.answerCursor,
      $mark: position.mark,
      $latest: position.cursor + waiting.rows,
      $offset: clock.offset,
    },
  );

/** Whether the server has answered at least once, and its last answer left only history to fetch. */
async function isDownloaded(sql, ownerId) {
  const text = 'SELECT 1 FROM sync_positions WHERE owner_id = ? AND cursor >= latest';
  return (await sql.first(text, [ownerId])) !== null;
}

async function applyReply(sql, scope, { request, reply, clockError, recoveredTitle }) {
  const { ownerId } = scope;
  const pulled = mapPage(reply.rows, (rows, kind) => rows.map((values) => unpackRow(kind, values)));
  const endings = await findEndings(sql, ownerId, pulled.collections);
  await queue.settlePage(sql, ownerId, withoutEnded(request.rows, endings), reply.refused);
  if (clockError > STAMP_TOLERANCE || reply.refused.some(({ code }) => code === 'stampAhead')) {
    await queue.restampQueue(sql, ownerId, { now: reply.now, clockError });
  }
  await applyEndings(sql, scope, endings, { isFirstSync: request.epoch === null, recoveredTitle });
  await applyRows(sql, ownerId, pulled);
}

/** Narrows what a reply changes, so that a long history does not redraw the screens at every page. */
function topicOf({ request, reply: { rows, waiting, position, refused, restart } }) {
  if (restart) return 'restart';
  const mayChangeContent = request.epoch === null || refused.length > 0;
  if (mayChangeContent || rows.preferences || rows.collections || rows.items) return undefined;
  return waiting.answers > 0 && position.cursor === request.cursor ? 'history' : 'progress';
}

export function syncRepository(scope) {
  const { ownerId, clock, editedState } = scope;
  const read = (query, ...values) => scope.read((sql) => query(sql, ownerId, ...values));
  const write = (work, change) => scope.write(work, { origin: 'sync', ...change });
  return {
    position: () => read(readPosition),
    pendingPage: (after) => read(queue.readPendingPage, { after }),
    standing: () => read(queue.readStanding),
    isPartial: async () => editedState === 'pending' && !(await read(isDownloaded)),
    retryRefused: () => write((sql) => queue.requeueRefused(sql, ownerId)),

    /** Saves a reply's rows and position in one transaction, after whatever the learner waits for. */
    async saveReply(exchange) {
      const change = { topic: topicOf(exchange), hasMorePages: exchange.reply.waiting.rows > 0 };
      await scope.whenIdle();
      await write(async (sql) => {
        if (exchange.reply.restart) await queue.requeueSynced(sql, ownerId);
        else await applyReply(sql, scope, exchange);
        await savePosition(sql, scope, exchange.reply);
      }, change);
    },

    noteSynced() {
      const text = 'UPDATE sync_positions SET synced_at = ? WHERE owner_id = ?';
      return write((sql) => sql.run(text, [clock.device(), ownerId]), { topic: 'status' });
    },
  };
}
