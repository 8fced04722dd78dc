import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable, PassThrough } from 'node:stream';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { HOUR } from '../../src/rules/time.js';
import { userMediaFolder } from '../dataFolder.js';
import { readSettings } from '../settings.js';
import { onEachEngine, startTestServer } from '../testing/harness.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { namesIn } from './files.js';
import { uploadsFolder } from './receiveUpload.js';
import { sweepMedia } from './sweepMedia.js';
import {
  MB,
  pushItemUsing,
  putFile,
  requestFile,
  sampleImage,
  sampleVideo,
} from './testing/sampleMedia.js';

const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());
const refusalOf = async (response) => [response.status, (await response.json()).code];
const reconcile = async (user) => (await user.call('POST', '/api/media/reconcile')).body;
const stored = (server, user) => namesIn(userMediaFolder(server.dataDir, user.id));
const unfinished = (server) => namesIn(uploadsFolder(server.dataDir));

async function untilUnfinished(server, count) {
  while ((await unfinished(server)).length !== count) await pause(10);
}

async function attach(server, user, file = sampleImage()) {
  const id = await pushItemUsing(user);
  assert.equal((await putFile(server, user, id, file)).status, 204);
  return id;
}

/** An upload that has begun, and goes on until `finish()` or `cut()`. */
function beginUpload(server, user, id) {
  const body = new PassThrough();
  const cutting = new AbortController();
  body.write(sampleImage());
  const reply = putFile(server, user, id, body, { signal: cutting.signal });
  return {
    finish: () => (body.end(), reply),
    cut: () => (cutting.abort(), assert.rejects(reply)),
  };
}

onEachEngine('media', (engine) => {
  test('a file comes back as it was sent, typed by its content, from any process', async (t) => {
    const server = await engine.start(t);
    const second = await startServerProcess(server.storage);
    t.after(() => second.stop());
    const user = await server.signUp();
    const id = await pushItemUsing(user);
    assert.deepEqual(await reconcile(user), { missing: [id], freeBytes: 2048 * MB });

    const video = sampleVideo(300_000);
    const headers = { 'content-type': 'application/json' };
    const sent = await Promise.all(
      [server, second].map((each) => putFile(each, user, id, video, { headers })),
    );
    assert.deepEqual(
      sent.map(({ status }) => status),
      [204, 204],
    );

    const response = await requestFile(second, user, id);
    assert.equal(response.headers.get('content-type'), 'video/mp4');
    assert.equal(response.headers.get('cache-control'), 'no-store');
    assert.equal(response.headers.get('x-content-type-options'), 'nosniff');
    assert.deepEqual(await bytesOf(response), video);
    assert.deepEqual(await reconcile(user), { missing: [], freeBytes: 2048 * MB - 300_000 });
    const { body } = await user.call('POST', '/api/media/lookup', { ids: [id, randomUUID()] });
    assert.deepEqual(body.files, [{ id, mimeType: 'video/mp4', bytes: 300_000 }]);
  });

  test('another account can neither fetch, find nor replace a file', async (t) => {
    const server = await engine.start(t);
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const image = sampleImage();
    const id = await attach(server, owner, image);

    await pushItemUsing(other, id);
    assert.deepEqual(await refusalOf(await requestFile(server, other, id)), [404, 'notFound']);
    assert.deepEqual((await other.call('POST', '/api/media/lookup', { ids: [id] })).body.files, []);
    assert.equal((await server.request('GET', `/api/media/files/${id}`)).status, 401);
    await putFile(server, other, id, sampleImage());
    await pushItemUsing(other, null, id);
    await reconcile(other);
    assert.deepEqual(await bytesOf(await requestFile(server, owner, id)), image);
  });

  test('uploads at the same time cannot pass the quota together', async (t) => {
    const server = await engine.start(t, { mediaQuotaBytes: 5000 });
    const user = await server.signUp();
    const ids = [await pushItemUsing(user), await pushItemUsing(user), await pushItemUsing(user)];
    const uploads = ids.map((id) => beginUpload(server, user, id));
    await untilUnfinished(server, 3);
    const replies = await Promise.all(uploads.map((upload) => upload.finish()));

    const refused = replies.filter(({ status }) => status !== 204);
    assert.deepEqual(await Promise.all(refused.map(refusalOf)), [[413, 'mediaQuota']]);
    const { missing, freeBytes } = await reconcile(user);
    assert.equal(freeBytes, 1000);

    const [kept] = await stored(server, user);
    await pushItemUsing(user, null, kept);
    await reconcile(user);
    assert.equal((await putFile(server, user, missing[0], sampleImage())).status, 204);
  });

  test('a file goes when its last item lets go of it, and a lost one is asked for', async (t) => {
    const server = await engine.start(t);
    const user = await server.signUp();
    const [shared, lost] = [await attach(server, user), await attach(server, user)];
    await pushItemUsing(user, shared, 'second');
    await pushItemUsing(user, null, shared);
    rmSync(join(userMediaFolder(server.dataDir, user.id), lost));

    assert.deepEqual((await reconcile(user)).missing, [lost]);
    assert.deepEqual(await refusalOf(await requestFile(server, user, lost)), [404, 'notFound']);
    assert.deepEqual(await stored(server, user), [shared]);
    await pushItemUsing(user, null, 'second');
    await reconcile(user);
    assert.deepEqual(await stored(server, user), []);
    assert.equal((await requestFile(server, user, shared)).status, 404);
  });

  test('an account that is deleted during an upload leaves no file', async (t) => {
    const server = await engine.start(t);
    const user = await server.signUp();
    await attach(server, user);
    const upload = beginUpload(server, user, await pushItemUsing(user));
    await untilUnfinished(server, 1);
    await user.call('DELETE', '/api/account');
    assert.equal((await upload.finish()).status, 401);
    assert.equal(existsSync(userMediaFolder(server.dataDir, user.id)), false);
    assert.deepEqual(await unfinished(server), []);
  });
});

test('a range of a file can be fetched', async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const video = sampleVideo(5000);
  const id = await attach(server, user, video);
  const fetchRange = (range) => requestFile(server, user, id, { headers: { range } });

  for (const [range, from, to] of [
    ['0-1', 0, 1],
    ['100-', 100, 4999],
    ['-10', 4990, 4999],
  ]) {
    const response = await fetchRange(`bytes=${range}`);
    assert.equal(response.status, 206);
    assert.equal(response.headers.get('content-range'), `bytes ${from}-${to}/5000`);
    assert.deepEqual(await bytesOf(response), video.subarray(from, to + 1));
  }
  const beyond = await fetchRange('bytes=5000-');
  assert.equal(beyond.headers.get('content-range'), 'bytes */5000');
  assert.deepEqual(await refusalOf(beyond), [416, 'badRange']);
});

test('type and size are judged by content, and a refusal stores nothing', async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const id = await pushItemUsing(user);
  const headers = { 'content-type': 'image/png' };
  const tooLong = sampleVideo(50 * MB + 1);
  const cases = [
    ['', 415, 'mediaFormat'],
    ['<svg xmlns="http://www.w3.org/2000/svg"/>', 415, 'mediaFormat'],
    ['%PDF-1.7 a document', 415, 'mediaFormat'],
    [sampleImage(10 * MB + 1), 413, 'imageTooLarge'],
    [tooLong, 413, 'tooLarge'],
    [Readable.from([tooLong]), 413, 'tooLarge'],
  ];
  for (const [body, ...expected] of cases) {
    assert.deepEqual(await refusalOf(await putFile(server, user, id, body, { headers })), expected);
  }
  const unused = await putFile(server, user, randomUUID(), sampleImage());
  assert.deepEqual(await refusalOf(unused), [409, 'mediaUnused']);
  const misnamed = await putFile(server, user, await pushItemUsing(user, '..x'), sampleImage());
  assert.deepEqual(await refusalOf(misnamed), [400, 'invalid']);
  assert.deepEqual([await stored(server, user), await unfinished(server)], [[], []]);

  await attach(server, user, sampleImage(10 * MB));
  await attach(server, user, tooLong.subarray(0, 50 * MB));
});

test('an account has four uploads at once, and one that is cut off leaves nothing', async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const id = await pushItemUsing(user);
  const uploads = [1, 2, 3, 4].map(() => beginUpload(server, user, id));
  await untilUnfinished(server, 4);
  const fifth = await putFile(server, user, id, sampleImage());
  assert.deepEqual(await refusalOf(fifth), [429, 'throttled']);

  await Promise.all(uploads.map((upload) => upload.cut()));
  await untilUnfinished(server, 0);
  assert.deepEqual((await reconcile(user)).missing, [id]);
  assert.equal((await putFile(server, user, id, sampleImage())).status, 204);
});

test('the sweep removes what a crash or an absent device left, and nothing else', async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const [used, dropped] = [await attach(server, user), await attach(server, user)];
  await pushItemUsing(user, null, dropped);
  writeFileSync(join(userMediaFolder(server.dataDir, user.id), randomUUID()), 'no row');
  writeFileSync(join(uploadsFolder(server.dataDir), 'half'), 'unfinished');
  const unknown = userMediaFolder(server.dataDir, 'of-another-database');
  mkdirSync(unknown);
  writeFileSync(join(unknown, 'file'), 'kept');
  const sweep = (now) => sweepMedia(server.db, { ...server.storage, mediaQuotaBytes: MB }, { now });

  await sweep(Date.now());
  assert.deepEqual([await stored(server, user), await unfinished(server)], [[used], ['half']]);
  await sweep(Date.now() + 2 * HOUR);
  assert.deepEqual([await unfinished(server), await namesIn(unknown)], [[], ['file']]);
});

test('the operator sets the quota in megabytes', () => {
  const quotaOf = (text) => readSettings({}, { FLASHCARD_MEDIA_QUOTA_MB: text }).mediaQuotaBytes;
  assert.equal(quotaOf('500'), 500 * MB);
  assert.throws(() => quotaOf('2GB'), /whole number/);
});
