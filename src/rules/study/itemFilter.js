/** What `only` can narrow a collection to, in the order of the list's chips. */
export const ITEM_STATES = ['new', 'due', 'missed', 'aside'];

const trimmed = (value) => (typeof value === 'string' ? value.trim() : '');

/**
 * The part of a collection that a route's params or the list's controls name: those of
 * `{ search, tag, only }` that are in use, or null for the whole. An item has to match them all.
 */
export function toItemFilter({ search, tag, only, dueOnly }) {
  // Addresses that version 1.0 made say `dueOnly`.
  const state = String(dueOnly) === 'true' ? 'due' : only;
  const parts = Object.entries({
    search: trimmed(search),
    tag: trimmed(tag),
    only: ITEM_STATES.includes(state) && state,
  }).filter(([, value]) => value);
  return parts.length > 0 ? Object.fromEntries(parts) : null;
}
