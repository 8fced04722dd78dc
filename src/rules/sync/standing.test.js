import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../time.js';
import { BEFORE_SYNC, NO_TRANSFERS, syncStanding } from './standing.js';

test('a device is up to date only if nothing waits and it has synced lately', () => {
  for (const [expected, rows, media] of [
    ['idle'],
    ['waiting', { hasNewChanges: true }],
    ['waiting', { scores: 1 }],
    ['waiting', {}, { isSending: true }],
    ['waiting', {}, { toFetch: 2 }],
    ['refused', {}, { refused: { picture: 'mediaQuota' } }],
    ['stale', { syncedAt: 0 }],
    ['stale', { syncedAt: null }],
    ['offline', { status: 'offline', error: 'offline', pending: 3 }],
    ['appBehind', { status: 'syncing', error: 'appBehind' }],
  ]) {
    const state = {
      rows: { ...BEFORE_SYNC, syncedAt: HOUR, ...rows },
      media: { ...NO_TRANSFERS, ...media },
    };
    assert.equal(syncStanding(state, HOUR), expected);
  }
});
