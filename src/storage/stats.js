import { learnerDay } from '../rules/study/day.js';
import { dayValues, DUE_TODAY } from './dueToday.js';
import { DRAWABLE } from './figures.js';

const ANSWERS_OF_DAY = `answers INDEXED BY answers_by_time WHERE owner_id = $owner
  AND answered_at >= day.value ->> 'start' AND answered_at < day.value ->> 'end'`;

const forEachDay = (figure) =>
  `SELECT json_group_array(${figure}) AS json FROM json_each($days) day`;

const ANSWER_COUNTS = forEachDay(`json((
  SELECT json_object('right', total(outcome = 'right'), 'wrong', total(outcome = 'wrong'))
  FROM ${ANSWERS_OF_DAY}))`);

const WAS_STUDIED = forEachDay(
  `EXISTS (SELECT 1 FROM ${ANSWERS_OF_DAY} AND outcome IN ('right', 'wrong'))`,
);

// Only box 1 can be due before the day ends and yet not today, and then it is due tomorrow.
const DUE_TIMES = `
  SELECT json_group_array(iif(${DUE_TODAY}, 0, max(due_at, $dayEnd))) AS json
  FROM items INDEXED BY items_by_box
  WHERE owner_id = $owner AND collection_id IN (SELECT value FROM json_each($collections))
    AND deleted_at IS NULL AND ${DRAWABLE} AND due_at < $until`;

const MOST_MISSED = `
  SELECT json_group_array(json(item)) AS json FROM (
    SELECT json_object('id', id, 'prompt', prompt, 'answer', answer, 'promptLang', prompt_lang,
      'answerLang', answer_lang, 'promptSayAs', prompt_say_as, 'wrongCount', wrong_count) AS item
    FROM progress INDEXED BY progress_by_misses CROSS JOIN items USING (owner_id, id)
    WHERE owner_id = $owner AND wrong_count > 0 AND deleted_at IS NULL AND NOT items.set_aside
      AND progress.collection_id IN (SELECT value FROM json_each($collections))
    ORDER BY wrong_count DESC LIMIT $limit)`;

const DAYS_AT_A_TIME = 128;

/** What the Progress screen shows. "I know this" is no answer here. */
export function statsRepository({ ownerId, clock, read }) {
  const readJson = async (text, values) =>
    JSON.parse((await read((sql) => sql.first(text, { $owner: ownerId, ...values }))).json);
  const days = (count, offsetOf) =>
    Array.from({ length: count }, (_, index) => learnerDay(clock.corrected(), offsetOf(index)));

  return {
    /** `{ start, right, wrong }` for each of the last `count` days, ending with today. */
    async answersByDay(count) {
      const span = days(count, (index) => index + 1 - count);
      const counts = await readJson(ANSWER_COUNTS, { $days: JSON.stringify(span) });
      return span.map(({ start }, index) => ({ start, ...counts[index] }));
    },

    /** Days in a row with an answer. Until it ends, a today without one breaks nothing. */
    async streak() {
      const studied = [];
      while (!studied.includes(0, 1)) {
        const span = days(DAYS_AT_A_TIME, (index) => -(studied.length + index));
        studied.push(...(await readJson(WAS_STUDIED, { $days: JSON.stringify(span) })));
      }
      return studied[0] + studied.indexOf(0, 1) - 1;
    },

    /** `{ start, count }` of what falls due in these collections on `count` days, from today. */
    async dueByDay(collectionIds, count) {
      const span = days(count, (index) => index);
      const due = span.map(({ start }) => ({ start, count: 0 }));
      const values = { $collections: JSON.stringify(collectionIds), $until: span.at(-1).end };
      for (const time of await readJson(DUE_TIMES, { ...values, ...dayValues(clock) })) {
        due[span.findIndex(({ end }) => time < end)].count += 1;
      }
      return due;
    },

    /** The items of these collections with the most wrong answers, each with its `wrongCount`. */
    mostMissed: (collectionIds, limit) =>
      readJson(MOST_MISSED, { $collections: JSON.stringify(collectionIds), $limit: limit }),
  };
}
