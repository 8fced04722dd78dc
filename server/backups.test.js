import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, rmSync, truncateSync, utimesSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { DAY } from '../src/rules/time.js';
import { resetPassword } from './accounts/accounts.js';
import { createBackup, restoreBackup } from './backups.js';
import { databaseFile, mediaFolder, userMediaFolder } from './dataFolder.js';
import { signIn } from './testing/attempts.js';
import {
  fillAccount,
  PICTURE,
  PICTURE_ID,
  push,
  rowsMentioning,
  syncBody,
} from './testing/fixtures.js';
import { PASSWORD, startTestServer, temporaryFolder } from './testing/harness.js';

async function backedUpServer(t) {
  const server = await startTestServer(t);
  const user = await server.signUp();
  await fillAccount(server, user);
  const media = userMediaFolder(server.dataDir, user.id);
  const folder = temporaryFolder();
  const { path } = await createBackup(server.dataDir, folder);
  return { server, user, media, folder, path };
}

test('a restore brings back the rows and files of a running server, under a new epoch', async (t) => {
  const { server, user, media, folder } = await backedUpServer(t);
  const before = (await push(user)).body;
  const latecomer = await server.signUp();
  writeFileSync(join(media, 'later'), 'bytes');
  await server.close();

  await restoreBackup(folder, server.dataDir, { replace: true });
  const { request } = await startTestServer(t, server.storage);
  assert.equal((await request('GET', '/api/account', { token: user.token })).status, 401);
  assert.equal((await signIn({ request }, latecomer.email)).body.code, 'wrongCredentials');

  const { token, account } = (await signIn({ request }, user.email)).body;
  const after = (await request('POST', '/api/sync', { token, body: syncBody() })).body;
  assert.equal(account.plan, 'study');
  assert.notEqual(after.position.epoch, before.position.epoch);
  assert.deepEqual(after.rows, before.rows);
  assert.deepEqual(readdirSync(media), [PICTURE_ID]);
  assert.equal(
    (await request('GET', `/api/media/files/${PICTURE_ID}`, { token })).body,
    String(PICTURE),
  );
});

test('deleted accounts stay deleted and passwords stay changed, whatever is restored', async (t) => {
  const { server, user, path: older } = await backedUpServer(t);
  const [leaver, latecomer] = [await server.signUp(), await server.signUp()];
  await fillAccount(server, leaver);
  const { path: newer } = await createBackup(server.dataDir, temporaryFolder());
  const newPassword = 'a new password';
  await user.call('PUT', '/api/account/password', { currentPassword: PASSWORD, newPassword });
  await leaver.call('DELETE', '/api/account');
  await server.close();

  for (const path of [older, newer]) await restoreBackup(path, server.dataDir, { replace: true });
  const restored = await startTestServer(t, server.storage);
  assert.equal((await signIn(restored, user.email)).status, 403);
  assert.equal((await signIn(restored, user.email, newPassword)).status, 200);
  assert.equal((await signIn(restored, latecomer.email)).status, 200);
  assert.deepEqual(await rowsMentioning(restored.db, leaver.id), []);
  assert.deepEqual(readdirSync(mediaFolder(server.dataDir)), [user.id]);
});

test('a restore over an older copy keeps the later password, which is in the backup', async (t) => {
  const { server, user, path } = await backedUpServer(t);
  const dataDir = temporaryFolder();
  await restoreBackup(path, dataDir);
  await resetPassword(server.db, user.email, 'a new password');
  const later = await createBackup(server.dataDir, temporaryFolder());
  await restoreBackup(later.path, dataDir, { replace: true });
  const copy = await startTestServer(t, { dataDir });
  assert.equal((await signIn(copy, user.email, 'a new password')).status, 200);
});

test('a restore changes nothing unasked, under a running server, or from a damaged backup', async (t) => {
  const { server, user, path } = await backedUpServer(t);
  const replace = { replace: true };
  await assert.rejects(restoreBackup(path, server.dataDir), /Add --replace/);
  await assert.rejects(restoreBackup(path, server.dataDir, replace), /Stop the server/);
  for (const wrong of [temporaryFolder(), databaseFile(path)]) {
    await assert.rejects(restoreBackup(wrong, server.dataDir, replace), /There is no backup/);
  }
  await server.close();
  rmSync(mediaFolder(path), { recursive: true });
  await assert.rejects(restoreBackup(path, server.dataDir, replace), /media is missing/);
  for (const size of [50_000, 0]) {
    truncateSync(databaseFile(path), size);
    await assert.rejects(restoreBackup(path, server.dataDir, replace), /is damaged/);
  }

  assert.deepEqual(readdirSync(server.dataDir).sort(), ['media', 'study.db', 'uploads']);
  const { request } = await startTestServer(t, server.storage);
  assert.equal((await request('GET', '/api/account', { token: user.token })).status, 200);
});

test('a restore replaces a damaged database', async (t) => {
  const { path, user } = await backedUpServer(t);
  const dataDir = temporaryFolder();
  writeFileSync(databaseFile(dataDir), 'noise '.repeat(1000));
  const { unreadable } = await restoreBackup(path, dataDir, { replace: true });
  assert.match(unreadable, /not a database/);
  const { db } = await startTestServer(t, { dataDir });
  assert.deepEqual(await db.selectFrom('users').select('id').execute(), [{ id: user.id }]);
});

test('a backup removes those that are 30 days old, and nothing else', async (t) => {
  const { dataDir } = await startTestServer(t);
  const folder = temporaryFolder();
  writeFileSync(join(folder, 'a-note.txt'), '');
  const names = [];
  for (const day of [0, 1, 30]) {
    names.push(basename((await createBackup(dataDir, folder, Date.UTC(2030, 0) + day * DAY)).path));
  }
  assert.deepEqual(readdirSync(folder).sort(), ['a-note.txt', names[1], names[2]]);
});

test('a backup removes what an interrupted one left, and spares one that may be running', async (t) => {
  const { dataDir } = await startTestServer(t);
  const folder = temporaryFolder();
  for (const name of ['.unfinished-old', '.unfinished-new']) mkdirSync(join(folder, name));
  const earlier = new Date(Date.now() - 2 * DAY);
  utimesSync(join(folder, '.unfinished-old'), earlier, earlier);
  const { path } = await createBackup(dataDir, folder);
  assert.deepEqual(readdirSync(folder).sort(), ['.unfinished-new', basename(path)]);
});
