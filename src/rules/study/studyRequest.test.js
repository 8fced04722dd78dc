import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toStudyParams, toStudyRequest } from './studyRequest.js';

const throughAddress = (request) =>
  toStudyRequest(Object.fromEntries(new URLSearchParams(toStudyParams(request))));

test('a request is the same after a reload', () => {
  const asked = [
    { collectionId: 'verbs', mode: 'multiple', length: 15, reverse: true, byEar: true },
    { chain: 'today', length: 10, since: 1799366400000, upTo: 20 },
    { collectionId: 'verbs', mode: 'flashcards', length: 20, retry: 'record' },
  ];
  for (const params of asked) {
    const request = toStudyRequest(params);
    assert.deepEqual(toStudyParams(request), params);
    assert.deepEqual(throughAddress(request), request);
  }
});

test('what a typed address gets wrong falls back to the usual session', () => {
  const typed = { mode: 'chess', length: '1000', reverse: 'no', chain: 'week', upTo: '-3' };
  assert.deepEqual(toStudyParams(toStudyRequest(typed)), { length: 10 });
  assert.equal(toStudyRequest({ mode: 'flappy', byEar: 'true' }).byEar, false);
});
