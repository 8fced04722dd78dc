import { TOP_BOX } from '../rules/study/leitner.js';
import { comparisonKey } from '../rules/text.js';
import { selectItems } from './itemRows.js';

const LIVE = 'owner_id = $owner AND collection_id = $collection AND deleted_at IS NULL';

// Each group is one range of the index, so no row is compared or sorted.
const RANGES = { unseen: 'due_at IS NULL', due: 'due_at <= $now', resting: 'due_at > $now' };
const GROUPS = Array.from({ length: TOP_BOX + 1 }, (_, box) => box)
  .flatMap((box) =>
    Object.entries(RANGES).map(
      ([state, range]) => `
        SELECT ${box} AS box, '${state}' AS state, json_group_array(rowid) AS members
        FROM items INDEXED BY items_by_box WHERE ${LIVE} AND box = ${box} AND ${range}`,
    ),
  )
  .join(' UNION ALL ');

/** What a session needs from a collection, read without loading the whole of it. */
export function studyRepository({ ownerId, clock, read }) {
  const within = (collectionId) => ({ $owner: ownerId, $collection: collectionId });

  return {
    /** The items as `{ box, overdue, members }` groups of equal weight. Members are references. */
    groups: (collectionId) =>
      read(async (sql) => {
        const rows = await sql.all(GROUPS, { ...within(collectionId), $now: clock.corrected() });
        return rows.map(({ box, state, members }) => ({
          box,
          overdue: state === 'due',
          members: JSON.parse(members),
        }));
      }),

    /** The items behind references, in the order given. */
    resolve: (collectionId, references) =>
      read((sql) =>
        selectItems(
          sql,
          `NOT INDEXED JOIN (SELECT key, value FROM json_each($references)) ON items.rowid = value
          WHERE ${LIVE} ORDER BY key`,
          { ...within(collectionId), $references: JSON.stringify(references) },
        ),
      ),

    /** Every item that is asked with the same text as one of `items`. */
    askedAlike(collectionId, items, { reverse }) {
      const side = reverse ? 'answer' : 'prompt';
      const keys = JSON.stringify(items.map((item) => comparisonKey(item[side])));
      return read((sql) =>
        selectItems(
          sql,
          `INDEXED BY items_in_order
          WHERE ${LIVE} AND ${side}_key IN (SELECT value FROM json_each($keys))`,
          { ...within(collectionId), $keys: keys },
        ),
      );
    },
  };
}
