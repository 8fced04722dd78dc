import { v7 } from 'uuid';
import { getRandomValues } from './randomValues';

const BYTES_PER_ID = 16;

// Asking the system for random bytes is slow on a phone, so one call serves 64 ids.
const pool = new Uint8Array(64 * BYTES_PER_ID);
let used = pool.length;
let last = { msecs: 0, seq: 0 };

/** UUIDs that sort in the order they were made, which keeps inserts at the end of an index. */
export function newId() {
  if (used === pool.length) {
    getRandomValues(pool);
    used = 0;
  }
  const random = pool.subarray(used, (used += BYTES_PER_ID));
  const now = Date.now();
  last =
    now > last.msecs
      ? { msecs: now, seq: (random[0] << 22) | (random[1] << 14) | (random[2] << 6) }
      : { msecs: last.msecs, seq: last.seq + 1 };
  return v7({ random, ...last });
}
