import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readStored } from './storedValues.js';

test('a damaged or unknown setting falls back alone', () => {
  const settings = readStored('settings', {
    sessionLength: 17,
    speechRate: 1.5,
    autoRead: 'loudly',
    readNotes: true,
    voices: { it: 'alice', de: 7 },
    board: { courseId: 'italian', mode: 'chess' },
    noticedLanguages: ['ja', null],
    fromTheFuture: 1,
  });
  assert.deepEqual(settings, {
    ...readStored('settings'),
    speechRate: 1.5,
    readNotes: true,
    voices: { it: 'alice' },
    board: { courseId: 'italian', mode: 'flashcards' },
    noticedLanguages: ['ja'],
  });
});

test('an account keeps its sound entitlements, and never its token', () => {
  const sound = { id: 'a', tier: 'study', expiresAt: 5, isTrial: true };
  const stored = { hasEntered: true, token: 'secret', entitlements: [sound, { id: 'b' }, 3] };
  assert.deepEqual(readStored('account', stored), {
    hasEntered: true,
    user: null,
    entitlements: [sound],
  });
});

test('whatever is stored gives every field, and reads the same a second time', () => {
  for (const name of ['settings', 'account', 'courses']) {
    const fields = Object.keys(readStored(name));
    const stored = fc.oneof(
      fc.jsonValue(),
      fc.dictionary(fc.constantFrom(...fields), fc.jsonValue()),
    );
    const holds = fc.property(stored, (value) => {
      const read = readStored(name, value);
      assert.deepEqual(Object.keys(read), fields);
      assert.deepEqual(readStored(name, read), read);
    });
    fc.assert(holds, { seed: 11, numRuns: 200 });
  }
});
