import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { LIMITS } from '../src/rules/limits.js';
import { courseCollectionId } from '../src/rules/sync/syncRows.js';
import { unpublishCourse } from './courses/catalog.js';
import {
  collectionRow,
  fillAccount,
  FREE_COURSE,
  PICTURE,
  PICTURE_ID,
  push,
  rowsMentioning,
  sessionOf,
  syncBody,
} from './testing/fixtures.js';
import { onEachEngine, PASSWORD, startTestServer } from './testing/harness.js';

// The sweeps below read the server's own list of routes, so they cover a new route unasked.

const OPEN_ROUTES = [
  'GET /api/courses',
  'GET /api/courses/{id}',
  'GET /api/courses/{id}/items',
  'GET /api/openapi.json',
  'POST /api/auth/sign-in',
  'POST /api/auth/sign-up',
];

const PARAMETERS = { mode: 'multiple', period: 'all' };

/** The ids are those of fillAccount, so that each request aims at another user's rows. */
const GOOD_BODIES = {
  'POST /api/auth/sign-up': { email: 'new@example.com', password: PASSWORD, displayName: 'New' },
  'POST /api/auth/sign-in': { email: 'new@example.com', password: PASSWORD },
  'PATCH /api/account': { displayName: 'Changed', ttsRate: 2 },
  'PUT /api/account/password': { currentPassword: PASSWORD, newPassword: PASSWORD },
  'POST /api/purchases': { id: 'purchase', productId: 'premium.monthly', purchasedAt: 5 },
  'POST /api/referrals': { code: 'NOSUCH00' },
  'POST /api/sessions': sessionOf('session', 20, 5),
  'POST /api/media/lookup': { ids: [PICTURE_ID] },
  'POST /api/sync': syncBody({
    collections: [collectionRow('verbs', { updatedAt: 9, deletedAt: 9 })],
  }),
};

const ODD_VALUES = [
  null,
  true,
  -1,
  0.5,
  2 ** 53 - 1,
  1e308,
  '',
  'a\0b',
  '\ud800',
  "'; --",
  'x'.repeat(5000),
  [],
  [[{}]],
  { length: 1e9 },
];

async function listRoutes(server) {
  const { paths } = (await server.request('GET', '/api/openapi.json')).body;
  return Object.entries(paths).flatMap(([template, operations]) =>
    Object.entries(operations).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      const name = `${method} ${template}`;
      const knownId = template.includes('/media/') ? PICTURE_ID : FREE_COURSE;
      const pathWith = (value) =>
        template.replace(/\{(\w+)\}/g, (_, key) => value ?? PARAMETERS[key] ?? knownId);
      const takesJson = Boolean(operation.requestBody?.content['application/json']);
      assert.equal(name in GOOD_BODIES, takesJson, `${name} needs a row in GOOD_BODIES`);
      return { name, method, operation, pathWith, path: pathWith(), body: GOOD_BODIES[name] };
    }),
  );
}

function assertRefused({ status, body }, about) {
  assert.ok(status >= 400 && status < 500, `${about}: ${status}`);
  assert.match(body.code, /^[a-z][A-Za-z]+$/, about);
}

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const oversized = JSON.stringify({ text: 'x'.repeat(LIMITS.requestBytes) });
const asJson = { 'content-type': 'application/json' };
const zipped = { 'content-encoding': 'gzip' };

const BAD_REQUESTS = {
  'no body': {},
  'an empty body': { raw: '' },
  'broken JSON': { raw: '{"email": ' },
  'no object': { raw: 'null' },
  'bytes that are not UTF-8': { raw: Buffer.from([0x22, 0xff, 0xfe, 0x22]) },
  'a prototype key': { raw: '{"__proto__": {"admin": true}}' },
  'deep nesting': { raw: nested(100_000) },
  'another type': { raw: 'a=b', headers: { 'content-type': 'text/plain' } },
  'another encoding': { raw: '{}', headers: { 'content-encoding': 'compress' } },
  'broken gzip': { raw: gzipSync('{}').subarray(0, 14), headers: zipped },
  'too much once decompressed': { raw: gzipSync(oversized), headers: zipped },
  'too much': { raw: oversized },
};

onEachEngine('every route', (engine) => {
  test('needs a live token, but for the few that are open to guests', async (t) => {
    const server = await engine.start(t);
    const user = await server.signUp();
    await user.call('DELETE', '/api/auth/token');
    const routes = await listRoutes(server);
    for (const token of [undefined, 'made-up', user.token]) {
      const open = [];
      for (const { name, method, path, body } of routes) {
        const reply = await server.request(method, path, { token, body });
        if (reply.status === 401) assert.equal(reply.body.code, 'unauthorized');
        else open.push(name);
      }
      assert.deepEqual(open.sort(), OPEN_ROUTES);
    }
  });

  test("neither shows nor changes another user's data", async (t) => {
    const server = await engine.start(t);
    const owner = await server.signUp();
    await fillAccount(server, owner, 'a private prompt');
    const before = await rowsMentioning(server.db, owner.id);
    const secrets = [
      owner.id,
      owner.email,
      owner.referralCode,
      owner.token,
      'a private prompt',
      String(PICTURE),
      'image/gif',
    ];

    for (const { name, method, path, body } of await listRoutes(server)) {
      const stranger = await server.signUp();
      const reply = await stranger.call(method, path, body && { ...body, userId: owner.id });
      assert.ok(reply.status < 500, name);
      const text = JSON.stringify(reply.body);
      assert.deepEqual(
        secrets.filter((secret) => text.includes(secret)),
        [],
        name,
      );
    }
    assert.deepEqual(await rowsMentioning(server.db, owner.id), before);
  });

  test('refuses a malformed, oversized or deeply nested body with a code', async (t) => {
    const server = await engine.start(t);
    const { token } = await server.signUp();
    for (const { name, method, path, body } of await listRoutes(server)) {
      if (!body) continue;
      const deepFields = Object.keys(body).map((key) => `"${key}":${nested(20_000)}`);
      const requests = { ...BAD_REQUESTS, 'deep fields': { raw: `{${deepFields}}` } };
      for (const [kind, { raw, headers }] of Object.entries(requests)) {
        // Injected, since a socket that is closed on an oversized upload can lose the reply.
        const response = await server.app.inject({
          ...{ method, url: path, payload: raw },
          headers: {
            authorization: `Bearer ${token}`,
            ...(raw !== undefined && asJson),
            ...headers,
          },
        });
        const reply = { status: response.statusCode, body: response.json() };
        assertRefused(reply, `${name}, ${kind}`);
        if (kind.startsWith('too much')) assert.equal(reply.body.code, 'tooLarge');
      }
    }
  });

  test('survives an odd value in any field or part of its address', async (t) => {
    const server = await engine.start(t);
    for (const { name, method, path, pathWith, body } of await listRoutes(server)) {
      if (!body && !name.includes('{')) continue;
      const { call } = await server.signUp();
      for (const key of Object.keys(body ?? {})) {
        for (const value of ODD_VALUES) {
          const reply = await call(method, path, { ...body, [key]: value });
          if (reply.status >= 300)
            assertRefused(reply, `${name}, ${key} = ${JSON.stringify(value)}`);
        }
      }
      for (const value of name.includes('{') ? ['%00', '%ff', '..%2F..', 'x'.repeat(500)] : []) {
        assertRefused(await call(method, pathWith(value), body), `${name}, ${value}`);
      }
    }
  });

  test('keeps passwords, tokens and emails out of the log, even when it fails', async (t) => {
    let log = '';
    const logStream = { write: (line) => (log += line) };
    const server = await engine.start(t, { logLevel: 'trace', logStream });
    const { token, email, call } = await server.signUp();
    await server.request('POST', '/api/auth/sign-in', { raw: `{"password": ${PASSWORD}}` });
    await call('GET', `/api/account?token=${token}`);
    await call('GET', `/nowhere?token=${token}`);
    const other = await server.request('POST', '/api/auth/sign-in', {
      body: { email, password: PASSWORD },
    });
    await sql`DROP TABLE entitlements`.execute(server.db);
    const failed = await server.request('POST', '/api/auth/sign-in', {
      body: { email, password: PASSWORD },
    });

    assert.deepEqual([failed.status, failed.body], [500, { code: 'serverError', details: {} }]);
    assert.match(log, /"path":"\/api\/auth\/sign-in"/);
    assert.match(log, /entitlements.*request failed/);
    for (const secret of ['correct', token, other.body.token, email, 'argon2']) {
      assert.ok(!log.includes(secret), secret);
    }
  });

  test('hides an unpublished course from all but the accounts that added it', async (t) => {
    const server = await engine.start(t);
    const [holder, stranger] = [await server.signUp(), await server.signUp()];
    const id = courseCollectionId(FREE_COURSE);
    await push(holder, { collections: [collectionRow(id)] });
    await unpublishCourse(server.db, FREE_COURSE);

    const statusesFor = async ({ token }) => [
      (await server.request('GET', `/api/courses/${FREE_COURSE}`, { token })).status,
      (await server.request('GET', `/api/courses/${FREE_COURSE}/items`, { token })).status,
    ];
    const listed = (await holder.call('GET', '/api/courses')).body.map((course) => course.id);
    assert.ok(!listed.includes(FREE_COURSE));
    assert.deepEqual(await statusesFor(holder), [200, 200]);
    assert.deepEqual(await statusesFor(stranger), [404, 404]);
    assert.deepEqual(await statusesFor({}), [404, 404]);
    await push(holder, { collections: [collectionRow(id, { updatedAt: 2, deletedAt: 2 })] });
    assert.deepEqual(await statusesFor(holder), [404, 404]);
  });
});

test('the OpenAPI document describes each route, and who may call it', async (t) => {
  for (const { name, operation } of await listRoutes(await startTestServer(t))) {
    assert.ok(operation.summary, name);
    assert.ok(
      Object.keys(operation.responses).some((status) => status.startsWith('2')),
      name,
    );
    const needsToken = operation.security.length === 1;
    assert.equal(needsToken, !OPEN_ROUTES.includes(name), name);
  }
});

test('a client that asks for its connection to close is told that it will', async (t) => {
  const { url } = await startTestServer(t);
  const request = get(`${url}/api/courses`, { headers: { connection: 'close' } });
  const [response] = await once(request, 'response');
  assert.equal(response.resume().headers.connection, 'close');
});

test('other sites may call the API only when the operator lists them', async (t) => {
  const origin = 'https://study.example.com';
  const allowedBy = async (settings) => {
    const { request } = await startTestServer(t, settings);
    const headers = { origin, 'access-control-request-method': 'PATCH' };
    return (await request('OPTIONS', '/api/account', { headers })).headers.get(
      'access-control-allow-origin',
    );
  };
  assert.equal(await allowedBy({}), null);
  assert.equal(await allowedBy({ allowedOrigins: ['https://other.example.com'] }), null);
  assert.equal(await allowedBy({ allowedOrigins: [origin] }), origin);
});
