import { learnerDay } from '../rules/study/day.js';
import { TOP_BOX } from '../rules/study/leitner.js';
import { summarise } from '../rules/study/mastery.js';
import { dayValues, DUE_TODAY } from './dueToday.js';

// Each count is a few ranges of one index, so no item's row is read.

const BOXES = Array.from({ length: TOP_BOX + 1 }, (_, box) => box);

/** Naming every value of a column lets SQLite reach those that follow it in the index. */
export const DRAWABLE = `set_aside = 0 AND box IN (${BOXES})`;
export const UNSEEN = 'box = 0 AND set_aside = 0 AND due_at IS NULL';

/** A miss is due at once, so its due time is the time of the miss. */
export const missedSince = (time) => `box = 0 AND set_aside = 0 AND due_at >= ${time}`;

/** Each item's first answer from `$since` on. */
export const FIRST_ANSWERS = `
  SELECT item_id, collection_id, outcome, due_before, min(updated_at)
  FROM answers INDEXED BY answers_by_time
  WHERE owner_id = $owner AND answered_at >= $since AND answered_at < $dayEnd AND outcome NOT NULL
  GROUP BY item_id`;

const ITEMS = `items INDEXED BY items_by_box
  WHERE owner_id = $owner AND collection_id = c.id AND deleted_at IS NULL`;

const countOf = (condition) => `(SELECT count(*) FROM ${ITEMS} AND ${condition})`;

const COUNTS = `(
  SELECT json_object(
    'boxCounts', json_array(${BOXES.map((box) => countOf(`set_aside IN (0, 1) AND box = ${box}`))}),
    'newCount', ${countOf(UNSEEN)},
    'asideCount', ${countOf('set_aside = 1')},
    'dueCount', count(*) FILTER (WHERE ${DUE_TODAY}),
    'missedCount', count(*) FILTER (WHERE ${missedSince('$dayStart')} AND ${DUE_TODAY}),
    'dueByTomorrow', count(*))
  FROM ${ITEMS} AND ${DRAWABLE} AND due_at < $tomorrowEnd)`;

const latest = (column) => `(
  SELECT max(${column}) FROM progress
  WHERE owner_id = $owner AND collection_id = c.id AND ${column} IS NOT NULL)`;

const ANSWERED_TODAY = `
  SELECT collection_id, count(*) FILTER (WHERE due_before < $dayEnd) AS wereDue,
    count(*) FILTER (WHERE due_before IS NULL AND outcome != 'known') AS wereNew
  FROM (${FIRST_ANSWERS}) GROUP BY collection_id`;

const countValues = ({ ownerId, clock }) => ({
  $owner: ownerId,
  ...dayValues(clock),
  $tomorrowEnd: learnerDay(clock.corrected(), 1).end,
});

export async function selectFigures(sql, scope, collectionId) {
  const text = `SELECT ${COUNTS} AS counts FROM (SELECT $id AS id) c`;
  const { counts } = await sql.first(text, { ...countValues(scope), $id: collectionId });
  return summarise(JSON.parse(counts));
}

/**
 * The rows of `collections`, a query that takes `$owner`, with all that Today's plan needs. It is one
 * query, so that every figure on Home is of the same moment.
 */
export async function selectWithFigures(sql, scope, collections) {
  const values = countValues(scope);
  const rows = await sql.all(
    `SELECT c.*, ${COUNTS} AS counts, wereDue, wereNew,
      ${latest('last_seen_at')} AS lastStudiedAt, ${latest('first_seen_at')} AS lastNewAt
    FROM (${collections}) c LEFT JOIN (${ANSWERED_TODAY}) ON collection_id = c.id
    ORDER BY createdAt DESC, id DESC`,
    { ...values, $since: values.$dayStart },
  );
  return rows.map(({ counts, wereDue, wereNew, ...row }) => ({
    ...row,
    figures: summarise(JSON.parse(counts)),
    answeredToday: { wereDue: wereDue ?? 0, wereNew: wereNew ?? 0 },
  }));
}
