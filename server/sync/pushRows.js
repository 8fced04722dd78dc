import { summariseHistory } from '../../src/rules/study/history.js';
import { mergeRows, newRow } from '../../src/rules/sync/changeRows.js';
import { parseRow } from '../../src/rules/sync/parseRow.js';
import { isAhead } from '../../src/rules/sync/restamp.js';
import { stageOf } from '../../src/rules/sync/syncRows.js';
import { CHILD_KINDS, byKind } from '../../src/rules/sync/tables.js';
import { isLive } from './allowance.js';
import { createChangeSet } from './changeSet.js';
import { summariseChanges } from './histories.js';

/** Sorts a request's rows into those worth merging, by kind, and those refused outright. */
export function checkRows(page, now) {
  const refused = [];
  function check(kind, values) {
    const row = parseRow(kind, values);
    if (row && !isAhead(row.updatedAt, now)) return row;
    const id = typeof values?.[0] === 'string' ? values[0] : null;
    refused.push({ kind, id, code: row ? 'stampAhead' : 'invalid' });
  }
  const rows = byKind((kind) =>
    (page[kind] ?? []).map((values) => check(kind, values)).filter(Boolean),
  );
  return { rows, refused };
}

const valuesOf = (rows, field) => rows.map((row) => row[field]);

const studiedIn = ({ progress, answers }) => [
  ...valuesOf(progress, 'id'),
  ...valuesOf(answers, 'itemId'),
];

/** An item's first answer in a generation starts its progress row. */
function progressFor({ itemId: id, collectionId, generation }) {
  const row = newRow('progress', { id, collectionId, generation }, 0);
  return { ...row, summary: summariseHistory(row, []) };
}

/**
 * Merges checked rows into a store that is held exclusively. Gives the ledger afterwards, the
 * rows refused, the collections whose contents must go, and by kind the records that the device
 * needs back: whatever differs from what it sent.
 */
export async function pushRows(store, ledger, { rows, refused: refusedOutright }, limits) {
  const changes = createChangeSet(store, ledger, limits);
  const { textOf } = changes;
  const refused = [...refusedOutright];
  const returned = byKind(() => new Set());
  const refuse = (kind, { id }, code) => void refused.push({ kind, id, code });

  function merge(kind, row) {
    const stored = changes.get(kind, row.id);
    let merged = stored ? mergeRows(kind, stored, row) : row;
    if (merged !== row && textOf(kind, merged) !== textOf(kind, row)) returned[kind].add(row.id);
    if (merged === stored) return;
    if (kind === 'progress' && merged.stamps.start !== stored?.stamps.start) {
      merged = { ...merged, summary: null };
    }
    const obstacle = changes.allowance.obstacleTo(kind, merged, stored);
    if (!obstacle) changes.put(kind, merged);
    // At a limit, the deletion of a row that the server never had needs no record.
    else if (isLive(merged)) refuse(kind, row, obstacle);
  }

  /** A row whose collection is gone loses to that collection's row. */
  function hasLiveParent(kind, row) {
    const { collectionId, generation } = row;
    const lead = stageOf({ generation }) - stageOf(changes.get('collections', collectionId) ?? {});
    if (lead < 0) returned.collections.add(collectionId);
    if (lead > 0)
      refuse(kind, row, refused.find(({ id }) => id === collectionId)?.code ?? 'invalid');
    return lead === 0;
  }

  function mergeAnswer(answer) {
    const isStarted = () => {
      const row = changes.get('progress', answer.itemId);
      return row?.generation === answer.generation && row.collectionId === answer.collectionId;
    };
    if (!isStarted()) merge('progress', progressFor(answer));
    if (isStarted()) merge('answers', answer);
    else if (isLive(answer)) {
      refuse('answers', answer, changes.get('progress', answer.itemId) ? 'invalid' : 'accountFull');
    }
  }

  const parentIds = CHILD_KINDS.flatMap((kind) => valuesOf(rows[kind], 'collectionId'));
  await changes.load({
    ...byKind((kind) => valuesOf(rows[kind], 'id')),
    collections: [...valuesOf(rows.collections, 'id'), ...parentIds],
    progress: studiedIn(rows),
  });
  // A deletion that is sent again may follow a crash that left some of the contents.
  const ended = rows.collections.filter(
    (row) =>
      stageOf(row) + Number(!isLive(row)) > stageOf(changes.get('collections', row.id) ?? {}),
  );
  for (const row of rows.collections) merge('collections', row);

  const [items, progress, answers] = CHILD_KINDS.map((kind) =>
    rows[kind].filter((row) => hasLiveParent(kind, row)),
  );
  if (items.length > 0) {
    const counts = await store.readItemCounts([...new Set(valuesOf(items, 'collectionId'))]);
    for (const { id, count } of counts) changes.allowance.itemCounts.set(id, count);
  }

  for (const row of rows.preferences) merge('preferences', row);
  for (const row of items) merge('items', row);
  for (const row of progress) merge('progress', row);
  answers.forEach(mergeAnswer);
  await summariseChanges(store, changes);
  returned.progress = new Set(
    studiedIn({ progress, answers }).filter((id) => changes.get('progress', id)),
  );

  const winners = byKind((kind) =>
    [...returned[kind]].map((id) => ({ id, data: textOf(kind, changes.get(kind, id)) })),
  );
  const after = changes.save();
  const mustFold = changes.allowance.extraAnswers() > 0;
  return { after, refused, ended, mustFold, winners };
}
