import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { startTestServer, temporaryFolder } from '../testing/harness.js';

const SCRIPT = '/_expo/static/js/web/index-0a1b.js';
const FONT = '/assets/.cache/@scope/font.0a1b.ttf';

async function serveBuild(t) {
  // npx installs under a hidden folder, which must not hide the build.
  const webRoot = join(temporaryFolder(), '.web');
  const files = {
    '../outside.txt': 'private',
    '.built-from': 'private',
    'index.html': 'the app',
    'sw.js': 'the worker',
    [FONT]: 'the font',
    [SCRIPT]: 'the script',
    [`${SCRIPT}.br`]: brotliCompressSync('the script'),
    [`${SCRIPT}.gz`]: gzipSync('the script'),
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(webRoot, name)), { recursive: true });
    writeFileSync(join(webRoot, name), content);
  }
  const { request } = await startTestServer(t, { webRoot });
  return (path, headers, method = 'GET') => request(method, path, { headers });
}

test('hashed files are cached for good, and the page and service worker never', async (t) => {
  const get = await serveBuild(t);
  const caching = async (path) => (await get(path)).headers.get('cache-control');
  for (const path of [SCRIPT, FONT])
    assert.equal(await caching(path), 'max-age=31536000, immutable');
  for (const path of ['/', '/index.html', '/sw.js', '/profile'])
    assert.equal(await caching(path), 'no-cache');
});

test('a file goes out in the compressed form that the browser accepts', async (t) => {
  const get = await serveBuild(t);
  for (const [accepted, sent] of [
    ['br, gzip', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const { headers, body } = await get(SCRIPT, { 'accept-encoding': accepted });
    assert.deepEqual([headers.get('content-encoding'), body], [sent, 'the script']);
    assert.match(headers.get('content-type'), /javascript/);
    assert.match(headers.get('vary'), /accept-encoding/i);
  }
});

test('any address of the app gives its page, but a missing file or route does not', async (t) => {
  const get = await serveBuild(t);
  const asPage = { accept: 'text/html' };
  for (const path of ['/collections/7?mode=a.b', '/courses/v1.2', '/apiary']) {
    assert.equal((await get(path, asPage)).body, 'the app');
  }
  for (const path of ['/api/nothing', '/_expo/static/js/web/old.js', '/assets/old']) {
    assert.equal((await get(path, asPage)).body.code, 'notFound');
  }
  assert.equal((await get('/missing.js')).status, 404);
  assert.equal((await get('/profile', {}, 'POST')).status, 404);
});

test('a malformed address leads a browser to the app, and gives a program a code', async (t) => {
  const get = await serveBuild(t);
  const asPage = { accept: 'text/html' };
  assert.equal((await get('/collections/100%', asPage)).body, 'the app');
  for (const reply of [await get('/collections/100%'), await get('/api/courses/100%', asPage)]) {
    assert.deepEqual([reply.status, reply.body.code], [400, 'badRequest']);
  }
});

test('nothing hidden or outside the build is served', async (t) => {
  const get = await serveBuild(t);
  for (const path of ['/.built-from', '/..%2Foutside.txt', '/%2e%2e%5coutside.txt', '/a%00.js']) {
    const { status, body } = await get(path);
    assert.ok(status < 500, path);
    assert.notEqual(body, 'private', path);
  }
});

test('the page allows no inline script, no eval and no other site, and works over HTTP', async (t) => {
  const { headers } = await (await serveBuild(t))('/profile');
  const policy = headers.get('content-security-policy').split(';');
  assert.ok(policy.includes("default-src 'none'"));
  assert.ok(policy.includes("script-src 'self' 'wasm-unsafe-eval'"));
  assert.ok(policy.includes("frame-ancestors 'none'"));
  assert.doesNotMatch(policy.join(), /upgrade-insecure-requests|https?:|\*/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
});
