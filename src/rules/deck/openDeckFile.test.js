import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import {
  buildDatabase,
  buildPackage,
  CLOZE,
  packageEntries,
  zstdFrame,
  zstdZeros,
} from '../anki/testing/buildPackage.js';
import { damage, FUZZING } from '../archive/testing/damage.js';
import { memoryFile } from '../archive/testing/memoryFile.js';
import { openBytes, openFile } from '../archive/testing/openBytes.js';
import { Refusal } from '../Refusal.js';
import { checkChanges } from '../sync/changeRows.js';
import { buildWorkbook, workbookEntries } from '../workbook/testing/buildWorkbook.js';
import { readDeck } from './readDeck.js';

const MB = 2 ** 20;
const NOTES = [
  { fields: ['cane<img src="a.png">', 'dog'], deck: 'A::B', cards: [{ type: 2, due: 9, ivl: 4 }] },
  { type: CLOZE, fields: ['{{c1::Lima}} is in {{c2::Peru}}', 'x'], tags: 'geo', cards: [{}, {}] },
];
const media = { 'a.png': Uint8Array.of(1, 2, 3) };
const SHEETS = {
  Words: [
    ['cane', 'dog'],
    ['metà', { value: 0.5, format: '0%' }],
  ],
};

const latin1 = (text) => Buffer.from(text, 'latin1');
const zipOf = (name) => zipSync({ [name]: strToU8('x') });
const refusalOf = (opening) =>
  opening.then(
    () => 'none',
    (error) => error.code ?? error,
  );

test('a file is read by what it holds, and what cannot be read is named', async () => {
  const whole = buildPackage(NOTES);
  assert.equal((await openBytes(whole, { name: 'deck.apkg.zip' })).kind, 'package');
  assert.equal((await openBytes(latin1('<html>,the root element'))).kind, 'text');
  const cases = [
    ['deck.apkg', latin1('\n<!DOCTYPE html>\n<html lang="en">'), 'deckIsWebPage'],
    ['deck.apkg', latin1('404: Not Found'), 'deckIsMisnamed'],
    ['deck.apkg', whole.slice(0, whole.length / 2), 'fileDamaged'],
    ['deck.apkg', buildPackage([]), 'packageEmpty'],
    ['words.xls', latin1('\xd0\xcf\x11\xe0\xa1\xb1'), 'deckIsOldOffice'],
    ['words.ods', zipOf('content.xml'), 'deckIsOpenDocument'],
    ['words.numbers', zipOf('Index/Document.iwa'), 'deckIsOtherWorkbook'],
    ['words.docx', zipOf('word/document.xml'), 'deckIsDocument'],
    ['words.pdf', latin1('%PDF-1.7'), 'deckIsDocument'],
    ['collection.anki2', buildDatabase(NOTES, 1), 'deckIsDatabase'],
    ['Library.flashcards', zipOf('library.json'), 'deckIsBackup'],
    ['decks.zip', zipOf('deck.apkg'), 'deckIsOtherZip'],
  ];
  for (const [name, bytes, code] of cases) {
    assert.equal(await refusalOf(openBytes(bytes, { name })), code, name);
  }
});

test('a name inside a package is only a key', async () => {
  const name = '../../../etc/passwd.png';
  const notes = [{ fields: [`a<img src="${name}"><img src="/etc/passwd">`, 'b'] }];
  const source = await openBytes(buildPackage(notes, { media: { [name]: media['a.png'] } }));
  const { items, remarks } = await readDeck(source);
  assert.deepEqual(await (await source.openPictures([name]))(items[0].picture), media['a.png']);
  assert.deepEqual(remarks.picture, [{ line: 1, text: '/etc/passwd' }]);
});

describe('oversized input is refused', () => {
  const withDatabase = (bytes) =>
    openBytes(zipSync({ ...packageEntries(NOTES), 'collection.anki21b': bytes }));

  test('before the file is read', async () => {
    const file = memoryFile('deck', buildPackage(NOTES));
    assert.equal(await refusalOf(openFile({ ...file, size: 2049 * MB })), 'archiveTooLarge');
    assert.equal(file.bytesRead, 512);
    const text = { ...memoryFile('deck', latin1('a,b')), size: 21 * MB };
    assert.equal(await refusalOf(openFile(text)), 'deckTooLarge');
  });

  test('by the size that a zip entry claims, whether too large or too small', async () => {
    function claiming(size, entries) {
      const zip = Buffer.from(zipSync(entries));
      zip.writeUInt32LE(size, 22);
      zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02', 'latin1') + 24);
      return refusalOf(openBytes(zip));
    }
    const oldest = packageEntries(NOTES, { generation: 1 });
    assert.equal(await claiming(201 * MB, oldest), 'unpackedTooLarge');
    assert.equal(await claiming(201 * MB, workbookEntries(SHEETS)), 'unpackedTooLarge');
    assert.equal(await claiming(1000, oldest), 'fileDamaged');
  });

  test('when zstd unpacks past a limit, or asks for gigabytes to work in', async () => {
    const longList = zipSync({ ...packageEntries(NOTES), media: zstdZeros(4000) });
    assert.equal(await refusalOf(openBytes(longList)), 'unpackedTooLarge');
    const greedy = zstdFrame(buildDatabase(NOTES, 3)).fill(20 << 3, 5, 6);
    assert.equal(await refusalOf(withDatabase(greedy)), 'fileDamaged');
  });

  test('when a database has too many notes, or endless ones', async () => {
    const after = (sql) => refusalOf(withDatabase(zstdFrame(buildDatabase(NOTES, 3, sql))));
    const counting = `WITH RECURSIVE n(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM n)
      SELECT id, '' guid, 1 mid, '' tags, '' flds FROM n`;
    assert.equal(await after(`INSERT INTO notes ${counting} LIMIT 50000`), 'packageTooLong');
    assert.equal(await after(`DROP TABLE notes; CREATE VIEW notes AS ${counting}`), 'fileDamaged');
  });

  test('when a merge spreads one long text over a million rows', async () => {
    const sheet = `<sheetData><row><c t="str"><v>${'x'.repeat(30_000)}</v></c></row></sheetData>
      <mergeCell ref="A1:A1048576"/>`;
    assert.equal(await refusalOf(openBytes(buildWorkbook({ sheet }))), 'unpackedTooLarge');
  });
});

describe('cut and flipped input', { timeout: FUZZING.numRuns * 2000 }, () => {
  /** The items and their pictures, or null if the learner is told that something is amiss. */
  async function contentOf(bytes) {
    try {
      const source = await openBytes(bytes, { name: 'deck.apkg' });
      const { items, remarks } = await readDeck(source);
      if (remarks.picture) return null;
      const names = items.flatMap(({ picture }) => picture ?? []);
      const read = await source.openPictures?.(names);
      return { items, pictures: await Promise.all(names.map((name) => read(name))) };
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }
  async function fuzz(check) {
    await fc.assert(fc.asyncProperty(damage, fc.nat(), check), FUZZING);
    assert.ok(process.resourceUsage().maxRSS < 500 * 1024);
  }
  const files = {
    'an old package': packageEntries(NOTES, { generation: 1, media }),
    'a new package': packageEntries(NOTES, { media }),
    'a workbook': workbookEntries(SHEETS),
  };
  const database = buildDatabase(NOTES, 3);

  for (const [name, entries] of Object.entries(files)) {
    test(`of ${name} is refused, or gives just what the whole file does`, async () => {
      const whole = zipSync(entries, { mtime: '2024-01-01T12:00' });
      const expected = await contentOf(whole);
      assert.ok(expected.items.length >= 2);
      await fuzz(async (spoil) =>
        assert.deepEqual((await contentOf(spoil(whole))) ?? expected, expected),
      );
    });

    test(`inside ${name} whose checksums hold is refused, or can be stored`, () =>
      fuzz(async (spoil, choice) => {
        const parts = Object.keys(entries);
        const part = parts[choice % parts.length];
        const isInsideZstd = part === 'collection.anki21b' && choice % 3 > 0;
        const spoilt = isInsideZstd ? zstdFrame(spoil(database)) : spoil([entries[part]].flat()[0]);
        const content = await contentOf(zipSync({ ...entries, [part]: spoilt }, { level: 0 }));
        for (const { promptLang, answerLang, ...item } of content?.items ?? []) {
          checkChanges('items', item);
          checkChanges('progress', item);
        }
      }));
  }
});
