import { selectRows } from './rows.js';

/** Takes an owner and a collection as its values. */
export const IN_COLLECTION = `INDEXED BY items_in_order
  WHERE owner_id = ? AND collection_id = ? AND deleted_at IS NULL`;

/** The items that `SELECT * FROM items <clauses>` would give, in its order. */
export const selectItems = (sql, clauses, values) => selectRows(sql, 'items', clauses, values);
