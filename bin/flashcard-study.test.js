import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { FREE_COURSE, PREMIUM_COURSE } from '../server/testing/fixtures.js';
import {
  httpClient,
  PASSWORD,
  startTestServer,
  temporaryFolder,
} from '../server/testing/harness.js';
import { runProgram, startServerProcess } from '../server/testing/serverProcess.js';

function fileWith(name, content) {
  const file = join(temporaryFolder(), name);
  writeFileSync(file, typeof content === 'string' ? content : JSON.stringify(content));
  return file;
}

async function setUp(t) {
  const server = await startTestServer(t);
  const run = (...args) => runProgram(args, server.storage);
  const get = async (path) => (await server.request('GET', `/api/courses${path}`)).body;
  return { server, run, get };
}

const BIRDS = {
  ...{ id: 'birds', title: 'Birds', subject: 'Nature', promptLang: 'it', answerLang: 'en' },
  items: [{ id: 'owl', prompt: 'il gufo', answer: 'the owl' }],
};

describe('flashcard-study', { concurrency: 3 }, () => {
  test('serve answers /health, stops cleanly, and reports a busy port in one line', async (t) => {
    const storage = { dataDir: temporaryFolder() };
    const { url, stop } = await startServerProcess(storage);
    t.after(() => stop());
    assert.match(url, /^http:\/\/127\.0\.0\.1:/);
    assert.equal((await httpClient(url).request('GET', '/health')).status, 200);
    const second = await runProgram(['serve', '--port', new URL(url).port], storage);
    assert.deepEqual([second.exitCode, second.stdout], [1, '']);
    assert.match(second.stderr, /^Port \d+ is already in use.*\n$/);
    assert.equal(await stop('SIGINT'), 0);
  });

  test('course publish raises the version only when the course changes', async (t) => {
    const { run, get } = await setUp(t);
    const publish = async (course, ...flags) =>
      (await run('course', 'publish', fileWith('c.json', course), ...flags)).stdout;
    assert.equal(await publish(BIRDS), 'Published birds, version 1: 1 item, free.\n');
    assert.match(await publish(BIRDS), /version 1/);
    const [owl] = (await get('/birds/items')).items;
    assert.deepEqual([owl.id, owl.promptLang, owl.distractors], ['owl', 'it', []]);

    assert.match(
      (await run('course', 'publish', 'birds', '--premium')).stdout,
      /version 2.*premium/,
    );
    assert.match(await publish({ ...BIRDS, title: 'Garden birds' }), /version 3.*premium/);
    assert.equal((await get('/birds/items')).code, 'premiumRequired');
  });

  test('course publish reads a spreadsheet with an id column', async (t) => {
    const { run, get } = await setUp(t);
    const deck = fileWith(
      'Birds.csv',
      'ID,Italian,English,Wrong answer 1\nowl,il gufo,"the owl, a bird",the duck\n',
    );
    await run('course', 'publish', deck, '--title', 'Birds', '--subject', 'Nature');
    assert.deepEqual((await get('/birds/items')).items, [
      {
        ...{ id: 'owl', prompt: 'il gufo', answer: 'the owl, a bird', distractors: ['the duck'] },
        ...{ promptLang: 'it', answerLang: 'en', promptSayAs: '', answerSayAs: '' },
      },
    ]);
    const unnamed = await run(
      'course',
      'publish',
      fileWith('owls.csv', 'id,Prompt,Answer\nowl,il gufo,the owl\n'),
    );
    assert.match(unnamed.stderr, /add --prompt-language/);
    const withoutIds = await run('course', 'publish', fileWith('birds.csv', 'il gufo,the owl\n'));
    assert.match(withoutIds.stderr, /needs a header with an "id" column/);
  });

  test('course publish names each fault, and saves nothing', async (t) => {
    const { run, get } = await setUp(t);
    const items = [
      ...BIRDS.items,
      { id: 'owl', prompt: 'la civetta', answer: 'owl', distractors: ['OWL'] },
    ];
    const { exitCode, stderr } = await run(
      'course',
      'publish',
      fileWith('c.json', { ...BIRDS, title: ' ', items }),
    );
    assert.equal(exitCode, 1);
    assert.deepEqual(stderr.split('\n').slice(1, -1), [
      '  title is missing',
      '  Item 2: distractors is the same as the answer',
      '  Item 2: id is used by an earlier item',
    ]);
    assert.equal((await get('/birds')).code, 'notFound');
    for (const content of ['{"id": ', 'null']) {
      assert.match(
        (await run('course', 'publish', fileWith('c.json', content))).stderr,
        /^Cannot read .*\n$/,
      );
    }
  });

  test('course publish refuses a misspelt field, and a number in place of text', async (t) => {
    const { run } = await setUp(t);
    const items = [{ id: 'four', prompt: 'quattro', answer: 4, distracters: ['5'] }];
    const file = fileWith('c.json', { ...BIRDS, Premium: true, items });
    assert.deepEqual((await run('course', 'publish', file)).stderr.split('\n').slice(1, -1), [
      '  Item 1: answer must be text, in quotes',
      '  Item 1: distracters is not a known field; check its spelling',
      '  Premium is not a known field; check its spelling',
    ]);
    assert.match((await run('course', 'check', file)).stderr, /publish --dry-run/);
  });

  test('an update keeps the languages, and must be told to drop every item', async (t) => {
    const { run, get } = await setUp(t);
    const publish = (...args) => run('course', 'publish', ...args);
    const sheet = (id) =>
      fileWith('birds.csv', `id,Prompt,Answer\n${id},gufo,owl\njay,ghiandaia,jay`);
    const stored = async () =>
      (await get('/birds/items')).items.map((item) => `${item.id} ${item.promptLang}`);
    await publish(fileWith('c.json', BIRDS));
    assert.match((await publish(sheet('1'))).stderr, /none of its item ids, such as "owl"/);
    assert.match(
      (await publish(sheet('owl'), '--dry-run')).stdout,
      /^Would publish birds: 2 items.*Items: 1 kept, 1 added, 0 removed/s,
    );
    assert.deepEqual(await stored(), ['owl it']);
    await publish('birds', '--prompt-language', 'French');
    await publish(sheet('1'), '--replace');
    assert.deepEqual(await stored(), ['1 fr', 'jay fr']);
  });

  test('a command that is pointed at the wrong folder says so', async () => {
    const storage = { dataDir: temporaryFolder() };
    for (const args of [['new-epoch'], ['user', 'reset-password', 'ada@example.com']]) {
      assert.match((await runProgram(args, storage)).stderr, /^There is no database in /);
    }
    assert.deepEqual(readdirSync(storage.dataDir), []);
    assert.match((await runProgram(['course', 'list'], storage)).stderr, /^Started a new database/);
  });

  test('what staff do to the bundled courses outlasts a restart', async (t) => {
    const storage = { dataDir: temporaryFolder() };
    await runProgram(['course', 'unpublish', FREE_COURSE], storage);
    await runProgram(['course', 'publish', PREMIUM_COURSE, '--free'], storage);
    const { request } = await startTestServer(t, storage);
    assert.equal((await request('GET', `/api/courses/${FREE_COURSE}`)).status, 404);
    assert.equal((await request('GET', `/api/courses/${PREMIUM_COURSE}/items`)).status, 200);
    const { stdout } = await runProgram(['course', 'list'], storage);
    assert.match(stdout, /^italian-beginners +1 +\d+ +free +unpublished +Italian for beginners$/m);
  });

  test('user reset-password gives a new password and signs out every device', async (t) => {
    const { server, run } = await setUp(t);
    const { email, call } = await server.signUp();
    const [, fresh] = /: (\S+)\n/.exec(
      (await run('user', 'reset-password', email.toUpperCase())).stdout,
    );
    const signIn = async (password) =>
      (await server.request('POST', '/api/auth/sign-in', { body: { email, password } })).status;
    assert.equal((await call('GET', '/api/account')).status, 401);
    assert.deepEqual([await signIn(PASSWORD), await signIn(fresh)], [403, 200]);
    assert.equal((await run('user', 'reset-password', 'nobody@example.com')).exitCode, 1);
  });

  test('backup and restore move a server to a new folder, and new-epoch signs everyone out', async (t) => {
    const { server, run } = await setUp(t);
    const { email, call } = await server.signUp();
    const [backups, dataDir] = [temporaryFolder(), join(temporaryFolder(), 'new')];
    await run('backup', backups);
    assert.match((await run('restore', backups, '--replace')).stderr, /^Stop the server/);
    await run('restore', backups, '--data', dataDir);
    const moved = await startTestServer(t, { dataDir });
    assert.deepEqual(await moved.db.selectFrom('users').select('email').execute(), [{ email }]);

    await run('new-epoch');
    assert.equal((await call('GET', '/api/account')).status, 401);
  });
});
