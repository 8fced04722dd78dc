import { MINUTE } from '../time.js';

/** For how long a finished sync vouches that nothing has changed on other devices. */
const UP_TO_DATE_FOR = 10 * MINUTE;

export const BEFORE_SYNC = {
  status: 'idle',
  error: null,
  progress: null,
  syncedAt: null,
  hasNewChanges: false,
  pending: 0,
  scores: 0,
  refused: [],
  refusedCount: 0,
  /** How many purchases and redeemed codes the server knows of. */
  entitlements: 0,
};

export const NO_TRANSFERS = {
  /** Why each file that stays on this device does, by id. */
  refused: {},
  /** True from the start of an upload until the server is known to have all that it will take. */
  isSending: false,
  toSend: 0,
  toFetch: 0,
};

export const isVersionMismatch = (code) => code === 'appBehind' || code === 'serverBehind';

/** The one word for how a device stands. It is `idle` only when nothing waits in either direction. */
export function syncStanding({ rows, media }, now) {
  if (isVersionMismatch(rows.error)) return rows.error;
  if (rows.status !== 'idle') return rows.status;
  if (rows.refusedCount > 0 || Object.keys(media.refused).length > 0) return 'refused';
  const hasRows = rows.hasNewChanges || rows.pending + rows.scores > 0;
  if (hasRows || media.isSending || media.toFetch > 0) return 'waiting';
  const isRecent = rows.syncedAt !== null && now - rows.syncedAt < UP_TO_DATE_FOR;
  return isRecent ? 'idle' : 'stale';
}
