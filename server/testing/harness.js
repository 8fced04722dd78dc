import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe } from 'node:test';
import { startServer } from '../start.js';
import { postgresForTests, postgresMissing } from './postgres.js';

export const PASSWORD = 'correct horse battery';

const scratch = mkdtempSync(join(tmpdir(), 'flashcard-test-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** A new folder that goes when the test process ends. */
export const temporaryFolder = () => mkdtempSync(join(scratch, 'data-'));

/** Real time, moved on by `advance`. */
function createClock() {
  let offset = 0;
  return { now: () => Date.now() + offset, advance: (ms) => void (offset += ms) };
}

/** Plain HTTP calls to a server, with `body` sent as JSON and `raw` as it is. */
export function httpClient(url) {
  async function request(method, path, { token, body, raw, headers } = {}) {
    const payload = raw ?? JSON.stringify(body);
    const response = await fetch(url + path, {
      method,
      body: payload,
      headers: {
        ...(payload !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  /** A new account, with `call(method, path, body)` to act as it. */
  async function signUp(fields) {
    const form = {
      email: `${randomUUID()}@example.com`,
      password: PASSWORD,
      displayName: 'Learner',
    };
    const reply = await request('POST', '/api/auth/sign-up', { body: { ...form, ...fields } });
    assert.equal(reply.status, 201, JSON.stringify(reply.body));
    const { token, account } = reply.body;
    const call = (method, path, body) => request(method, path, { token, body });
    return { ...account, token, call };
  }

  return { request, signUp };
}

/** A listening server, closed when the test `t` ends. It is on new SQLite unless told otherwise. */
export async function startTestServer(t, settings = {}) {
  const { dataDir = temporaryFolder(), databaseUrl, clock = createClock() } = settings;
  const storage = { dataDir, databaseUrl };
  const server = await startServer({ port: 0, now: clock.now, ...settings, ...storage });
  t.after(server.close);
  return { ...server, ...httpClient(server.url), db: server.app.db, dataDir, storage, clock };
}

/**
 * Declares the tests of `define` once for each database engine. `engine.start(t, settings)` gives a
 * test server on a new database, and `engine.createStorage()` the settings for one.
 */
export function onEachEngine(title, define) {
  const engine = (name, createDatabase) => {
    const createStorage = async () => ({
      dataDir: temporaryFolder(),
      databaseUrl: await createDatabase(),
    });
    const start = async (t, settings) =>
      startTestServer(t, { ...(await createStorage()), ...settings });
    return { name, createStorage, start };
  };

  describe(`${title}, on SQLite`, () => define(engine('sqlite', () => undefined)));

  describe(`${title}, on PostgreSQL`, { skip: !process.env.CI && postgresMissing }, () => {
    let postgres;
    before(async () => void (postgres = await postgresForTests()));
    after(() => postgres?.stop());
    define(engine('postgres', () => postgres.createDatabase()));
  });
}
