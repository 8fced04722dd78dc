import { searchKey } from '../rules/text.js';
import { dayValues, DUE_TODAY } from './dueToday.js';
import { selectItems } from './itemRows.js';

// Missed twice or more, and in at least a third of its answers.
const OFTEN_MISSED = `due_at IS NOT NULL AND EXISTS (
  SELECT 1 FROM progress WHERE progress.owner_id = items.owner_id AND progress.id = items.id
    AND wrong_count >= 2 AND wrong_count * 2 >= correct_count)`;

const HAS_TAG = `tags != '[]' AND EXISTS (SELECT 1 FROM json_each(tags) WHERE value GLOB $tag)`;

/** A GLOB pattern for this very text in any letter case. SQLite itself folds only A to Z. */
function inAnyCase(text) {
  return text.replace(/[\p{L}*?[]/gu, (letter) => {
    const forms = [letter, letter.toLowerCase(), letter.toUpperCase()];
    return `[${forms.filter((form) => form.length === letter.length).join('')}]`;
  });
}

const STATES = {
  new: () => ['due_at IS NULL AND NOT set_aside'],
  due: (clock) => [`${DUE_TODAY} AND NOT set_aside`, dayValues(clock)],
  missed: () => [OFTEN_MISSED],
  aside: () => ['set_aside'],
};

// Each gives a condition and its values.
const PARTS = {
  only: (state, clock) => STATES[state](clock),
  search: (text) => ['instr(search_text, $search)', { $search: searchKey(text) }],
  tag: (tag) => [HAS_TAG, { $tag: inAnyCase(tag) }],
  setAside: (flag) => [flag ? 'set_aside' : 'NOT set_aside'],
  ids: (ids) => ['items.id IN (SELECT value FROM json_each($ids))', { $ids: JSON.stringify(ids) }],
};

/**
 * A filter of `toItemFilter` as one condition on `items`, with its named values. It may also hold
 * `ids` or `setAside`.
 */
export function matching(filter, clock) {
  const parts = Object.entries(filter ?? {}).map(([name, value]) => PARTS[name](value, clock));
  return {
    where: parts.map(([condition]) => condition).join(' AND ') || 'true',
    values: Object.assign({}, ...parts.map(([, values]) => values)),
  };
}

export const IN_LIST = `INDEXED BY items_in_order
  WHERE owner_id = $owner AND collection_id = $collection AND deleted_at IS NULL`;

/** The clauses after `FROM items` that leave what a filter shows of a collection, and their values. */
export function shownIn({ ownerId, clock }, collectionId, filter) {
  const { where, values } = matching(filter, clock);
  return {
    shown: `${IN_LIST} AND ${where}`,
    values: { $owner: ownerId, $collection: collectionId, ...values },
  };
}

/** The first items of what `shownIn` leaves, in the list's order. */
export const selectShown = (sql, { shown, values }, limit) =>
  selectItems(sql, `${shown} ORDER BY position, id LIMIT $limit`, { ...values, $limit: limit });
