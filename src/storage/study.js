import { dayValues } from './dueToday.js';
import { DRAWABLE, FIRST_ANSWERS, missedSince, UNSEEN } from './figures.js';
import { matching } from './itemFilter.js';

// A draw works on references, which are rowids, and so reads one index and only the drawn rows.

const LIVE = 'owner_id = $owner AND collection_id = $collection AND deleted_at IS NULL';
const BY_BOX = `items INDEXED BY items_by_box WHERE ${LIVE}`;
const IN_ORDER = `items INDEXED BY items_in_order WHERE ${LIVE}`;

const listed = (name) => `SELECT value FROM json_each(${name})`;
const referencesTo = (ids) =>
  `(SELECT rowid FROM items WHERE owner_id = $owner AND id IN (${ids}))`;

// Each gives a condition and its values.
const NARROWINGS = {
  among: (ids) => [`rowid IN ${referencesTo(listed('$among'))}`, { $among: JSON.stringify(ids) }],
  missedSince: (time) => [`(${missedSince('$missedSince')}) IS NOT true`, { $missedSince: time }],
  unansweredSince: (time, clock) => [
    `rowid NOT IN ${referencesTo(`SELECT item_id FROM (${FIRST_ANSWERS})`)}`,
    { $since: time, $dayEnd: dayValues(clock).$dayEnd },
  ],
  filter: (filter, clock) => Object.values(matching(filter, clock)),
};

function poolQuery({ length, newLimit, without, ...narrowing }, clock) {
  const parts = Object.keys(NARROWINGS)
    .filter((name) => narrowing[name])
    .map((name) => NARROWINGS[name](narrowing[name], clock));
  const values = Object.assign({ $now: clock.corrected() }, ...parts.map(([, own]) => own));
  const source = without
    ? `${BY_BOX} AND rowid NOT IN ${referencesTo(listed('$without'))}`
    : BY_BOX;
  if (without) values.$without = JSON.stringify(without);

  const lists = [
    `'boxes', (SELECT json_group_array(json_array(box, json(overdue), json(others))) FROM (
      SELECT box, json_group_array(rowid) FILTER (WHERE box_due_at <= $now) AS overdue,
        json_group_array(rowid) FILTER (WHERE (box_due_at <= $now) IS NOT true) AS others
      FROM ${[source, DRAWABLE, ...parts.map(([condition]) => condition)].join(' AND ')}
      GROUP BY box))`,
  ];
  function addList(name, clauses, limit) {
    lists.push(`'${name}', (SELECT json_group_array(reference) FROM (
      SELECT rowid AS reference FROM ${source} AND ${clauses} LIMIT $${name}))`);
    values[`$${name}`] = limit;
  }
  if (narrowing.missedSince)
    addList('missed', `${missedSince('$missedSince')} ORDER BY due_at`, length);
  if (newLimit) addList('unseen', `${UNSEEN} ORDER BY position, id`, Math.min(newLimit, length));
  return { text: `SELECT json_object(${lists}) AS json`, values };
}

const CARDS = `SELECT json_group_array(json_object(
  'reference', rowid, 'id', id, 'prompt', prompt, 'answer', answer, 'note', note,
  'distractors', json(distractors), 'promptLang', prompt_lang, 'answerLang', answer_lang,
  'promptSayAs', prompt_say_as, 'answerSayAs', answer_say_as,
  'mediaType', media_type, 'mediaId', media_id, 'mediaSide', media_side,
  'box', box, 'dueAt', due_at)) AS json FROM items NOT INDEXED WHERE ${LIVE}`;

const DRAWN = listed('$references');

/** The list is cut into as many stretches as there are spots, and each spot picks within its own. */
const SAMPLED = `
  SELECT (SELECT rowid FROM ${IN_ORDER} AND position >= first + CAST((key + value) * stretch AS INT)
    ORDER BY position LIMIT 1)
  FROM (
    SELECT first, max(1.0, (last - first + 1.0) / json_array_length($spots)) AS stretch
    FROM (SELECT min(position) AS first FROM ${IN_ORDER}), (SELECT max(position) AS last FROM ${IN_ORDER})
  ), json_each($spots)`;

const withSample = (asked, given) => `
  WITH sample AS MATERIALIZED (${DRAWN} UNION ${SAMPLED})
  ${CARDS} AND rowid IN (
    SELECT * FROM sample
    UNION ALL SELECT rowid FROM ${IN_ORDER}
      AND ${asked} IN (SELECT ${asked} FROM items WHERE rowid IN (${DRAWN}))
    UNION ALL SELECT * FROM (SELECT rowid FROM ${IN_ORDER}
      AND ${given} IN (SELECT ${given} FROM items WHERE rowid IN sample)
      LIMIT 3 * json_array_length($spots)))`;

const WITH_SAMPLE = {
  forward: withSample('prompt_key', 'answer_key'),
  reverse: withSample('answer_key', 'prompt_key'),
};

function inOrderOf(references, items) {
  const byReference = new Map(items.map((item) => [item.reference, item]));
  return references.flatMap((reference) => byReference.get(reference) ?? []);
}

/** What a session needs from a collection, read without loading the whole of it. */
export function studyRepository({ ownerId, clock, read }) {
  async function readJson(text, collectionId, values) {
    const within = { $owner: ownerId, $collection: collectionId };
    return JSON.parse((await read((sql) => sql.first(text, { ...within, ...values }))).json);
  }

  return {
    /**
     * What a round of `length` may draw, never an item that is set aside or in `without`:
     * - `missed`: the items missed since `missedSince`, and not right again;
     * - `groups`: as `{ box, overdue, members }`, the others that match `filter`, are `among` some ids
     *   and have been `unansweredSince` a time, where those are given;
     * - `unseen`: the first `newLimit` new items.
     */
    async pool(collectionId, round) {
      const { text, values } = poolQuery(round, clock);
      const { boxes, missed = [], unseen = [] } = await readJson(text, collectionId, values);
      const groups = boxes.flatMap(([box, overdue, others]) => [
        { box, overdue: true, members: overdue },
        { box, overdue: false, members: others },
      ]);
      const lists = [missed, unseen, ...groups.map(({ members }) => members)];
      return { missed, groups, unseen, size: lists.reduce((sum, { length }) => sum + length, 0) };
    },

    /** The items behind references, in the order given. */
    async resolve(collectionId, references) {
      const values = { $references: JSON.stringify(references) };
      const text = `${CARDS} AND rowid IN (${DRAWN})`;
      return inOrderOf(references, await readJson(text, collectionId, values));
    },

    /**
     * The same, as `drawn`, and a `sample` to form their options from: themselves, an item for each of
     * the random `spots`, all that are asked like a drawn one, and those that share an answer with any.
     */
    async resolveWithSample(collectionId, references, { reverse, spots }) {
      const values = { $references: JSON.stringify(references), $spots: JSON.stringify(spots) };
      const sample = await readJson(
        WITH_SAMPLE[reverse ? 'reverse' : 'forward'],
        collectionId,
        values,
      );
      return { drawn: inOrderOf(references, sample), sample };
    },

    /** How many items have been `answered` since a time, and how many were `right` at the first try. */
    firstTries: (collectionId, since) =>
      readJson(
        `SELECT json_object('answered', count(*), 'right', total(outcome = 'right')) AS json
        FROM (${FIRST_ANSWERS}) WHERE collection_id = $collection AND outcome != 'known'`,
        collectionId,
        { $since: since, $dayEnd: dayValues(clock).$dayEnd },
      ),
  };
}
