import { LIMITS } from '../../src/rules/limits.js';
import { extendSummary, foldHistory, summariseHistory } from '../../src/rules/study/history.js';
import { createChangeSet, rowOf } from './changeSet.js';

/** By item, the stored answers that belong to these progress rows, with `unsaved` laid over them. */
async function readHistories(store, rows, unsaved = []) {
  const histories = new Map(rows.map((row) => [row.id, { row, answers: new Map() }]));
  let stored = [];
  for (const collectionId of new Set(rows.map((row) => row.collectionId))) {
    const itemIds = rows.filter((row) => row.collectionId === collectionId).map(({ id }) => id);
    stored = stored.concat(await store.answersTo(collectionId, itemIds));
  }
  for (const answer of [...stored.map((record) => rowOf('answers', record)), ...unsaved]) {
    const history = histories.get(answer.itemId);
    if (history?.row.generation === answer.generation) history.answers.set(answer.id, answer);
  }
  return [...histories.values()].map(({ row, answers }) => ({
    row,
    answers: [...answers.values()],
  }));
}

/**
 * Brings up to date the summary of each item whose answers or starting point a push changed. A
 * history is read only where the push did more than add to its end.
 */
export async function summariseChanges(store, changes) {
  const answers = changes.changedRows('answers');
  const added = new Map(changes.changedRows('progress').map(({ id }) => [id, []]));
  for (const answer of answers) {
    if (!added.has(answer.itemId)) added.set(answer.itemId, []);
    added.get(answer.itemId).push(answer);
  }

  const toReplay = [];
  for (const [id, itemAnswers] of added) {
    const row = changes.get('progress', id);
    const summary = row.summary && extendSummary(row.summary, itemAnswers);
    if (summary) changes.put('progress', { ...row, summary });
    else toReplay.push(row);
  }
  for (const history of await readHistories(store, toReplay, answers)) {
    changes.put('progress', {
      ...history.row,
      summary: summariseHistory(history.row, history.answers),
    });
  }
}

/** Past the account's limit, the oldest answers become part of their items' starting points. */
export async function foldOldestAnswers(store, limits) {
  const { ledger } = await store.readStanding();
  const changes = createChangeSet(store, ledger, limits);
  const limit = Math.min(changes.allowance.extraAnswers(), 2 * LIMITS.syncPageRows);
  if (limit <= 0) return;
  const records = await store.changed('answers', {
    after: 0,
    upTo: ledger.answerCounter,
    limit,
  });
  const oldest = records.map((record) => rowOf('answers', record));
  const stamps = new Map();
  for (const { itemId, updatedAt } of oldest)
    stamps.set(itemId, Math.max(updatedAt, stamps.get(itemId) ?? 0));
  await changes.load({ progress: [...stamps.keys()] });

  const gone = new Map(oldest.map((answer) => [answer.id, answer]));
  const rows = [...stamps.keys()].flatMap((id) => changes.get('progress', id) ?? []);
  for (const history of await readHistories(store, rows)) {
    const { row, folded } = foldHistory(history.row, history.answers, stamps.get(history.row.id));
    changes.put('progress', row);
    for (const answer of folded) gone.set(answer.id, answer);
  }
  changes.remove('answers', [...gone.values()]);
  changes.save();
}
