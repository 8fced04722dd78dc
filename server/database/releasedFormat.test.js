import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../src/rules/time.js';
import { unpackRow } from '../../src/rules/sync/syncRows.js';
import { STORED_AT, STORED_VALUES } from '../../src/storage/testing/releases.js';
import { PICTURE_ID, syncBody } from '../testing/fixtures.js';
import { onEachEngine, PASSWORD } from '../testing/harness.js';
import { serveRelease } from '../testing/releases.js';

onEachEngine('a released database', (engine) => {
  test('of 1.0 opens with its accounts, plans, libraries, courses and scores', async (t) => {
    const { request } = await serveRelease(t, engine, '1.0', STORED_AT['1.0']);
    const form = { email: 'ada@example.com', password: PASSWORD };
    const { token, account } = (await request('POST', '/api/auth/sign-in', { body: form })).body;
    const call = async (method, path, body) => (await request(method, path, { token, body })).body;

    const { displayName, ttsRate, plan, trialEndsAt } = account;
    assert.deepEqual(
      [displayName, ttsRate, plan, trialEndsAt],
      ['Ada', 1.25, 'study', STORED_AT['1.0'] + 7 * DAY],
    );
    assert.equal((await call('POST', '/api/referrals', { code: 'ANYCODE1' })).code, 'referralUsed');

    const library = await call('POST', '/api/sync', syncBody());
    const first = (kind) => unpackRow(kind, library.rows[kind][0]);
    assert.deepEqual(
      [first('collections').title, first('items').prompt, first('progress').summary.progress.box],
      ['Verbs', 'andare', 3],
    );
    const { files } = await call('POST', '/api/media/lookup', { ids: [first('items').mediaId] });
    assert.deepEqual(
      files.map(({ id, mimeType }) => [id, mimeType]),
      [[PICTURE_ID, 'image/gif']],
    );

    assert.equal(
      (await call('GET', '/api/courses/italian-beginners/items')).items[0].prompt,
      'il gufo',
    );
    const { own } = await call('GET', '/api/leaderboards/italian-beginners/multiple/week');
    assert.deepEqual([own.rank, own.score], [2, 1200]);
  });

  test('of 1.1 opens whole, with its tokens, its epoch and what was deleted', async (t) => {
    const { request } = await serveRelease(t, engine, '1.1', STORED_AT['1.1']);
    const { token } = STORED_VALUES.token;
    const call = async (method, path, body) => (await request(method, path, { token, body })).body;

    const { user, entitlements } = STORED_VALUES.account.state;
    const account = await call('GET', '/api/account');
    assert.deepEqual(account, { ...account, ...user, entitlements, plan: 'study' });
    const form = { email: user.email, password: PASSWORD };
    assert.equal((await request('POST', '/api/auth/sign-in', { body: form })).status, 200);

    const library = await call('POST', '/api/sync', syncBody());
    const rows = (kind, describe) =>
      library.rows[kind].map((row) => describe(unpackRow(kind, row))).sort();
    const unlessDeleted = (describe) => (row) => (row.deletedAt ? `-${row.id}` : describe(row));
    assert.deepEqual([library.position.epoch, library.position.cursor], ['e1c28ee7-735b', 28]);
    assert.deepEqual(
      rows(
        'collections',
        unlessDeleted(({ title, generation }) => `${title} ${generation}`),
      ),
      ['-course-birds', '-old', 'Colours 1', 'Numbers 0', 'Verbs 0'],
    );
    assert.deepEqual(
      rows(
        'items',
        unlessDeleted(({ answer }) => answer),
      ),
      ['-dire', 'to be', 'to come', 'to give', 'to go', 'to own', 'why'],
    );
    assert.deepEqual(
      rows('progress', ({ id, summary }) => `${id.split('~').at(-1)} ${summary.progress.box}`),
      ['andare 3', 'dire 1', 'essere 0', 'one 2', 'red 1', 'two 0', 'venire 1'],
    );
    const { files } = await call('POST', '/api/media/lookup', { ids: [PICTURE_ID] });
    assert.deepEqual(files, [{ id: PICTURE_ID, mimeType: 'image/gif', bytes: 29 }]);

    assert.equal((await call('GET', '/api/courses/numbers/items')).items[3].prompt, 'quattro');
    const { own } = await call('GET', '/api/leaderboards/numbers/multiple/week');
    assert.deepEqual([own.rank, own.score], [2, 800]);
  });
});
