import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { buildPackage } from '../../src/rules/anki/testing/buildPackage.js';
import { readCourseSource } from './readCourseSource.js';

const PROGRAM = fileURLToPath(new URL('../flashcard-study.js', import.meta.url));
const folder = await mkdtemp(join(tmpdir(), 'course-check-'));
after(() => rm(folder, { recursive: true }));

async function deckFile(name, content) {
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

const check = (...args) =>
  new Promise((resolve) => {
    execFile(process.execPath, [PROGRAM, 'course', 'check', ...args], (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });

test('--json gives the items of the chosen columns, and each skipped line', async () => {
  const file = await deckFile('columns.csv', 'a,one,uno\nb,ONE,uno\nc,,due\n');
  const { status, stdout } = await check(
    file,
    '--json',
    '--prompt-column',
    '3',
    '--answer-column',
    '2',
  );
  assert.equal(status, 0);
  assert.deepEqual(JSON.parse(stdout), {
    items: [
      {
        prompt: 'uno',
        answer: 'one',
        distractors: [],
        promptLang: 'en',
        answerLang: 'en',
        promptSayAs: '',
        answerSayAs: '',
        note: '',
        tags: [],
        box: null,
      },
    ],
    rejected: [
      { line: 2, reason: 'Duplicate of line 1' },
      { line: 3, reason: 'The answer is missing' },
    ],
  });
});

test('a package is checked with its boxes, and published under ids that outlast edits', async () => {
  const cane = {
    guid: 'G*Pz,&cZ',
    fields: ['cane[sound:a.mp3]', 'dog'],
    cards: [{ type: 2, ivl: 9 }],
  };
  const file = await deckFile('pets.apkg', buildPackage([cane]));
  const { stdout, stderr } = await check(file, '--json');
  assert.deepEqual(
    JSON.parse(stdout).items.map(({ prompt, box }) => [prompt, box]),
    [['cane', 4]],
  );
  assert.match(stderr, /Note 1: Sound left out: a.mp3/);

  const first = await readCourseSource(file, {});
  assert.equal(first.columns, 'Prompts: Front. Answers: Back. Left out: sounds (1).');
  const edited = [{ fields: ['gatto', 'cat'] }, { ...cane, fields: ['il cane', 'the dog'] }];
  const second = await readCourseSource(await deckFile('pets.apkg', buildPackage(edited)), {});
  assert.equal(second.fields.items[1].id, first.fields.items[0].id);
});

test('a file that is not UTF-8 is read once its encoding is named', async () => {
  const file = await deckFile('latin.csv', Buffer.from('citt\xE0,city', 'latin1'));
  const refused = await check(file);
  assert.equal(refused.status, 1);
  assert.match(refused.stderr, /not UTF-8.*windows-1252/);
  assert.match((await check(file, '--encoding', 'windows-1252')).stdout, /città → city/);
});

test('when nothing can be read it exits 1 with the cause', async () => {
  const huge = await deckFile('huge.csv', '');
  await truncate(huge, 21 * 2 ** 20);
  for (const [file, cause] of [
    [huge, /larger than 20 MB/],
    [await deckFile('book.xlsx', 'PK\x03\x04'), /damaged or cut short/],
    [await deckFile('words.txt', 'uno\ndue'), /Line 1: The answer is missing/],
    [join(folder, 'absent.csv'), /no such file/],
  ]) {
    const { status, stderr } = await check(file);
    assert.equal(status, 1);
    assert.match(stderr, cause);
  }
});
