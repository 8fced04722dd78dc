import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from 'kysely';
import { onEachEngine, startTestServer } from '../testing/harness.js';
import { FAULT_REMEMBERED_MS } from './health.js';

// SQLite is held to its present size, and PostgreSQL raises the error of a full disk.
const FILL_DISK = {
  sqlite: [
    `CREATE TRIGGER fill AFTER INSERT ON entitlements
      BEGIN UPDATE history SET epoch = zeroblob(5000000); END`,
    'PRAGMA max_page_count = 1',
  ],
  postgres: [
    `CREATE FUNCTION fill() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END'`,
    'CREATE TRIGGER fill AFTER INSERT ON entitlements EXECUTE FUNCTION fill()',
  ],
};

async function healthOf(server) {
  const { status, body } = await server.request('GET', '/health');
  return [status, body.status];
}

onEachEngine('a full disk', (engine) => {
  test('is named by the reply, the log and /health, while reading goes on', async (t) => {
    const log = [];
    const logStream = { write: (line) => log.push(JSON.parse(line).msg) };
    const server = await engine.start(t, { logLevel: 'warn', logStream });
    const { call } = await server.signUp();
    await server.db.transaction().execute(async (trx) => {
      for (const statement of FILL_DISK[engine.name]) await sql.raw(statement).execute(trx);
    });

    const reply = await call('POST', '/api/purchases', { id: 'one', productId: 'study.monthly' });
    assert.deepEqual([reply.status, reply.body.details], [507, { cause: 'diskFull' }]);
    assert.deepEqual(log, ['the disk is full']);
    assert.equal((await call('GET', '/api/account')).body.plan, 'free');
    assert.deepEqual(await healthOf(server), [503, 'diskFull']);
    server.clock.advance(FAULT_REMEMBERED_MS);
    assert.deepEqual(await healthOf(server), [200, 'ok']);
  });
});

test('/health tells of a database or a data folder that is gone', async (t) => {
  const server = await startTestServer(t);
  await sql`DROP TABLE history`.execute(server.db);
  assert.deepEqual(await healthOf(server), [503, 'noDatabase']);
  rmSync(server.dataDir, { recursive: true });
  assert.deepEqual(await healthOf(server), [503, 'diskError']);
});
