import { LIMITS } from '../../src/rules/limits.js';
import { byKind, SYNC_KINDS, SYNCED_TABLES } from '../../src/rules/sync/tables.js';

const AHEAD_OF_ANSWERS = SYNC_KINDS.filter((kind) => kind !== 'answers');

/** Fills `records` with the first `limit` of these kinds, and gives the cursor that they reach. */
async function readPage(store, records, kinds, { after, upTo, limit }) {
  if (after === upTo || limit === 0) return after;
  let cursor = upTo;
  let seqs = [];
  for (const kind of kinds) {
    const { parent } = SYNCED_TABLES[kind];
    records[kind] = await store.changed(kind, {
      after,
      upTo: cursor,
      limit,
      columns: parent && [parent],
    });
    seqs = [...seqs, ...records[kind].map(({ seq }) => seq)].sort((a, b) => a - b);
    if (seqs.length >= limit) cursor = seqs[limit - 1];
  }
  for (const kind of kinds) records[kind] = records[kind].filter(({ seq }) => seq <= cursor);
  return cursor;
}

/**
 * The next page of records that a device at `position` lacks, by kind, and the cursors that it
 * reaches. Answers come only once all else has. It needs no transaction: whatever changes meanwhile
 * moves past the `ledger`, into a later pull.
 */
export async function pullRows(store, position, ledger) {
  if (position.cursor === ledger.counter && position.answerCursor === ledger.answerCounter) {
    return { records: {}, cursor: ledger.counter, answerCursor: ledger.answerCounter };
  }
  const records = byKind(() => []);
  const limit = LIMITS.syncPageRows;
  const rows = { after: position.cursor, upTo: ledger.counter, limit };
  const cursor = await readPage(store, records, AHEAD_OF_ANSWERS, rows);
  const room = limit - Object.values(records).flat().length;
  const answers = { after: position.answerCursor, upTo: ledger.answerCounter, limit: room };
  const answerCursor = await readPage(store, records, ['answers'], answers);

  async function sendEarly(kind, ids) {
    const found = await store.find({ [kind]: ids });
    records[kind].push(...found.filter(({ seq }) => seq > cursor));
  }
  // An item's box comes with it, so that it can be studied in the middle of a long sync.
  if (cursor < ledger.counter)
    await sendEarly(
      'progress',
      records.items.map(({ id }) => id),
    );
  // So does a collection that changed later than its rows: it says which generation they are in.
  await sendEarly(
    'collections',
    Object.values(records)
      .flat()
      .flatMap((r) => r.collectionId ?? []),
  );

  return { records, cursor, answerCursor };
}
