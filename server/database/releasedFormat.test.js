import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import pg from 'pg';
import { DAY } from '../../src/rules/time.js';
import { unpackRow } from '../../src/rules/sync/syncRows.js';
import { databaseFile } from '../dataFolder.js';
import { PICTURE_ID } from '../testing/fixtures.js';
import { onEachEngine, PASSWORD, startTestServer } from '../testing/harness.js';

const DUMP = readFileSync(new URL('../testing/release-1.0.sql', import.meta.url), 'utf8');
const DUMPED_AT = Date.UTC(2027, 0, 1);

async function loadDump({ dataDir, databaseUrl }) {
  if (!databaseUrl) return new Database(databaseFile(dataDir)).exec(DUMP).close();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(DUMP).finally(() => client.end());
}

onEachEngine('a database of release 1.0', (engine) => {
  test('opens with its accounts, plans, libraries, courses and scores', async (t) => {
    const storage = await engine.createStorage();
    await loadDump(storage);
    const { request } = await startTestServer(t, { ...storage, now: () => DUMPED_AT });
    const form = { email: 'ada@example.com', password: PASSWORD };
    const { token, account } = (await request('POST', '/api/auth/sign-in', { body: form })).body;
    const call = async (method, path, body) => (await request(method, path, { token, body })).body;

    const { displayName, ttsRate, plan, trialEndsAt } = account;
    assert.deepEqual(
      [displayName, ttsRate, plan, trialEndsAt],
      ['Ada', 1.25, 'study', DUMPED_AT + 7 * DAY],
    );
    assert.equal((await call('POST', '/api/referrals', { code: 'ANYCODE1' })).code, 'referralUsed');

    const library = await call('POST', '/api/sync', { epoch: null, cursor: 0 });
    const first = (kind) => unpackRow(kind, library[kind][0]);
    assert.deepEqual(
      [first('collections').title, first('items').prompt, first('progress').box],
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
});
