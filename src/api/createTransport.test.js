import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { createApi } from './createApi.js';

async function apiBehind(t, respond, settings) {
  const server = createServer(respond).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${server.address().port}/`;
  const onUnauthorized = () => assert.fail('the user must stay signed in');
  return createApi({ baseUrl, getToken: () => 'secret', onUnauthorized, ...settings });
}

const page = (status) => (request, response) => response.writeHead(status).end('<h1>Hello</h1>');

const UNREACHED = {
  'a dropped connection': (request) => request.socket.destroy(),
  "a captive portal's page": page(200),
  "a proxy's error page": page(502),
  "a proxy's own sign-in": page(401),
  'half a reply': (request, response) => response.write('{"id":', () => request.socket.destroy()),
};

for (const [name, respond] of Object.entries(UNREACHED)) {
  test(`${name} counts as offline`, async (t) => {
    const api = await apiBehind(t, respond);
    await assert.rejects(api.getAccount(), { name: 'Refusal', code: 'offline' });
  });
}

test('a server that never answers counts as offline', async (t) => {
  const api = await apiBehind(t, () => {}, { timeoutMs: 50 });
  await assert.rejects(api.getAccount(), { name: 'Refusal', code: 'offline' });
});

test('a large request travels compressed, with the token', async (t) => {
  const api = await apiBehind(t, async (request, response) => {
    const bytes = await buffer(request);
    const { url, headers } = request;
    response.end(
      JSON.stringify({ url, headers, size: bytes.length, body: JSON.parse(gunzipSync(bytes)) }),
    );
  });
  const sent = { text: 'perché 🙂 '.repeat(2000) };
  const { url, headers, size, body } = await api.sync(sent);
  assert.deepEqual([url, headers.authorization, body], ['/api/sync', 'Bearer secret', sent]);
  assert.ok(size < 500, `${size} bytes`);
});

test('a prepared body is encoded once, and sent with the token of the moment', async (t) => {
  async function echo(request, response) {
    const body = JSON.parse(await buffer(request));
    response.end(JSON.stringify({ body, authorization: request.headers.authorization }));
  }
  let token = 'first';
  const api = await apiBehind(t, echo, { getToken: () => token });
  const body = { toJSON: t.mock.fn(() => ({ cursor: 7 })) };
  await api.sync({});
  api.prepareSync(body);
  assert.equal(body.toJSON.mock.callCount(), 1);
  token = 'second';
  assert.deepEqual(await api.sync(body), { body: { cursor: 7 }, authorization: 'Bearer second' });
  assert.equal(body.toJSON.mock.callCount(), 1);
});

test('where the platform gzips a request, it is handed plain text under that header', async (t) => {
  async function echo(request, response) {
    const text = String(await buffer(request));
    response.end(JSON.stringify({ text, encoding: request.headers['content-encoding'] }));
  }
  const api = await apiBehind(t, echo, { platformCompresses: true });
  const sent = { text: 'perché '.repeat(2000) };
  assert.deepEqual(await api.sync(sent), { text: JSON.stringify(sent), encoding: 'gzip' });
});
