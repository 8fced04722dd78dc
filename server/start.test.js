import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { readEpoch, startNewEpoch } from './database/epoch.js';
import { openDatabase } from './database/openDatabase.js';
import { databaseFile } from './dataFolder.js';
import { startServer } from './start.js';
import { rowsMentioning } from './testing/fixtures.js';
import { onEachEngine, PASSWORD, startTestServer, temporaryFolder } from './testing/harness.js';
import { freePort } from './testing/postgres.js';

async function assertStopsWith(settings, message) {
  const started = startServer({ port: 0, dataDir: temporaryFolder(), ...settings });
  await assert.rejects(
    started.then(({ close }) => close()),
    { name: 'OperatorError', message },
  );
}

test('a busy port gets one line', async (t) => {
  const port = Number(new URL((await startTestServer(t)).url).port);
  await assertStopsWith({ port }, /^Port \d+ is already in use\..*--port\.$/);
});

test('a data folder that cannot be written gets one line', async () => {
  const file = join(temporaryFolder(), 'file');
  writeFileSync(file, '');
  await assertStopsWith(
    { dataDir: join(file, 'data') },
    /^Cannot write to the data folder .*--data\.$/,
  );
});

test('an unreachable database gets one line, without its password', async () => {
  const databaseUrl = `postgres://study:hunter2@127.0.0.1:${await freePort()}/study`;
  await assertStopsWith(
    { databaseUrl },
    /^Cannot open the database (?!.*hunter2).*ECONNREFUSED.*$/,
  );
});

test('a file that is no database gets one line, and is left as it is', async () => {
  const dataDir = temporaryFolder();
  writeFileSync(databaseFile(dataDir), 'shopping list '.repeat(100));
  await assertStopsWith({ dataDir }, /^Cannot open the database .*not a database\.$/);
  assert.equal(readFileSync(databaseFile(dataDir), 'utf8'), 'shopping list '.repeat(100));
});

test('closing lets a running request finish', async (t) => {
  let closed;
  const server = await startTestServer(t);
  server.app.server.once('request', () => setImmediate(() => (closed = server.close())));
  const body = { email: 'ada@example.com', password: PASSWORD, displayName: 'Ada' };
  assert.equal((await server.request('POST', '/api/auth/sign-up', { body })).status, 201);
  await closed;
});

onEachEngine('the database', (engine) => {
  test('from a newer version is refused, untouched', async () => {
    const storage = await engine.createStorage();
    const db = await openDatabase(storage);
    await sql`INSERT INTO kysely_migration VALUES ('999-future', '2040-01-01')`.execute(db);
    const before = await rowsMentioning(db, '');
    await assertStopsWith(storage, /^The database was written by a newer version.*$/);
    assert.deepEqual(await rowsMentioning(db, ''), before);
    await db.destroy();
  });

  test('signs everyone out when its epoch changes', async (t) => {
    const server = await engine.start(t);
    const user = await server.signUp();
    const before = await readEpoch(server.db);
    await startNewEpoch(server.db);
    assert.notEqual(await readEpoch(server.db), before);
    assert.equal((await user.call('GET', '/api/account')).status, 401);
  });

  if (engine.name !== 'postgres') return;

  test('may drop its connections without taking the server down', async (t) => {
    const server = await engine.start(t);
    const other = await openDatabase(server.storage);
    await sql`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND pid != pg_backend_pid()`.execute(other);
    await other.destroy();
    await server.request('GET', '/health');
    assert.equal((await server.request('GET', '/health')).status, 200);
  });
});
