import { listTags } from '../rules/tags.js';
import { IN_LIST, selectShown, shownIn } from './itemFilter.js';

// Counts the items from each row back to the one before it, in the index alone. Numbering every item
// with a window function takes many times as long.
const STEPS = `
  WITH spans AS MATERIALIZED (
    SELECT value ->> 0 AS from_position, value ->> 1 AS from_id,
      value ->> 2 AS to_position, value ->> 3 AS to_id
    FROM json_each($spans))
  SELECT json_group_array((
    SELECT count(*) FROM items ${IN_LIST} AND position BETWEEN from_position AND to_position
      AND (position > from_position OR id > from_id) AND (position < to_position OR id <= to_id)
  )) AS json FROM spans`;

/** Gives each of `items`, which are in list order, its `number` in the whole collection. */
async function numbered(sql, { $owner, $collection }, items) {
  const places = [[-1, ''], ...items.map(({ position, id }) => [position, id])];
  const spans = items.map((_, index) => [...places[index], ...places[index + 1]]);
  const { json } = await sql.first(STEPS, { $owner, $collection, $spans: JSON.stringify(spans) });
  const steps = JSON.parse(json);
  let number = 0;
  return items.map((item, index) => ({ ...item, number: (number += steps[index]) }));
}

/** The part of a collection that a filter shows. A null filter shows it all. */
export function shownRepository(scope) {
  function reading(work) {
    return (collectionId, filter, ...rest) =>
      scope.read((sql) => work(sql, shownIn(scope, collectionId, filter), ...rest));
  }

  return {
    rows: reading(async (sql, part, limit) =>
      numbered(sql, part.values, await selectShown(sql, part, limit)),
    ),

    tally: reading((sql, { shown, values }) =>
      sql.first(
        `SELECT count(*) AS itemCount, count(*) FILTER (WHERE set_aside) AS asideCount
        FROM items ${shown}`,
        values,
      ),
    ),

    ids: reading(async (sql, { shown, values }) => {
      const { json } = await sql.first(
        `SELECT json_group_array(id) AS json FROM items ${shown}`,
        values,
      );
      return JSON.parse(json);
    }),

    /** As `{ tag, count }`. Items share few sets of tags, so each set is opened only once. */
    tags: reading(async (sql, { shown, values }) => {
      const { json } = await sql.first(
        `SELECT json_group_array(json_object('tag', tag, 'count', count)) AS json FROM (
          SELECT value AS tag, sum(uses) AS count
          FROM (SELECT tags, count(*) AS uses FROM items ${shown} AND tags != '[]' GROUP BY tags),
            json_each(tags)
          GROUP BY value ORDER BY count DESC)`,
        values,
      );
      return listTags(JSON.parse(json));
    }),
  };
}
